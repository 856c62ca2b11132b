import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Text } from 'react-native-paper';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '../fetch/query-client';
import { t } from '../locales';
import { useIsOffline } from '../stores/connection';
import {
  COLUMN_WIDTH,
  darkTheme,
  lightTheme,
  space,
  useAppTheme,
} from '../styles';
import { ConfirmDialogHost, Icon } from './ui';
import { ToastHost } from './ui/toast-host';

function OfflineBanner({ topInset }: { topInset: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        {
          paddingTop: topInset + space.sm,
          backgroundColor: colors.warningContainer,
        },
      ]}
    >
      <Icon name="cloud-off-outline" size={18} color={colors.warning} />
      <Text variant="labelLarge" style={{ color: colors.warning }}>
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

function Column({ children }: { children: ReactNode }): ReactNode {
  const { colors, shadows } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <View style={[styles.fill, { backgroundColor: colors.panel }]}>
      <View
        role="main"
        style={[
          styles.column,
          { backgroundColor: colors.background, boxShadow: shadows.card },
        ]}
      >
        {isOffline && <OfflineBanner topInset={insets.top} />}
        {/* The banner takes the status bar's room, so screens must not take it again. */}
        <SafeAreaInsetsContext
          value={isOffline ? { ...insets, top: 0 } : insets}
        >
          {children}
        </SafeAreaInsetsContext>
        <ToastHost />
      </View>
      <ConfirmDialogHost />
    </View>
  );
}

/** Everything that surrounds the screens: providers, the column, the banner, toasts and dialogs. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={theme}>
            <Column>{children}</Column>
          </PaperProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
});
