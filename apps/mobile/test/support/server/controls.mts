import { hash } from '@node-rs/argon2';
import { signAccessToken } from '../../../../server/src/features/auth/access-tokens';
import { expiryJob } from '../../../../server/src/features/retention/expiry-job';
import { changeStoredByte, createSealedPack } from '../../../../server/test/support/packs';
import { createUser } from '../../../../server/test/support/users';

const HOUR_MS = 3_600_000;
/** Every test signs in, and a verification costs what the stored hash specifies. */
const MINIMUM_HASH_COST = { memoryCost: 8, timeCost: 1 };

/** What a test may do to the server. Test files share it, so no control reaches beyond one account. */
export function createControls(server) {
  const { database, dependencies } = server;
  const usersById = new Map();

  async function setPackExpiry(packId, expiresAt) {
    await database
      .updateTable('packs')
      .set({ expires_at: new Date(expiresAt) })
      .where('id', '=', packId)
      .execute();
  }

  return {
    async createUser(options) {
      const user = await createUser(server, options);
      usersById.set(user.id, user);
      await database
        .updateTable('users')
        .set({ password_hash: await hash(user.password, MINIMUM_HASH_COST) })
        .where('id', '=', user.id)
        .execute();
      return { id: user.id, email: user.email, password: user.password };
    },

    async sendUserRequest(userId, method, path, requestBody) {
      const { status, body } = await usersById.get(userId).request(method, path, requestBody ?? undefined);
      return { status, body };
    },

    async createSealedPack(userId, options) {
      const { id, slug, verifyUrl, seal, submission } = await createSealedPack(
        usersById.get(userId),
        options,
      );
      return { id, slug, verifyUrl, seal, submission };
    },

    findLastCode: (email) => server.mailer.findLastCode(email),

    changeStoredByte: (packId, index) => changeStoredByte(server, packId, index),

    setPackExpiry,

    async expirePack(packId) {
      await setPackExpiry(packId, Date.now() - HOUR_MS);
      await expiryJob.run(dependencies);
    },

    async endSessions(userId) {
      await database.deleteFrom('sessions').where('user_id', '=', userId).execute();
    },

    async deleteDeviceKeys(userId) {
      await database.deleteFrom('device_keys').where('user_id', '=', userId).execute();
    },

    createExpiredAccessToken(accessToken) {
      const { sub, sid } = JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url').toString());
      const clock = { now: () => new Date(Date.now() - HOUR_MS) };
      return signAccessToken({ ...dependencies, clock }, { userId: sub, sessionId: sid });
    },
  };
}
