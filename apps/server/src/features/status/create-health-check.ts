import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';

const PROBE_TIMEOUT_MS = 5000;
/** The route is public and each storage probe is a write, for which an object store charges. */
const RESULT_LIFETIME_MS = 2000;

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(PROBE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`the probe took more than ${PROBE_TIMEOUT_MS} ms`);
}

async function listFailedComponents({ database, storage, logger }: Dependencies): Promise<string[]> {
  const probes = { database: sql`select 1`.execute(database), storage: storage.checkHealth() };
  const failures = await Promise.all(
    Object.entries(probes).map(async ([component, probe]) => {
      try {
        await Promise.race([probe, rejectAfterTimeout()]);
        return [];
      } catch (err) {
        logger.warn({ err, component }, 'health check failed');
        return [component];
      }
    }),
  );
  return failures.flat();
}

export function createHealthCheck(dependencies: Dependencies): () => Promise<{ status: 'ok' }> {
  let latestCheck: { startTime: number; failedComponents: Promise<string[]> } | undefined;

  return async () => {
    const now = dependencies.clock.now().getTime();
    if (!latestCheck || Math.abs(now - latestCheck.startTime) >= RESULT_LIFETIME_MS) {
      latestCheck = { startTime: now, failedComponents: listFailedComponents(dependencies) };
    }
    const failedComponents = await latestCheck.failedComponents;
    if (failedComponents.length > 0) {
      throw new ApiError('service_unavailable', `unavailable: ${failedComponents.join(', ')}`);
    }
    return { status: 'ok' };
  };
}
