import { formatPrice, type PaidBillingPeriod, type PaidTier } from '@photo-proof/api';
import { Option, type Command } from 'commander';
import type { Dependencies } from '../dependencies';
import { findUser } from '../features/auth/users';
import { applyPaymentEvent, type PaymentEvent } from '../features/billing/apply-payment-event';
import { applyPlanEvent, type PlanChange } from '../features/billing/apply-plan-event';
import { getCheckoutStatus } from '../features/billing/checkout-status';
import { describePurchase } from '../features/billing/describe-checkout';
import { listInvoices } from '../features/billing/list-invoices';
import { parseReference } from '../features/billing/references';
import { describePlan } from '../features/plans/describe-plan';
import { ApiError } from '../http/api-error';
import { parseBillingPeriod, parseEmail, parseTier, parseTime } from './billing-arguments';
import type { RunWithDependencies } from './run-with-dependencies';

interface EventOptions {
  at?: Date;
}

const TIME_OPTION = new Option('--at <time>', 'when it happened, if not now').argParser(parseTime);

function getEventTime({ clock }: Dependencies, { at }: EventOptions): Date {
  const now = clock.now();
  if (at && at > now) throw new ApiError('invalid_request', `--at ${at.toISOString()} is in the future`);
  return at ?? now;
}

async function printInvoices({ database, clock }: Dependencies, scope: 'open' | 'all'): Promise<void> {
  const now = clock.now();
  const invoices = await listInvoices(database, scope, now);
  const rows = invoices.map((invoice) => [
    invoice.reference,
    {
      status: getCheckoutStatus(invoice, now),
      ordered: invoice.created_at.toISOString().slice(0, 10),
      price: formatPrice(invoice, 'en'),
      item: describePurchase(invoice),
      email: invoice.email,
    },
  ]);
  if (rows.length === 0) console.log('There are none.');
  else console.table(Object.fromEntries(rows));
}

async function reportPayment(
  dependencies: Dependencies,
  kind: PaymentEvent['kind'],
  referenceText: string,
  options: EventOptions,
): Promise<void> {
  const reference = parseReference(referenceText);
  if (!reference) {
    throw new ApiError(
      'invalid_request',
      `reference "${referenceText}" does not have the form PP-7K3QD-M92XA`,
    );
  }
  const event = { kind, reference, occurred_at: getEventTime(dependencies, options) };
  const { checkout, isDuplicate } = await applyPaymentEvent(dependencies, event);
  const price = formatPrice(checkout, 'en');
  console.log(
    `${reference} ${isDuplicate ? 'was already' : 'is now'} recorded as ${kind}: ${describePurchase(checkout)}, ${price}.`,
  );

  if (getCheckoutStatus(checkout, dependencies.clock.now()) === 'refund_due') {
    throw new ApiError(
      'pack_not_found',
      `Its pack has expired or was deleted. Return ${price} to the customer, then run: refunded ${reference}`,
    );
  }
}

async function reportPlanChange(
  dependencies: Dependencies,
  email: string,
  change: PlanChange,
  options: EventOptions,
): Promise<void> {
  const user = await findUser(dependencies.database, 'email', email);
  if (!user) throw new ApiError('not_found', `no account has the address ${email}`);
  const event = { ...change, user_id: user.id, occurred_at: getEventTime(dependencies, options) };
  console.log(`${email}: ${describePlan(await applyPlanEvent(dependencies, event))}.`);
}

export function registerBillingCommands(program: Command, run: RunWithDependencies): void {
  program
    .command('invoices')
    .description('list the invoices that await a payment or a refund')
    .option('--all', 'list every invoice')
    .action(({ all }: { all?: boolean }) =>
      run((dependencies) => printInvoices(dependencies, all ? 'all' : 'open')),
    );

  for (const kind of ['paid', 'refunded'] as const) {
    program
      .command(`${kind} <reference...>`)
      .description(`record an invoice as ${kind}`)
      .addOption(TIME_OPTION)
      .action((words: string[], options: EventOptions) =>
        run((dependencies) => reportPayment(dependencies, kind, words.join(' '), options)),
      );
  }

  program
    .command('plan-changed')
    .description("change an account's current period, or give a Free account one, without an invoice")
    .argument('<email>', "the account's address", parseEmail)
    .argument('<tier>', 'personal or pro', parseTier)
    .argument('[period]', 'month or year', parseBillingPeriod, 'month')
    .addOption(TIME_OPTION)
    .action((email: string, tier: PaidTier, billing_period: PaidBillingPeriod, options: EventOptions) =>
      run((dependencies) =>
        reportPlanChange(dependencies, email, { kind: 'plan_changed', tier, billing_period }, options),
      ),
    );

  program
    .command('plan-cancelled')
    .description("end all of an account's paid time; its packs keep their dates")
    .argument('<email>', "the account's address", parseEmail)
    .addOption(TIME_OPTION)
    .action((email: string, options: EventOptions) =>
      run((dependencies) => reportPlanChange(dependencies, email, { kind: 'plan_cancelled' }, options)),
    );
}
