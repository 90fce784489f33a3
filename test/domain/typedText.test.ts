import { expect, test } from 'vitest';
import {
  brandSchema,
  brandSpellings,
  emailSchema,
  formatPhone,
  knownBrands,
  phoneSchema,
  requiredText,
} from '@chulgo/domain';
import { read } from './read';

const mobile = '01012345678';
const address = 'dealer@example.com';

test.each([
  ['010-1234-5678', mobile],
  ['010 1234 5678', mobile],
  ['+82 10-1234-5678', mobile],
  ['+82 (0)10 1234 5678', mobile],
  ['(+82) 010.1234.5678', mobile],
  ['０１０－１２３４－５６７８', mobile],
  ['\u202D010‑1234‑5678\u202C', mobile],
  ['tel:+821012345678', mobile],
  ['Tel. 010-1234-5678', mobile],
  ['010ㅡ1234ㅡ5678', mobile],
  ['02-345-6789', '023456789'],
  ['031)123-4567', '0311234567'],
  ['1588-1234', '15881234'],
  ['+82 1588-1234', '15881234'],
  ['010-1234-567', 'bad_phone'],
  ['010-1234-56789', 'bad_phone'],
  ['02-345-6789~90', 'bad_phone'],
  ['+1 415 555 0100', 'bad_phone'],
  ['010-****-5678', 'bad_phone'],
  [' ', 'required'],
])('the phone number %j reads as %j', (typed, right) => {
  expect(read(phoneSchema, typed)).toBe(right);
});

test.each([
  '010-1234-5678',
  '02-345-6789',
  '02-3456-7890',
  '0507-1234-5678',
  '1588-1234',
])('%s is shown as it is usually written', written => {
  expect(formatPhone(phoneSchema.parse(written))).toBe(written);
});

test.each([
  [' Dealer@Example.COM ', address],
  ['ｄｅａｌｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ', address],
  ['mailto:dealer@example.com', address],
  ['박서준 <Dealer@example.com>', address],
  ['"박서준" <dealer@example.com>;', address],
  ['\u200Bdealer@example.com\n', address],
  ['dealer+kia@example.co.kr', 'dealer+kia@example.co.kr'],
  ['dealer@example', 'bad_email'],
  ['dealer@example,com', 'bad_email'],
  ['dea ler@example.com', 'bad_email'],
  ['a@example.com, b@example.com', 'bad_email'],
  ['a@example.com, Kim <b@example.com>', 'bad_email'],
  ['', 'required'],
])('the address %j reads as %j', (typed, right) => {
  expect(read(emailSchema, typed)).toBe(right);
});

test.each([
  ['현대', 'Hyundai'],
  ['HYUNDAI', 'Hyundai'],
  ['기아', 'Kia'],
  ['bmw', 'BMW'],
  ['벤츠', 'Mercedes-Benz'],
  ['제네시스', 'Genesis'],
  ['현대'.normalize('NFD'), 'Hyundai'],
  [' 현대 자동차 ', 'Hyundai'],
  ['ＢＭＷ', 'BMW'],
  ['mercedes benz', 'Mercedes-Benz'],
  ['쌍용', 'KGM'],
  [' Rivian ', 'Rivian'],
  ['constructor', 'constructor'],
  ['', 'required'],
])('the brand %j reads as %j', (typed, right) => {
  expect(read(brandSchema, typed)).toBe(right);
});

test('no two brands share a spelling', () => {
  for (const brand of knownBrands) {
    expect(
      new Set(brandSpellings(brand).map(name => brandSchema.parse(name))),
    ).toEqual(new Set([brand]));
  }
});

test.each([
  [' 김민준\n', '김민준'],
  ['김민준'.normalize('NFD'), '김민준'],
  ['🚗🚗🚗', '🚗🚗🚗'],
  ['<%"', '<%"'],
  ['남궁민준', 'too_long'],
  ['a\0', 'bad_character'],
  ['\uD83D', 'bad_character'],
  [' \u200B', 'required'],
])('under a limit of three, %j reads as %j', (typed, right) => {
  expect(read(requiredText(3), typed)).toBe(right);
});
