import type { AddressInfo } from 'node:net';
import { createDependencies } from './create-dependencies';
import type { Dependencies, ServerOptions } from './dependencies';
import { buildMetricsApp } from './features/status/metrics';
import type { App } from './http/app';
import { buildApp } from './http/build-app';
import { drainRequests, listenOnPort } from './http/listen';
import { startWorker } from './jobs/worker';
import { registerRoutes } from './register-routes';

export interface RunningServer {
  dependencies: Dependencies;
  /** The port in use, which differs from the setting when PORT is 0. */
  port: number;
  /** Resolves once the running requests and jobs have finished. */
  close(): Promise<void>;
}

/** `extendApp` runs before the routes are registered. */
export async function startServer(
  options: ServerOptions,
  extendApp?: (app: App) => Promise<void>,
): Promise<RunningServer> {
  const dependencies = await createDependencies(options);
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = options.settings;

  const app = await buildApp(dependencies);
  const metricsApp = buildMetricsApp(app, dependencies);
  await extendApp?.(app);
  await registerRoutes(app, dependencies);

  await listenOnPort(app, HOST, PORT, 'PORT');
  if (METRICS_PORT !== undefined) await listenOnPort(metricsApp, METRICS_HOST, METRICS_PORT, 'METRICS_PORT');
  const worker = await startWorker(dependencies);

  async function close(): Promise<void> {
    await Promise.all([drainRequests(app), drainRequests(metricsApp), worker.stop()]);
    await dependencies.database.destroy();
  }
  return { dependencies, port: (app.server.address() as AddressInfo).port, close };
}
