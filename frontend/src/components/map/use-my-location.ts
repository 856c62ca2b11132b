import type { Point } from '@flatshare/contract';
import { useState } from 'react';
import { findMyLocation, useLocationPermission } from '../../device/location';
import { t } from '../../locales';
import { showToast } from '../../utils/toast';
import { isInUk } from './uk-outline';

export type MyLocation = {
  /** False once permission is denied, so that nothing can prompt again. */
  isOffered: boolean;
  isLocating: boolean;
  point: Point | undefined;
  /** Gives a point in the UK, or tells the user why there is none. */
  locate: () => Promise<Point | undefined>;
};

export function useMyLocation(): MyLocation {
  const permission = useLocationPermission();
  const [isLocating, setIsLocating] = useState(false);
  const [point, setPoint] = useState<Point>();

  async function locate(): Promise<Point | undefined> {
    setIsLocating(true);
    const result = await findMyLocation();
    setIsLocating(false);
    if (result.outcome === 'found' && isInUk(result.point)) {
      setPoint(result.point);
      return result.point;
    }
    const problem = result.outcome === 'found' ? 'abroad' : result.outcome;
    showToast({ message: t(`map.location.${problem}`) });
    return undefined;
  }

  return {
    isOffered: permission === 'undetermined' || permission === 'granted',
    isLocating,
    point,
    locate,
  };
}
