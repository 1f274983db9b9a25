import { setTimeout } from 'node:timers/promises';
import { STORAGE_FAILURE_POINTS } from '../../apps/server/test/support/failing-storage';
import { waitUntil } from './wait-until';

const MAX_REQUEST_DELAY_MS = 40;

/** Applies `action` to the next exchange that the proxy forwards and that `matches` accepts. */
function interceptExchange(cluster, matches, action) {
  return new Promise((resolve) => {
    cluster.proxy.server.on('forward', function inspectExchange(exchange) {
      if (!matches(exchange.incoming)) return;
      cluster.proxy.server.off('forward', inspectExchange);
      resolve(action(exchange));
    });
  });
}

/** A process at a random moment after it was given a request. */
function drawBusyProcess(cluster, random) {
  const delayMs = random.drawInteger(MAX_REQUEST_DELAY_MS);
  return interceptExchange(cluster, Boolean, ({ target }) => setTimeout(delayMs, target));
}

async function killProcess(cluster, random, restarts) {
  await waitUntil(() => cluster.processes.length >= 2, 'a second running process');
  const target = await drawBusyProcess(cluster, random);
  await target.stop('SIGKILL');
  restarts.push(cluster.addProcess());
  return true;
}

async function terminateDatabaseConnections(cluster, random) {
  return (await cluster.terminateConnections(await drawBusyProcess(cluster, random))) > 0;
}

async function failStorageWrite(cluster, random) {
  const point = random.drawItem(STORAGE_FAILURE_POINTS);
  const countFailures = () => cluster.messages.filter((message) => message.storageFailedAt === point).length;
  const earlierCount = countFailures();
  for (const { child } of cluster.processes) child.send({ failStorageAt: point });
  await waitUntil(() => countFailures() > earlierCount, `a storage failure at ${point}`);
  return true;
}

function dropUpload(cluster) {
  const isUpload = ({ url }) => url.startsWith('/uploads/');
  return interceptExchange(cluster, isUpload, ({ outgoing, upstream }) => {
    const write = upstream.write.bind(upstream);
    let isTruncated = false;
    upstream.end = () => {};
    upstream.write = (chunk) => {
      if (!isTruncated) {
        write(chunk.subarray(0, chunk.length / 2));
        void setTimeout(MAX_REQUEST_DELAY_MS).then(() => outgoing.destroy());
      }
      isTruncated = true;
    };
    return new Promise((resolve) => outgoing.on('close', () => resolve(isTruncated)));
  });
}

function loseResponse(cluster, random) {
  const pattern = random.drawItem([/^PUT \/packs/, /^PUT \/uploads/, /^POST .*seal$/, /^DELETE/]);
  return interceptExchange(
    cluster,
    ({ method, url }) => pattern.test(`${method} ${url}`),
    ({ outgoing, upstream }) =>
      new Promise((resolve) => {
        outgoing.on('close', () => resolve(false));
        upstream.on('response', () => {
          resolve(true);
          outgoing.destroy();
        });
      }),
  );
}

/** Each resolves with whether the fault took effect. */
export const FAULTS = {
  'killed processes': killProcess,
  'cut database connections': terminateDatabaseConnections,
  'failed storage writes': failStorageWrite,
  'dropped uploads': dropUpload,
  'lost responses': loseResponse,
};
