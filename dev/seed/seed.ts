import { sql } from 'drizzle-orm';
import type { Transaction } from '../../server/src/db/transaction';
import { addPartner } from '../../server/src/partner/addPartner';
import { addMissingAccounts, findBidders } from './accounts';
import { addBelongings } from './belongings';
import { addHistory } from './history';
import { topUpOpenRequests } from './openRequests';

/** The partner that the customer simulator acts as. */
export type Simulator = { id: string; key: string };

async function addSimulator(tx: Transaction): Promise<Simulator> {
  const { id, key } = await addPartner(tx, 'Customer simulator');
  await tx.execute(
    sql`insert into chulgo_dev.simulator values (${id}, ${key})`,
  );
  return { id, key };
}

/** The first run adds the history. Every run keeps what is there, and refills the feed. */
export async function seed(tx: Transaction, now: number): Promise<Simulator> {
  const {
    rows: [earlier],
  } = await tx.execute<Simulator>(
    sql`select partner_id as id, partner_key as key from chulgo_dev.simulator`,
  );
  const simulator = earlier ?? (await addSimulator(tx));
  await addMissingAccounts(tx, now);
  const market = {
    partnerId: simulator.id,
    bidders: await findBidders(tx),
    now,
  };
  if (!earlier) {
    await addHistory(tx, market);
    await addBelongings(tx, market);
  }
  await topUpOpenRequests(tx, market);
  return simulator;
}
