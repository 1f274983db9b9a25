import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { DEVELOPMENT_ENVIRONMENT, generateSecrets } from '../../dev/development-environment';
import { bundleClusterProcess } from './bundle-cluster-process';
import { startRoundRobinProxy } from './round-robin-proxy';
import { sendRequest } from './send-request';
import { startNodeServer } from './start-node-server';
import { startTestServer } from './test-server';

/**
 * Server processes on one database and one storage directory, behind a round-robin proxy. It has the fields of
 * a test server, whose `request` goes through the proxy, and no process until `addProcess` is called.
 */
export async function startCluster() {
  const processes = [];
  const exitedProcesses = [];
  const messages = [];
  const bundleDirectory = await bundleClusterProcess();
  const proxy = await startRoundRobinProxy(processes);
  const environment = {
    ...DEVELOPMENT_ENVIRONMENT,
    ...generateSecrets(),
    PUBLIC_URL: proxy.url,
    DATABASE_POOL_SIZE: '4',
  };
  const server = await startTestServer({ environment, trustSimulatedRoot: true });

  async function addProcess(extraEnvironment) {
    const applicationName = randomUUID();
    const serverProcess = await startNodeServer([path.join(bundleDirectory, 'cluster-process.mjs')], {
      env: {
        ...process.env,
        ...environment,
        HOST: '127.0.0.1',
        PORT: '0',
        DATABASE_URL: server.databaseUrl,
        PGAPPNAME: applicationName,
        STORAGE_DIRECTORY: server.storageDirectory,
        TEST_ASSETS_DIRECTORY: server.dependencies.assetsDirectory,
        TEST_START_TIME: server.clock.now().toISOString(),
        ...extraEnvironment,
      },
    });
    serverProcess.child.on('message', (message) => messages.push(message));
    serverProcess.child.on('exit', () =>
      exitedProcesses.push(...processes.splice(processes.indexOf(serverProcess), 1)),
    );
    processes.push(Object.assign(serverProcess, { applicationName }));
    return serverProcess;
  }

  /** Returns the number of connections that it ended. */
  async function terminateConnections({ applicationName }) {
    const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${applicationName}
    `.execute(server.database);
    return rows.length;
  }

  const killProcesses = () => Promise.all(processes.map((serverProcess) => serverProcess.stop()));

  return {
    ...server,
    url: proxy.url,
    request: (method, pathOrUrl, options) => sendRequest(method, new URL(pathOrUrl, proxy.url), options),
    proxy,
    processes,
    exitedProcesses,
    /** What the processes report: `{ mail }` and `{ storageFailedAt }`. */
    messages,
    addProcess,
    terminateConnections,
    killProcesses,
    async close() {
      proxy.close();
      await killProcesses();
      await Promise.all([server.close(), rm(bundleDirectory, { recursive: true })]);
    },
  };
}
