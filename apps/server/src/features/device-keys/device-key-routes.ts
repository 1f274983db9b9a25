import { challengeResponseSchema, deviceKeyRequestSchema, deviceKeyResponseSchema } from '@photo-proof/api';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { consumeRateLimit } from '../rate-limits/consume-rate-limit';
import { createChallenge, registerDeviceKey } from './device-keys';

const CHALLENGE_RATE_LIMIT = { name: 'challenge', maxCount: 600, windowSeconds: 3600 };
const tags = ['Device keys'];

const createChallengeSchema = {
  tags,
  summary: 'Create a single-use attestation challenge',
  response: { 200: challengeResponseSchema },
};
const registerKeySchema = {
  tags,
  summary: 'Register a device key; idempotent on the public key',
  body: deviceKeyRequestSchema,
  response: { 200: deviceKeyResponseSchema },
};

export function registerDeviceKeyRoutes(app: App, dependencies: Dependencies): void {
  app.post('/device-keys/challenges', { schema: createChallengeSchema }, async ({ userId }) => {
    await consumeRateLimit(dependencies, CHALLENGE_RATE_LIMIT, userId);
    return { attestation_challenge: await createChallenge(dependencies, userId) };
  });
  app.post('/device-keys', { schema: registerKeySchema }, ({ userId, body }) =>
    registerDeviceKey(dependencies, userId, body),
  );
}
