import { AppError } from '../../mobile/src/lib/errors';
import { createFakeNetwork } from '../fakes/network';

const OFFLINE_STORAGE_KEY = 'isOffline';

/** A network whose state `DevControls` sets, and which survives a reload like airplane mode. */
export function createBrowserNetwork() {
  const network = createFakeNetwork({
    isOnline: localStorage.getItem(OFFLINE_STORAGE_KEY) !== 'true',
  });
  network.subscribe((isOnline) => localStorage.setItem(OFFLINE_STORAGE_KEY, String(!isOnline)));
  return network;
}

export function createBrowserFetch(network) {
  return (url, options) =>
    network.getIsOnline() ? fetch(url, options) : Promise.reject(new TypeError('Failed to fetch'));
}

/** Returns `api` with every request failing while `network` is offline. */
export function disconnectWhileOffline(api, network) {
  const { getFileUrl, getEventsUrl, getHeaders, ...endpoints } = api;
  const guardedEntries = Object.entries(endpoints).map(([name, callEndpoint]) => [
    name,
    (...endpointArguments) =>
      network.getIsOnline()
        ? callEndpoint(...endpointArguments)
        : Promise.reject(new AppError('network_error', `${name} called while offline`)),
  ]);
  return { getFileUrl, getEventsUrl, getHeaders, ...Object.fromEntries(guardedEntries) };
}
