import { router } from 'expo-router';

import { files } from './files';
import { createBrowserFetch, createBrowserNetwork, disconnectWhileOffline } from './network';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { RichTextEditor } from './RichTextEditor';
import { createApiClient } from '../../mobile/src/api/client';
import { createFakeBilling } from '../fakes/billing';
import { createFakeScreenCapture } from '../fakes/screenCapture';

const secureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

async function shareJsonFile(uri) {
  Object.assign(document.createElement('a'), { href: uri, download: 'pastwise-data.json' }).click();
}

export function createBrowserServices() {
  const network = createBrowserNetwork();
  const fetch = createBrowserFetch(network);
  // The end-to-end tests set the address at run time, so that one bundle serves any API port.
  const apiUrl = localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
  return {
    apiUrl,
    billing: createFakeBilling({ apiUrl, files, fetch }),
    createApiClient: (options) => disconnectWhileOffline(createApiClient(options), network),
    createUuid: () => crypto.randomUUID(),
    fetch,
    files,
    network,
    openDeepLink: async (href) => router.push(href),
    openSocket: (url) => new WebSocket(url),
    PdfView,
    pickers,
    RichTextEditor,
    screenCapture: createFakeScreenCapture(),
    secureStore,
    shareJsonFile,
    useKeepAwake: () => {},
  };
}
