import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import getPort from 'get-port';

const HOST = '127.0.0.1';

export interface MailCatcher {
  smtpUrl: string;
  /** The inbox page. `/api/email` lists the mail as JSON. */
  webUrl: string;
  waitUntilListening(): Promise<unknown>;
  close(): Promise<void>;
}

/** Runs MailDev on two free ports. It is slow to import, so it loads in its own thread. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'photo-proof-mail-'));
  const smtpPort = await getPort({ host: HOST });
  const webPort = await getPort({ host: HOST });
  const worker = new Worker(new URL('./mail-catcher-worker.js', import.meta.url), {
    workerData: { ip: HOST, smtp: smtpPort, webIp: HOST, web: webPort, mailDirectory, silent: true },
    execArgv: [],
    // Keeps MailDev's start-up line off the terminal.
    stdout: true,
  });
  const listening = once(worker, 'message');
  return {
    smtpUrl: `smtp://${HOST}:${smtpPort}`,
    webUrl: `http://${HOST}:${webPort}`,
    waitUntilListening: () => listening,
    async close() {
      await worker.terminate();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
