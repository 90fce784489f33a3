import { useEffect, useMemo } from 'react';
import { agendaOf, kstDate, limits, liveStages } from '@chulgo/domain';
import { useDealsInfiniteQuery } from '../../api/deals';
import { itemsOf } from '../../api/pages';
import { useServerClock } from '../../components/useServerClock';

const live = { stage: [...liveStages], limit: limits.pageMax };

/** Every live deal, not just a page, so that the agenda needs no server and turns over at KST midnight. */
export function useLiveDeals() {
  const query = useDealsInfiniteQuery(live);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  const today = useServerClock(kstDate);
  const deals = useMemo(() => itemsOf(data), [data]);
  const agenda = useMemo(() => agendaOf(deals, today), [deals, today]);
  return { query, deals, agenda };
}
