import { packListQuerySchema, paidBillingPeriodSchema, paidTierSchema } from '@photo-proof/api';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage } from '../../http/send-page';
import { createCheckout } from '../billing/create-checkout';
import { getCheckoutPath } from '../billing/describe-checkout';
import { listPlanOffers } from '../billing/prices';
import { listPacks } from '../vault/list-packs';
import { loadAccount } from './load-account';
import { createOverviewPage } from './overview-page';
import { generateCsrfToken } from './require-csrf-token';
import { endCookieSession } from './session-cookie';

const PAGE_SIZE = 20;

const overviewSchema = {
  querystring: packListQuerySchema
    .pick({ cursor: true, q: true, expires_soon: true })
    .extend({ pack_deleted: z.stringbool().default(false) }),
};
const planOrderSchema = { body: z.object({ tier: paidTierSchema, billing_period: paidBillingPeriodSchema }) };

export function registerOverviewRoutes(app: App, dependencies: Dependencies): void {
  app.get('/account', { schema: overviewSchema }, async (request, reply) => {
    const { pack_deleted, ...filter } = request.query;
    const page = createOverviewPage({
      csrfToken: generateCsrfToken(reply),
      account: await loadAccount(dependencies, request.userId),
      offers: listPlanOffers(dependencies.settings),
      packList: await listPacks(dependencies, request.userId, { ...filter, limit: PAGE_SIZE }),
      filter,
      isPackDeleted: pack_deleted,
    });
    return sendPage(reply, page);
  });

  app.post('/account/plan', { schema: planOrderSchema }, async (request, reply) => {
    const checkout = await createCheckout(dependencies, request.userId, { kind: 'plan', ...request.body });
    return reply.redirect(getCheckoutPath(checkout.id), 303);
  });

  app.post('/account/sign-out', async (_request, reply) => {
    await endCookieSession(dependencies, reply);
    return reply.redirect('/account', 303);
  });
}
