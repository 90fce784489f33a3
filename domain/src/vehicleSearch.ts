import { brandSpellings } from './brands';
import type { QuoteRequest } from './request';
import { plainForm, searchForm } from './text';
import { vehicleNames } from './vehicleNames';

const spellingsByName = new Map(
  vehicleNames.flatMap(group =>
    group.map(name => [searchForm(name), group] as const),
  ),
);

// The longest name wins, so that `Sportage` is not read as `Sport`.
const anyName = new RegExp(
  [...spellingsByName.keys()].sort((a, b) => b.length - a.length).join('|'),
  'g',
);

/** What a search looks through: the vehicle as it was sent, in English and in Korean. */
export function vehicleSearchText({
  brand,
  model,
  trim,
}: Pick<QuoteRequest, 'brand' | 'model' | 'trim'>): string {
  const asSent = searchForm(`${model}${trim ?? ''}`);
  const brands = brandSpellings(brand);
  const respelled = [0, 1, 2].map(
    column =>
      (brands[Math.min(column, 1)] ?? brand) +
      asSent.replace(anyName, name => {
        const spellings = spellingsByName.get(name);
        return spellings?.[column] ?? spellings?.[1] ?? name;
      }),
  );
  return [...new Set([...brands, asSent, ...respelled].map(searchForm))].join(
    ' ',
  );
}

/** A vehicle matches a search when its text holds every one of these words. */
export function searchWords(query: string): string[] {
  return plainForm(query).split(/\s+/).map(searchForm).filter(Boolean);
}
