import { paymentModulus } from '../workload/market';

const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, captured]) => captured);

export const answerRules = {
  'an outage is a 503, never a 500, a sign-out or a hang': ({ history }) =>
    history.calls.filter(
      ({ status }) =>
        status === 'hung' ||
        status === 401 ||
        (status >= 500 && status !== 503),
    ),

  'no dealer saw another’s data'({ site, history }) {
    const numbers = new Map(site.dealers.map(({ id, number }) => [id, number]));
    const dealersIn = text => [
      ...captures(text, /"([\da-f-]{36})"/g).flatMap(
        id => numbers.get(id) ?? [],
      ),
      ...captures(text, /dealer#(\d+)/g).map(Number),
      ...captures(text, /"monthlyPayment":(\d+)/g).map(
        payment => payment % paymentModulus,
      ),
    ];
    const streamed = history.streams.map(({ actorId, stream }) => ({
      actorId,
      answer: stream.text,
    }));
    return [...history.calls, ...streamed].filter(
      ({ actorId, answer }) =>
        numbers.has(actorId) &&
        (/"(customerId|selectedBidId)"/.test(answer) ||
          dealersIn(answer).some(number => number !== numbers.get(actorId))),
    );
  },
};
