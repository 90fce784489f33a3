import { hash, randomBytes } from 'node:crypto';

const prefixes = { session: 'cs_', partner: 'ck_' };

export function newToken(kind: keyof typeof prefixes): string {
  return prefixes[kind] + randomBytes(32).toString('base64url');
}

export function isPartnerKey(token: string): boolean {
  return token.startsWith(prefixes.partner);
}

/** A token has 256 random bits, so a fast hash keeps it safe. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Lets values be recognised again without being stored. */
export function fingerprint(...values: string[]): string {
  return hashToken(JSON.stringify(values));
}
