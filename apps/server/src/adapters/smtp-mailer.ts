import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';

const TIMEOUT_MS = 30_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Query parameters of `smtpUrl`, such as `requireTLS=false`, override the transport options. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Without it, nodemailer sends the credentials and codes in clear text when STARTTLS is not offered.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname),
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({
        from,
        // A string would be parsed as a list of addresses.
        to: { name: '', address: to },
        subject,
        text,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
