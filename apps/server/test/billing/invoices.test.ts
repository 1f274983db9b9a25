import { Command } from 'commander';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createInvoiceBilling } from '../../src/adapters/invoice-billing';
import { registerBillingCommands } from '../../src/admin/billing-commands';
import { expiryJob } from '../../src/features/retention/expiry-job';
import { insertPackRows } from '../support/insert-pack-rows';
import { createSealedPack } from '../support/packs';
import {
  getAccount,
  getExpiryDate,
  getPackSummary,
  orderArchival,
  orderPlan,
  receiveMails,
  reportPayment,
} from '../support/purchases';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer({
  ports: { billing: createInvoiceBilling({ PAYMENT_INSTRUCTIONS: 'Pay <Example Ltd>\nIBAN XX00' }) },
});

/** The pack expires on 24 January 2027 at noon. */
async function createFreePack() {
  server.clock.set('2027-01-10T12:00Z');
  const user = await createUser(server);
  const [pack] = await insertPackRows(user, 1);
  return { user, pack };
}

describe('a pending checkout', () => {
  test('shows as the pending payment of a Free account', async () => {
    const user = await createUser(server);

    const { id } = await orderPlan(user, 'pro', 'year');

    expect(await getAccount(user)).toMatchObject({
      tier: 'free',
      pending_payment: { id, description: 'Pro plan, 1 year' },
    });
  });

  test('shows on its pack', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);

    await orderArchival(user, pack, 3);

    const { body } = await user.request('GET', `/packs/${pack.id}`);
    expect(body).toMatchObject({
      archival_until: null,
      pending_payment: { description: 'Archival, 3 years' },
    });
  });

  test('has a page with the price, the reference and the instructions as text', async () => {
    const checkout = await orderPlan(await createUser(server), 'pro');

    const { text } = await server.request('GET', checkout.checkout_url);

    expect(text).toContain('$29.00');
    expect(text).toContain(checkout.reference);
    expect(text).toContain('Pay &lt;Example Ltd><br/>IBAN XX00');
  });

  test('is returned again for the same order', async () => {
    const user = await createUser(server);

    const [first, second] = await Promise.all([orderPlan(user, 'pro'), orderPlan(user, 'pro')]);

    expect(second).toEqual(first);
  });

  test('is replaced by a different order', async () => {
    const user = await createUser(server);
    await orderPlan(user, 'personal');

    await reportPayment(server, 'paid', await orderPlan(user, 'pro'));

    expect(await getAccount(user)).toMatchObject({ tier: 'pro', pending_payment: null });
  });

  test('can be cancelled by its owner', async () => {
    const user = await createUser(server);
    const { id } = await orderPlan(user, 'pro');

    await user.request('DELETE', `/checkouts/${id}`);

    expect((await getAccount(user)).pending_payment).toBeNull();
  });

  test('cannot be cancelled by another account', async () => {
    const { id } = await orderPlan(await createUser(server), 'pro');
    const otherUser = await createUser(server);

    const response = await otherUser.request('DELETE', `/checkouts/${id}`);

    expect(response.body.error.code).toBe('checkout_not_found');
  });

  test('stops being pending after 30 days', async () => {
    const user = await createUser(server);
    await orderPlan(user, 'pro');

    server.clock.advance({ days: 30 });

    expect((await getAccount(user)).pending_payment).toBeNull();
  });
});

describe('payment events', () => {
  test('concurrent duplicates of a payment add its years once', async () => {
    const { user, pack } = await createFreePack();
    const checkout = await orderArchival(user, pack, 3);

    await Promise.all([1, 2, 3].map(() => reportPayment(server, 'paid', checkout)));

    expect(await getExpiryDate(user, pack)).toBe('2030-01-24');
  });

  test('a repeated payment mails one receipt', async () => {
    const { user } = await createFreePack();
    const checkout = await orderPlan(user, 'pro');

    await reportPayment(server, 'paid', checkout);
    await reportPayment(server, 'paid', checkout);

    expect(await receiveMails(user)).toMatchObject([
      {
        subject: `Your Photo Proof receipt ${checkout.reference}`,
        text: expect.stringMatching(/Amount: \$29\.00.*Pro until 10 February 2027/s),
      },
    ]);
  });

  test('a payment after the due date buys a whole period', async () => {
    const { user } = await createFreePack();
    const checkout = await orderPlan(user, 'pro');
    server.clock.set('2027-03-05T12:00Z');

    await reportPayment(server, 'paid', checkout);

    expect((await getAccount(user)).period_end).toMatch(/^2027-04-05T12:00/);
  });

  test('a payment for a cancelled checkout counts', async () => {
    const user = await createUser(server);
    const checkout = await orderPlan(user, 'pro');
    await user.request('DELETE', `/checkouts/${checkout.id}`);

    await reportPayment(server, 'paid', checkout);

    expect((await getAccount(user)).tier).toBe('pro');
  });

  test('a payment that arrives after its refund grants no plan', async () => {
    const user = await createUser(server);
    const checkout = await orderPlan(user, 'pro');

    await reportPayment(server, 'refunded', checkout);
    await reportPayment(server, 'paid', checkout);

    expect(await getAccount(user)).toMatchObject({ tier: 'free', pending_payment: null });
  });

  test.each(['0123', '3210', '2031', '1302'])(
    'events that arrive in the order %s give the same date',
    async (order) => {
      const { user, pack } = await createFreePack();
      const refundedCheckout = await orderArchival(user, pack, 1);
      const events = [
        ['paid', refundedCheckout, '2027-01-11'],
        ['paid', await orderArchival(user, pack, 3), '2027-01-12'],
        ['paid', await orderPlan(user, 'personal'), '2027-01-13'],
        ['refunded', refundedCheckout, '2027-01-14'],
      ];
      server.clock.set('2027-01-15T12:00Z');

      for (const index of order) await reportPayment(server, ...events[index]);

      expect(await getExpiryDate(user, pack)).toBe('2030-07-10');
    },
  );
});

describe('payment grace', () => {
  async function getPackStateAt(time, user, pack) {
    server.clock.set(time);
    await expiryJob.run(server.dependencies);
    return (await getPackSummary(user, pack)).state;
  }

  test.each([
    ['archival', (user, pack) => orderArchival(user, pack, 1)],
    ['upgrade', (user) => orderPlan(user, 'personal')],
  ])('a pending %s keeps the pack for 14 more days', async (_name, order) => {
    const { user, pack } = await createFreePack();

    await order(user, pack);

    expect(await getPackStateAt('2027-02-07T11:59Z', user, pack)).toBe('sealed');
    expect(await getPackStateAt('2027-02-07T12:01Z', user, pack)).toBe('expired');
  });

  test('the checkout page asks for the payment before the grace ends', async () => {
    const { user } = await createFreePack();
    const checkout = await orderPlan(user, 'pro');

    const { text } = await server.request('GET', checkout.checkout_url);

    expect(text).toContain('should reach us before 7 February 2027');
  });

  test('a pending archival keeps no other pack', async () => {
    const { user, pack } = await createFreePack();

    await orderArchival(user, await createSealedPack(user), 1);

    expect(await getPackStateAt('2027-01-25', user, pack)).toBe('expired');
  });

  test('a pending plan does not keep a pack that it would not extend', async () => {
    const { user, pack } = await createFreePack();
    await reportPayment(server, 'paid', await orderPlan(user, 'personal'));
    server.clock.set('2027-07-09');

    await orderPlan(user, 'personal');

    expect(await getPackStateAt('2027-07-11', user, pack)).toBe('expired');
  });

  test('a cancelled checkout keeps no pack', async () => {
    const { user, pack } = await createFreePack();
    const checkout = await orderArchival(user, pack, 1);

    await user.request('DELETE', `/checkouts/${checkout.id}`);

    expect(await getPackStateAt('2027-01-25', user, pack)).toBe('expired');
  });

  test('changing the order during the grace keeps the pack', async () => {
    const { user, pack } = await createFreePack();
    await orderArchival(user, pack, 1);
    server.clock.set('2027-01-26');

    await orderArchival(user, pack, 3);

    expect(await getPackStateAt('2027-01-27', user, pack)).toBe('sealed');
  });

  test('archival paid during the grace counts from the payment', async () => {
    const { user, pack } = await createFreePack();
    const checkout = await orderArchival(user, pack, 1);
    server.clock.set('2027-02-01T12:00Z');

    await reportPayment(server, 'paid', checkout);

    expect(await getExpiryDate(user, pack)).toBe('2028-02-01');
  });

  test('an upgrade paid during the grace extends the pack', async () => {
    const { user, pack } = await createFreePack();
    const checkout = await orderPlan(user, 'pro');
    server.clock.set('2027-02-01T12:00Z');

    await reportPayment(server, 'paid', checkout);

    expect(await getExpiryDate(user, pack)).toBe('2028-01-10');
  });
});

describe('admin commands', () => {
  /** Returns the line or the table that the command prints. */
  async function runCommand(commandLine) {
    let output;
    for (const method of ['log', 'table'])
      vi.spyOn(console, method).mockImplementation((value) => (output = value));
    onTestFinished(() => vi.restoreAllMocks());
    const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
    registerBillingCommands(program, (action) => action(server.dependencies));
    await program.parseAsync(commandLine.split(' '), { from: 'user' });
    return output;
  }

  test('invoices lists a pending invoice', async () => {
    const { user } = await createFreePack();
    const { reference } = await orderPlan(user, 'personal', 'year');

    const invoices = await runCommand('invoices');

    expect(invoices[reference]).toEqual({
      status: 'pending',
      ordered: '2027-01-10',
      price: '$90.00',
      item: 'Personal plan, 1 year',
      email: user.email,
    });
  });

  test('invoices lists a paid invoice only with --all', async () => {
    const checkout = await orderPlan(await createUser(server), 'pro');

    await reportPayment(server, 'paid', checkout);

    expect((await runCommand('invoices'))[checkout.reference]).toBeUndefined();
    expect((await runCommand('invoices --all'))[checkout.reference].status).toBe('paid');
  });

  test('paid accepts a reference in lower case with spaces', async () => {
    const user = await createUser(server);
    const { reference } = await orderPlan(user, 'pro');

    await runCommand(`paid ${reference.toLowerCase().replaceAll('-', ' ')}`);

    expect((await getAccount(user)).tier).toBe('pro');
  });

  test('paid says when the payment was recorded before', async () => {
    const { reference } = await orderPlan(await createUser(server), 'pro');
    await runCommand(`paid ${reference}`);

    const output = await runCommand(`paid ${reference}`);

    expect(output).toBe(`${reference} was already recorded as paid: Pro plan, 1 month, $29.00.`);
  });

  test('paid never starts a period before its order', async () => {
    const { user } = await createFreePack();
    const { reference } = await orderPlan(user, 'pro');

    await runCommand(`paid ${reference} --at 2026-01-10`);

    expect((await getAccount(user)).period_start).toMatch(/^2027-01-10T12:00/);
  });

  test('paid reports a payment for a deleted account', async () => {
    const user = await createUser(server);
    const { reference } = await orderPlan(user, 'pro');
    await user.request('DELETE', '/me');

    await expect(runCommand(`paid ${reference}`)).rejects.toThrow('its account has been deleted');
  });

  test('a payment for a deleted pack fails the command and stays listed until it is refunded', async () => {
    const { user, pack } = await createFreePack();
    const { reference } = await orderArchival(user, pack, 3);
    await user.request('DELETE', `/packs/${pack.id}`);

    await expect(runCommand(`paid ${reference}`)).rejects.toThrow('Return $12.00 to the customer');
    expect((await runCommand('invoices'))[reference].status).toBe('refund_due');

    await runCommand(`refunded ${reference}`);
    expect((await runCommand('invoices'))[reference]).toBeUndefined();
  });

  test('plan-changed gives a Free account a plan and extends its packs', async () => {
    const { user, pack } = await createFreePack();

    const output = await runCommand(`plan-changed ${user.email.toUpperCase()} Pro yearly`);

    expect(output).toBe(`${user.email}: Pro until 10 January 2028, then Free.`);
    expect(await getExpiryDate(user, pack)).toBe('2028-01-10');
  });

  test('a repeated plan-changed mails the owner once', async () => {
    const user = await createUser(server);

    await runCommand(`plan-changed ${user.email} pro`);
    await runCommand(`plan-changed ${user.email} pro`);

    expect(await receiveMails(user)).toMatchObject([{ subject: 'Your Photo Proof plan has changed' }]);
  });

  test('plan-cancelled makes the account Free and keeps the dates of its packs', async () => {
    const { user, pack } = await createFreePack();
    await reportPayment(server, 'paid', await orderPlan(user, 'pro'));

    const output = await runCommand(`plan-cancelled ${user.email}`);

    expect(output).toBe(`${user.email}: Free.`);
    expect(await getExpiryDate(user, pack)).toBe('2028-01-10');
  });

  test('a cancellation that is reported late does not end a plan that was paid after it', async () => {
    const { user } = await createFreePack();
    await reportPayment(server, 'paid', await orderPlan(user, 'pro'));

    await runCommand(`plan-cancelled ${user.email} --at 2027-01-09`);

    expect((await getAccount(user)).tier).toBe('pro');
  });

  test.each([
    ['paid 12345', 'reference "12345" does not have the form'],
    ['paid PP-00000-00000 --at 2999-01-01', 'is in the future'],
    ['paid PP-00000-00000 --at 01/02/2027', 'Expected a date such as'],
    ['plan-changed user@example.com gold', 'Expected personal or pro'],
    ['plan-cancelled nobody@example.com', 'no account has the address nobody@example.com'],
  ])('"%s" is refused with its cause', async (commandLine, expectedMessage) => {
    await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
  });
});
