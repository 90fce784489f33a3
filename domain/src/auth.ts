import * as z from 'zod';
import { applicantSchema, languages, meSchema } from './account';
import { emailSchema } from './contact';
import { because } from './fieldCodes';
import { limits } from './limits';
import { isStorable, plainForm } from './text';

export const codePurposes = ['signin', 'reset', 'confirm'] as const;
export type CodePurpose = (typeof codePurposes)[number];

const codeSchema = z
  .string()
  .overwrite(typed => plainForm(typed).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, because('bad_code'));

// Composed, so that Hangul typed on any keyboard gives the same hash. Never trimmed.
const knownPassword = z
  .string()
  .normalize('NFC')
  .min(1, because('required'))
  .refine(isStorable, because('bad_character'))
  .refine(
    value => Array.from(value).length <= limits.passwordMax,
    because('password_length'),
  );

const newPassword = knownPassword
  .refine(
    value => Array.from(value).length >= limits.passwordMin,
    because('password_length'),
  )
  .meta({ minLength: limits.passwordMin, maxLength: limits.passwordMax });

export const signUpInputSchema = applicantSchema.extend({
  email: emailSchema,
  password: newPassword,
  consent: z
    .boolean(because('consent_required'))
    .refine(Boolean, because('consent_required')),
  language: z.enum(languages).optional(),
});
export type SignUpInput = z.infer<typeof signUpInputSchema>;

export const signInInputSchema = z
  .strictObject({
    email: emailSchema,
    password: knownPassword.optional(),
    code: codeSchema.optional(),
  })
  .refine(
    ({ password, code }) => password ?? code,
    because('required', 'password'),
  );
export type SignInInput = z.infer<typeof signInInputSchema>;

export const codeInputSchema = z.strictObject({
  email: emailSchema,
  purpose: z.enum(codePurposes),
});
export type CodeInput = z.infer<typeof codeInputSchema>;

export const confirmInputSchema = z.strictObject({ code: codeSchema });
export type ConfirmInput = z.infer<typeof confirmInputSchema>;

export const resetInputSchema = z.strictObject({
  email: emailSchema,
  code: codeSchema,
  password: newPassword,
});
export type ResetInput = z.infer<typeof resetInputSchema>;

export const emailInputSchema = z.strictObject({
  email: emailSchema,
  password: knownPassword,
});
export type EmailInput = z.infer<typeof emailInputSchema>;

export const passwordInputSchema = z.strictObject({
  currentPassword: knownPassword,
  password: newPassword,
});
export type PasswordInput = z.infer<typeof passwordInputSchema>;

export const deleteAccountInputSchema = z.strictObject({
  password: knownPassword,
});
export type DeleteAccountInput = z.infer<typeof deleteAccountInputSchema>;

export const sessionSchema = z.object({ token: z.string(), me: meSchema });
export type Session = z.infer<typeof sessionSchema>;

export const codeRequiredSchema = z.object({ codeRequired: z.literal(true) });
export type CodeRequired = z.infer<typeof codeRequiredSchema>;
