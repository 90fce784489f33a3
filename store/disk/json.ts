import type * as z from 'zod';

/** A value that is missing, damaged or of another shape reads as `undefined`. */
export function parseStored<Value>(
  json: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return json ? schema.parse(JSON.parse(json)) : undefined;
  } catch {
    return undefined;
  }
}

/** As many of the first items as fit in this many characters of JSON. */
export function firstThatFit<Item>(items: Item[], room: number): Item[] {
  let used = 0;
  const overflow = items.findIndex(item => {
    used += JSON.stringify(item).length + 1;
    return used > room;
  });
  return overflow === -1 ? items : items.slice(0, overflow);
}
