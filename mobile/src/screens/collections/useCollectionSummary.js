import { useAppStore } from '../../context';
import { formatCount, joinDetails } from '../../lib/format';

/** Returns text such as "5 items · 3 downloaded". */
export function useCollectionSummary({ documentKeys }) {
  const downloadCount = useAppStore(
    'downloads',
    (state) => documentKeys.filter((key) => key in state.downloadsByKey).length,
  );
  if (documentKeys.length === 0) {
    return 'Empty';
  }
  return joinDetails(
    formatCount(documentKeys.length, 'item'),
    downloadCount > 0 && `${downloadCount} downloaded`,
  );
}
