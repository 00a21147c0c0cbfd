import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';

import { unavailableBilling } from './billing';
import { openDeepLink } from './deepLinks';
import { files } from './files';
import { createNetwork } from './network';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { RichTextEditor } from './RichTextEditor';
import { screenCapture } from './screenCapture';
import { secureStore } from './secureStore';
import { shareJsonFile } from './sharing';
import { createApiClient } from '../api/client';

/** Returns the adapters of the native libraries. `docs/architecture.md` lists the entry points. */
export function createDeviceServices() {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    billing: unavailableBilling,
    createApiClient,
    createUuid: randomUUID,
    fetch,
    files,
    network: createNetwork(),
    openDeepLink,
    openSocket: (url) => new WebSocket(url),
    PdfView,
    pickers,
    RichTextEditor,
    screenCapture,
    secureStore,
    shareJsonFile,
    useKeepAwake,
  };
}
