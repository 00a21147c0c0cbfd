import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { createDependencies } from './createDependencies';
import { launchApp } from './operations/launch';

const routeContext = require.context('../app');

/** The native splash screen stays until the first content renders, after the stores load. */
export function AppRoot({ services }) {
  const [dependencies] = useState(() => createDependencies(services));
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    launchApp(dependencies).then(() => setIsLaunched(true));
  }, [dependencies]);

  if (!isLaunched) {
    return null;
  }
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
