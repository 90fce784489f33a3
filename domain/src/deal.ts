import * as z from 'zod';
import { bidSchema, serviceTypes } from './bid';
import { because } from './fieldCodes';
import { limits } from './limits';
import { periods } from './periods';
import { productTypes, quoteRequestSchema } from './request';
import { requiredText, text } from './text';
import {
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  queryList,
} from './wire';

export const liveStages = [
  'consultation',
  'contract',
  'deliveryDate',
  'checklist',
  'photos',
] as const;
export const stages = [...liveStages, 'delivered', 'cancelled'] as const;
export type Stage = (typeof stages)[number];

export const cancellers = ['dealer', 'customer', 'reviewer'] as const;

const checklistItemSchema = z.object({
  type: z.enum(serviceTypes),
  done: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** A row of the Customers list. It holds no full name and no phone. */
export const dealSummarySchema = z.object({
  id: idSchema,
  requestId: idSchema,
  stage: z.enum(stages),
  customerInitial: z.string(),
  productType: z.enum(productTypes),
  brand: z.string(),
  model: z.string(),
  trim: z.string().nullable(),
  monthlyPayment: z.int(),
  contractDate: dateSchema.nullable(),
  deliveryDate: dateSchema.nullable(),
  followUpDate: dateSchema.nullable(),
  checklist: z.array(checklistItemSchema),
  /** The dealer's last action on the deal, or `null` before the first. */
  touchedAt: instantSchema.nullable(),
  stageChangedAt: instantSchema,
  createdAt: instantSchema,
});
export type DealSummary = z.infer<typeof dealSummarySchema>;

export const dealDateFields = [
  'contractDate',
  'deliveryDate',
  'followUpDate',
] as const;
export type DealDateField = (typeof dealDateFields)[number];

export const timelineKinds = [
  'note',
  'call',
  'text',
  'stage',
  ...dealDateFields,
] as const;

export const timelineEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(timelineKinds),
  text: z.string(),
  /** For a change: the stage or date before, and after. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  createdAt: instantSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const dealSchema = dealSummarySchema.extend({
  bidId: idSchema,
  dealerId: idSchema,
  /** Both are `null` once the customer's data has been erased. */
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  consultNotes: z.string(),
  /** The delivery date has passed its gate, and passes again while it is unchanged. */
  deliveryDateAccepted: z.boolean(),
  photoPaths: z.array(z.string()),
  cancelReason: z.string().nullable(),
  cancelledBy: z.enum(cancellers).nullable(),
  /** The latest entry first. */
  timeline: z.array(timelineEntrySchema),
  bid: bidSchema,
  request: quoteRequestSchema,
});
export type Deal = z.infer<typeof dealSchema>;

export const dealListQuerySchema = pageQuerySchema.extend({
  stage: queryList(z.enum(stages)),
  q: text(limits.label).optional(),
  wonIn: z.enum(periods).optional(),
  deliveredIn: z.enum(periods).optional(),
});
export type DealListQuery = z.infer<typeof dealListQuerySchema>;

/** `GET /deals/counts`. */
export const dealCountsSchema = z.record(z.enum(stages), z.int());
export type DealCounts = z.infer<typeof dealCountsSchema>;

export const dealPatchSchema = z
  .strictObject({
    consultNotes: text(limits.notes),
    contractDate: dateSchema,
    deliveryDate: dateSchema,
    followUpDate: dateSchema.nullable(),
  })
  .partial();
export type DealPatch = z.infer<typeof dealPatchSchema>;

export const tickInputSchema = z.strictObject({ done: z.boolean() });
export type TickInput = z.infer<typeof tickInputSchema>;

export const stageInputSchema = z
  .strictObject({
    from: z.enum(stages),
    to: z.enum(stages),
    cancelReason: text(limits.comment).nullish(),
  })
  .refine(
    ({ to, cancelReason }) => to !== 'cancelled' || cancelReason,
    because('required', 'cancelReason'),
  );
export type StageInput = z.infer<typeof stageInputSchema>;

/** `POST /deals/:id/notes`, answered with the deal. */
export const noteInputSchema = z.strictObject({
  id: idSchema.optional(),
  text: requiredText(limits.notes),
});
export type NoteInput = z.infer<typeof noteInputSchema>;

/** `POST /deals/:id/contacts`, answered with the deal: a call or text was started. */
export const contactInputSchema = z.strictObject({
  id: idSchema.optional(),
  kind: z.enum(['call', 'text']),
  /** For one that is reported late. It is held between the deal's start and now. */
  startedAt: instantSchema.optional(),
});
export type ContactInput = z.infer<typeof contactInputSchema>;
