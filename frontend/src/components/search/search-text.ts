import type { Criteria, SearchArea } from '@flatshare/contract';
import { t } from '../../locales';
import { shortenPlaceLabel } from '../cards/card-text';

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

/** Picks the plural, and writes the number with its thousands apart. */
export function toTotalOptions(count: number): { count: number; total: string } {
  return { count, total: count.toLocaleString('en-GB') };
}
