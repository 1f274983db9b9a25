import { setTimeout } from 'node:timers/promises';
import { timeResponseSchema } from '@photo-proof/api';
import { trustDocumentSchema } from '@photo-proof/protocol';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/app';
import { loadTrustDocument } from '../trust/trust-document';

const HEALTH_TIMEOUT_MS = 5000;
const tags = ['Server'];

function resolvesInTime(probe: Promise<unknown>): Promise<boolean> {
  const outcome = probe.then(
    () => true,
    () => false,
  );
  return Promise.race([outcome, setTimeout(HEALTH_TIMEOUT_MS, false, { ref: false })]);
}

async function checkHealth({ database, storage }: Dependencies): Promise<{ status: 'ok' }> {
  const [isDatabaseUp, isStorageUp] = await Promise.all([
    resolvesInTime(sql`select 1`.execute(database)),
    resolvesInTime(storage.checkHealth()),
  ]);
  const failures = [!isDatabaseUp && 'database', !isStorageUp && 'storage'].filter(Boolean);
  if (failures.length > 0) throw new ApiError('service_unavailable', `unavailable: ${failures.join(', ')}`);
  return { status: 'ok' };
}

export function registerStatusRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/health',
    {
      schema: {
        tags,
        summary: 'Check the database and the storage',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(dependencies),
  );
  app.get(
    '/time',
    { schema: { tags, summary: "Read the server's clock", response: { 200: timeResponseSchema } } },
    () => ({
      now: dependencies.clock.now().toISOString(),
    }),
  );
  app.get(
    '/keys',
    { schema: { tags, summary: 'Read the trust document', response: { 200: trustDocumentSchema } } },
    () => loadTrustDocument(dependencies),
  );
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
