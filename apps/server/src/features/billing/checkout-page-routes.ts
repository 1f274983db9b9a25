import { idSchema } from '@photo-proof/api';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage } from '../../http/send-page';
import { cancelCheckout } from './cancel-checkout';
import { createCheckoutPage } from './checkout-page';
import { requireCheckout } from './checkout-row';
import { getCheckoutStatus } from './checkout-status';
import { getCheckoutPath } from './describe-checkout';
import { describeCheckoutEffect } from './describe-checkout-effect';
import { findPaymentDeadline } from './find-payment-deadline';

const CHECKOUT_PATH = getCheckoutPath(':id');
const schema = { params: z.object({ id: idSchema }) };

export function registerCheckoutPageRoutes(app: App, dependencies: Dependencies): void {
  const { database, billing, clock } = dependencies;

  app.get(CHECKOUT_PATH, { schema }, async (request, reply) => {
    const now = clock.now();
    const checkout = await requireCheckout(database, request.params);
    const effect = await describeCheckoutEffect(database, checkout, now);
    const deadline = await findPaymentDeadline(database, checkout, now);
    const status = getCheckoutStatus(checkout, now);
    return sendPage(reply, createCheckoutPage({ billing, checkout, status, effect, deadline }));
  });

  // No CSRF token: the secret id in the path is the credential, and no cookie is involved.
  app.post(`${CHECKOUT_PATH}/cancel`, { schema }, async (request, reply) => {
    const checkout = await requireCheckout(database, request.params);
    await cancelCheckout(dependencies, checkout.user_id, checkout.id);
    return reply.redirect(getCheckoutPath(checkout.id), 303);
  });
}
