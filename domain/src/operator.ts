import * as z from 'zod';

/** `GET /operator`, open to all: whom to contact, and how long data is kept. */
export const operatorSchema = z.object({
  supportEmail: z.string(),
  supportPhone: z.string().nullable(),
  retentionDays: z.object({
    idCard: z.number(),
    abandonedApplication: z.number(),
    customerData: z.number(),
    unattachedUpload: z.number(),
    suspensionMark: z.number(),
  }),
});
export type Operator = z.infer<typeof operatorSchema>;
