import helmet from '@fastify/helmet';
import type { App } from './app';

const SELF = "'self'";
const NONE = "'none'";

export async function addSecurityHeaders(app: App): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        workerSrc: [SELF],
        styleSrc: [SELF],
        fontSrc: [SELF],
        imgSrc: [SELF, 'blob:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:'],
        formAction: [SELF],
        baseUri: [NONE],
        frameAncestors: [NONE],
      },
    },
  });

  app.addHook('onRequest', async (_request, reply) => {
    // No cache may keep a pack after its deletion. Only the static assets override this.
    reply.header('cache-control', 'no-store').header('x-robots-tag', 'noindex, nofollow');
  });
}
