import * as z from 'zod';
import { feedQuerySchema, languages, meSchema } from '@chulgo/domain';
import { contactSchema } from '../contacts';
import { draftSchema } from '../drafts';
import { refusedTickSchema, tickSchema } from '../ticks';
import { storedUploadSchema } from '../uploads';

/**
 * Starts every key. A change that the schemas below can't read from an older
 * phone needs a new version, and a step that carries unsent work over.
 */
export const formatPrefix = 'chulgo/v1/';

/** Android can't read a value of 2 MB, and a character takes up to three bytes. */
export const maxValueLength = 400_000;
/** Only the start of a long list is stored. */
export const maxListLength = 200_000;

export interface Slot<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

const filterSchema = z
  .object(feedQuerySchema.shape)
  .omit({ cursor: true, limit: true })
  .extend({ unbid: z.boolean().optional() });

/** What belongs to the phone, whoever is signed in. */
export const stored = {
  me: { key: 'me', schema: meSchema },
  language: { key: 'language', schema: z.enum(languages).nullable() },
  filter: { key: 'filter', schema: filterSchema },
  clockLead: { key: 'clockLead', schema: z.number() },
};

/** One damaged item does not cost the others. */
export function listOf<Item>(item: z.ZodType<Item>) {
  return z
    .array(item.nullable().catch(null))
    .transform(items => items.filter(each => each !== null));
}

/** An account's work that the server does not have yet. Each list has its own key. */
export const unsentSchemas = {
  drafts: listOf(draftSchema),
  ticks: listOf(tickSchema),
  refusedTicks: listOf(refusedTickSchema),
  contacts: listOf(contactSchema),
  uploads: listOf(storedUploadSchema),
};
export type Unsent = z.infer<z.ZodObject<typeof unsentSchemas>>;

export function accountKey(accountId: string, name: string): string {
  return `account/${accountId}/${name}`;
}

/** The reverse of `accountKey`. Both parts are missing for a key of the phone's. */
export function partsOfKey(key: string) {
  const [, accountId, name] = /^account\/([^/]+)\/(.*)/.exec(key) ?? [];
  return { accountId, name };
}
