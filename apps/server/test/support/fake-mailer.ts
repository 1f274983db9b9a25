import type { Mail } from '../../src/ports/mailer';

export function createFakeMailer() {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail: Mail) {
      sentMails.push(mail);
    },
    /** The newest code that was mailed to `email`. */
    findLastCode(email: string) {
      return sentMails
        .filter((mail) => mail.to === email)
        .flatMap((mail) => mail.text.match(/^\d{6}$/m) ?? [])
        .at(-1);
    },
  };
}
