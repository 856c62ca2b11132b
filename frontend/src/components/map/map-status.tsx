import type { MapPoint } from '@flatshare/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { t } from '../../locales';
import { MapPill } from './map-controls';

/** A pan that refreshes sooner than this shows no spinner. */
const QUIET_WAIT_MS = 600;

export function MapStatus({
  query,
  isEmpty,
}: {
  query: UseQueryResult<MapPoint[]>;
  isEmpty: boolean;
}): ReactNode {
  const [hasWaited] = useDebounce(query.isFetching, QUIET_WAIT_MS);
  if (query.isPaused) {
    return <MapPill icon="cloud-off-outline" label={t('map.status.offline')} />;
  }
  if (query.isFetching && hasWaited) {
    return <MapPill isBusy label={t('map.status.loading')} />;
  }
  if (query.isError) {
    return (
      <MapPill
        icon="refresh"
        label={t('map.status.failed')}
        onPress={() => void query.refetch()}
      />
    );
  }
  return query.data && isEmpty && <MapPill label={t('map.status.empty')} />;
}
