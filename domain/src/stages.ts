import type { ServiceType } from './bid';
import { liveStages, type Deal, type DealPatch, type Stage } from './deal';
import type { FieldCode } from './fieldCodes';

export type LiveStage = (typeof liveStages)[number];

/** What keeps a deal at its stage: a field, or a service that is not ticked. */
export type Missing = 'contractDate' | 'deliveryDate' | 'photos' | ServiceType;

type Dates = Pick<Deal, 'contractDate' | 'deliveryDate'>;
type Progress = Dates &
  Pick<Deal, 'deliveryDateAccepted' | 'checklist' | 'photoPaths'>;

interface Step {
  previous: LiveStage | null;
  next: Stage;
  /** The gate to `next`. `today` is the date in KST. */
  missing(deal: Progress, today: string): Missing[];
}

export const steps: Record<LiveStage, Step> = {
  consultation: { previous: null, next: 'contract', missing: () => [] },
  contract: {
    previous: 'consultation',
    next: 'deliveryDate',
    missing: ({ contractDate }) => (contractDate ? [] : ['contractDate']),
  },
  deliveryDate: {
    previous: 'contract',
    next: 'checklist',
    missing: ({ deliveryDate, deliveryDateAccepted }, today) =>
      deliveryDate && (deliveryDateAccepted || deliveryDate >= today)
        ? []
        : ['deliveryDate'],
  },
  checklist: {
    previous: 'deliveryDate',
    next: 'photos',
    missing: ({ checklist }) =>
      checklist.filter(item => !item.done).map(item => item.type),
  },
  photos: {
    previous: 'checklist',
    next: 'delivered',
    missing: ({ photoPaths }) => (photoPaths.length > 0 ? [] : ['photos']),
  },
};

export function isLive(stage: Stage): stage is LiveStage {
  return liveStages.some(live => live === stage);
}

/** A live deal moves one step either way, or is cancelled. */
export function isOneMove(from: Stage, to: Stage): boolean {
  return (
    isLive(from) &&
    [steps[from].next, steps[from].previous, 'cancelled'].includes(to)
  );
}

/** The contract never falls after the delivery. The date that moved takes the blame. */
export function dateOrderError(
  saved: Dates,
  patch: DealPatch,
): Record<string, FieldCode> | null {
  const contract = patch.contractDate ?? saved.contractDate;
  const delivery = patch.deliveryDate ?? saved.deliveryDate;
  if (!contract || !delivery || contract <= delivery) {
    return null;
  }
  return delivery === saved.deliveryDate
    ? { contractDate: 'after_delivery' }
    : { deliveryDate: 'before_contract' };
}
