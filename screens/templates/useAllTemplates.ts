import { useEffect } from 'react';
import { itemsOf } from '../../api/pages';
import { useTemplatesInfiniteQuery } from '../../api/templates';

/** Every template, or `undefined` before the first page. A dealer's limit is two pages. */
export function useAllTemplates() {
  const query = useTemplatesInfiniteQuery();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { templates: data && itemsOf(data), query };
}
