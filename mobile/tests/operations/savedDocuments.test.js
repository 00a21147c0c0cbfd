import { buildCourse, buildSolution } from '../../../dev/fakes/fixtures';
import { addToCollection, createCollection } from '../../src/operations/collections';
import { THUMBNAILS_DIRECTORY } from '../../src/operations/documentFiles';
import { downloadDocument } from '../../src/operations/downloads';
import { pinCourse } from '../../src/operations/pinCourse';
import { saveDocument } from '../../src/operations/savedDocuments';
import { failStoreReads, launchDependencies, relaunchDependencies } from '../support/dependencies';
import { listDocumentPaths, MATERIAL } from '../support/documents';
import { buildNote, putNotes } from '../support/notes';

const DOCUMENT = { ...MATERIAL, thumbnailKey: 'material-1.webp' };
const DOCUMENT_KEY = 'material:material-1';

async function launchWithDocument(fields) {
  const dependencies = await launchDependencies({ api: { getMaterial: async () => DOCUMENT } });
  saveDocument(dependencies, { ...DOCUMENT, ...fields });
  await jest.advanceTimersByTimeAsync(0);
  return dependencies;
}

function getSavedDocument({ stores }) {
  return stores.documents.getState().documentsByKey[DOCUMENT_KEY];
}

/** Reads `DOCUMENT`, and then `laterReadCount` other materials. */
function recordReads({ stores }, laterReadCount) {
  const { saveProgress } = stores.progress.getState();
  saveProgress(DOCUMENT, 3);
  jest.advanceTimersByTime(1);
  for (let index = 0; index < laterReadCount; index += 1) {
    saveProgress({ kind: 'material', id: `other-${index}` }, 1);
  }
}

const REFERENCE_CASES = [
  ['recent read', (dependencies) => recordReads(dependencies, 49)],
  ['download', (dependencies) => downloadDocument(dependencies, DOCUMENT)],
  ['bookmark', ({ stores }) => stores.bookmarks.getState().saveBookmark(DOCUMENT, 2)],
  ['note', (dependencies) => putNotes(dependencies, [buildNote({ documentKey: DOCUMENT_KEY })])],
  [
    'collection',
    (dependencies) =>
      addToCollection(dependencies, createCollection(dependencies, 'Exams'), DOCUMENT),
  ],
];

describe('saveDocument', () => {
  it('stores no thumbnail of a pending upload', async () => {
    expect(listDocumentPaths(await launchWithDocument({ status: 'pending' }))).toEqual([]);
  });

  it('keeps the saved thumbnail of a material that is taken down', async () => {
    const dependencies = await launchWithDocument();

    saveDocument(dependencies, { ...DOCUMENT, status: 'rejected' });

    expect(getSavedDocument(dependencies).thumbnailKey).toBe(DOCUMENT.thumbnailKey);
  });

  it('stores no reason for a rejection', async () => {
    const dependencies = await launchWithDocument({ status: 'rejected', rejectReason: 'Blurred' });

    expect(getSavedDocument(dependencies)).not.toHaveProperty('rejectReason');
  });

  it("stores only a material's approved solutions", async () => {
    const solutions = [buildSolution(), buildSolution({ id: 'solution-2', status: 'pending' })];

    const dependencies = await launchWithDocument({ solutions });

    expect(getSavedDocument(dependencies).solutions).toEqual([buildSolution()]);
  });
});

describe('launch', () => {
  it('removes the details and thumbnail of a document outside the last 50 reads', async () => {
    const firstLaunch = await launchWithDocument();
    recordReads(firstLaunch, 50);

    const dependencies = await relaunchDependencies(firstLaunch);

    expect(getSavedDocument(dependencies)).toBeUndefined();
    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it.each(REFERENCE_CASES)('keeps the details that a %s refers to', async (_name, addReference) => {
    const firstLaunch = await launchWithDocument();
    await addReference(firstLaunch);

    expect(getSavedDocument(await relaunchDependencies(firstLaunch))).toBeDefined();
  });

  it.each([
    ...REFERENCE_CASES,
    [
      'pinned course',
      (dependencies) => pinCourse(dependencies, buildCourse({ materials: [DOCUMENT] })),
    ],
  ])('keeps the thumbnail that a %s refers to', async (_name, addReference) => {
    const firstLaunch = await launchWithDocument();
    await addReference(firstLaunch);

    const dependencies = await relaunchDependencies(firstLaunch);

    expect(listDocumentPaths(dependencies)).toContain(`${THUMBNAILS_DIRECTORY}/material-1.webp`);
  });

  it.each(['bookmarks', 'collections', 'downloads', 'notes', 'pinnedCourses', 'progress'])(
    'keeps the details when the %s store is unreadable',
    async (name) => {
      const firstLaunch = await launchWithDocument();
      failStoreReads(firstLaunch, name);

      expect(getSavedDocument(await relaunchDependencies(firstLaunch))).toBeDefined();
    },
  );
});
