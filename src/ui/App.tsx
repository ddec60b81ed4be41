import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppClient } from '../data/appClient';
import { createFormatter } from '../domain/format';
import { ErrorBoundary } from './components/ErrorBoundary';
import { StorageErrorView } from './components/StorageErrorView';
import { ClientContext, useAppState } from './hooks/useClient';
import { FormatterContext, useTimeZone } from './hooks/useTime';
import { Navigation } from './navigation/Navigation';
import { ConfirmProvider, ToastProvider } from './primitives';
import { ThemeProvider, useTheme } from './theme';

void SplashScreen.preventAutoHideAsync();

/** Matches the status bar and the window behind the screens to the theme. */
function SystemChrome(): ReactElement {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}

function AppContent(): ReactElement | null {
  const status = useAppState((state) => state.status);
  const locale = useAppState(useShallow((state) => state.locale));
  const timeZone = useTimeZone();
  const formatter = useMemo(() => createFormatter(locale, timeZone), [locale, timeZone]);

  if (status === 'loading') return null;
  return (
    <FormatterContext value={formatter}>
      <ToastProvider>
        <ConfirmProvider>{status === 'storageError' ? <StorageErrorView /> : <Navigation />}</ConfirmProvider>
      </ToastProvider>
    </FormatterContext>
  );
}

export function App({ client }: { client: AppClient }): ReactElement {
  const appearance = useStore(client.store, (state) => state.preferences.appearance);
  const isLoading = useStore(client.store, (state) => state.status === 'loading');

  useEffect(() => {
    void client.start();
  }, [client]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  // The system's pickers and share sheet follow the override where the platform supports one.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ClientContext value={client}>
          <ThemeProvider appearance={appearance}>
            <SystemChrome />
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </ThemeProvider>
        </ClientContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
