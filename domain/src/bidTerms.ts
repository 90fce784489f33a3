import {
  maxResidualPct,
  type BidInput,
  type BidTerms,
  type Pricing,
} from './bid';
import type { FieldCode } from './fieldCodes';

/** The rules that need the request. Empty when the bid fits it. */
export function bidErrorsFor(
  input: Partial<BidInput>,
  request: Pricing,
): Record<string, FieldCode> {
  const errors: Record<string, FieldCode> = {};
  if ((input.discount ?? 0) > request.priceMax) {
    errors.discount = 'discount_range';
  }
  if (
    request.productType !== 'instalment' &&
    (input.residualValue ?? 0) * 100 > request.priceMax * maxResidualPct
  ) {
    errors.residualValue = 'residual_range';
  }
  return errors;
}

/** The residual in both units: the one that was given exactly, and the other rounded. */
export function residualOf(
  { residualValue, residualPct }: Partial<BidInput>,
  { productType, priceMax }: Pricing,
): Pick<BidTerms, 'residualUnit' | 'residualValue' | 'residualPct'> {
  if (productType !== 'instalment' && typeof residualValue === 'number') {
    return {
      residualUnit: 'won',
      residualValue,
      residualPct: Math.round((residualValue * 10_000) / priceMax) / 100,
    };
  }
  const pct = productType === 'instalment' ? 0 : residualPct ?? 0;
  return {
    residualUnit: 'pct',
    residualPct: pct,
    // Fifteen digits drop the binary noise that would round half a won down.
    residualValue: Math.round(Number(((priceMax * pct) / 100).toPrecision(15))),
  };
}

export function bidTermsOf(input: BidInput, request: Pricing): BidTerms {
  return { ...input, ...residualOf(input, request) };
}
