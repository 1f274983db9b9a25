import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePack, ProtocolError, verifyPack } from '../src';
import { FIXTURE_DIRECTORY, getDigest, readPackDirectory } from './support/fixture-pack';
import { encodeJson } from './support/reports';

const SEED = 20270105;
const REFUSALS = ['failed', 'unreadable'];

// Timestamp tokens are added after the seal. Every other value of a pack is under a signature.
const fixture = readPackDirectory();
fixture.pack.timestamp_tokens = [];

function listNodes(value, keys = []) {
  const children = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    { keys: [...keys, key], value: child },
    ...listNodes(child, [...keys, key]),
  ]);
}

const nodes = listNodes(fixture.pack).filter(({ keys }) => keys[0] !== 'timestamp_tokens');

async function verifyWithValue(keys, value) {
  const pack = structuredClone(fixture.pack);
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], pack);
  Object.defineProperty(parent, keys.at(-1), { value, enumerable: true });
  try {
    return (await verifyPack({ ...fixture, pack: parsePack(encodeJson(pack)) })).verdict;
  } catch (error) {
    if (error instanceof ProtocolError) return 'unreadable';
    throw error;
  }
}

/** A change so small that the value usually still fits the schema. */
function changeMinimally(value) {
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'boolean') return !value;
  if (value === null) return '';
  return (value.startsWith('1') ? '2' : '1') + value.slice(1);
}

test('the pack is verified when a value is replaced with itself', async () => {
  expect(await verifyWithValue(['manifest', 'title'], 'Unit 4B move-out')).toBe('verified');
});

test('a minimal change to any one value is refused', async () => {
  for (const { keys, value } of nodes.filter(
    (node) => node.value === null || typeof node.value !== 'object',
  )) {
    expect(await verifyWithValue(keys, changeMinimally(value)), keys.join('.')).toBeOneOf(REFUSALS);
  }
});

test('replacing any value with other JSON is refused', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...nodes),
    fc.jsonValue({ maxDepth: 2 }),
    async (node, value) => {
      fc.pre(JSON.stringify(value) !== JSON.stringify(node.value));
      expect(await verifyWithValue(node.keys, value)).toBeOneOf(REFUSALS);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('changing any character of any string is refused', async () => {
  const strings = fc.constantFrom(...nodes.filter(({ value }) => typeof value === 'string'));
  const property = fc.asyncProperty(
    strings,
    fc.nat(),
    fc.constantFrom(...'019afAZ+/='),
    async (node, offset, character) => {
      const index = offset % node.value.length;
      fc.pre(node.value[index] !== character);
      const text = node.value.slice(0, index) + character + node.value.slice(index + 1);
      expect(await verifyWithValue(node.keys, text)).toBeOneOf(REFUSALS);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});

test('adding a field to any signed object fails', async () => {
  for (const { keys } of nodes.filter(({ value }) => value?.constructor === Object)) {
    expect(await verifyWithValue([...keys, '__proto__'], 1), keys.join('.')).toBe('failed');
  }
});

test('changing any media byte fails', async () => {
  const mediaPaths = fc.constantFrom(...fixture.files.keys());
  const property = fc.asyncProperty(
    mediaPaths,
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
    async (mediaPath, offset, mask) => {
      const content = readFileSync(path.join(FIXTURE_DIRECTORY, mediaPath));
      content[offset % content.length] ^= mask;
      const files = new Map(fixture.files).set(mediaPath, getDigest(content));
      expect((await verifyPack({ ...fixture, files })).verdict).toBe('failed');
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 30 });
});
