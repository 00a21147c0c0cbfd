import { useEffect, useState } from 'react';

import { createDependencies } from './createDependencies';
import { launchApp } from './operations/launch';

const launchesByServices = new WeakMap();

async function launchDependencies(services) {
  const dependencies = createDependencies(services);
  await launchApp(dependencies);
  return dependencies;
}

/**
 * Returns null until the stores have loaded. The launch outlives the component: Android mounts the
 * root again when it recreates the activity, and a second launch would delete the partial files of
 * running downloads and give each store's files two writers.
 */
export function useLaunchedDependencies(services) {
  const [dependencies, setDependencies] = useState(null);

  useEffect(() => {
    if (!launchesByServices.has(services)) {
      launchesByServices.set(services, launchDependencies(services));
    }
    launchesByServices.get(services).then(setDependencies);
  }, [services]);

  return dependencies;
}
