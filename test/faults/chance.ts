import { hash } from 'node:crypto';

/** Draws that follow from the seed and the name alone. */
export function chanceFor(seed, name) {
  let drawn = 0;
  const below = limit =>
    hash('sha1', `${seed} ${name} ${drawn++}`, 'buffer').readUInt32BE() % limit;
  return {
    below,
    between: (low, high) => low + below(high - low),
    oneOf: items => items[below(items.length)],
  };
}
