import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, useAppTheme } from '../../styles';
import { TextButton } from './buttons';
import { Icon, type IconName } from './icon';

export function PageIntro({
  title,
  message,
  isLarge = false,
}: {
  title: string;
  message: string;
  isLarge?: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.intro}>
      <Text
        role="heading"
        variant={isLarge ? 'headlineLarge' : 'headlineSmall'}
      >
        {title}
      </Text>
      <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
        {message}
      </Text>
    </View>
  );
}

export function SectionHeading({
  title,
  icon,
  action,
}: {
  title: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.heading}>
      {icon && <Icon name={icon} size={22} color={colors.accent} />}
      <Text
        role="heading"
        aria-level={2}
        variant="titleMedium"
        style={styles.title}
      >
        {title}
      </Text>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

export function SectionPanel({
  title,
  icon,
  style,
  children,
}: {
  title?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.panel }, style]}>
      {title ? <SectionHeading title={title} icon={icon} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, fontSize: 17, fontWeight: '700' },
  action: { marginRight: -space.md, marginVertical: -10 },
  panel: { gap: space.md, padding: space.md, borderRadius: radius.panel },
});
