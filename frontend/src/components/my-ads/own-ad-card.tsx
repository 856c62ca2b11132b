import { BOOST_DAYS } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { t } from '../../locales';
import { space } from '../../styles';
import {
  BottomSheet,
  Callout,
  IconAction,
  ListRow,
  PressableCard,
  TextButton,
} from '../ui';
import { OwnAdProgress } from './own-ad-progress';
import { describeOwnAd, OwnAdSummary } from './own-ad-summary';
import { getDaysUntilPause, listActions, type OwnAd } from './own-ads';
import { ACTION_ICONS, useAdActions } from './use-ad-actions';

const QUICK_ACTION_COUNT = 2;

export function OwnAdCard({ own, now }: { own: OwnAd; now: Date }): ReactNode {
  const navigation = useNavigation();
  const { run, isAvailable, running } = useAdActions(own);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { title, rent, place } = describeOwnAd(own);
  const actions = listActions({ own, now });
  const daysUntilPause = own.ad && getDaysUntilPause({ ad: own.ad, now });

  const controls = (
    <View>
      <View style={styles.notes}>
        <OwnAdProgress own={own} now={now} />
        {own.status === 'removed' && (
          <Callout tone="error" message={t('myAds.removedNote')} />
        )}
        {daysUntilPause !== undefined && (
          <Callout
            tone="warning"
            icon="timer-sand"
            message={t('myAds.pausesSoon', { count: daysUntilPause })}
            action={{
              label: t('myAds.actions.confirm'),
              onPress: () => run('confirm'),
            }}
          />
        )}
      </View>
      <Divider />
      <View style={styles.actions}>
        {actions.slice(0, QUICK_ACTION_COUNT).map((action) => (
          <TextButton
            key={action}
            icon={ACTION_ICONS[action]}
            label={t(`myAds.actions.${action}`)}
            isBusy={running === action}
            isDisabled={!isAvailable(action)}
            onPress={() => run(action)}
          />
        ))}
        {actions.length > QUICK_ACTION_COUNT && (
          <IconAction
            icon="dots-horizontal"
            label={t('myAds.more', { title })}
            onPress={() => setIsMenuOpen(true)}
            style={styles.more}
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <PressableCard
        testID="own-ad"
        label={[title, t(`labels.status.${own.status}`), rent, place]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate(own.status === 'draft' ? 'AdEditor' : 'Ad', {
            adId: own.id,
          })
        }
        overlay={controls}
      >
        <View style={styles.summary}>
          <OwnAdSummary own={own} />
        </View>
      </PressableCard>
      <BottomSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
      >
        <View>
          {actions.slice(QUICK_ACTION_COUNT).map((action) => (
            <ListRow
              key={action}
              icon={ACTION_ICONS[action]}
              title={t(`myAds.actions.${action}`)}
              subtitle={t(`myAds.hints.${action}`, { days: BOOST_DAYS })}
              isDestructive={action === 'delete'}
              isDisabled={!isAvailable(action)}
              onPress={() => {
                setIsMenuOpen(false);
                run(action);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, paddingBottom: space.md },
  notes: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: space.xs,
  },
  more: { marginLeft: 'auto' },
});
