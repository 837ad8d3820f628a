import type { ApiActor } from '../../dev/apiActor';
import type { ApprovalRequest } from '../../domain/schemas/approvals';
import { runQueuedJobs } from './runQueuedJobs';
import { openVisit } from './shareSteps';
import type { Studio, TestUser } from './studio';
import type { TestServer } from './testServer';

export function requestApproval(
  requester: ApiActor,
  assets: { id: string }[],
  approvers: { email: string }[],
  settings: object = {},
) {
  return requester.post<ApprovalRequest>('/approval-requests', {
    assetIds: assets.map(({ id }) => id),
    approvers: approvers.map(({ email }) => email),
    ...settings,
  });
}

export function readRequest({ admin }: Studio, { id }: { id: string }) {
  return admin.get<ApprovalRequest>(`/approval-requests/${id}`);
}

/** Opens the request's share as the outside approver `user`, and returns the visitor. */
export async function openRequestShare(
  { admin }: Studio,
  { shareId }: ApprovalRequest,
  user: TestUser,
) {
  return openVisit(user, await admin.get(`/shares/${shareId}`));
}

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
