import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFailingStorage } from '../support/failing-storage';
import { buildPack, submitPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

async function putFile(agent, url, content) {
  const outgoing = request(url, { agent, method: 'PUT', headers: { 'content-type': 'image/jpeg' } });
  const [response] = await once(outgoing.end(content), 'response');
  await text(response);
  return response.statusCode;
}

test.each(['before_stage', 'during_stage', 'before_commit', 'after_commit'])(
  'after a storage failure at %s, a retry on the same connection succeeds',
  async (point) => {
    const user = await createUser(server);
    const content = Buffer.alloc(300_000);
    const [{ url }] = (await submitPack(user, await buildPack(user, { captures: [{ content }] }))).body
      .uploads;
    const { storage } = server.dependencies;
    const { stage } = createFailingStorage({ ...storage }, new Set([point]));
    const stageSpy = vi.spyOn(storage, 'stage').mockImplementation(stage);
    onTestFinished(() => stageSpy.mockRestore());
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });

    const statuses = [await putFile(agent, url, content), await putFile(agent, url, content)];

    expect(statuses).toEqual([500, 204]);
  },
);
