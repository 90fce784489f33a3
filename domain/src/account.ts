import * as z from 'zod';
import { brandSchema } from './brands';
import { phoneSchema } from './contact';
import { limits } from './limits';
import { mediaPathSchema } from './media';
import { requiredText, text } from './text';
import { idSchema, instantSchema } from './wire';

export const roles = ['dealer', 'reviewer'] as const;

export const dealerStatuses = [
  'draft',
  'pending',
  'approved',
  'rejected',
  'suspended',
] as const;
export type DealerStatus = (typeof dealerStatuses)[number];

export const languages = ['en', 'ko'] as const;
export type Language = (typeof languages)[number];

const pushOptInSchema = z.strictObject({
  newRequest: z.boolean(),
  selection: z.boolean(),
});
export type PushOptIn = z.infer<typeof pushOptInSchema>;

/** All that a partner, and so a customer, learns of a dealer. */
export const publicProfileSchema = z.object({
  id: idSchema,
  name: z.string(),
  dealership: z.string(),
  intro: z.string(),
  specialtyBrands: z.array(z.string()),
  photoUrl: z.string().nullable(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const dealerSchema = publicProfileSchema.extend({
  authId: idSchema,
  email: z.string(),
  emailConfirmed: z.boolean(),
  phone: z.string(),
  brandAffiliation: z.string(),
  idCardPath: z.string().nullable(),
  status: z.enum(dealerStatuses),
  revision: z.int(),
  rejectReason: z.string().nullable(),
  suspendReason: z.string().nullable(),
  pushOptIn: pushOptInSchema,
  submittedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Dealer = z.infer<typeof dealerSchema>;

export const meSchema = dealerSchema.extend({
  role: z.enum(roles),
  language: z.enum(languages),
  mailMatchingRequests: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

export const applicantSchema = z.strictObject({
  name: requiredText(limits.name),
  phone: phoneSchema,
  dealership: requiredText(limits.name),
  brandAffiliation: brandSchema,
});

export const applicationInputSchema = applicantSchema.extend({
  idCardPath: mediaPathSchema,
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

export const profileInputSchema = z
  .strictObject({
    photoPath: mediaPathSchema.nullable(),
    specialtyBrands: z
      .array(brandSchema)
      .max(limits.brands)
      .overwrite(brands => [...new Set(brands)]),
    intro: text(limits.intro),
    dealership: applicantSchema.shape.dealership,
    phone: phoneSchema,
    pushOptIn: pushOptInSchema.partial(),
    mailMatchingRequests: z.boolean(),
  })
  .partial();
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** The language in which the account is mailed. */
export const languageInputSchema = z.strictObject({
  language: z.enum(languages),
});
export type LanguageInput = z.infer<typeof languageInputSchema>;
