import type { AdCard } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAdCards } from '../../fetch/search';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { AdCardView } from '../cards/ad-card-view';
import { TextButton } from '../ui';

type Loading = {
  isPaused: boolean;
  isError: boolean;
  isPending: boolean;
  refetch: () => unknown;
};

export function PinCard({
  adId,
  onOpen,
}: {
  adId: string;
  onOpen: (ad: AdCard) => void;
}): ReactNode {
  const query = useAdCards([adId]);
  const ad = query.data?.[0];
  if (!ad) return <WaitingCard query={query} />;
  return <AdCardView ad={ad} variant="compact" onPress={onOpen} />;
}

/** Stands where the card will be while there is none to show. */
export function WaitingCard({ query }: { query: Loading }): ReactNode {
  const { colors, shadows } = useAppTheme();
  const problem = query.isPaused
    ? 'offline'
    : query.isError
      ? 'failed'
      : 'gone';
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, boxShadow: shadows.card },
      ]}
    >
      {query.isPending && !query.isPaused ? (
        <ActivityIndicator
          aria-label={t('map.status.loading')}
          color={colors.accent}
        />
      ) : (
        <Text variant="bodyMedium">{t(`map.card.${problem}`)}</Text>
      )}
      {problem === 'failed' && (
        <TextButton
          label={t('common.retry')}
          onPress={() => void query.refetch()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radius.card,
  },
});
