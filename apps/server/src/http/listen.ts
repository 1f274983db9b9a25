import type { FastifyInstance } from 'fastify';
import { StartupError } from '../startup-error';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** `portSetting` is the name that the error tells the operator to change. */
export async function listenOnPort(
  app: FastifyInstance,
  host: string,
  port: number,
  portSetting: string,
): Promise<void> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use.\nStop the program that uses it, or set ${portSetting} to a free port.`
        : `Cannot listen on ${host}:${port}: ${message}.\nCheck HOST and ${portSetting}.`,
    );
  }
}

/** Stops accepting connections and lets running requests finish, up to a timeout. */
export async function drainRequests(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at the call, not those that become idle later.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
