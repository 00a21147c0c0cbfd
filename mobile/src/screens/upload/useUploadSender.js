import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { CATALOGUE_QUERY_KEY, invalidateQueryKeys, REQUESTS_QUERY_KEY } from '../../api/queryKeys';
import { sendUpload } from '../../operations/sendUpload';
import { MODERATION_QUERY_KEY } from '../../queries/moderation';
import { MY_UPLOADS_QUERY_KEY } from '../../queries/uploads';
import { useOperation } from '../../queries/useOperation';

const CHANGED_QUERY_KEYS = [CATALOGUE_QUERY_KEY, REQUESTS_QUERY_KEY, MODERATION_QUERY_KEY];

/** Sends the draft of `target`. `progress` is null until the first progress event. */
export function useUploadSender(target, onSent) {
  const queryClient = useQueryClient();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const { mutate, reset, error, isPending, isSuccess } = useOperation(sendUpload, {
    onSuccess: () => {
      onSent();
      invalidateQueryKeys(queryClient, CHANGED_QUERY_KEYS);
    },
    onSettled: () => {
      controllerRef.current = null;
      // The server may have stored an upload whose response was lost.
      invalidateQueryKeys(queryClient, [MY_UPLOADS_QUERY_KEY]);
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startUpload(fields) {
    if (controllerRef.current === null) {
      controllerRef.current = new AbortController();
      setProgress(null);
      mutate({ target, fields, signal: controllerRef.current.signal, onProgress: setProgress });
    }
  }

  return {
    startUpload,
    cancelUpload: () => controllerRef.current?.abort(),
    clearResult: reset,
    progress,
    isSending: isPending,
    isSent: isSuccess,
    error: error?.code === 'cancelled' ? null : error,
  };
}
