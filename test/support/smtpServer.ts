import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { Mailbox } from '../../dev/mailbox';

/** A real SMTP server on a loopback port. While `isDown`, it refuses every connection. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const mailbox = new Mailbox();
  const state = { isDown: false };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      callback(
        state.isDown
          ? Object.assign(new Error('Service unavailable'), {
              responseCode: 421,
            })
          : null,
      );
    },
    async onData(stream, { envelope }, callback) {
      const {
        subject = '',
        text = '',
        html,
        attachments,
      } = await simpleParser(stream);
      const content = { subject, text, html: html || '', attachments };
      for (const { address } of envelope.rcptTo) {
        await mailbox.sendMail({ ...content, to: address });
      }
      callback();
    },
    ...options,
  });
  // A client that refuses the certificate causes one.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailbox,
    stop: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  });
}
