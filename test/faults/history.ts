import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf } from '../support/client';

const patienceMs = 30_000;
const backOffMs = 100;

export const isConfirmed = call => call.status < 300;
export const isRefused = call => call.status >= 400 && call.status < 500;
/** The caller can't tell whether it was carried out. */
export const isInDoubt = call => !isConfirmed(call) && !isRefused(call);

function answerTo(calling) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, patienceMs, { status: 'hung' });
    calling
      .then(resolve, () => resolve({ status: 'lost' }))
      .finally(() => clearTimeout(timer));
  });
}

/** Everything that the site's users did and saw. */
export function newHistory() {
  const history = {
    calls: [],
    streams: [],
    faults: [],
    /** The calls that were confirmed or refused. */
    operations: 0,

    /** `writes` names the change that the call asks for, as the checker names those that it finds. Gives the body of a success. */
    async call(node, actor, method, path, { input, writes } = {}) {
      const sentAt = Date.now();
      const { status, body } = await answerTo(
        clientOf(node.toClients.url, actor.token).call(method, path, input),
      );
      const call = {
        actorId: actor.id,
        method,
        path,
        change: writes?.join(' '),
        sentAt,
        answeredAt: Date.now(),
        status,
        answer: status === 204 ? '' : JSON.stringify(body) ?? '',
      };
      history.calls.push(call);
      if (isInDoubt(call)) {
        await sleep(backOffMs);
      } else {
        history.operations++;
      }
      return isConfirmed(call) ? body : undefined;
    },
  };
  return history;
}
