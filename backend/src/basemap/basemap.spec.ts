import {
  type BasemapTile,
  basemapTileSchema,
  MAX_OFFSET_METRES,
  MAX_TILE_ZOOM,
  METRES_PER_MILE,
  milesBetween,
  padBbox,
  type Point,
  pointToBbox,
  TILE_EXTENT,
  toWorld,
} from '@flatshare/contract';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { toDistrictKey } from '../places/tables/postcode-key.ts';
import { loadPostcodeTable } from '../places/tables/postcode-table.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';
import { loadBasemapTable } from './basemap-table.ts';
import { readStationPositions } from './build/lines.ts';
import { RAILWAYS } from './facts/railways.ts';
import { TileMaker } from './tile-maker.ts';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const maker = new TileMaker(loadBasemapTable());
const tiles = new Map<string, BasemapTile>();

function findTile({ point, z = MAX_TILE_ZOOM }: { point: Point; z?: number }) {
  const world = toWorld(point);
  const [x, y] = [world.x * 2 ** z, world.y * 2 ** z];
  const address = { z, x: Math.floor(x), y: Math.floor(y) };
  const key = JSON.stringify(address);
  if (!tiles.has(key)) tiles.set(key, maker.make(address));
  return {
    tile: tiles.get(key)!,
    x: (x % 1) * TILE_EXTENT,
    y: (y % 1) * TILE_EXTENT,
  };
}

/** The filled layers under a point, by the even-odd rule that paints them. */
function listLayersAt(point: Point): string[] {
  const { tile, x, y } = findTile({ point });
  const filled = tile.shapes.filter(({ layer, paths }) => {
    if (!['land', 'shore', 'built_up', 'lake'].includes(layer)) return false;
    let isInside = false;
    for (const steps of paths) {
      let [fromX, fromY] = steps as [number, number];
      for (let index = 2; index < steps.length; index += 2) {
        const [stepX, stepY] = [steps[index]!, steps[index + 1]!];
        const crosses = fromY > y !== fromY + stepY > y;
        if (crosses && x < fromX + (stepX * (y - fromY)) / stepY)
          isInside = !isInside;
        fromX += stepX;
        fromY += stepY;
      }
    }
    return isInside;
  });
  return filled.map(({ layer }) => layer);
}

function isDry(point: Point): boolean {
  const layers = listLayersAt(point);
  return (
    !layers.includes('lake') &&
    (layers.includes('land') || layers.includes('shore'))
  );
}

function listFurthestPins(point: Point): Point[] {
  const [west, south, east, north] = padBbox(
    pointToBbox(point),
    MAX_OFFSET_METRES / METRES_PER_MILE,
  );
  return [
    { ...point, lng: west },
    { ...point, lng: east },
    { ...point, lat: south },
    { ...point, lat: north },
  ];
}

function listNames({ point, z }: { point: Point; z: number }): string[] {
  return findTile({ point, z }).tile.labels.map(({ name }) => name);
}

describe('the tiles', () => {
  const postcodes = loadPostcodeTable();

  it('keep every pin out of the sea, on islands and in harbour towns', () => {
    const coastal = /^(TR21|PO1|L3)$/;
    const points = new Map<string, Point>();
    for (const { district } of postcodes.districts.values()) {
      if (!coastal.test(district)) continue;
      const first = postcodes.firstRowFrom(toDistrictKey(district)!);
      for (let row = first; row < postcodes.size; row++) {
        const { postcodeDistrict, lat, lng } = postcodes.at(row);
        if (postcodeDistrict !== district) break;
        points.set(`${lat},${lng}`, { lat, lng });
      }
    }
    expect(points.size).toBeGreaterThan(100);
    expect(
      [...points.values()]
        .flatMap(listFurthestPins)
        .filter((pin) => !isDry(pin)),
    ).toEqual([]);
  });

  it("keep the pins of Northern Ireland's coastal districts on land", () => {
    const centres = ['BT3', 'BT18', 'BT20', 'BT38', 'BT56'].map((district) =>
      postcodes.districts.get(district)!,
    );
    expect(
      centres.flatMap(listFurthestPins).filter((pin) => !isDry(pin)),
    ).toEqual([]);
  });

  it.each([
    ['the Irish Sea', 53.7, -5.0, false],
    ['the Mersey at Liverpool', 53.38, -2.99, false],
    ['Lough Neagh', 54.61, -6.41, false],
    ['Dublin', 53.35, -6.3, true],
    ['Lille', 50.63, 3.06, true],
  ])('know whether %s is land', (_, lat, lng, expected) => {
    expect(isDry({ lat, lng })).toBe(expected);
  });

  it.each([
    ['Headingley', 53.818, -1.576, true],
    ['Belfast', 54.59, -5.935, true],
    ['Richmond Park', 51.442, -0.274, false],
    ['Dartmoor', 50.62, -3.97, false],
  ])('know whether %s is built up', (_, lat, lng, expected) => {
    expect(listLayersAt({ lat, lng }).includes('built_up')).toBe(expected);
  });

  it('thin the names out with distance', () => {
    expect(listNames({ point: LONDON, z: 4 })).toContain('London');
    expect(listNames({ point: LONDON, z: 4 })).not.toContain('Guildford');
    expect(listNames({ point: LONDON, z: 8 })).toContain('Guildford');
    expect(listNames({ point: LONDON, z: 8 })).not.toContain('Sloane Square');
    expect(listNames({ point: LONDON, z: 12 })).toContain('Sloane Square');
  });
});

it('runs no railway further than 45 miles between stations, as a mistyped code would', () => {
  const positions = readStationPositions();
  const leaps = RAILWAYS.flatMap((codes) => {
    const points = codes.map((code) => ({
      lng: positions.get(code)![0],
      lat: positions.get(code)![1],
    }));
    return codes.filter(
      (_, index) =>
        index > 0 && milesBetween(points[index - 1]!, points[index]!) > 45,
    );
  });
  expect(leaps).toEqual([]);
});

describe('GET /api/basemap/:z/:x/:y', () => {
  let app: TestApp;
  beforeAll(async () => {
    app = await startTestApp();
  });
  afterAll(() => app.close());

  it('serves a tile with no token, to be cached, and gzipped for those who take it', async () => {
    const url = '/api/basemap/12/2046/1362';
    const plain = await app.request.get(url);
    expect(plain.status).toBe(200);
    expect(plain.headers['cache-control']).toMatch(/^public, max-age=\d+$/);
    expect(
      basemapTileSchema.parse(plain.body).shapes.map(({ layer }) => layer),
    ).toEqual(
      expect.arrayContaining([
        'land',
        'built_up',
        'district',
        'river',
        'railway',
        'metro',
      ]),
    );

    const address = await app.listen();
    const zipped = await fetch(address + url);
    expect(zipped.headers.get('content-encoding')).toBe('gzip');
    expect(await zipped.json()).toEqual(plain.body);
  });

  it.each(['0/0/0', '12/0/0', '12/4095/4095'])(
    'serves %s, at the edge of the range',
    async (path) => {
      expect((await app.request.get(`/api/basemap/${path}`)).status).toBe(200);
    },
  );

  it.each([
    ['13/0/0', 'z'],
    ['2/4/0', 'x'],
    ['2/0/-1', 'y'],
    ['2/0/one', 'y'],
  ])('refuses %s, naming %s', async (path, field) => {
    const { status, body } = await app.request.get(`/api/basemap/${path}`);
    expect(status).toBe(400);
    expect(body).toHaveProperty(['fields', field]);
  });
});
