import { useEffect, useRef } from 'react';
import type { AgendaItem } from '@chulgo/domain';
import { selectOffline } from '../../store/connection';
import { dealAtHand } from '../../store/dealAtHand';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const maxDeals = 30;

/** Puts each of today's deals on the phone, so that it can be opened and called with no connection. */
export function useStoredAhead(agenda: AgendaItem[]) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const stored = useRef(new Set<string>());

  useEffect(() => {
    async function store(dealId: string) {
      stored.current.add(dealId);
      const { data } = await dispatch(dealAtHand(dealId));
      if (!data) {
        stored.current.delete(dealId);
      }
    }
    for (const { deal } of agenda.slice(0, maxDeals)) {
      if (!offline && !stored.current.has(deal.id)) {
        void store(deal.id);
      }
    }
  }, [agenda, offline, dispatch]);
}
