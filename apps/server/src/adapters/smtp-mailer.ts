import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';

const TIMEOUT_MS = 30_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/**
 * nodemailer sends credentials and codes in clear text when the server offers no STARTTLS. That is refused
 * beyond loopback, unless the operator has written `requireTLS=false`.
 */
export function applyTlsDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOSTNAMES.includes(url.hostname) && !url.searchParams.has('requireTLS')) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

/** Query parameters of `smtpUrl` override the transport options. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: applyTlsDefault(smtpUrl),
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
