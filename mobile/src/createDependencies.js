import { QueryClient } from '@tanstack/react-query';

import { expireSession, getRequestHeaders } from './operations/session';
import { createStores } from './stores/createStores';

const QUERY_DEFAULTS = {
  // The library's defaults pause queries offline and turn a 20 s timeout into 87 s of retries.
  queries: { retry: false, networkMode: 'always', refetchOnReconnect: true, staleTime: 5 * 60_000 },
  mutations: { retry: false, networkMode: 'always' },
};

/** Builds the app's object graph from the services that an entry point provides. */
export function createDependencies(services) {
  const stores = createStores(services);
  const dependencies = {
    services,
    stores,
    queryClient: new QueryClient({ defaultOptions: QUERY_DEFAULTS }),
    api: services.createApiClient({
      baseUrl: services.apiUrl,
      getHeaders: () => getRequestHeaders(stores),
      onUnauthorized: () => expireSession(dependencies),
    }),
  };
  return dependencies;
}
