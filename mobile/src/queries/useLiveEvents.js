import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { FEED_QUERY_KEY, getThreadQueryKey, useRequest } from './requests';
import { UNREAD_QUERY_KEY } from './unread';
import { MY_UPLOADS_QUERY_KEY } from './uploads';
import { openEventStream } from '../api/eventStream';
import { CATALOGUE_QUERY_KEY, REQUESTS_QUERY_KEY } from '../api/queryKeys';
import { useAppStore, useDependencies, useIsOnline } from '../context';
import { expireSession } from '../operations/session';

const THREAD_PATH_PATTERN = /^\/requests\/([^/]+)$/;

function listStaleQueryKeys({ type, requestId }) {
  switch (type) {
    case 'subscribed':
      return requestId ? [getThreadQueryKey(requestId)] : [];
    case 'thread_changed':
      return [getThreadQueryKey(requestId), FEED_QUERY_KEY];
    case 'thread_unread':
      return [UNREAD_QUERY_KEY, FEED_QUERY_KEY];
    case 'submission_decided':
      return [UNREAD_QUERY_KEY, MY_UPLOADS_QUERY_KEY, REQUESTS_QUERY_KEY, CATALOGUE_QUERY_KEY];
    case 'resync':
      return [UNREAD_QUERY_KEY, MY_UPLOADS_QUERY_KEY, REQUESTS_QUERY_KEY];
    default:
      return [];
  }
}

/** Awaits fetches in flight first: they may predate the event, and invalidation would join them. */
async function refetchAfterEvent(queryClient, queryKey) {
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

function openAppEventStream(dependencies, token) {
  const { api, queryClient, services, stores } = dependencies;
  return openEventStream({
    openSocket: () => services.openSocket(api.getEventsUrl()),
    token,
    onEvent: (event) =>
      listStaleQueryKeys(event).forEach((queryKey) => refetchAfterEvent(queryClient, queryKey)),
    onUnauthorized: () => {
      if (stores.session.getState().token === token) {
        expireSession(dependencies);
      }
    },
  });
}

/** Returns null until the thread has loaded, because the server rejects a malformed id. */
function useOpenThreadId() {
  const routeId = usePathname().match(THREAD_PATH_PATTERN)?.[1];
  return useRequest(routeId, { isEnabled: false }).data?.id ?? null;
}

/** Keeps the event stream open only while an event could change what the student sees. */
export function useLiveEvents() {
  const dependencies = useDependencies();
  const token = useAppStore('session', (state) => state.token);
  const requestId = useOpenThreadId();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldConnect = isOnline && isForeground && Boolean(token || requestId);
  const streamRef = useRef(null);

  useEffect(() => {
    streamRef.current = shouldConnect ? openAppEventStream(dependencies, token) : null;
    return streamRef.current?.closeStream;
  }, [dependencies, shouldConnect, token]);

  // `shouldConnect` and `token` replace the stream, and a new stream follows no thread.
  useEffect(() => {
    streamRef.current?.followThread(requestId);
  }, [requestId, shouldConnect, token]);
}
