import { randomUUID } from 'node:crypto';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type {
  FastifyReply,
  FastifyRequest,
  FastifyServerOptions,
} from 'fastify';
import { limits } from '@chulgo/domain';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { refuseBrokenHttp } from './brokenHttp';
import { parseJsonBody } from './jsonBody';
import { parseQuery } from './query';
import { Refusal } from './refusal';
import { sendRefusal } from './refusal.filter';

function addCommonHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  return reply.headers({
    'cache-control': 'private, no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'x-request-id': request.id,
    'x-server-time': Date.now(),
  });
}

/** For an answer that is written past Fastify's hooks. */
export function commonHeadersOf(reply: FastifyReply) {
  return addCommonHeaders(reply.request, reply).getHeaders();
}

export function createAdapter(settings: Settings, log: Log): FastifyAdapter {
  const options: FastifyServerOptions = {
    bodyLimit: limits.bodyBytes,
    trustProxy: settings.TRUST_PROXY,
    // Long enough for a full-size photo on a poor connection.
    requestTimeout: 180_000,
    // A call that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
    routerOptions: { querystringParser: parseQuery },
    genReqId: () => randomUUID(),
    clientErrorHandler: refuseBrokenHttp,
    frameworkErrors: (_error, request, reply) =>
      sendRefusal(addCommonHeaders(request, reply), new Refusal('not_found')),
  };
  const adapter = new FastifyAdapter({ ...options, skipMiddie: true });
  const fastify = adapter.getInstance();

  fastify.decorateRequest('caller', null);
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (_: unknown, bytes: Buffer) => parseJsonBody(bytes),
  );
  fastify.addHook('onSend', (request, reply, _payload, done) => {
    addCommonHeaders(request, reply);
    done();
  });
  fastify.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, because a URL can hold a name that was searched for.
    const { id: reqId, method, routeOptions } = request;
    log.info(
      {
        reqId,
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'call',
    );
    done();
  });
  return adapter;
}
