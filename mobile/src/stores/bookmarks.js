import { createPersistedStore } from './createPersistedStore';

export function createBookmarksStore(files) {
  return createPersistedStore({
    files,
    name: 'bookmarks',
    initialState: {},
    createActions: () => ({}),
  });
}
