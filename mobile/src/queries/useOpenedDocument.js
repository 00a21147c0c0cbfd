import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser, useDependencies, useIsOnline } from '../context';
import { useIsSubscriber } from './entitlements';
import { useDownload } from './transfers';
import { AppError } from '../lib/errors';
import { syncEntitlements } from '../operations/entitlements';
import { discardDamagedFile, openDocument } from '../operations/openDocument';

const LOADING_STATE = { uri: null, download: null, previewUri: null, error: null };

/** Returns a value that changes whenever a failed open may have a different outcome. */
function useAccessConditions() {
  return [useIsOnline(), useIsSubscriber(), useCurrentUser()?.id].join();
}

/**
 * Keeps one document open while the component is mounted. A failed open repeats by itself after a
 * change of connection, subscription or user. `reportViewError` takes the PDF view's error.
 */
export function useOpenedDocument(documentRef, page) {
  const dependencies = useDependencies();
  const [state, setState] = useState({ ...LOADING_STATE, attemptIndex: 0 });
  const download = useDownload(documentRef);
  const conditions = useAccessConditions();
  const [previousConditions, setPreviousConditions] = useState(conditions);
  const startOpen = useEffectEvent((onPreview) =>
    openDocument(dependencies, documentRef, { page, onPreview }),
  );

  function restartOpen() {
    setState(({ attemptIndex }) => ({ ...LOADING_STATE, attemptIndex: attemptIndex + 1 }));
  }

  const isDisplayedFileDeleted = state.download && state.download !== download && !state.error;
  if (isDisplayedFileDeleted) {
    restartOpen();
  }
  if (conditions !== previousConditions) {
    setPreviousConditions(conditions);
    if (state.error) {
      restartOpen();
    }
  }

  useEffect(() => {
    let isCurrent = true;
    function updateState(changes) {
      if (isCurrent) {
        setState((previousState) => ({ ...previousState, ...changes }));
      }
    }
    const { filePromise, closeDocument } = startOpen((previewUri) => updateState({ previewUri }));
    filePromise.then(updateState, (error) => {
      updateState({ error });
      if (error.code === 'answer_key_locked') {
        syncEntitlements(dependencies);
      }
    });
    return () => {
      isCurrent = false;
      closeDocument();
    };
  }, [dependencies, state.attemptIndex]);

  return {
    ...state,
    async retryOpen() {
      if (state.error.code === 'file_damaged') {
        await discardDamagedFile(dependencies, documentRef);
      }
      restartOpen();
    },
    reportViewError(cause) {
      const error = new AppError('file_damaged', `PDF view failed: ${cause.message}`, { cause });
      setState((previousState) => ({ ...previousState, error }));
    },
  };
}
