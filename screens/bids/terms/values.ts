import * as z from 'zod';
import {
  bidFields,
  limits,
  residualUnits,
  serviceTypes,
  text,
  typedMonths,
  typedPercent,
  typedWon,
  type BidTemplate,
  type BidTerms,
} from '@chulgo/domain';
import { formats } from '../../../i18n/useFormat';

const serviceRowSchema = z.object({
  type: z.enum(serviceTypes),
  included: z.boolean(),
  note: z.string(),
});

/** The fields that a bid and a template share, as they are typed. */
export const termsValuesSchema = z.object({
  monthlyPayment: z.string(),
  termMonths: z.string(),
  /** Which of the next two is on show. The other is empty. */
  residualUnit: z.enum(residualUnits),
  residualPct: z.string(),
  residualValue: z.string(),
  discount: z.string(),
  services: z.array(serviceRowSchema).length(serviceTypes.length),
  comment: z.string(),
});
export type TermsValues = z.infer<typeof termsValuesSchema>;

export const textFields = [
  'monthlyPayment',
  'termMonths',
  'residualPct',
  'residualValue',
  'discount',
  'comment',
] as const;

const includedServices = z
  .array(
    serviceRowSchema
      // A hidden note must not hold the form up.
      .overwrite(row => (row.included ? row : { ...row, note: '' }))
      .pipe(serviceRowSchema.extend({ note: text(limits.serviceNote) })),
  )
  .transform(rows =>
    rows.filter(row => row.included).map(({ type, note }) => ({ type, note })),
  );

/** Reads the fields under a bid's rules. Any of them may be empty. */
export const termsSchema = termsValuesSchema.extend({
  monthlyPayment: typedWon.pipe(bidFields.monthlyPayment.optional()),
  termMonths: typedMonths.pipe(bidFields.termMonths.optional()),
  residualPct: typedPercent.pipe(bidFields.residualPct.out.optional()),
  residualValue: typedWon.pipe(bidFields.residualValue.optional()),
  discount: typedWon.pipe(bidFields.discount.optional()),
  services: includedServices,
  comment: bidFields.comment,
});

type SavedTerms = Partial<
  Pick<BidTemplate, Exclude<keyof TermsValues, 'residualUnit'>> &
    Pick<BidTerms, 'residualUnit'>
>;

const amountText = (amount?: number | null) =>
  typeof amount === 'number' ? formats.en.number(amount) : '';

/** A bid's or a template's terms as the fields show them. */
export function termsValuesOf(saved: SavedTerms): TermsValues {
  const residualUnit =
    saved.residualUnit ??
    (typeof saved.residualValue === 'number' ? 'won' : 'pct');
  return {
    monthlyPayment: amountText(saved.monthlyPayment),
    termMonths: String(saved.termMonths ?? ''),
    residualUnit,
    residualPct: residualUnit === 'pct' ? String(saved.residualPct ?? '') : '',
    residualValue:
      residualUnit === 'won' ? amountText(saved.residualValue) : '',
    discount: amountText(saved.discount),
    services: serviceTypes.map(type => {
      const item = saved.services?.find(service => service.type === type);
      return { type, included: Boolean(item), note: item?.note ?? '' };
    }),
    comment: saved.comment ?? '',
  };
}

/** An empty field is sent as `null`, so that saving clears what the template held. */
export function templateTermsOf(terms: z.output<typeof termsSchema>) {
  return {
    monthlyPayment: terms.monthlyPayment ?? null,
    termMonths: terms.termMonths ?? null,
    residualPct: terms.residualPct ?? null,
    residualValue: terms.residualValue ?? null,
    discount: terms.discount ?? null,
    services: terms.services,
    comment: terms.comment,
  };
}
