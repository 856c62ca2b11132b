import { formatPounds, type RoomWanted } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { radius, space, useAppTheme } from '../../styles';
import { formatCalendarDate, toCalendarDate } from '../../utils/dates';
import { PersonSummary } from '../account/person-summary';
import { SecondaryButton, Tag } from '../ui';

export function RoomWantedCard({
  roomWanted: { seeker, areas, budgetPcm, moveIn, stayMonths, text },
  onContact,
}: {
  roomWanted: RoomWanted;
  onContact: () => void;
}): ReactNode {
  const { colors, shadows } = useAppTheme();
  const isOffline = useIsOffline();
  const now = new Date();
  const [firstName = ''] = seeker.displayName.split(' ');
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, boxShadow: shadows.card },
      ]}
    >
      <PersonSummary person={seeker} />
      <View style={styles.tags}>
        <Tag
          tone="accent"
          label={t('roomWanted.browse.budget', {
            amount: formatPounds(budgetPcm),
          })}
        />
        <Tag
          icon="calendar-blank-outline"
          label={
            moveIn <= toCalendarDate(now)
              ? t('roomWanted.browse.now')
              : t('roomWanted.browse.from', {
                  day: formatCalendarDate({ day: moveIn, now }),
                })
          }
        />
        {stayMonths !== null && (
          <Tag
            icon="timer-sand"
            label={t('roomWanted.months', { count: stayMonths })}
          />
        )}
        {areas.map(({ label }, index) => (
          <Tag key={index} icon="map-marker-outline" label={label} />
        ))}
      </View>
      <Text variant="bodyLarge">{text}</Text>
      {seeker.about ? (
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {seeker.about}
        </Text>
      ) : null}
      <SecondaryButton
        icon="message-text-outline"
        label={t('roomWanted.browse.contact', { name: firstName })}
        isDisabled={isOffline}
        onPress={onContact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
