import * as z from 'zod';
import { idSchema } from './wire';

export const mediaKinds = ['idCard', 'profile', 'delivery'] as const;
export type MediaKind = (typeof mediaKinds)[number];

const prefix = '/media/';

export function mediaPath(id: string): string {
  return prefix + id;
}

export function mediaIdOf(path: string): string {
  return path.slice(prefix.length);
}

export const mediaPathSchema = z
  .string()
  .refine(
    path =>
      path.startsWith(prefix) && idSchema.safeParse(mediaIdOf(path)).success,
  );

export const uploadQuerySchema = z.object({
  kind: z.enum(mediaKinds),
  id: idSchema.optional(),
});
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

export const uploadedSchema = z.object({ path: z.string() });
export type Uploaded = z.infer<typeof uploadedSchema>;

export const photoQuerySchema = z.object({
  size: z.enum(['thumb']).optional(),
});
export type PhotoQuery = z.infer<typeof photoQuerySchema>;
