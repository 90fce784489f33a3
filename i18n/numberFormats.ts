import type { TFunction } from 'i18next';
import type { Language } from '@chulgo/domain';

// Both languages group digits alike.
const digits = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

function number(value: number, decimals = 2): string {
  // Adding zero turns a rounded -0 into 0.
  return digits.format(Number(value.toFixed(decimals)) + 0);
}

function koreanUnits(amount: number): string {
  if (amount < 1e4) {
    return number(amount);
  }
  const man = Number((amount / 1e4).toFixed(amount < 1e6 ? 1 : 0));
  const [eok, rest] = [Math.floor(man / 1e4), man % 1e4];
  return [eok && `${number(eok)}억`, rest && `${number(rest)}만`]
    .filter(Boolean)
    .join(' ');
}

const englishUnits = [
  { from: 999_950_000, size: 1e9, mark: 'B', decimals: 2 },
  { from: 999_950, size: 1e6, mark: 'M', decimals: 1 },
  { from: 1_000, size: 1e3, mark: 'K', decimals: 1 },
];

function englishShort(amount: number): string {
  const unit = englishUnits.find(({ from }) => amount >= from);
  return unit
    ? number(amount / unit.size, unit.decimals) + unit.mark
    : number(amount);
}

export function numberFormats(t: TFunction, language: Language) {
  const korean = language === 'ko';
  const short = korean ? koreanUnits : englishShort;
  return {
    number,
    /** ₩520,000 or 520,000원. */
    won: (amount: number) => t('format.won', { amount: number(amount, 0) }),
    /** ₩52M or 5,200만. */
    compactWon: (amount: number) => (korean ? '' : '₩') + short(amount),
    /** ₩48M–52M or 4,800만~5,200만 원. */
    priceRange(min: number, max: number) {
      const ends = [...new Set([short(min), short(max)])];
      const amount = ends.join(korean ? '~' : '–');
      // 원 stands apart from a unit, as a money field reads it back.
      return t('format.won', { amount: amount.replace(/[만억]$/, '$&\u00A0') });
    },
    /** Takes points, not a fraction: 45.5 is 45.5%. */
    percent: (points: number, decimals = 2) => `${number(points, decimals)}%`,
    months: (value: number) =>
      t(value === 1 ? 'format.month' : 'format.months', { value }),
    km: (distance: number) => t('format.km', { distance: number(distance) }),
  };
}
