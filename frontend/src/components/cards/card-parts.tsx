import { type AdCard, formatPounds } from '@flatshare/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import { toServerUrl } from '../../fetch/client';
import { t } from '../../locales';
import { space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { Icon, type IconName, Tag } from '../ui';
import type { Badge, Fact } from './card-content';

/** A browser redraws the list on coming back to it, and would fade every photo in again. */
const FADE_MS = Platform.OS === 'web' ? 0 : 120;

export function CardPhoto({
  ad: { id, cover },
  badges,
  isSmall = false,
  style,
  children,
}: {
  ad: AdCard;
  badges: Badge[];
  isSmall?: boolean;
  style: StyleProp<ViewStyle>;
  /** Sits along the bottom edge. */
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.photo, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {cover && (
        <Image
          source={toServerUrl(cover.thumbnailUrl)}
          placeholder={{ blurhash: cover.blurhash }}
          placeholderContentFit="cover"
          recyclingKey={id}
          transition={FADE_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.badges,
          isSmall ? styles.smallBadges : styles.besideButtons,
        ]}
      >
        {badges.map((badge) => (
          <Tag key={badge.label} {...badge} />
        ))}
      </View>
      <View style={styles.bottomEdge}>{children}</View>
    </View>
  );
}

export function PhotoCaption({
  icon,
  style,
  children,
}: {
  icon: IconName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.caption, { backgroundColor: colors.photoScrim }, style]}
    >
      <Icon name={icon} size={14} color={colors.onPhoto} />
      <Text
        variant="labelMedium"
        numberOfLines={2}
        style={[styles.shrink, { color: colors.onPhoto }]}
      >
        {children}
      </Text>
    </View>
  );
}

export function RentText({
  ad,
  size,
}: {
  ad: AdCard;
  size: number;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      variant="titleLarge"
      style={[styles.rent, { fontSize: size, lineHeight: size + 6 }]}
    >
      {formatPounds(ad.rentPcm)}{' '}
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {t('labels.rentPeriod.month')}
      </Text>
    </Text>
  );
}

export function FactLine({
  fact,
  isSmall = false,
  isHighlighted = false,
}: {
  fact: Fact | undefined;
  isSmall?: boolean;
  isHighlighted?: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  if (!fact) return null;
  const color = isHighlighted ? colors.primary : colors.onSurfaceVariant;
  return (
    <View style={styles.fact}>
      <Icon name={fact.icon} size={isSmall ? 14 : 17} color={color} />
      <Text
        variant={isSmall ? 'bodySmall' : 'bodyMedium'}
        numberOfLines={isSmall && !isHighlighted ? 1 : 2}
        style={[styles.shrink, { color }]}
      >
        {fact.text}
      </Text>
    </View>
  );
}

export function CardNote({ note }: { note: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.note, { backgroundColor: colors.warningContainer }]}>
      <Icon name="note-text-outline" size={18} color={colors.warning} />
      <Text variant="bodyMedium" numberOfLines={3} style={styles.shrink}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { justifyContent: 'space-between', gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  besideButtons: { marginRight: TOUCH_TARGET * 2 },
  smallBadges: {
    width: '125%',
    transform: [{ scale: 0.8 }],
    transformOrigin: 'top left',
  },
  bottomEdge: { flexDirection: 'row', gap: space.sm },
  caption: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
  },
  rent: { fontWeight: '700' },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  note: { flexDirection: 'row', gap: space.sm, padding: 10 },
  shrink: { flexShrink: 1 },
});
