import { eq, notExists } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs';
import { sendApproverMailJob } from './approverMail';
import { sendDueRemindersJob } from './reminders';
import { approvalRequests, approvalVersions } from './tables';

/** Deletes the requests whose files were all deleted for good, with their approvers' addresses. */
export const deleteEmptyRequestsJob = defineJob({
  name: 'delete_empty_approval_requests',
  pool: 'general',
  payloadSchema: z.object({}),
  schedule: '53 3 * * *',
  run: async ({ db }) => {
    const namedVersions = db
      .select()
      .from(approvalVersions)
      .where(eq(approvalVersions.requestId, approvalRequests.id));
    await db.delete(approvalRequests).where(notExists(namedVersions));
  },
});

export const approvalJobs = [
  deleteEmptyRequestsJob,
  sendApproverMailJob,
  sendDueRemindersJob,
];
