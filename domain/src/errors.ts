import * as z from 'zod';

export const errorStatuses = {
  malformed: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  not_approved: 403,
  suspended: 403,
  forbidden: 403,
  not_found: 404,
  deadline_passed: 409,
  request_closed: 409,
  bid_changed: 409,
  already_selected: 409,
  stage_changed: 409,
  deal_final: 409,
  too_many_photos: 409,
  application_changed: 409,
  conflict: 409,
  too_large: 413,
  unsupported_image: 415,
  invalid: 422,
  stage_blocked: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export function isErrorCode(value: unknown): value is ErrorCode {
  return (
    typeof value === 'string' && Object.keys(errorStatuses).includes(value)
  );
}

export const errorSchema = z.object({
  code: z.enum(Object.keys(errorStatuses).filter(isErrorCode)),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  missing: z.array(z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
