import { packDetailSchema, packListQuerySchema, packListSchema } from '@photo-proof/api';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { packParamsSchema } from '../packs/pack-params';
import { getPackDetail } from './get-pack-detail';
import { listPacks } from './list-packs';

const listPacksSchema = {
  tags: ['Vault'],
  summary: 'List or search the sealed and expired packs, newest first',
  querystring: packListQuerySchema,
  response: { 200: packListSchema },
};
const getPackSchema = {
  tags: ['Vault'],
  summary: 'Read a pack with its captures, links and download URLs',
  params: packParamsSchema,
  response: { 200: packDetailSchema },
};

export function registerVaultRoutes(app: App, dependencies: Dependencies): void {
  app.get('/packs', { schema: listPacksSchema }, ({ userId, query }) =>
    listPacks(dependencies, userId, query),
  );
  app.get('/packs/:packId', { schema: getPackSchema }, ({ userId, params }) =>
    getPackDetail(dependencies, userId, params.packId),
  );
}
