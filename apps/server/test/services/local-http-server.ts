import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterAll, afterEach } from 'vitest';

export const NO_RESPONSE = new Promise(() => {});

/**
 * A fake remote service on loopback. A test sets `respond`, which maps a request to
 * `{ status, headers, json | body }`, and reads `requests`.
 */
export async function useLocalHttpServer() {
  const respondNotFound = () => ({ status: 404 });
  const service = { url: '', requests: [], respond: respondNotFound };
  const server = createServer(async (incoming, outgoing) => {
    const { method, url, headers: requestHeaders } = incoming;
    const request = { method, url, headers: requestHeaders, body: await buffer(incoming).catch(() => null) };
    service.requests.push(request);
    const { status = 200, headers, json, body } = await service.respond(request);
    outgoing.writeHead(status, { ...(json && { 'content-type': 'application/json' }), ...headers });
    outgoing.end(json ? JSON.stringify(json) : body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  service.url = `http://127.0.0.1:${server.address().port}`;

  afterEach(() => {
    Object.assign(service, { requests: [], respond: respondNotFound });
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return service;
}
