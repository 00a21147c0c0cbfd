import { createPersistedStore } from './createPersistedStore';

export function createNotesStore(files) {
  return createPersistedStore({
    files,
    name: 'notes',
    initialState: {},
    createActions: () => ({}),
  });
}
