import { beforeAll } from 'vitest';
import { writeDrawnPhotos } from '../../dev/seed/photos';
import { prepareDatabase } from '../../dev/seed/prepareDatabase';
import { hashToken, newToken } from '../../server/src/auth/tokens';
import { ok } from '../support/client';
import { useServer } from '../support/server';

/** A server that holds the sample market of `npm run dev`. */
export function useMarket() {
  const server = useServer();

  beforeAll(async () => {
    await prepareDatabase(server.env.DATABASE_URL);
    await writeDrawnPhotos(server);
  });

  /** Signs in the sample account whose address starts with `mailbox`. */
  async function sample(mailbox) {
    const token = newToken('session');
    await server.sql(
      `insert into sessions (account_id, token_hash)
       select id, $2 from accounts where split_part(email, '@', 1) = $1`,
      [mailbox, hashToken(token)],
    );
    return server.client(token);
  }

  return Object.assign(server, { sample });
}

/** From the Customers tab, finds one of the dealer's deals at `stage` and opens it. */
export async function openDeal({ phone, t }, dealer, stage) {
  const { items } = await ok(dealer.get(`/deals?stage=${stage}`));
  const deal = await ok(dealer.get(`/deals/${items.at(-1).id}`));
  const found = phone.page.waitForResponse(/\/deals\?.*q=/);
  await phone.fill({ [t('customers.search')]: deal.customerPhone.slice(-4) });
  await found;
  await phone.tap(new RegExp(deal.monthlyPayment.toLocaleString('en')));
  await phone.sees(deal.customerName);
}
