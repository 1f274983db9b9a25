import {
  collectionDetailSchema,
  collectionListSchema,
  collectionRequestSchema,
  collectionSummarySchema,
} from '@photo-proof/api';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { packParamsSchema } from '../packs/pack-params';
import {
  addPackToCollection,
  deleteCollection,
  removePackFromCollection,
  saveCollection,
} from './change-collections';
import { collectionParamsSchema } from './collection-params';
import { getCollectionDetail, getCollectionSummary, listCollections } from './read-collections';

const tags = ['Collections'];
const emptyResponse = { 204: z.undefined() };
const collectionRoute = { tags, params: collectionParamsSchema };
const memberRoute = {
  tags,
  params: collectionParamsSchema.extend(packParamsSchema.shape),
  response: emptyResponse,
};

const schemas = {
  list: { tags, summary: 'List the collections', response: { 200: collectionListSchema } },
  get: { ...collectionRoute, summary: 'Read a collection', response: { 200: collectionDetailSchema } },
  save: {
    ...collectionRoute,
    summary: 'Create or rename a collection',
    body: collectionRequestSchema,
    response: { 200: collectionSummarySchema },
  },
  delete: { ...collectionRoute, summary: 'Delete a collection and keep its packs', response: emptyResponse },
  addPack: { ...memberRoute, summary: 'Move a pack into a collection' },
  removePack: { ...memberRoute, summary: 'Remove a pack from a collection' },
};

export function registerCollectionRoutes(app: App, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  app.get('/collections', { schema: schemas.list }, async ({ userId }) => ({
    collections: await listCollections(dependencies, userId),
  }));
  app.get('/collections/:collectionId', { schema: schemas.get }, ({ userId, params }) =>
    getCollectionDetail(dependencies, userId, params.collectionId),
  );
  app.put('/collections/:collectionId', { schema: schemas.save }, async ({ userId, params, body }) => {
    await saveCollection(database, userId, params.collectionId, body.name, clock.now());
    return getCollectionSummary(dependencies, userId, params.collectionId);
  });
  app.delete('/collections/:collectionId', { schema: schemas.delete }, async ({ userId, params }, reply) => {
    await deleteCollection(database, userId, params.collectionId);
    return reply.status(204).send();
  });

  const memberPath = '/collections/:collectionId/packs/:packId';
  app.put(memberPath, { schema: schemas.addPack }, async ({ userId, params }, reply) => {
    await addPackToCollection(database, userId, params.collectionId, params.packId);
    return reply.status(204).send();
  });
  app.delete(memberPath, { schema: schemas.removePack }, async ({ userId, params }, reply) => {
    await removePackFromCollection(database, userId, params.collectionId, params.packId);
    return reply.status(204).send();
  });
}
