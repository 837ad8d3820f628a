import { TimeoutError, withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import { isCertificateError } from './isCertificateError';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** With `isCode`, a slow acknowledgement is not awaited: that would delay the next person's code. */
  sendMail(mail: Mail, options?: { isCode: boolean }): Promise<void>;
}

const TRANSMISSION_TIMEOUT_MS = 30_000;

function explainSmtpError(error: unknown): unknown {
  const { code, originalCode, message } = error as NodeJS.ErrnoException & {
    originalCode?: string;
  };
  if (code === 'EAUTH') {
    return new Error(
      `The SMTP server refused the user name or password in SMTP_URL (${message}). Both must be percent-encoded.`,
    );
  }
  if (isCertificateError(originalCode)) {
    return new Error(
      `Cannot verify the SMTP server's certificate (${originalCode}). Use the certificate's host name in SMTP_URL, and for a private CA set NODE_EXTRA_CA_CERTS=/path/to/ca.pem.`,
    );
  }
  return error;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return {
    sendMail: async (mail, options) => {
      let isTransmitted = false;
      const transport = createTransport(smtpUrl);
      transport.use('stream', ({ message }, done) => {
        message.processFunc(content =>
          content.once('end', () => (isTransmitted = true)),
        );
        done();
      });
      const controller = new AbortController();
      const acknowledged = transport.sendMail({
        ...mail,
        from,
        // Mail programs show an attached picture, and block a data URL.
        attachDataUrls: true,
        signal: controller.signal,
      });
      try {
        await withTimeout(() => acknowledged, TRANSMISSION_TIMEOUT_MS);
      } catch (error) {
        if (!(error instanceof TimeoutError)) {
          throw explainSmtpError(error);
        }
        if (!isTransmitted) {
          controller.abort();
          throw new Error(
            `The SMTP server did not take the message within ${TRANSMISSION_TIMEOUT_MS} ms`,
          );
        }
        // The server may deliver the message, so a retry would duplicate it. nodemailer waits
        // the 10 minutes that RFC 5321 gives this reply.
        if (!options?.isCode) {
          await acknowledged;
        }
      }
    },
  };
}
