import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { dayMs, hourMs, minuteMs, type DealerStatus } from '@chulgo/domain';
import {
  accountEvents,
  accounts,
  media,
  passwords,
} from '../../server/src/db/schema';
import type { Transaction } from '../../server/src/db/transaction';
import {
  sampleAccounts,
  samplePassword,
  signInAccounts,
  type SampleAccount,
} from '../sample/accounts';
import { samplePhone } from '../sample/requests';
import { drawnPhoto } from './photos';
import { insertAll, iso } from './rows';

const rejectReason =
  '사원증의 이름이 빛에 가려 보이지 않습니다. 다시 찍어 주세요.';
const suspendReason =
  '견적과 다른 조건으로 계약을 권유했다는 신고가 접수되었습니다.';

type Step = Pick<typeof accountEvents.$inferInsert, 'kind' | 'reason'>;

const stepsTo: Record<DealerStatus, Step[]> = {
  draft: [],
  pending: [{ kind: 'submitted' }],
  rejected: [{ kind: 'submitted' }, { kind: 'rejected', reason: rejectReason }],
  approved: [{ kind: 'submitted' }, { kind: 'approved' }],
  suspended: [
    { kind: 'submitted' },
    { kind: 'approved' },
    { kind: 'suspended', reason: suspendReason },
  ],
};

async function addApplication(
  tx: Transaction,
  accountId: string,
  status: DealerStatus,
  joinedAt: number,
  decidedAt: number,
) {
  const steps = stepsTo[status];
  const card = drawnPhoto('idCard', accountId, joinedAt);
  await tx.insert(media).values(card);
  await tx
    .update(accounts)
    .set({
      idCardId: card.id,
      idCardHash: card.contentHash,
      revision: 1,
      submittedAt: iso(joinedAt),
      firstApprovedAt: steps.some(({ kind }) => kind === 'approved')
        ? iso(decidedAt)
        : null,
      rejectReason: status === 'rejected' ? rejectReason : null,
      suspendReason: status === 'suspended' ? suspendReason : null,
    })
    .where(eq(accounts.id, accountId));
  await insertAll(
    tx,
    accountEvents,
    steps.map((step, index) => ({
      ...step,
      accountId,
      createdAt: iso(joinedAt + index * 30 * minuteMs),
    })),
  );
}

async function addAccount(tx: Transaction, sample: SampleAccount, now: number) {
  const { veteran, ...columns } = sample;
  const id = randomUUID();
  const decidedAt = veteran ? now - 120 * dayMs : now;
  const joinedAt = decidedAt - 3 * hourMs;
  await tx.insert(accounts).values({
    ...columns,
    id,
    emailConfirmed: true,
    language: 'en',
    phone: samplePhone(),
    brandAffiliation: sample.specialtyBrands[0],
    consentedAt: iso(joinedAt),
    createdAt: iso(joinedAt),
  });
  if (signInAccounts.some(({ account }) => account === sample)) {
    await tx
      .insert(passwords)
      .values({ accountId: id, hash: await hash(samplePassword) });
  }
  if (sample.role === 'dealer' && sample.status !== 'draft') {
    await addApplication(tx, id, sample.status, joinedAt, decidedAt);
  }
}

/** Adds the sample accounts that are missing, so a deleted one comes back. */
export async function addMissingAccounts(tx: Transaction, now: number) {
  const present = await tx
    .select({ email: accounts.email })
    .from(accounts)
    .where(isNull(accounts.deletedAt));
  for (const sample of sampleAccounts) {
    if (!present.some(({ email }) => email === sample.email)) {
      await addAccount(tx, sample, now);
    }
  }
}

export type Bidder = Pick<
  typeof accounts.$inferSelect,
  'id' | 'email' | 'specialtyBrands'
>;

export function findBidders(tx: Transaction): Promise<Bidder[]> {
  const veterans = sampleAccounts
    .filter(({ veteran }) => veteran)
    .map(({ email }) => email);
  return tx
    .select()
    .from(accounts)
    .where(
      and(
        inArray(accounts.email, veterans),
        eq(accounts.status, 'approved'),
        isNull(accounts.deletedAt),
      ),
    );
}
