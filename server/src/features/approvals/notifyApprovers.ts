import { groupBy, uniq } from 'es-toolkit';
import type {
  ApprovalNotice,
  NotificationType,
} from '../../../../domain/schemas/notifications';
import type { Database } from '../../platform/database';
import { enqueueJobs } from '../../platform/jobs';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { UserViewer } from '../access/viewer';
import type { StoredVersion } from '../decisions/storedRequests';
import { deliverPlan } from '../notifications/notifyOfActivities';
import type { DeliveryPlan } from '../notifications/planDelivery';
import type { ProjectWrite } from '../writing/writeProject';
import { sendApproverMailJob } from './approverMail';
import type { TrackedApprover, TrackedRequest } from './pendingAnswers';

const MAILING_WRITES_PER_USER: RateLimit = {
  name: 'approval-request-user',
  maxAttempts: 200,
  windowSeconds: 3600,
};

const NOTICE_TYPES: Record<ApprovalNotice, NotificationType> = {
  approval_requested: 'approval_request',
  approval_cancelled: 'approval_request',
  approval_due: 'approval_reminder',
  approval_late: 'approval_reminder',
  approval_reminded: 'approval_reminder',
};

/** Counts a write that may mail any address. */
export function limitRequestMail(
  db: Database,
  { userId }: UserViewer,
): Promise<void> {
  return consumeAttempt(db, MAILING_WRITES_PER_USER, userId);
}

function planNotice(
  requestId: string,
  notice: ApprovalNotice,
  userIds: string[],
  versions: StoredVersion[],
): DeliveryPlan {
  const onlyVersion = versions.length === 1 ? versions[0] : undefined;
  return {
    recipients: userIds.map(userId => ({
      userId,
      type: NOTICE_TYPES[notice],
      requiredPermission: 'view',
    })),
    content: {
      action: notice,
      approvalRequestId: requestId,
      assetIds: uniq(versions.map(({ assetId }) => assetId)),
      count: versions.length,
      versionId: onlyVersion?.versionId,
      versionNumber: onlyVersion?.versionNumber,
    },
    includesAuthor: notice === 'approval_due' || notice === 'approval_late',
  };
}

/** Tells those of `approvers` who have something to decide: by notification in the project, and by mail outside it. */
export async function notifyApprovers(
  { tx, now }: Pick<ProjectWrite, 'tx' | 'now'>,
  { id: requestId, projectId, shareId }: TrackedRequest,
  approvers: TrackedApprover[],
  { notice, senderId }: { notice: ApprovalNotice; senderId: string | null },
): Promise<void> {
  const entries = approvers
    .map(approver => {
      // A new request also reaches someone whose earlier request for changes stands.
      const versions =
        notice === 'approval_requested'
          ? approver.unapprovedVersions
          : approver.pendingVersions;
      const versionIds = versions.map(({ versionId }) => versionId);
      return { ...approver, versions, versionIds };
    })
    .filter(({ versions }) => versions.length > 0);

  const source = {
    projectId,
    authorUserId: senderId,
    authorVisitId: null,
    createdAt: now,
  };
  const projectGroups = groupBy(
    entries.filter(({ route }) => route === 'project'),
    ({ versionIds }) => versionIds.join(),
  );
  for (const group of Object.values(projectGroups)) {
    const userIds = group.flatMap(({ userId }) => userId ?? []);
    await deliverPlan(
      tx,
      source,
      planNotice(requestId, notice, userIds, group[0]?.versions ?? []),
    );
  }
  await enqueueJobs(
    tx,
    sendApproverMailJob,
    entries.flatMap(({ route, email, ...entry }) => {
      const versions = entry.versions.map(version => ({
        id: version.versionId,
        name: version.sharedTitle,
        number: version.versionNumber,
      }));
      return route === 'share' && shareId
        ? { requestId, shareId, email, versions, notice, senderId }
        : [];
    }),
  );
}
