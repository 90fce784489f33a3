import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { hashToken, newToken } from '../../server/src/auth/tokens';
import { accounts, passwords, sessions } from '../../server/src/db/schema';
import { addPartner } from '../../server/src/partner/addPartner';
import { clientOf, ok } from './client';
import {
  inSeconds,
  randomName,
  randomPassword,
  sampleBid,
  sampleCustomer,
  sampleRequest,
} from './samples';

/** Makes signed-in callers for `server`, which has a `url` and a `db`. */
export function actorsOf(server) {
  async function account(columns) {
    const password = randomPassword();
    const token = newToken('session');
    const passwordHash = await hash(password, { memoryCost: 64, timeCost: 1 });
    const row = await server.db.system(async tx => {
      const [made] = await tx
        .insert(accounts)
        .values({
          email: `${randomName('user')}@example.com`,
          emailConfirmed: true,
          language: 'en',
          status: 'approved',
          ...columns,
        })
        .returning();
      await tx
        .insert(passwords)
        .values({ accountId: made.id, hash: passwordHash });
      await tx
        .insert(sessions)
        .values({ accountId: made.id, tokenHash: hashToken(token) });
      return made;
    });
    return { ...row, password, ...clientOf(server.url, token) };
  }

  /** Approved, unless `columns` of the accounts table say otherwise. */
  async function dealer({ status = 'approved', ...columns } = {}) {
    const self = await account({
      status,
      name: '박서준',
      phone: `010${randomInt(20_000_000, 90_000_000)}`,
      dealership: '현대 강남지점',
      brandAffiliation: 'Hyundai',
      specialtyBrands: ['Hyundai'],
      ...(status !== 'draft' && { revision: 1, submittedAt: inSeconds(0) }),
      ...(['approved', 'suspended'].includes(status) && {
        firstApprovedAt: inSeconds(0),
      }),
      ...columns,
    });
    return {
      ...self,
      bid: (request, terms = {}) =>
        ok(self.put(`/requests/${request.id}/bid`, sampleBid(terms))),
    };
  }

  const reviewer = (columns = {}) =>
    account({ role: 'reviewer', name: '운영팀', ...columns });

  async function partner({ webhookUrl } = { webhookUrl: undefined }) {
    const added = await server.db.system(tx =>
      addPartner(tx, randomName('partner'), webhookUrl),
    );
    const client = clientOf(server.url, added.key);
    const request = (fields = {}) =>
      ok(client.post('/partner/requests', sampleRequest(fields)));
    const trySelect = (bid, customer = {}) =>
      client.post(`/partner/requests/${bid.requestId}/selection`, {
        bidId: bid.id,
        revision: bid.revision,
        customer: sampleCustomer(customer),
      });
    const select = async (bid, customer = {}) =>
      (await ok(trySelect(bid, customer))).dealId;

    /** Posts a request, has `winner` bid on it, and selects that bid. */
    async function award(winner, given = {}) {
      const posted = await request(given.request);
      const bid = await winner.bid(posted, given.bid);
      return {
        request: posted,
        bid,
        dealId: await select(bid, given.customer),
      };
    }
    return { ...added, ...client, request, trySelect, select, award };
  }

  return {
    dealer,
    reviewer,
    partner,
    client: (token = undefined) => clientOf(server.url, token),
  };
}
