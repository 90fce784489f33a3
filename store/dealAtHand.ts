import { dealSchema, type Deal } from '@chulgo/domain';
import { dealKey, dealsApi } from '../api/deals';
import { selectApprovedDealerId } from './session';
import type { AppThunk } from './types';

/** The phone's copy of a deal, so that a weak signal is not waited for. Without one, it is fetched and stored. */
export const dealAtHand =
  (dealId: string): AppThunk<Promise<{ data?: Deal; error?: unknown }>> =>
  async (dispatch, getState, { cache }) => {
    const dealerId = selectApprovedDealerId(getState());
    const data =
      dealerId && (await cache.read(dealerId, dealKey(dealId), dealSchema));
    if (data) {
      return { data };
    }
    // Subscribed until it ends, because a refresh drops a query that no one holds.
    const answer = dispatch(dealsApi.endpoints.deal.initiate(dealId));
    return answer.finally(answer.unsubscribe);
  };
