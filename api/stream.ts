import { createParser } from 'eventsource-parser';
import {
  Observable,
  catchError,
  concat,
  defer,
  filter,
  ignoreElements,
  of,
  repeat,
  tap,
  timeout,
  timer,
} from 'rxjs';
import { reconnectDelay, type StreamEvent } from '@chulgo/domain';

// The server sends a comment at once, and then every 15 seconds.
const silenceMs = { first: 10_000, each: 40_000 };
// An XHR's text only grows, so a connection is replaced at about a megabyte.
const recycleAtLength = 1_000_000;
const steadyAfterMs = 5_000;

export type StreamSignal = StreamEvent | { event: 'connected' | 'dropped' };

/**
 * One connection. It completes when it is due for replacement, and fails when
 * it ends in any other way. React Native's `fetch` can't stream, and axios
 * reports progress only three times a second, so this is a bare XHR.
 */
function connect(url: string, authorization: string) {
  return new Observable<StreamSignal | 'heartbeat'>(subscriber => {
    const xhr = new XMLHttpRequest();
    let read = 0;
    let connected = false;
    const parser = createParser({
      onComment() {
        subscriber.next(connected ? 'heartbeat' : { event: 'connected' });
        connected = true;
      },
      onEvent({ event, data }) {
        subscriber.next({ event, data: JSON.parse(data) } as StreamEvent);
      },
    });

    // React Native delivers text in pieces only if this is set before `send`.
    xhr.onprogress = () => {
      const text = xhr.responseText;
      try {
        parser.feed(text.slice(read));
      } catch (error) {
        subscriber.error(error);
      }
      read = text.length;
      if (read > recycleAtLength) {
        subscriber.complete();
      }
    };
    xhr.onloadend = () => subscriber.error(new Error('The stream ended'));
    xhr.open('GET', url);
    xhr.setRequestHeader('Accept', 'text/event-stream');
    xhr.setRequestHeader('Authorization', authorization);
    xhr.send();
    return () => xhr.abort();
  }).pipe(
    timeout(silenceMs),
    filter(signal => signal !== 'heartbeat'),
  );
}

/**
 * The server's events, for as long as anyone listens. Events may have been
 * missed before each `connected`.
 */
export function requestStream(
  apiUrl: string,
  authorization: string,
): Observable<StreamSignal> {
  let failures = 0;
  return defer(() => {
    let connectedAt = Infinity;
    return connect(`${apiUrl}/requests/stream`, authorization).pipe(
      tap(({ event }) => {
        if (event === 'connected') {
          connectedAt = performance.now();
        }
      }),
      catchError(() => {
        const wasSteady = performance.now() - connectedAt > steadyAfterMs;
        failures = wasSteady ? 1 : failures + 1;
        return concat(
          of<StreamSignal>({ event: 'dropped' }),
          timer(reconnectDelay(failures, Math.random())).pipe(ignoreElements()),
        );
      }),
    );
  }).pipe(repeat());
}
