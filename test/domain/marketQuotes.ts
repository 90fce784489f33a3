import fc from 'fast-check';

// A model of how lenders price, which shares no code or constant with the
// warning that it tries. Its ranges are estimates, not records of real quotes.

const between = (min, max) =>
  fc.noBias(fc.nat(1_000)).map(step => min + ((max - min) * step) / 1_000);
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const residualPctByTerm = {
  12: [58, 78],
  24: [48, 68],
  36: [35, 62],
  48: [30, 54],
  60: [22, 46],
};

const choices = fc.record({
  productType: fc.constantFrom('lease', 'rental', 'instalment'),
  priceMax: weighted(
    [2, between(14e6, 25e6)],
    [10, between(25e6, 55e6)],
    [6, between(55e6, 110e6)],
    [2, between(110e6, 300e6)],
  ).map(Math.round),
  /** The trim that is quoted may lie below the top of the customer's range. */
  trimShare: between(0.88, 1),
  termMonths: fc.constantFrom(12, 24, 24, 36, 36, 36, 48, 48, 48, 60, 60, 60),
  downShare: fc.constantFrom(0, 0, 0, 0.1, 0.2, 0.3, 0.3, 0.4),
  downPaymentKind: fc.constantFrom('prepayment', 'deposit'),
  discountShare: weighted(
    [3, fc.constant(0)],
    [5, between(0, 0.05)],
    [2, between(0.05, 0.16)],
  ),
  ratePct: weighted(
    [1, fc.constant(0)],
    [3, between(0.9, 3.9)],
    [14, between(3.9, 9)],
    [2, between(9, 18)],
  ),
  residualPlace: between(0, 1),
  statesResidual: fc.constantFrom(true, true, true, false),
  financesTax: fc.boolean(),
  yearlyInsurance: between(0.6e6, 1.8e6),
  monthlyServicing: between(0, 90_000),
  roundsTo: fc.constantFrom(1, 10, 100, 1_000),
});

/** What is owed at the end is linear in the payment, so two runs of the balance find it. */
function levelPayment(principal, owedAtEnd, months, ratePct) {
  function balanceAfter(payment) {
    let balance = principal;
    for (let month = 0; month < months; month++) {
      balance += (balance * ratePct) / 1200 - payment;
    }
    return balance;
  }
  return (balanceAfter(0) - owedAtEnd) / (balanceAfter(0) - balanceAfter(1));
}

function priced(choice) {
  const { productType, priceMax, termMonths, downPaymentKind, roundsTo } =
    choice;
  const isLoan = productType === 'instalment';
  const price = priceMax * choice.trimShare;
  const discount = Math.round(price * choice.discountShare);
  const downPayment = Math.round(price * choice.downShare);
  const deposit = !isLoan && downPaymentKind === 'deposit' ? downPayment : 0;
  const [least, most] = residualPctByTerm[termMonths];
  // No lender lets the prepayment and the residual cover the whole car.
  const residual = isLoan
    ? 0
    : Math.min(
        (price * (least + (most - least) * choice.residualPlace)) / 100,
        0.95 * (price - discount) - (downPayment - deposit),
      );
  const tax = choice.financesTax ? price * 0.07 : 0;
  const running =
    productType === 'rental'
      ? choice.yearlyInsurance / 12 + choice.monthlyServicing
      : 0;
  const payment =
    running +
    levelPayment(
      price + tax - discount - downPayment,
      residual - deposit,
      termMonths,
      choice.ratePct,
    );
  return {
    productType,
    priceMax,
    downPayment,
    downPaymentKind,
    termMonths,
    discount,
    residualValue: choice.statesResidual ? Math.round(residual) : 0,
    monthlyPayment: Math.round(payment / roundsTo) * roundsTo,
  };
}

/** Right quotes, each with the facts of its request. */
export function marketQuotes(count, seed) {
  return fc.sample(fc.noBias(choices), { numRuns: count, seed }).map(priced);
}
