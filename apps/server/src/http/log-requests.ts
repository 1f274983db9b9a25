import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import type { App } from './app';

export function logStreamFailure(logger: Logger, { id, routeOptions }: FastifyRequest, err: unknown): void {
  logger.warn({ err, request_id: id, route: routeOptions.url }, 'response stream failed');
}

/** Logs a request by its route pattern, since its URL can hold a slug or a signature. */
export function logRequests(app: App, logger: Logger): void {
  app.addHook('onRequest', async ({ id, method, routeOptions }, reply) => {
    const startTime = performance.now();
    // Fastify's onResponse hook misses a request whose connection closed first.
    reply.raw.once('close', () => {
      const fields = {
        request_id: id,
        method,
        route: routeOptions.url,
        duration_ms: Math.round(performance.now() - startTime),
      };
      if (reply.raw.writableEnded) logger.info({ ...fields, status: reply.statusCode }, 'request completed');
      else logger.info(fields, 'request interrupted');
    });
  });

  // The error handler does not see a stream that fails after the headers were sent.
  app.addHook('onSend', (request, _reply, payload, done) => {
    if (payload instanceof Readable) {
      payload.once('error', (err) => logStreamFailure(logger, request, err));
    }
    done(null, payload);
  });
}
