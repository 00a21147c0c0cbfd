import { createPersistedStore } from './createPersistedStore';

export function createCollectionsStore(files) {
  return createPersistedStore({
    files,
    name: 'collections',
    initialState: {},
    createActions: () => ({}),
  });
}
