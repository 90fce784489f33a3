import { expect, test } from 'vitest';
import { searchWords, vehicleSearchText } from '@chulgo/domain';

test.each([
  ['케이8', 'Kia', 'K8', true],
  ['벤츠 이클래스', 'Mercedes-Benz', 'E-Class', true],
  ['E클래스', 'Mercedes-Benz', 'E-Class', true],
  ['e-class', 'Mercedes-Benz', 'E 클래스', true],
  ['지브이80', 'Genesis', 'GV80', true],
  ['ｇｖ８０', 'Genesis', 'GV80', true],
  ['sportage', 'Kia', '스포티지', true],
  ['G80', 'Genesis', 'GV80', false],
])('searching %s in %s %s gives %s', (query, brand, model, isFound) => {
  const text = vehicleSearchText({ brand, model, trim: null });
  expect(searchWords(query).every(word => text.includes(word))).toBe(isFound);
});
