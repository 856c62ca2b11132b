import type { AdDetail } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { space } from '../../styles';
import { formatTimeAgo } from '../../utils/dates';
import { Callout } from '../ui';
import { MutedText } from './ad-parts';
import { AdDescription, AdSummary } from './ad-summary';
import { CostsSection } from './costs-section';
import { LocationSection } from './location-section';
import { PeoplePanel } from './people-panel';
import { PlacePanel } from './place-panel';

/** All of an ad below its photos, the same on its own screen and in the editor's preview. */
export function AdBody({
  ad,
  notices,
  children,
}: {
  ad: AdDetail;
  /** Shown under the summary. */
  notices?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  const [now] = useState(() => new Date());
  return (
    <View style={styles.body}>
      <AdSummary ad={ad} now={now} />
      {notices}
      {ad.description ? <AdDescription text={ad.description} /> : null}
      <PlacePanel ad={ad} />
      <PeoplePanel ad={ad} />
      <CostsSection ad={ad} />
      <LocationSection ad={ad} />
      <Callout
        tone="warning"
        icon="shield-alert-outline"
        message={t('ad.safety')}
      />
      {children}
      {ad.publishedAt ? (
        <MutedText isSmall style={styles.history}>
          {t('ad.history', {
            listed: formatTimeAgo({ timestamp: ad.publishedAt, now }),
            confirmed: formatTimeAgo({ timestamp: ad.updatedAt, now }),
          })}
        </MutedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.lg, padding: space.lg },
  history: { textAlign: 'center' },
});
