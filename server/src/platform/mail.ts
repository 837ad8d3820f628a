import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

// By default a hung session holds one of the mail pool's slots for 10 minutes.
const SMTP_TIMEOUT_MS = 30_000;

export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    sendMail: async mail => {
      // Mail programs show an attached picture, and block a data URL.
      await transport.sendMail({ ...mail, from, attachDataUrls: true });
    },
  };
}
