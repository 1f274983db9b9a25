import { expect, test } from 'vitest';
import { getClientSubject } from '../../src/features/rate-limits/consume-rate-limit';
import { buildApp } from '../../src/http/build-app';
import { createLogger } from '../../src/logger';
import { parseSettings } from '../../src/settings/parse-settings';
import { serverSettingsSchema } from '../../src/settings/server-settings';

const PEER_ADDRESS = '10.0.0.5';
const settingsSchema = serverSettingsSchema.pick({
  TRUSTED_PROXIES: true,
  UPLOAD_STALL_TIMEOUT_SECONDS: true,
});

test.each([
  ['ignores X-Forwarded-For by default', undefined, '203.0.113.7', PEER_ADDRESS],
  ['ignores it from a peer that is not the named proxy', '10.0.0.6', '203.0.113.7', PEER_ADDRESS],
  ['reads it from the named proxy', '10.0.0.5', '203.0.113.7', '203.0.113.7'],
  ['reads it from a proxy in a named range', '10.0.0.0/24', '203.0.113.7', '203.0.113.7'],
  ['ignores the entries that the client wrote', '10.0.0.5', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
])('rate limiting %s', async (_description, trustedProxies, forwardedFor, expectedSubject) => {
  const settings = parseSettings(settingsSchema, { TRUSTED_PROXIES: trustedProxies });
  const app = await buildApp({ settings, logger: createLogger('silent') });
  app.get('/subject', async (request) => getClientSubject(request));

  const response = await app.inject({
    url: '/subject',
    remoteAddress: PEER_ADDRESS,
    headers: { 'x-forwarded-for': forwardedFor },
  });

  expect(response.body).toBe(expectedSubject);
});
