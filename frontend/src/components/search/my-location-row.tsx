import type { Point } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { findMyLocation, useLocationPermission } from '../../device/location';
import { t } from '../../locales';
import { showToast } from '../../utils/toast';
import { isInUk } from '../map/uk-outline';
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
  const permission = useLocationPermission();
  const [isLocating, setIsLocating] = useState(false);
  if (permission !== 'granted' && permission !== 'undetermined') return null;

  async function locate(): Promise<void> {
    setIsLocating(true);
    const result = await findMyLocation();
    setIsLocating(false);
    if (result.outcome !== 'found') {
      showToast({ message: t(`search.picker.location.${result.outcome}`) });
    } else if (!isInUk(result.point)) {
      showToast({ message: t('search.picker.location.abroad') });
    } else {
      onFound({ lat: blur(result.point.lat), lng: blur(result.point.lng) });
    }
  }

  return (
    <ListRow
      icon="crosshairs-gps"
      title={t(
        isLocating ? 'search.picker.locating' : 'search.picker.useLocation',
      )}
      isDisabled={isLocating}
      onPress={() => void locate()}
    />
  );
}
