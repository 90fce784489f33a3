import { numberText, typedNumber, type Reading } from './typedNumber';

const man = 10_000;
const eok = man * man;

const units = [
  { mark: '억', zeros: 8 },
  { mark: '만', zeros: 4 },
  { mark: '천', zeros: 3 },
  { mark: '백', zeros: 2 },
  { mark: '십', zeros: 1 },
];
const anyUnit = /[억만천백십]/;
const numerals = '일이삼사오육칠팔구';

// Korean Windows draws a backslash as ₩, so that is what gets pasted.
const currencyBefore = /^(?:월 ?)?(?:[₩\\]|krw)? ?/;
const currencyAfter = / ?(원정?|won|krw|₩)?(?: ?\/ ?월)?$/;

const negative = /^[-△▲]|^[^-]*-$|^\(.*\)$/;
// 사오십만 is "forty or fifty 만".
const range = /[~∼〜-]|에서|부터|이상|이하|[일이삼사오육칠팔구]{2}/;
const strayCharacter = /[^\d,. 억만천백십일이삼사오육칠팔구]/;
const numeralBesideDigits =
  /[일이삼사오육칠팔구] ?[\d,.]|[\d,.] ?[일이삼사오육칠팔구]/;
const wellGrouped =
  /^(?:\d+|[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+))(?:\.\d+)?$/;
// 5.200만 may be 5,200만. No car costs thousands of 억, so 1.234억 is clear.
const dotMayGroup = /(?:^|[^\d,])[1-9]\d{0,2}\.\d{3}(?!\d| ?억)/;
// In speech, 1억 2천 is 1억 2천만, 45만 5 is 45만 5천, and 3천5 is 3천5백.
const lastUnitUnsaid = /억[^만]+$|만 ?\d\d?$|[천백] ?\d$/;

/** The value of `text` with `zeros` more zeros, or NaN when its units are out of order. */
function valueOf(text: string, zeros = 0): number {
  const unit = units.find(({ mark }) => text.includes(mark));
  if (!unit) {
    // Moving the point in the text is exact, where 1.1 * 1e4 is not.
    return Number(`${text}e${zeros}`);
  }
  const [count = '', rest = '', ...repeats] = text.split(unit.mark);
  const remainder = rest ? valueOf(rest, zeros) : 0;
  const isInOrder =
    repeats.length === 0 &&
    remainder < 10 ** (zeros + unit.zeros) &&
    !(rest && count.includes('.')) &&
    !(unit.zeros < 4 ? anyUnit : /만/).test(count);
  return isInOrder
    ? valueOf(count || '1', zeros + unit.zeros) + remainder
    : NaN;
}

function readAmount(amount: string, endsInWon: boolean): Reading {
  const figures = amount.split(anyUnit).map(figure => figure.trim());
  if (
    figures.some(figure => figure && !wellGrouped.test(figure)) ||
    dotMayGroup.test(amount)
  ) {
    return 'amount_separator';
  }
  const value = valueOf(amount.replace(/[, ]/g, ''));
  if (Number.isNaN(value)) {
    return 'amount_unit';
  }
  if (!endsInWon && lastUnitUnsaid.test(amount)) {
    return 'amount_last_unit';
  }
  if (value > Number.MAX_SAFE_INTEGER) {
    return 'too_big';
  }
  return Number.isInteger(value) ? value : 'amount_separator';
}

/** Reads an amount as dealers type or paste it, or names why it can't be read without a guess. */
export function readWon(typed: string): Reading {
  const text = numberText(typed).replace(currencyBefore, '');
  const amount = text.replace(currencyAfter, '');
  const inDigits = amount.replace(/[일이삼사오육칠팔구]/g, numeral =>
    String(numerals.indexOf(numeral) + 1),
  );
  if (!/[\d만천백십]/.test(inDigits)) {
    return 'bad_amount';
  }
  if (negative.test(amount)) {
    return 'amount_negative';
  }
  if (range.test(amount)) {
    return 'amount_range';
  }
  if (strayCharacter.test(amount) || numeralBesideDigits.test(amount)) {
    return 'bad_amount';
  }
  return readAmount(inDigits, Boolean(currencyAfter.exec(text)?.[1]));
}

export function parseWon(text: string): number | null {
  const reading = readWon(text);
  return typeof reading === 'number' ? reading : null;
}

/** A money field's text as won. Left empty, it is `undefined`. */
export const typedWon = typedNumber(readWon);

function withCommas(value: number): string {
  return value.toLocaleString('en-US');
}

/** An amount as it is said, exactly: 455000 is `45만 5,000원`. */
export function readBackWon(amount: number): string {
  const groups = [
    { count: Math.floor(amount / eok), mark: '억 ' },
    { count: Math.floor((amount % eok) / man), mark: '만 ' },
    { count: amount % man, mark: '' },
  ];
  const said = groups
    .filter(({ count }) => count > 0)
    .map(({ count, mark }) => withCommas(count) + mark);
  return `${said.join('') || 0}원`;
}

/** Dealers talk in 만, so 45 may be 45만. Returns that amount, or `null` when there is no doubt. */
export function amountIfManMeant(amount: number): number | null {
  return amount > 0 && amount < man ? amount * man : null;
}

/** The same for a field's text, where 45.5 is no amount by itself and may be 45.5만. */
export function typedIfManMeant(typed: string): number | null {
  const amount = parseWon(typed);
  if (amount !== null) {
    return amountIfManMeant(amount);
  }
  const meant = parseWon(`${typed.trim()}만`);
  const isFraction = /\d\.\d+$/.test(numberText(typed));
  return isFraction && meant && meant < eok ? meant : null;
}
