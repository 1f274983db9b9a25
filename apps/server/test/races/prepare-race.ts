import { addDays } from 'date-fns/addDays';
import { getPackDirectory } from '../../src/features/files/storage-keys';
import { expiryJob } from '../../src/features/retention/expiry-job';
import { buildPack, createIntegrityToken, sealPack, submitPack, uploadFile } from '../support/packs';
import { getAccount, orderArchival, orderPlan, reportPayment } from '../support/purchases';
import { getSuccessBody } from '../support/send-request';
import { createUser } from '../support/users';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** Past a Free pack's 14 days and the 14 more that a pending payment gives it. */
const EXPIRY_DELAY_DAYS = 29;

const toOutcome = (response) => response.body?.error?.code ?? 'ok';

/**
 * A Free account with one pack that is `submitted`, `uploaded` or `sealed`, and an unpaid order: three years of
 * archival for a sealed pack, Pro for any other. Each operation resolves with `ok` or the reason for its refusal.
 */
export async function prepareRace(server, packState) {
  const user = await createUser(server);
  const pack = await buildPack(user);
  const integrityToken = createIntegrityToken(user, pack);
  const [upload] = getSuccessBody(await submitPack(user, pack)).uploads;
  if (packState !== 'submitted') getSuccessBody(await uploadFile(user, pack, upload));
  if (packState === 'sealed') getSuccessBody(await sealPack(user, pack, integrityToken));
  const order = await (packState === 'sealed' ? orderArchival(user, pack, 3) : orderPlan(user, 'pro'));
  const expiryClock = {
    now: () => addDays(server.clock.now(), packState === 'sealed' ? EXPIRY_DELAY_DAYS : 0),
  };

  const operations = {
    seal: () => sealPack(user, pack, integrityToken).then(toOutcome),
    upload: () => uploadFile(user, pack, upload).then(toOutcome),
    deletion: () => user.request('DELETE', `/packs/${pack.id}`).then(toOutcome),
    'account deletion': () => user.request('DELETE', '/me').then(toOutcome),
    expiry: () => expiryJob.run({ ...server.dependencies, clock: expiryClock }).then(() => 'ok'),
    payment: () =>
      reportPayment(server, 'paid', order).then(
        ({ checkout }) => (checkout.is_undeliverable ? 'refund_due' : 'ok'),
        (error) => error.code,
      ),
  };

  async function readResult() {
    const row = await server.database
      .selectFrom('packs')
      .selectAll()
      .where('id', '=', pack.id)
      .executeTakeFirst();
    return {
      state: row?.state ?? 'absent',
      fileCount: (await server.dependencies.storage.listKeys(getPackDirectory(pack.id))).length,
      keptYears: row?.sealed_at && Math.round((row.available_until - row.sealed_at) / YEAR_MS),
      ...(row && (await getAccount(user))),
    };
  }

  return { user, operations, readResult };
}
