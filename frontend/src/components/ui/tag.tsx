import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, useAppTheme, useIsStacked } from '../../styles';
import { TextButton } from './buttons';
import { Icon, type IconName } from './icon';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

function useToneColors(tone: Tone): { color: string; backgroundColor: string } {
  const { colors } = useAppTheme();
  const pairs: Record<Tone, [string, string]> = {
    neutral: [colors.onSurfaceVariant, colors.surfaceVariant],
    accent: [colors.onPrimaryContainer, colors.primaryContainer],
    success: [colors.success, colors.successContainer],
    warning: [colors.warning, colors.warningContainer],
    error: [colors.onErrorContainer, colors.errorContainer],
  };
  const [color, backgroundColor] = pairs[tone];
  return { color, backgroundColor };
}

export function Tag({
  label,
  icon,
  tone = 'neutral',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}): ReactNode {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="labelMedium" style={{ color, flexShrink: 1 }}>
        {label}
      </Text>
    </View>
  );
}

export function Callout({
  message,
  tone = 'accent',
  icon = tone === 'error' ? 'alert-circle-outline' : 'information-outline',
  action,
}: {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}): ReactNode {
  const { color, backgroundColor } = useToneColors(tone);
  const isStacked = useIsStacked();
  return (
    <View style={[styles.callout, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon name={icon} size={20} color={color} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="bodyMedium"
          style={{ color, flex: 1 }}
        >
          {message}
        </Text>
        {action && !isStacked && (
          <TextButton {...action} color={color} style={styles.action} />
        )}
      </View>
      {action && isStacked && (
        <TextButton {...action} color={color} style={styles.actionBelow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
  },
  callout: { padding: space.md, borderRadius: radius.panel },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  actionBelow: { alignSelf: 'flex-end', margin: -space.md, marginTop: 0 },
  action: { maxWidth: '40%', margin: -space.md, marginLeft: -space.sm },
});
