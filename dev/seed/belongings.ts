import { eq } from 'drizzle-orm';
import { accounts, media, templates } from '../../server/src/db/schema';
import { only } from '../../server/src/db/select';
import type { Transaction } from '../../server/src/db/transaction';
import { mainDealer } from '../sample/accounts';
import { sampleServices } from '../sample/bids';
import type { Market } from './auction';
import { drawnPhoto } from './photos';

/** Gives the main sample dealer a profile photo and templates. */
export async function addBelongings(tx: Transaction, { bidders, now }: Market) {
  const dealerId = only(
    bidders.filter(({ email }) => email === mainDealer.email),
  ).id;
  const portrait = drawnPhoto('portrait', dealerId, now);
  await tx.insert(media).values(portrait);
  await tx
    .update(accounts)
    .set({ photoId: portrait.id })
    .where(eq(accounts.id, dealerId));
  await tx.insert(templates).values([
    {
      dealerId,
      name: '리스 36개월 기본',
      productType: 'lease',
      termMonths: 36,
      residualPct: 54,
      discount: 1_000_000,
      services: sampleServices.slice(0, 2),
    },
    {
      dealerId,
      name: '장기렌트 48개월 풀서비스',
      productType: 'rental',
      termMonths: 48,
      residualPct: 46,
      discount: 500_000,
      services: sampleServices,
      comment: '보험료와 자동차세가 포함된 금액입니다.',
    },
    {
      dealerId,
      name: '할부 60개월',
      productType: 'instalment',
      termMonths: 60,
      discount: 700_000,
      services: sampleServices.slice(0, 1),
    },
  ]);
}
