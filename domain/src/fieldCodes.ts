import * as z from 'zod';

/** Why a field was refused. A schema's message is always one of these, and the app words it. */
export const fieldCodes = [
  'required',
  'invalid',
  'unknown_field',
  'too_long',
  'too_many',
  'too_small',
  'too_big',
  'duplicate',
  'bad_character',
  'bad_date',
  'bad_email',
  'bad_phone',
  'bad_code',
  'taken',
  'wrong_code',
  'wrong_password',
  'password_length',
  'password_common',
  'consent_required',
  'in_the_past',
  'too_far_ahead',
  'before_contract',
  'after_delivery',
  'below_minimum_price',
  'not_next_stage',
  'bad_amount',
  'amount_separator',
  'amount_negative',
  'amount_range',
  'amount_unit',
  'amount_last_unit',
  'bad_percent',
  'payment_range',
  'term_choice',
  'residual_range',
  'residual_twice',
  'discount_range',
] as const;

export type FieldCode = (typeof fieldCodes)[number];

export function isFieldCode(value: unknown): value is FieldCode {
  return fieldCodes.some(code => code === value);
}

/** A check's parameters, with a message that the compiler knows to be a code. */
export function because(code: FieldCode, field?: string) {
  return field ? { error: code, path: [field] } : { error: code };
}

z.config({
  customError: (issue): FieldCode => {
    if (issue.input === undefined || issue.input === null) {
      return 'required';
    }
    switch (issue.code) {
      case 'unrecognized_keys':
        return 'unknown_field';
      case 'too_big':
        return issue.origin === 'array' ? 'too_many' : 'too_big';
      case 'too_small':
        return 'too_small';
      default:
        return 'invalid';
    }
  },
});

/** The first code for each bad field. A nested field is named with dots: `customer.phone`. */
export function fieldErrorsOf(error: z.ZodError): Record<string, FieldCode> {
  const fields = new Map<string, FieldCode>();
  for (const issue of error.issues) {
    const paths =
      issue.code === 'unrecognized_keys'
        ? issue.keys.map(key => [...issue.path, key])
        : [issue.path];
    for (const path of paths) {
      const name = path.join('.') || 'body';
      if (!fields.has(name)) {
        fields.set(
          name,
          isFieldCode(issue.message) ? issue.message : 'invalid',
        );
      }
    }
  }
  return Object.fromEntries(fields);
}
