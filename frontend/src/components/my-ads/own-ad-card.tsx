import { type MyAd } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { t } from '../../locales';
import { space } from '../../styles';
import { readAdForm } from '../../utils/ad-form';
import { listGaps } from '../../utils/ad-steps';
import { toAnswers } from '../../utils/draft';
import { MutedText } from '../ad/ad-parts';
import { SyncStatus } from '../editor/sync-status';
import {
  BottomSheet,
  Callout,
  IconAction,
  ListRow,
  PressableCard,
  TextButton,
} from '../ui';
import { getOwnAdTitle, OwnAdSummary } from './own-ad-summary';
import { getDaysUntilPause, listActions, type OwnAd } from './own-ads';
import { ACTION_ICONS, useAdActions } from './use-ad-actions';

const QUICK_ACTION_COUNT = 2;

function countGaps({ ad, draft }: OwnAd): number {
  const answers = draft ?? (ad && { ...toAnswers(ad), photos: ad.photos });
  if (!answers) return 0;
  return listGaps({
    reading: readAdForm(answers),
    photoCount: answers.photos.length,
  }).length;
}

function Figures({ ad }: { ad: MyAd }): ReactNode {
  return (
    <View style={styles.figures}>
      {(['views', 'saves', 'enquiries'] as const).map((figure) => (
        <Text key={figure} variant="titleSmall">
          {`${ad[figure].toLocaleString('en-GB')} `}
          <MutedText>{t(`myAds.${figure}`, { count: ad[figure] })}</MutedText>
        </Text>
      ))}
    </View>
  );
}

function Progress({ own }: { own: OwnAd }): ReactNode {
  const { status, ad, draft } = own;
  const gapCount = status === 'draft' ? countGaps(own) : 0;
  return (
    <View style={styles.progress}>
      {status !== 'draft' && ad ? (
        <Figures ad={ad} />
      ) : (
        <MutedText>
          {gapCount > 0
            ? t('editor.gapsLeft', { count: gapCount })
            : t('myAds.readyToPublish')}
        </MutedText>
      )}
      {draft && <SyncStatus draft={draft} />}
    </View>
  );
}

export function OwnAdCard({ own, now }: { own: OwnAd; now: Date }): ReactNode {
  const navigation = useNavigation();
  const { run, isAvailable, running } = useAdActions(own);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = getOwnAdTitle(own);
  const actions = listActions({ own, now });
  const daysUntilPause = own.ad && getDaysUntilPause({ ad: own.ad, now });

  const controls = (
    <View>
      <View style={styles.notes}>
        <Progress own={own} />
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
            style={styles.action}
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
        label={`${title}, ${t(`labels.status.${own.status}`)}`}
        onPress={() =>
          navigation.navigate(own.status === 'draft' ? 'AdEditor' : 'Ad', {
            adId: own.id,
          })
        }
        overlay={controls}
      >
        <View style={styles.summary}>
          <OwnAdSummary own={own} now={now} />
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
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.lg,
  },
  actions: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  action: { flexShrink: 1 },
  more: { marginLeft: 'auto' },
});
