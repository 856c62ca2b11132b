import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { parse } from 'csv-parse/sync';
import { distance } from 'geokdbush';
import {
  loadPostcodeTable,
  type PostcodeTable,
} from '../tables/postcode-table.ts';
import { importedPostcodesFile } from '../tables/table-files.ts';

// The real download is too large to keep here: these run where it lies beside the checkout.
const FILES_DIR = fileURLToPath(
  new URL('../../../../../shared/data/', import.meta.url),
);
const ZIP = join(FILES_DIR, 'codepo_gb_2025-11.zip');
const IMPORTER_URL = new URL('import-postcodes.ts', import.meta.url);
const IMPORT_TIMEOUT_MS = 600_000;

(existsSync(ZIP) ? describe : describe.skip)('the real Code-Point Open', () => {
  let dataDir: string;
  let table: PostcodeTable;

  beforeAll(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'import-'));
    // In a process of its own, as Jest's sandbox makes such work ten times slower.
    await promisify(execFile)(process.execPath, [
      '--experimental-strip-types',
      '--input-type=module',
      '--eval',
      `const { importPostcodes } = await import(${JSON.stringify(IMPORTER_URL)});
      await importPostcodes({ ...${JSON.stringify({ file: ZIP, dataDir })}, report() {} });`,
    ]);
    table = loadPostcodeTable(importedPostcodesFile(dataDir));
  }, IMPORT_TIMEOUT_MS);
  afterAll(() => rmSync(dataDir, { recursive: true }));

  it('imports every located row, within 10 m of the reference', () => {
    const reference = parse<Record<'postcode' | 'lat' | 'lng', string>>(
      gunzipSync(readFileSync(join(FILES_DIR, 'postcodes-reference.csv.gz'))),
      { columns: true },
    );
    const worstMetres = reference.reduce((worst, { postcode, lat, lng }) => {
      const found = table.find(postcode)!;
      return Math.max(
        worst,
        1000 * distance(found.lng, found.lat, Number(lng), Number(lat)),
      );
    }, 0);

    expect(table.size).toBe(1_745_849 - 836);
    expect(reference.length).toBeGreaterThan(49_000);
    expect(worstMetres).toBeLessThan(10);
  });

  it('agrees with the bundled table on the nation of all but a few border postcodes', () => {
    const bundled = loadPostcodeTable();
    const { keys, nations } = table.columns;
    const wrong = keys.filter((key, row) => {
      const bundledRow = bundled.firstRowFrom(key);
      return (
        bundled.columns.keys[bundledRow] === key &&
        bundled.columns.nations[bundledRow] !== nations[row]
      );
    });

    expect(wrong.length).toBeLessThan(250);
  });
});
