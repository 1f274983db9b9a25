import type { FastifyReply } from 'fastify';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage, type Page } from '../../http/send-page';
import { deleteAccount } from '../deletion/delete-account';
import { ACCOUNT_DELETED_PAGE, createDeleteAccountPage } from './delete-account-pages';
import { deletionFormSchema, isDeletionConfirmed } from './deletion-form';
import { loadAccount } from './load-account';
import { generateCsrfToken } from './require-csrf-token';
import { endCookieSession } from './session-cookie';

async function loadDeleteAccountPage(
  dependencies: Dependencies,
  reply: FastifyReply,
  { isConfirmationWrong }: { isConfirmationWrong: boolean },
): Promise<Page> {
  const account = await loadAccount(dependencies, reply.request.userId);
  return createDeleteAccountPage(account, { csrfToken: generateCsrfToken(reply), isConfirmationWrong });
}

export function registerDeleteAccountRoutes(app: App, dependencies: Dependencies): void {
  app.get('/account/delete', async (_request, reply) =>
    sendPage(reply, await loadDeleteAccountPage(dependencies, reply, { isConfirmationWrong: false })),
  );

  app.post('/account/delete', { schema: { body: deletionFormSchema } }, async (request, reply) => {
    if (!isDeletionConfirmed(request.body)) {
      const page = await loadDeleteAccountPage(dependencies, reply, { isConfirmationWrong: true });
      return sendPage(reply.code(400), page);
    }
    await deleteAccount(dependencies, request.userId);
    await endCookieSession(dependencies, reply);
    return sendPage(reply, ACCOUNT_DELETED_PAGE);
  });
}
