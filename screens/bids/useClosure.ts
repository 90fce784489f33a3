import type { QuoteRequest } from '@chulgo/domain';
import { useDeadlinePassed } from '../../components/useServerClock';

export type Closure = 'deadline_passed' | 'request_closed';

/** Why a request takes no more bids, in the server's own terms, or `null` while it does. */
export function useClosure(
  { deadline, status }: QuoteRequest,
  gone = false,
): Closure | null {
  const isLate = useDeadlinePassed(deadline);
  if (isLate || status === 'closed') {
    return 'deadline_passed';
  }
  return gone || status !== 'open' ? 'request_closed' : null;
}
