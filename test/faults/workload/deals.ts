import { randomUUID } from 'node:crypto';
import { FormData } from 'undici';
import { isLive, steps } from '@chulgo/domain';
import { inDays } from '../../support/deals';
import { redAndBlue } from '../../support/photos';
import { signed } from './market';

const photo = new FormData();
photo.append('file', new Blob([await redAndBlue().jpeg().toBuffer()]));

function setDate(call, { id }, field, date) {
  return call('PATCH', `/deals/${id}`, {
    input: { [field]: date },
    writes: [field, id, date],
  });
}

const supply = {
  contractDate: (call, deal) => setDate(call, deal, 'contractDate', inDays(-1)),
  deliveryDate: (call, deal) => setDate(call, deal, 'deliveryDate', inDays(9)),
  async photos(call, deal) {
    const id = randomUUID();
    await call('POST', `/media?kind=delivery&id=${id}`, {
      input: photo,
      writes: ['upload', id],
    });
    await call('PUT', `/deals/${deal.id}/photos/${id}`, {
      writes: ['attach', id, deal.id],
    });
  },
};

/** Writes a note on a recent deal, then supplies what its stage lacks or moves it on. */
export async function workOnDeal(user) {
  const { id, dealer } = user.chance.oneOf(user.market.deals.slice(-5)) ?? {};
  const call = (...details) => user.call(dealer, ...details);
  const deal = id && (await call('GET', `/deals/${id}`));
  if (!deal || !isLive(deal.stage)) {
    return;
  }
  const text = signed(dealer, user.market);
  await call('POST', `/deals/${id}/notes`, {
    input: { text },
    writes: ['note', id, text],
  });
  const { next, missing } = steps[deal.stage];
  const [lacking] = missing(deal, inDays(0));
  await (lacking
    ? supply[lacking](call, deal)
    : call('PATCH', `/deals/${id}/stage`, {
        input: { from: deal.stage, to: next },
        writes: ['stage', id, next],
      }));
}
