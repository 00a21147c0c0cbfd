import { createPersistedStore } from './createPersistedStore';

export function createReadCacheStore(files) {
  return createPersistedStore({
    files,
    name: 'readCache',
    initialState: {},
    createActions: () => ({}),
  });
}
