import { createPersistedStore } from './createPersistedStore';

/** Outlives an erase of the device's data, because the server counts the daily quota by it. */
export function createInstallationStore(files) {
  return createPersistedStore({
    files,
    name: 'installation',
    initialState: { installationId: null },
    createActions: (set) => ({ setInstallationId: (installationId) => set({ installationId }) }),
  });
}
