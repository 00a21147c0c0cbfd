import { Paths } from 'expo-file-system';

import { files } from '../../src/services/files';

afterEach(async () => {
  await files.deleteDirectory('cache/test');
  await files.deleteDirectory('documents/test');
});

describe('files', () => {
  it.each([
    ['documents', Paths.document],
    ['cache', Paths.cache],
  ])('resolves a path under the %s directory', async (rootName, directory) => {
    expect(await files.getUri(`${rootName}/test/a.pdf`)).toBe(Paths.join(directory, 'test/a.pdf'));
  });

  it('reports a missing file as null', async () => {
    expect(await files.readText('cache/test/missing')).toBeNull();
    expect(await files.getSize('cache/test/missing')).toBeNull();
  });

  it('appends bytes, creating the file and its directories', async () => {
    await files.appendBytes('cache/test/nested/a', Uint8Array.of(37, 80));
    await files.appendBytes('cache/test/nested/a', Uint8Array.of(68, 70));

    expect(await files.readText('cache/test/nested/a')).toBe('%PDF');
    expect(await files.getSize('cache/test/nested/a')).toBe(4);
  });

  it('moves a file over an existing one', async () => {
    await files.writeText('cache/test/a', 'new');
    await files.writeText('documents/test/a', 'old');

    await files.moveFile('cache/test/a', 'documents/test/a');

    expect(await files.readText('documents/test/a')).toBe('new');
    expect(await files.readText('cache/test/a')).toBeNull();
  });

  it('imports a file and keeps its source', async () => {
    await files.writeText('cache/test/a', 'content');

    await files.importFile(await files.getUri('cache/test/a'), 'documents/test/nested/a');

    expect(await files.readText('documents/test/nested/a')).toBe('content');
    expect(await files.readText('cache/test/a')).toBe('content');
  });

  it('deletes a directory with its files', async () => {
    await files.writeText('cache/test/nested/a', 'content');

    await files.deleteDirectory('cache/test');

    expect(await files.readText('cache/test/nested/a')).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile('cache/test/missing')).resolves.toBeUndefined();
  });
});
