import { kstDate, type Instant } from '@chulgo/domain';
import { serverNow } from '../../api/clock';

/** A date of this year is shown without it. */
export function isThisYear(when: Instant): boolean {
  return kstDate(when).slice(0, 4) === kstDate(serverNow()).slice(0, 4);
}
