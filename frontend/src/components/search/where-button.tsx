import type { Criteria } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  space,
  TOUCH_TARGET,
  useAppTheme,
  useIsCramped,
} from '../../styles';
import { Icon, PRESSED_OPACITY } from '../ui';
import { describeWhere, splitWhere } from './search-text';

const FITS_ONE_LINE = 18;

/** Looks like the search field that it opens. A long name gives way before the radius does. */
export function WhereButton({
  criteria,
  onPress,
}: {
  criteria: Criteria;
  onPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const isCramped = useIsCramped();
  const where = describeWhere(criteria);
  const { place, around } = splitWhere(criteria);
  const isSmall = isCramped || where.length > FITS_ONE_LINE;
  return (
    <Pressable
      role="button"
      aria-label={t('search.changePlace', { place: where })}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.surfaceVariant },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      {!isCramped && <Icon name="magnify" size={20} color={colors.accent} />}
      <Text
        variant={isSmall ? 'labelLarge' : 'titleMedium'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.place}
      >
        {place}
      </Text>
      {around && (
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={{ color: colors.onSurfaceVariant }}
        >
          {around}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  place: { flex: 1, lineHeight: 18 },
});
