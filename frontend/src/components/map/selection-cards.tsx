import type { Bbox } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResults, useSearchSummary } from '../../fetch/search';
import { useSearchStore } from '../../stores/search';
import { space } from '../../styles';
import { CardPager, type CardPagerProps } from './card-pager';
import { WaitingCard } from './pin-card';
import type { Selection } from './pin-press';

export function SelectionCards({
  selection,
  ...pagerProps
}: CardPagerProps & { selection: Selection }): ReactNode {
  return (
    <View style={styles.sheet}>
      {'adIds' in selection ? (
        <CardPager adIds={selection.adIds} {...pagerProps} />
      ) : (
        <CrowdedSpot bbox={selection.bbox} {...pagerProps} />
      )}
    </View>
  );
}

/** More ads than the map route will name, so the list route pages through them. */
function CrowdedSpot({
  bbox,
  ...pagerProps
}: CardPagerProps & { bbox: Bbox }): ReactNode {
  const criteria = { ...useSearchStore((state) => state.criteria), bbox };
  const { summary } = useSearchSummary(criteria);
  const results = useResults({
    criteria,
    sort: 'price_asc',
    from: null,
    isEnabled: true,
  });
  if (!results.data?.length) {
    return (
      <View style={styles.waiting}>
        <WaitingCard query={results} />
      </View>
    );
  }
  return (
    <CardPager
      {...pagerProps}
      adIds={results.data.map(({ id }) => id)}
      total={summary?.total}
      onEndReached={() => void results.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

const styles = StyleSheet.create({
  // Clear of the map's credit and of Google's logo, which must stay in sight.
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.xl,
    pointerEvents: 'box-none',
  },
  waiting: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
