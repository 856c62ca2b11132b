import { readFileSync } from 'node:fs';
import { type Bbox, nationSchema } from '@flatshare/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const text = z.string();
const number = z.string().min(1).transform(Number).pipe(z.number());
const list = z.string().transform((items) => items.split(';').filter(Boolean));
const point = { lat: number, lng: number };

function readFacts<Shape extends z.ZodRawShape>(
  name: string,
  shape: Shape,
): z.output<z.ZodObject<Shape>>[] {
  const file = new URL(`../facts/${name}.psv`, import.meta.url);
  return z
    .array(z.object(shape))
    .parse(parse(readFileSync(file), { delimiter: '|', columns: true }));
}

/** The UK's official cities, but for the two inside London. `miles` reaches from the centre to the edge. */
export const CITIES = readFacts('cities', {
  name: text,
  county: text,
  ...point,
  thousands: number,
  miles: number,
  aliases: list,
});

/** The county that people name, for councils that run their own area. */
export const COUNTIES = readFacts('counties', { county: text, councils: list });

/** Faults in the data packages, and other names for their places. A population of 0 drops the place. */
export const CORRECTIONS = readFacts('corrections', {
  name: text,
  thousands: text,
  rename: text,
  aliases: list,
});

/** Neighbourhoods that the packages lack or misplace. */
export const NEIGHBOURHOODS = readFacts('neighbourhoods', {
  name: text,
  town: text,
  ...point,
  aliases: list,
});

/** The names in daily use, in cities where the packages list many that are not. */
export const KNOWN_NEIGHBOURHOODS = readFacts('known-neighbourhoods', {
  town: text,
  names: list,
});

/** Places that can be searched for, though nobody says that they live there. */
export const LANDMARKS = readFacts('landmarks', { town: text, names: list });

export const LONDON_BOROUGHS = readFacts('london-boroughs', {
  name: text,
  west: number,
  south: number,
  east: number,
  north: number,
  postalCounty: text,
}).map(({ west, south, east, north, ...borough }) => ({
  ...borough,
  bbox: [west, south, east, north] as Bbox,
}));

export const LONDON_PARTS = readFacts('london-parts', {
  name: text,
  postalAreas: list,
});

/** `miles` is how far from the district's centre a home there may be. */
export const BT_DISTRICTS = readFacts('bt-districts', {
  district: text,
  areaName: text,
  ...point,
  miles: number,
});

/** Villages and streets on each side of the borders. */
export const BORDER_MARKERS = readFacts('border-markers', {
  nation: nationSchema,
  ...point,
});

export const MORE_STATIONS = readFacts('stations', {
  name: text,
  network: z.enum(['rail', 'tube', 'subway']),
  ...point,
});

/** An empty name drops a station that has closed. */
export const STATION_RENAMES = readFacts('station-renames', {
  listed: text,
  name: text,
});

/** `where` is a postcode or, in Northern Ireland, "lat,lng". */
const site = { name: text, where: text, aliases: list };
export const UNIVERSITIES = readFacts('universities', site);
export const HOSPITALS = readFacts('hospitals', site);
