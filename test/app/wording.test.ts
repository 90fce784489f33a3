import { hourMs, minuteMs } from '@chulgo/domain';
import { languageFor } from '../../i18n';
import english from '../../i18n/en';
import korean from '../../i18n/ko';
import { formats } from '../../i18n/useFormat';

const lateOnTheLastOfJanuary = '2027-01-31T15:00:00Z';
const now = Date.parse(lateOnTheLastOfJanuary);

test.each([
  ['won', [2_150_000_000], '₩2,150,000,000', '2,150,000,000원'],
  ['compactWon', [0], '₩0', '0'],
  ['compactWon', [525_000], '₩525K', '52.5만'],
  ['compactWon', [999_990], '₩1M', '100만'],
  ['compactWon', [52_000_000], '₩52M', '5,200만'],
  ['compactWon', [99_999_000], '₩100M', '1억'],
  ['compactWon', [2_150_000_000], '₩2.15B', '21억 5,000만'],
  [
    'priceRange',
    [48_500_000, 120_000_000],
    '₩48.5M–120M',
    '4,850만~1억 2,000만\u00A0원',
  ],
  ['priceRange', [52_000_000, 52_000_000], '₩52M', '5,200만\u00A0원'],
  ['percent', [5.899], '5.9%', '5.9%'],
  ['percent', [-0.01, 0], '0%', '0%'],
  ['months', [1], '1 month', '1개월'],
  ['dateTime', [lateOnTheLastOfJanuary], 'Feb 1, 00:00', '2월 1일 00:00'],
  ['date', ['2027-01-31'], 'Jan 31, 2027', '2027년 1월 31일'],
  ['weekday', ['2027-01-31'], 'Sun, Jan 31', '1월 31일 (일)'],
  ['duration', [51 * hourMs + minuteMs], '2 days 3 hr', '2일 3시간'],
  ['duration', [hourMs], '1 hr', '1시간'],
  ['duration', [40_000], '40 sec', '40초'],
  ['ago', [now - 200_000, now], '3 min ago', '3분 전'],
  ['ago', [now + 500, now], 'Just now', '방금'],
])('%s of %j reads %s and %s', (name, args, inEnglish, inKorean) => {
  expect(formats.en[name](...args)).toBe(inEnglish);
  expect(formats.ko[name](...args)).toBe(inKorean);
});

test('the app takes the first of the device’s languages that it speaks', () => {
  expect(languageFor(['ja-JP', 'ko-KR', 'en-US'])).toBe('ko');
  expect(languageFor(['en-KR', 'ko-KR'])).toBe('en');
  expect(languageFor(['kok-IN'])).toBe('en');
});

function phrases(tree, path = '') {
  return typeof tree === 'string'
    ? [[path, tree]]
    : Object.entries(tree).flatMap(([key, branch]) =>
        phrases(branch, `${path}.${key}`),
      );
}

test('both languages have the same phrases, and none is blank', () => {
  const [en, ko] = [english, korean].map(tree => new Map(phrases(tree)));
  expect([...ko.keys()].sort()).toEqual([...en.keys()].sort());
  expect([...en, ...ko].filter(([, words]) => !words.trim())).toEqual([]);
});
