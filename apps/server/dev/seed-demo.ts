import type { Account, Link, PackDetail, PackList, TokensResponse } from '@photo-proof/api';
import type { SimulatedCapture } from '@photo-proof/protocol/dev';
import type { Dependencies } from '../src/dependencies';
import { hashPassword } from '../src/features/auth/passwords';
import { insertUser } from '../src/features/auth/users';
import { getOriginalKey } from '../src/features/files/storage-keys';
import { createApiClient, type ApiClient } from './api-client';
import { DEMO_MANIFEST } from './demo-pack';
import { registerSimulatedPhone, sealSimulatedPack } from './simulated-phone';

export const DEMO_ACCOUNT = { email: 'demo@example.com', password: 'demo-password' };

async function signInToDemoAccount({ database, clock, settings }: Dependencies): Promise<ApiClient> {
  const { email, password } = DEMO_ACCOUNT;
  const passwordHash = await hashPassword(password);
  // Trying the password reset on this account must not break the next start.
  const user = await database
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!user) await insertUser(database, { email, passwordHash }, clock.now());

  const tokens = await createApiClient(settings.PUBLIC_URL)<TokensResponse>(
    'POST',
    '/auth/sign-in',
    DEMO_ACCOUNT,
  );
  return createApiClient(settings.PUBLIC_URL, tokens.access_token);
}

/** A second checkout shares the database but not the storage, so a pack counts only if its files are here. */
async function findDemoLink({ storage }: Dependencies, callApi: ApiClient): Promise<string | null> {
  const { packs } = await callApi<PackList>(
    'GET',
    `/packs?${new URLSearchParams({ q: DEMO_MANIFEST.title })}`,
  );
  for (const { id } of packs.toReversed()) {
    const { captures, verify_url } = await callApi<PackDetail>('GET', `/packs/${id}`);
    if ((await storage.getSize(getOriginalKey(id, captures[0]!.record))) === null) continue;
    return (
      verify_url ?? (await callApi<Link>('POST', `/packs/${id}/links`, { capture_indexes: null })).verify_url
    );
  }
  return null;
}

/** Creates what is missing of the demo account, its Pro plan and its pack. Returns the pack's verify link. */
export async function seedDemo(
  dependencies: Dependencies,
  demoCaptures: Promise<SimulatedCapture[]>,
): Promise<string> {
  const callApi = await signInToDemoAccount(dependencies);
  const { tier } = await callApi<Account>('GET', '/me');
  if (tier !== 'pro')
    await callApi('POST', '/checkouts', { kind: 'plan', tier: 'pro', billing_period: 'year' });

  const existingLink = await findDemoLink(dependencies, callApi);
  if (existingLink) return existingLink;

  const [phone, captures] = await Promise.all([registerSimulatedPhone(callApi), demoCaptures]);
  const seal = await sealSimulatedPack(callApi, { ...phone, captures, manifest: DEMO_MANIFEST });
  return seal.verify_url;
}
