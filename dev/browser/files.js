import { createStore, del, delMany, get, keys, set, update } from 'idb-keyval';

const blobStore = createStore('pastwise', 'files');

/** The `files` service on IndexedDB, with one Blob per path. */
export const files = {
  getUri: async (path) => URL.createObjectURL(await get(path, blobStore)),
  readText: async (path) => (await get(path, blobStore))?.text() ?? null,
  writeText: (path, text) => set(path, new Blob([text]), blobStore),
  appendBytes: (path, bytes) => update(path, (blob = '') => new Blob([blob, bytes]), blobStore),
  getSize: async (path) => (await get(path, blobStore))?.size ?? null,
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  importFile: async (uri, path) => set(path, await (await fetch(uri)).blob(), blobStore),
  async moveFile(sourcePath, destinationPath) {
    await set(destinationPath, await get(sourcePath, blobStore), blobStore);
    await del(sourcePath, blobStore);
  },
  deleteFile: (path) => del(path, blobStore),
  async deleteDirectory(directoryPath) {
    const paths = (await keys(blobStore)).filter((path) => path.startsWith(`${directoryPath}/`));
    await delMany(paths, blobStore);
  },
};
