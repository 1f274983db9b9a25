import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 30_000;

/** Resolves to the first truthy result of `getResult`. Works under Jest's fake timers too. */
export async function waitUntil(getResult) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`still false after ${TIMEOUT_MS} ms: ${getResult}`);
}
