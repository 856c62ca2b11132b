import {
  type PlaceSuggestions,
  placeSuggestionsSchema,
  POSTCODE_NOT_FOUND_MESSAGE,
  type PostcodeLocation,
} from '@flatshare/contract';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { codePointRow, writeZip } from '../testing/postcode-zips.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import { importPostcodes } from './import/import-postcodes.ts';
import { PlacesService } from './places.service.ts';
import { importedPostcodesFile } from './tables/table-files.ts';

let app: TestApp;
let user: TestUser;

beforeAll(async () => {
  app = await startTestApp();
  user = await app.signIn();
});
afterAll(() => app.close());

function getPostcode(
  typed: string,
): Promise<{ status: number; body: PostcodeLocation }> {
  return user.get<PostcodeLocation>(
    `/api/postcodes/${encodeURIComponent(typed)}`,
  );
}

async function getLabels(q: string): Promise<string[]> {
  const { status, body } = await user.get<PlaceSuggestions>(
    `/api/places?q=${encodeURIComponent(q)}`,
  );
  expect(status).toBe(200);
  return placeSuggestionsSchema.parse(body).places.map(({ label }) => label);
}

describe('GET /api/postcodes/:postcode', () => {
  it.each([
    [' ls61an ', 'LS6 1AN'],
    ['LS6  1AN', 'LS6 1AN'],
    ['LS6-1AN', 'LS6 1AN'],
    ['LS6\u00a01AN', 'LS6 1AN'],
    ['LS6 IAN', 'LS6 1AN'],
    ['SWIA 1AA', 'SW1A 1AA'],
    ['EI 6AN', 'E1 6AN'],
    ['MI3 9PL', 'M13 9PL'],
    ['CFIO 3AT', 'CF10 3AT'],
    ['0X1 3BG', 'OX1 3BG'],
    ['S017 1BJ', 'SO17 1BJ'],
  ])('reads "%s" as %s', async (typed, postcode) => {
    expect(await getPostcode(typed)).toMatchObject({
      status: 200,
      body: { postcode },
    });
  });

  it('gives the area, nation and point', async () => {
    expect((await getPostcode('LS6 1AN')).body).toEqual({
      postcode: 'LS6 1AN',
      postcodeDistrict: 'LS6',
      areaName: expect.stringMatching(/, Leeds$/),
      nation: 'england',
      lat: expect.closeTo(53.807, 2),
      lng: expect.closeTo(-1.56, 2),
      locationPrecision: 'postcode',
      imprecisionMetres: 250,
    });
  });

  it('places a Northern Irish postcode at district level', async () => {
    expect((await getPostcode('BT7 1NN')).body).toMatchObject({
      areaName: 'South Belfast',
      nation: 'northern_ireland',
      locationPrecision: 'district',
    });
  });

  it.each([
    'LS 6AB',
    'ZZ9 9ZZ',
    'JE2 3AB',
    'BT99 9ZZ',
    'BT7 1CV',
    'LS6',
    "'; --",
    '%_\\',
    '🏠',
  ])('does not find %s', async (typed) => {
    expect(await getPostcode(typed)).toMatchObject({
      status: 404,
      body: { message: POSTCODE_NOT_FOUND_MESSAGE },
    });
  });
});

describe('GET /api/places', () => {
  it.each([
    ['Leeds UK', 'Leeds'],
    ['leeds, west yorkshire', 'Leeds'],
    ['Manchster', 'Manchester'],
    ['Edinbrugh', 'Edinburgh'],
    ['Saint Andrews', 'St Andrews, Fife'],
    ['st. andrews', 'St Andrews, Fife'],
    ['newcastle under lyme', 'Newcastle-under-Lyme, Staffordshire'],
    ['Caerdydd', 'Cardiff'],
    ['Londonderry', 'Derry'],
    ['Hull', 'Kingston upon Hull'],
    ['Leeds uni', 'University of Leeds'],
    ['headingley leeds', 'Headingley, Leeds'],
    ['', 'London'],
  ])('answers "%s" with %s', async (q, label) => {
    expect((await getLabels(q))[0]).toBe(label);
  });

  it.each([
    [
      'Newport',
      ['Newport, South Wales', 'Newport, Isle of Wight', 'Newport, Shropshire'],
    ],
    ['Hyde Park', ['Hyde Park, London', 'Hyde Park, Leeds']],
    ['Bangor', ['Bangor, County Down', 'Bangor, Gwynedd']],
  ])('tells each %s apart, the largest first', async (q, labels) => {
    expect((await getLabels(q)).slice(0, labels.length)).toEqual(labels);
  });

  it('reads part of a postcode as it is spaced', async () => {
    async function getCodes(q: string): Promise<string[]> {
      return (await getLabels(q)).map((label) => label.split(',')[0]!);
    }

    expect(await getCodes('LS1 4')).toEqual(['LS1 4', 'LS1']);
    expect((await getCodes('LS14'))[0]).toBe('LS14');
    expect((await getCodes('E1')).slice(0, 3)).toEqual(['E1', 'E1W', 'E10']);
    expect(await getCodes('EC1')).toEqual([
      'EC1',
      'EC1A',
      'EC1M',
      'EC1N',
      'EC1P',
      'EC1R',
      'EC1V',
      'EC1Y',
    ]);
  });

  it.each(["'; --", '%_\\', '🏠', 'لندن'])(
    'finds nothing for %s',
    async (q) => {
      expect(await getLabels(q)).toEqual([]);
    },
  );

  it.each([
    ['a NUL byte', '?q=%00'],
    ['too long a query', `?q=${'a'.repeat(101)}`],
    ['no query', ''],
  ])('refuses %s, naming the field', async (_, query) => {
    expect(await user.get(`/api/places${query}`)).toMatchObject({
      status: 400,
      body: { fields: { q: expect.any(String) } },
    });
  });
});

describe('locating an ad', () => {
  it('measures the nearest station from the public point', () => {
    const places = app.get(PlacesService);
    const location = places.locateAd({
      ownerId: user.id,
      postcode: 'sw9 8he',
    })!;
    const stations = places.findNearestStations({ point: location, limit: 3 });

    expect(location).toMatchObject({
      postcode: 'SW9 8HE',
      stationName: 'Brixton',
      stationMiles: stations[0]!.miles,
    });
    expect(location).not.toMatchObject({
      lat: places.findPostcode('SW9 8HE')!.lat,
      lng: places.findPostcode('SW9 8HE')!.lng,
    });
    expect(stations.filter(({ name }) => name === 'Brixton')).toHaveLength(1);
  });

  it.each([
    ['far from any', 'ZE1 0LL'],
    ['at district level', 'BT7 1NN'],
  ])('names no station %s', (_, postcode) => {
    expect(
      app.get(PlacesService).locateAd({ ownerId: user.id, postcode }),
    ).toMatchObject({ stationName: null, stationMiles: null });
  });
});

it('serves an imported table without a restart, until it is deleted', async () => {
  const { dataDir } = app.env;
  const file = join(dataDir, 'codepo.zip');
  await writeZip({
    file,
    files: { 'Data/CSV/ls.csv': codePointRow({ postcode: 'LS6 9ZZ' }) },
  });
  expect((await getPostcode('LS6 9ZZ')).status).toBe(404);

  await importPostcodes({ file, dataDir, report: () => undefined });
  expect((await getPostcode('LS6 9ZZ')).status).toBe(200);
  expect((await getLabels('LS6 9ZZ'))[0]).toMatch(/^LS6 9ZZ, /);

  await rm(importedPostcodesFile(dataDir));
  expect((await getPostcode('LS6 9ZZ')).status).toBe(404);
});
