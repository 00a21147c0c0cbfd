import { useMemo } from 'react';

import { useIsOnline } from '../context';
import { useDownloadedMaterials } from './downloadedDocuments';
import { useMaterialList } from './materials';
import { useUniversity } from './university';
import { useDebouncedValue } from './useDebouncedValue';
import { isConnectionError } from '../lib/errors';
import { searchMaterialsOffline } from '../lib/offlineSearch';

/**
 * Searches the catalogue and the downloads together. Matching downloads show at once, because a
 * phone with an exhausted data plan still reports a connection. `filters` must be a stable object.
 *
 * `status` is `loading`, `offline`, `error` or `loaded`. Only with `loaded` do `materials` hold
 * the server's results for the current input.
 */
export function useMaterialSearch(text, filters) {
  const isOnline = useIsOnline();
  const university = useUniversity().data;
  const downloadedMaterials = useDownloadedMaterials();
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  const query = useMaterialList({ ...filters, q: debouncedText || null }, { isEnabled: isOnline });
  const matchingDownloads = useMemo(
    () => searchMaterialsOffline(downloadedMaterials, trimmedText, filters, university),
    [downloadedMaterials, trimmedText, filters, university],
  );

  if (!isOnline) {
    return { status: 'offline', materials: matchingDownloads, query };
  }
  if (debouncedText !== trimmedText || query.isPending || query.isPlaceholderData) {
    const previousResults = query.data?.items ?? [];
    const materials = matchingDownloads.length > 0 ? matchingDownloads : previousResults;
    return { status: 'loading', materials, query };
  }
  if (query.error && !query.isFetchNextPageError) {
    const status = isConnectionError(query.error) ? 'offline' : 'error';
    return { status, materials: matchingDownloads, query };
  }
  return { status: 'loaded', materials: query.data.items, query };
}
