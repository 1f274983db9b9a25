import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { pipeline } from 'node:stream';

/**
 * Sends each request to the next of `targets`. `server` emits `forward` with `{ target, incoming, outgoing,
 * upstream }` before the first byte moves, so a listener can observe or break that exchange.
 */
export async function startRoundRobinProxy(targets) {
  let requestCount = 0;
  const server = createServer((incoming, outgoing) => {
    const target = targets[requestCount++ % targets.length];
    if (!target) return outgoing.destroy();

    const { method, url, headers } = incoming;
    const upstream = request(target.url + url, { method, headers });
    server.emit('forward', { target, incoming, outgoing, upstream });
    upstream.on('response', (response) => {
      if (outgoing.destroyed) response.resume();
      else pipeline(response, outgoing.writeHead(response.statusCode, response.headers), () => {});
    });
    upstream.on('error', () => outgoing.destroy());
    outgoing.on('close', () => upstream.destroy());
    incoming.pipe(upstream);
  });
  // With Node's default of 5 s, a busy client reuses a connection that the proxy is closing.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    server,
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
