import { randomUUID } from 'node:crypto';
import { ok } from '../../support/client';
import { advanceDeal, inDays, uploadRow } from '../../support/deals';
import { redAndBlue, uploadPhoto } from '../../support/photos';
import {
  sampleBid,
  sampleCustomer,
  sampleRequest,
} from '../../support/samples';
import { accountCalls } from './accountCalls';

const terms = sampleBid({ services: [{ type: 'tint', note: '전면 30%' }] });
const template = {
  ...terms,
  name: '기본',
  quotedFor: {
    priceMax: 50_000_000,
    termMonths: 36,
    downPayment: 0,
    downPaymentKind: 'deposit',
    annualMileageKm: null,
  },
};
const reason = '확인 필요';

/** Ways to set the scene for a call. Each gives the `actor`, and the values for its path. */
function scenesOf(server) {
  const dealer = async columns => ({ actor: await server.dealer(columns) });
  async function bidding() {
    const [actor, partner] = [await server.dealer(), await server.partner()];
    const { dealId, request } = await partner.award(actor, { bid: terms });
    const bid = await actor.bid(await partner.request());
    return {
      actor,
      id: bid.requestId,
      partner,
      bid,
      dealId,
      wonId: request.id,
    };
  }
  return {
    anyone: () => ({ actor: server.client() }),
    dealer,
    bidding,
    async partner() {
      const scene = await bidding();
      return { ...scene, actor: scene.partner };
    },
    async dealAt(stage) {
      const { actor, dealId } = await bidding();
      await advanceDeal(server, actor, dealId, stage);
      return { actor, id: dealId, mediaId: await uploadRow(server, actor) };
    },
    async template() {
      const { actor } = await dealer();
      return { actor, id: (await ok(actor.post('/templates', template))).id };
    },
    reviewing: async status => ({
      actor: await server.reviewer(),
      id: (await server.dealer({ status })).id,
    }),
  };
}

function biddingCalls({ dealer, bidding, template: withTemplate }) {
  return {
    'GET /requests': [bidding],
    'GET /requests/{id}': [bidding],
    'GET /requests/{id}/previous-bid': [bidding],
    'PUT /requests/{id}/bid': [bidding, () => terms],
    'DELETE /requests/{id}/bid': [bidding],
    'GET /bids': [bidding],
    'GET /templates': [withTemplate],
    'POST /templates': [dealer, () => template],
    'PATCH /templates/{id}': [withTemplate, () => template],
    'DELETE /templates/{id}': [withTemplate],
    'GET /metrics': [async () => ({ ...(await bidding()), period: 'month' })],
    'GET /notifications': [bidding],
    'POST /notifications/read': [
      bidding,
      async ({ actor }) => ({
        upToId: (await ok(actor.get('/notifications'))).items[0].id,
      }),
    ],
  };
}

function dealCalls({ dealer, dealAt }) {
  const deal = () => dealAt('consultation');
  async function withPhoto() {
    const { actor, id } = await dealAt('photos');
    const mediaId = (await uploadPhoto(actor)).id;
    await ok(actor.put(`/deals/${id}/photos/${mediaId}`));
    return { actor, id, mediaId };
  }
  return {
    'GET /deals': [deal],
    'GET /deals/counts': [deal],
    'GET /deals/{id}': [deal],
    'PATCH /deals/{id}': [deal, () => ({ followUpDate: inDays(2) })],
    'POST /deals/{id}/notes': [
      deal,
      () => ({ id: randomUUID(), text: '통화' }),
    ],
    'POST /deals/{id}/contacts': [deal, () => ({ kind: 'call' })],
    'PATCH /deals/{id}/stage': [
      deal,
      () => ({ from: 'consultation', to: 'cancelled', cancelReason: reason }),
    ],
    'PUT /deals/{id}/checklist/{type}': [
      async () => ({ ...(await dealAt('checklist')), type: 'tint' }),
      () => ({ done: true }),
    ],
    'PUT /deals/{id}/photos/{mediaId}': [() => dealAt('photos')],
    'DELETE /deals/{id}/photos/{mediaId}': [withPhoto],
    'GET /media/{id}': [
      () => withPhoto().then(({ actor, mediaId }) => ({ actor, id: mediaId })),
    ],
    'POST /media': [
      async () => ({ ...(await dealer()), kind: 'profile' }),
      async () => {
        const form = new FormData();
        form.append('file', new Blob([await redAndBlue().png().toBuffer()]));
        return form;
      },
    ],
  };
}

function reviewCalls({ reviewing }) {
  const [pending, approved, suspended] = [
    'pending',
    'approved',
    'suspended',
  ].map(status => () => reviewing(status));
  return {
    'GET /review/applications': [pending],
    'GET /review/dealers': [pending],
    'GET /review/dealers/{id}': [pending],
    'GET /review/dealers/{id}/history': [approved],
    'POST /review/dealers/{id}/approve': [pending, () => ({ revision: 1 })],
    'POST /review/dealers/{id}/reject': [
      pending,
      () => ({ revision: 1, reason }),
    ],
    'POST /review/dealers/{id}/suspend': [approved, () => ({ reason })],
    'POST /review/dealers/{id}/reinstate': [suspended],
    'POST /review/dealers/{id}/cancel-deals': [suspended, () => ({ reason })],
  };
}

function partnerCalls({ partner }) {
  const won = () =>
    partner().then(({ actor, wonId }) => ({ actor, id: wonId }));
  return {
    'POST /partner/requests': [partner, () => sampleRequest()],
    'GET /partner/requests/{id}': [won],
    'DELETE /partner/requests/{id}': [partner],
    'GET /partner/requests/{id}/bids': [partner],
    'POST /partner/requests/{id}/selection': [
      partner,
      ({ bid }) => ({ bidId: bid.id, revision: 1, customer: sampleCustomer() }),
    ],
    'POST /partner/requests/{id}/cancellation': [won, () => ({ reason })],
  };
}

/** For each route, a call that succeeds: its scene, and a body made from that. */
export function validCallsOf(server) {
  const scenes = scenesOf(server);
  return {
    'GET /health/live': [scenes.anyone],
    'GET /health/ready': [scenes.anyone],
    'GET /openapi.json': [scenes.anyone],
    'GET /operator': [scenes.anyone],
    ...accountCalls(server, scenes),
    ...biddingCalls(scenes),
    ...dealCalls(scenes),
    ...reviewCalls(scenes),
    ...partnerCalls(scenes),
  };
}
