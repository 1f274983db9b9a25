import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { vi } from 'vitest';

const HOST = '127.0.0.1';
const BUCKET = 'photo-proof';
const START_TIMEOUT_MS = 120_000;

async function reservePorts() {
  const flags = ['master', 'volume', 'filer', 's3'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);
  const ports = {};
  for (const flag of flags) ports[flag] = await getPort({ host: HOST });
  return ports;
}

/** A temporary SeaweedFS on loopback with one empty bucket. `environment` holds the server's settings for it. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = {
    ...(await reservePorts()),
    dir: directory,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 20,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': path.join(directory, 's3.json'),
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const child = spawn(
    'weed',
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    {
      cwd: directory,
      env: { PATH: process.env.PATH, TMPDIR: directory },
      stdio: 'ignore',
    },
  );
  await once(child, 'spawn').catch((cause) => {
    throw new Error('Cannot run weed.\nInstall SeaweedFS and add its directory to PATH.', { cause });
  });
  const exit = once(child, 'exit');

  async function close() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  const endpoint = `http://${HOST}:${flags['s3.port']}`;
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const retry = (request) => vi.waitFor(request, { timeout: START_TIMEOUT_MS, interval: 250 });
  try {
    await retry(() => client.createBucket({ Bucket: BUCKET }));
    await retry(() => client.putObject({ Bucket: BUCKET, Key: 'health-probe', Body: 'probe' }));
  } catch (error) {
    await close();
    throw error;
  }

  return {
    client,
    close,
    environment: {
      STORAGE: 's3',
      S3_BUCKET: BUCKET,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
  };
}
