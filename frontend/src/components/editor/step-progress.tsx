import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { AD_STEPS, type AdStep } from '../../utils/ad-steps';
import { PRESSED_OPACITY } from '../ui';

export function StepProgress({
  current,
  flagged,
  onPick,
}: {
  current: AdStep;
  /** Steps that have been found to lack something. */
  flagged: AdStep[];
  onPick: (step: AdStep) => void;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={styles.steps}>
      {AD_STEPS.map((step, index) => {
        const name = t(`editor.steps.${step}`);
        const isCurrent = step === current;
        const isReached = index <= AD_STEPS.indexOf(current);
        const flag = flagged.includes(step) ? colors.error : undefined;
        const barColor = isReached ? colors.accent : colors.outlineVariant;
        const ink = isCurrent ? colors.onSurface : colors.onSurfaceVariant;
        return (
          <Pressable
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={t('editor.stepTab', { step: index + 1, name })}
            onPress={() => onPick(step)}
            style={({ pressed }) => [styles.step, pressed && styles.pressed]}
          >
            <View style={[styles.bar, { backgroundColor: flag ?? barColor }]} />
            <Text
              variant="labelMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[
                styles.name,
                { color: flag ?? ink },
                isCurrent && styles.current,
              ]}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.lg },
  step: { flex: 1, minHeight: TOUCH_TARGET, gap: 6, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  bar: { height: 4, borderRadius: radius.pill },
  name: { textAlign: 'center', letterSpacing: 0 },
  current: { fontWeight: '700' },
});
