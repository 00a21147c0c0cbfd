import { buildErrorResponse, buildResponse } from '../../../dev/fakes/fetch';
import { buildAnswerKey, buildMaterial, buildUsage } from '../../../dev/fakes/fixtures';
import { USAGE_QUERY_KEY } from '../../src/api/queryKeys';
import { downloadDocument, getDownload } from '../../src/operations/downloads';
import { discardDamagedFile } from '../../src/operations/openDocument';
import { rejectWithCode, relaunchDependencies, stallCall } from '../support/dependencies';
import {
  KEY,
  launchWithResponses,
  listDocumentPaths,
  listRequestedFileKeys,
  MATERIAL,
  readDocument,
  SOLUTION,
  startOpen,
} from '../support/documents';

const PREVIEW_FIELDS = { previewKey: 'preview.webp', previewSizeBytes: 4 };
const DOWNLOAD_URI = 'file:///documents/downloads/material/material-1.pdf';

function buildPreviewResponse() {
  return buildResponse({ content: 'RIFF', contentType: 'image/webp' });
}

describe('opening online', () => {
  it('updates the quota from the response', async () => {
    const usage = buildUsage({ remainingOpens: 3 });
    const dependencies = await launchWithResponses([], { api: { recordOpen: async () => usage } });

    await readDocument(dependencies, MATERIAL);

    expect(dependencies.queryClient.getQueryData(USAGE_QUERY_KEY)).toEqual(usage);
  });

  it('requests the grant without waiting for the details', async () => {
    const dependencies = await launchWithResponses([], { api: { getMaterial: stallCall } });

    startOpen(dependencies, MATERIAL);
    await jest.advanceTimersByTimeAsync(0);

    expect(dependencies.api.recordOpen).toHaveBeenCalledWith(MATERIAL.id);
  });

  it.each([SOLUTION, KEY])('spends no quota on a $kind', async (document) => {
    const dependencies = await launchWithResponses();

    await readDocument(dependencies, document);

    expect(dependencies.api.recordOpen).not.toHaveBeenCalled();
  });

  it.each(['open_limit_reached', 'network_error'])(
    'rejects even a cached material with %s',
    async (code) => {
      const dependencies = await launchWithResponses();
      await readDocument(dependencies, MATERIAL);
      dependencies.api.recordOpen.mockImplementation(rejectWithCode(code));

      await expect(readDocument(dependencies, MATERIAL)).rejects.toMatchObject({ code });
    },
  );
});

describe('opening a download', () => {
  async function launchWithDownload(api) {
    const dependencies = await launchWithResponses();
    await downloadDocument(dependencies, MATERIAL);
    return relaunchDependencies(dependencies, { api });
  }

  async function launchWithMissingFile() {
    const dependencies = await launchWithDownload();
    await dependencies.services.files.deleteDirectory('documents/downloads');
    return dependencies;
  }

  it('is rejected at the daily limit', async () => {
    const dependencies = await launchWithDownload({
      recordOpen: rejectWithCode('open_limit_reached', 429),
    });

    await expect(readDocument(dependencies, MATERIAL)).rejects.toMatchObject({ status: 429 });
  });

  it('is not counted offline', async () => {
    const dependencies = await launchWithDownload();
    dependencies.services.network.setIsOnline(false);

    expect(await readDocument(dependencies, MATERIAL)).toBe(DOWNLOAD_URI);

    expect(dependencies.api.recordOpen).not.toHaveBeenCalled();
  });

  it('waits at most 1 s for the server', async () => {
    const dependencies = await launchWithDownload({ recordOpen: stallCall });
    const onOpen = jest.fn();

    readDocument(dependencies, MATERIAL).then(onOpen);
    await jest.advanceTimersByTimeAsync(1000);

    expect(onOpen).toHaveBeenCalledWith(DOWNLOAD_URI);
  });

  it.each([
    ['a takedown', { recordOpen: rejectWithCode('material_not_found', 404) }],
    ['a change of fileKey', { getMaterial: async () => buildMaterial({ fileKey: 'small.pdf' }) }],
  ])('succeeds after %s', async (_, api) => {
    const dependencies = await launchWithDownload(api);

    expect(await readDocument(dependencies, MATERIAL)).toBe(DOWNLOAD_URI);
  });

  it('reads online when its file is missing', async () => {
    const dependencies = await launchWithMissingFile();

    expect(await readDocument(dependencies, MATERIAL)).toBe('file:///cache/reads/material-1.pdf');
  });

  it('removes the record of a missing file', async () => {
    const dependencies = await launchWithMissingFile();

    await readDocument(dependencies, MATERIAL);

    expect(getDownload(dependencies, MATERIAL)).toBeUndefined();
  });

  it('reports a missing file offline', async () => {
    const dependencies = await launchWithMissingFile();
    dependencies.services.network.setIsOnline(false);

    await expect(readDocument(dependencies, MATERIAL)).rejects.toMatchObject({
      code: 'download_missing',
    });
  });

  it('keeps a file that failed to display when the server no longer has it', async () => {
    const dependencies = await launchWithDownload({
      getMaterial: rejectWithCode('material_not_found', 404),
    });

    await discardDamagedFile(dependencies, MATERIAL);

    expect(listDocumentPaths(dependencies)).toHaveLength(1);
  });
});

describe('the preview', () => {
  function launchWithPreview(responses, fields) {
    const getMaterial = async () => buildMaterial({ ...PREVIEW_FIELDS, ...fields });
    return launchWithResponses(responses, { api: { getMaterial } });
  }

  it('is delivered before any other file is requested', async () => {
    const dependencies = await launchWithPreview([buildPreviewResponse()], {
      thumbnailKey: 'thumbnail.webp',
    });
    const onPreview = jest.fn(() => listRequestedFileKeys(dependencies));

    await readDocument(dependencies, MATERIAL, { onPreview });

    expect(onPreview).toHaveBeenCalledWith(expect.stringMatching(/^file:.*preview\.webp$/));
    expect(onPreview).toHaveReturnedWith(['preview.webp']);
  });

  it.each([
    ['the PDF is about as small', { previewSizeBytes: MATERIAL.sizeBytes / 2 }, 1],
    ['the reader opens at a later page', {}, 3],
  ])('is skipped when %s', async (_, fields, page) => {
    const dependencies = await launchWithPreview([], fields);

    await readDocument(dependencies, MATERIAL, { page });

    expect(listRequestedFileKeys(dependencies)).toEqual([MATERIAL.fileKey]);
  });

  it('is skipped when the PDF is cached', async () => {
    const dependencies = await launchWithPreview([buildPreviewResponse()]);
    await readDocument(dependencies, MATERIAL);

    await readDocument(dependencies, MATERIAL);

    expect(listRequestedFileKeys(dependencies)).toEqual(['preview.webp', MATERIAL.fileKey]);
  });

  it('does not stop the PDF when it fails', async () => {
    const dependencies = await launchWithPreview([buildErrorResponse('storage_unavailable', 503)]);

    expect(await readDocument(dependencies, MATERIAL)).toContain(MATERIAL.fileKey);
  });
});

describe('a streamed key', () => {
  async function openKey() {
    const getAnswerKey = async () => buildAnswerKey(PREVIEW_FIELDS);
    const dependencies = await launchWithResponses([buildPreviewResponse()], {
      api: { getAnswerKey },
    });
    const { filePromise, closeDocument } = startOpen(dependencies, KEY);
    await filePromise;
    expect(listDocumentPaths(dependencies)).toHaveLength(2);
    return { dependencies, closeDocument };
  }

  it('is deleted, with its preview, when its pane closes', async () => {
    const { dependencies, closeDocument } = await openKey();

    await closeDocument();

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('is deleted at the launch after a kill', async () => {
    const { dependencies } = await openKey();

    await relaunchDependencies(dependencies);

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });
});
