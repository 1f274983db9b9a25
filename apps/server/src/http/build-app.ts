import swagger from '@fastify/swagger';
import { MAX_JSON_BODY_BYTES } from '@photo-proof/api';
import { PROTOCOL_VERSION } from '@photo-proof/protocol';
import Fastify, { type FastifyError } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from './api-error';
import type { App } from './app';
import { dropStalledRequests } from './drop-stalled-requests';
import { logRequests } from './log-requests';
import { refuseUnsafeValues } from './refuse-unsafe-values';
import { addSecurityHeaders } from './security-headers';
import { sendError, toApiError } from './send-error';

/** Long enough for the largest video at 10 kB/s. */
const REQUEST_TIMEOUT_MS = 6 * 60 * 60 * 1000;
const IDLE_SOCKET_TIMEOUT_MS = 5 * 60 * 1000;

/** Many clients send a JSON content type on every request, so an empty body counts as no body. */
function acceptJsonBodies(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

/** The app with everything that applies to all routes, and no route yet. */
export async function buildApp({
  settings,
  logger,
}: Pick<Dependencies, 'settings' | 'logger'>): Promise<App> {
  const app: App = Fastify({
    // Fastify's own log lines quote URLs and client addresses.
    logger: false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: (_error, _request, reply) =>
      sendError(reply, new ApiError('invalid_request', 'url: malformed')),
  }).withTypeProvider();

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas give the types and the OpenAPI document; a response is not validated again at run time.
  app.setSerializerCompiler(() => JSON.stringify);
  acceptJsonBodies(app);

  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, new ApiError('not_found', 'url: no such route')),
  );
  app.setErrorHandler((err: FastifyError, request, reply) => {
    const apiError = toApiError(err, request);
    if (apiError.code === 'internal_error') {
      logger.error({ err, request_id: request.id, route: request.routeOptions.url }, 'request failed');
    }
    return sendError(reply, apiError);
  });

  logRequests(app, logger);
  await addSecurityHeaders(app);
  dropStalledRequests(app, settings.UPLOAD_STALL_TIMEOUT_SECONDS);
  refuseUnsafeValues(app);

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Photo Proof Capture', version: PROTOCOL_VERSION },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
  });
  return app;
}
