import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { Executor } from '../../platform/database';
import { enqueueJobs } from '../../platform/jobs';
import { getActorColumns } from '../access/authors';
import type { Viewer } from '../access/viewer';
import type { Activity } from './events';
import { activities } from './tables';

export const DISPATCH_ACTIVITIES_JOB = {
  name: 'deliver_activities',
  payloadSchema: z.object({ projectId: z.string() }),
};

// A statement can have 65,535 parameters.
const ROWS_PER_INSERT = 5000;

export interface ActivityContext {
  tx: Executor;
  now: Date;
}

/** Like `recordActivity`, for a change that spans projects. */
export async function recordActivities(
  { tx, now }: ActivityContext,
  actor: Viewer,
  entries: { projectId: string; activity: Activity }[],
): Promise<void> {
  for (const batch of chunk(entries, ROWS_PER_INSERT)) {
    await tx.insert(activities).values(
      batch.map(entry => ({
        ...entry,
        ...getActorColumns(actor),
        createdAt: now,
      })),
    );
    await enqueueJobs(
      tx,
      DISPATCH_ACTIVITIES_JOB,
      batch.map(({ projectId }) => ({ projectId })),
    );
  }
}

/** Call inside the transaction that made the change. A job hands it to the consumers afterwards. */
export function recordActivity(
  write: ActivityContext & { projectId: string },
  actor: Viewer,
  activity: Activity,
): Promise<void> {
  return recordActivities(write, actor, [
    { projectId: write.projectId, activity },
  ]);
}
