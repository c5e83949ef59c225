import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { createListenError } from '../config.ts';
import type { Database } from '../database/client.ts';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

function createJobGauge(database: Database): Gauge {
  return new Gauge({
    name: 'gatebook_jobs',
    help: 'Jobs of all processes that are due, retrying or out of attempts',
    labelNames: ['state'],
    registers: [],
    async collect() {
      // A failed query omits this gauge, so that the other metrics survive a PostgreSQL outage.
      const [counts = {}] = await database.$queryRaw<Record<string, number>[]>`
        SELECT count(*) FILTER (WHERE attempts = 0 AND run_at <= now())::integer AS due,
          count(*) FILTER (WHERE last_error IS NOT NULL AND attempts < max_attempts)::integer AS retrying,
          count(*) FILTER (WHERE attempts >= max_attempts)::integer AS failed
        FROM graphile_worker.jobs`.catch(() => []);
      this.reset();
      for (const [state, jobCount] of Object.entries(counts)) this.set({ state }, jobCount);
    },
  });
}

/** Serves `GET /metrics` on METRICS_PORT, never on the API's port. Does nothing without it. */
export function registerMetrics(app: FastifyInstance, countSockets: () => number): void {
  const { METRICS_HOST: host, METRICS_PORT: port } = app.context.config;
  if (port === undefined) return;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(createJobGauge(app.context.database));
  registry.registerMetric(
    new Gauge({
      name: 'gatebook_sockets',
      help: 'Sockets connected to this process',
      registers: [],
      collect() {
        this.set(countSockets());
      },
    }),
  );
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of API requests by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const metricsServer = Fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onReady', async () => {
    await metricsServer.listen({ host, port }).catch((error: unknown) => {
      throw createListenError('METRICS_HOST, METRICS_PORT', error);
    });
  });
  app.addHook('onClose', () => metricsServer.close());
}
