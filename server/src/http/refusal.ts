import type { ErrorBody, ErrorCode, FieldCode } from '@chulgo/domain';

const messages: Record<ErrorCode, string> = {
  malformed: 'The body is not JSON, or the call is not well formed',
  unauthenticated: 'Sign in, or send a valid key',
  invalid_credentials: 'The address, password or code is wrong',
  not_approved: 'The account is not approved',
  suspended: 'The account is suspended',
  forbidden: 'This kind of caller may not do that',
  not_found: 'Not found',
  deadline_passed: 'Deadline passed',
  request_closed: 'The request is closed',
  bid_changed: 'The bid has changed or is no longer offered',
  already_selected: 'A bid has already been selected',
  stage_changed: 'The deal is no longer at that stage',
  deal_final: 'The deal is delivered or cancelled',
  too_many_photos: 'The deal has all the photos that it can hold',
  application_changed: 'The application has changed since it was read',
  conflict: 'The present state does not allow that',
  too_large: 'The body is too large or too deeply nested',
  unsupported_image: 'The file is not a JPEG, PNG, WebP or HEIC image',
  invalid: 'Some fields are not valid',
  stage_blocked: 'The stage is not complete',
  rate_limited: 'Too many attempts. Try again later',
  internal: 'Something went wrong on our side',
  unavailable: 'The service is unavailable. Try again shortly',
};

interface Details {
  message?: string;
  fields?: Record<string, FieldCode>;
  missing?: string[];
  retryAfterSeconds?: number;
}

/** Throw one to answer a call with an error. Inside a transaction it also rolls back. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode, readonly details: Details = {}) {
    super(details.message ?? messages[code]);
  }

  get body(): ErrorBody {
    const { fields, missing } = this.details;
    return { code: this.code, message: this.message, fields, missing };
  }
}

export function invalid(fields: Record<string, FieldCode>): Refusal {
  return new Refusal('invalid', { fields });
}

/** The first row. Row-level security hides another account's, so that too is a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Refusal('not_found');
  }
  return row;
}
