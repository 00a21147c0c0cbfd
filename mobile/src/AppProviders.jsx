import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DependenciesContext } from './context';

export function AppProviders({ dependencies, children }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DependenciesContext value={dependencies}>
          <QueryClientProvider client={dependencies.queryClient}>{children}</QueryClientProvider>
        </DependenciesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
