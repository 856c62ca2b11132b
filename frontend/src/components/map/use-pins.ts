import type { MapPoint } from '@flatshare/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMapPoints } from '../../fetch/map';
import { useMarksStore } from '../../stores/marks';
import { useSearchStore } from '../../stores/search';
import { getVisibleBbox, type Viewport } from './camera';
import { clusterPins, type Pin } from './cluster-pins';

/** The pins for what is on screen. The last ones stay until the next arrive. */
export function usePins({
  viewport,
  isFollowing,
}: {
  viewport: Viewport;
  isFollowing: boolean;
}): { pins: Pin[]; query: UseQueryResult<MapPoint[]> } {
  const criteria = useSearchStore((state) => state.criteria);
  const query = useMapPoints({
    ...criteria,
    view: isFollowing ? undefined : getVisibleBbox(viewport),
  });
  const points = useMarksStore(
    useShallow(({ marks }) =>
      (query.data ?? []).filter(({ id }) => !id || marks[id] !== 'hidden'),
    ),
  );
  const { zoom } = viewport.camera;
  const pins = useMemo(() => clusterPins({ points, zoom }), [points, zoom]);
  return { pins, query };
}
