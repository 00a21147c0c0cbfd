import { buildErrorResponse, buildFileContent, buildResponse } from '../../../dev/fakes/fetch';
import { transferFile } from '../../src/operations/transferFile';
import {
  launchWithResponses,
  listDocumentPaths,
  MATERIAL,
  runToCompletion,
} from '../support/documents';

const PATH = 'documents/paper.pdf';
const CONTENT = buildFileContent();

function buildPartialResponse(start, end, ending) {
  return buildResponse({ content: CONTENT.slice(start, end), status: start ? 206 : 200, ending });
}

function runTransfer(dependencies) {
  return runToCompletion(transferFile(dependencies, MATERIAL, PATH));
}

async function startStalledTransfer(options) {
  const dependencies = await launchWithResponses([buildPartialResponse(0, 512, 'stall')]);
  const transfer = transferFile(dependencies, MATERIAL, PATH, options);
  await jest.advanceTimersByTimeAsync(0);
  return { dependencies, transfer };
}

async function cancelStalledTransfer() {
  const controller = new AbortController();
  const { dependencies, transfer } = await startStalledTransfer({ signal: controller.signal });
  controller.abort();
  await expect(transfer).rejects.toMatchObject({ code: 'cancelled' });
  return dependencies;
}

describe('transferFile', () => {
  it('leaves only the complete file', async () => {
    const dependencies = await launchWithResponses();

    await runTransfer(dependencies);

    expect(listDocumentPaths(dependencies)).toEqual([PATH]);
  });

  it('reports the progress of an incomplete body', async () => {
    const { dependencies } = await startStalledTransfer();

    expect(dependencies.stores.transfers.getState().percentsByFileKey[MATERIAL.fileKey]).toBe(25);
  });

  it('writes an incomplete body only to a temporary file', async () => {
    const { dependencies } = await startStalledTransfer();

    expect(listDocumentPaths(dependencies)).toEqual([expect.stringContaining('cache/temporary/')]);
  });

  it.each(['reset', 'close', 'stall'])('resumes by Range after an early %s', async (ending) => {
    const dependencies = await launchWithResponses([
      buildPartialResponse(0, 500, ending),
      buildPartialResponse(500),
    ]);

    await runTransfer(dependencies);

    expect(dependencies.services.fetch.mock.calls[1][1].headers.Range).toBe('bytes=500-');
    expect(await dependencies.services.files.readText(PATH)).toBe(CONTENT);
  });

  it('restarts at offset 0 when the server ignores Range', async () => {
    const dependencies = await launchWithResponses([buildPartialResponse(0, 500, 'reset')]);

    await runTransfer(dependencies);

    expect(await dependencies.services.files.readText(PATH)).toBe(CONTENT);
  });

  it('keeps retrying for as long as each attempt makes progress', async () => {
    const responses = Array.from({ length: 8 }, (_, index) =>
      buildPartialResponse(index * 256, (index + 1) * 256, 'reset'),
    );
    const dependencies = await launchWithResponses(responses);

    await runTransfer(dependencies);

    expect(await dependencies.services.files.readText(PATH)).toBe(CONTENT);
  });

  it('doubles the delay between attempts', async () => {
    const dependencies = await launchWithResponses();
    const startTime = Date.now();
    const attemptTimes = [];
    dependencies.services.fetch.mockImplementation(async () => {
      attemptTimes.push(Date.now() - startTime);
      return buildErrorResponse('storage_unavailable', 503);
    });

    await expect(runTransfer(dependencies)).rejects.toMatchObject({ status: 503 });

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000]);
  });

  it('deletes the partial file after the final failure', async () => {
    const dependencies = await launchWithResponses([buildPartialResponse(0, 500, 'reset')]);
    dependencies.services.fetch.mockRejectedValue(new TypeError('fetch failed'));

    await expect(runTransfer(dependencies)).rejects.toMatchObject({ code: 'network_error' });

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('times out after 20 s without progress', async () => {
    const dependencies = await launchWithResponses([buildPartialResponse(0, 0, 'stall')]);
    const onError = jest.fn();

    transferFile(dependencies, MATERIAL, PATH).catch(onError);
    await jest.advanceTimersByTimeAsync(19_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('does not time out while a slow body keeps arriving', async () => {
    const read = () =>
      new Promise((resolve) => setTimeout(resolve, 15_000, { value: new Uint8Array(512) }));
    const dependencies = await launchWithResponses([
      { ...buildResponse(), body: { getReader: () => ({ read }) } },
    ]);

    await runTransfer(dependencies);

    expect(dependencies.services.fetch).toHaveBeenCalledTimes(1);
  });

  it('aborts the request when cancelled', async () => {
    const { services } = await cancelStalledTransfer();

    expect(services.fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it('leaves no file when cancelled', async () => {
    expect(listDocumentPaths(await cancelStalledTransfer())).toEqual([]);
  });

  it("never stores a carrier's HTML page, even one of the expected size", async () => {
    const dependencies = await launchWithResponses();
    dependencies.services.fetch.mockImplementation(async () =>
      buildResponse({ contentType: 'text/html' }),
    );

    await expect(runTransfer(dependencies)).rejects.toMatchObject({ code: 'network_error' });

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it.each([
    ['file_not_found', buildErrorResponse('file_not_found', 404)],
    ['file_damaged', buildResponse({ content: `${CONTENT}0` })],
  ])('fails with %s without a retry or a file', async (code, response) => {
    const dependencies = await launchWithResponses([response]);

    await expect(runTransfer(dependencies)).rejects.toMatchObject({ code });

    expect(listDocumentPaths(dependencies)).toEqual([]);
  });

  it('reports a failed write as not_enough_space', async () => {
    const dependencies = await launchWithResponses();
    jest.spyOn(dependencies.services.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await expect(runTransfer(dependencies)).rejects.toMatchObject({ code: 'not_enough_space' });
  });

  it('has the API client check the token after a 401', async () => {
    const dependencies = await launchWithResponses([buildErrorResponse('invalid_token', 401)]);

    await expect(runTransfer(dependencies)).rejects.toMatchObject({ code: 'invalid_token' });

    expect(dependencies.api.getUsage).toHaveBeenCalledTimes(1);
  });
});
