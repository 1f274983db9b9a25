import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 50;

export async function waitUntil(condition, description) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`waited ${TIMEOUT_MS} ms for ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
