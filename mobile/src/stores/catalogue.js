import { createPersistedStore } from './createPersistedStore';

/** The last `GET /university` and `GET /faculties` responses, as `{data, fetchedAt}`. */
export function createCatalogueStore(files) {
  return createPersistedStore({
    files,
    name: 'catalogue',
    initialState: { university: null, faculties: null },
    createActions: (set) => ({
      saveResponse: (name, data) => set({ [name]: { data, fetchedAt: Date.now() } }),
    }),
  });
}
