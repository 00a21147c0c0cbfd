import { createPersistedStore } from './createPersistedStore';
import { omitKey } from '../lib/objects';

/** Files that belong to a draft. Sign-out deletes the directory with the drafts. */
export const DRAFTS_DIRECTORY = 'documents/drafts';

/** Unsent forms, which survive leaving the screen and a restart. */
export function createDraftsStore(files) {
  return createPersistedStore({
    files,
    name: 'drafts',
    initialState: { draftsByName: {} },
    createActions: (set) => ({
      saveDraft: (name, draft) =>
        set((state) => ({ draftsByName: { ...state.draftsByName, [name]: draft } })),
      removeDraft: (name) => set((state) => ({ draftsByName: omitKey(state.draftsByName, name) })),
    }),
  });
}
