import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import type { Registry } from 'prom-client';
import { OperatorError } from '../operatorError';
import { Settings } from '../settings';
import { Gauges } from './gauges';

/** Serves metrics on `METRICS_PORT`. Without that setting, nothing is loaded or measured. */
@Injectable()
export class Prometheus implements OnModuleInit, OnApplicationShutdown {
  private server?: Server;

  constructor(
    private readonly settings: Settings,
    private readonly host: HttpAdapterHost<FastifyAdapter>,
    private readonly gauges: Gauges,
  ) {}

  async onModuleInit(): Promise<void> {
    const { METRICS_PORT, HOST } = this.settings;
    if (METRICS_PORT === undefined) {
      return;
    }
    const registry = await this.startMeasuring();
    this.server = createServer((_request, response) => {
      response.setHeader('content-type', registry.contentType);
      registry.metrics().then(
        text => response.end(text),
        () => response.writeHead(500).end(),
      );
    });
    try {
      await once(this.server.listen(METRICS_PORT, HOST), 'listening');
    } catch (error) {
      throw new OperatorError(`Cannot listen on METRICS_PORT: ${error}`);
    }
  }

  onApplicationShutdown(): void {
    this.server?.close().closeAllConnections();
  }

  private async startMeasuring(): Promise<Registry> {
    const client = await import('prom-client');
    const register = new client.Registry();
    client.collectDefaultMetrics({ register });
    for (const [name, help, read] of this.gauges.all) {
      const gauge = new client.Gauge({
        name: `chulgo_${name}`,
        help,
        registers: [],
        async collect() {
          this.set(await read());
        },
      });
      register.registerMetric(gauge);
    }
    const calls = new client.Histogram({
      name: 'chulgo_call_seconds',
      help: 'Time taken to answer a call',
      labelNames: ['method', 'route', 'status'],
      registers: [register],
    });
    const fastify = this.host.httpAdapter.getInstance();
    fastify.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
      const route = routeOptions.url ?? 'unknown';
      calls.observe(
        { method, route, status: reply.statusCode },
        reply.elapsedTime / 1000,
      );
      done();
    });
    return register;
  }
}
