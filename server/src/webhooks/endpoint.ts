import { urlToHttpOptions } from 'node:url';
import { Webhook } from 'standardwebhooks';
import type { Dispatcher } from 'undici';
import type { Delivery } from './outbox';

class Declined extends Error {
  /** The HTTP status, under the name that the log keeps. */
  constructor(readonly code: number) {
    super(`The endpoint answered ${code}`);
  }
}

/** A partner's webhook URL, spoken to as the Standard Webhooks specification says. */
export class Endpoint {
  private readonly url: URL;
  private readonly signer: Webhook;
  private readonly authorization?: string;

  constructor(
    private readonly http: Dispatcher,
    { url, secret }: { url: string; secret: string },
  ) {
    this.url = new URL(url);
    this.signer = new Webhook(secret);
    const { auth } = urlToHttpOptions(this.url);
    if (auth) {
      this.authorization = `Basic ${Buffer.from(auth).toString('base64')}`;
    }
  }

  /** Throws unless the answer is a 2xx. A redirect is not followed. */
  async post(
    { id, type, data, createdAt }: Delivery,
    signal: AbortSignal,
  ): Promise<void> {
    const body = JSON.stringify({ type, timestamp: createdAt, data });
    const sentAt = new Date();
    const answer = await this.http.request({
      origin: this.url.origin,
      path: this.url.pathname + this.url.search,
      method: 'POST',
      headers: {
        authorization: this.authorization,
        'content-type': 'application/json',
        'user-agent': 'Chulgo',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': this.signer.sign(id, sentAt, body),
      },
      body,
      signal,
    });
    // A short answer is read so that its connection can be used again. A long one is cut off.
    await answer.body.dump({ limit: 16_384 });
    if (answer.statusCode >= 300) {
      throw new Declined(answer.statusCode);
    }
  }
}
