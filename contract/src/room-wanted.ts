import { z } from 'zod';
import {
  calendarDateSchema,
  cursorSchema,
  idSchema,
  textSchema,
  timestampSchema,
  wholeNumberSchema,
} from './common.ts';
import { MAX_AREAS, searchAreaSchema } from './criteria.ts';
import { bboxSchema } from './geo.ts';
import { MAX_RENT_PCM, MIN_RENT_PCM } from './money.ts';
import { publicProfileSchema } from './profile.ts';
import { listParam } from './query-string.ts';

export const roomWantedInputSchema = z.object({
  areas: z
    .array(searchAreaSchema)
    .min(1, 'Add at least one area.')
    .max(MAX_AREAS),
  budgetPcm: z
    .int('Give a budget from £100 to £10,000 a month.')
    .min(MIN_RENT_PCM)
    .max(MAX_RENT_PCM),
  moveIn: calendarDateSchema,
  stayMonths: wholeNumberSchema({ min: 1, max: 120 }).nullable(),
  text: textSchema({ min: 10, max: 1000 }),
});
export type RoomWantedInput = z.infer<typeof roomWantedInputSchema>;

export const roomWantedSchema = roomWantedInputSchema.extend({
  id: idSchema,
  seeker: publicProfileSchema,
  updatedAt: timestampSchema,
});
export type RoomWanted = z.infer<typeof roomWantedSchema>;

export const myRoomWantedSchema = z.object({
  roomWanted: roomWantedSchema.nullable(),
});
export type MyRoomWanted = z.infer<typeof myRoomWantedSchema>;

export const roomsWantedQuerySchema = z.object({
  bbox: listParam(bboxSchema).optional(),
  cursor: cursorSchema.optional(),
});
export type RoomsWantedQuery = z.infer<typeof roomsWantedQuerySchema>;

export const roomsWantedPageSchema = z.object({
  items: z.array(roomWantedSchema),
  nextCursor: z.string().nullable(),
});
export type RoomsWantedPage = z.infer<typeof roomsWantedPageSchema>;
