import type { Alternative, Criteria, RentPeriod } from '@flatshare/contract';
import { t } from '../../locales';
import { getWhere } from '../../stores/search';
import { ALL_FILTERS, listChips } from './filters/filter-table';
import { isSameCriteria } from './search-link';
import { describeWhere } from './search-text';

/** Says what an alternative changes, in the words of the chips. */
export function describeAlternative({
  alternative,
  criteria,
  rentPeriod,
}: {
  alternative: Alternative;
  criteria: Criteria;
  rentPeriod: RentPeriod;
}): string {
  function listLabels(of: Criteria): string[] {
    return listChips({ criteria: of, rentPeriod }).map(({ label }) => label);
  }
  const before = listLabels(criteria);
  const after = listLabels(alternative.criteria);
  const added = after.filter((label) => !before.includes(label));
  // A widened filter is told by its new chip alone.
  const dropped = ALL_FILTERS.flatMap((filter) => {
    const kept = filter.listChips(alternative.criteria, rentPeriod);
    if (kept.some(({ label }) => added.includes(label))) return [];
    return filter
      .listChips(criteria, rentPeriod)
      .map(({ label }) => label)
      .filter((label) => !after.includes(label));
  });

  const changes = [...added];
  const where = getWhere(alternative.criteria);
  if (!isSameCriteria(where, getWhere(criteria))) {
    const place = describeWhere(where);
    changes.unshift(
      place === describeWhere(criteria) ? t('search.none.widerArea') : place,
    );
  }
  if (dropped.length > 0) {
    changes.push(t('search.none.without', { labels: dropped.join(', ') }));
  }
  return changes.join(' · ');
}
