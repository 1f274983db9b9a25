import { expect, test } from 'vitest';
import { createSharedCollection } from '../support/collections';
import { changeStoredByte, createSealedPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { createSolidPhoto, readStrongestChannel } from './images';
import { downloadReport } from './read-pdf';

const server = useTestServer({ trustSimulatedRoot: true });

async function createTwoPackCollection() {
  const user = await createUser(server);
  const packs = [
    await createSealedPack(user, { title: 'Kitchen' }),
    await createSealedPack(user, { title: 'Roof' }),
  ];
  return { user, packs, ...(await createSharedCollection(user, packs)) };
}

test('has the worst verdict, and lists each pack with its own verdict and page', async () => {
  const collection = await createTwoPackCollection();
  await changeStoredByte(server, collection.packs[1].id, 0);

  const { pages } = await downloadReport(server, collection);

  expect(pages[0].text).toMatch(
    /Unit 4B Failed verification .* Kitchen .* Verified .* Roof .* Failed verification 2 4 /,
  );
  expect(pages[3].text).toContain('Roof Failed verification');
});

test('says that the grouping is not sealed', async () => {
  const { pages } = await downloadReport(server, await createTwoPackCollection());

  expect(pages[0].text).toContain('The grouping is not sealed');
});

test('counts a deleted pack without naming it', async () => {
  const collection = await createTwoPackCollection();
  await collection.user.request('DELETE', `/packs/${collection.packs[1].id}`);

  const { text } = await downloadReport(server, collection);

  expect(text).toContain('1 pack of this collection is no longer available.');
  expect(text).not.toContain('Roof');
});

test('puts a photo and its repeat side by side, with both dates and the distance', async () => {
  server.clock.set(new Date('2031-03-05T18:00:00Z'));
  const user = await createUser(server);
  const before = await createSealedPack(user, {
    captures: [{ content: await createSolidPhoto('red'), lat: 39.7 }],
  });
  server.clock.advance({ days: 2 });
  const repeat = {
    content: await createSolidPhoto('blue'),
    lat: 39.7001,
    reference_sha256: before.submission.captures[0].sha256,
  };
  const after = await createSealedPack(user, { captures: [repeat] });

  const { pages } = await downloadReport(server, await createSharedCollection(user, [before, after]));

  const [beforeDate, afterDate] = ['5 March 2031', '7 March 2031'].map((date) =>
    pages[1].items.find((item) => item.text.startsWith(date)),
  );
  expect(afterDate).toMatchObject({ x: beforeDate.x + 264, y: beforeDate.y });
  expect(await Promise.all((await pages[1].readImages()).map(readStrongestChannel))).toEqual(['red', 'blue']);
  expect(pages[1].text).toContain('Taken 11 m apart');
});
