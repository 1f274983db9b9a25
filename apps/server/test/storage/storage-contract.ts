import { hash, randomBytes, randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { addHours } from 'date-fns/addHours';
import { afterEach, expect, test } from 'vitest';

const createDirectoryName = () => `packs/${randomUUID()}`;
const createKey = () => `${createDirectoryName()}/0`;

function createFailingBody(content) {
  async function* generateChunks() {
    yield Buffer.from(content);
    throw new Error('the body failed');
  }
  return Readable.from(generateChunks(), { objectMode: false });
}

/** Declares the tests that every Storage adapter passes. `countStagedFiles` inspects the store itself. */
export function testStorageContract(storage, countStagedFiles) {
  const stageFile = (key, content) => storage.stage(key, Readable.from(Buffer.from(content)), content.length);
  const storeFile = async (key, content) => (await stageFile(key, content)).commit();

  afterEach(() => storage.discardStagedBefore(addHours(new Date(), 1)));

  test('reads back the bytes of a committed file', async () => {
    const [key, content] = [createKey(), randomBytes(9 * 1024 * 1024)];

    await storeFile(key, content);

    expect(hash('sha256', await buffer(await storage.read(key)))).toBe(hash('sha256', content));
  });

  test('stores every byte of a body that arrives faster than it is written', async () => {
    const key = createKey();
    const chunks = Array.from({ length: 200 }, () => randomBytes(50_000));
    const expectedSha256 = hash('sha256', Buffer.concat(chunks));

    await (await storage.stage(key, Readable.from(chunks), 10_000_000)).commit();

    expect(hash('sha256', await buffer(await storage.read(key)))).toBe(expectedSha256);
  });

  test('reads a range of several chunks', async () => {
    const [key, content] = [createKey(), randomBytes(1_000_000).toString('hex')];
    await storeFile(key, content);

    const range = await text(await storage.readChunks(key, { start: 7, end: 1_500_000 }));

    expect(hash('sha256', range)).toBe(hash('sha256', content.slice(7, 1_500_001)));
  });

  test('has no chunks for a missing key', async () => {
    expect(await storage.readChunks(createKey())).toBeNull();
  });

  test('gives the size of a committed file', async () => {
    const key = createKey();
    await storeFile(key, 'abcde');

    expect(await storage.getSize(key)).toBe(5);
  });

  test.each([
    [0, 0, 'a'],
    [1, 3, 'bcd'],
    [4, 4, 'e'],
  ])('reads the inclusive range %i-%i', async (start, end, expected) => {
    const key = createKey();
    await storeFile(key, 'abcde');

    expect(await text(await storage.readChunks(key, { start, end }))).toBe(expected);
  });

  test('shows no staged file to a reader', async () => {
    const directory = createDirectoryName();
    const key = `${directory}/0`;

    await stageFile(key, 'abc');

    expect([await storage.read(key), await storage.getSize(key), await storage.listKeys(directory)]).toEqual([
      null,
      null,
      [],
    ]);
  });

  test('a discard removes the staged bytes', async () => {
    const stagedFile = await stageFile(createKey(), 'abc');

    await stagedFile.discard();

    expect(await countStagedFiles()).toBe(0);
  });

  test('a discard after the commit keeps the file', async () => {
    const key = createKey();
    const stagedFile = await stageFile(key, 'abc');
    await stagedFile.commit();

    await stagedFile.discard();

    expect(await text(await storage.read(key))).toBe('abc');
  });

  test('a discard keeps the file that another writer committed under the same key', async () => {
    const key = createKey();
    const stagedFile = await stageFile(key, 'abc');
    await storeFile(key, 'abc');

    await stagedFile.discard();

    expect(await text(await storage.read(key))).toBe('abc');
  });

  test('two concurrent commits of one key leave one whole file', async () => {
    const key = createKey();

    await Promise.all([storeFile(key, 'abc'), storeFile(key, 'abc')]);

    expect(await text(await storage.read(key))).toBe('abc');
  });

  test.each([
    ['before its last byte', () => createFailingBody('ab')],
    ['after its last byte', () => createFailingBody('abc')],
    [
      'before it is read',
      () => new PassThrough().on('error', () => {}).destroy(new Error('the body failed')),
    ],
  ])('a body that fails %s rejects with its error and leaves nothing', async (_moment, createBody) => {
    const key = createKey();

    await expect(storage.stage(key, createBody(), 3)).rejects.toThrow('the body failed');

    expect([await storage.getSize(key), await countStagedFiles()]).toEqual([null, 0]);
  });

  test('lists the keys of one directory, not of one whose name extends it', async () => {
    const directory = createDirectoryName();
    for (const key of [`${directory}/0`, `${directory}/1`, `${directory}x/2`]) await storeFile(key, 'abc');

    expect((await storage.listKeys(directory)).sort()).toEqual([`${directory}/0`, `${directory}/1`]);
  });

  test('deletes one file and keeps one whose key extends it', async () => {
    const directory = createDirectoryName();
    for (const key of [`${directory}/1`, `${directory}/10`]) await storeFile(key, 'abc');

    await storage.deleteFile(`${directory}/1`);

    expect(await storage.listKeys(directory)).toEqual([`${directory}/10`]);
  });

  test('deletes one directory and keeps one whose name extends it', async () => {
    const directory = createDirectoryName();
    const keys = [`${directory}/0`, `${directory}/1`, `${directory}x/0`];
    for (const key of keys) await storeFile(key, 'abc');

    await storage.deleteDirectory(directory);

    expect(await Promise.all(keys.map((key) => storage.getSize(key)))).toEqual([null, null, 3]);
  });

  test('stores a file in a directory that was deleted', async () => {
    const directory = createDirectoryName();
    await storeFile(`${directory}/0`, 'abc');
    await storage.deleteDirectory(directory);

    await storeFile(`${directory}/1`, 'abc');

    expect(await storage.listKeys(directory)).toEqual([`${directory}/1`]);
  });

  test.each(['deleteFile', 'deleteDirectory'])('%s succeeds when nothing is there', async (method) => {
    await expect(storage[method](createKey())).resolves.toBeUndefined();
  });

  test.each([
    ['removes a file staged before', 1, 0],
    ['keeps a file staged after', -1, 1],
  ])('discardStagedBefore %s the time', async (_outcome, offsetHours, expectedCount) => {
    await stageFile(createKey(), 'abc');

    await storage.discardStagedBefore(addHours(new Date(), offsetHours));

    expect(await countStagedFiles()).toBe(expectedCount);
  });

  test('discardStagedBefore keeps committed files', async () => {
    const key = createKey();
    await storeFile(key, 'abc');

    await storage.discardStagedBefore(addHours(new Date(), 1));

    expect(await storage.getSize(key)).toBe(3);
  });

  test('a commit rejects once its staged bytes are gone', async () => {
    const stagedFile = await stageFile(createKey(), 'abc');
    await storage.discardStagedBefore(addHours(new Date(), 1));

    await expect(stagedFile.commit()).rejects.toThrow();
  });

  test('a health check leaves no staged file', async () => {
    await storage.checkHealth();

    expect(await countStagedFiles()).toBe(0);
  });
}
