import { buildMaterial } from './fixtures';

/** Returns text in which the digit at each offset differs from its neighbours. */
export function buildFileContent(sizeBytes = buildMaterial().sizeBytes) {
  return Array.from({ length: sizeBytes }, (_, offset) => offset % 7).join('');
}

const READ_BY_ENDING = {
  close: async () => ({ done: true }),
  reset: () => Promise.reject(new TypeError('connection reset')),
  stall: () => new Promise(() => {}),
};

/** A streamed response. `ending` follows `content`, and is `close`, `reset` or `stall`. */
export function buildResponse({
  content = buildFileContent(),
  status = 200,
  contentType = 'application/pdf',
  ending = 'close',
} = {}) {
  const chunks = content ? [Uint8Array.from(content, (character) => character.charCodeAt(0))] : [];
  const read = async () =>
    chunks.length > 0 ? { done: false, value: chunks.shift() } : READ_BY_ENDING[ending]();
  return {
    ok: status < 300,
    status,
    headers: new Map([['Content-Type', contentType]]),
    body: { getReader: () => ({ read }) },
    json: async () => JSON.parse(content),
  };
}

export function buildErrorResponse(code, status) {
  const content = JSON.stringify({ code, message: `test failure ${code}` });
  return buildResponse({ content, status, contentType: 'application/json' });
}

/** Answers every request with a file of the fixtures' size. */
export function createFakeFetch() {
  return async () => buildResponse();
}
