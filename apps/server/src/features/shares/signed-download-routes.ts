import { slugSchema } from '@photo-proof/api';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { assertValidSignedUrl, signedQuerySchema } from '../../http/signed-urls';
import { collectionParamsSchema } from '../collections/collection-params';
import { captureIndexSchema, packParamsSchema } from '../packs/pack-params';
import { getGrantedCapture } from './get-granted-capture';
import { resolveGrant } from './grant';
import { sendOriginal } from './send-original';
import { describeFileRoute, registerDocumentRoutes, registerImageRoutes } from './share-routes';

const PACK_PREFIX = {
  path: '/downloads/packs/:packId',
  params: packParamsSchema,
  querystring: signedQuerySchema,
};
const COLLECTION_PREFIX = {
  path: '/downloads/collections/:collectionId',
  params: collectionParamsSchema,
  querystring: signedQuerySchema,
};

const mediaParamsSchema = packParamsSchema.extend({ index: captureIndexSchema });
const MEDIA_ROUTES = [
  { path: `${PACK_PREFIX.path}/media/:index`, params: mediaParamsSchema },
  // The slug is part of a recipient's URL, so revoking the link ends the URL at once.
  {
    path: '/downloads/links/:slug/packs/:packId/media/:index',
    params: mediaParamsSchema.extend({ slug: slugSchema }),
  },
];

export function registerSignedDownloadRoutes(app: App, dependencies: Dependencies): void {
  app.addHook('onRequest', async (request) => assertValidSignedUrl(dependencies, request));

  registerImageRoutes(app, dependencies, PACK_PREFIX);
  registerDocumentRoutes(app, dependencies, PACK_PREFIX);
  registerDocumentRoutes(app, dependencies, COLLECTION_PREFIX);

  for (const { path, params } of MEDIA_ROUTES) {
    const schema = {
      ...describeFileRoute('Download an original; honours Range', 'image/jpeg', 'video/mp4'),
      params,
      querystring: signedQuerySchema.extend({ download: z.string().optional() }),
    };
    app.get(path, { schema }, async (request, reply) => {
      const grant = await resolveGrant(dependencies, request.params);
      const capture = await getGrantedCapture(dependencies, grant, request.params.index);
      await sendOriginal(reply, dependencies, capture, request.query.download !== undefined);
    });
  }
}
