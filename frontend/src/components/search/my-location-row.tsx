import type { Point } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { useMyLocation } from '../map/use-my-location';
import { ListRow } from '../ui';

/** About 100 m, since the point goes into links and saved searches. */
function blur(degrees: number): number {
  return Number(degrees.toFixed(3));
}

export function MyLocationRow({
  onFound,
}: {
  onFound: (point: Point) => void;
}): ReactNode {
  const { isOffered, isLocating, locate } = useMyLocation();
  if (!isOffered) return null;

  async function find(): Promise<void> {
    const point = await locate();
    if (point) onFound({ lat: blur(point.lat), lng: blur(point.lng) });
  }

  return (
    <ListRow
      icon="crosshairs-gps"
      title={t(isLocating ? 'search.picker.locating' : 'map.locate')}
      isDisabled={isLocating}
      onPress={() => void find()}
    />
  );
}
