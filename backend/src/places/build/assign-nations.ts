import { nationSchema } from '@flatshare/contract';
import { findCommonest, splitRows } from '../tables/assemble-postcodes.ts';
import { PointIndex } from '../tables/point-index.ts';
import { KEYS_PER_SECTOR, keyToPostcode } from '../tables/postcode-key.ts';
import type { PostcodePoints } from '../tables/records.ts';
import { BORDER_MARKERS } from './read-facts.ts';
import type { WofPlace } from './read-whos-on-first.ts';

/** Every other sector lies in one nation. */
const BORDER_SECTORS = new Set(
  `CH1 4, CH1 6, CH4 8, CH4 9, DG16 5, GL16 8, HR3 5, HR3 6, HR5 3, LD7 1, LD8 2,
  LL14 5, NP7 8, NP16 7, NP25 3, NP25 4, NP25 5, SY5 0, SY5 9, SY7 8, SY9 5,
  SY10 7, SY10 9, SY13 2, SY13 3, SY13 4, SY14 7, SY15 6, SY21 8, SY22 6, TD5 8,
  TD9 0, TD12 4, TD15 1`.split(/,\s+/),
);
const MARKER_REACH_MILES = 0.6;
const VOTES_PER_SECTOR = 5;

/** The bundled postcodes come without nations, so each takes that of the places around it. */
export function assignNations({
  points: { keys, lats, lngs, nations },
  wofPlaces,
}: {
  points: PostcodePoints;
  wofPlaces: WofPlace[];
}): void {
  const markers = new PointIndex(BORDER_MARKERS);
  const index = new PointIndex([
    ...BORDER_MARKERS,
    ...wofPlaces.flatMap(({ lat, lng, nation }) => {
      // The middle of a parish says less about the border than a marker beside it does.
      const [marker] = markers.findNearest({
        point: { lat, lng },
        withinMiles: MARKER_REACH_MILES,
      });
      return nation && !marker ? { lat, lng, nation } : [];
    }),
  ]);
  function findNation(row: number): number {
    const point = { lat: lats[row]!, lng: lngs[row]! };
    return nationSchema.options.indexOf(
      index.findNearest({ point })[0]!.nation,
    );
  }

  for (const { start, end } of splitRows(keys, KEYS_PER_SECTOR)) {
    if (BORDER_SECTORS.has(keyToPostcode(keys[start]!).slice(0, -2))) {
      for (let row = start; row < end; row++) nations[row] = findNation(row);
      continue;
    }
    const votes = Array.from({ length: VOTES_PER_SECTOR }, (_, vote) =>
      findNation(start + Math.floor(((end - start) * vote) / VOTES_PER_SECTOR)),
    );
    nations.fill(findCommonest(votes), start, end);
  }
}
