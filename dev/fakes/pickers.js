const TEMPORARY_DIRECTORY = 'cache/pickers';

/** The `pickers` service on the fake `files`. Each picker succeeds with new temporary files. */
export function createFakePickers({ files }) {
  let fileCount = 0;

  async function createTemporaryFile() {
    const path = `${TEMPORARY_DIRECTORY}/${++fileCount}`;
    await files.writeText(path, 'content');
    return files.getUri(path);
  }

  return {
    pickPdf: async () => ({ uri: await createTemporaryFile(), name: 'exam.pdf', sizeBytes: 2048 }),
    capturePhoto: async () => [await createTemporaryFile()],
    pickPhotos: async () => [await createTemporaryFile(), await createTemporaryFile()],
    getPendingPhotos: async () => [],
    convertPhoto: createTemporaryFile,
    createFilePart: async ({ path }) => ({ uri: await files.getUri(path) }),
    deleteTemporaryFiles: () => files.deleteDirectory(TEMPORARY_DIRECTORY),
  };
}
