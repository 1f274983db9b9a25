import { errorResponseSchema } from '@photo-proof/api';
import type { Dependencies } from './dependencies';
import { registerAccountApiRoutes, registerAccountPageRoutes } from './features/account/account-routes';
import { registerAuthRoutes } from './features/auth/auth-routes';
import { requireAccessToken } from './features/auth/require-access-token';
import { registerCollectionRoutes } from './features/collections/collection-routes';
import { registerDeviceKeyRoutes } from './features/device-keys/device-key-routes';
import { registerLinkRoutes } from './features/links/link-routes';
import { registerSealingRoutes } from './features/sealing/sealing-routes';
import { registerRecipientRoutes } from './features/shares/recipient-routes';
import { registerSignedDownloadRoutes } from './features/shares/signed-download-routes';
import { registerSiteRoutes } from './features/site/site-routes';
import { registerStatusRoutes } from './features/status/status-routes';
import { registerUploadRoute } from './features/uploads/upload-route';
import { registerVaultRoutes } from './features/vault/vault-routes';
import type { App } from './http/app';

function registerOwnerRoutes(app: App, dependencies: Dependencies): void {
  requireAccessToken(app, dependencies);
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  registerAccountApiRoutes(app, dependencies);
  registerDeviceKeyRoutes(app, dependencies);
  registerSealingRoutes(app, dependencies);
  registerVaultRoutes(app, dependencies);
  registerLinkRoutes(app, dependencies);
  registerCollectionRoutes(app, dependencies);
}

const ROUTE_GROUPS = [
  registerStatusRoutes,
  registerSiteRoutes,
  registerAuthRoutes,
  registerOwnerRoutes,
  registerUploadRoute,
  registerRecipientRoutes,
  registerSignedDownloadRoutes,
  registerAccountPageRoutes,
];

/** Each group gets its own Fastify scope, so its hooks and body parsers apply to no other group. */
export async function registerRoutes(app: App, dependencies: Dependencies): Promise<void> {
  app.addHook('onRoute', (route) => {
    const response = { ...(route.schema?.response as object), default: errorResponseSchema };
    route.schema = { ...route.schema, response };
  });
  for (const registerGroup of ROUTE_GROUPS) {
    await app.register(async (scope: App) => registerGroup(scope, dependencies));
  }
}
