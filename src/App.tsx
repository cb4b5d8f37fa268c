import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { SheetProvider } from './components/common/SheetProvider';
import { ThemeProvider } from './components/common/ThemeProvider';
import { ToastHost } from './components/common/ToastHost';
import { CrashScreen } from './components/startup/CrashScreen';
import { StartupGate } from './components/startup/StartupGate';
import { DependenciesContext } from './hooks/useDependencies';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppDependencies } from './store/dependencies';
import { createStore } from './store/store';

/** The entry point provides the safe-area contexts. */
export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [store] = useState(() => createStore(dependencies));
  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <StartupGate>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <SheetProvider>
                  <AppNavigator />
                </SheetProvider>
              </ErrorBoundary>
            </StartupGate>
            <ToastHost />
          </GestureHandlerRootView>
        </ThemeProvider>
      </Provider>
    </DependenciesContext>
  );
}
