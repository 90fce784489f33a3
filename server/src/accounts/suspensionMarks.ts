import { randomUUID } from 'node:crypto';
import { hashRaw } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { hashCost } from '../auth/hasher';
import { now } from '../db/clock';
import { accounts, suspensionMarks } from '../db/schema';
import { isAnyOf, only } from '../db/select';
import type { Transaction } from '../db/transaction';

/** Marks share a salt, so that checking a dealer costs the same however many there are. */
function selectSalts(tx: Transaction) {
  return tx
    .selectDistinct({ salt: suspensionMarks.salt })
    .from(suspensionMarks);
}

/** A dealer's status, and the values by which they would be known again. */
async function readTraits(tx: Transaction, accountId: string) {
  const { status, email, phone, idCardHash } = accounts;
  const dealer = only(
    await tx
      .select({ status, traits: { email, phone, idCardHash } })
      .from(accounts)
      .where(eq(accounts.id, accountId)),
  );
  const traits = Object.values(dealer.traits).flatMap(trait => trait || []);
  return { status: dealer.status, traits };
}

/** As slow as a password's, because there are few enough phone numbers to try them all. */
function hashAll(traits: string[], salt: string): Promise<string[]> {
  const options = { ...hashCost, salt: Buffer.from(salt) };
  return Promise.all(
    traits.map(async trait =>
      (await hashRaw(trait, options)).toString('base64'),
    ),
  );
}

export async function bearsSuspensionMark(
  tx: Transaction,
  accountId: string,
): Promise<boolean> {
  const [{ traits }, salts] = await Promise.all([
    readTraits(tx, accountId),
    selectSalts(tx),
  ]);
  const hashes = await Promise.all(
    salts.map(({ salt }) => hashAll(traits, salt)),
  );
  const isTheirs = isAnyOf(suspensionMarks.hash, hashes.flat());
  return (await tx.$count(suspensionMarks, isTheirs)) > 0;
}

export async function markIfSuspended(
  tx: Transaction,
  accountId: string,
): Promise<void> {
  const { status, traits } = await readTraits(tx, accountId);
  if (status !== 'suspended') {
    return;
  }
  const [inUse] = await selectSalts(tx);
  const salt = inUse?.salt ?? randomUUID();
  const hashes = await hashAll(traits, salt);
  await tx
    .insert(suspensionMarks)
    .values(hashes.map(hash => ({ hash, salt })))
    .onConflictDoUpdate({
      target: suspensionMarks.hash,
      set: { createdAt: now },
    });
}
