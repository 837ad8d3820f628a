import { eq, sql } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../platform/advisoryLock';
import {
  definePreparedQuery,
  UNNAMED_STATEMENT,
  type Executor,
} from '../../platform/database';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import { DISPATCH_ACTIVITIES_JOB } from './recordActivity';
import { activities, type ActivityRow } from './tables';

// Each activity has a job of its own, so whatever one job leaves, a later one takes.
const MAX_ACTIVITIES_PER_JOB = 50;

/** Receives a project's activity in order and exactly once. It must write only through `tx`. */
export type ActivityConsumer = (
  tx: Executor,
  projectId: string,
  rows: ActivityRow[],
) => Promise<void>;

const getListQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(activities)
    .where(eq(activities.projectId, sql.placeholder('projectId')))
    .orderBy(activities.sequence)
    .limit(MAX_ACTIVITIES_PER_JOB)
    .prepare('list_activities'),
);

const getDeleteQuery = definePreparedQuery(executor =>
  executor
    .delete(activities)
    .where(sql`${activities.sequence} = any(${sql.placeholder('sequences')})`)
    .prepare(UNNAMED_STATEMENT),
);

async function dispatchActivities(
  tx: Executor,
  projectId: string,
  consumers: ActivityConsumer[],
): Promise<void> {
  // Serializes the consumers of one project. Writers do not wait for it.
  await acquireAdvisoryLock(tx, `activities ${projectId}`);
  const rows = await getListQuery(tx).execute({ projectId });
  if (rows.length === 0) {
    return;
  }
  for (const consumeActivities of consumers) {
    await consumeActivities(tx, projectId, rows);
  }
  await getDeleteQuery(tx).execute({
    sequences: rows.map(row => row.sequence),
  });
}

export function defineDispatchJob(
  consumers: ActivityConsumer[],
): JobDefinition<{ projectId: string }> {
  return defineJob({
    ...DISPATCH_ACTIVITIES_JOB,
    pool: 'general',
    run: ({ db }, { projectId }) =>
      db.transaction(tx => dispatchActivities(tx, projectId, consumers)),
  });
}
