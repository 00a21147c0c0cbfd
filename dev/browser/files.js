import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const blobStore = createStore('pastwise', 'files');

/** The `files` service on IndexedDB, with one Blob per path. */
export const files = {
  getUri: async (path) => URL.createObjectURL(await get(path, blobStore)),
  readText: async (path) => (await get(path, blobStore))?.text() ?? null,
  writeText: (path, text) => set(path, new Blob([text]), blobStore),
  deleteFile: (path) => del(path, blobStore),
  async deleteDirectory(directoryPath) {
    const paths = (await keys(blobStore)).filter((path) => path.startsWith(`${directoryPath}/`));
    await delMany(paths, blobStore);
  },
};
