import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { Icon, PRESSED_OPACITY } from '../ui';

const FITS_ONE_LINE = 18;

/** Looks like the search field that it opens. */
export function WhereButton({
  place,
  onPress,
}: {
  place: string;
  onPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('search.changePlace', { place })}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.surfaceVariant },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <Icon name="magnify" size={20} color={colors.accent} />
      <Text
        variant={place.length > FITS_ONE_LINE ? 'labelLarge' : 'titleMedium'}
        numberOfLines={2}
        style={styles.place}
      >
        {place}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  place: { flex: 1, lineHeight: 19 },
});
