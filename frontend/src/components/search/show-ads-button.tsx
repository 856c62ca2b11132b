import type { Criteria } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useSearchSummary } from '../../fetch/search';
import { t } from '../../locales';
import { PrimaryButton } from '../ui';
import { toTotalOptions } from './search-text';

const COUNT_DELAY_MS = 150;

/** Says how many ads it will show. `criteria` must keep its identity between renders. */
export function ShowAdsButton({
  criteria,
  onPress,
}: {
  criteria: Criteria;
  onPress: () => void;
}): ReactNode {
  const [counted] = useDebounce(criteria, COUNT_DELAY_MS);
  const { summary } = useSearchSummary(counted);
  const label = summary
    ? t('filters.show', toTotalOptions(summary.total))
    : t('filters.showUncounted');
  return <PrimaryButton label={label} onPress={onPress} />;
}
