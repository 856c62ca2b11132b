import {
  adTypeSchema,
  advertiserTypeSchema,
  AGE_BAND_YEARS,
  amenitySchema,
  type Criteria,
  furnishingSchema,
  genderMixSchema,
  NEAR_STATION_MILES,
  occupationSchema,
  propertyTypeSchema,
  type RentPeriod,
  roomSizeSchema,
  welcomeSchema,
} from '@flatshare/contract';
import { t } from '../../../locales';
import { countBands } from './bands';
import {
  type Filter,
  type FilterChip,
  type FilterSection,
  unset,
} from './filter';
import {
  choiceFilter,
  flagFilter,
  listFilter,
  rangeFilter,
} from './filter-kinds';
import { keywordsFilter } from './keywords-filter';
import { moveInFilter } from './move-in-filter';
import { rentFilter } from './rent-filter';

const STAYS_IN_MONTHS = [1, 3, 6, 9, 12, 24];

/** Each entry gives a filter its control, its chips and its wording in alternatives and on Home. */
export const FILTERS: Record<FilterSection, Filter[]> = {
  place: [
    choiceFilter({
      key: 'type',
      options: [
        { value: undefined, label: t('filters.any') },
        ...adTypeSchema.options.map((value) => ({
          value,
          label: t(`labels.adType.${value}`),
        })),
      ],
      describe: (type) => t(`filters.type.${type}`),
    }),
    rentFilter,
    flagFilter({ key: 'billsIncluded', icon: 'receipt-text-check-outline' }),
    moveInFilter,
    listFilter({
      key: 'roomSizes',
      onlyFor: 'room',
      values: roomSizeSchema.options,
      getLabel: (size) => t(`labels.roomSize.${size}`),
    }),
    rangeFilter({
      name: 'bedrooms',
      onlyFor: 'whole_property',
      bands: countBands({ from: 1, to: 5 }),
    }),
    choiceFilter({
      key: 'stayMonths',
      options: STAYS_IN_MONTHS.map((count) => ({
        value: count,
        label: t('filters.stayMonths.months', { count }),
      })),
      describe: (count) => t('filters.stayMonths.chip', { count }),
    }),
    listFilter({
      key: 'propertyTypes',
      values: propertyTypeSchema.options,
      getLabel: (type) => t(`labels.propertyType.${type}`),
    }),
    listFilter({
      key: 'furnishings',
      values: furnishingSchema.options,
      getLabel: (furnishing) => t(`labels.furnishing.${furnishing}`),
    }),
    listFilter({
      key: 'amenities',
      values: amenitySchema.options,
      getLabel: (amenity) => t(`labels.amenity.${amenity}`),
    }),
    flagFilter({
      key: 'nearStation',
      icon: 'train',
      hint: t('filters.nearStation.hint', { miles: NEAR_STATION_MILES }),
    }),
    choiceFilter({
      key: 'partWeek',
      options: [
        { value: undefined, label: t('filters.partWeek.leaveOut') },
        { value: 'include', label: t('filters.partWeek.include') },
        { value: 'only', label: t('filters.partWeek.only') },
      ],
      describe: (choice) => t(`filters.partWeek.${choice}Chip`),
    }),
    keywordsFilter,
  ],
  people: [
    rangeFilter({
      name: 'flatmates',
      onlyFor: 'room',
      bands: countBands({ from: 0, to: 5 }),
    }),
    rangeFilter({
      name: 'flatmateAge',
      onlyFor: 'room',
      bands: Object.entries(AGE_BAND_YEARS).map(([band, { min, max }]) => ({
        label: band.replace('-', '–'),
        min,
        max: band.endsWith('+') ? undefined : max,
      })),
    }),
    listFilter({
      key: 'flatmateOccupations',
      onlyFor: 'room',
      values: occupationSchema.options,
      getLabel: (occupation) => t(`filters.flatmateOccupations.${occupation}`),
      toChipLabel: (label) =>
        t('filters.flatmateOccupations.chip', { label: label.toLowerCase() }),
    }),
    listFilter({
      key: 'genderMixes',
      onlyFor: 'room',
      values: genderMixSchema.options,
      getLabel: (mix) => t(`labels.genderMix.${mix}`),
    }),
    flagFilter({ key: 'noPets', onlyFor: 'room', icon: 'paw-off-outline' }),
    flagFilter({ key: 'noSmoking', onlyFor: 'room', icon: 'smoking-off' }),
    listFilter({
      key: 'welcomes',
      values: welcomeSchema.options,
      getLabel: (who) => t(`labels.welcome.${who}`),
      toChipLabel: (label) => t('filters.welcomes.chip', { label }),
    }),
    listFilter({
      key: 'advertiserTypes',
      values: advertiserTypeSchema.options,
      getLabel: (type) => t(`labels.advertiserType.${type}`),
    }),
    flagFilter({
      key: 'canContactNow',
      icon: 'message-text-outline',
      hint: t('filters.canContactNow.hint'),
    }),
  ],
};

export const ALL_FILTERS = [...FILTERS.place, ...FILTERS.people];

export function listChips({
  criteria,
  rentPeriod,
  filters = ALL_FILTERS,
}: {
  criteria: Criteria;
  rentPeriod: RentPeriod;
  filters?: Filter[];
}): FilterChip[] {
  return filters.flatMap((filter) => filter.listChips(criteria, rentPeriod));
}

export function isOffered({ onlyFor }: Filter, { type }: Criteria): boolean {
  return !onlyFor || !type || onlyFor === type;
}

/** Choosing a type drops the filters that only the other type can meet. */
export function withoutClashes(patch: Criteria): Criteria {
  const clashing = ALL_FILTERS.filter((filter) => !isOffered(filter, patch));
  return { ...patch, ...unset(clashing.flatMap(({ keys }) => keys)) };
}
