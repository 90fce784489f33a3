import * as z from 'zod';
import type { Dealer } from './account';
import type { FeedRow, RequestStatus } from './request';
import { idSchema, instantSchema, pageOf } from './wire';

export const notificationTypes = [
  'selection',
  'review',
  'dealCancelled',
] as const;

/** A selection's outcome, a review's decision, or who cancelled a deal. */
export const notificationResults = [
  'selected',
  'lost',
  'expired',
  'approved',
  'rejected',
  'suspended',
  'reinstated',
  'byCustomer',
  'byReviewer',
] as const;

export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(notificationTypes),
  result: z.enum(notificationResults),
  requestId: idSchema.nullable(),
  dealId: idSchema.nullable(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const inboxSchema = pageOf(notificationSchema).extend({
  unreadCount: z.int(),
});
export type Inbox = z.infer<typeof inboxSchema>;

/** `POST /notifications/read`, answered 204: marks this one and all older ones. */
export const readInputSchema = z.strictObject({ upToId: idSchema });
export type ReadInput = z.infer<typeof readInputSchema>;

/** What `GET /requests/stream` sends. */
export type StreamEvent =
  | { event: 'newRequest'; data: FeedRow }
  | { event: 'requestChanged'; data: { id: string; status: RequestStatus } }
  | { event: Notification['type']; data: Notification }
  | { event: 'resync'; data: Record<string, never> };

/**
 * A suspended dealer is mailed only a reviewer's decisions. The toggle silences
 * lost bids, but never a win, since a customer is then waiting for a call.
 */
export function deservesMail(
  { type, result }: Pick<Notification, 'type' | 'result'>,
  { status, pushOptIn }: Pick<Dealer, 'status' | 'pushOptIn'>,
): boolean {
  if (status === 'suspended') {
    return type === 'review';
  }
  return type !== 'selection' || result === 'selected' || pushOptIn.selection;
}
