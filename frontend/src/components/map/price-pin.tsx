import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { t } from '../../locales';
import { useMark } from '../../stores/marks';
import { useIsSeen } from '../../stores/recents';
import { FONT_FAMILY, useAppTheme } from '../../styles';
import { useMapColors } from '../../styles/map-colors';
import { Icon } from '../ui';
import type { Pin } from './cluster-pins';
import { MapMarker } from './map-marker';
import {
  BADGE_HEIGHT,
  BADGE_INSET,
  formatPinCount,
  formatPinRent,
  getBadgeWidth,
  getPinWidth,
  PILL_HEIGHT,
  PIN_HEIGHT,
  PIN_MARGIN,
} from './pin-layout';

type PricePinProps = {
  pin: Pin;
  isSelected: boolean;
  onPress: (pin: Pin) => void;
};

type PinState = 'ad' | 'saved' | 'seen' | 'cluster';

/** Each pin watches its own ad, so saving one redraws one. */
function usePinState({ adId = '', count }: Pin): PinState {
  const isSaved = useMark(adId) === 'saved';
  const isSeen = useIsSeen(adId);
  if (count > 1) return 'cluster';
  if (isSaved) return 'saved';
  return isSeen ? 'seen' : 'ad';
}

export const PricePin = memo(function PricePin({
  pin,
  isSelected,
  onPress,
}: PricePinProps): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  const mapColors = useMapColors();
  const state = usePinState(pin);
  const rent = formatPinRent(pin.rentPcm);
  const plain = {
    fill: mapColors.pin,
    border: mapColors.pinBorder,
    ink: mapColors.onPin,
  };
  const { fill, border, ink } = {
    ad: plain,
    cluster: plain,
    saved: { ...plain, border: colors.heart },
    seen: { ...plain, fill: mapColors.seenPin, ink: mapColors.onSeenPin },
    selected: {
      fill: colors.accentFill,
      border: colors.onAccent,
      ink: colors.onAccent,
    },
  }[isSelected ? 'selected' : state];

  return (
    <MapMarker
      lat={pin.lat}
      lng={pin.lng}
      width={getPinWidth(pin)}
      height={PIN_HEIGHT}
      label={t(`map.pin.${state}`, { rent, count: pin.count })}
      look={[state, isSelected, isDark, pin.count, rent].join()}
      zIndex={isSelected ? 3 : 2}
      isSelected={isSelected}
      onPress={() => onPress(pin)}
    >
      <View
        style={[styles.pill, { backgroundColor: fill, borderColor: border }]}
      >
        {state === 'cluster' && (
          <CountBadge count={pin.count} isSelected={isSelected} />
        )}
        <Text allowFontScaling={false} style={[styles.rent, { color: ink }]}>
          {state === 'cluster' ? t('map.pin.lowestRent', { rent }) : rent}
        </Text>
      </View>
      {state === 'saved' && (
        <View style={[styles.heart, { backgroundColor: colors.heart }]}>
          <Icon name="heart" size={10} color={colors.onAccent} />
        </View>
      )}
    </MapMarker>
  );
});

function CountBadge({
  count,
  isSelected,
}: {
  count: number;
  isSelected: boolean;
}): ReactNode {
  const { accentFill, onAccent } = useAppTheme().colors;
  const backgroundColor = isSelected ? onAccent : accentFill;
  const color = isSelected ? accentFill : onAccent;
  return (
    <View
      style={[styles.badge, { width: getBadgeWidth(count), backgroundColor }]}
    >
      <Text allowFontScaling={false} style={[styles.count, { color }]}>
        {formatPinCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: PILL_HEIGHT,
    marginTop: (PIN_HEIGHT - PILL_HEIGHT) / 2,
    marginHorizontal: PIN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: PILL_HEIGHT / 2,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.28)',
  },
  rent: {
    flex: 1,
    fontFamily: FONT_FAMILY,
    fontSize: 13,
    fontWeight: '700',
    textAlign: 'center',
  },
  badge: {
    height: BADGE_HEIGHT,
    marginLeft: BADGE_INSET,
    marginRight: -BADGE_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_HEIGHT / 2,
  },
  count: { fontFamily: FONT_FAMILY, fontSize: 11, fontWeight: '700' },
  heart: {
    position: 'absolute',
    top: 1,
    right: 0,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
});
