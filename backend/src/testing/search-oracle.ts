import {
  type Criteria,
  type ListQuery,
  milesBetween,
  type Point,
} from '@flatshare/contract';
import type { AdRow } from '../db/schema/ads.ts';

// The rules of docs/search.md, written again the slow and obvious way, to check the read model against.

export type Seeker = { id: string; isPremium: boolean; hiddenIds: Set<string> };

const DAY_MS = 86_400_000;

function isWithin(value: number, min = -Infinity, max = Infinity): boolean {
  return value >= min && value <= max;
}

function isAmong<Value>(value: Value | null, wanted: Value[] = []): boolean {
  return wanted.length === 0 || (value !== null && wanted.includes(value));
}

function isInsidePolygon({ lat, lng }: Point, flat: number[]): boolean {
  let crossings = 0;
  for (let at = 0; at < flat.length; at += 2) {
    const [x1, y1, x2, y2] = [0, 1, 2, 3].map(
      (step) => flat[(at + step) % flat.length],
    ) as [number, number, number, number];
    if (
      y1 > lat !== y2 > lat &&
      lng < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1)
    )
      crossings++;
  }
  return crossings % 2 === 1;
}

export function isInPlace(
  point: Point,
  { bbox, areas = [], polygon }: Criteria,
): boolean {
  const isInAnArea = areas.some(
    ({ bbox: [west, south, east, north], radiusMiles }) => {
      const nearest = {
        lat: Math.min(Math.max(point.lat, south), north),
        lng: Math.min(Math.max(point.lng, west), east),
      };
      return milesBetween(point, nearest) <= radiusMiles;
    },
  );
  return (
    (!bbox ||
      (isWithin(point.lng, bbox[0], bbox[2]) &&
        isWithin(point.lat, bbox[1], bbox[3]))) &&
    (areas.length === 0 || isInAnArea) &&
    (!polygon || isInsidePolygon(point, polygon))
  );
}

function suitsDates(
  ad: AdRow,
  { moveIn, moveInWindowDays, stayMonths }: Criteria,
  now: Date,
): boolean {
  if (
    stayMonths &&
    !isWithin(stayMonths, ad.minStayMonths, ad.maxStayMonths ?? undefined)
  )
    return false;
  if (!moveIn) return true;
  const today = Date.parse(now.toISOString().slice(0, 10));
  const daysLate =
    (Math.max(today, Date.parse(ad.availableFrom!)) -
      Math.max(today, Date.parse(moveIn))) /
    DAY_MS;
  return moveInWindowDays
    ? Math.abs(daysLate) <= moveInWindowDays
    : daysLate <= 0;
}

function suitsPlace(ad: AdRow, criteria: Criteria): boolean {
  const words =
    `${ad.title} ${ad.description} ${ad.householdNotes}`.toLowerCase();
  const asksBedrooms = criteria.bedroomsMin || criteria.bedroomsMax;
  return [
    !criteria.type || ad.type === criteria.type,
    isWithin(ad.rentPcm!, criteria.rentMin, criteria.rentMax),
    !criteria.billsIncluded || ad.billsIncluded,
    criteria.partWeek === 'include' ||
      ad.partWeek === (criteria.partWeek === 'only'),
    isAmong(ad.roomSize, criteria.roomSizes),
    !asksBedrooms ||
      (ad.bedrooms &&
        isWithin(ad.bedrooms, criteria.bedroomsMin, criteria.bedroomsMax)),
    isAmong(ad.propertyType, criteria.propertyTypes),
    isAmong(ad.furnishing, criteria.furnishings),
    isAmong(ad.advertiserType, criteria.advertiserTypes),
    (criteria.amenities ?? []).every((amenity) =>
      ad.amenities.includes(amenity),
    ),
    !criteria.nearStation ||
      (ad.stationMiles !== null && ad.stationMiles <= 0.5),
    (criteria.keywords ?? '')
      .toLowerCase()
      .split(' ')
      .every((word) => words.includes(word)),
  ].every(Boolean);
}

function suitsPeople(ad: AdRow, criteria: Criteria): boolean {
  const counts = ad.flatmateOccupations;
  const isEveryoneDescribed =
    counts &&
    counts.student + counts.professional + counts.other >=
      (ad.currentFlatmates ?? 0);
  const wanted = criteria.flatmateOccupations ?? [];
  return [
    isWithin(
      ad.currentFlatmates ?? 0,
      criteria.flatmatesMin,
      criteria.flatmatesMax,
    ),
    ad.flatmateAgeMax === null ||
      isWithin(ad.flatmateAgeMax, criteria.flatmateAgeMin),
    ad.flatmateAgeMin === null ||
      isWithin(ad.flatmateAgeMin, 0, criteria.flatmateAgeMax),
    wanted.length === 0 ||
      !isEveryoneDescribed ||
      wanted.some((occupation) => counts[occupation] > 0),
    ad.genderMix === null || isAmong(ad.genderMix, criteria.genderMixes),
    !(criteria.noPets && ad.pets),
    !(criteria.noSmoking && ad.smokingOk),
    (criteria.welcomes ?? []).every((who) => ad[`${who}Welcome`] !== false),
  ].every(Boolean);
}

export function searchSlowly({
  ads,
  query,
  seeker,
  now,
}: {
  ads: AdRow[];
  query: Partial<ListQuery>;
  seeker: Seeker;
  now: Date;
}): AdRow[] {
  function rank(ad: AdRow): number[] {
    const seconds = Math.floor(ad.publishedAt!.getTime() / 1000);
    if (query.sort === 'price_asc') return [ad.rentPcm!, -seconds];
    if (query.sort === 'price_desc') return [-ad.rentPcm!, -seconds];
    if (query.sort === 'distance')
      return [
        milesBetween({ lng: query.from![0], lat: query.from![1] }, ad as Point),
        0,
      ];
    return [
      ad.boostedUntil && ad.boostedUntil > now ? 0 : 1,
      -ad.publishedAt!.getTime(),
    ];
  }
  return ads
    .filter(
      (ad) =>
        ad.status === 'live' &&
        ad.ownerId !== seeker.id &&
        !seeker.hiddenIds.has(ad.id),
    )
    .filter(
      (ad) =>
        !query.canContactNow ||
        seeker.isPremium ||
        !ad.earlyAccessUntil ||
        ad.earlyAccessUntil <= now,
    )
    .filter(
      (ad) =>
        isInPlace(ad as Point, query) &&
        suitsDates(ad, query, now) &&
        suitsPlace(ad, query) &&
        suitsPeople(ad, query),
    )
    .map((ad) => ({ ad, rank: rank(ad) }))
    .sort(
      (a, b) =>
        a.rank[0]! - b.rank[0]! ||
        a.rank[1]! - b.rank[1]! ||
        (a.ad.id < b.ad.id ? -1 : 1),
    )
    .map(({ ad }) => ad);
}
