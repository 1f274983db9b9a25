import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/features/auth/passwords';
import { createSession } from '../../src/features/auth/sessions';
import { insertUser } from '../../src/features/auth/users';
import { getSuccessBody } from './send-request';

const PASSWORD = 'test-password';
const TOKEN_REUSE_MS = 60_000;
const passwordHash = hashPassword(PASSWORD);

export async function createUser(server, { tier = 'free', email = `${randomUUID()}@example.com` } = {}) {
  const { id } = await insertUser(
    server.database,
    { email, passwordHash: await passwordHash },
    server.clock.now(),
  );

  let session;
  // A test may move the clock past the token's lifetime.
  async function getAccessToken() {
    const now = server.clock.now();
    if (!session || Math.abs(now - session.createdAt) > TOKEN_REUSE_MS) {
      session = { createdAt: now, tokens: createSession(server.dependencies, { id, email }) };
    }
    return (await session.tokens).access_token;
  }

  const request = async (method, path, body) =>
    server.request(method, path, { body, accessToken: await getAccessToken() });
  if (tier !== 'free') {
    getSuccessBody(await request('POST', '/checkouts', { kind: 'plan', tier, billing_period: 'month' }));
  }
  return { id, email, password: PASSWORD, server, getAccessToken, request };
}
