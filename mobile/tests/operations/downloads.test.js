import { buildErrorResponse, buildResponse } from '../../../dev/fakes/fetch';
import { createFakeFiles } from '../../../dev/fakes/files';
import { buildAnswerKey, buildMaterial, buildUsage } from '../../../dev/fakes/fixtures';
import { USAGE_QUERY_KEY } from '../../src/api/queryKeys';
import { getDocumentKey } from '../../src/lib/documents';
import {
  cancelDownload,
  downloadDocument,
  downloadDocuments,
  getDownload,
  removeDownload,
  removeKeyDownloads,
} from '../../src/operations/downloads';
import { eraseDeviceData } from '../../src/operations/session';
import { rejectWithCode, relaunchDependencies } from '../support/dependencies';
import {
  KEY,
  launchWithResponses,
  listDocumentPaths,
  listRequestedFileKeys,
  MATERIAL,
  SOLUTION,
} from '../support/documents';
import { getLibraryState, launchWithLibrary } from '../support/library';

const MATERIAL_KEY = getDocumentKey(MATERIAL);
const MATERIAL_PATH = 'documents/downloads/material/material-1.pdf';

function getTasks({ stores }) {
  return stores.transfers.getState().tasksByKey;
}

async function startStalledDownload(document) {
  const dependencies = await launchWithResponses([
    buildResponse({ content: '%PDF', ending: 'stall' }),
  ]);
  downloadDocument(dependencies, document);
  await jest.advanceTimersByTimeAsync(0);
  return dependencies;
}

describe('downloadDocument', () => {
  it('stores the file and its details across a relaunch', async () => {
    const dependencies = await launchWithResponses();

    await downloadDocument(dependencies, MATERIAL);
    const relaunched = await relaunchDependencies(dependencies);

    expect(listDocumentPaths(relaunched)).toEqual([MATERIAL_PATH]);
    expect(getDownload(relaunched, MATERIAL).localPath).toBe(MATERIAL_PATH);
    expect(relaunched.stores.documents.getState().documentsByKey[MATERIAL_KEY]).toEqual(MATERIAL);
  });

  it('stores the thumbnail', async () => {
    const getMaterial = async () => buildMaterial({ thumbnailKey: 'thumbnail.webp' });
    const dependencies = await launchWithResponses([], { api: { getMaterial } });

    await downloadDocument(dependencies, MATERIAL);
    await jest.advanceTimersByTimeAsync(0);

    const path = dependencies.stores.thumbnails.getState().pathsByThumbnailKey['thumbnail.webp'];
    expect(listDocumentPaths(dependencies)).toEqual([MATERIAL_PATH, path]);
  });

  it('updates the quota from the response', async () => {
    const usage = buildUsage({ remainingDownloads: 1 });
    const dependencies = await launchWithResponses([], {
      api: { recordDownload: async () => usage },
    });

    await downloadDocument(dependencies, MATERIAL);

    expect(dependencies.queryClient.getQueryData(USAGE_QUERY_KEY)).toEqual(usage);
  });

  it.each([SOLUTION, KEY])('spends no quota on a $kind', async (document) => {
    const dependencies = await launchWithResponses();

    expect(await downloadDocument(dependencies, document)).toBe(true);

    expect(dependencies.api.recordDownload).not.toHaveBeenCalled();
  });

  it('fails before spending quota with less than twice the size free', async () => {
    const files = createFakeFiles({ freeBytes: 2 * MATERIAL.sizeBytes - 1 });
    const dependencies = await launchWithResponses([], { services: { files } });

    await downloadDocument(dependencies, MATERIAL);

    expect(getTasks(dependencies)[MATERIAL_KEY].error.code).toBe('not_enough_space');
    expect(dependencies.api.recordDownload).not.toHaveBeenCalled();
  });

  it('succeeds with exactly twice the size free', async () => {
    const files = createFakeFiles({ freeBytes: 2 * MATERIAL.sizeBytes });
    const dependencies = await launchWithResponses([], { services: { files } });

    expect(await downloadDocument(dependencies, MATERIAL)).toBe(true);
  });

  it('leaves no file when the move out of the cache fails', async () => {
    const dependencies = await launchWithResponses();
    const { files } = dependencies.services;
    const { moveFile } = files;
    files.moveFile = jest
      .fn()
      .mockImplementationOnce(moveFile)
      .mockRejectedValue(new Error('ENOSPC'));

    await downloadDocument(dependencies, MATERIAL);

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('ignores a second call while the first one runs', async () => {
    const dependencies = await launchWithResponses();

    await Promise.all([downloadDocument(dependencies, KEY), downloadDocument(dependencies, KEY)]);

    expect(listRequestedFileKeys(dependencies)).toEqual([KEY.fileKey]);
  });

  it('fetches the current file when the given details are outdated', async () => {
    const dependencies = await launchWithResponses();

    await downloadDocument(dependencies, { ...MATERIAL, fileKey: 'uncompressed.pdf' });

    expect(listRequestedFileKeys(dependencies)).toEqual([MATERIAL.fileKey]);
  });

  it('replaces a download whose fileKey changed', async () => {
    const dependencies = await launchWithResponses();
    await downloadDocument(dependencies, KEY);
    dependencies.api.getAnswerKey.mockResolvedValue(buildAnswerKey({ fileKey: 'corrected.pdf' }));

    await downloadDocument(dependencies, KEY);

    expect(listDocumentPaths(dependencies)).toEqual(['documents/downloads/key/corrected.pdf']);
  });

  it('keeps the earlier download when its replacement fails', async () => {
    const dependencies = await launchWithResponses([
      buildResponse(),
      buildErrorResponse('file_not_found', 404),
    ]);
    await downloadDocument(dependencies, KEY);
    dependencies.api.getAnswerKey.mockResolvedValue(buildAnswerKey({ fileKey: 'corrected.pdf' }));

    await downloadDocument(dependencies, KEY);

    expect(listDocumentPaths(dependencies)).toEqual(['documents/downloads/key/key-1.pdf']);
  });
});

describe('downloadDocuments', () => {
  const documents = ['a', 'b', 'c'].map((id) => ({ ...buildMaterial({ id }), kind: 'material' }));

  it('skips a downloaded document', async () => {
    const dependencies = await launchWithResponses();
    await downloadDocument(dependencies, documents[1]);

    await downloadDocuments(dependencies, documents);

    expect(dependencies.api.recordDownload.mock.calls.flat()).toEqual(['b', 'a', 'c']);
  });

  it('stops at the daily limit', async () => {
    const dependencies = await launchWithResponses();
    dependencies.api.recordDownload
      .mockResolvedValueOnce(buildUsage())
      .mockImplementationOnce(rejectWithCode('download_limit_reached', 429));

    expect(await downloadDocuments(dependencies, documents)).toBe(documents[1]);

    expect(listRequestedFileKeys(dependencies)).toEqual(['a.pdf']);
  });
});

describe('removal', () => {
  it.each([
    ['cancelDownload', MATERIAL, cancelDownload],
    ['removeKeyDownloads', KEY, removeKeyDownloads],
    ['eraseDeviceData', MATERIAL, eraseDeviceData],
  ])('%s stops a running download and leaves no file', async (_, document, stopDownload) => {
    const dependencies = await startStalledDownload(document);

    await stopDownload(dependencies, document);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getTasks(dependencies)).toEqual({});
    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('removeDownload deletes the file', async () => {
    const dependencies = await launchWithResponses();
    await downloadDocuments(dependencies, [MATERIAL, SOLUTION]);

    await removeDownload(dependencies, SOLUTION);

    expect(listDocumentPaths(dependencies)).toEqual([MATERIAL_PATH]);
  });

  it('removeDownload keeps the rest of the library', async () => {
    const dependencies = await launchWithLibrary();
    const initialState = getLibraryState(dependencies);

    await removeDownload(dependencies, MATERIAL);

    expect(getLibraryState(await relaunchDependencies(dependencies))).toEqual({
      ...initialState,
      downloads: {},
      paths: initialState.paths.filter((path) => path !== MATERIAL_PATH),
    });
  });

  it('removeKeyDownloads keeps materials', async () => {
    const dependencies = await launchWithResponses();
    await downloadDocuments(dependencies, [MATERIAL, KEY]);

    await removeKeyDownloads(dependencies);

    expect(listDocumentPaths(dependencies)).toEqual([MATERIAL_PATH]);
  });
});
