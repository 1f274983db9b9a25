import type { Mail } from '../../src/ports/mailer';

export function createFakeMailer() {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail: Mail) {
      sentMails.push(mail);
    },
    /** The code in the newest mail to `email`. */
    findLastCode(email: string) {
      return sentMails.findLast((mail) => mail.to === email)?.text.match(/^\d{6}$/m)?.[0];
    },
  };
}
