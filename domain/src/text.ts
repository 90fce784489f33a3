import * as z from 'zod';
import { because } from './fieldCodes';

// Under the `u` flag a surrogate matches only when it has no partner.
const loneSurrogate = /[\uD800-\uDFFF]/u;
// Chat and contact apps put these around text that is copied out of them.
const invisibleMarks = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** PostgreSQL refuses NUL, and UTF-8 has no form for half a surrogate pair. */
export function isStorable(value: string): boolean {
  return !value.includes('\0') && !loneSurrogate.test(value);
}

/** The length that a limit counts: code points, once trimmed and composed. */
export function textLength(value: string): number {
  return Array.from(value.trim().normalize('NFC')).length;
}

/** For values, not prose: folds full-width forms and drops invisible marks. */
export function plainForm(value: string): string {
  return value.normalize('NFKC').replace(invisibleMarks, '').trim();
}

/** The form in which names are compared: no case, spaces, dots or dashes. */
export function searchForm(value: string): string {
  return plainForm(value)
    .toLowerCase()
    .replace(/[\s.·\u2010-\u2015-]/g, '');
}

export function text(max: number) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(isStorable, because('bad_character'))
    .refine(
      value => value.length <= max || textLength(value) <= max,
      because('too_long'),
    )
    .meta({ maxLength: max });
}

export function requiredText(max: number) {
  return text(max)
    .refine(value => plainForm(value) !== '', because('required'))
    .meta({ minLength: 1, maxLength: max });
}
