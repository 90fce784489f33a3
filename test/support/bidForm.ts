import { usePhones } from './browser';
import { ok } from './client';

/** Gives a way to put a new dealer in front of a new request, of a model that no other test uses. */
export function useBidding(server) {
  const openPhone = usePhones(server);
  let count = 100;

  return async function setUp(fields = {}) {
    const [dealer, partner] = await Promise.all([
      server.dealer(),
      server.partner(),
    ]);
    const request = await partner.request({
      model: `Model ${++count}`,
      ...fields,
    });
    const openFeed = () => openPhone({ as: dealer });

    async function openForm(onFeed = undefined) {
      const phone = onFeed ?? (await openFeed());
      await phone.tap(new RegExp(request.model));
      await phone.tap('Bid');
      return phone;
    }

    const savedBid = async () =>
      (await ok(dealer.get(`/requests/${request.id}`))).myBid;
    return { dealer, partner, request, openFeed, openForm, savedBid };
  };
}

/** What each labelled field holds. */
export function valuesIn(phone, ...labels) {
  return Promise.all(labels.map(label => phone.field(label).inputValue()));
}
