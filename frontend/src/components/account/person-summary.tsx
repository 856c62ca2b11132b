import type { PublicProfile } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useAppTheme } from '../../styles';
import { Avatar } from '../ui';
import { describePerson } from './person-text';

export function PersonSummary({
  person,
  children,
}: {
  person: PublicProfile;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Avatar name={person.displayName} photoUrl={person.photoUrl} size={56} />
      <View style={styles.text}>
        <Text variant="titleLarge">{person.displayName}</Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {describePerson(person)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
