import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import { PagingArrows } from '../components/ad/photo-carousel';
import {
  EmptyState,
  IconAction,
  QueryStates,
  Screen,
  useGoBack,
} from '../components/ui';
import { useAdDetail } from '../fetch/ads';
import { type Picture, toPicture } from '../fetch/photos';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import {
  radius,
  space,
  TOUCH_TARGET,
  useAppTheme,
  useColumnWidth,
} from '../styles';

const MAX_ZOOM = 4;

/** Sized to the photo itself, so that a zoomed one cannot be dragged into the black. */
function FittedPhoto({
  picture,
  label,
}: {
  picture: Picture;
  label: string;
}): ReactNode {
  const { height } = useWindowDimensions();
  const width = useColumnWidth();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={picture.uri}
      placeholder={{ blurhash: picture.blurhash }}
      contentFit="contain"
      // The full pixels are needed once it is zoomed.
      allowDownscaling={false}
      draggable={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
}

function PhotoViewer({
  pictures,
  startIndex,
}: {
  pictures: Picture[];
  startIndex: number;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const gallery = useRef<GalleryRefType>(null);
  const total = pictures.length;
  const [initialIndex] = useState(pictures[startIndex] ? startIndex : 0);
  const [index, setIndex] = useState(initialIndex);

  const renderPhoto = useCallback(
    (picture: Picture, position: number) => (
      <FittedPhoto
        picture={picture}
        label={t('ad.gallery.photo', { position: position + 1, total })}
      />
    ),
    [total],
  );

  return (
    <GestureHandlerRootView
      style={[styles.viewer, { backgroundColor: colors.scrim }]}
    >
      <StatusBar style="light" />
      <Gallery
        ref={gallery}
        data={pictures}
        keyExtractor={({ id }) => id}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM}
        windowSize={3}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onSwipe={(direction) => direction === 'down' && goBack()}
      />
      <View style={[styles.bar, { top: insets.top + space.sm }]}>
        <IconAction
          icon="close"
          label={t('common.close')}
          color={colors.onPhoto}
          onPress={goBack}
          style={{ backgroundColor: colors.photoScrim }}
        />
        <Text
          aria-live="polite"
          variant="titleMedium"
          style={[
            styles.counter,
            { color: colors.onPhoto, backgroundColor: colors.photoScrim },
          ]}
        >
          {t('ad.gallery.counter', { position: index + 1, total })}
        </Text>
      </View>
      <View style={[styles.arrows, { bottom: insets.bottom + space.lg }]}>
        <PagingArrows
          index={index}
          count={total}
          onPage={(next) => gallery.current?.setIndex(next)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

export function GalleryScreen({ route }: ScreenProps<'Gallery'>): ReactNode {
  const { adId, index = 0 } = route.params;
  const query = useAdDetail(adId);
  const photos = query.data?.photos;
  const pictures = useMemo(() => photos?.map(toPicture) ?? [], [photos]);

  if (pictures.length > 0)
    return <PhotoViewer pictures={pictures} startIndex={index} />;
  return (
    <Screen>
      <QueryStates query={query}>
        {() => (
          <EmptyState icon="image-off-outline" title={t('ad.gallery.none')} />
        )}
      </QueryStates>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  counter: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  arrows: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TOUCH_TARGET,
    pointerEvents: 'box-none',
  },
});
