import { createPersistedStore } from './createPersistedStore';

export function createEntitlementsStore(files) {
  return createPersistedStore({
    files,
    name: 'entitlements',
    initialState: {},
    createActions: () => ({}),
  });
}
