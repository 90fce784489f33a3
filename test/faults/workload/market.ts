import { setTimeout as sleep } from 'node:timers/promises';
import {
  inSeconds,
  sampleBid,
  sampleCustomer,
  sampleRequest,
} from '../../support/samples';

// Few requests and few bidders on each, so that calls meet on the same rows.
const recentCount = 10;
const crowdSize = 10;

const recent = ({ chance, market }) =>
  chance.oneOf(market.requests.slice(-recentCount));

/** A payment's last three digits, and each text's signature, say which dealer they came from. */
export const paymentModulus = 1_000;
export const signed = (dealer, market) =>
  `dealer#${dealer.number}/${market.serial++}`;

export async function postRequest({ call, chance, site, market }, seconds) {
  const input = sampleRequest({
    model: `Model ${market.serial++}`,
    deadline: inSeconds(seconds),
  });
  const post = () =>
    call(site.partner, 'POST', '/partner/requests', {
      input,
      writes: ['post', input.externalId],
    });
  const request = (await post()) ?? (await post());
  if (request) {
    const crowd = Array.from({ length: crowdSize }, () =>
      chance.oneOf(site.dealers),
    );
    market.requests.push({ ...request, crowd });
  }
  return request;
}

export function retractRequest({ call, chance, site, market }) {
  const { id } = chance.oneOf(market.requests.slice(-5 * recentCount));
  return call(site.partner, 'DELETE', `/partner/requests/${id}`, {
    writes: ['expire', id],
  });
}

export function bid(user, request = recent(user)) {
  const { call, chance, market } = user;
  const dealer = chance.oneOf(request.crowd);
  const monthlyPayment =
    chance.between(700, 1_000) * paymentModulus + dealer.number;
  const comment = signed(dealer, market);
  return call(dealer, 'PUT', `/requests/${request.id}/bid`, {
    input: sampleBid({ monthlyPayment, comment }),
    writes: ['bid', request.id, dealer.id, monthlyPayment, comment],
  });
}

export function withdraw(user) {
  const request = recent(user);
  const dealer = user.chance.oneOf(request.crowd);
  return user.call(dealer, 'DELETE', `/requests/${request.id}/bid`, {
    writes: ['withdraw', request.id, dealer.id],
  });
}

export function browse(user) {
  const request = recent(user);
  const path = user.chance.oneOf([
    '/requests?limit=5',
    `/requests/${request.id}`,
    `/requests/${request.id}/previous-bid`,
    '/bids?limit=5',
    '/deals?limit=5',
    '/notifications?limit=5',
    ...user.market.deals.slice(-2).map(deal => `/deals/${deal.id}`),
  ]);
  return user.call(user.chance.oneOf(request.crowd), 'GET', path);
}

async function choose({ call, site, market }, offer) {
  const { id, requestId, revision, monthlyPayment, comment } = offer;
  const dealer = site.dealers.find(each => each.id === offer.dealerId);
  const customer = sampleCustomer({ givenName: signed(dealer, market) });
  const chosen = await call(
    site.partner,
    'POST',
    `/partner/requests/${requestId}/selection`,
    {
      input: { bidId: id, revision, customer },
      writes: ['select', id, revision, monthlyPayment, comment],
    },
  );
  if (chosen && !market.deals.some(deal => deal.id === chosen.dealId)) {
    market.deals.push({ id: chosen.dealId, dealer });
  }
}

/** The customer picks on two devices at once, while the bidders are still editing. */
export async function select(user) {
  const { call, chance, site } = user;
  const request = recent(user);
  const path = `/partner/requests/${request.id}/bids`;
  const offers = (await call(site.partner, 'GET', path))?.items;
  if (offers?.length) {
    const pick = () => choose(user, chance.oneOf(offers));
    const edit = () => bid(user, request);
    await Promise.all(
      [pick, pick, edit, edit, edit].map(act =>
        sleep(chance.below(20)).then(act),
      ),
    );
  }
}

export async function suspendBriefly(user) {
  const { call, chance, site, market } = user;
  const { id } = chance.oneOf(recent(user).crowd);
  const reason = `Complaint ${market.serial++}`;
  await call(site.reviewer, 'POST', `/review/dealers/${id}/suspend`, {
    input: { reason },
    writes: ['suspended', id, reason],
  });
  await sleep(chance.below(1_000));
  await reinstateAll(user);
}

/** Gives those whom it found suspended. */
export async function reinstateAll({ call, site }) {
  const path = '/review/dealers?status=suspended';
  const suspended = (await call(site.reviewer, 'GET', path))?.items;
  for (const dealer of suspended ?? []) {
    await call(
      site.reviewer,
      'POST',
      `/review/dealers/${dealer.id}/reinstate`,
      {
        writes: ['reinstated', dealer.id],
      },
    );
  }
  return suspended;
}
