import { randomBytes } from 'node:crypto';
import { audit } from '../audit/audit';
import { hashToken, newToken } from '../auth/tokens';
import { partners } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';

export function newWebhookSecret(): string {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

/** The key is given once: only its hash is kept. */
export async function addPartner(
  tx: Transaction,
  name: string,
  webhookUrl?: string,
) {
  const key = newToken('partner');
  const webhookSecret = newWebhookSecret();
  const { id } = only(
    await tx
      .insert(partners)
      .values({ name, keyHash: hashToken(key), webhookUrl, webhookSecret })
      .returning({ id: partners.id }),
  );
  await audit(tx, 'addPartner', id);
  return { id, key, webhookSecret };
}
