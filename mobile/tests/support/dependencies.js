import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createDependencies } from '../../src/createDependencies';
import { AppError } from '../../src/lib/errors';
import { launchApp } from '../../src/operations/launch';
import { signIn } from '../../src/operations/session';
import { listPersistedStores } from '../../src/stores/createStores';

/**
 * Launches the app's dependencies on fakes, with every API method a `jest.fn`.
 * `api` and `services` hold overrides, and `user` is signed in.
 */
export async function launchDependencies({ api = {}, services, user } = {}) {
  const dependencies = createDependencies(createFakeServices(services));
  const userEndpoints = user && { getProfile: async () => user };
  for (const [name, method] of Object.entries({ ...dependencies.api, ...userEndpoints, ...api })) {
    dependencies.api[name] = jest.fn(method);
  }
  await launchApp(dependencies);
  if (user) {
    await signInAsUser(dependencies, user);
  }
  return dependencies;
}

export async function signInAsUser(dependencies, user) {
  dependencies.api.verifySignInCode.mockResolvedValueOnce({ token: `token-${user.id}`, user });
  await signIn(dependencies, { email: user.email, code: '123456' });
}

/** Launches again on the same device, after pending saves finish. */
export async function relaunchDependencies({ services, stores }, options) {
  await Promise.allSettled(listPersistedStores(stores).map((store) => store.flushStore()));
  return launchDependencies({ ...options, services });
}

/** Returns an API method that fails with `code`. Omit `status` for a connection error. */
export function rejectWithCode(code, status) {
  return async () => {
    throw new AppError(code, `test failure ${code}`, { status });
  };
}

/** A replacement for any async method. Its promise never settles. */
export function stallCall() {
  return new Promise(() => {});
}

/** Makes the next call of `mockMethod` wait, and returns the function that resolves it. */
export function deferResponse(mockMethod) {
  let resolveResponse;
  mockMethod.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveResponse = resolve;
    }),
  );
  return resolveResponse;
}

/** Makes every write fail as on a full disk. `mockRestore()` on the result ends that. */
export function failWrites({ services }) {
  return jest.spyOn(services.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));
}

/** Makes every read of the files of `storeName` fail. */
export function failStoreReads({ services: { files } }, storeName) {
  const { readText } = files;
  files.readText = (path) =>
    path.includes(storeName) ? Promise.reject(new Error('EIO')) : readText(path);
}
