import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bidErrorsFor,
  bidInputSchema,
  calculatePayment,
  fieldErrorsOf,
  quoteFigures,
  residualOf,
  termChoices,
} from '@chulgo/domain';
import { sampleBid } from '../support/samples';

const lease = {
  productType: 'lease',
  priceMax: 50e6,
  downPayment: 0,
  downPaymentKind: 'prepayment',
};
const terms = { discount: 0, residualValue: 25e6, termMonths: 36 };

const paymentOf = (quote, ratePct) =>
  calculatePayment(quote, quote, {
    price: quote.priceMax,
    financedCosts: 0,
    ratePct,
  });
const figuresOf = (quote, monthlyPayment) =>
  quoteFigures({ ...quote, monthlyPayment }, quote);

// Each payment was solved by running the balance month by month in 50-digit decimals.
test.each([
  ['instalment', 50e6, 0, 'prepayment', 0, 0, 60, 5.2, 948_150],
  ['instalment', 36e6, 0, 'prepayment', 0, 0, 36, 0, 1_000_000],
  ['instalment', 42.5e6, 1.5e6, 'prepayment', 10e6, 0, 48, 4.9, 712_505],
  ['instalment', 14.9e6, 0.3e6, 'prepayment', 0, 0, 12, 19.9, 1_351_765],
  ['lease', 50e6, 0, 'prepayment', 0, 25e6, 36, 6, 885_548],
  ['lease', 50e6, 0, 'deposit', 15e6, 25e6, 36, 6, 810_548],
  ['lease', 50e6, 0, 'prepayment', 15e6, 25e6, 36, 6, 429_219],
  ['lease', 72e6, 6e6, 'prepayment', 0, 36e6, 24, 0, 1_250_000],
  ['lease', 89.9e6, 7e6, 'deposit', 35.96e6, 26.97e6, 60, 7.35, 1_061_676],
  ['lease', 320e6, 0, 'deposit', 96e6, 256e6, 12, 5.5, 6_226_888],
])(
  '%s of %i less %i, %s %i, residual %i, %i months at %d percent costs %i',
  (
    productType,
    priceMax,
    discount,
    downPaymentKind,
    downPayment,
    residualValue,
    termMonths,
    ratePct,
    payment,
  ) => {
    const quote = {
      productType,
      priceMax,
      discount,
      downPaymentKind,
      downPayment,
      residualValue,
      termMonths,
    };
    expect(paymentOf(quote, ratePct)).toBe(payment);
    expect(figuresOf(quote, payment).impliedRatePct).toBe(ratePct);
  },
);

test('a rate gives a payment, which gives that rate and that payment back', () => {
  const share = max => fc.nat(max).map(pct => pct / 100);
  const quotes = fc
    .record({
      productType: fc.constantFrom('lease', 'instalment'),
      downPaymentKind: fc.constantFrom('prepayment', 'deposit'),
      priceMax: fc.integer({ min: 12e6, max: 400e6 }),
      termMonths: fc.constantFrom(...termChoices),
      shares: fc.tuple(share(10), share(30), share(55)),
    })
    .map(({ shares, ...quote }) => {
      const [discount, downPayment, residual] = shares.map(part =>
        Math.round(part * quote.priceMax),
      );
      const residualValue = quote.productType === 'lease' ? residual : 0;
      return { ...quote, discount, downPayment, residualValue };
    });
  fc.assert(
    fc.property(quotes, share(9_999), (quote, ratePct) => {
      const payment = paymentOf(quote, ratePct);
      const { impliedRatePct } = figuresOf(quote, payment);
      expect(impliedRatePct).toBe(ratePct);
      expect(paymentOf(quote, impliedRatePct)).toBe(payment);
    }),
    { seed: 4, numRuns: 2_000 },
  );
});

test.each([
  [694_445, 0],
  [694_444, 0],
  [694_443, null],
  [88_555, null],
  [8_855_480, null],
])('a payment of %i implies the rate %j', (payment, rate) => {
  expect(figuresOf({ ...lease, ...terms }, payment).impliedRatePct).toBe(rate);
});

test.each([
  ['lease', 'prepayment', 46e6, true],
  ['lease', 'deposit', 36e6, true],
  ['rental', 'prepayment', 46e6, false],
  ['instalment', 'deposit', 46e6, true],
])(
  'a %s with a %s costs %i in all',
  (productType, downPaymentKind, total, hasRate) => {
    const quote = {
      ...terms,
      productType,
      downPaymentKind,
      priceMax: 35e6,
      downPayment: 10e6,
      residualValue: 0,
    };
    const { totalCost, impliedRatePct } = figuresOf(quote, 1e6);
    expect([totalCost, impliedRatePct !== null]).toEqual([total, hasRate]);
  },
);

test('the calculator finances taxes and fees, and gives no payment below a won', () => {
  const at = (price, financedCosts) =>
    calculatePayment(terms, lease, { price, financedCosts, ratePct: 6 });
  expect(at(47e6, 3e6)).toBe(885_548);
  expect(at(5e6, 0)).toBeNull();
});

test.each([
  [{ residualValue: 22_512_345 }, lease, 22_512_345, 45.02],
  [{ residualPct: 45.125 }, lease, 22_562_500, 45.125],
  [{ residualPct: 32.3 }, { ...lease, priceMax: 30_000_500 }, 9_690_162, 32.3],
  [{}, lease, 0, 0],
  [{ residualPct: 40 }, { ...lease, productType: 'instalment' }, 0, 0],
])(
  'the residual %j is kept exactly, and its other unit rounded',
  (given, request, residualValue, residualPct) => {
    expect(residualOf(given, request)).toMatchObject({
      residualValue,
      residualPct,
    });
  },
);

test.each([
  ['monthlyPayment', 10_000, 9_999, 'payment_range'],
  ['monthlyPayment', 10e6, 10e6 + 1, 'payment_range'],
  ['monthlyPayment', 450_000, '450000', 'invalid'],
  ['termMonths', 12, 18, 'term_choice'],
  ['residualPct', '80%', '80.01%', 'residual_range'],
  ['residualValue', 40e6, 40e6 + 1, 'residual_range'],
  ['discount', 50e6, 50e6 + 1, 'discount_range'],
  ['discount', 0, -1, 'discount_range'],
  [
    'services',
    [{ type: 'ppf' }],
    [{ type: 'ppf' }, { type: 'ppf' }],
    'duplicate',
  ],
])('a bid’s %s may be %j and not %j', (field, good, bad, code) => {
  function errorsWith(value) {
    const { data, error } = bidInputSchema.safeParse(
      sampleBid({ [field]: value }),
    );
    return error ? fieldErrorsOf(error) : bidErrorsFor(data, lease);
  }
  expect([errorsWith(good), errorsWith(bad)]).toEqual([{}, { [field]: code }]);
});
