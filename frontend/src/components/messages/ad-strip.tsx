import type { Conversation } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { toServerUrl } from '../../fetch/client';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { Callout, Icon, PRESSED_OPACITY, Tag } from '../ui';

/** The ad that a thread is about. */
export function AdStrip({ ad }: { ad: Conversation['ad'] }): ReactNode {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  if (!ad) {
    return (
      <View style={styles.margin}>
        <Callout tone="neutral" message={t('messages.adGone')} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={t('messages.thread.openAd')}
      onPress={() => navigation.navigate('Ad', { adId: ad.id })}
      style={({ pressed }) => [
        styles.margin,
        styles.strip,
        { backgroundColor: colors.panel },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      {ad.thumbnailUrl && (
        <Image
          accessibilityLabel=""
          source={toServerUrl(ad.thumbnailUrl)}
          style={styles.photo}
        />
      )}
      <View style={styles.text}>
        <Text variant="titleSmall" numberOfLines={2}>
          {ad.title}
        </Text>
        {ad.status !== 'live' && (
          <Tag tone="warning" label={t(`labels.status.${ad.status}`)} />
        )}
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: space.lg, marginBottom: space.xs },
  strip: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.card,
  },
  photo: { width: 56, height: 42, borderRadius: radius.panel },
  text: { flex: 1, gap: space.xs },
});
