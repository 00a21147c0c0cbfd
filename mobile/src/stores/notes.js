import { createStore } from 'zustand';

import { createPersistedStore } from './createPersistedStore';
import { omitKey } from '../lib/objects';

// The count and the hash are part of the file format: a change maps ids to other shards.
const SHARD_COUNT = 32;

function getShardIndex(noteId) {
  return [...noteId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

function createShard(files, index) {
  return createPersistedStore({
    files,
    name: `notes-${index}`,
    initialState: { notesById: {} },
    createActions: (set) => ({
      putNote: (note) => set((state) => ({ notesById: { ...state.notesById, [note.id]: note } })),
      removeNote: (id) => set((state) => ({ notesById: omitKey(state.notesById, id) })),
    }),
  });
}

function mergeShards(shards) {
  const states = shards.map((shard) => shard.getState());
  return {
    notesById: Object.assign({}, ...states.map((state) => state.notesById)),
    saveError: states.find((state) => state.saveError)?.saveError ?? null,
  };
}

/**
 * Notes and stickies, with the interface of a persisted store. They are sharded by id, so an
 * autosave rewrites only one shard. `deletedNote` is kept in memory for undo.
 */
export function createNotesStore(files) {
  const shards = Array.from({ length: SHARD_COUNT }, (_, index) => createShard(files, index));
  const getShardState = (noteId) => shards[getShardIndex(noteId)].getState();

  const store = createStore((set, get) => ({
    ...mergeShards(shards),
    deletedNote: null,
    putNote: (note) => getShardState(note.id).putNote(note),
    removeNote: (id) => getShardState(id).removeNote(id),
    deleteNoteWithUndo(id) {
      set((state) => ({ deletedNote: state.notesById[id] ?? state.deletedNote }));
      get().removeNote(id);
    },
    restoreDeletedNote() {
      const { deletedNote, putNote, clearDeletedNote } = get();
      if (deletedNote) {
        putNote(deletedNote);
        clearDeletedNote();
      }
    },
    clearDeletedNote: () => set({ deletedNote: null }),
  }));

  let isHydrating = false;
  const publishShards = () => store.setState(mergeShards(shards));
  for (const shard of shards) {
    shard.subscribe(() => {
      if (!isHydrating) {
        publishShards();
      }
    });
  }

  return Object.assign(store, {
    async hydrateStore() {
      isHydrating = true;
      const results = await Promise.all(shards.map((shard) => shard.hydrateStore()));
      isHydrating = false;
      publishShards();
      return results.every(Boolean);
    },
    async flushStore() {
      await Promise.all(shards.map((shard) => shard.flushStore()));
    },
    async eraseStore() {
      store.getState().clearDeletedNote();
      await Promise.all(shards.map((shard) => shard.eraseStore()));
    },
  });
}
