import { sql, type SQL } from 'drizzle-orm';
import { JOBS } from '../../server/src/features/registry';
import type { TestServer } from './testServer';

type JobServer = Pick<TestServer, 'services'>;

async function runMatchingJobs(
  { services }: JobServer,
  name: string,
  condition: SQL,
) {
  const { rows } = await services.db.execute(sql`
    delete from graphile_worker._private_jobs
    where task_id = (select id from graphile_worker._private_tasks where identifier = ${name}) and ${condition}
    returning payload`);
  for (const { payload } of rows) {
    await JOBS.find(job => job.name === name)!.run(services, payload, {
      isLastAttempt: false,
      signal: new AbortController().signal,
    });
  }
}

/** For a server with no worker: runs the queued jobs of each name in turn, delayed ones too. */
export async function runQueuedJobs(server: JobServer, ...names: string[]) {
  for (const name of names) {
    await runMatchingJobs(server, name, sql`true`);
  }
}

/** Like `runQueuedJobs`, but leaves delayed jobs in the queue. */
export function runDueJobs(server: JobServer, name: string) {
  return runMatchingJobs(server, name, sql`run_at <= now()`);
}
