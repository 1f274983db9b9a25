import { waitUntil } from './wait-until';

/** The real server that Jest's global setup has started. It trusts the simulated phone's root. */
export const SERVER_URL = process.env.TEST_SERVER_URL;

async function callControl(name, ...args) {
  const response = await fetch(process.env.TEST_CONTROL_URL, {
    method: 'POST',
    body: JSON.stringify({ name, args }),
  });
  const { result, error } = JSON.parse(await response.text());
  if (error) throw new Error(`control ${name} failed: ${error}`);
  return result;
}

/** A verified account. Its `request` calls the API as the same person on another device. */
export async function createUser({ tier = 'free', sealedPackCount = 0 } = {}) {
  const user = await callControl('createUser', { tier });
  for (let count = 0; count < sealedPackCount; count++) await createSealedPack(user, { biometric: false });
  return {
    ...user,
    request: (method, path, body?) => callControl('sendUserRequest', user.id, method, path, body),
  };
}

/** Seals a pack on another device. `options`: profile, title, note, captures (overrides of each record). */
export function createSealedPack(user, options = {}) {
  return callControl('createSealedPack', user.id, options);
}

/** Waits for a mail to `email` that holds a code. */
export function readMailedCode(email) {
  return waitUntil(() => callControl('findLastCode', email));
}

export function changeStoredByte(packId, index) {
  return callControl('changeStoredByte', packId, index);
}

export function setPackExpiry(packId, expiresAt) {
  return callControl('setPackExpiry', packId, expiresAt);
}

/** Moves the pack's `expires_at` into the past and runs the daily job. */
export function expirePack(packId) {
  return callControl('expirePack', packId);
}

/** Invalidates every token of `user`, including that of `user.request` if it has been used. */
export function endSessions(user) {
  return callControl('endSessions', user.id);
}

/** As after a restore of the server from a backup that is older than the keys of `user`. */
export function deleteDeviceKeys(user) {
  return callControl('deleteDeviceKeys', user.id);
}

export function createExpiredAccessToken(accessToken) {
  return callControl('createExpiredAccessToken', accessToken);
}
