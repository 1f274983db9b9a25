import { randomBytes, randomUUID } from 'node:crypto';
import { getSuccessBody } from '../support/send-request';
import { useTestServer } from '../support/use-test-server';

/** Trusts X-Forwarded-For, so that each client has its own IP address and rate limits. */
export function useAuthServer(ports) {
  return useTestServer({ ports, environment: { TRUSTED_PROXIES: '127.0.0.1' } });
}

export function createEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function createAuthClient(server) {
  const headers = { 'x-forwarded-for': `10.${randomBytes(3).join('.')}` };
  const post = (route, body) => server.request('POST', `/auth/${route}`, { body, headers });

  async function requestCode(route, body) {
    getSuccessBody(await post(route, body));
    await server.runQueuedJobs();
    return server.mailer.findLastCode(body.email);
  }

  return {
    post,
    requestSignUpCode: (email) => requestCode('sign-up', { email, password: 'first-password' }),
    requestResetCode: (email) => requestCode('password-reset', { email }),
    signIn: async ({ email, password }) => getSuccessBody(await post('sign-in', { email, password })),
    refreshTokens: ({ refresh_token }) => post('refresh', { refresh_token }),
    getAccount: ({ access_token }) => server.request('GET', '/me', { accessToken: access_token }),
    async resetPassword(email, password = 'new-password') {
      const code = await requestCode('password-reset', { email });
      return getSuccessBody(await post('password-reset/confirm', { email, code, password }));
    },
  };
}

/** Sends `requestCount` requests at once, and counts the responses by status. */
export async function sendConcurrently(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  const countByStatus = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}
