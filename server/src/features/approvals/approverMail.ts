import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { APPROVAL_NOTICES } from '../../../../domain/schemas/notifications';
import { formatVersionTitle } from '../../../../domain/versionNames';
import { matchAnyId } from '../../platform/database';
import { defineJob } from '../../platform/jobs';
import type { MailBlock } from '../../platform/mailLayout';
import type { Services } from '../../platform/services';
import { loadRequests, type StoredRequest } from '../decisions/storedRequests';
import { describeDueDate, PREDICATES } from '../notifications/notificationMail';
import { buildInviteeLink } from '../shares/inviteeLinks';
import { buildInstructions } from '../shares/jobs';
import { isShareMailEnabled, sendShareUpdateMail } from '../shares/mailOptOut';
import { findMailRecipient } from '../shares/mailRecipients';
import { getShareRow } from '../shares/shareRows';
import type { ShareRow } from '../shares/tables';
import { describeVersions } from '../shares/versionMail';
import { users } from '../users/tables';
import { getStudio } from '../workspaces/studios';
import { approvalRequests } from './tables';

const payloadSchema = z.object({
  requestId: z.string(),
  shareId: z.string(),
  email: z.string(),
  /** As the share named them, since a cancellation takes them off it. */
  versions: z.array(
    z.object({ id: z.string(), name: z.string(), number: z.int() }),
  ),
  notice: z.enum(APPROVAL_NOTICES),
  senderId: z.string().nullable(),
});

interface MailContext extends z.infer<typeof payloadSchema> {
  request: StoredRequest;
  share: ShareRow;
  senderName: string;
  studioName: string;
}

/** It names nothing to someone who has yet to enter the share's passcode. */
function buildSubject(
  { senderName, notice }: MailContext,
  versions: MailContext['versions'],
  isGated: boolean,
): string {
  const [firstName] = versions.map(({ name, number }) =>
    number > 1 ? formatVersionTitle(name, number) : name,
  );
  const target = versions.length > 1 ? `${versions.length} files` : firstName;
  return `${senderName} ${PREDICATES[notice](isGated || !target ? 'some work' : target)}`;
}

/** The link may already be off, so this mail has none. */
async function sendCancellation(
  services: Services,
  context: MailContext,
): Promise<void> {
  const { share, versions, studioName } = context;
  if (!share.paused && (await isShareMailEnabled(services.db, context))) {
    await sendShareUpdateMail(
      services,
      context,
      buildSubject(context, versions, share.passcodeHash !== null),
      [
        { type: 'paragraph', text: 'There is nothing more for you to do.' },
        { type: 'footnote', text: `Sent for ${studioName}.` },
      ],
    );
  }
}

/** It names only what the share still covers, and nothing to someone who has yet to enter its passcode. */
async function sendRequestOrReminder(
  services: Services,
  context: MailContext,
): Promise<void> {
  const { db, clock } = services;
  const { request, share, email, senderName } = context;
  const recipient = await findMailRecipient(db, share, email, clock.now());
  const coveredIds = request.versions
    .filter(({ isShared, isTrashed }) => isShared && !isTrashed)
    .map(({ versionId }) => versionId);
  const versions = context.versions.filter(({ id }) => coveredIds.includes(id));
  if (!recipient || versions.length === 0 || request.cancelledAt) {
    return;
  }
  const isGated = share.passcodeHash !== null && !recipient.isAdmitted;
  const details: (MailBlock | false)[] = [
    request.message !== '' && { type: 'quote', text: request.message },
    versions.length > 1 && describeVersions(versions),
  ];
  await sendShareUpdateMail(
    services,
    recipient,
    buildSubject(context, versions, isGated),
    [
      ...(isGated ? [] : compact(details)),
      ...describeDueDate(request, clock.now()),
      {
        type: 'button',
        label: 'Open the review',
        url: buildInviteeLink(services, share, email),
      },
      {
        type: 'footnote',
        text: `Sent for ${context.studioName}. ${buildInstructions(share, email, senderName)}`,
      },
    ],
  );
}

/** The mail of an approver outside the project. The first is also their invitation to the share. */
export const sendApproverMailJob = defineJob({
  name: 'send_approver_mail',
  pool: 'mail',
  payloadSchema,
  run: async (services, payload) => {
    const { db } = services;
    const { requestId, shareId, senderId, notice } = payload;
    const [request] = await loadRequests(
      db,
      eq(approvalRequests.id, requestId),
    );
    if (!request) {
      return;
    }
    const share = await getShareRow(db, shareId);
    const { name: studioName } = await getStudio(db, share.projectId);
    const [sender] = await db
      .select({ name: users.displayName })
      .from(users)
      .where(matchAnyId(users.id, compact([senderId])));
    const sendMail =
      notice === 'approval_cancelled'
        ? sendCancellation
        : sendRequestOrReminder;
    await sendMail(services, {
      ...payload,
      request,
      share,
      studioName,
      senderName: sender?.name || studioName,
    });
  },
});
