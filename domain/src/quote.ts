import type { Bid, BidTerms, Pricing } from './bid';

type Financed = Pick<BidTerms, 'discount' | 'residualValue' | 'termMonths'>;
export type Quoted = Financed & Pick<BidTerms, 'monthlyPayment'>;

export const maxRatePct = 100;

/** An instalment refunds nothing, so its down payment is never a deposit. */
export function downPaymentKindOf({
  productType,
  downPaymentKind,
}: Pick<Pricing, 'productType' | 'downPaymentKind'>) {
  return productType === 'instalment' ? 'prepayment' : downPaymentKind;
}

export function prepaymentOf(request: Pricing): number {
  return downPaymentKindOf(request) === 'prepayment' ? request.downPayment : 0;
}

/** The payment at each month's end for a yearly rate, before rounding. */
export function paymentAtRate(
  terms: Financed,
  request: Pricing,
  ratePct: number,
): number {
  const deposit = request.downPayment - prepaymentOf(request);
  const financed = request.priceMax - terms.discount - request.downPayment;
  const balloon = terms.residualValue - deposit;
  if (ratePct === 0) {
    return (financed - balloon) / terms.termMonths;
  }
  const monthlyRate = ratePct / 1200;
  const discountFactor = (1 + monthlyRate) ** -terms.termMonths;
  return (
    ((financed - balloon * discountFactor) * monthlyRate) / (1 - discountFactor)
  );
}

interface Assumptions {
  price: number;
  /** Taxes and fees that are financed along with the car. */
  financedCosts: number;
  ratePct: number;
}

/** The calculator's payment, or `null` when the terms leave nothing to pay. */
export function calculatePayment(
  terms: Financed,
  request: Pricing,
  { price, financedCosts, ratePct }: Assumptions,
): number | null {
  const payment = Math.round(
    paymentAtRate(
      terms,
      { ...request, priceMax: price + financedCosts },
      ratePct,
    ),
  );
  return payment > 0 ? payment : null;
}

function impliedRatePct(terms: Quoted, request: Pricing): number | null {
  // A rental's payment also buys insurance and tax, so no rate explains it.
  if (request.productType === 'rental') {
    return null;
  }
  const excessAt = (ratePct: number) =>
    terms.monthlyPayment - paymentAtRate(terms, request, ratePct);
  if (Math.abs(excessAt(0)) <= 1) {
    return 0;
  }
  let [low, high] = [0, maxRatePct];
  if (excessAt(low) < 0 || excessAt(high) > 0) {
    return null;
  }
  // Bisection, because Newton's method diverges on mistyped payments.
  while (high - low > 1e-6) {
    const middle = (low + high) / 2;
    if (excessAt(middle) > 0) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return Math.round(high * 100) / 100;
}

/** Estimates before tax and fees. */
export function quoteFigures(
  terms: Quoted,
  request: Pricing,
): Pick<Bid, 'totalCost' | 'impliedRatePct'> {
  return {
    totalCost: terms.monthlyPayment * terms.termMonths + prepaymentOf(request),
    impliedRatePct: impliedRatePct(terms, request),
  };
}
