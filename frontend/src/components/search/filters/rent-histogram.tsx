import type { RentPeriod, SearchSummary } from '@flatshare/contract';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TOUCH_TARGET, useAppTheme } from '../../../styles';
import { getLimitStops, moveLimit, type RentLimits } from './rent-limits';

const BARS_HEIGHT = 64;
const THUMB_SIZE = 28;

/** A picture with two handles. The fields beside it do the same job for a keyboard or a screen reader. */
export function RentHistogram({
  histogram,
  limits,
  period,
  onChange,
}: {
  histogram: SearchSummary['histogram'];
  limits: RentLimits;
  period: RentPeriod;
  onChange: (limits: RentLimits) => void;
}): ReactNode {
  const { colors, shadows } = useAppTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const drag = useRef({ limit: 'rentMax' as keyof RentLimits, left: 0 });
  const { counts } = histogram;
  const tallest = Math.max(1, ...counts);
  const { low, high } = getLimitStops({ histogram, limits });

  function toStop(x: number): number {
    return ((x - THUMB_SIZE / 2) / (trackWidth - THUMB_SIZE)) * counts.length;
  }

  function dragTo(pageX: number): void {
    const { limit, left } = drag.current;
    const stop = toStop(pageX - left);
    const moved = moveLimit({ histogram, limits, limit, stop, period });
    if (moved[limit] !== limits[limit]) onChange(moved);
  }

  function toPercent(stops: number): `${number}%` {
    return `${(stops / counts.length) * 100}%`;
  }

  return (
    <View aria-hidden>
      <View style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: count && Math.max(2, (count / tallest) * BARS_HEIGHT),
                backgroundColor:
                  index + 1 > low && index < high
                    ? colors.accent
                    : colors.outlineVariant,
              },
            ]}
          />
        ))}
      </View>
      <View
        testID="rent-slider"
        style={styles.slider}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent: { locationX, pageX } }) => {
          drag.current = {
            limit: toStop(locationX) < (low + high) / 2 ? 'rentMin' : 'rentMax',
            left: pageX - locationX,
          };
          dragTo(pageX);
          // Stops Android's scroll view from taking the drag over.
          return true;
        }}
        onResponderMove={({ nativeEvent }) => dragTo(nativeEvent.pageX)}
      >
        <View
          style={[styles.track, { backgroundColor: colors.outlineVariant }]}
        >
          <View
            style={{
              height: '100%',
              left: toPercent(low),
              width: toPercent(high - low),
              backgroundColor: colors.accent,
            }}
          />
          {[low, high].map((stop, index) => (
            <View
              key={index}
              style={[
                styles.thumb,
                {
                  left: toPercent(stop),
                  backgroundColor: colors.onAccent,
                  borderColor: colors.accent,
                  boxShadow: shadows.card,
                },
              ]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: BARS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginHorizontal: THUMB_SIZE / 2,
    marginBottom: 2 - TOUCH_TARGET / 2,
  },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  slider: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 2, marginHorizontal: THUMB_SIZE / 2, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    top: 1 - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
