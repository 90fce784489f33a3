import * as z from 'zod';
import { dealerSchema, dealerStatuses } from './account';
import { cancellers } from './deal';
import { limits } from './limits';
import { requiredText, text } from './text';
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  queryList,
  revisionSchema,
} from './wire';

export const reasonInputSchema = z.strictObject({
  reason: requiredText(limits.comment),
});
export type ReasonInput = z.infer<typeof reasonInputSchema>;

export const approveInputSchema = z.strictObject({ revision: revisionSchema });
export type ApproveInput = z.infer<typeof approveInputSchema>;

export const rejectInputSchema = approveInputSchema.extend(
  reasonInputSchema.shape,
);
export type RejectInput = z.infer<typeof rejectInputSchema>;

export const dealerListQuerySchema = pageQuerySchema.extend({
  status: queryList(z.enum(dealerStatuses)),
  q: text(limits.label).optional(),
});
export type DealerListQuery = z.infer<typeof dealerListQuerySchema>;

const earlierApplicationSchema = z.object({
  name: z.string(),
  phone: z.string(),
  dealership: z.string(),
  brandAffiliation: z.string(),
  idCardPath: z.string().nullable(),
  rejectReason: z.string().nullable(),
});
export type EarlierApplication = z.infer<typeof earlierApplicationSchema>;

export const dealerFlags = [
  'phoneInUse',
  'idCardInUse',
  'suspendedBefore',
] as const;

/** `GET /review/dealers/:id`. */
export const dealerFileSchema = dealerSchema.extend({
  earlierApplication: earlierApplicationSchema.nullable(),
  flags: z.array(z.enum(dealerFlags)),
  dealCounts: z.object({
    won: z.int(),
    live: z.int(),
    delivered: z.int(),
    cancelled: z.int(),
  }),
});
export type DealerFile = z.infer<typeof dealerFileSchema>;

export const accountEventKinds = [
  'submitted',
  'approved',
  'rejected',
  'suspended',
  'reinstated',
  'dealershipChanged',
  'phoneChanged',
] as const;

/** A row of `GET /review/dealers/:id/history`, newest first. */
export const historyEntrySchema = z.object({
  id: idSchema,
  kind: z.enum([...accountEventKinds, 'won', 'delivered', 'cancelled']),
  reason: z.string().nullable(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  cancelledBy: z.enum(cancellers).nullable(),
  createdAt: instantSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
