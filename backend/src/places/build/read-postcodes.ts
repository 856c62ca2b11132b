import { toPostcodeKey } from '../tables/postcode-key.ts';
import { PostcodeCollector } from '../tables/postcode-points.ts';
import type { PostcodePoints } from '../tables/records.ts';
import { readPackageFile } from './package-files.ts';

const HEADER_BYTES = 12;
const RECORD_BYTES = 12;

/** Half the diagonal of the grid that the package rounds to, at Scilly, where it is widest. */
export const BUNDLED_IMPRECISION_METRES = 250;

/** All in England, until `assignNations` has run. */
export function readPostcodes(): PostcodePoints {
  const file = readPackageFile(
    '@mailwoman/neural-weights-en-gb/postcode-gb.bin',
  );
  const collector = new PostcodeCollector();
  for (let index = 0; index < file.readUInt32LE(4); index++) {
    const start = HEADER_BYTES + index * RECORD_BYTES;
    const key = toPostcodeKey(
      file.toString('latin1', start, start + 7).replaceAll('\0', ''),
    );
    // The file lists districts too.
    if (key === undefined) continue;

    const lat = (file.readInt16LE(start + 8) * 90) / 32767;
    const lng = (file.readInt16LE(start + 10) * 180) / 32767;
    collector.add({ key, lat, lng, nation: 'england' });
  }
  return collector.finish();
}
