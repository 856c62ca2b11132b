import { nationSchema, type Nation, type Point } from '@flatshare/contract';
import { findCommonest, splitRows } from '../tables/assemble-postcodes.ts';
import { PointIndex } from '../tables/point-index.ts';
import { KEYS_PER_SECTOR, keyToDistrict } from '../tables/postcode-key.ts';
import type { PostcodePoints } from '../tables/records.ts';

/** Every other district lies in one nation. */
const BORDER_DISTRICTS = new Set(
  'CH1 CH4 DG16 GL16 HR3 HR5 LD7 LD8 LL14 NP7 NP16 NP25 SY5 SY7 SY9 SY10 SY13 SY14 SY15 SY21 SY22 TD5 TD9 TD12 TD15'.split(
    ' ',
  ),
);
const VOTES_PER_SECTOR = 5;

export type NationMarker = Point & { nation: Nation };

/** The bundled postcodes come without nations, so each takes that of the places around it. */
export function assignNations({
  points: { keys, lats, lngs, nations },
  markers,
}: {
  points: PostcodePoints;
  markers: NationMarker[];
}): void {
  const index = new PointIndex(markers);
  function findNation(row: number): number {
    const point = { lat: lats[row]!, lng: lngs[row]! };
    return nationSchema.options.indexOf(
      index.findNearest({ point })[0]!.nation,
    );
  }

  for (const { start, end } of splitRows(keys, KEYS_PER_SECTOR)) {
    if (BORDER_DISTRICTS.has(keyToDistrict(keys[start]!))) {
      for (let row = start; row < end; row++) nations[row] = findNation(row);
      continue;
    }
    const votes = Array.from({ length: VOTES_PER_SECTOR }, (_, vote) =>
      findNation(start + Math.floor(((end - start) * vote) / VOTES_PER_SECTOR)),
    );
    nations.fill(findCommonest(votes), start, end);
  }
}
