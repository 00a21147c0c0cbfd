import { buildResponse } from '../../../dev/fakes/fetch';
import { buildMaterial } from '../../../dev/fakes/fixtures';
import { downloadDocument } from '../../src/operations/downloads';
import { MAX_READ_CACHE_BYTES, reserveCacheEntry } from '../../src/operations/readCache';
import {
  launchWithResponses,
  listDocumentPaths,
  listRequestedFileKeys,
  MATERIAL,
  readDocument,
  runToCompletion,
  startOpen,
} from '../support/documents';

describe('the read cache', () => {
  it('copies a cached file into a download without a second transfer', async () => {
    const dependencies = await launchWithResponses();
    await readDocument(dependencies, MATERIAL);

    await downloadDocument(dependencies, MATERIAL);

    expect(listRequestedFileKeys(dependencies)).toEqual([MATERIAL.fileKey]);
    expect(listDocumentPaths(dependencies)).toEqual([
      'cache/reads/material-1.pdf',
      'documents/downloads/material/material-1.pdf',
    ]);
  });

  it('shares one transfer between two panes and a download', async () => {
    const dependencies = await launchWithResponses();
    dependencies.services.fetch.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 400, buildResponse())),
    );

    await runToCompletion(
      Promise.all([
        readDocument(dependencies, MATERIAL),
        readDocument(dependencies, MATERIAL),
        downloadDocument(dependencies, MATERIAL),
      ]),
    );

    expect(listRequestedFileKeys(dependencies)).toEqual([MATERIAL.fileKey]);
  });

  it('continues a shared transfer for the download after the reader closes', async () => {
    const dependencies = await launchWithResponses([
      buildResponse({ content: '0', ending: 'reset' }),
    ]);
    const { closeDocument } = startOpen(dependencies, MATERIAL);
    const download = downloadDocument(dependencies, MATERIAL);
    await jest.advanceTimersByTimeAsync(0);

    await closeDocument();

    expect(await runToCompletion(download)).toBe(true);
  });

  it('evicts the least recently read file over its limit', async () => {
    const dependencies = await launchWithResponses();
    for (const id of ['a', 'b', 'c', 'a']) {
      await readDocument(dependencies, { kind: 'material', id });
    }

    const sizeBytes = MAX_READ_CACHE_BYTES - 2 * MATERIAL.sizeBytes;
    await reserveCacheEntry(dependencies, { fileKey: 'large.pdf', sizeBytes });

    expect(listDocumentPaths(dependencies)).toEqual(['cache/reads/a.pdf', 'cache/reads/c.pdf']);
  });

  it('keeps no unapproved material', async () => {
    const getMaterial = async () => buildMaterial({ status: 'pending' });
    const dependencies = await launchWithResponses([], { api: { getMaterial } });

    await readDocument(dependencies, MATERIAL);

    expect(listDocumentPaths(dependencies)).toEqual([]);
    expect(dependencies.stores.documents.getState().documentsByKey).toEqual({});
  });
});
