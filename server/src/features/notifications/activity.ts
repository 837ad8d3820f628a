import { z } from 'zod';
import type { Status } from '../../../../domain/schemas/assets';
import { enqueueJobs } from '../../platform/jobs';
import type { Viewer } from '../access/viewer';
import type { ProjectWrite } from '../sync/writeProject';
import { activities } from './tables';

/** Something a viewer did that others may be notified of. */
export type Activity =
  | { type: 'comment'; commentId: string }
  | { type: 'upload'; assetId: string; versionNumber: number }
  | {
      type: 'status';
      assetIds: string[];
      status: Status;
      /** Both are set for a decision on one asset. */
      versionId?: string;
      versionNumber?: number;
    }
  | { type: 'share_view'; shareId: string };

type ActivityWrite = Pick<ProjectWrite, 'tx' | 'projectId' | 'now'>;

export const DELIVER_ACTIVITIES_JOB = {
  name: 'deliver_activities',
  payloadSchema: z.object({ projectId: z.string() }),
};

/** Call inside the transaction that made the change. A job finds the recipients afterwards. */
export async function recordActivities(
  { tx, projectId, now }: ActivityWrite,
  actor: Viewer,
  activityList: Activity[],
): Promise<void> {
  await tx.insert(activities).values(
    activityList.map(activity => ({
      projectId,
      authorUserId: actor.userId,
      authorVisitId:
        actor.kind === 'visitor' && !actor.userId ? actor.visitId : null,
      activity,
      createdAt: now,
    })),
  );
  await enqueueJobs(
    tx,
    DELIVER_ACTIVITIES_JOB,
    activityList.map(() => ({ projectId })),
  );
}

export function recordActivity(
  write: ActivityWrite,
  actor: Viewer,
  activity: Activity,
): Promise<void> {
  return recordActivities(write, actor, [activity]);
}
