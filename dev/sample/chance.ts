export const chance = (probability: number) => Math.random() < probability;

export const between = (low: number, high: number) =>
  low + Math.random() * (high - low);

export const roundTo = (step: number, value: number) =>
  Math.round(value / step) * step;

export function oneOf<Item>(items: readonly Item[]): Item {
  const item = items[Math.floor(between(0, items.length))];
  if (item === undefined) {
    throw new RangeError('There is nothing to choose from');
  }
  return item;
}
