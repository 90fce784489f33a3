import type { DealSummary } from './deal';
import { addDays, kstDate } from './kst';
import { isLive } from './stages';

/** Why a deal needs the dealer today, the most pressing first. */
export const agendaReasons = [
  'newWin',
  'followUp',
  'delivery',
  'quiet',
] as const;
export type AgendaReason = (typeof agendaReasons)[number];

export interface AgendaItem {
  deal: DealSummary;
  reason: AgendaReason;
  /** The day of the win, the follow-up, the delivery or the last action. */
  date: string;
}

const quietDays = 7;

export function isFollowUpDue(followUpDate: string | null, today: string) {
  return followUpDate !== null && followUpDate <= today;
}

/** A call, a text or a note at this instant is the follow-up that was due by then. */
export function afterContact(
  { followUpDate }: Pick<DealSummary, 'followUpDate'>,
  at: string,
): Pick<DealSummary, 'followUpDate' | 'touchedAt'> {
  return {
    touchedAt: at,
    followUpDate: isFollowUpDue(followUpDate, kstDate(at))
      ? null
      : followUpDate,
  };
}

function itemFor(deal: DealSummary, today: string): AgendaItem | null {
  const { touchedAt, followUpDate, deliveryDate } = deal;
  if (touchedAt === null) {
    return { deal, reason: 'newWin', date: kstDate(deal.createdAt) };
  }
  if (followUpDate && isFollowUpDue(followUpDate, today)) {
    return { deal, reason: 'followUp', date: followUpDate };
  }
  // A delivery whose day has gone by stays until it is completed or moved.
  if (deliveryDate && deliveryDate <= addDays(today, 1)) {
    return { deal, reason: 'delivery', date: deliveryDate };
  }
  // A planned follow-up means that the silence is intended.
  const touchedOn = kstDate(touchedAt);
  return !followUpDate && touchedOn <= addDays(today, -quietDays)
    ? { deal, reason: 'quiet', date: touchedOn }
    : null;
}

/** The live deals that need something on `today`, a KST date: each once, the longest waiting first. */
export function agendaOf(deals: DealSummary[], today: string): AgendaItem[] {
  return deals
    .filter(deal => isLive(deal.stage))
    .flatMap(deal => itemFor(deal, today) ?? [])
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}
