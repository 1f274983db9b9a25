import cors from '@fastify/cors';
import type { App } from '../src/http/app';

/** The app's browser preview runs on Metro's port, which is another origin. A phone needs none of this. */
export async function allowBrowserPreview(app: App): Promise<void> {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition'],
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
}
