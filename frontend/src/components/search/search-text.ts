import type { Criteria, RentPeriod, SearchArea } from '@flatshare/contract';
import { t } from '../../locales';
import { shortenPlaceLabel } from '../cards/card-text';
import { listChips } from './filters/filter-table';

function describeSearchArea({ label, radiusMiles }: SearchArea): string {
  const place = label || t('search.where.mapArea');
  if (radiusMiles === 0) return place;
  return t('search.where.withRadius', {
    place: shortenPlaceLabel(place),
    miles: radiusMiles,
  });
}

/** "Headingley, Leeds", "Oval + 1 mi" or "Headingley, Hyde Park, Burley" */
export function describeWhere({ areas = [], polygon, bbox }: Criteria): string {
  if (polygon) return t('search.where.drawnArea');
  if (areas.length === 0) {
    return t(bbox ? 'search.where.mapArea' : 'search.where.anywhere');
  }
  return areas
    .map((area) =>
      describeSearchArea(
        areas.length > 1
          ? { ...area, label: shortenPlaceLabel(area.label) }
          : area,
      ),
    )
    .join(', ');
}

/** The same words, with a lone area's radius apart. */
export function splitWhere(criteria: Criteria): {
  place: string;
  around?: string;
} {
  const [area, ...others] = criteria.areas ?? [];
  if (criteria.polygon || !area?.radiusMiles || others.length > 0) {
    return { place: describeWhere(criteria) };
  }
  return {
    place: shortenPlaceLabel(area.label || t('search.where.mapArea')),
    around: t('search.picker.plusMiles', { miles: area.radiusMiles }),
  };
}

const MAX_FILTERS_NAMED = 4;

/** "Rooms · Up to £600 pcm" */
export function describeFilters(search: {
  criteria: Criteria;
  rentPeriod: RentPeriod;
}): string {
  const labels = listChips(search).map(({ label }) => label);
  if (labels.length === 0) return t('search.where.anyFilters');
  const named = labels.slice(0, MAX_FILTERS_NAMED).join(' · ');
  const count = labels.length - MAX_FILTERS_NAMED;
  return count > 0 ? t('search.where.moreFilters', { named, count }) : named;
}

/** Picks the plural, and writes the number with its thousands apart. */
export function toTotalOptions(count: number): {
  count: number;
  total: string;
} {
  return { count, total: count.toLocaleString('en-GB') };
}
