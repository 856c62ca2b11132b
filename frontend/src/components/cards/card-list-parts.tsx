import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { Callout } from '../ui';

type PagedQuery = UseInfiniteQueryResult<unknown>;

/** A failed page is retried only by its button, so that a list never loops on it. */
export function loadMore(query: PagedQuery): void {
  if (!query.hasNextPage || query.isFetching || query.isFetchNextPageError) {
    return;
  }
  void query.fetchNextPage();
}

/** Ends a paged list: `children` show once there is no more to load. */
export function PagingFooter({
  query,
  children,
}: {
  query: PagedQuery;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();

  function renderState(): ReactNode {
    if (!query.hasNextPage) return children;
    if (query.isPaused) {
      const message = t('common.offline.message');
      return (
        <Callout tone="neutral" icon="cloud-off-outline" message={message} />
      );
    }
    if (query.isFetching || !query.isFetchNextPageError) {
      const label = t('common.loading');
      return <ActivityIndicator aria-label={label} color={colors.accent} />;
    }
    return (
      <Callout
        tone="error"
        message={t('search.moreFailed')}
        action={{
          label: t('common.retry'),
          onPress: () => void query.fetchNextPage(),
        }}
      />
    );
  }
  return <View style={styles.footer}>{renderState()}</View>;
}

/** Holds the shape of the cards to come. */
export function CardSkeletons(): ReactNode {
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors.surfaceVariant };
  return (
    <View style={styles.skeletons}>
      {[0, 1].map((index) => (
        <View key={index} style={styles.skeleton}>
          <View style={[styles.photo, fill]}>
            {index === 0 && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.accent}
              />
            )}
          </View>
          {(['35%', '75%', '55%'] as const).map((width) => (
            <View key={width} style={[styles.line, fill, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.md, padding: space.lg },
  skeletons: { flex: 1, overflow: 'hidden', paddingHorizontal: space.lg },
  skeleton: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xxl },
  photo: {
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  line: { height: 16, borderRadius: radius.panel },
});
