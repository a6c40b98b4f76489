import '@/lib/i18n/setup';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionGate } from '@/navigation/SessionGate';
import { ServicesContext, type Services } from '@/services/services';
import { SessionStoreContext, createSessionStore } from '@/stores/session-store';

export function App({ services }: { services: Services }): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(services));

  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <SessionGate />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionStoreContext>
    </ServicesContext>
  );
}
