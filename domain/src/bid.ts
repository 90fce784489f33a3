import * as z from 'zod';
import { because, type FieldCode } from './fieldCodes';
import { limits } from './limits';
import { periods } from './periods';
import {
  bidStatuses,
  feedRowSchema,
  quoteRequestSchema,
  type QuoteRequest,
} from './request';
import { text } from './text';
import { readPercent, valueOrIssue } from './typedNumber';
import { idSchema, instantSchema, pageQuerySchema, queryList } from './wire';

export const termChoices = [12, 24, 36, 48, 60] as const;
export const paymentRange = { min: 10_000, max: 10_000_000 } as const;
export const maxResidualPct = 80;

export const residualUnits = ['pct', 'won'] as const;

export const serviceTypes = ['tint', 'dashcam', 'ppf', 'coating'] as const;
export type ServiceType = (typeof serviceTypes)[number];

const serviceItemSchema = z.strictObject({
  type: z.enum(serviceTypes),
  note: text(limits.serviceNote).default(''),
});
export type ServiceItem = z.infer<typeof serviceItemSchema>;

function wholeNumberWithin(min: number, max: number, code: FieldCode) {
  return z.int().min(min, because(code)).max(max, because(code));
}

/** The rules that hold whatever the request. Templates share them. */
export const bidFields = {
  monthlyPayment: wholeNumberWithin(
    paymentRange.min,
    paymentRange.max,
    'payment_range',
  ),
  discount: wholeNumberWithin(0, limits.price, 'discount_range'),
  termMonths: z
    .int()
    .refine(
      months => termChoices.some(term => term === months),
      because('term_choice'),
    )
    .meta({ enum: [...termChoices] }),
  residualValue: wholeNumberWithin(0, limits.price, 'residual_range'),
  residualPct: z
    .union([z.number(), z.string()])
    .meta({
      description: `0 to ${maxResidualPct}, as a number or as typed: "45.5%"`,
    })
    .transform((given, context) =>
      typeof given === 'string'
        ? valueOrIssue(readPercent(given), context)
        : given,
    )
    .pipe(
      z
        .number()
        .min(0, because('residual_range'))
        .max(maxResidualPct, because('residual_range')),
    ),
  services: z
    .array(serviceItemSchema)
    .max(serviceTypes.length)
    .refine(
      items => new Set(items.map(item => item.type)).size === items.length,
      because('duplicate'),
    ),
  comment: text(limits.comment),
};

interface Residual {
  residualValue?: number | null;
  residualPct?: number | null;
}

export function hasOneResidual({
  residualValue,
  residualPct,
}: Residual): boolean {
  return typeof residualValue !== 'number' || typeof residualPct !== 'number';
}

export const bidInputSchema = z
  .strictObject({
    monthlyPayment: bidFields.monthlyPayment,
    termMonths: bidFields.termMonths,
    discount: bidFields.discount.default(0),
    residualValue: bidFields.residualValue.nullish(),
    residualPct: bidFields.residualPct.nullish(),
    services: bidFields.services.default([]),
    comment: bidFields.comment.default(''),
  })
  .refine(hasOneResidual, because('residual_twice', 'residualValue'));
export type BidInput = z.infer<typeof bidInputSchema>;

export const bidTermsSchema = z.object({
  monthlyPayment: z.int(),
  residualValue: z.int(),
  residualPct: z.number(),
  /** The unit that was typed, and so is exact. */
  residualUnit: z.enum(residualUnits),
  discount: z.int(),
  termMonths: z.int(),
  services: z.array(serviceItemSchema),
  comment: z.string(),
});
export type BidTerms = z.infer<typeof bidTermsSchema>;

export const bidSchema = bidTermsSchema.extend({
  id: idSchema,
  requestId: idSchema,
  dealerId: idSchema,
  status: z.enum(bidStatuses),
  revision: z.int(),
  totalCost: z.int(),
  impliedRatePct: z.number().nullable(),
  rank: z.int().nullable(),
  rankOf: z.int().nullable(),
  submittedAt: instantSchema,
  updatedAt: instantSchema,
});
export type Bid = z.infer<typeof bidSchema>;

export const bidWithRequestSchema = bidSchema.extend({
  request: quoteRequestSchema,
});
export type BidWithRequest = z.infer<typeof bidWithRequestSchema>;

export const bidListQuerySchema = pageQuerySchema.extend({
  status: queryList(z.enum(bidStatuses)),
  /** Keeps the bids that the dashboard counts for this period. */
  period: z.enum(periods).optional(),
});
export type BidListQuery = z.infer<typeof bidListQuerySchema>;

export const requestDetailSchema = feedRowSchema.extend({
  myBid: bidSchema.nullable(),
  myDealId: idSchema.nullable(),
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

/** `GET /requests/:id/previous-bid`: the dealer's latest bid on this model and product. */
export const previousBidSchema = z.object({
  bid: bidWithRequestSchema.nullable(),
});
export type PreviousBid = z.infer<typeof previousBidSchema>;

/** The facts of a request that a bid's figures depend on. They never change. */
export type Pricing = Pick<
  QuoteRequest,
  'productType' | 'priceMax' | 'downPayment' | 'downPaymentKind'
>;
