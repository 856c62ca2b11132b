import {
  adTypeSchema,
  advertiserTypeSchema,
  amenitySchema,
  furnishingSchema,
  genderMixSchema,
  NEAR_STATION_MILES,
  type Occupation,
  occupationSchema,
  propertyTypeSchema,
  roomSizeSchema,
  welcomeSchema,
} from '@flatshare/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { SearchableAd } from '../../db/functions/search.ts';

/** A whole number that every ad has, stored as `bits` planes of one bit an ad. */
export type Column = {
  /** Its place in `ALL_COLUMNS`. */
  number: number;
  bits: number;
  largest: number;
  /** No two searches ask about the same instant. */
  isTime: boolean;
  read: (ad: SearchableAd) => number;
};

const TIME_BITS = 42;

export const ALL_COLUMNS: Column[] = [];

function numberColumn(bits: number, read: Column['read']): Column {
  const column = {
    number: ALL_COLUMNS.length,
    bits,
    largest: 2 ** bits - 1,
    isTime: bits === TIME_BITS,
    read,
  };
  ALL_COLUMNS.push(column);
  return column;
}

function flagColumn(read: (ad: SearchableAd) => boolean): Column {
  return numberColumn(1, (ad) => Number(read(ad)));
}

function flagColumns<Name extends string>(
  names: Name[],
  read: (ad: SearchableAd, name: Name) => boolean,
): Record<Name, Column> {
  return Object.fromEntries(
    names.map((name) => [name, flagColumn((ad) => read(ad, name))]),
  ) as Record<Name, Column>;
}

function choiceColumns<Option extends string>(
  { options }: { options: Option[] },
  read: (ad: SearchableAd) => Option | null,
): Record<Option, Column> {
  return flagColumns(options, (ad, option) => read(ad) === option);
}

export function toDayNumber(day: string | Date): number {
  return Math.floor(new Date(day).getTime() / millisecondsInDay);
}

function mayHouse(
  { flatmateOccupations: counts, currentFlatmates }: SearchableAd,
  occupation: Occupation,
): boolean {
  if (!counts || counts[occupation] > 0) return true;
  return (
    counts.student + counts.professional + counts.other <
    (currentFlatmates ?? 0)
  );
}

export const COLUMNS = {
  type: choiceColumns(adTypeSchema, (ad) => ad.type),
  rentPcm: numberColumn(20, (ad) => ad.rentPcm),
  billsIncluded: flagColumn((ad) => ad.billsIncluded === true),
  availableDay: numberColumn(16, (ad) => toDayNumber(ad.availableFrom)),
  minStayMonths: numberColumn(5, (ad) => ad.minStayMonths),
  maxStayMonths: numberColumn(7, (ad) => ad.maxStayMonths ?? Infinity),
  partWeek: flagColumn((ad) => ad.partWeek),
  fullWeek: flagColumn((ad) => !ad.partWeek),
  roomSize: choiceColumns(roomSizeSchema, (ad) => ad.roomSize),
  bedrooms: numberColumn(4, (ad) => ad.bedrooms ?? 0),
  propertyType: choiceColumns(propertyTypeSchema, (ad) => ad.propertyType),
  furnishing: choiceColumns(furnishingSchema, (ad) => ad.furnishing),
  amenities: flagColumns(amenitySchema.options, (ad, amenity) =>
    ad.amenities.includes(amenity),
  ),
  advertiserType: choiceColumns(
    advertiserTypeSchema,
    (ad) => ad.advertiserType,
  ),
  nearStation: flagColumn(
    (ad) => (ad.stationMiles ?? Infinity) <= NEAR_STATION_MILES,
  ),
  publishedAt: numberColumn(TIME_BITS, (ad) => ad.publishedAt),
  earlyAccessUntil: numberColumn(TIME_BITS, (ad) => ad.earlyAccessUntil),

  // What an ad leaves unstated about its people is stored so that it passes.
  flatmates: numberColumn(4, (ad) => ad.currentFlatmates ?? 0),
  youngestAge: numberColumn(7, (ad) => ad.flatmateAgeMin ?? 0),
  oldestAge: numberColumn(7, (ad) => ad.flatmateAgeMax ?? Infinity),
  mayHouse: flagColumns(occupationSchema.options, mayHouse),
  mayHaveMix: flagColumns(
    genderMixSchema.options,
    (ad, mix) => (ad.genderMix ?? mix) === mix,
  ),
  noPets: flagColumn((ad) => ad.pets !== true),
  noSmoking: flagColumn((ad) => ad.smokingOk !== true),
  mayWelcome: flagColumns(
    welcomeSchema.options,
    (ad, who) => ad[`${who}Welcome`] !== false,
  ),
};
