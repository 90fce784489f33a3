import * as z from 'zod';
import type { FieldCode } from './fieldCodes';
import { limits } from './limits';
import { plainForm } from './text';

/** A typed number's value, or why it has none. */
export type Reading = number | FieldCode;

const digitCount = (text: string) => text.replace(/[^\d０-９]/g, '').length;

/** One spelling of each digit, space and dash. Text that can't be a number comes back empty. */
export function numberText(typed: string): string {
  if (typed.trim().length > limits.label) {
    return '';
  }
  const plain = plainForm(typed);
  // Folding would also make 452 of 45² and of 45②.
  if (digitCount(plain) !== digitCount(typed)) {
    return '';
  }
  return (
    plain
      .toLowerCase()
      // Tabs and line breaks stay: they part the cells of a spreadsheet.
      .replace(/ +/g, ' ')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
  );
}

export function readPercent(typed: string): Reading {
  const figure = /^(-?(?:\d+\.?|\d*\.\d+)) ?(?:%|퍼센트|퍼|프로)?$/.exec(
    numberText(typed),
  )?.[1];
  // Adding zero turns -0 into 0.
  return figure ? Number(figure) + 0 : 'bad_percent';
}

function readMonths(typed: string): Reading {
  const [, count, years] =
    /^(\d+) ?(?:개월|달|months?|(년|years?))?$/.exec(numberText(typed)) ?? [];
  return count ? Number(count) * (years ? 12 : 1) : 'term_choice';
}

/** For a zod transform: the reading's value, or an issue with its cause. */
export function valueOrIssue(reading: Reading, context: z.RefinementCtx) {
  if (typeof reading === 'number') {
    return reading;
  }
  context.addIssue({ code: 'custom', message: reading });
  return z.NEVER;
}

/** A field's text as a number. Left empty, it is `undefined`. */
export function typedNumber(read: (typed: string) => Reading) {
  return z
    .string()
    .transform((typed, context) =>
      typed.trim() === '' ? undefined : valueOrIssue(read(typed), context),
    );
}

export const typedPercent = typedNumber(readPercent);
export const typedMonths = typedNumber(readMonths);
