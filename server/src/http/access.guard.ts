import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { hashToken, isPartnerKey } from '../auth/tokens';
import { RateLimits } from './rateLimits';
import { Refusal } from './refusal';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly rateLimits: RateLimits) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.getArgByIndex<FastifyRequest>(0);
    const { allowed } = request.routeOptions.config;
    if (!allowed) {
      throw new Refusal('forbidden');
    }
    if (allowed === 'anyone') {
      await this.rateLimits.count('address', request.ip);
    } else if (allowed !== 'probes') {
      const token = /^Bearer +(\S+)$/i.exec(
        request.headers.authorization ?? '',
      )?.[1];
      if (!token) {
        throw new Refusal('unauthenticated');
      }
      request.caller = { tokenHash: hashToken(token), allowed };
      await this.rateLimits.count(
        isPartnerKey(token) ? 'partner' : 'session',
        request.caller.tokenHash,
      );
    }
    return true;
  }
}
