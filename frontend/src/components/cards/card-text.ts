import {
  type AdCard,
  formatPounds,
  milesBetween,
  type Point,
  type RentPeriod,
  toWeeklyPence,
} from '@flatshare/contract';
import { format } from 'date-fns';
import { t } from '../../locales';
import type { MyPlace } from '../../stores/search';
import { formatCalendarDate, toCalendarDate } from '../../utils/dates';

export function roundToPounds(pence: number): number {
  return Math.round(pence / 100) * 100;
}

/** "£650 pcm" */
export function describeRent({ rentPcm }: Pick<AdCard, 'rentPcm'>): string {
  return t('card.rentPcm', { amount: formatPounds(rentPcm) });
}

/** "£300 pw · £650 a bedroom". A seeker who counts in weeks gets a weekly figure for every ad. */
export function describeRentDetail(
  {
    type,
    rentPcm,
    rentPw,
    bedrooms,
  }: Pick<AdCard, 'type' | 'rentPcm' | 'rentPw' | 'bedrooms'>,
  seekerPeriod: RentPeriod = 'month',
): string {
  const parts: string[] = [];
  if (rentPw !== null) {
    parts.push(t('card.rentPw', { amount: formatPounds(rentPw) }));
  } else if (seekerPeriod === 'week') {
    const pence = toWeeklyPence({ pence: rentPcm, period: 'month' });
    parts.push(
      t('card.roughRentPw', { amount: formatPounds(roundToPounds(pence)) }),
    );
  }
  if (type === 'whole_property' && bedrooms !== null && bedrooms > 1) {
    const amount = formatPounds(roundToPounds(rentPcm / bedrooms));
    parts.push(t('card.perBedroom', { amount }));
  }
  return parts.join(' · ');
}

type TypeFields = Pick<
  AdCard,
  'type' | 'roomSize' | 'propertyType' | 'bedrooms' | 'partWeek'
>;

function describeSpace({
  type,
  roomSize,
  propertyType,
  bedrooms,
}: TypeFields): string {
  if (type === 'room') {
    return roomSize
      ? t('card.sizedRoom', { size: t(`labels.roomSize.${roomSize}`) })
      : t('card.room');
  }
  if (propertyType === 'studio') return t('card.studio');
  if (bedrooms === null) return t('labels.adType.whole_property');
  return t(`card.property.${propertyType ?? 'unstated'}`, { bedrooms });
}

/** "Double room" or "2-bed flat" */
export function describeType(ad: TypeFields): string {
  const type = describeSpace(ad);
  return ad.partWeek ? t('card.partWeek', { type }) : type;
}

/** "Headingley, LS6" */
export function describeArea({
  areaName,
  postcodeDistrict,
}: Pick<AdCard, 'areaName' | 'postcodeDistrict'>): string {
  return `${areaName}, ${postcodeDistrict}`;
}

type HouseholdFields = Pick<
  AdCard,
  | 'type'
  | 'currentFlatmates'
  | 'flatmateAgeMin'
  | 'flatmateAgeMax'
  | 'flatmateOccupations'
  | 'genderMix'
  | 'pets'
  | 'smokingOk'
>;

function describePeople({
  currentFlatmates: count,
  flatmateOccupations,
}: HouseholdFields): string {
  if (count === null) return '';
  if (count === 0) return t('card.noFlatmates');
  const { student = 0, professional = 0 } = flatmateOccupations ?? {};
  if (student + professional !== count) return t('card.flatmates', { count });
  return [
    student > 0 && t('card.student', { count: student }),
    professional > 0 && t('card.professional', { count: professional }),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeAges({
  flatmateAgeMin: min,
  flatmateAgeMax: max,
}: HouseholdFields): string {
  if (min === null) return max === null ? '' : t('card.agesUpTo', { max });
  if (max === null) return t('card.agesFrom', { min });
  return min === max
    ? t('card.age', { age: min })
    : t('card.ages', { min, max });
}

/** "3 students · aged 19–22 · all women · pets". What the ad leaves unsaid is left out. */
export function describeHousehold(ad: HouseholdFields): string {
  if (ad.type === 'whole_property') return t('card.wholeProperty');
  const { currentFlatmates, genderMix } = ad;
  const isLivedIn = currentFlatmates !== 0;
  return [
    describePeople(ad),
    isLivedIn && describeAges(ad),
    isLivedIn &&
      genderMix !== null &&
      genderMix !== 'mixed' &&
      t(`card.gender.${genderMix}`, { count: currentFlatmates ?? 2 }),
    ad.pets && t('card.pets'),
    ad.smokingOk && t('card.smoking'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeAvailability(
  { availableFrom: day }: Pick<AdCard, 'availableFrom'>,
  now = new Date(),
): string {
  if (day <= toCalendarDate(now)) return t('card.availableNow');
  return t('card.availableFrom', { date: formatCalendarDate({ day, now }) });
}

/** Early contact lasts three days, so the weekday is enough. */
export function describeEarlyContact(until: string): string {
  return t('card.earlyContactUntil', { time: format(until, 'EEE HH:mm') });
}

/** "0.3 mi", or "12 mi" from ten up. */
export function describeMiles(miles: number): string {
  if (miles < 0.1) return t('card.underATenth');
  return t('card.miles', { miles: miles.toFixed(miles < 9.95 ? 1 : 0) });
}

/** "1.2 mi straight-line from Guy's Hospital" */
export function describeDistance({
  ad,
  myPlace,
}: {
  ad: Point & { locationPrecision: AdCard['locationPrecision'] | null };
  myPlace: MyPlace;
}): string {
  const isRough = ad.locationPrecision === 'district';
  return t(isRough ? 'card.roughlyFromMyPlace' : 'card.fromMyPlace', {
    miles: describeMiles(Math.max(0.1, milesBetween(ad, myPlace))),
    place: shortenPlaceLabel(myPlace.label),
  });
}

/** "Hyde Park" from "Hyde Park, Leeds". */
export function shortenPlaceLabel(label: string): string {
  return label.split(', ', 1)[0] ?? label;
}
