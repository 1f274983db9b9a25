import {
  createTimestampRequest,
  decodeBase64,
  readTimestampResponse,
  verifyTimestampToken,
  type Pack,
} from '@photo-proof/protocol';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import type { TimestampAuthority } from '../../ports/timestamp-authority';
import { loadTrustDocument, type TrustDependencies } from '../trust/trust-document';

/** Retries for about a month, behind mail so that the backlog of an outage cannot starve it. */
const ENQUEUE_OPTIONS = { maxAttempts: 130, priority: 5 };

/** Rejects unless the token verifies, since a pack with an invalid token gets a lower verdict. */
async function requestVerifiedToken(
  dependencies: TrustDependencies,
  authority: TimestampAuthority,
  pack: Pack,
): Promise<string> {
  const data = decodeBase64(pack.server_sig);
  const request = createTimestampRequest(data);
  const token = readTimestampResponse(await authority.requestTimestamp(request.body), request);

  const { timestamp_root_certificates: rootCertificates } = await loadTrustDocument(dependencies);
  const result = await verifyTimestampToken({ token, data, rootCertificates });
  if (!result.isValid)
    throw new Error(`the timestamp token of ${authority.url} does not verify: ${result.reason}`);
  return token;
}

async function storeToken(
  database: Database,
  packId: string,
  authorityUrl: string,
  token: string,
): Promise<void> {
  // The row lock keeps a concurrent deletion or expiry from leaving the token behind.
  const tokenRow = database
    .selectFrom('packs')
    .select((eb) => ['id', eb.val(authorityUrl).as('authority_url'), eb.val(token).as('token')])
    .where('id', '=', packId)
    .where('state', '=', 'sealed')
    .forShare();
  await database
    .insertInto('timestamp_tokens')
    .columns(['pack_id', 'authority_url', 'token'])
    .expression(tokenRow)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const timestampJob: Job<{ pack_id: string; authority_url: string }> = {
  name: 'request_timestamp',
  async run(dependencies, { pack_id: packId, authority_url: authorityUrl }) {
    const { database, timestampAuthorities } = dependencies;
    const authority = timestampAuthorities.find(({ url }) => url === authorityUrl);
    const row = await database
      .selectFrom('packs')
      .select('pack_json')
      .where('id', '=', packId)
      .executeTakeFirst();
    // The operator has removed the authority, or the pack has been deleted or has expired.
    if (!authority || !row?.pack_json) return;

    const token = await requestVerifiedToken(dependencies, authority, JSON.parse(row.pack_json) as Pack);
    await storeToken(database, packId, authorityUrl, token);
  },
};

/** One job for each authority, so that an outage of one does not delay the others. */
export async function queueTimestamps(
  transaction: Database,
  { timestampAuthorities }: Pick<Dependencies, 'timestampAuthorities'>,
  packId: string,
): Promise<void> {
  for (const { url } of timestampAuthorities) {
    await enqueueJob(transaction, timestampJob, { pack_id: packId, authority_url: url }, ENQUEUE_OPTIONS);
  }
}
