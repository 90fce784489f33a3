import { useLiveDeals } from './useLiveDeals';
import { useStoredAhead } from './useStoredAhead';

/** The count on the Customers tab. */
export function useTodayCount(): number {
  const { agenda } = useLiveDeals();
  // Here, because the tab is on show before Customers is ever opened.
  useStoredAhead(agenda);
  return agenda.length;
}
