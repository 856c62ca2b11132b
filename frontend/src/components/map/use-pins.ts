import type { MapPoint } from '@flatshare/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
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
  // Zooming in would split the last reply into many pins, mostly off screen, just as the next arrives.
  const [replyZoom, setReplyZoom] = useState(zoom);
  const isWaiting = query.isPlaceholderData && query.isFetching;
  if (!isWaiting && replyZoom !== zoom) setReplyZoom(zoom);
  const pinZoom = isWaiting ? Math.min(zoom, replyZoom) : zoom;
  const pins = useMemo(
    () => clusterPins({ points, zoom: pinZoom }),
    [points, pinZoom],
  );
  return { pins, query };
}
