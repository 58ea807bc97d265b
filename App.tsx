import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AccessibilityProvider } from './src/context/AccessibilityContext';
import { ServicesContext } from './src/context/ServicesContext';
import { LaunchGate } from './src/navigation/LaunchGate';
import type { AppServices } from './src/services/appServices';
import { createAppStore } from './src/state/store';

export function App({ services }: { services: AppServices }): ReactNode {
  const [store] = useState(() => createAppStore({ services }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <AccessibilityProvider>
              <LaunchGate />
            </AccessibilityProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
