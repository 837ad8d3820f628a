import { sql } from 'drizzle-orm';
import { JOBS } from '../../server/src/features/registry';
import type { TestServer } from './testServer';

/** For a server with no worker: runs the queued jobs of each name in turn, delayed ones too. */
export async function runQueuedJobs(
  { db, services }: TestServer,
  ...names: string[]
) {
  for (const name of names) {
    const { rows } = await db.execute(sql`
      delete from graphile_worker._private_jobs
      where task_id = (select id from graphile_worker._private_tasks where identifier = ${name})
      returning payload`);
    for (const { payload } of rows) {
      await JOBS.find(job => job.name === name).run(services, payload, {
        isLastAttempt: false,
        signal: new AbortController().signal,
      });
    }
  }
}
