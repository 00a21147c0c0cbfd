import { useRef, useState } from 'react';

import { useDependencies } from '../../context';
import { getDocumentKey } from '../../lib/documents';

function createPaneState(progress, documentRef, requestedPage) {
  const { progressByKey } = progress.getState();
  const lastPage = documentRef && progressByKey[getDocumentKey(documentRef)]?.lastPage;
  return { documentRef, page: requestedPage ?? lastPage ?? 1, pageCount: null };
}

/**
 * The state of one pane: its `documentRef` (null when empty), its `page`, and its `pageCount`,
 * which is null while no PDF is displayed. Every page that it displays is saved as the last read.
 */
export function usePane(initialDocumentRef, requestedPage) {
  const { progress } = useDependencies().stores;
  const viewRef = useRef(null);
  const [state, setState] = useState(() =>
    createPaneState(progress, initialDocumentRef, requestedPage),
  );
  const { documentRef, page, pageCount } = state;

  function updateState(changes) {
    setState((previousState) => ({ ...previousState, ...changes }));
  }

  function recordPage(nextPage) {
    updateState({ page: nextPage });
    progress.getState().saveProgress(documentRef, nextPage);
  }

  return {
    ...state,
    viewRef,
    recordPage,
    recordLoad(loadedPageCount) {
      updateState({ pageCount: loadedPageCount });
      recordPage(Math.min(page, loadedPageCount));
    },
    recordUnload: () => updateState({ pageCount: null }),

    /** Does nothing while no PDF is displayed. */
    goToPage(targetPage) {
      if (pageCount !== null) {
        const nextPage = Math.min(targetPage, pageCount);
        viewRef.current.goToPage(nextPage);
        recordPage(nextPage);
      }
    },

    replaceDocument({ kind, id }) {
      if (documentRef?.id !== id) {
        setState(createPaneState(progress, { kind, id }));
      }
    },
  };
}
