import { type Ad, formatPounds, isRunning } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { radius, space, useAppTheme, useIsStacked } from '../../styles';
import { formatCalendarDate, toCalendarDate } from '../../utils/dates';
import {
  describeArea,
  describeHousehold,
  describeRentDetail,
  describeType,
} from '../cards/card-text';
import { Icon, type IconName, Tag, TextButton } from '../ui';
import { IconLine, MutedText } from './ad-parts';

const SHORT_DESCRIPTION_LENGTH = 320;

function Glance({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string | null;
}): ReactNode {
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();
  return (
    <View
      accessible
      style={[
        styles.glance,
        isStacked ? styles.glanceRow : styles.glanceTile,
        { borderColor: colors.outlineVariant },
      ]}
    >
      <View style={!isStacked && styles.glanceIcon}>
        <Icon name={icon} size={20} color={colors.accent} />
      </View>
      <MutedText isSmall style={isStacked && styles.fill}>
        {label}
      </MutedText>
      <Text variant="titleSmall">{value ?? t('ad.notStated')}</Text>
    </View>
  );
}

function describeStart({
  day,
  now,
}: {
  day: string | null;
  now: Date;
}): string | null {
  if (!day) return null;
  return day <= toCalendarDate(now)
    ? t('ad.glance.now')
    : formatCalendarDate({ day, now });
}

function describeDeposit({ deposit }: Ad): string | null {
  if (deposit === null) return null;
  return deposit === 0 ? t('ad.glance.noDeposit') : formatPounds(deposit);
}

function describeBills({ billsIncluded, billsCovered }: Ad): string | null {
  if (billsIncluded === null) return null;
  if (billsIncluded) return t('ad.glance.billsAll');
  return t(
    billsCovered.length > 0 ? 'ad.glance.billsSome' : 'ad.glance.billsNone',
  );
}

export function AdSummary({ ad, now }: { ad: Ad; now: Date }): ReactNode {
  const { rentPcm, areaName, postcodeDistrict, status } = ad;
  const area =
    areaName &&
    postcodeDistrict &&
    describeArea({ areaName, postcodeDistrict });
  const household = ad.type === 'room' && describeHousehold(ad);
  const rentDetail = rentPcm !== null && describeRentDetail({ ...ad, rentPcm });

  return (
    <View style={styles.summary}>
      <View style={styles.rentLine}>
        <Text variant="headlineMedium" style={styles.rent}>
          {rentPcm === null ? t('ad.noRent') : formatPounds(rentPcm)}
          {rentPcm !== null && (
            <Text variant="titleMedium">{` ${t('labels.rentPeriod.month')}`}</Text>
          )}
        </Text>
        {status !== 'live' && (
          <Tag tone="warning" label={t(`labels.status.${status}`)} />
        )}
        {status === 'live' && isRunning({ until: ad.boostedUntil, now }) && (
          <Tag tone="accent" label={t('card.boosted')} />
        )}
        {ad.isSample && <Tag label={t('card.sample')} />}
      </View>
      {rentDetail ? <MutedText>{rentDetail}</MutedText> : null}
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {ad.title ?? t('ad.untitled')}
      </Text>
      <MutedText style={styles.subtitle}>
        {[describeType(ad), area].filter(Boolean).join(' · ')}
      </MutedText>
      {household ? (
        <View style={styles.household}>
          <IconLine icon="account-multiple-outline">{household}</IconLine>
        </View>
      ) : null}
      <View style={styles.glances}>
        <Glance
          icon="calendar-blank-outline"
          label={t('ad.glance.available')}
          value={describeStart({ day: ad.availableFrom, now })}
        />
        <Glance
          icon="safe-square-outline"
          label={t('ad.glance.deposit')}
          value={describeDeposit(ad)}
        />
        <Glance
          icon="lightning-bolt-outline"
          label={t('ad.glance.bills')}
          value={describeBills(ad)}
        />
      </View>
    </View>
  );
}

export function AdDescription({ text }: { text: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isLong = text.length > SHORT_DESCRIPTION_LENGTH;
  return (
    <View>
      <Text
        selectable
        variant="bodyLarge"
        numberOfLines={isLong && !isOpen ? 5 : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <TextButton
          label={t(isOpen ? 'ad.readLess' : 'ad.readMore')}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  rentLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  rent: { flexGrow: 1 },
  title: { marginTop: space.xs, fontSize: 20, lineHeight: 26 },
  subtitle: { fontSize: 15 },
  household: { marginTop: space.xs },
  glances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.md,
  },
  glance: { padding: 10, borderWidth: 1, borderRadius: radius.button },
  glanceTile: { flex: 1 },
  glanceRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  glanceIcon: { marginBottom: 6 },
  fill: { flex: 1 },
  more: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -space.md,
  },
});
