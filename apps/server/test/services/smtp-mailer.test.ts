import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../dev/mail-catcher';
import { applyTlsDefault, createSmtpMailer } from '../../src/adapters/smtp-mailer';

const FROM = 'Photo Proof <no-reply@example.com>';
const MAIL = { to: 'user@example.com', subject: 'Receipt', text: 'Thank you.' };

async function startSmtpServer(options) {
  const deliveries = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) => callback(null, { user: { username, password } }),
    async onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, user, message: await simpleParser(stream) });
      callback();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { host: `127.0.0.1:${server.server.address().port}`, deliveries };
}

test('delivers text in any script as plain text', async () => {
  const { host, deliveries } = await startSmtpServer();

  await createSmtpMailer(`smtp://${host}`, FROM).sendMail({
    to: 'user@example.com',
    subject: 'Küche 台所',
    text: '<b>🏠</b>\n.\nEnd\n',
  });

  expect(deliveries).toMatchObject([
    {
      recipients: ['user@example.com'],
      message: {
        from: { value: [{ name: 'Photo Proof', address: 'no-reply@example.com' }] },
        subject: 'Küche 台所',
        text: '<b>🏠</b>\n.\nEnd\n',
        html: false,
      },
    },
  ]);
});

test('keeps a line break in the subject from starting a header', async () => {
  const { host, deliveries } = await startSmtpServer();

  await createSmtpMailer(`smtp://${host}`, FROM).sendMail({
    ...MAIL,
    subject: 'Unit 4\r\nBcc: other@example.com',
  });

  expect(deliveries).toMatchObject([
    { recipients: ['user@example.com'], message: { subject: 'Unit 4 Bcc: other@example.com' } },
  ]);
});

test('authenticates with the percent-encoded credentials of the URL', async () => {
  const { host, deliveries } = await startSmtpServer();

  await createSmtpMailer(`smtp://mail%40example.com:p%2Fss@${host}`, FROM).sendMail(MAIL);

  expect(deliveries[0].user).toEqual({ username: 'mail@example.com', password: 'p/ss' });
});

test.each([451, 550])('rejects when the server answers %i', async (responseCode) => {
  const { host } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('refused'), { responseCode })),
  });

  await expect(createSmtpMailer(`smtp://${host}`, FROM).sendMail(MAIL)).rejects.toMatchObject({
    responseCode,
  });
});

test('rejects when the server stops answering', async () => {
  const { host } = await startSmtpServer({ onMailFrom: () => {} });
  const mailer = createSmtpMailer(`smtp://${host}?socketTimeout=200`, FROM);

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('rejects a server without STARTTLS when TLS is required', async () => {
  const { host } = await startSmtpServer();
  const mailer = createSmtpMailer(`smtp://${host}?requireTLS=true`, FROM);

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
});

test.each([
  ['smtp://user:secret@mail.example.com:587', 'smtp://user:secret@mail.example.com:587?requireTLS=true'],
  ['smtp://mail.example.com:25?requireTLS=false', 'smtp://mail.example.com:25?requireTLS=false'],
  ['smtp://localhost:25', 'smtp://localhost:25'],
])('applies the TLS default to %s', (smtpUrl, expectedUrl) => {
  expect(applyTlsDefault(smtpUrl)).toBe(expectedUrl);
});

test('delivers to the development mail catcher', async () => {
  const mailCatcher = await startMailCatcher();
  onTestFinished(mailCatcher.close);
  await mailCatcher.waitUntilListening();

  await createSmtpMailer(mailCatcher.smtpUrl, FROM).sendMail(MAIL);

  const response = await fetch(`${mailCatcher.webUrl}/api/email`);
  expect(await response.json()).toMatchObject([{ subject: 'Receipt' }]);
});
