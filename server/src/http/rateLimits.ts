import { Injectable } from '@nestjs/common';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Settings } from '../settings';
import { Refusal } from './refusal';

function refuse({ msBeforeNext }: RateLimiterRes): never {
  throw new Refusal('rate_limited', {
    retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
  });
}

/** Calls a minute, as this server has counted them. */
@Injectable()
export class RateLimits {
  private readonly limiters;

  constructor({ RATE_LIMIT_PER_MINUTE }: Settings) {
    const times = (factor: number) =>
      new RateLimiterMemory({
        points: RATE_LIMIT_PER_MINUTE * factor,
        duration: 60,
      });
    // A whole office may sign in from one address.
    this.limiters = {
      session: times(1),
      address: times(2),
      partner: times(100),
    };
  }

  count(
    kind: 'session' | 'address' | 'partner',
    key: string,
  ): Promise<unknown> {
    return this.limiters[kind].consume(key).catch(refuse);
  }
}
