import {
  catchError,
  concatMap,
  EMPTY,
  filter,
  from,
  interval,
  mergeAll,
} from 'rxjs';
import { feedRowSchema, pageOf } from '@chulgo/domain';
import type { PushMessage } from '../../device/push';
import { controls } from './controls';
import { apiUrl } from './identity';
import { secrets } from './storage';

const everyMs = 10_000;

/** The script walks the open requests, so that a tap has something real to open. */
async function scriptedAt(tick: number): Promise<PushMessage[]> {
  const answer = await fetch(`${apiUrl}/requests`, {
    headers: { authorization: `Bearer ${await secrets.readToken()}` },
  });
  const { items } = pageOf(feedRowSchema).parse(await answer.json());
  return items
    .filter((_, index) => index === tick % items.length)
    .map(request => ({
      id: crypto.randomUUID(),
      type: 'newRequest',
      title: 'Scripted push',
      body: `${request.brand} ${request.model} · ${request.region}`,
      requestId: request.id,
      dealId: null,
    }));
}

/** A phone that is offline, or has no approved dealer, misses the tick. */
export const timedPushes = interval(everyMs).pipe(
  filter(() => controls.value.pushTimer),
  concatMap(tick => from(scriptedAt(tick)).pipe(catchError(() => EMPTY))),
  mergeAll(),
);
