import { archivalYearsSchema } from '@photo-proof/api';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage, type Page } from '../../http/send-page';
import { createCheckout } from '../billing/create-checkout';
import { getCheckoutPath } from '../billing/describe-checkout';
import { findPendingCheckout } from '../billing/find-pending-checkout';
import { listArchivalQuotes } from '../billing/prices';
import { deletePack } from '../deletion/delete-pack';
import { packParamsSchema } from '../packs/pack-params';
import { requireLivePack } from '../retention/live-packs';
import { signPackUrl } from '../shares/owner-urls';
import { deletionFormSchema, isDeletionConfirmed } from './deletion-form';
import { createPackPage } from './pack-page';
import { generateCsrfToken } from './require-csrf-token';

const PACK_PATH = '/account/packs/:packId';

const pageSchema = { params: packParamsSchema };
const downloadSchema = {
  params: packParamsSchema.extend({ fileName: z.enum(['pack.zip', 'report.pdf', 'court-bundle.zip']) }),
};
const archivalOrderSchema = {
  params: packParamsSchema,
  body: z.object({ years: z.string().transform(Number).pipe(archivalYearsSchema) }),
};
const deletionSchema = { params: packParamsSchema, body: deletionFormSchema };

async function loadPackPage(
  { database, settings, clock }: Dependencies,
  reply: FastifyReply,
  { packId, isConfirmationWrong }: { packId: string; isConfirmationWrong: boolean },
): Promise<Page> {
  const { userId } = reply.request;
  const now = clock.now();
  const pack = await requireLivePack(database, userId, packId, now);
  return createPackPage({
    pack,
    quotes: listArchivalQuotes(settings, pack, now),
    pendingCheckout: await findPendingCheckout(database, userId, packId, now),
    csrfToken: generateCsrfToken(reply),
    isConfirmationWrong,
  });
}

export function registerPackPageRoutes(app: App, dependencies: Dependencies): void {
  app.get(PACK_PATH, { schema: pageSchema }, async ({ params }, reply) =>
    sendPage(reply, await loadPackPage(dependencies, reply, { ...params, isConfirmationWrong: false })),
  );

  // The URL is signed on the click, so a page that has been open for an hour still downloads.
  app.get(`${PACK_PATH}/:fileName`, { schema: downloadSchema }, async ({ userId, params }, reply) => {
    await requireLivePack(dependencies.database, userId, params.packId, dependencies.clock.now());
    return reply.redirect(signPackUrl(dependencies, params.packId, params.fileName));
  });

  app.post(
    `${PACK_PATH}/archival`,
    { schema: archivalOrderSchema },
    async ({ userId, params, body }, reply) => {
      const checkout = await createCheckout(dependencies, userId, {
        kind: 'archival',
        pack_id: params.packId,
        ...body,
      });
      return reply.redirect(getCheckoutPath(checkout.id), 303);
    },
  );

  app.post(`${PACK_PATH}/delete`, { schema: deletionSchema }, async ({ userId, params, body }, reply) => {
    if (!isDeletionConfirmed(body)) {
      const page = await loadPackPage(dependencies, reply, { ...params, isConfirmationWrong: true });
      return sendPage(reply.code(400), page);
    }
    await deletePack(dependencies, userId, params.packId);
    return reply.redirect('/account?pack_deleted=true', 303);
  });
}
