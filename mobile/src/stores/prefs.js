import { createPersistedStore } from './createPersistedStore';

export function createPrefsStore(files) {
  return createPersistedStore({
    files,
    name: 'prefs',
    initialState: { hasSeenWelcome: false, theme: 'light', faculty: null, level: null },
    createActions: (set) => ({ updatePrefs: (changes) => set(changes) }),
  });
}
