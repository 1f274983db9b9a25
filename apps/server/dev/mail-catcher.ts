import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { MailDev } from 'maildev';

const HOST = '127.0.0.1';
const PREFERRED_WEB_PORT = 1080;

export interface MailCatcher {
  smtpUrl: string;
  /** The inbox page. `/api/email` lists the mail as JSON. */
  webUrl: string;
  close(): Promise<void>;
}

export async function startMailCatcher(): Promise<MailCatcher> {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'photo-proof-mail-'));
  const webPort = await getPort({ host: HOST, port: PREFERRED_WEB_PORT });
  const mailDev = new MailDev({ ip: HOST, smtp: 0, webIp: HOST, web: webPort, mailDirectory, silent: true });
  const { smtp } = await mailDev.start();
  return {
    smtpUrl: `smtp://${HOST}:${smtp.getPort()}`,
    webUrl: `http://${HOST}:${webPort}`,
    async close() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
