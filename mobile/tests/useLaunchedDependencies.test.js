import { renderHook, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createTemporaryPath } from '../src/operations/documentFiles';
import { useLaunchedDependencies } from '../src/useLaunchedDependencies';

async function mountAndUnmountRoot(services) {
  const { result, unmount } = renderHook(() => useLaunchedDependencies(services));
  await waitFor(() => expect(result.current).not.toBeNull());
  unmount();
  return result.current;
}

describe('a root that Android mounts again', () => {
  it('receives the same stores', async () => {
    const services = createFakeServices();
    const { stores } = await mountAndUnmountRoot(services);

    const dependencies = await mountAndUnmountRoot(services);

    expect(dependencies.stores).toBe(stores);
  });

  it('keeps the partial file of a running download', async () => {
    const services = createFakeServices();
    const partialPath = createTemporaryPath(await mountAndUnmountRoot(services));
    await services.files.writeText(partialPath, '%PDF');

    await mountAndUnmountRoot(services);

    expect(await services.files.readText(partialPath)).toBe('%PDF');
  });
});
