import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';

function registerJobGauge(registry: Registry, database: Database): void {
  new Gauge({
    name: 'photo_proof_queued_jobs',
    help: 'Jobs in the queue, by name and by whether an attempt has failed',
    labelNames: ['name', 'has_failed'],
    registers: [registry],
    async collect() {
      this.reset();
      const { rows } = await sql<{ name: string; has_failed: string; job_count: number }>`
        select task_identifier as name, (last_error is not null)::text as has_failed, count(*)::int as job_count
        from graphile_worker.jobs group by 1, 2
      `
        .execute(database)
        // The other metrics matter most while the database is down.
        .catch(() => ({ rows: [] }));
      for (const { job_count, ...labels } of rows) this.set(labels, job_count);
    },
  });
}

/** Measures `app`, and returns a second app that serves the metrics, so that they have a port of their own. */
export function buildMetricsApp(app: App, { database }: Pick<Dependencies, 'database'>): FastifyInstance {
  const registry = new Registry();
  registerJobGauge(registry, database);

  const requestDuration = new Histogram({
    name: 'photo_proof_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unknown', status: statusCode },
      elapsedTime / 1000,
    );
  });

  return Fastify()
    .addHook('onListen', async () => collectDefaultMetrics({ register: registry }))
    .get('/metrics', async (_request, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
    );
}
