import { jsonParam } from '@flatshare/contract';
import type { z } from 'zod';
import { ApiError } from './api-error.ts';

/** Packs where a page ended into text that clients pass back unread. */
export function writeCursor(values: (string | number)[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function readCursor<Schema extends z.ZodType>({
  cursor,
  schema,
}: {
  cursor: string;
  schema: Schema;
}): z.output<Schema> {
  const values = jsonParam(schema).safeParse(
    Buffer.from(cursor, 'base64url').toString(),
  );
  if (values.success) return values.data;
  const message =
    'That cursor did not come from this list. Start again from the first page.';
  throw new ApiError({
    status: 400,
    code: 'invalid_input',
    message,
    fields: { cursor: message },
  });
}
