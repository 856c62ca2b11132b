import { Random } from '../random.ts';
import { drawBathroom } from './bathroom.ts';
import { drawBedroom, drawSingleBedroom } from './bedroom.ts';
import { drawBlockOfFlats, drawHouseFront } from './house-front.ts';
import { drawKitchen } from './kitchen.ts';
import { drawLivingRoom } from './living-room.ts';
import { PALETTES } from './palettes.ts';
import { toDocument } from './svg.ts';

const SUBJECTS = {
  bedroom: { count: 30, draw: drawBedroom },
  single_bedroom: { count: 7, draw: drawSingleBedroom },
  living_room: { count: 11, draw: drawLivingRoom },
  kitchen: { count: 7, draw: drawKitchen },
  bathroom: { count: 4, draw: drawBathroom },
  house: { count: 6, draw: drawHouseFront },
  flats: { count: 3, draw: drawBlockOfFlats },
};

export type Subject = keyof typeof SUBJECTS;
export type Picture = { subject: Subject; variant: number };

export const PICTURES: Picture[] = Object.entries(SUBJECTS).flatMap(
  ([subject, { count }]) =>
    Array.from({ length: count }, (_, variant) => ({
      subject: subject as Subject,
      variant,
    })),
);

/** As SVG, with no text: a server may have no fonts. */
export function drawPicture({ subject, variant }: Picture): string {
  const random = new Random(variant * 100 + subject.length);
  const palette = PALETTES[variant % PALETTES.length]!;
  return toDocument({
    drawing: SUBJECTS[subject].draw({ random, palette, layout: variant }),
    isMirrored: random.chance(0.5),
  });
}
