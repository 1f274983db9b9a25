import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from './test-server';

const WARN_LEVEL = 40;

/** One server for the tests of a file. The returned object is filled before the first test runs. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(({ task }) => {
    server.clock.reset();
    const problems = server.logLines.splice(0).filter((line) => JSON.parse(line).level >= WARN_LEVEL);
    if (task.result?.state === 'fail' && problems.length > 0) console.error(problems.join(''));
  });
  afterAll(() => server.close?.());
  return server;
}
