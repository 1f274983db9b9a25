import path from 'node:path';
import serveStatic from '@fastify/static';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage } from '../../http/send-page';
import { readAsset } from './read-asset';
import { createProtocolPage, HOME_PAGE } from './site-pages';

/** The name of every other asset holds a hash of its content. */
const STABLE_ASSET_NAME = /^(site\.css|icon\.svg)/;

export async function registerSiteRoutes(app: App, { assetsDirectory }: Dependencies): Promise<void> {
  const protocolPage = createProtocolPage(await readAsset(assetsDirectory, 'protocol.md'));
  const verifierSource = Buffer.from(await readAsset(assetsDirectory, 'verify.mjs'));
  const options = { schema: { hide: true } };

  app.get('/', options, (_request, reply) => sendPage(reply, HOME_PAGE));
  app.get('/protocol', options, (_request, reply) => sendPage(reply, protocolPage));
  app.get('/verify', options, async (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(await readAsset(assetsDirectory, 'web/verify.html')),
  );
  app.get('/verify.mjs', options, (_request, reply) =>
    reply
      .type('text/javascript')
      .header('content-disposition', 'attachment; filename="verify.mjs"')
      .send(verifierSource),
  );

  await app.register(serveStatic, {
    root: path.resolve(assetsDirectory, 'web/assets'),
    prefix: '/assets/',
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const isStableName = STABLE_ASSET_NAME.test(path.basename(filePath));
      reply.header('cache-control', isStableName ? 'no-cache' : 'public, max-age=31536000, immutable');
    },
  });
}
