import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ToastProvider } from '@/components/ui/toast-provider';
import { useServices } from '@/context/services-context';
import { SessionControllerProvider } from '@/context/session-context';
import { useTheme } from '@/hooks/use-theme';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
        <StatusBar style="auto" />
        <SessionControllerProvider>
          <ErrorBoundary onError={crashReporter.reportError}>
            <ToastProvider>{children}</ToastProvider>
          </ErrorBoundary>
        </SessionControllerProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
