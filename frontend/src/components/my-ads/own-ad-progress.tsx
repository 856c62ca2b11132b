import { isRunning, type MyAd } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { readAdForm } from '../../utils/ad-form';
import { listGaps } from '../../utils/ad-steps';
import { formatDeadline } from '../../utils/dates';
import { toAnswers } from '../../utils/draft';
import { IconLine, MutedText } from '../ad/ad-parts';
import { SyncStatus } from '../editor/sync-status';
import type { OwnAd } from './own-ads';

function DraftProgress({ own: { ad, draft } }: { own: OwnAd }): ReactNode {
  const { colors } = useAppTheme();
  const answers = draft ?? (ad && { ...toAnswers(ad), photos: ad.photos });
  if (!answers) return null;
  const count = listGaps({
    reading: readAdForm(answers),
    photoCount: answers.photos.length,
  }).length;
  return count > 0 ? (
    <IconLine icon="format-list-checks">
      {t('editor.gapsLeft', { count })}
    </IconLine>
  ) : (
    <IconLine icon="check-circle-outline" color={colors.success}>
      {t('myAds.readyToPublish')}
    </IconLine>
  );
}

function Figures({ ad }: { ad: MyAd }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.figures, { backgroundColor: colors.panel }]}>
      {(['views', 'saves', 'enquiries'] as const).map((figure) => (
        <View key={figure} accessible style={styles.figure}>
          <Text variant="titleMedium" style={styles.count}>
            {ad[figure].toLocaleString('en-GB')}
          </Text>
          <MutedText isSmall>
            {t(`myAds.${figure}`, { count: ad[figure] })}
          </MutedText>
        </View>
      ))}
    </View>
  );
}

/** What explains the figures: who can see the ad and write about it just now. */
function Reach({ ad, now }: { ad: MyAd; now: Date }): ReactNode {
  const { colors } = useAppTheme();
  if (ad.status === 'paused')
    return <IconLine icon="eye-off-outline">{t('myAds.pausedNote')}</IconLine>;
  if (ad.status !== 'live') return null;
  return (
    [
      ['earlyContact', 'lightning-bolt-outline', ad.earlyAccessUntil],
      ['boosted', 'rocket-launch-outline', ad.boostedUntil],
    ] as const
  ).map(
    ([name, icon, until]) =>
      until &&
      isRunning({ until, now }) && (
        <IconLine key={name} icon={icon} color={colors.accent}>
          {t(`myAds.until.${name}`, { when: formatDeadline(until) })}
        </IconLine>
      ),
  );
}

export function OwnAdProgress({
  own,
  now,
}: {
  own: OwnAd;
  now: Date;
}): ReactNode {
  const { status, ad, draft } = own;
  return (
    <>
      {status !== 'draft' && ad ? (
        <>
          <Figures ad={ad} />
          <Reach ad={ad} now={now} />
        </>
      ) : (
        <DraftProgress own={own} />
      )}
      {draft && <SyncStatus draft={draft} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: space.md,
    padding: space.sm,
    borderRadius: radius.panel,
  },
  figure: { minWidth: '25%', alignItems: 'center' },
  count: { fontWeight: '700' },
});
