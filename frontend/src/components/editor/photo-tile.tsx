import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Picture } from '../../fetch/photos';
import { t } from '../../locales';
import type { Upload } from '../../stores/drafts';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { Icon, PRESSED_OPACITY } from '../ui';

export function PhotoTile({
  picture,
  position,
  isUploaded,
  upload,
  onPress,
  onRetry,
}: {
  picture: Picture;
  /** From 1, which is the cover. */
  position: number;
  isUploaded: boolean;
  upload: Upload | undefined;
  onPress: () => void;
  onRetry: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const isCover = position === 1;
  const scrim = { backgroundColor: colors.photoScrim };
  const ink = { color: colors.onPhoto };

  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <Pressable
        role="button"
        aria-label={
          isCover
            ? t('editor.photos.coverPhoto')
            : t('editor.photos.photo', { position })
        }
        onPress={onPress}
        style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
      >
        <Image
          accessibilityLabel=""
          source={picture.thumbnailUri}
          placeholder={picture.blurhash && { blurhash: picture.blurhash }}
          style={styles.fill}
        />
        <View
          style={[
            styles.badge,
            styles.start,
            isCover ? { backgroundColor: colors.accentFill } : scrim,
          ]}
        >
          <Text variant="labelMedium" style={ink}>
            {isCover ? t('editor.photos.cover') : position}
          </Text>
        </View>
      </Pressable>
      {!isUploaded && !upload && (
        <View
          role="img"
          aria-label={t('editor.photos.waiting')}
          style={[styles.badge, styles.end, scrim]}
        >
          <Icon name="cloud-upload-outline" size={16} color={colors.onPhoto} />
        </View>
      )}
      {upload && 'fraction' in upload && (
        <View
          role="progressbar"
          aria-label={t('editor.photos.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(upload.fraction * 100)}
          style={[styles.track, scrim]}
        >
          <View
            style={{
              flex: 1,
              width: `${Math.max(upload.fraction, 0.08) * 100}%`,
              backgroundColor: colors.accent,
            }}
          />
        </View>
      )}
      {upload && 'failure' in upload && (
        <Pressable
          role="button"
          aria-label={t('editor.photos.retryPhoto', { position })}
          onPress={onRetry}
          style={({ pressed }) => [
            styles.retry,
            scrim,
            pressed && styles.pressed,
          ]}
        >
          <Icon name="refresh" size={18} color={colors.onPhoto} />
          <Text variant="labelLarge" style={ink}>
            {t('editor.photos.retry')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.panel },
  fill: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  badge: {
    position: 'absolute',
    top: 6,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
    pointerEvents: 'none',
  },
  start: { left: 6 },
  end: { right: 6 },
  track: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  retry: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
