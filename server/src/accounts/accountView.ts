import { and, eq, isNull, type Placeholder } from 'drizzle-orm';
import { dealerSchema, meSchema } from '@chulgo/domain';
import { accounts, callerId } from '../db/schema';
import { columnsIn, mediaPathOf } from '../db/select';

export const dealerColumns = {
  ...columnsIn(accounts, dealerSchema),
  authId: accounts.id,
  photoUrl: mediaPathOf(accounts.photoId),
  idCardPath: mediaPathOf(accounts.idCardId),
};

export const meColumns = { ...dealerColumns, ...columnsIn(accounts, meSchema) };

export const isMe = eq(accounts.id, callerId);

export const notDeleted = isNull(accounts.deletedAt);

export const hasId = (id: string) => and(eq(accounts.id, id), notDeleted);

export const hasEmail = (email: Placeholder) =>
  and(eq(accounts.email, email), notDeleted);
