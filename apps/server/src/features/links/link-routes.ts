import { collectionLinkRequestSchema, linkSchema, packLinkRequestSchema, slugSchema } from '@photo-proof/api';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { collectionParamsSchema } from '../collections/collection-params';
import { packParamsSchema } from '../packs/pack-params';
import { createCollectionLink, createPackLink, revokeLink } from './change-links';

const tags = ['Links'];

const createPackLinkSchema = {
  tags,
  summary: 'Create a link to all or some captures of a pack',
  params: packParamsSchema,
  body: packLinkRequestSchema,
  response: { 200: linkSchema },
};
const createCollectionLinkSchema = {
  tags,
  summary: 'Create a link to a collection',
  params: collectionParamsSchema,
  body: collectionLinkRequestSchema,
  response: { 200: linkSchema },
};
const revokeLinkSchema = {
  tags,
  summary: 'Revoke one link',
  params: z.object({ slug: slugSchema }),
  response: { 204: z.undefined() },
};

export function registerLinkRoutes(app: App, dependencies: Dependencies): void {
  app.post('/packs/:packId/links', { schema: createPackLinkSchema }, ({ userId, params, body }) =>
    createPackLink(dependencies, userId, params.packId, body),
  );
  app.post(
    '/collections/:collectionId/links',
    { schema: createCollectionLinkSchema },
    ({ userId, params, body }) => createCollectionLink(dependencies, userId, params.collectionId, body),
  );
  app.delete('/links/:slug', { schema: revokeLinkSchema }, async ({ userId, params }, reply) => {
    await revokeLink(dependencies.database, userId, params.slug);
    return reply.status(204).send();
  });
}
