import { failureOf } from '../../api/failure';
import { useDealerFileQuery } from '../../api/review';

/** The last file that was read stays through a failure, unless its account has been deleted. */
export function useDealerFile(dealerId: string) {
  const query = useDealerFileQuery(dealerId);
  const isGone = query.error && failureOf(query.error).code === 'not_found';
  return { query, file: isGone ? undefined : query.currentData };
}
