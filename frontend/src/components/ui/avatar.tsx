import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { toServerUrl } from '../../fetch/client';
import { radius, useAppTheme } from '../../styles';
import { Icon } from './icon';

/** Decoration only: the person's name is always written beside it. */
export function Avatar({
  name,
  photoUrl,
  size = 48,
}: {
  name?: string;
  photoUrl?: string | null;
  size?: number;
}): ReactNode {
  const { colors } = useAppTheme();
  const [initial] = (name ?? '').trim().toUpperCase();
  const color = colors.onPrimaryContainer;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      {initial ? (
        <Text
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.42, fontWeight: '500' }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.56} color={color} />
      )}
      {photoUrl ? (
        <Image
          accessibilityLabel=""
          source={toServerUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});
