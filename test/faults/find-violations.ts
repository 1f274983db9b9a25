import { cleanupJob } from '../../apps/server/src/features/files/cleanup-job';
import { getOriginalKey } from '../../apps/server/src/features/files/storage-keys';
import { getPreviewKey } from '../../apps/server/src/features/previews/stored-previews';
import { listStoredFiles } from '../../apps/server/test/support/list-stored-files';
import { verifyLink } from '../../apps/server/test/support/verify-link';

async function checkKeptPack(cluster, { id, seal }) {
  const { status, body } = await cluster.request('GET', `${seal.verify_url}/pack.json`);
  if (status !== 200) return [`acknowledged pack ${id} answers ${status}`];
  if (body.server_sig !== seal.server_sig) return [`pack ${id} has another seal than the acknowledged one`];
  const { verdict } = await verifyLink(seal.verify_url);
  return verdict === 'verified' ? [] : [`acknowledged pack ${id} has verdict ${verdict}`];
}

async function checkDeletedPack(cluster, { id, seal }) {
  if (!seal) return [];
  const { status } = await cluster.request('GET', `${seal.verify_url}/pack.json`);
  return status === 404 ? [] : [`deleted pack ${id} answers ${status}`];
}

async function checkQuota({ user, packs }) {
  const { packs_used } = (await user.request('GET', '/me')).body;
  const sealCount = packs.filter((pack) => pack.seal).length;
  return packs_used === sealCount ? [] : [`account ${user.id} has used ${packs_used} for ${sealCount} seals`];
}

async function checkStoredFiles(cluster, keptPacks, deletedPacks) {
  const expectedKeys = new Set(
    keptPacks.flatMap(({ id, submission }) =>
      submission.captures.flatMap((record) => [
        getOriginalKey(id, record),
        getPreviewKey(id, record.index, 'preview'),
        getPreviewKey(id, record.index, 'thumbnail'),
      ]),
    ),
  );
  return (await listStoredFiles(cluster.storageDirectory))
    .filter((key) => !expectedKeys.has(key))
    .map(
      (key) => `${deletedPacks.some(({ id }) => key.includes(id)) ? 'deleted' : 'orphan'} file ${key} exists`,
    );
}

/** Runs the cleanup job a day later, then compares the server with what the phones were told. */
export async function findViolations(cluster, { accounts }) {
  const keptAccounts = accounts.filter((account) => !account.isDeleted);
  const keptPacks = keptAccounts.flatMap(({ packs }) => packs.filter((pack) => !pack.isDeleted));
  const deletedPacks = accounts.flatMap(({ packs }) => packs.filter((pack) => !keptPacks.includes(pack)));

  cluster.clock.advance({ days: 1 });
  await cleanupJob.run(cluster.dependencies);
  cluster.clock.advance({ days: -1 });

  const violations = await checkStoredFiles(cluster, keptPacks, deletedPacks);
  for (const pack of keptPacks) violations.push(...(await checkKeptPack(cluster, pack)));
  for (const pack of deletedPacks) violations.push(...(await checkDeletedPack(cluster, pack)));
  for (const account of keptAccounts) violations.push(...(await checkQuota(account)));
  return { violations, keptPackCount: keptPacks.length, deletedPackCount: deletedPacks.length };
}
