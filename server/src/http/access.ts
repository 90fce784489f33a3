import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { dealerStatuses } from '@chulgo/domain';
import type { Caller, Standing } from '../db/caller';

declare module 'fastify' {
  interface FastifyContextConfig {
    allowed?: readonly Standing[] | 'anyone' | 'probes';
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export const unsuspendedDealers = dealerStatuses.filter(
  status => status !== 'suspended',
);

export const everyAccount: Standing[] = [...dealerStatuses, 'reviewer'];

/** Every route says who may call it. One that doesn't is closed to all. */
export function Allow(...allowed: Standing[]): MethodDecorator {
  return applyDecorators(RouteConfig({ allowed }), ApiBearerAuth());
}

/** Needs no token, and is limited for each network address. */
export function AllowAnyone(): MethodDecorator {
  return RouteConfig({ allowed: 'anyone' });
}

/** Needs no token and has no limit, so that a busy address can't make a server look dead. */
export function AllowProbes(): MethodDecorator {
  return RouteConfig({ allowed: 'probes' });
}

/** The route's `Caller`. It is checked when it is handed to `Database`, so do that first. */
export const Calling = createParamDecorator(
  (_: unknown, context) => context.getArgByIndex<FastifyRequest>(0).caller,
);
