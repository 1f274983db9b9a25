export interface Mail {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server has accepted the mail. */
  sendMail(mail: Mail): Promise<void>;
}
