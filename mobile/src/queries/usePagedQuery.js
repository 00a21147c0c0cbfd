import { useInfiniteQuery } from '@tanstack/react-query';

function mergePages({ pages }) {
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return { ...pages[0], items: [...itemsById.values()] };
}

/**
 * Queries a `{items, nextCursor}` endpoint through `fetchPage(cursor, signal)`. `data` holds the
 * first page's fields and the items of every loaded page.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}
