import { createHttpClient } from './api/http-client';
import { SessionStore } from './features/session/session-store';
import type { Ports } from './ports/ports';

export interface Services {
  ports: Ports;
  session: SessionStore;
  /** Ends every timer, listener and upload. */
  stop(): void;
}

/** Starts everything below the screens. Android also runs it without a screen, for the background task. */
export function createServices(ports: Ports): Services {
  const session = new SessionStore(ports, createHttpClient(ports));
  const startup = session.start();

  ports.backgroundTask.define(async () => {
    await startup;
    await session.current?.synchronize();
  });

  return { ports, session, stop: () => session.stop() };
}
