import { applyPaymentEvent } from '../../src/features/billing/apply-payment-event';
import { requireCheckout } from '../../src/features/billing/checkout-row';
import { getSuccessBody } from './send-request';

/** With the fake Billing port an order is paid at once; with invoices it waits for `reportPayment`. */
async function createOrder(user, purchase) {
  const checkout = getSuccessBody(await user.request('POST', '/checkouts', purchase));
  const { reference } = await requireCheckout(user.server.database, { id: checkout.id });
  return { ...checkout, reference };
}

export function orderPlan(user, tier, billingPeriod = 'month') {
  return createOrder(user, { kind: 'plan', tier, billing_period: billingPeriod });
}

export function orderArchival(user, pack, years) {
  return createOrder(user, { kind: 'archival', pack_id: pack.id, years });
}

export function reportPayment(server, kind, { reference }, occurredAt = server.clock.now()) {
  return applyPaymentEvent(server.dependencies, { kind, reference, occurred_at: new Date(occurredAt) });
}

export async function getAccount(user) {
  return getSuccessBody(await user.request('GET', '/me'));
}

export async function getPackSummary(user, pack) {
  const { packs } = getSuccessBody(await user.request('GET', '/packs'));
  return packs.find(({ id }) => id === pack.id);
}

/** The UTC date of the pack's `available_until`. */
export async function getExpiryDate(user, pack) {
  return (await getPackSummary(user, pack)).available_until.slice(0, 10);
}

export async function getLinkStatus(server, pack) {
  return (await server.request('GET', `${pack.verifyUrl}/pack.json`)).status;
}

/** Sends the queued mail, and returns every mail that the user has received. */
export async function receiveMails(user) {
  await user.server.runQueuedJobs();
  return user.server.mailer.sentMails.filter((mail) => mail.to === user.email);
}
