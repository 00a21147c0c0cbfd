import { launchDependencies } from './dependencies';
import { createFakeFetch } from '../../../dev/fakes/fetch';
import { buildAnswerKey, buildMaterial, buildSolution } from '../../../dev/fakes/fixtures';
import { openDocument } from '../../src/operations/openDocument';

export const MATERIAL = { ...buildMaterial(), kind: 'material' };
export const SOLUTION = { ...buildSolution(), kind: 'solution' };
export const KEY = { ...buildAnswerKey(), kind: 'key' };

/** Launches with a `fetch` that answers with `responses` in order, and then with a whole file. */
export function launchWithResponses(responses = [], { services, ...options } = {}) {
  const fetch = jest.fn(createFakeFetch());
  responses.forEach((response) => fetch.mockResolvedValueOnce(response));
  return launchDependencies({ ...options, services: { ...services, fetch } });
}

export function listRequestedFileKeys({ services }) {
  return services.fetch.mock.calls.map(([url]) => url.split('/').pop());
}

/** Lists every file on the device except those of the stores. */
export function listDocumentPaths({ services }) {
  return services.files.listPaths().filter((path) => !path.endsWith('.json'));
}

/** Advances the fake clock past every backoff and timeout, and settles like `promise`. */
export async function runToCompletion(promise) {
  await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(120_000)]);
  return promise;
}

export function startOpen(dependencies, document, options) {
  return openDocument(dependencies, document, { page: 1, onPreview: () => {}, ...options });
}

/** Opens and closes `document`, and resolves with the URI of its PDF. */
export async function readDocument(dependencies, document, options) {
  const { filePromise, closeDocument } = startOpen(dependencies, document, options);
  const { uri } = await filePromise;
  await closeDocument();
  return uri;
}
