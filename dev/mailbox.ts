import { EventEmitter, once } from 'node:events';
import type { Mail, Mailer } from '../server/src/platform/mail';

/** A mailer that keeps messages in memory. */
export class Mailbox implements Mailer {
  readonly mails: Mail[] = [];
  private readonly takenMails = new Set<Mail>();
  private readonly events = new EventEmitter().setMaxListeners(0);

  async sendMail(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.events.emit('mail');
  }

  /** Resolves to the oldest mail for `address` that no earlier call returned. */
  async takeMail(address: string): Promise<Mail> {
    for (;;) {
      const mail = this.mails.find(
        candidate =>
          candidate.to === address && !this.takenMails.has(candidate),
      );
      if (mail) {
        this.takenMails.add(mail);
        return mail;
      }
      await once(this.events, 'mail');
    }
  }
}
