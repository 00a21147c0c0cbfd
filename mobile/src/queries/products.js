import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context';
import { fetchPrices } from '../operations/purchases';

/** Queries the store's `{subscription, key}` price texts. `keyProductId` is optional. */
export function usePrices(keyProductId) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['prices', keyProductId],
    queryFn: () => fetchPrices(dependencies, keyProductId),
    staleTime: 0,
  });
}
