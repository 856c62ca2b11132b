import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useAppTheme, useIsStacked } from '../../styles';
import { Icon, type IconName } from '../ui';
import type { AdFact } from './ad-text';

export function MutedText({
  isSmall = false,
  style,
  children,
}: {
  isSmall?: boolean;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      variant={isSmall ? 'bodySmall' : 'bodyMedium'}
      style={[{ color: colors.onSurfaceVariant }, style]}
    >
      {children}
    </Text>
  );
}

export function TwoColumns({ children }: { children: ReactNode[] }): ReactNode {
  const isStacked = useIsStacked();
  if (children.length === 0) return null;
  return (
    <View style={styles.columns}>
      {children.map((child, index) => (
        <View key={index} style={isStacked ? styles.wholeRow : styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function FactGrid({ facts }: { facts: AdFact[] }): ReactNode {
  return (
    <TwoColumns>
      {facts.map(({ label, value }) => (
        <View key={label} accessible>
          <MutedText isSmall>{label}</MutedText>
          <Text variant="bodyLarge">{value}</Text>
        </View>
      ))}
    </TwoColumns>
  );
}

export function IconLine({
  icon,
  color,
  trailing,
  children,
}: {
  icon: IconName;
  color?: string;
  trailing?: string;
  children: string;
}): ReactNode {
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyMedium" style={styles.lineText}>
        {children}
      </Text>
      {trailing ? <MutedText>{trailing}</MutedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  column: { width: '50%', paddingRight: space.sm },
  wholeRow: { width: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lineText: { flex: 1 },
});
