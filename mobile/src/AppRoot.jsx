import { ExpoRoot } from 'expo-router';

import { AppProviders } from './AppProviders';
import { useLaunchedDependencies } from './useLaunchedDependencies';

const routeContext = require.context('../app');

/** The native splash screen stays until the first content renders, after the stores load. */
export function AppRoot({ services }) {
  const dependencies = useLaunchedDependencies(services);
  if (dependencies === null) {
    return null;
  }
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
