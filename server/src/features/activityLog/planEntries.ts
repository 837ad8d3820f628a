import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { formatEmail } from '../../../../domain/emailDomain';
import { isDecisionStatus } from '../../../../domain/permissions';
import type { Executor } from '../../platform/database';
import type { ActivityOf, ReviewSubject } from '../activity/events';
import type { ActivityRow } from '../activity/tables';
import { approvalVersions } from '../approvals/tables';
import { projects } from '../projects/tables';
import type { LogAction } from './actions';
import { planShareEntries } from './planShareEntries';
import {
  describeLink,
  listAssetSubjects,
  listShareSubjects,
  listVersionSubjects,
  toItemSubject,
  type PlannedEntry,
} from './subjects';

/** The actions for turning each flag on and off. */
const FLAG_ACTIONS = [
  ['isDeleted', 'project_deleted', 'project_restored'],
  ['isPrivate', 'made_private', 'made_open'],
  ['archived', 'archived', 'unarchived'],
] as const;

const PERMISSION_LABELS = [
  ['membersCanShare', 'Members', 'share'],
  ['reviewersCanComment', 'Reviewers', 'comment'],
  ['reviewersCanApprove', 'Reviewers', 'approve'],
  ['reviewersCanDownload', 'Reviewers', 'download'],
] as const;

const ROLE_LABELS = {
  admin: 'As an admin',
  member: 'As a member',
  reviewer: 'As a reviewer',
};

function planProjectEntries({
  changes,
}: ActivityOf<'project'>): PlannedEntry[] {
  const entries: PlannedEntry[] = FLAG_ACTIONS.filter(
    ([key]) => key in changes,
  ).map(([key, onAction, offAction]) => ({
    action: changes[key] ? onAction : offAction,
  }));
  const detail = PERMISSION_LABELS.filter(([key]) => key in changes)
    .map(
      ([key, people, verb]) =>
        `${people} ${changes[key] ? 'can' : "can't"} ${verb}`,
    )
    .join(' · ');
  return detail
    ? [...entries, { action: 'permissions_changed', detail }]
    : entries;
}

async function planCopyEntry(
  tx: Executor,
  projectId: string,
  activity: ActivityOf<'copy'>,
): Promise<PlannedEntry> {
  const { sourceProjectId, destinationProjectId, items } = activity;
  const isDestination = destinationProjectId === projectId;
  const otherId = isDestination ? sourceProjectId : destinationProjectId;
  const [other] = await tx
    .select({ name: projects.name })
    .from(projects)
    .where(eq(projects.id, otherId));
  return {
    action: isDestination ? 'copied_in' : 'copied_out',
    subjects: items.map(toItemSubject),
    detail:
      other && otherId !== projectId
        ? `${isDestination ? 'From' : 'To'} ${other.name}`
        : '',
  };
}

async function planDecisionEntry(
  tx: Executor,
  action: LogAction,
  {
    assetIds,
    versionNumber,
    versionIds,
    shareId,
    undoId,
  }: ReviewSubject & { undoId?: string },
): Promise<PlannedEntry> {
  return {
    action,
    // With several assets, `versionNumber` is that of only one.
    subjects: await listAssetSubjects(
      tx,
      assetIds,
      assetIds.length === 1 ? versionNumber : undefined,
      versionIds,
    ),
    detail: await describeLink(tx, shareId),
    undoId,
  };
}

async function planRequestEntry(
  tx: Executor,
  action: LogAction,
  activity: ActivityOf<'approval_request' | 'approval_settled'>,
): Promise<PlannedEntry> {
  const rows = await tx
    .select({ versionId: approvalVersions.versionId })
    .from(approvalVersions)
    .where(eq(approvalVersions.requestId, activity.requestId));
  const versionIds = rows.map(row => row.versionId);
  return planDecisionEntry(tx, action, { ...activity, versionIds });
}

export async function planEntries(
  tx: Executor,
  { projectId, activity }: ActivityRow,
): Promise<PlannedEntry[]> {
  switch (activity.type) {
    case 'upload':
      return [
        {
          action: 'uploaded',
          subjects: await listAssetSubjects(
            tx,
            [activity.assetId],
            activity.versionNumber,
          ),
          detail: await describeLink(tx, activity.shareId),
        },
      ];
    case 'copy':
      return [await planCopyEntry(tx, projectId, activity)];
    case 'download':
      return [
        {
          action: 'downloaded',
          subjects: await listVersionSubjects(tx, activity.versionIds),
          detail: compact([
            activity.archiveName && 'As a ZIP',
            await describeLink(tx, activity.shareId),
          ]).join(' · '),
        },
      ];
    case 'share':
      return planShareEntries(tx, activity);
    case 'share_state':
      return [
        {
          action: `link_${activity.change}`,
          subjects: await listShareSubjects(tx, activity.shareIds),
        },
      ];
    case 'status':
      return isDecisionStatus(activity.status)
        ? [await planDecisionEntry(tx, activity.status, activity)]
        : [];
    case 'withdrawal':
      return [await planDecisionEntry(tx, activity.state, activity)];
    case 'approval_request':
      return [
        await planRequestEntry(tx, `request_${activity.change}`, activity),
      ];
    case 'approval_settled':
      return activity.state === 'approved' && !activity.undoneEditAt
        ? [await planRequestEntry(tx, 'signed_off', activity)]
        : [];
    case 'trash':
      return [
        {
          action: activity.change,
          subjects: activity.items.map(toItemSubject),
        },
      ];
    case 'access':
      return [
        {
          action: activity.role ? 'access_granted' : 'access_removed',
          subjects: activity.people.map(({ userId, email }) =>
            userId ? { userId } : { name: formatEmail(email) },
          ),
          detail: activity.role ? ROLE_LABELS[activity.role] : '',
        },
      ];
    case 'project':
      return planProjectEntries(activity);
    default:
      return [];
  }
}
