import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createSnapshotFile } from './snapshotFile';
import { AppError } from '../lib/errors';

/**
 * Creates a zustand store that saves the keys of `initialState` after every change.
 *
 * The format version is `migrations.length + 1`, and `migrations[0]` converts the state of
 * version 1 to version 2. A failed save keeps the state in memory and sets `saveError`.
 */
export function createPersistedStore({
  files,
  name,
  initialState,
  createActions,
  migrations = [],
}) {
  const version = migrations.length + 1;
  const snapshotFile = createSnapshotFile(files, name);
  const store = createStore((set, get) => ({
    ...initialState,
    ...createActions(set, get),
    saveError: null,
  }));
  let savedState = initialState;
  let loadError = null;
  let lastTask = Promise.resolve();

  function selectPersistedState(state) {
    return Object.fromEntries(Object.keys(initialState).map((key) => [key, state[key]]));
  }

  function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function loadState() {
    const snapshot = await snapshotFile.readSnapshot();
    if (snapshot === null) {
      return;
    }
    if (snapshot.version > version) {
      throw new Error(`store ${name} has version ${snapshot.version}, expected at most ${version}`);
    }
    const pendingMigrations = migrations.slice(snapshot.version - 1);
    const state = pendingMigrations.reduce((result, migrate) => migrate(result), snapshot.state);
    savedState = selectPersistedState({ ...initialState, ...state });
    store.setState(savedState);
  }

  async function saveState() {
    const state = selectPersistedState(store.getState());
    if (shallow(state, savedState)) {
      return;
    }
    try {
      // Saving over files that could not be read would destroy their data.
      if (loadError) {
        throw loadError;
      }
      await snapshotFile.writeSnapshot({ version, state });
    } catch (cause) {
      const saveError = new AppError('save_failed', `failed to save store ${name}`, { cause });
      store.setState({ saveError });
      throw saveError;
    }
    savedState = state;
    store.setState({ saveError: null });
  }

  store.subscribe((state, previousState) => {
    if (!shallow(selectPersistedState(state), selectPersistedState(previousState))) {
      enqueueTask(saveState);
    }
  });

  return Object.assign(store, {
    /** Resolves with whether the files were read. It never rejects, so no file can block launch. */
    hydrateStore: () =>
      enqueueTask(async () => {
        await loadState().catch((error) => {
          loadError = error;
        });
        return loadError === null;
      }),

    /** Resolves once the current state is saved, and rejects with `save_failed`. */
    flushStore: () => enqueueTask(saveState),

    /** Restores `initialState` and deletes the store's files. */
    eraseStore: () =>
      enqueueTask(async () => {
        savedState = initialState;
        store.setState({ ...initialState, saveError: null });
        await snapshotFile.deleteSnapshots();
        loadError = null;
      }),
  });
}
