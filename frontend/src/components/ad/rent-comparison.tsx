import { type Ad, formatPounds, type RentGuide } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRentGuide } from '../../fetch/search';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { roundToPounds } from '../cards/card-text';
import { MutedText } from './ad-parts';

type Comparable = Pick<
  Ad,
  'id' | 'lat' | 'lng' | 'type' | 'roomSize' | 'bedrooms'
>;

export function useSimilarRents({
  id,
  lat,
  lng,
  type,
  roomSize,
  bedrooms,
}: Comparable): RentGuide['guide'] {
  // A whole property's rent means nothing beside homes of another size.
  const likeness =
    type === 'room'
      ? { roomSize: roomSize ?? undefined }
      : bedrooms && { bedrooms };
  const isKnown = lat !== null && lng !== null;
  const query =
    isKnown && likeness
      ? { lat, lng, type, exceptAdId: id, ...likeness }
      : undefined;
  return useRentGuide(query).data ?? null;
}

function RentBar({
  label,
  pence,
  share,
  color,
}: {
  label: string;
  pence: number;
  share: number;
  color: string;
}): ReactNode {
  return (
    <View accessible style={styles.row}>
      <MutedText style={styles.label}>{label}</MutedText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${share * 100}%`, backgroundColor: color },
          ]}
        />
      </View>
      <Text variant="labelLarge" style={styles.amount}>
        {formatPounds(roundToPounds(pence))}
      </Text>
    </View>
  );
}

export function RentComparison({
  ad,
  rentPcm,
}: {
  ad: Ad;
  rentPcm: number;
}): ReactNode {
  const { colors } = useAppTheme();
  const guide = useSimilarRents(ad);
  if (!guide) return null;
  const { medianPcm, count, radiusMiles } = guide;
  const difference = roundToPounds(rentPcm) - roundToPounds(medianPcm);
  const amount = formatPounds(Math.abs(difference));
  const highest = Math.max(rentPcm, medianPcm);

  return (
    <View style={[styles.comparison, { borderColor: colors.outlineVariant }]}>
      <Text
        variant="titleSmall"
        style={difference < 0 && { color: colors.success }}
      >
        {difference === 0
          ? t('ad.costs.level')
          : t(difference < 0 ? 'ad.costs.below' : 'ad.costs.above', { amount })}
      </Text>
      <RentBar
        label={t('ad.costs.thisAd')}
        pence={rentPcm}
        share={rentPcm / highest}
        color={colors.accent}
      />
      <RentBar
        label={t('ad.costs.median')}
        pence={medianPcm}
        share={medianPcm / highest}
        color={colors.outline}
      />
      <MutedText isSmall>
        {t('ad.costs.basis', {
          count,
          radius: t('ad.miles', { count: radiusMiles }),
        })}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 56 },
  track: { flex: 1 },
  bar: { height: 8, borderRadius: radius.pill },
  amount: { minWidth: 52, textAlign: 'right' },
});
