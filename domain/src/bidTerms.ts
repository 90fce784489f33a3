import {
  maxResidualPct,
  type BidInput,
  type BidTerms,
  type Pricing,
} from './bid';
import type { FieldCode } from './fieldCodes';

/** The rules that need the request. Empty when the bid fits it. */
export function bidErrorsFor(
  input: BidInput,
  request: Pricing,
): Record<string, FieldCode> {
  const errors: Record<string, FieldCode> = {};
  if (input.discount > request.priceMax) {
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

/** Fills in the residual's other unit. */
export function bidTermsOf(
  input: BidInput,
  { productType, priceMax }: Pricing,
): BidTerms {
  const { residualValue, residualPct, ...rest } = input;
  if (productType !== 'instalment' && typeof residualValue === 'number') {
    return {
      ...rest,
      residualUnit: 'won',
      residualValue,
      residualPct: Math.round((residualValue * 10_000) / priceMax) / 100,
    };
  }
  const pct = productType === 'instalment' ? 0 : residualPct ?? 0;
  return {
    ...rest,
    residualUnit: 'pct',
    residualPct: pct,
    residualValue: Math.round((priceMax * pct) / 100),
  };
}
