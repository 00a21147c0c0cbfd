import { buildUser } from '../../../dev/fakes/fixtures';
import { createUploadTarget } from '../../src/lib/uploads';
import { attachGalleryPhotos, movePhoto, rotatePhoto } from '../../src/operations/attachments';
import { PROCESSING_TIMEOUT_MS, sendUpload } from '../../src/operations/sendUpload';
import { ATTACHMENTS_DIRECTORY, getUploadDraft } from '../../src/operations/uploadDrafts';
import { launchDependencies, rejectWithCode, relaunchDependencies } from '../support/dependencies';
import { stallUpload } from '../support/uploads';

const TARGET = createUploadTarget('material');
const FIELDS = { courseCode: 'CSC 201', type: 'note', sessionYear: '2023/2024' };
const UNREACHABLE_API = { uploadMaterial: rejectWithCode('network_error') };

async function launchWithDraft(api) {
  const dependencies = await launchDependencies({ api, user: buildUser() });
  await attachGalleryPhotos(dependencies, TARGET);
  return dependencies;
}

/** Resolves with the error code, or with undefined after a success. */
function sendDraft(dependencies, overrides) {
  const { signal } = new AbortController();
  const request = { target: TARGET, fields: FIELDS, signal, onProgress: () => {}, ...overrides };
  return sendUpload(dependencies, request).catch((error) => error.code);
}

function getLastRequest({ api }) {
  return api.uploadMaterial.mock.lastCall[0];
}

function listDraftPaths({ services }) {
  return services.files.listPaths().filter((path) => path.startsWith(ATTACHMENTS_DIRECTORY));
}

async function startStalledUpload(overrides) {
  const dependencies = await launchWithDraft({ uploadMaterial: stallUpload });
  const result = sendDraft(dependencies, overrides);
  await jest.advanceTimersByTimeAsync(0);
  return { result, request: getLastRequest(dependencies) };
}

async function failFirstAttempt() {
  const dependencies = await launchWithDraft(UNREACHABLE_API);
  await sendDraft(dependencies);
  return { dependencies, firstKey: getLastRequest(dependencies).idempotencyKey };
}

describe('sendUpload', () => {
  it('sends the photos in their order', async () => {
    const dependencies = await launchWithDraft();
    const { attachments } = getUploadDraft(dependencies, TARGET);

    await sendDraft(dependencies);

    expect(getLastRequest(dependencies).fileParts).toEqual(
      attachments.map(({ path }) => ({ uri: expect.stringContaining(path) })),
    );
  });

  it('deletes the files after a success', async () => {
    const dependencies = await launchWithDraft();

    await sendDraft(dependencies);

    expect(listDraftPaths(dependencies)).toEqual([]);
  });

  it('keeps the files after a failure', async () => {
    const dependencies = await launchWithDraft(UNREACHABLE_API);
    const expectedPaths = listDraftPaths(dependencies);

    await sendDraft(dependencies);

    expect(expectedPaths).not.toEqual([]);
    expect(listDraftPaths(dependencies)).toEqual(expectedPaths);
  });

  it('rejects with attachment_missing when a file is gone', async () => {
    const dependencies = await launchWithDraft();
    await dependencies.services.files.deleteDirectory(ATTACHMENTS_DIRECTORY);

    expect(await sendDraft(dependencies)).toBe('attachment_missing');
  });

  it('rejects with cancelled when its signal is aborted', async () => {
    const controller = new AbortController();
    const { result } = await startStalledUpload({ signal: controller.signal });

    controller.abort();

    expect(await result).toBe('cancelled');
  });
});

describe('the idempotency key', () => {
  it('stays the same for a retry after a restart', async () => {
    const { dependencies, firstKey } = await failFirstAttempt();
    const relaunchedDependencies = await relaunchDependencies(dependencies);

    await sendDraft(relaunchedDependencies);

    expect(firstKey).toEqual(expect.any(String));
    expect(getLastRequest(relaunchedDependencies).idempotencyKey).toBe(firstKey);
  });

  it('changes with a field', async () => {
    const { dependencies, firstKey } = await failFirstAttempt();

    await sendDraft(dependencies, { fields: { ...FIELDS, type: 'test' } });

    expect(getLastRequest(dependencies).idempotencyKey).not.toBe(firstKey);
  });

  it.each([rotatePhoto, movePhoto])('changes after %p', async (editPhoto) => {
    const { dependencies, firstKey } = await failFirstAttempt();
    const [{ id }] = getUploadDraft(dependencies, TARGET).attachments;

    await editPhoto(dependencies, TARGET, { id, toIndex: 1 });
    await sendDraft(dependencies);

    expect(getLastRequest(dependencies).idempotencyKey).not.toBe(firstKey);
  });
});

describe('the upload timeout', () => {
  it('expires after 20 seconds without progress', async () => {
    const { result, request } = await startStalledUpload();

    request.onProgress({ sentBytes: 10, totalBytes: 100 });
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBe('timeout');
  });

  it('restarts on progress', async () => {
    const { request } = await startStalledUpload();

    await jest.advanceTimersByTimeAsync(19_000);
    request.onProgress({ sentBytes: 10, totalBytes: 100 });
    await jest.advanceTimersByTimeAsync(19_000);

    expect(request.signal.aborted).toBe(false);
  });

  it("allows for the server's 60 seconds of processing after the last byte", async () => {
    const { request } = await startStalledUpload();

    request.onProgress({ sentBytes: 100, totalBytes: 100 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(request.signal.aborted).toBe(false);
  });

  it('expires when no response follows the last byte', async () => {
    const { result, request } = await startStalledUpload();

    request.onProgress({ sentBytes: 100, totalBytes: 100 });
    await jest.advanceTimersByTimeAsync(PROCESSING_TIMEOUT_MS);

    expect(await result).toBe('timeout');
  });
});
