import { useEffect } from 'react';

interface InfiniteQuery {
  data?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

/** Fetches a list's pages one after another, until the last or a failure. */
export function useEveryPage({
  data,
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}: InfiniteQuery) {
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
    // A page that comes at once may change `data` alone.
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
}
