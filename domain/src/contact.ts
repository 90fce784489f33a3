import * as z from 'zod';
import { because } from './fieldCodes';
import { limits } from './limits';
import { plainForm } from './text';

/** Reads an address as mail apps copy it: `mailto:a@b.kr`, or `Kim <a@b.kr>;`. */
function bareAddress(typed: string): string {
  const plain = plainForm(typed).toLowerCase().replace(/[,;]$/, '');
  const [, name = '', bracketed = plain] =
    /^([^<>]*)<([^<>]+)>$/.exec(plain) ?? [];
  const namesAnother = name.includes('@') && /[,;]/.test(name);
  return (namesAnother ? plain : bracketed).replace(/^mailto:/, '').trim();
}

export const emailSchema = z
  .string()
  .overwrite(bareAddress)
  .min(1, because('required'))
  .refine(
    address => address.length <= limits.email && z.regexes.email.test(address),
    because('bad_email'),
  )
  .meta({ format: 'email', example: 'dealer@example.com' });

const koreanNumbers = [
  /^(010)(\d{4})(\d{4})$/,
  /^(01[16-9]|02|0(?:3[1-3]|4[1-4]|5[1-5]|6[1-4])|050\d|080)(\d{3,4})(\d{4})$/,
  /^(070)(\d{4})(\d{4})$/,
  /^(1[568]\d\d)(\d{4})$/,
];

function nationalDigits(typed: string): string {
  // The vowel ㅡ is the nearest thing to a dash on a Hangul keypad.
  return plainForm(typed.replace(/ㅡ/g, '-'))
    .replace(/^tel[:.]/i, '')
    .replace(/[\s()./·\u2010-\u2015\u2212-]/g, '')
    .replace(/^(?:\+|00)?82(?=1\d{7}$)/, '')
    .replace(/^(?:\+|00)?820?/, '0');
}

export const phoneSchema = z
  .string()
  .overwrite(nationalDigits)
  .min(1, because('required'))
  .refine(
    digits => koreanNumbers.some(pattern => pattern.test(digits)),
    because('bad_phone'),
  )
  .meta({ example: '010-1234-5678' });

/** `01012345678` as `010-1234-5678`. */
export function formatPhone(digits: string): string {
  const groups = koreanNumbers.map(form => form.exec(digits)).find(Boolean);
  return groups ? groups.slice(1).join('-') : digits;
}
