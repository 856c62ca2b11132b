import {
  METRES_PER_MILE,
  padBbox,
  type Point,
  pointToBbox,
} from '@flatshare/contract';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../locales';
import { radius } from '../../styles';
import { useMapColors } from '../../styles/map-colors';
import { fitCamera } from './camera';
import { MapSurface } from './map-surface';
import { MeasuredBox } from './measured-box';
import { outlineArea } from './outlines';

/** Far enough out to show the stations and neighbourhoods around the circle. */
const CLOSEST_ZOOM = 13.2;

/** A still map of the circle that holds a home. Nothing marks its middle, which is not the address. */
export function AreaMap({
  center: { lat, lng },
  radiusMetres,
}: {
  center: Point;
  radiusMetres: number;
}): ReactNode {
  const { land } = useMapColors();
  const { outlines, bounds } = useMemo(() => {
    const bbox = pointToBbox({ lat, lng });
    const radiusMiles = radiusMetres / METRES_PER_MILE;
    return {
      outlines: [outlineArea({ bbox, radiusMiles })],
      bounds: padBbox(bbox, radiusMiles),
    };
  }, [lat, lng, radiusMetres]);

  return (
    <MeasuredBox
      accessible
      role="img"
      aria-label={t('map.approximateArea')}
      style={[styles.frame, { backgroundColor: land }]}
    >
      {(size) => (
        <MapSurface
          key={bounds.join()}
          isStatic
          size={size}
          initialCamera={fitCamera({
            bbox: bounds,
            size,
            padding: 32,
            maxZoom: CLOSEST_ZOOM,
          })}
          outlines={outlines}
        />
      )}
    </MeasuredBox>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 220,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
