import '@/lib/i18n/setup';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionGate } from '@/navigation/SessionGate';
import { CrashScreen } from '@/screens/app/CrashScreen';
import { ServicesContext, type Services } from '@/services/services';
import { SessionStoreContext, createSessionStore } from '@/stores/session-store';
import { usePalette } from '@/theme/palette';

interface Props {
  services: Services;
}

/** Holds all that the app keeps in memory, so that it starts afresh after a crash. */
function SessionRoot({ services }: Props): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(services));
  return (
    <SessionStoreContext value={sessionStore}>
      <SessionGate />
    </SessionStoreContext>
  );
}

export function App({ services }: Props): ReactNode {
  // The splash lifts at the first frame, which is before the stored session has been read.
  const backgroundColor = usePalette().floor;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <SessionRoot services={services} />
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
