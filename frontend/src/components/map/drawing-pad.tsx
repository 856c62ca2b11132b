import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { t } from '../../locales';
import { space } from '../../styles';
import { useMapColors } from '../../styles/map-colors';
import { useHardwareBack } from '../ui';
import type { Pixel, Viewport } from './camera';
import { MapPill } from './map-controls';
import { trailToPolygon } from './outlines';

const LEAST_STEP_PIXELS = 3;

/** Covers the map and takes its touches, so that a finger draws instead of panning. */
export function DrawingPad({
  viewport,
  onDrawn,
  onCancel,
}: {
  viewport: Viewport;
  onDrawn: (polygon: number[]) => void;
  onCancel: () => void;
}): ReactNode {
  const colors = useMapColors();
  const [trail, setTrail] = useState<Pixel[]>([]);
  const [wasTooSmall, setWasTooSmall] = useState(false);
  // Android measures locationX from whatever is under the finger, so only the first is trusted.
  const corner = useRef<Pixel>({ x: 0, y: 0 });
  useHardwareBack(onCancel);

  function start({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    setTrail([{ x: locationX, y: locationY }]);
  }

  function extend({ nativeEvent }: GestureResponderEvent): void {
    const x = nativeEvent.pageX - corner.current.x;
    const y = nativeEvent.pageY - corner.current.y;
    setTrail((drawn) => {
      const last = drawn.at(-1);
      const isNear =
        last && Math.hypot(x - last.x, y - last.y) < LEAST_STEP_PIXELS;
      return isNear ? drawn : [...drawn, { x, y }];
    });
  }

  function finish(): void {
    const polygon = trailToPolygon({ trail, viewport });
    if (polygon) return onDrawn(polygon);
    setTrail([]);
    setWasTooSmall(true);
  }

  return (
    <>
      <View
        aria-label={t('map.draw.surface')}
        role="img"
        style={[StyleSheet.absoluteFill, styles.pad]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={start}
        onResponderMove={extend}
        onResponderRelease={finish}
        onResponderTerminate={() => setTrail([])}
      >
        <Svg {...viewport.size}>
          <Polyline
            points={trail.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill={colors.circleFill}
            stroke={colors.areaLine}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={[styles.row, styles.top]}>
        <MapPill
          icon="gesture"
          label={t(wasTooSmall ? 'map.draw.tooSmall' : 'map.draw.hint')}
        />
      </View>
      <View style={[styles.row, styles.bottom]}>
        <MapPill icon="close" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pad: { pointerEvents: 'box-only', userSelect: 'none', touchAction: 'none' },
  row: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  top: { top: space.md },
  bottom: { bottom: space.xxl },
});
