import { useMemo } from 'react';

import { useAppStore } from '../context';
import { listRecentReads } from '../stores/progress';

/** Lists `{document, lastPage, updatedAt}` for each material and solution read, latest first. */
export function useRecentReads() {
  const progressByKey = useAppStore('progress', (state) => state.progressByKey);
  const documentsByKey = useAppStore('documents', (state) => state.documentsByKey);
  return useMemo(
    () =>
      listRecentReads(progressByKey)
        .map((read) => ({ ...read, document: documentsByKey[read.documentKey] }))
        .filter(({ document }) => document && document.kind !== 'key'),
    [progressByKey, documentsByKey],
  );
}
