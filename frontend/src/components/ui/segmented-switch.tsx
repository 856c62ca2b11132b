import type { ReactNode } from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import {
  radius,
  space,
  TOUCH_TARGET,
  useAppTheme,
  useIsCramped,
} from '../../styles';
import { PRESSED_OPACITY } from './buttons';
import type { Choice } from './chips';
import { Icon } from './icon';

export function SegmentedSwitch<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: {
  label: string;
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppTheme();
  const isCramped = useIsCramped();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onAccent : colors.onSurface;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && { backgroundColor: colors.accentFill },
              pressed && { opacity: PRESSED_OPACITY },
            ]}
          >
            {option.icon && !isCramped && (
              <Icon name={option.icon} size={18} color={color} />
            )}
            <Text
              variant="labelLarge"
              style={[styles.label, { color }, isSelected && styles.selected]}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.segment + 2 },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.segment,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  selected: { fontWeight: '700' },
});
