import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { packParamsSchema } from '../packs/pack-params';
import { deleteAccount } from './delete-account';
import { deletePack } from './delete-pack';

const deletePackSchema = {
  summary: 'Delete a sealed or unsealed pack with its files and links',
  tags: ['Vault'],
  params: packParamsSchema,
  response: { 204: z.undefined() },
};
const deleteAccountSchema = {
  summary: 'Delete the account and everything in it',
  tags: ['Account'],
  response: { 204: z.undefined() },
};

export function registerDeletionRoutes(app: App, dependencies: Dependencies): void {
  app.delete('/packs/:packId', { schema: deletePackSchema }, async (request, reply) => {
    await deletePack(dependencies, request.userId, request.params.packId);
    return reply.code(204).send();
  });

  app.delete('/me', { schema: deleteAccountSchema }, async (request, reply) => {
    await deleteAccount(dependencies, request.userId);
    return reply.code(204).send();
  });
}
