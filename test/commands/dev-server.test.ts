import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { sendRequest } from '../../apps/server/test/support/send-request';
import { reserveTestDatabase } from '../../apps/server/test/support/test-database';
import { verifyLink } from '../../apps/server/test/support/verify-link';

const database = reserveTestDatabase();
const storageDirectory = await mkdtemp(path.join(tmpdir(), 'photo-proof-dev-'));
const port = await getPort();

/** Runs the dev entry in a process group of its own, as a terminal does. */
function spawnDevServer(environment, ...args) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/dev/main.ts', ...args], {
    detached: true,
    env: {
      ...process.env,
      NODE_ENV: 'development',
      DATABASE_URL: database.url,
      STORAGE: 'disk',
      STORAGE_DIRECTORY: storageDirectory,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      ...environment,
    },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (chunk) => (output[name] += chunk));
  // 'close' waits for every process that inherited the pipes.
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, stderr: output.stderr }));

  return {
    result,
    async readAddress(label) {
      const findAddress = () => new RegExp(`^  ${label} +(\\S+)\\n`, 'm').exec(output.stdout)?.[1];
      await vi.waitUntil(() => findAddress() ?? child.exitCode !== null, 55_000);
      return findAddress() ?? expect.unreachable(output.stderr);
    },
    pressCtrlC() {
      if (child.exitCode === null) process.kill(-child.pid, 'SIGINT');
      return result;
    },
  };
}

const firstRun = {};

beforeAll(async () => {
  const devServer = spawnDevServer({}, '--metro', 'browser');
  try {
    firstRun.verifyUrl = await devServer.readAddress('Verify link');
    firstRun.appUrl = await devServer.readAddress('App');
    firstRun.report = await verifyLink(firstRun.verifyUrl);
    const serverUrl = await devServer.readAddress('Server');
    const signIn = await sendRequest('POST', `${serverUrl}/auth/sign-in`, {
      body: { email: 'demo@example.com', password: 'demo-password' },
    });
    firstRun.account = (
      await sendRequest('GET', `${serverUrl}/me`, { accessToken: signIn.body.access_token })
    ).body;
  } finally {
    firstRun.result = await devServer.pressCtrlC();
  }
});

afterAll(() => Promise.all([database.drop(), rm(storageDirectory, { recursive: true })]));

test('the printed link passes all five layers', () => {
  expect(firstRun.report.layers.map(({ status }) => status)).toEqual([
    'pass',
    'pass',
    'pass',
    'pass',
    'pass',
  ]);
});

test('the demo pack is marked as simulated', () => {
  expect(firstRun.report.warnings.map(({ code }) => code)).toContain('development_root');
});

test('the demo account is on Pro with one pack', () => {
  expect(firstRun.account).toMatchObject({ tier: 'pro', packs_used: 1 });
});

test('Ctrl-C ends the server and Metro', async () => {
  expect(firstRun.result.exitCode).toBe(0);
  await expect(fetch(firstRun.appUrl)).rejects.toThrow('fetch failed');
});

test('a second start prints the same link', async () => {
  const devServer = spawnDevServer();
  onTestFinished(devServer.pressCtrlC);

  expect(await devServer.readAddress('Verify link')).toBe(firstRun.verifyUrl);
});

test('a taken port gets a two-line message that names PORT', async () => {
  const blocker = createServer().listen(port, '127.0.0.1');
  onTestFinished(() => blocker.close());

  expect(await spawnDevServer().result).toEqual({
    exitCode: 1,
    stderr: `Port ${port} is already in use.\nStop the program that uses it, or set PORT to a free port.\n`,
  });
});

test('a missing database gets a two-line message that names DATABASE_URL', async () => {
  const devServer = spawnDevServer({ DATABASE_URL: `postgres://user@127.0.0.1:${await getPort()}/missing` });

  expect(await devServer.result).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL: .*\n.*set DATABASE_URL.*\n$/),
  });
});
