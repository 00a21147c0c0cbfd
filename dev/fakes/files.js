const URI_PREFIX = 'file:///';

/** The `files` service in memory. A file's content is a string with one character per byte. */
export function createFakeFiles({ freeBytes = 2 ** 30 } = {}) {
  const contentsByPath = new Map();

  function copyFile(sourcePath, destinationPath) {
    if (!contentsByPath.has(sourcePath)) {
      throw new Error(`sourcePath ${sourcePath} does not exist`);
    }
    contentsByPath.set(destinationPath, contentsByPath.get(sourcePath));
  }

  return {
    listPaths: () => [...contentsByPath.keys()],
    getUri: async (path) => `${URI_PREFIX}${path}`,
    readText: async (path) => contentsByPath.get(path) ?? null,
    writeText: async (path, text) => void contentsByPath.set(path, text),
    async appendBytes(path, bytes) {
      const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      contentsByPath.set(path, (contentsByPath.get(path) ?? '') + text);
    },
    getSize: async (path) => contentsByPath.get(path)?.length ?? null,
    getFreeBytes: async () => freeBytes,
    importFile: async (uri, path) => copyFile(uri.replace(URI_PREFIX, ''), path),
    async moveFile(sourcePath, destinationPath) {
      copyFile(sourcePath, destinationPath);
      contentsByPath.delete(sourcePath);
    },
    deleteFile: async (path) => void contentsByPath.delete(path),
    async deleteDirectory(directoryPath) {
      for (const path of contentsByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) {
          contentsByPath.delete(path);
        }
      }
    },
  };
}
