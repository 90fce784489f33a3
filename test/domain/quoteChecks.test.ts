import { expect, test } from 'vitest';
import {
  bidFields,
  changedSinceQuoted,
  likelyPayment,
  productTypes,
  templateBasisAfter,
} from '@chulgo/domain';
import { marketQuotes } from './marketQuotes';

const isValid = quote =>
  bidFields.monthlyPayment.safeParse(quote.monthlyPayment).success;
const likely = quote => likelyPayment(quote, quote);
const quotes = marketQuotes(9_000, 4).filter(isValid);

test.for(productTypes)(
  'the digit warning catches tenfold errors in a %s, and leaves right quotes alone',
  async (productType, { annotate }) => {
    const right = quotes.filter(quote => quote.productType === productType);
    const slipped = right
      .flatMap(quote =>
        [10, 0.1].map(factor => ({
          ...quote,
          meant: quote.monthlyPayment,
          monthlyPayment: Math.round(quote.monthlyPayment * factor),
        })),
      )
      .filter(isValid);
    const troubled = right.filter(quote => likely(quote) !== null);
    const caught = slipped.filter(quote => likely(quote) !== null);
    const mended = caught.filter(
      quote => Math.abs(likely(quote) - quote.meant) < 10,
    );

    await annotate(
      `caught ${caught.length} of ${slipped.length}, ${mended.length} with the amount meant; troubled ${troubled.length} of ${right.length}`,
    );
    expect(right.length).toBeGreaterThan(2_500);
    expect(mended.length / slipped.length).toBeGreaterThanOrEqual(0.99);
    expect(troubled.length / right.length).toBeLessThanOrEqual(0.01);
  },
);

const request = {
  productType: 'lease',
  priceMax: 50e6,
  termMonths: 36,
  downPayment: 5e6,
  downPaymentKind: 'deposit',
  annualMileageKm: 20_000,
};

test('two missing zeros are put back too', () => {
  expect(
    likely({
      ...request,
      productType: 'instalment',
      discount: 0,
      residualValue: 0,
      monthlyPayment: 13_500,
    }),
  ).toBe(1_350_000);
});

test.each([
  [{}, 36, []],
  [{}, 48, ['termMonths']],
  [{ termMonths: 48 }, 48, ['termMonths']],
  [{ productType: 'rental', priceMax: 48e6 }, 36, ['productType', 'priceMax']],
  [{ downPayment: 0 }, 36, ['downPayment']],
  [{ downPaymentKind: 'prepayment' }, 36, ['downPayment']],
  [{ annualMileageKm: null }, 36, ['annualMileageKm']],
])(
  'a payment quoted for %j and sent for %i months differs in %j',
  (then, bidTerm, changed) => {
    expect(
      changedSinceQuoted({ ...request, ...then }, request, bidTerm),
    ).toEqual(changed);
  },
);

test('what is unknown, or the kind of a zero down payment, is no difference', () => {
  const nothingDown = { ...request, downPayment: 0 };
  expect(changedSinceQuoted({ termMonths: 36 }, request, 36)).toEqual([]);
  expect(
    changedSinceQuoted(
      { ...nothingDown, downPaymentKind: 'prepayment' },
      nothingDown,
      36,
    ),
  ).toEqual([]);
});

test('a template’s basis takes the new term only with a new payment, and goes with the payment', () => {
  const quotedFor = { priceMax: 50_000_000, termMonths: 36 };
  const after = (monthlyPayment, termMonths) =>
    templateBasisAfter(
      { monthlyPayment: 880_000, quotedFor },
      { monthlyPayment, termMonths },
    );
  expect(after(880_000, 48)).toEqual(quotedFor);
  expect(after(740_000, 48)).toEqual({ ...quotedFor, termMonths: 48 });
  expect(after(740_000, null)).toEqual(quotedFor);
  expect(after(null, 36)).toBeNull();
});
