import { createPersistedStore } from './createPersistedStore';

export function createReceiptsStore(files) {
  return createPersistedStore({
    files,
    name: 'receipts',
    initialState: {},
    createActions: () => ({}),
  });
}
