import { useMemo } from 'react';
import { agendaOf, kstDate, limits, liveStages } from '@chulgo/domain';
import { useDealsInfiniteQuery } from '../../api/deals';
import { itemsOf } from '../../api/pages';
import { useEveryPage } from '../../api/useEveryPage';
import { useServerClock } from '../../components/useServerClock';
import { dealWith, selectQueuedContacts } from '../../store/contacts';
import { useAppSelector } from '../../store/hooks';

const live = { stage: [...liveStages], limit: limits.pageMax };

/** Every live deal, not just a page, so that the agenda needs no server and turns over at KST midnight. */
export function useLiveDeals() {
  const query = useDealsInfiniteQuery(live);
  useEveryPage(query);
  const { data } = query;

  const today = useServerClock(kstDate);
  const contacts = useAppSelector(selectQueuedContacts);
  const deals = useMemo(
    () => itemsOf(data).map(deal => dealWith(contacts, deal)),
    [data, contacts],
  );
  const agenda = useMemo(() => agendaOf(deals, today), [deals, today]);
  return { query, deals, agenda };
}
