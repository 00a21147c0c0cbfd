import { useMemo } from 'react';

import { useAppStore } from '../context';

/** Lists `{document, lastPage, updatedAt}` for each material and solution read, latest first. */
export function useRecentReads() {
  const progressByKey = useAppStore('progress', (state) => state.progressByKey);
  const documentsByKey = useAppStore('documents', (state) => state.documentsByKey);
  return useMemo(
    () =>
      Object.entries(progressByKey)
        .map(([documentKey, progress]) => ({ ...progress, document: documentsByKey[documentKey] }))
        .filter(({ document }) => document && document.kind !== 'key')
        .sort((a, b) => b.updatedAt - a.updatedAt),
    [progressByKey, documentsByKey],
  );
}
