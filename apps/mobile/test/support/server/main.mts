import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startWorker } from '../../../../server/src/jobs/worker';
import { startTestServer } from '../../../../server/test/support/test-server';
import { createControls } from './controls.mts';

// Ctrl-C reaches this process too; it cleans up when Jest's exit closes the IPC channel.
process.on('SIGINT', () => {});
const disconnection = once(process, 'disconnect');

const server = await startTestServer({ trustSimulatedRoot: true });
const worker = await startWorker(server.dependencies);
const controls = createControls(server);

const controlServer = createServer(async (request, response) => {
  try {
    const { name, args } = await json(request);
    response.end(JSON.stringify({ result: await controls[name](...args) }));
  } catch (error) {
    response.end(JSON.stringify({ error: error.stack }));
  }
});
// A busy Jest worker would otherwise reuse a connection that has just been closed.
controlServer.keepAliveTimeout = 0;
await once(controlServer.listen(0, '127.0.0.1'), 'listening');
process.send({ serverUrl: server.url, controlUrl: `http://127.0.0.1:${controlServer.address().port}` });

await disconnection;
controlServer.close();
controlServer.closeAllConnections();
await worker.stop();
await server.close();
