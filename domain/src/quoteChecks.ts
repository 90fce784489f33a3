import { paymentRange, type Pricing } from './bid';
import { paymentAtRate, prepaymentOf, type Quoted } from './quote';
import type { PaymentBasis, QuoteBasis } from './template';

// These need only be right to a factor of three, which is halfway to a slipped digit.
const ratePct = { low: 1, usual: 6.5, high: 20 };
const valueKeptOnDelivery = 0.78;
const valueKeptEachYear = 0.86;
const rentalUpkeep = { eachMonth: 50_000, shareOfPrice: 0.001 };

/** A lease or a rental is priced on a residual, even when the bid doesn't state it. */
function assumedResidual(quote: Quoted, request: Pricing): number {
  if (quote.residualValue > 0 || request.productType === 'instalment') {
    return quote.residualValue;
  }
  const share =
    valueKeptOnDelivery * valueKeptEachYear ** (quote.termMonths / 12);
  const owed = request.priceMax - quote.discount - prepaymentOf(request);
  return Math.min(request.priceMax * share, owed * valueKeptEachYear);
}

function marketPayment(quote: Quoted, request: Pricing, rate: number): number {
  const upkeep =
    request.productType === 'rental'
      ? rentalUpkeep.eachMonth + request.priceMax * rentalUpkeep.shareOfPrice
      : 0;
  return paymentAtRate(quote, request, rate) + upkeep;
}

/** The payment that was probably meant, when this one looks a digit or more off. */
export function likelyPayment(quote: Quoted, request: Pricing): number | null {
  const { monthlyPayment } = quote;
  const at = (rate: number) => marketPayment(quote, request, rate);
  const isInterestFree = Math.abs(monthlyPayment - at(0)) <= at(0) / 100;
  const hasMarketRate =
    monthlyPayment >= at(ratePct.low) && monthlyPayment <= at(ratePct.high);
  if (isInterestFree || hasMarketRate) {
    return null;
  }
  const usual = marketPayment(
    { ...quote, residualValue: assumedResidual(quote, request) },
    request,
    ratePct.usual,
  );
  const digitsOff = Math.round(
    Math.log10(Math.max(usual, paymentRange.min) / monthlyPayment),
  );
  return digitsOff === 0 ? null : Math.round(monthlyPayment * 10 ** digitsOff);
}

/** What a payment over `termMonths` on this request is quoted for. */
export function quoteBasisOf(
  { priceMax, downPayment, downPaymentKind, annualMileageKm }: QuoteBasis,
  termMonths: number,
): QuoteBasis {
  return {
    priceMax,
    termMonths,
    downPayment,
    downPaymentKind,
    annualMileageKm,
  };
}

export type BasisFact = Exclude<keyof PaymentBasis, 'downPaymentKind'>;

const basisFacts: BasisFact[] = [
  'productType',
  'priceMax',
  'termMonths',
  'downPayment',
  'annualMileageKm',
];

/**
 * The facts that a reused payment was quoted for and that no longer hold. A
 * template that was not saved from a bid knows only some of them.
 */
export function changedSinceQuoted(
  quoted: Partial<PaymentBasis>,
  request: PaymentBasis,
  bidTermMonths: number,
): BasisFact[] {
  const otherwiseChanged: Partial<Record<BasisFact, boolean>> = {
    termMonths: quoted.termMonths !== bidTermMonths,
    downPayment:
      prepaymentOf({ ...request, ...quoted }) !== prepaymentOf(request),
  };
  return basisFacts.filter(
    fact =>
      quoted[fact] !== undefined &&
      (quoted[fact] !== request[fact] || otherwiseChanged[fact]),
  );
}
