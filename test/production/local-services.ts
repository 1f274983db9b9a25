import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const STATUS_LIST = { entries: { badc0de: { status: 'REVOKED' } } };

/** A mail server and an attestation status list on loopback, so that a production server calls no other host. */
export async function startLocalServices() {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
  });
  // A server that is killed during a delivery resets its connection.
  smtpServer.on('error', () => {});
  const httpServer = createServer((_request, response) => response.end(JSON.stringify(STATUS_LIST)));
  await Promise.all(
    [smtpServer, httpServer].map((server) => once(server.listen(0, '127.0.0.1'), 'listening')),
  );

  const httpUrl = `http://127.0.0.1:${httpServer.address().port}`;
  return {
    mails,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      ATTESTATION_STATUS_URL: httpUrl,
      GOOGLE_KEY_SET_URL: httpUrl,
      PLAY_INTEGRITY_URL: httpUrl,
    },
    close() {
      smtpServer.close();
      httpServer.close();
    },
  };
}
