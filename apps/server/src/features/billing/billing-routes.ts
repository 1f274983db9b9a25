import {
  archivalQuotesResponseSchema,
  checkoutRequestSchema,
  checkoutSchema,
  idSchema,
  planOffersResponseSchema,
} from '@photo-proof/api';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { packParamsSchema } from '../packs/pack-params';
import { requireLivePack } from '../retention/live-packs';
import { cancelCheckout } from './cancel-checkout';
import { createCheckout } from './create-checkout';
import { listArchivalQuotes, listPlanOffers } from './prices';

const tags = ['Billing'];

const listPlansSchema = {
  summary: 'List the paid plans and their prices',
  tags,
  response: { 200: planOffersResponseSchema },
};
const quoteArchivalSchema = {
  summary: 'Quote the price and resulting date of each archival add-on',
  tags,
  params: packParamsSchema,
  response: { 200: archivalQuotesResponseSchema },
};
const createCheckoutSchema = {
  summary: 'Order a plan period or archival, replacing a different pending order for that plan or pack',
  tags,
  body: checkoutRequestSchema,
  response: { 200: checkoutSchema },
};
const cancelCheckoutSchema = {
  summary: 'Cancel an order if it is still pending',
  tags,
  params: z.object({ checkoutId: idSchema }),
  response: { 204: z.undefined() },
};

export function registerBillingRoutes(app: App, dependencies: Dependencies): void {
  const { database, settings, clock } = dependencies;

  app.get('/plans', { schema: listPlansSchema }, () => ({ offers: listPlanOffers(settings) }));

  app.get('/packs/:packId/archival-quotes', { schema: quoteArchivalSchema }, async (request) => {
    const now = clock.now();
    const pack = await requireLivePack(database, request.userId, request.params.packId, now);
    return { quotes: listArchivalQuotes(settings, pack, now) };
  });

  app.post('/checkouts', { schema: createCheckoutSchema }, (request) =>
    createCheckout(dependencies, request.userId, request.body),
  );

  app.delete('/checkouts/:checkoutId', { schema: cancelCheckoutSchema }, async (request, reply) => {
    await cancelCheckout(dependencies, request.userId, request.params.checkoutId);
    return reply.code(204).send();
  });
}
