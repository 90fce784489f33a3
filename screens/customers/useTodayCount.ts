import { useLiveDeals } from './useLiveDeals';

/** The count on the Customers tab. */
export function useTodayCount(): number {
  return useLiveDeals().agenda.length;
}
