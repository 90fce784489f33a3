import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import {
  because,
  bidErrorsFor,
  bidFields,
  paymentBasisSchema,
  residualOf,
  typedMonths,
  typedWon,
  type Pricing,
} from '@chulgo/domain';
import { termsSchema, termsValuesSchema } from './terms/values';

/** What the bid form holds, and so what a draft keeps. */
export const bidValuesSchema = termsValuesSchema.extend({
  /** A payment that came from a template or an earlier bid. */
  reused: z
    .object({
      monthlyPayment: z.number(),
      quotedFor: paymentBasisSchema.partial(),
    })
    .nullable(),
});
export type BidValues = z.infer<typeof bidValuesSchema>;

/** Each rule sits on its own field, so that an empty payment hides no other error. */
export function bidFormSchema(request: Pricing) {
  const { discount, residualValue } = termsSchema.shape;
  const fits = (field: 'discount' | 'residualValue') => (amount?: number) =>
    !bidErrorsFor({ [field]: amount }, request)[field];
  return termsSchema.extend({
    monthlyPayment: typedWon.pipe(bidFields.monthlyPayment),
    termMonths: typedMonths.pipe(bidFields.termMonths),
    residualValue: residualValue.refine(
      fits('residualValue'),
      because('residual_range'),
    ),
    discount: discount
      .refine(fits('discount'), because('discount_range'))
      .transform(amount => amount ?? 0),
    reused: bidValuesSchema.shape.reused,
  });
}
export type CheckedBid = z.output<ReturnType<typeof bidFormSchema>>;
export type BidFormState = UseFormReturn<BidValues, unknown, CheckedBid>;

export const useBidFields = useFormContext<BidValues, unknown, CheckedBid>;

const financingSchema = termsSchema.pick({
  termMonths: true,
  discount: true,
  residualPct: true,
  residualValue: true,
});

/** The terms that a payment rests on, or `null` while one of them is missing or wrong. */
export function useFinancing(request: Pricing) {
  const { control } = useBidFields();
  const [termMonths, discount, residualPct, residualValue] = useWatch({
    control,
    name: ['termMonths', 'discount', 'residualPct', 'residualValue'],
  });
  const terms = financingSchema.safeParse({
    termMonths,
    discount,
    residualPct,
    residualValue,
  }).data;
  return terms?.termMonths
    ? {
        termMonths: terms.termMonths,
        discount: terms.discount ?? 0,
        ...residualOf(terms, request),
      }
    : null;
}
