import { hash, randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSealedPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

/** Larger than the socket buffers, so the server has to wait for the client. */
const content = randomBytes(24 * 1024 * 1024);
const sha256 = hash('sha256', content);

async function sealVideo() {
  const captures = [{ kind: 'video', content, sha256 }];
  const { verifyUrl } = await createSealedPack(await createUser(server), { captures });
  return `${verifyUrl}/media/0`;
}

async function downloadSlowly(url) {
  const chunks = [];
  for await (const chunk of (await fetch(url)).body) {
    chunks.push(chunk);
    await setImmediate();
  }
  return Buffer.concat(chunks);
}

test('concurrent slow clients each receive the sealed bytes', async () => {
  const url = await sealVideo();

  const downloads = await Promise.all([downloadSlowly(url), downloadSlowly(url)]);

  expect(downloads.map((bytes) => hash('sha256', bytes))).toEqual([sha256, sha256]);
});

test('a client that disconnects ends the read', async () => {
  const url = await sealVideo();
  let isReleased = false;
  async function* generateEndlessChunks() {
    try {
      for (;;) yield await setImmediate(content.subarray(0, 1024));
    } finally {
      isReleased = true;
    }
  }
  const readChunks = vi
    .spyOn(server.dependencies.storage, 'readChunks')
    .mockResolvedValue(generateEndlessChunks());
  onTestFinished(() => readChunks.mockRestore());

  await (await fetch(url)).body.cancel();

  await expect.poll(() => isReleased, { timeout: 20_000 }).toBe(true);
});
