import { existsSync } from 'node:fs';
import {
  mkdtemp,
  readdir,
  readFile,
  rm,
  truncate,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isInBbox } from '@flatshare/contract';
import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';
import { codePointRow, writeZip } from '../../testing/postcode-zips.ts';
import { PlaceSuggester } from '../suggestions/place-suggester.ts';
import {
  loadPostcodeTable,
  type PostcodeTable,
} from '../tables/postcode-table.ts';
import { importedPostcodesFile } from '../tables/table-files.ts';
import { importPostcodes } from './import-postcodes.ts';

const LS_FILE = 'Data/CSV/ls.csv';
const ONS_FILE = 'Data/ONSPD_FEB_2026_UK.csv';
const ONS_HEADER = 'pcd7,pcds,doterm,ctry26cd,lat,long\n';
const ONS_ROWS = [
  'BT7 1NN,BT7 1NN,,N92000002,54.584400,-5.934100',
  'LS6 3AB,LS6 3AB,,E92000001,53.819600,-1.577700',
  'LS6 3AD,LS6 3AD,199901,E92000001,53.819600,-1.577700',
  'LS6 3AE,LS6 3AE,,E92000001,99.999999,0.000000',
  'JE2 3AB,JE2 3AB,,L93000001,99.999999,0.000000',
  'IM1 1AA,IM1 1AA,,M83000003,54.150000,-4.480000',
].join('\n');

let dataDir: string;
let file: string;
let lines: string[];

beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'import-'));
  file = join(dataDir, 'download.zip');
  lines = [];
});
afterEach(() => rm(dataDir, { recursive: true }));

async function runImport(): Promise<PostcodeTable> {
  await importPostcodes({ file, dataDir, report: (line) => lines.push(line) });
  return loadPostcodeTable(importedPostcodesFile(dataDir));
}

async function importFiles(
  files: Record<string, string>,
): Promise<PostcodeTable> {
  await writeZip({ file, files });
  return runImport();
}

describe('Code-Point Open', () => {
  it('converts the grid, names the area, and leaves out postcodes without a location', async () => {
    const table = await importFiles({
      [LS_FILE]:
        codePointRow() +
        codePointRow({
          postcode: 'LS6 3AD',
          quality: 90,
          easting: '0',
          northing: '0',
        }),
    });

    expect(table.size).toBe(1);
    expect(table.find('LS6 3AB')).toMatchObject({
      areaName: 'Headingley, Leeds',
      lat: expect.closeTo(53.8196, 3),
      lng: expect.closeTo(-1.5777, 3),
      imprecisionMetres: 50,
    });
    expect(lines).toEqual(
      expect.arrayContaining(['  100%', expect.stringMatching(/^Warning: /)]),
    );
  });

  it("reads older releases' padded postcodes, in any order, once each", async () => {
    const postcodes = ['LS101AB', 'L1  1AA', 'LS6 3AB', 'L1  1AA'];
    const table = await importFiles({
      [`codepo_gb/${LS_FILE}`]: postcodes
        .map((postcode) => codePointRow({ postcode }))
        .join(''),
    });

    expect(postcodes.map((typed) => table.find(typed)?.postcode)).toEqual([
      'LS10 1AB',
      'L1 1AA',
      'LS6 3AB',
      'L1 1AA',
    ]);
    expect(table.size).toBe(3);
  });

  it('loses no row to mixed line endings or blank lines', async () => {
    const table = await importFiles({
      [LS_FILE]: [
        codePointRow({ postcode: 'LS6 3AA' }).replace('\r', ''),
        '  \n',
        codePointRow({ postcode: 'LS6 3AB' }).replace('\n', ''),
        codePointRow({ postcode: 'LS6 3AD' }),
      ].join(''),
    });

    expect(table.size).toBe(3);
  });

  it('leaves Northern Ireland at district level', async () => {
    const table = await importFiles({ [LS_FILE]: codePointRow() });

    expect(table.find('BT7 1NN')).toMatchObject({
      areaName: 'South Belfast',
      locationPrecision: 'district',
    });
  });

  it('keeps old and new points inside their area and district', async () => {
    const table = await importFiles({
      [LS_FILE]: codePointRow({ easting: '100000', northing: '400000' }),
    });
    const suggester = await PlaceSuggester.build(table);

    for (const location of [
      table.at(0),
      loadPostcodeTable().find('LS6 3AB')!,
    ]) {
      for (const typed of [location.areaName, location.postcodeDistrict]) {
        expect(isInBbox(location, suggester.suggest(typed)[0]!.bbox)).toBe(
          true,
        );
      }
    }
  });
});

describe('the ONS Postcode Directory', () => {
  it.each([
    [
      'whole',
      {
        [ONS_FILE]: ONS_HEADER + ONS_ROWS,
        'Data/multi_csv/ONSPD_AB.csv': 'not read',
      },
    ],
    ['split', { 'Data/multi_csv/ONSPD_LS.csv': ONS_HEADER + ONS_ROWS }],
    [
      'with older headers',
      { [ONS_FILE]: '\ufeffpcd,PCDS,doterm,ctry,lat,long\n' + ONS_ROWS },
    ],
  ])('keeps live, located UK postcodes, %s', async (_, files) => {
    const table = await importFiles(files);

    expect(table.size).toBe(2);
    expect(table.find('BT7 1NN')).toMatchObject({
      areaName: expect.stringMatching(/Belfast$/),
      nation: 'northern_ireland',
      locationPrecision: 'postcode',
      lat: 54.5844,
    });
    expect(table.find('BT7 9ZZ')).toBeUndefined();
  });
});

describe('a wrong file', () => {
  it.each<[Record<string, string>, RegExp]>([
    [{ 'holiday.jpg': '' }, /neither Code-Point Open/],
    [{ [LS_FILE]: '' }, /no live postcode/],
    [
      { [LS_FILE]: codePointRow() + '"LS6 3AD",10,4279' },
      /ls.csv, line 2: it has 3 of 10 .* truncated/,
    ],
    [{ [LS_FILE]: codePointRow() + '"LS6 3' }, /ls.csv is damaged/],
    [
      { [LS_FILE]: codePointRow({ postcode: 'Leeds' }) },
      /"Leeds" is not a postcode/,
    ],
    [
      { [LS_FILE]: codePointRow({ easting: '' }) },
      /the easting, "", is not a number/,
    ],
    [{ [LS_FILE]: codePointRow({ easting: '4279000' }) }, /outside the UK/],
    [
      { [LS_FILE]: codePointRow({ nation: 'X' }) },
      /"X" is not the code of a UK nation/,
    ],
    [
      {
        [LS_FILE]: codePointRow(),
        'Doc/metadata.txt': 'ORDNANCE SURVEY\n  LS\t1\n  M\t2\n',
      },
      /incomplete: M has 0 of its 2/,
    ],
    [{ [ONS_FILE]: 'pcds,doterm,lat,long\n' }, /no "ctry" column/],
  ])('is refused with its cause (%#)', async (files, message) => {
    await expect(importFiles(files)).rejects.toThrow(message);
    expect(await readdir(dataDir)).toEqual(['download.zip']);
  });

  it('is named when it is missing, a folder, or not a zip', async () => {
    await expect(runImport()).rejects.toThrow(`There is no file at ${file}`);
    await writeFile(file, codePointRow());
    await expect(runImport()).rejects.toThrow('is not a zip file');
    file = dataDir;
    await expect(runImport()).rejects.toThrow('is a folder');
    expect(existsSync(importedPostcodesFile(dataDir))).toBe(false);
  });

  it('leaves an earlier import in place, when changed in transit or cut short', async () => {
    await importFiles({ [LS_FILE]: codePointRow() });
    const before = await readFile(importedPostcodesFile(dataDir));

    const zip = await readFile(file);
    zip.write('8', zip.indexOf('427900') + 2);
    await writeFile(file, zip);
    await expect(runImport()).rejects.toThrow('its checksum is wrong');
    await truncate(file, zip.length - 30);
    await expect(runImport()).rejects.toThrow('truncated');

    expect(before.equals(await readFile(importedPostcodesFile(dataDir)))).toBe(
      true,
    );
  });
});
