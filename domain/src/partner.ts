import * as z from 'zod';
import { publicProfileSchema } from './account';
import { bidFields, bidSchema } from './bid';
import { brandSchema } from './brands';
import { customerSchema } from './customer';
import { stages } from './deal';
import { because, type FieldCode } from './fieldCodes';
import { dayMs } from './kst';
import { limits } from './limits';
import { downPaymentKinds, productTypes, quoteRequestSchema } from './request';
import { requiredText, text } from './text';
import {
  dateSchema,
  idSchema,
  instantSchema,
  revisionSchema,
  wonSchema,
} from './wire';

export const requestInputSchema = z
  .strictObject({
    externalId: requiredText(limits.label),
    customerId: requiredText(limits.label),
    productType: z.enum(productTypes),
    brand: brandSchema,
    model: requiredText(limits.label),
    trim: text(limits.label)
      .nullish()
      .transform(trim => trim || null),
    priceMin: wonSchema,
    priceMax: wonSchema.min(1),
    termMonths: bidFields.termMonths,
    downPayment: wonSchema,
    downPaymentKind: z
      .enum(downPaymentKinds)
      .nullish()
      .transform(kind => kind ?? 'prepayment'),
    annualMileageKm: z
      .int()
      .min(0)
      .max(limits.annualMileageKm)
      .nullable()
      .default(null),
    region: requiredText(limits.label),
    notes: text(limits.notes)
      .nullish()
      .transform(notes => notes ?? ''),
    deadline: instantSchema.transform(instant =>
      new Date(instant).toISOString(),
    ),
  })
  .refine(
    input => input.priceMin <= input.priceMax,
    because('below_minimum_price', 'priceMax'),
  )
  .refine(
    input => input.downPayment <= input.priceMax,
    because('too_big', 'downPayment'),
  );
export type RequestInput = z.infer<typeof requestInputSchema>;

export function deadlineError(deadline: string, now: string): FieldCode | null {
  const ahead = Date.parse(deadline) - Date.parse(now);
  if (ahead <= 0) {
    return 'in_the_past';
  }
  return ahead > limits.deadlineDays * dayMs ? 'too_far_ahead' : null;
}

export const partnerRequestSchema = quoteRequestSchema.extend({
  externalId: z.string(),
  customerId: z.string(),
  selectedBidId: idSchema.nullable(),
  deal: z
    .object({
      id: idSchema,
      stage: z.enum(stages),
      contractDate: dateSchema.nullable(),
      deliveryDate: dateSchema.nullable(),
      photoPaths: z.array(z.string()),
      cancelReason: z.string().nullable(),
      stageChangedAt: instantSchema,
    })
    .nullable(),
});
export type PartnerRequest = z.infer<typeof partnerRequestSchema>;

export const partnerBidSchema = bidSchema
  .omit({ impliedRatePct: true })
  .extend({ dealer: publicProfileSchema });
export type PartnerBid = z.infer<typeof partnerBidSchema>;

export const selectionInputSchema = z.strictObject({
  bidId: idSchema,
  revision: revisionSchema,
  customer: customerSchema,
});
export type SelectionInput = z.infer<typeof selectionInputSchema>;

export const selectionSchema = z.object({ dealId: idSchema });

export type WebhookType =
  | 'bid.submitted'
  | 'bid.updated'
  | 'bid.withdrawn'
  | 'request.closed'
  | 'request.expired'
  | 'deal.stage_changed';
