import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { toApiProblem } from '../../fetch/client';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { space, useAppTheme } from '../../styles';
import { SecondaryButton } from './buttons';
import { Icon, type IconName } from './icon';

export function LoadingState(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
      />
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={36} color={colors.primary} />
      </View>
      <Text variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text
          variant="bodyMedium"
          style={[styles.text, { color: colors.onSurfaceVariant }]}
        >
          {message}
        </Text>
      ) : null}
      {action && <SecondaryButton {...action} style={styles.action} />}
    </View>
  );
}

/** Shows data whenever there is some, so a failed refresh hides nothing. */
export function QueryStates<Data>({
  query,
  isEmpty,
  empty,
  loading = <LoadingState />,
  children,
}: {
  query: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const isOffline = useIsOffline();
  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? empty : children(query.data);
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (!query.error || query.isFetching) return loading;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.problem.title')}
      message={toApiProblem(query.error).message}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: 26,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
