import { Image } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import {
  Platform,
  Pressable,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import type { Picture } from '../../fetch/photos';
import { t } from '../../locales';
import {
  radius,
  space,
  TOUCH_TARGET,
  useAppTheme,
  useColumnWidth,
} from '../../styles';
import { Icon, IconAction } from '../ui';
import { MutedText } from './ad-parts';

/** Arrows at both edges, for a mouse or a screen reader, which cannot swipe. */
export function PagingArrows({
  index,
  count,
  onPage,
}: {
  index: number;
  count: number;
  onPage: (index: number) => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const style = [styles.arrow, { backgroundColor: colors.photoScrim }];
  return (
    <>
      {index > 0 && (
        <IconAction
          icon="chevron-left"
          label={t('ad.gallery.previous')}
          color={colors.onPhoto}
          onPress={() => onPage(index - 1)}
          style={[style, { left: space.sm }]}
        />
      )}
      {index < count - 1 && (
        <IconAction
          icon="chevron-right"
          label={t('ad.gallery.next')}
          color={colors.onPhoto}
          onPress={() => onPage(index + 1)}
          style={[style, { right: space.sm }]}
        />
      )}
    </>
  );
}

export function PhotoCarousel({
  pictures,
  onOpen,
}: {
  pictures: Picture[];
  onOpen?: (index: number) => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const width = useColumnWidth();
  const pager = useRef<ScrollViewInstance>(null);
  const [page, setPage] = useState(0);
  const total = pictures.length;
  const index = Math.max(Math.min(page, total - 1), 0);
  const frame = [styles.frame, { backgroundColor: colors.surfaceVariant }];

  if (total === 0) {
    return (
      <View style={[frame, styles.empty]}>
        <Icon name="image-outline" size={40} />
        <MutedText>{t('ad.gallery.none')}</MutedText>
      </View>
    );
  }

  return (
    <View style={frame}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {pictures.map(({ id, uri, blurhash }, position) => (
          <Pressable
            key={id}
            role={onOpen ? 'button' : 'img'}
            aria-label={t(onOpen ? 'ad.gallery.open' : 'ad.gallery.photo', {
              position: position + 1,
              total,
            })}
            onPress={() => onOpen?.(position)}
            style={[styles.frame, { width }]}
          >
            {/* Only the neighbours load, so a dozen photos cost no data until they are swiped to. */}
            {Math.abs(position - index) <= 1 && (
              <Image
                accessibilityLabel=""
                source={uri}
                placeholder={blurhash && { blurhash }}
                transition={150}
                style={styles.fill}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {Platform.OS === 'web' && width > 480 && (
        <PagingArrows
          index={index}
          count={total}
          onPage={(next) => pager.current?.scrollTo({ x: next * width })}
        />
      )}
      {total > 1 && (
        <View
          aria-hidden
          style={[styles.counter, { backgroundColor: colors.photoScrim }]}
        >
          <Text variant="labelMedium" style={{ color: colors.onPhoto }}>
            {t('ad.gallery.counter', { position: index + 1, total })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3 },
  fill: { flex: 1 },
  empty: {
    aspectRatio: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 },
  counter: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
