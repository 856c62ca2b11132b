import type { Bbox, Nation, Place, Point } from '@flatshare/contract';

export type PlaceRecord = Place & {
  /** The label without what tells it from its namesakes. */
  name: string;
  aliases: string[];
  /** What people may type beside the name: its city, county, borough or kind. */
  context: string[];
  nation: Nation;
  /** 0 where it is unknown. */
  population: number;
  /** How likely it is to be meant: about 2 for a hamlet, and 8 for London. */
  prominence: number;
  /** How far it draws postcodes into its name, beside an ordinary place's 1. At 0 it names none. */
  pull: number;
};

export type StationRecord = Point & {
  name: string;
  network: 'rail' | 'tube' | 'subway';
};

export type DistrictRecord = Point & {
  district: string;
  /** The name that most of its postcodes have. */
  areaName: string;
  nation: Nation;
  bbox: Bbox;
  /** Set where the table has no single postcodes for it: how far one may be from the centre. */
  imprecisionMetres?: number;
};

/** One entry a postcode in each array, sorted by key. */
export type PostcodePoints = {
  keys: Uint32Array;
  lats: Float32Array;
  lngs: Float32Array;
  /** Indexes into the contract's list of nations. */
  nations: Uint8Array;
};

export type PostcodeColumns = PostcodePoints & {
  /** Indexes into `areaNames`. */
  areas: Uint16Array;
  areaNames: string[];
  districts: DistrictRecord[];
  /** How far a postcode may be from its point here. */
  imprecisionMetres: number;
  /** After an import, the bounds that places need beyond their bundled ones, by label. */
  widenedBounds: Map<string, Bbox>;
};
