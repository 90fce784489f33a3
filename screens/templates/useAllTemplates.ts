import { itemsOf } from '../../api/pages';
import { useTemplatesInfiniteQuery } from '../../api/templates';
import { useEveryPage } from '../../api/useEveryPage';

/** Every template, or `undefined` before the first page. A dealer's limit is two pages. */
export function useAllTemplates() {
  const query = useTemplatesInfiniteQuery();
  useEveryPage(query);
  const { data } = query;
  return { templates: data && itemsOf(data), query };
}
