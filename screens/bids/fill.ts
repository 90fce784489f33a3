import {
  quoteBasisOf,
  type BidTemplate,
  type BidWithRequest,
  type PaymentBasis,
  type QuoteRequest,
} from '@chulgo/domain';
import type { BidValues } from './bidValues';
import { termsValuesOf, type TermsValues } from './terms/values';

export type Source = BidTemplate | BidWithRequest;

function quotedFor(source: Source): Partial<PaymentBasis> {
  if ('request' in source) {
    const { request, termMonths } = source;
    return {
      ...quoteBasisOf(request, termMonths),
      productType: request.productType,
    };
  }
  return {
    productType: source.productType ?? undefined,
    termMonths: source.termMonths ?? undefined,
    ...source.quotedFor,
  };
}

const residualText = (values: TermsValues) =>
  values.residualPct || values.residualValue;
const servicesText = (values: TermsValues) =>
  values.services
    .filter(row => row.included)
    .map(row => row.type + row.note)
    .join();

/**
 * The form once `source` is loaded. Where the source is silent, what the dealer
 * entered stays, and what `earlier`, the source loaded before, put there goes.
 */
export function filledFrom(
  source: Source,
  current: BidValues,
  request: QuoteRequest,
  earlier?: Source,
): BidValues {
  const loaded = termsValuesOf(source);
  const leftOver = termsValuesOf(earlier ?? {});
  const blank = termsValuesOf({ termMonths: request.termMonths });

  function supplierOf(part: (values: TermsValues) => string): TermsValues {
    if (part(loaded)) {
      return loaded;
    }
    return part(current) === part(leftOver) ? blank : current;
  }

  const text = (
    field: 'monthlyPayment' | 'termMonths' | 'discount' | 'comment',
  ) => supplierOf(values => values[field])[field];
  const { residualUnit, residualPct, residualValue } =
    request.productType === 'instalment' ? blank : supplierOf(residualText);
  const { monthlyPayment } = source;
  return {
    monthlyPayment: text('monthlyPayment'),
    termMonths: text('termMonths'),
    residualUnit,
    residualPct,
    residualValue,
    discount: text('discount'),
    services: supplierOf(servicesText).services,
    comment: text('comment'),
    reused: monthlyPayment
      ? { monthlyPayment, quotedFor: quotedFor(source) }
      : current.reused,
  };
}
