import { createFakeFiles } from '../../../dev/fakes/files';
import { createPersistedStore } from '../../src/stores/createPersistedStore';

async function openCounterStore(files, options) {
  const store = createPersistedStore({
    files,
    name: 'counter',
    initialState: { count: 0 },
    createActions: (set) => ({ setCount: (count) => set({ count }) }),
    ...options,
  });
  await store.hydrateStore();
  return store;
}

async function saveCount(store, count) {
  store.getState().setCount(count);
  await store.flushStore().catch(() => {});
}

async function readSavedCount(files, options) {
  return (await openCounterStore(files, options)).getState().count;
}

/** Returns `files` on which each write stops after `fraction` of its text. */
function interruptWrites(files, fraction) {
  async function writeText(path, text) {
    await files.writeText(path, text.slice(0, text.length * fraction));
    throw new Error('write interrupted');
  }
  return { ...files, writeText };
}

describe('createPersistedStore', () => {
  let files;

  beforeEach(async () => {
    files = createFakeFiles();
    const store = await openCounterStore(files);
    await saveCount(store, 1);
    await saveCount(store, 2);
  });

  it('loads the last saved state', async () => {
    expect(await readSavedCount(files)).toBe(2);
  });

  it('saves a change without a flush', async () => {
    (await openCounterStore(files)).getState().setCount(3);

    await jest.advanceTimersByTimeAsync(0);

    expect(await readSavedCount(files)).toBe(3);
  });

  it.each([0, 0.5, 0.99])('loses only the save that stopped at fraction %d', async (fraction) => {
    await saveCount(await openCounterStore(interruptWrites(files, fraction)), 3);

    expect(await readSavedCount(files)).toBe(2);
  });

  it('keeps the last complete save through repeated failures', async () => {
    const store = await openCounterStore(interruptWrites(files, 0.5));

    await saveCount(store, 3);
    await saveCount(store, 4);

    expect(await readSavedCount(files)).toBe(2);
  });

  it('starts from the initial state when both files are truncated', async () => {
    await Promise.all(files.listPaths().map((path) => files.writeText(path, '{"seq')));

    expect(await readSavedCount(files)).toBe(0);
  });

  it('keeps unsaved state in memory and reports the failure', async () => {
    const store = await openCounterStore(interruptWrites(files, 0));

    await saveCount(store, 3);

    expect(store.getState()).toMatchObject({ count: 3, saveError: { code: 'save_failed' } });
  });

  it('does not overwrite files that it could not read', async () => {
    const unreadableFiles = { ...files, readText: () => Promise.reject(new Error('EIO')) };

    await saveCount(await openCounterStore(unreadableFiles), 9);

    expect(await readSavedCount(files)).toBe(2);
  });

  it('applies the pending migrations in order', async () => {
    const migrations = [
      ({ count }) => ({ count: count + 1 }),
      ({ count }) => ({ count: count * 10 }),
    ];

    expect(await readSavedCount(files, { migrations })).toBe(30);
  });

  it('does not overwrite the files of a newer version', async () => {
    const newerOptions = { migrations: [(state) => state] };
    await saveCount(await openCounterStore(files, newerOptions), 5);

    await saveCount(await openCounterStore(files), 9);

    expect(await readSavedCount(files, newerOptions)).toBe(5);
  });

  it('gives a new field its initial value', async () => {
    const store = await openCounterStore(files, { initialState: { count: 0, step: 1 } });

    expect(store.getState()).toMatchObject({ count: 2, step: 1 });
  });

  it('leaves no file after an erase', async () => {
    const store = await openCounterStore(files);

    await store.eraseStore();
    await store.flushStore();

    expect(files.listPaths()).toEqual([]);
  });
});
