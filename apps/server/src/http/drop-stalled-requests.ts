import type { App } from './app';

const MIN_BYTES_PER_SECOND = 256;

/** Closes a connection whose request body stays below the minimum rate for `timeoutSeconds`. */
export function dropStalledRequests(app: App, timeoutSeconds: number): void {
  app.addHook('onRequest', async ({ raw: request, headers }) => {
    if (!headers['content-length'] && !headers['transfer-encoding']) return;

    const { socket } = request;
    let previousBytesRead = socket.bytesRead;
    const timer = setInterval(() => {
      if (request.complete || socket.destroyed) clearInterval(timer);
      else if (socket.bytesRead - previousBytesRead < MIN_BYTES_PER_SECOND * timeoutSeconds) socket.destroy();
      previousBytesRead = socket.bytesRead;
    }, timeoutSeconds * 1000).unref();
    request.once('close', () => clearInterval(timer));
  });
}
