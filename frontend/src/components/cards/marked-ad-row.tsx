import type { AdCard, KeptMark, MarkedAd } from '@flatshare/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setMark } from '../../fetch/marks';
import { t } from '../../locales';
import { space } from '../../styles';
import { Callout } from '../ui';
import { AdCardView } from './ad-card-view';

function Row({
  adId,
  ad,
  note,
  mark,
  onOpenAd,
}: MarkedAd & { mark: KeptMark; onOpenAd: (ad: AdCard) => void }): ReactNode {
  if (!ad) {
    return (
      <View style={styles.row}>
        <Callout
          tone="neutral"
          icon="home-off-outline"
          message={t('saved.gone')}
          action={{
            label: t('saved.remove'),
            onPress: () => setMark({ ad: adId, mark: 'none' }),
          }}
        />
      </View>
    );
  }
  return (
    <AdCardView
      ad={ad}
      variant={mark === 'saved' ? 'full' : 'compact'}
      note={mark === 'saved' ? note : undefined}
      onPress={onOpenAd}
      style={styles.row}
    />
  );
}

export const MarkedAdRow = memo(Row);

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, marginVertical: space.sm },
});
