import { randomBytes } from 'node:crypto';
import type { DeviceKeyRequest } from '@photo-proof/api';
import { isP256PublicKey, type DeviceKey } from '@photo-proof/protocol';
import { addHours } from 'date-fns/addHours';
import type { Database } from '../../database/database';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';

type DeviceKeyDependencies = Pick<Dependencies, 'database' | 'clock'>;

const CHALLENGE_LIFETIME_HOURS = 24;

export function createChallenge({ database, clock }: DeviceKeyDependencies, userId: string): Promise<string> {
  return runWithAccountLock(database, userId, async (transaction) => {
    const challenge = randomBytes(32).toString('base64');
    await transaction
      .insertInto('attestation_challenges')
      .values({ challenge, user_id: userId, expires_at: addHours(clock.now(), CHALLENGE_LIFETIME_HOURS) })
      .execute();
    return challenge;
  });
}

/** The chain is stored unverified: each pack's `device_attest` layer judges it. */
export async function registerDeviceKey(
  { database, clock }: DeviceKeyDependencies,
  userId: string,
  { public_key_spki, attestation_chain, attestation_challenge }: DeviceKeyRequest,
): Promise<{ id: string }> {
  if (!(await isP256PublicKey(public_key_spki))) {
    throw new ApiError('invalid_request', 'body.public_key_spki: expected a P-256 SubjectPublicKeyInfo');
  }

  return runWithAccountLock(database, userId, async (transaction) => {
    const existingKey = await transaction
      .selectFrom('device_keys')
      .select('id')
      .where('user_id', '=', userId)
      .where('public_key_spki', '=', public_key_spki)
      .executeTakeFirst();
    if (existingKey) return existingKey;

    const { numDeletedRows } = await transaction
      .deleteFrom('attestation_challenges')
      .where('challenge', '=', attestation_challenge)
      .where('user_id', '=', userId)
      .where('expires_at', '>', clock.now())
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) {
      throw new ApiError('invalid_challenge', 'body.attestation_challenge: unknown, used or expired');
    }

    return transaction
      .insertInto('device_keys')
      .values({
        user_id: userId,
        public_key_spki,
        attestation_chain,
        attestation_challenge,
        registered_at: clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function getDeviceKey(database: Database, userId: string, id: string): Promise<DeviceKey> {
  const row = await database
    .selectFrom('device_keys')
    .select(['id', 'public_key_spki', 'attestation_chain', 'attestation_challenge', 'registered_at'])
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  // PostgreSQL also matches an id in upper case, which a verifier would not.
  if (row?.id !== id) throw new ApiError('device_key_not_found', `device_key_id ${id} is not registered`);
  return { ...row, platform: 'android', registered_at: row.registered_at.toISOString() };
}
