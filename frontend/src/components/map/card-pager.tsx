import { type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import { t } from '../../locales';
import { useMarksStore } from '../../stores/marks';
import { radius, space, useAppTheme } from '../../styles';
import { IconAction } from '../ui';
import { ControlGroup } from './map-controls';
import { PinCard } from './pin-card';

export type CardPagerProps = {
  width: number;
  onOpenAd: (adId: string) => void;
  onClose: () => void;
};

/** The cards of the ads under one pin, swiped through one at a time. */
export function CardPager({
  adIds,
  total,
  onEndReached,
  width,
  onOpenAd,
  onClose,
}: CardPagerProps & {
  adIds: string[];
  /** Where more are yet to load. */
  total?: number;
  onEndReached?: () => void;
}): ReactNode {
  const { colors, shadows } = useAppTheme();
  const listRef = useRef<FlatList<string>>(null);
  const [scrolledTo, setScrolledTo] = useState(0);
  const shownIds = useMarksStore(
    useShallow(({ marks }) => adIds.filter((adId) => marks[adId] !== 'hidden')),
  );
  if (shownIds.length === 0) return null;
  const index = Math.min(scrolledTo, shownIds.length - 1);
  const count = Math.max(total ?? 0, shownIds.length);

  function turnTo(page: number): void {
    listRef.current?.scrollToOffset({ offset: page * width });
  }

  return (
    <>
      <View style={styles.bar}>
        {count > 1 && (
          <View
            style={[
              styles.stepper,
              { backgroundColor: colors.bar, boxShadow: shadows.card },
            ]}
          >
            <IconAction
              icon="chevron-left"
              label={t('map.card.previous')}
              isDisabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <Text variant="labelLarge" aria-live="polite">
              {t('map.card.position', { position: index + 1, total: count })}
            </Text>
            <IconAction
              icon="chevron-right"
              label={t('map.card.next')}
              isDisabled={index === shownIds.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          </View>
        )}
        <View style={styles.close}>
          <ControlGroup
            actions={[
              { icon: 'close', label: t('map.card.close'), onPress: onClose },
            ]}
          />
        </View>
      </View>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        data={shownIds}
        extraData={index}
        keyExtractor={(adId) => adId}
        getItemLayout={(_, page) => ({
          index: page,
          length: width,
          offset: page * width,
        })}
        initialNumToRender={2}
        windowSize={3}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setScrolledTo(
            Math.max(0, Math.round(nativeEvent.contentOffset.x / width)),
          )
        }
        // iOS stays scrolled past the end when the last card is hidden.
        onContentSizeChange={() => {
          if (scrolledTo > index) turnTo(index);
        }}
        onEndReached={onEndReached}
        onEndReachedThreshold={3}
        renderItem={({ item: adId, index: page }) => (
          <View
            testID="map-card"
            aria-hidden={page !== index}
            style={[styles.page, { width }]}
          >
            <PinCard adId={adId} onOpen={({ id }) => onOpenAd(id)} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  close: { marginLeft: 'auto' },
  list: { flexGrow: 0 },
  page: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
