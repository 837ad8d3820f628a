import { and, between, eq, inArray, isNull, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { ApprovalRequest } from '../../../../domain/schemas/approvals';
import { acquireAdvisoryLock } from '../../platform/advisoryLock';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { assertPermission } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { getStoredRequest, loadRequests } from '../decisions/storedRequests';
import { announceToUsers } from '../writing/announcements';
import { notifyApprovers } from './notifyApprovers';
import {
  trackRequests,
  type TrackedApprover,
  type TrackedRequest,
} from './pendingAnswers';
import { readRequest, requireTeamAccess } from './records';
import {
  findDueReminder,
  isAwaited,
  listRemindableApprovers,
} from './reminderRules';
import { approvalRequests, approvers } from './tables';
import { assertActiveRequest } from './writeRequest';

const DAY_MS = 24 * 3_600_000;
/** The morning of the day before is at most this long before any due date. */
const MAX_LEAD_MS = 2 * DAY_MS;
/** After a longer outage or time in the archive, a late reminder is no longer sent. */
const MAX_DELAY_MS = 14 * DAY_MS;

interface Reminder {
  notice: NonNullable<TrackedApprover['sentReminder']> | 'approval_reminded';
  recipients: TrackedApprover[];
  senderId: string | null;
}

async function markReminded(
  tx: Executor,
  requestId: string,
  { notice, recipients }: Reminder,
  now: Date,
): Promise<void> {
  await tx
    .update(approvers)
    .set({
      remindedAt: now,
      sentReminder: notice === 'approval_reminded' ? undefined : notice,
    })
    .where(
      and(
        eq(approvers.requestId, requestId),
        inArray(
          approvers.email,
          recipients.map(({ email }) => email),
        ),
      ),
    );
}

/** Plans, marks and queues reminders in one locked transaction, so that none is sent twice. */
function sendReminders(
  { db, clock }: Services,
  requestId: string,
  planReminders: (request: TrackedRequest, now: Date) => Reminder[],
): Promise<void> {
  return db.transaction(async tx => {
    await acquireAdvisoryLock(tx, `reminders ${requestId}`);
    const now = clock.now();
    const stored = await loadRequests(tx, eq(approvalRequests.id, requestId));
    for (const request of await trackRequests(tx, stored, now)) {
      for (const reminder of planReminders(request, now)) {
        await markReminded(tx, requestId, reminder, now);
        await notifyApprovers(
          { tx, now },
          request,
          reminder.recipients,
          reminder,
        );
      }
      await announceToUsers(tx, request.followerIds, 'overview.changed');
    }
  });
}

export async function remindApprovers(
  services: Services,
  viewer: UserViewer,
  requestId: string,
): Promise<ApprovalRequest> {
  const { db } = services;
  const { projectId } = await getStoredRequest(db, requestId);
  assertPermission(
    await requireTeamAccess(db, viewer, projectId),
    'editFields',
  );
  await sendReminders(services, requestId, (request, now) => {
    assertActiveRequest(request);
    const recipients = listRemindableApprovers(request, now);
    if (recipients.length === 0) {
      throw new HttpError(
        409,
        'nobody_to_remind',
        request.approvers.some(isAwaited)
          ? 'They were already reminded today.'
          : 'There is nobody to remind.',
      );
    }
    return [
      { notice: 'approval_reminded', recipients, senderId: viewer.userId },
    ];
  });
  return readRequest(services, viewer, requestId);
}

function planDueReminders(request: TrackedRequest, now: Date): Reminder[] {
  const candidates = listRemindableApprovers(request, now);
  return approvers.sentReminder.enumValues
    .map(notice => ({
      notice,
      recipients: candidates.filter(
        approver => findDueReminder(request, approver, now) === notice,
      ),
      senderId: request.requesterId,
    }))
    .filter(({ recipients }) => recipients.length > 0);
}

export const sendDueRemindersJob = defineJob({
  name: 'send_approval_reminders',
  pool: 'general',
  payloadSchema: z.object({}),
  schedule: '*/5 * * * *',
  run: async services => {
    const { db, clock } = services;
    const now = clock.now();
    const candidates = await loadRequests(
      db,
      and(
        between(
          approvalRequests.dueAt,
          new Date(now.getTime() - MAX_DELAY_MS),
          new Date(now.getTime() + MAX_LEAD_MS),
        ),
        ne(approvalRequests.reportedState, 'approved'),
        isNull(approvalRequests.cancelledAt),
        isNull(approvalRequests.nextRequestId),
      ),
    );
    for (const request of await trackRequests(db, candidates, now)) {
      if (planDueReminders(request, now).length > 0) {
        await sendReminders(services, request.id, planDueReminders);
      }
    }
  },
});
