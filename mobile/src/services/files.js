import { Directory, File, Paths } from 'expo-file-system';

function resolvePath(path) {
  const [rootName, ...segments] = path.split('/');
  return [{ documents: Paths.document, cache: Paths.cache }[rootName], ...segments];
}

function getFile(path) {
  return new File(...resolvePath(path));
}

function getWritableFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * A path starts with `documents/` or `cache/`. Stores keep these relative paths, because the
 * absolute ones change between app versions on iOS. Writes create missing directories.
 */
export const files = {
  getUri: async (path) => getFile(path).uri,

  /** Resolves with null for a missing file. */
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  writeText: async (path, text) => getWritableFile(path).write(text),

  appendBytes: async (path, bytes) => getWritableFile(path).write(bytes, { append: true }),

  /** Resolves with the size in bytes, or with null for a missing file. */
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  /** Copies the file at `uri`, from a picker or from `getUri`, and replaces any file at `path`. */
  importFile: async (uri, path) => new File(uri).copy(getWritableFile(path), { overwrite: true }),

  /** Replaces any file at `destinationPath`. */
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(getWritableFile(destinationPath), { overwrite: true }),

  deleteFile: async (path) => deleteIfPresent(getFile(path)),

  deleteDirectory: async (path) => deleteIfPresent(new Directory(...resolvePath(path))),
};
