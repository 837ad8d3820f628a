import { z } from 'zod';
import type { Status } from '../../../../domain/schemas/assets';
import { enqueueJob } from '../../platform/jobs';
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
      /** As in the `notifications` table. */
      versionId?: string;
      versionNumber?: number;
    }
  | { type: 'share_view'; shareId: string };

export const DELIVER_ACTIVITIES_JOB = {
  name: 'deliver_activities',
  payloadSchema: z.object({ projectId: z.string() }),
};

/** Call inside the transaction that made the change. A job finds the recipients afterwards. */
export async function recordActivity(
  { tx, projectId, now }: Pick<ProjectWrite, 'tx' | 'projectId' | 'now'>,
  actor: Viewer,
  activity: Activity,
): Promise<void> {
  await tx.insert(activities).values({
    projectId,
    authorUserId: actor.userId,
    authorVisitId:
      actor.kind === 'visitor' && !actor.userId ? actor.visitId : null,
    activity,
    createdAt: now,
  });
  await enqueueJob(tx, DELIVER_ACTIVITIES_JOB, { projectId });
}
