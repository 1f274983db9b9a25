import formBody from '@fastify/formbody';
import { accountSchema } from '@photo-proof/api';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage } from '../../http/send-page';
import { registerBillingRoutes } from '../billing/billing-routes';
import { registerCheckoutPageRoutes } from '../billing/checkout-page-routes';
import { registerDeletionRoutes } from '../deletion/deletion-routes';
import { PRIVACY_PAGE } from '../privacy/privacy-page';
import { registerDeleteAccountRoutes } from './delete-account-routes';
import { loadAccount, toAccountResponse } from './load-account';
import { registerOverviewRoutes } from './overview-routes';
import { registerPackPageRoutes } from './pack-page-routes';
import { requireCsrfToken } from './require-csrf-token';
import { requireSessionCookie } from './session-cookie';
import { registerSignInRoutes } from './sign-in-routes';

const getAccountSchema = {
  summary: 'Read the plan, its usage and any pending payment',
  tags: ['Account'],
  response: { 200: accountSchema },
};

export function registerAccountApiRoutes(app: App, dependencies: Dependencies): void {
  app.get('/me', { schema: getAccountSchema }, async (request) =>
    toAccountResponse(dependencies.settings, await loadAccount(dependencies, request.userId)),
  );
  registerBillingRoutes(app, dependencies);
  registerDeletionRoutes(app, dependencies);
}

export async function registerAccountPageRoutes(app: App, dependencies: Dependencies): Promise<void> {
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  await app.register(formBody);

  app.get('/privacy', (_request, reply) => sendPage(reply, PRIVACY_PAGE));
  registerCheckoutPageRoutes(app, dependencies);

  await app.register(async (cookieScope: App) => {
    await requireCsrfToken(cookieScope, dependencies.settings);
    registerSignInRoutes(cookieScope, dependencies);

    await cookieScope.register(async (signedInScope: App) => {
      requireSessionCookie(signedInScope, dependencies);
      registerOverviewRoutes(signedInScope, dependencies);
      registerPackPageRoutes(signedInScope, dependencies);
      registerDeleteAccountRoutes(signedInScope, dependencies);
    });
  });
}
