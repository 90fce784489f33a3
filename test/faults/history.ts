import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, errors, FormData, request } from 'undici';

const patienceMs = 30_000;
const backOffMs = 100;
const dispatcher = new Agent();

export const isConfirmed = call => call.status < 300;
export const isRefused = call => call.status >= 400 && call.status < 500;
/** The caller can't tell whether it was carried out. */
export const isInDoubt = call => !isConfirmed(call) && !isRefused(call);

async function send(url, { token }, method, input) {
  try {
    const { statusCode, body } = await request(url, {
      dispatcher,
      method,
      headers: { authorization: `Bearer ${token}` },
      body: input instanceof FormData ? input : JSON.stringify(input),
      headersTimeout: patienceMs,
    });
    return { status: statusCode, answer: await body.text() };
  } catch (error) {
    const hung = error instanceof errors.HeadersTimeoutError;
    return { status: hung ? 'hung' : 'lost', answer: '' };
  }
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
      const { status, answer } = await send(
        node.toClients.url + path,
        actor,
        method,
        input,
      );
      const call = {
        actorId: actor.id,
        method,
        path,
        change: writes?.join(' '),
        sentAt,
        answeredAt: Date.now(),
        status,
        answer,
      };
      history.calls.push(call);
      if (isInDoubt(call)) {
        await sleep(backOffMs);
      } else {
        history.operations++;
      }
      return isConfirmed(call) && answer ? JSON.parse(answer) : undefined;
    },
  };
  return history;
}
