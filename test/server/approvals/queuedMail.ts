import { runQueuedJobs } from '../../support/runQueuedJobs';
import type { TestServer } from '../../support/testServer';

/** For a server with no worker: delivers what is queued, and returns the mail to `email` since the last call. */
export async function takeQueuedMails(
  server: TestServer,
  { email }: { email: string },
) {
  await runQueuedJobs(
    server,
    'deliver_activities',
    'send_notification_mail',
    'send_approver_mail',
    'send_share_mail',
    'send_version_mail',
  );
  const { mails } = server.mailbox;
  const allMails = mails.splice(0);
  mails.push(...allMails.filter(({ to }) => to !== email));
  return allMails.filter(({ to }) => to === email);
}

export async function takeQueuedSubjects(
  server: TestServer,
  recipient: { email: string },
) {
  return (await takeQueuedMails(server, recipient)).map(mail => mail.subject);
}
