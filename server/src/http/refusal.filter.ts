import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { errorStatuses, type ErrorCode } from '@chulgo/domain';
import { Database } from '../db/database';
import { errorCodeOf } from '../db/failures';
import { Log } from '../log';
import { RateLimits } from './rateLimits';
import { Refusal } from './refusal';

const frameworkCodes: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
};

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    return new Refusal(frameworkCodes[error.getStatus()] ?? 'malformed');
  }
  return new Refusal(errorCodeOf(error) ?? 'internal');
}

export function sendRefusal(
  reply: FastifyReply,
  { code, details, body }: Refusal,
): void {
  if (code === 'rate_limited' || code === 'unavailable') {
    reply.header('Retry-After', Math.max(1, details.retryAfterSeconds ?? 2));
  }
  reply.status(errorStatuses[code]).type('application/json').send(body);
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(
    private readonly db: Database,
    private readonly rateLimits: RateLimits,
    private readonly log: Log,
  ) {}

  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    const [request, reply] = host.getArgs<[FastifyRequest, FastifyReply]>();
    let refusal = refusalFor(error);
    const replaceIfFails = (check: Promise<unknown>) =>
      check.then(() => refusal, refusalFor);

    if (errorStatuses[refusal.code] >= 500) {
      this.log.error({ reqId: request.id, err: error }, refusal.code);
    } else if (
      request.caller &&
      !request.caller.admitted &&
      error instanceof Refusal &&
      error.code !== 'rate_limited'
    ) {
      // Input is checked before the caller is, yet a stranger should hear only that they are one.
      refusal = await replaceIfFails(this.db.identify(request.caller));
    }
    if (refusal.code === 'unauthenticated') {
      refusal = await replaceIfFails(
        this.rateLimits.count('address', request.ip),
      );
    }
    sendRefusal(reply, refusal);
  }
}
