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

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    sendMail: async mail => {
      // Mail programs show an attached picture, and block a data URL.
      await transport.sendMail({ ...mail, from, attachDataUrls: true });
    },
  };
}
