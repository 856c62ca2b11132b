import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { radius, useAppTheme } from '../../styles';

const SPRING = { duration: 220, dampingRatio: 0.7 };

/** Has no padding of its own, so that a photo can reach its edges. */
export function PressableCard({
  label,
  onPress,
  overlay,
  style,
  testID,
  children,
}: {
  /** Without one, the card is named by its text. */
  label?: string;
  onPress: () => void;
  /** The card's own controls: a screen reader cannot reach a button inside a button. */
  overlay?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}): ReactNode {
  const { colors, shadows } = useAppTheme();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View
      testID={testID}
      style={[
        {
          borderRadius: radius.card,
          backgroundColor: colors.card,
          boxShadow: shadows.card,
        },
        style,
        springStyle,
      ]}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        onPressIn={() => scale.set(withSpring(0.98, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        style={{ flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' }}
      >
        {children}
      </Pressable>
      {overlay}
    </Animated.View>
  );
}
