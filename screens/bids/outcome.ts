import type { TFunction } from 'i18next';
import type { Bid, BidStatus } from '@chulgo/domain';
import type { Tone } from '../../theme';

export const statusTones: Record<BidStatus, Tone> = {
  submitted: 'primary',
  withdrawn: 'neutral',
  selected: 'success',
  lost: 'neutral',
};

// Hermes has no Intl.PluralRules.
function englishOrdinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][place % 10];
  return `${place}${suffix ?? 'th'}`;
}

/** Why a bid was lost: its place among the bids for its term, or that no one won. */
export function lossInWords({ rank, rankOf }: Bid, t: TFunction): string {
  if (!rank || !rankOf) {
    return t('bids.outcome.noOneChosen');
  }
  if (rankOf === 1) {
    return t('bids.outcome.onlyBid');
  }
  return rank === 1
    ? t('bids.outcome.lowest', { total: rankOf })
    : t('bids.outcome.place', {
        rank,
        nth: englishOrdinal(rank),
        total: rankOf,
      });
}
