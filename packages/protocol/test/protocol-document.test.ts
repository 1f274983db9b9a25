import { spawnSync } from 'node:child_process';
import { createHash, createPublicKey, verify } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { copyFixture, editPackJson, FIXTURE_DIRECTORY } from './support/fixture-pack';

const markdown = readFileSync(path.join(import.meta.dirname, '../../../docs/protocol.md'), 'utf8');

function listCodeBlocks(language) {
  return [...markdown.matchAll(new RegExp(`^\`\`\`${language}\n(.*?)\n\`\`\``, 'gms'))].map(
    ([, code]) => code,
  );
}

function listVectors() {
  return listCodeBlocks('text').map((block) =>
    Object.fromEntries(block.split('\n').map((line) => line.match(/(\w+) +(.*)/).slice(1))),
  );
}

function runRecipe(directory) {
  const [recipe] = listCodeBlocks('sh');
  return spawnSync('sh', ['-c', recipe], {
    cwd: directory,
    encoding: 'utf8',
    env: { PATH: process.env.PATH },
  });
}

test('the printed recipe accepts the fixture pack', () => {
  const { stdout, stderr } = runRecipe(FIXTURE_DIRECTORY);

  expect(stdout, stderr).toMatch(
    /media\/0.jpg: OK.*media\/2.jpg: OK.*Verification: OK.*All hashes and signatures match/s,
  );
});

test('the printed recipe stops at a changed file', () => {
  const directory = copyFixture();
  appendFileSync(path.join(directory, 'media/0.jpg'), 'x');

  expect(runRecipe(directory)).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(/media\/0.jpg: FAILED\n$/),
  });
});

test('the printed recipe stops at a changed seal', () => {
  const directory = copyFixture();
  editPackJson(directory, (pack) => (pack.seal.sealed_at = '2026-01-05T17:05:00.000Z'));

  expect(runRecipe(directory)).toMatchObject({ status: 1, stdout: 'Signature Verification Failure\n' });
});

test('the printed hashes are those of the printed messages', () => {
  const vectors = listVectors().filter((vector) => vector.sha256);

  const results = vectors.map(
    ({ message, sha256 }) => createHash('sha256').update(message).digest('hex') === sha256,
  );

  expect(results).toEqual([true, true]);
});

test('the printed signatures verify under the printed keys', () => {
  const vectors = listVectors().filter((vector) => vector.signature);

  const results = vectors.map(({ key, message, signature }) => {
    const publicKey = createPublicKey({ key: Buffer.from(key, 'base64'), format: 'der', type: 'spki' });
    const hashName = publicKey.asymmetricKeyType === 'ec' ? 'sha256' : null;
    return verify(hashName, Buffer.from(message), publicKey, Buffer.from(signature, 'base64'));
  });

  expect(results).toEqual([true, true, true]);
});
