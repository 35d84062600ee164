import type { InitialState } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AccountProvider } from './AccountProvider';
import { ApiContext } from './data/api/ApiContext';
import { createApiClient } from './data/api/client';
import { type ConnectionMonitor, createConnectionMonitor } from './data/api/connection';
import { ToastProvider } from './presentation/components/Toast';
import { RootNavigator } from './presentation/navigation/RootNavigator';
import { CrashBoundary } from './presentation/screens/launch/CrashBoundary';
import { ThemeProvider, useTheme } from './presentation/theme';
import type { DeviceServices } from './services/DeviceServices';
import { ServicesContext } from './services/ServicesContext';
import { createSessionStore, SessionContext } from './store/session';

export interface AppProps {
  services: DeviceServices;
  apiUrl: string;
  /** The system text size, where 1 is the default. */
  fontScale: number;
  initialNavigationState?: InitialState;
}

function createRuntime(services: DeviceServices, apiUrl: string) {
  const sessionStore = createSessionStore(services);
  const api = createApiClient({
    apiUrl,
    getToken: () => sessionStore.getState().session?.token ?? null,
    onUnauthorized: () => sessionStore.getState().endSession({ hasExpired: true }),
    onUnreachable: () => connectionMonitor.probeServer(),
  });
  const connectionMonitor: ConnectionMonitor = createConnectionMonitor(services.connectivity, api);
  return { sessionStore, api, connectionMonitor };
}

/** The default style. A screen with a dark top mounts its own `StatusBar` over it. */
function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

/** The whole app. The entry point supplies the safe-area context around it. */
export function App({ services, apiUrl, fontScale, initialNavigationState }: AppProps) {
  const [{ sessionStore, api, connectionMonitor }] = useState(() =>
    createRuntime(services, apiUrl),
  );
  const isRestored = useStore(sessionStore, state => state.isRestored);
  const userId = useStore(sessionStore, state => state.session?.userId ?? null);

  useEffect(() => {
    sessionStore.getState().restoreSession();
    services.photoStore.deleteTemporaryPhotos();
  }, [sessionStore, services]);

  useEffect(() => connectionMonitor.start(), [connectionMonitor]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <SessionContext value={sessionStore}>
            <ApiContext value={api}>
              <ThemeProvider fontScale={fontScale}>
                <ThemedStatusBar />
                <ToastProvider>
                  <CrashBoundary>
                    {isRestored && (
                      <AccountProvider key={userId} userId={userId}>
                        <RootNavigator initialState={initialNavigationState} />
                      </AccountProvider>
                    )}
                  </CrashBoundary>
                </ToastProvider>
              </ThemeProvider>
            </ApiContext>
          </SessionContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
