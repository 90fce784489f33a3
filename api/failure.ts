import * as z from 'zod';
import { errorSchema } from '@chulgo/domain';

export const failureSchema = errorSchema.omit({ message: true }).extend({
  code: z.union([errorSchema.shape.code, z.literal('offline')]),
  retryAfterSeconds: z.number().optional(),
});

/** Every failed call ends as one of these. A timeout counts as `offline`. */
export type Failure = z.infer<typeof failureSchema>;

/** Reads a hook's `error`, or whatever `unwrap()` threw. */
export function failureOf(error: unknown): Failure {
  return failureSchema.safeParse(error).data ?? { code: 'internal' };
}

const passingCodes: Failure['code'][] = [
  'offline',
  'unavailable',
  'rate_limited',
  'internal',
  'unauthenticated',
  'suspended',
];

/** Nothing was wrong with the call itself, so it is worth sending again later. */
export function isPassing({ code }: Failure): boolean {
  return passingCodes.includes(code);
}

/** A mutation's failure, or `null` when it worked. */
export function failureIn({ error }: { error?: unknown }): Failure | null {
  return error ? failureOf(error) : null;
}
