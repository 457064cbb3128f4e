import './theme/global.css';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from './components/Overlay';
import { ToastHost } from './components/ToastHost';
import { LatestDraftProvider } from './features/check-in/LatestDraftProvider';
import { CacheCleanup } from './features/export/CacheCleanup';
import { LockGate } from './features/lock/LockGate';
import { ReminderProvider } from './features/reminders/ReminderProvider';
import { DatabaseGate } from './features/startup/DatabaseGate';
import { LaunchTracker } from './features/startup/LaunchTracker';
import { RenderErrorScreen } from './features/startup/RenderErrorScreen';
import { WatchSync } from './features/watch/WatchSync';
import { CurrentTimeProvider } from './hooks/useClockValue';
import { OpenEditorsProvider } from './hooks/useEditorInput';
import { LocaleProvider } from './hooks/useLocale';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { PaletteProvider } from './theme/colors';
import { fontSources } from './theme/fonts';

/** What is outside the LockGate keeps running while the app is locked. */
function Journal(): ReactNode {
  return (
    <DatabaseGate>
      <LatestDraftProvider>
        <OpenEditorsProvider>
          <ErrorBoundary FallbackComponent={RenderErrorScreen}>
            <LaunchTracker />
            <WatchSync />
            <ReminderProvider>
              <LockGate>
                <RootNavigator />
              </LockGate>
            </ReminderProvider>
          </ErrorBoundary>
        </OpenEditorsProvider>
      </LatestDraftProvider>
    </DatabaseGate>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <services.SafeAreaProvider>
          <KeyboardProvider>
            <PaletteProvider>
              <LocaleProvider>
                <CurrentTimeProvider>
                  <StatusBar style="auto" />
                  <CacheCleanup />
                  <OverlayHost>
                    <Journal />
                  </OverlayHost>
                  <ToastHost />
                </CurrentTimeProvider>
              </LocaleProvider>
            </PaletteProvider>
          </KeyboardProvider>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
