import { createFakeApiClient } from './api';
import { createFakeBilling } from './billing';
import { createFakeFetch } from './fetch';
import { createFakeFiles } from './files';
import { createFakeNetwork } from './network';
import { FakePdfView } from './PdfView';
import { createFakePickers } from './pickers';
import { FakeRichTextEditor } from './RichTextEditor';
import { createFakeScreenCapture } from './screenCapture';
import { createFakeSecureStore } from './secureStore';
import { createFakeSocketOpener } from './socket';

/** Every service in memory, for Jest. Reusing the result for a second launch is a restart. */
export function createFakeServices(overrides) {
  const apiUrl = 'https://api.pastwise.example';
  const files = overrides?.files ?? createFakeFiles();
  let uuidCount = 0;
  return {
    apiUrl,
    billing: createFakeBilling({ apiUrl, files }),
    createApiClient: createFakeApiClient,
    createUuid: () => `uuid-${++uuidCount}`,
    fetch: createFakeFetch(),
    files,
    network: createFakeNetwork(),
    openDeepLink: async () => {},
    openSocket: createFakeSocketOpener(),
    PdfView: FakePdfView,
    pickers: createFakePickers({ files }),
    RichTextEditor: FakeRichTextEditor,
    screenCapture: createFakeScreenCapture(),
    secureStore: createFakeSecureStore(),
    shareJsonFile: async () => {},
    useKeepAwake: () => {},
    ...overrides,
  };
}
