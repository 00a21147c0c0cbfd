/** The `files` service in memory. */
export function createFakeFiles() {
  const contentsByPath = new Map();
  return {
    listPaths: () => [...contentsByPath.keys()],
    getUri: async (path) => `file:///${path}`,
    readText: async (path) => contentsByPath.get(path) ?? null,
    writeText: async (path, text) => void contentsByPath.set(path, text),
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
