import * as z from 'zod';
import { because } from './fieldCodes';
import { limits } from './limits';

export const idSchema = z.guid().toLowerCase();

const inOurEra = (value: string) => value >= '1970' && value < '2200';

export const instantSchema = z.iso
  .datetime({ offset: true, ...because('bad_date') })
  .refine(inOurEra, because('bad_date'));

export const dateSchema = z.iso
  .date(because('bad_date'))
  .refine(inOurEra, because('bad_date'));

export const wonSchema = z.int().min(0).max(limits.price);

/** A whole number in a query string. An empty value counts as left out. */
export function queryNumber<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(value => {
    if (value === '') {
      return undefined;
    }
    return typeof value === 'string' && /^\d+$/.test(value)
      ? Number(value)
      : value;
  }, schema);
}

/** Several values in a query string, separated by commas. */
export function queryList<Item extends z.ZodType>(item: Item) {
  return z
    .preprocess(
      value =>
        typeof value === 'string' ? value.split(',').filter(Boolean) : value,
      z.array(item).max(limits.brands),
    )
    .optional();
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(limits.label, because('invalid')).optional(),
  limit: queryNumber(z.int().min(1).max(limits.pageMax)).default(
    limits.pageDefault,
  ),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const revisionSchema = z.int32().min(0);
