import type { App } from '../../http/app';
import { createUnauthorizedError, verifyAccessToken } from './access-tokens';
import type { AuthDependencies } from './auth-dependencies';

/** Sets `request.userId` on every route of `app`'s scope, or answers `unauthorized`. */
export function requireAccessToken(app: App, dependencies: AuthDependencies): void {
  app.addHook('onRequest', async (request) => {
    const accessToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!accessToken)
      throw createUnauthorizedError('expected the header "Authorization: Bearer <access_token>"');
    const { userId, sessionId } = await verifyAccessToken(dependencies, accessToken);

    // Sign-out, reset and deletion remove the session's row, which ends its access tokens at once.
    const session = await dependencies.database
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .where('user_id', '=', userId)
      .executeTakeFirst();
    if (!session) throw createUnauthorizedError('the session has ended');
    request.userId = userId;
  });
}
