import { z } from 'zod';
import { enqueueJob } from '../../platform/jobs';
import { getActorColumns } from '../access/authors';
import type { Viewer } from '../access/viewer';
import type { ProjectWrite } from '../writing/writeProject';
import type { Activity } from './events';
import { activities } from './tables';

export const DISPATCH_ACTIVITIES_JOB = {
  name: 'deliver_activities',
  payloadSchema: z.object({ projectId: z.string() }),
};

/** Call inside the transaction that made the change. A job hands it to the consumers afterwards. */
export async function recordActivity(
  { tx, projectId, now }: Pick<ProjectWrite, 'tx' | 'projectId' | 'now'>,
  actor: Viewer,
  activity: Activity,
): Promise<void> {
  await tx.insert(activities).values({
    projectId,
    ...getActorColumns(actor),
    activity,
    createdAt: now,
  });
  await enqueueJob(tx, DISPATCH_ACTIVITIES_JOB, { projectId });
}
