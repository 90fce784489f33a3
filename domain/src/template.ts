import * as z from 'zod';
import { bidFields, hasOneResidual } from './bid';
import { because } from './fieldCodes';
import { limits } from './limits';
import { downPaymentKinds, productTypes } from './request';
import { requiredText } from './text';
import { idSchema, instantSchema, wonSchema } from './wire';

/** What a payment was quoted for, so that reusing it elsewhere can be questioned. */
const quoteBasisSchema = z.strictObject({
  priceMax: wonSchema,
  termMonths: bidFields.termMonths,
  downPayment: wonSchema,
  downPaymentKind: z.enum(downPaymentKinds),
  annualMileageKm: z.int().min(0).max(limits.annualMileageKm).nullable(),
});
export type QuoteBasis = z.infer<typeof quoteBasisSchema>;

export const paymentBasisSchema = quoteBasisSchema.extend({
  productType: z.enum(productTypes),
});
export type PaymentBasis = z.infer<typeof paymentBasisSchema>;

const templateFields = z.strictObject({
  name: requiredText(limits.name),
  productType: z.enum(productTypes).nullable(),
  monthlyPayment: bidFields.monthlyPayment.nullable(),
  residualValue: bidFields.residualValue.nullable(),
  residualPct: bidFields.residualPct.nullable(),
  discount: bidFields.discount.nullable(),
  termMonths: bidFields.termMonths.nullable(),
  services: bidFields.services,
  comment: bidFields.comment,
  quotedFor: quoteBasisSchema.nullable(),
});

const oneResidual = because('residual_twice', 'residualValue');

export const templatePatchSchema = templateFields
  .partial()
  .refine(hasOneResidual, oneResidual);
export type TemplatePatch = z.infer<typeof templatePatchSchema>;

export const templateInputSchema = templateFields
  .partial()
  .extend({ id: idSchema.optional(), name: templateFields.shape.name })
  .refine(hasOneResidual, oneResidual);
export type TemplateInput = z.infer<typeof templateInputSchema>;

export const templateSchema = templateFields.extend({
  id: idSchema,
  dealerId: idSchema,
  residualPct: z.number().nullable(),
  updatedAt: instantSchema,
});
export type BidTemplate = z.infer<typeof templateSchema>;

/**
 * What a template's payment is quoted for after an edit. A new payment is for
 * the term typed beside it. The form names no car, so the rest stays: without
 * it, the payment would go unquestioned on every request.
 */
export function templateBasisAfter(
  {
    quotedFor,
    monthlyPayment,
  }: Pick<BidTemplate, 'quotedFor' | 'monthlyPayment'>,
  edited: Pick<BidTemplate, 'monthlyPayment' | 'termMonths'>,
): QuoteBasis | null {
  if (!quotedFor || edited.monthlyPayment === null) {
    return null;
  }
  return edited.monthlyPayment === monthlyPayment
    ? quotedFor
    : { ...quotedFor, termMonths: edited.termMonths ?? quotedFor.termMonths };
}

/** A template holds its residual in one unit, so setting either clears the other. An instalment has none. */
export function templateResidualAfter(
  saved: TemplatePatch,
  patch: TemplatePatch,
): Pick<BidTemplate, 'residualValue' | 'residualPct'> {
  const {
    productType,
    residualValue = null,
    residualPct = null,
  } = { ...saved, ...patch };
  if (productType === 'instalment') {
    return { residualValue: null, residualPct: null };
  }
  return {
    residualValue: typeof patch.residualPct === 'number' ? null : residualValue,
    residualPct: typeof patch.residualValue === 'number' ? null : residualPct,
  };
}
