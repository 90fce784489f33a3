import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amountIfManMeant,
  bidFields,
  parseWon,
  readBackWon,
  readWon,
  typedMonths,
  typedWon,
  typedIfManMeant,
} from '@chulgo/domain';
import {
  percentSamples,
  readBackSamples,
  wonSamples,
} from '../support/typedSamples';
import { read } from './read';

const seeded = { seed: 4, numRuns: 2_000 };

test.each([
  ...wonSamples,
  ['￦４５０，０００', 450_000],
  ['\\450,000', 450_000],
  ['KRW 450,000', 450_000],
  ['450000 Won', 450_000],
  ['\u202A450\u00A0000\u202C\r\n', 450_000],
  ['450\u202F000', 450_000],
  ['450,000.00', 450_000],
  ['월 45만원', 450_000],
  ['450,000원/월', 450_000],
  ['45만원'.normalize('NFD'), 450_000],
  ['사십오만 원정', 450_000],
  ['4십5만', 450_000],
  ['450천원', 450_000],
  ['45 만  5 천', 455_000],
  ['45만 5000', 455_000],
  ['45만 500', 450_500],
  ['45만5천5백5십5', 455_555],
  ['45만 5원', 450_005],
  ['만원', 10_000],
  ['만오천', 15_000],
  ['백만', 1_000_000],
  ['천오백만', 15_000_000],
  ['52백만원', 52_000_000],
  ['5천200만', 52_000_000],
  ['1.1만', 11_000],
  ['1.5천만', 15_000_000],
  ['0.455억', 45_500_000],
  ['1.234억', 123_400_000],
  ['12,000만', 120_000_000],
  ['1억 2,000원', 100_002_000],
  ['1억 2천', 'amount_last_unit'],
  ['1억2000', 'amount_last_unit'],
  ['45만5', 'amount_last_unit'],
  ['3천5', 'amount_last_unit'],
  ['45만만', 'amount_unit'],
  ['45만 50만', 'amount_unit'],
  ['2백3천', 'amount_unit'],
  ['5만 1억', 'amount_unit'],
  ['45만 15000', 'amount_unit'],
  ['45.5만 5천', 'amount_unit'],
  ['5.200만', 'amount_separator'],
  ['1.450.000', 'amount_separator'],
  ['45,5만', 'amount_separator'],
  ['4,50,000', 'amount_separator'],
  ['45 50', 'amount_separator'],
  ['1,450 000', 'amount_separator'],
  ['450000.5', 'amount_separator'],
  ['1.23456만', 'amount_separator'],
  ['0,450', 'amount_separator'],
  ['−450,000', 'amount_negative'],
  ['-₩450,000', 'amount_negative'],
  ['₩-450,000', 'amount_negative'],
  ['(450,000)', 'amount_negative'],
  ['450000-', 'amount_negative'],
  ['45-50만', 'amount_range'],
  ['45～50만', 'amount_range'],
  ['사오십만', 'amount_range'],
  ['45만 이상', 'amount_range'],
  ['', 'bad_amount'],
  ['원', 'bad_amount'],
  ['억', 'bad_amount'],
  ['$450', 'bad_amount'],
  ['450k', 'bad_amount'],
  ['0x10', 'bad_amount'],
  ['45%', 'bad_amount'],
  ['45²', 'bad_amount'],
  ['①만', 'bad_amount'],
  ['4오만', 'bad_amount'],
  ['450\t000', 'bad_amount'],
  ['45O,OOO', 'bad_amount'],
  ['9007199254740993', 'too_big'],
])('the amount %j reads as %j', (typed, right) => {
  expect(readWon(typed)).toBe(right);
  expect(parseWon(typed)).toBe(typeof right === 'number' ? right : null);
});

test.each([
  ...readBackSamples,
  [0, '0원'],
  [9_999, '9,999원'],
  [100_000_001, '1억 1원'],
])('%i is said back as %s', (amount, said) => {
  expect(readBackWon(amount)).toBe(said);
});

test('an amount survives each way of writing it', () => {
  const group = fc.oneof(fc.constant(0), fc.nat(9_999));
  fc.assert(
    fc.property(fc.nat(100), group, group, (eok, man, won) => {
      const amount = eok * 1e8 + man * 1e4 + won;
      const forms = [
        String(amount),
        `₩${amount.toLocaleString('en-US')}`,
        `${eok * 1e4 + man}.${String(won).padStart(4, '0')}만`,
        readBackWon(amount),
      ];
      expect(forms.map(parseWon)).toEqual(forms.map(() => amount));
    }),
    seeded,
  );
});

test('any text gives a whole amount or none', () => {
  const unit = fc.constantFrom(...'0159,. -억만천백십오원₩e');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 8 }), typed => {
      const amount = parseWon(typed) ?? 0;
      expect(Number.isSafeInteger(amount) && amount >= 0).toBe(true);
    }),
    seeded,
  );
  for (const piece of ['1', '1,', '1 ', '만', '\u0301\u0323']) {
    expect(parseWon(piece.repeat(1_000_000))).toBeNull();
  }
});

test('an empty field has no amount, and is no error', () => {
  expect([' ', '45만', '45,00'].map(typed => read(typedWon, typed))).toEqual([
    undefined,
    450_000,
    'amount_separator',
  ]);
});

test('only 1 to 9,999 won may have meant 만', () => {
  expect([0, 1, 9_999, 10_000].map(amountIfManMeant)).toEqual([
    null,
    10_000,
    99_990_000,
    null,
  ]);
});

test.each([
  ['45', 450_000],
  ['45.5', 455_000],
  [' ₩４５．５５ ', 455_500],
  ['1,250.5', 12_505_000],
  ['45만', null],
  ['450.000', null],
  ['450000.5', null],
  ['45,5', null],
  ['-45.5', null],
  ['', null],
])('with 만 left unsaid, "%s" may be %s', (typed, meant) => {
  expect(typedIfManMeant(typed)).toBe(meant);
});

test.each([
  ...percentSamples,
  [45.125, 45.125],
  [' ４５．５％ ', 45.5],
  ['45프로', 45],
  ['45 퍼센트', 45],
  ['.5', 0.5],
  ['80', 80],
  ['0%', 0],
  [80.01, 'residual_range'],
  ['−5', 'residual_range'],
  ['45,5', 'bad_percent'],
  ['40~45', 'bad_percent'],
  ['4e1', 'bad_percent'],
  ['4 5', 'bad_percent'],
  ['45만', 'bad_percent'],
  ['', 'bad_percent'],
  [true, 'invalid'],
])('the residual percentage %j reads as %j', (typed, right) => {
  expect(read(bidFields.residualPct, typed)).toBe(right);
});

test.each([
  ['36', 36],
  ['３６ 개월', 36],
  ['36 Months', 36],
  ['3년', 36],
  ['36.5', 'term_choice'],
  ['36~48', 'term_choice'],
])('the term %j reads as %j', (typed, right) => {
  expect(read(typedMonths, typed)).toBe(right);
});
