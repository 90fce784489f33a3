import {
  amountIfManMeant,
  changedSinceQuoted,
  likelyPayment,
  type BasisFact,
  type BidTerms,
  type PaymentBasis,
  type QuoteRequest,
} from '@chulgo/domain';
import type { CheckedBid } from './bidValues';

export interface DoubtedAmount {
  field: 'monthlyPayment' | 'residualValue' | 'discount';
  typed: number;
  likely: number;
}

export interface DoubtedReuse {
  field: 'reused';
  typed: number;
  quotedFor: Partial<PaymentBasis>;
  termMonths: number;
  changed: BasisFact[];
}

export type Doubt = DoubtedAmount | DoubtedReuse | { field: 'noResidual' };

/** True of a template that was typed, not saved from a bid: nothing says which car its payment suits. */
export const namesNoCar = (quotedFor: Partial<PaymentBasis>) =>
  quotedFor.priceMax === undefined;

/** What is worth a question before these terms bind the dealer. */
export function doubtsAbout(
  terms: BidTerms,
  request: QuoteRequest,
  form?: CheckedBid,
): Doubt[] {
  const amount = (field: DoubtedAmount['field'], likely: number | null) =>
    likely === null ? [] : [{ field, typed: terms[field], likely }];
  const doubts: Doubt[] = [
    ...amount('monthlyPayment', likelyPayment(terms, request)),
    ...amount(
      'residualValue',
      terms.residualUnit === 'won'
        ? amountIfManMeant(terms.residualValue)
        : null,
    ),
    ...amount('discount', amountIfManMeant(terms.discount)),
  ];
  // A zero that was typed is meant.
  if (
    form &&
    request.productType !== 'instalment' &&
    (form.residualPct ?? form.residualValue) === undefined
  ) {
    doubts.push({ field: 'noResidual' });
  }

  const reused = form?.reused;
  if (reused?.monthlyPayment === terms.monthlyPayment) {
    const { monthlyPayment: typed, quotedFor } = reused;
    const { termMonths } = terms;
    const changed = changedSinceQuoted(quotedFor, request, termMonths);
    if (changed.length > 0 || namesNoCar(quotedFor)) {
      doubts.push({ field: 'reused', typed, quotedFor, termMonths, changed });
    }
  }
  return doubts;
}
