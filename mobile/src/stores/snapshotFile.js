export const STORES_DIRECTORY = 'documents/stores';

function parseSnapshot(text) {
  try {
    const snapshot = JSON.parse(text);
    return Number.isInteger(snapshot?.sequence) ? snapshot : null;
  } catch {
    return null;
  }
}

/**
 * A JSON value that survives a kill during a write. No file operation on the phone is atomic, so
 * writes alternate between two files and a read takes the newest one that parses.
 */
export function createSnapshotFile(files, name) {
  const paths = [0, 1].map((index) => `${STORES_DIRECTORY}/${name}.${index}.json`);
  let lastSequence = 0;

  return {
    async readSnapshot() {
      const texts = await Promise.all(paths.map((path) => files.readText(path)));
      const snapshots = texts.map(parseSnapshot).filter(Boolean);
      const [newestSnapshot = null] = snapshots.sort((a, b) => b.sequence - a.sequence);
      lastSequence = newestSnapshot?.sequence ?? 0;
      return newestSnapshot;
    },

    async writeSnapshot(fields) {
      const sequence = lastSequence + 1;
      await files.writeText(paths[sequence % 2], JSON.stringify({ sequence, ...fields }));
      lastSequence = sequence;
    },

    /** Deletes the older file first, so that a kill in between cannot restore old data. */
    async deleteSnapshots() {
      await files.deleteFile(paths[(lastSequence + 1) % 2]);
      await files.deleteFile(paths[lastSequence % 2]);
    },
  };
}
