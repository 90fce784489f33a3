import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The caller's network address. One IPv6 subscriber holds a whole /64, so that counts as one. */
export const Network = createParamDecorator((_: unknown, context): string => {
  const { ip } = context.getArgByIndex<FastifyRequest>(0);
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
});
