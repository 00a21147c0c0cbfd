export const DOWNLOADS_DIRECTORY = 'documents/downloads';
export const THUMBNAILS_DIRECTORY = 'documents/thumbnails';
export const READ_CACHE_DIRECTORY = 'cache/reads';
const TEMPORARY_DIRECTORY = 'cache/temporary';

/** Returns a unique path, for a file or a directory, that the next launch deletes. */
export function createTemporaryPath({ services }) {
  return `${TEMPORARY_DIRECTORY}/${services.createUuid()}`;
}

/** Deletes the partial files and streamed keys that a killed process left. */
export function deleteTemporaryFiles({ services }) {
  return services.files.deleteDirectory(TEMPORARY_DIRECTORY);
}

/** Cancels every download, and deletes every PDF and thumbnail on the device. */
export async function deleteDocumentFiles({ services, stores }) {
  const { tasksByKey, removeTask } = stores.transfers.getState();
  Object.values(tasksByKey).forEach(({ document }) => removeTask(document));
  const directories = [
    DOWNLOADS_DIRECTORY,
    THUMBNAILS_DIRECTORY,
    READ_CACHE_DIRECTORY,
    TEMPORARY_DIRECTORY,
  ];
  await Promise.all(directories.map((directory) => services.files.deleteDirectory(directory)));
}
