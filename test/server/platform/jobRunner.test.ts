import { EventEmitter, once } from 'node:events';
import { range } from 'es-toolkit';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { connectDatabase } from '../../../server/src/platform/database';
import { POOL_CONCURRENCY } from '../../../server/src/platform/jobPools';
import { startJobRunner } from '../../../server/src/platform/jobRunner';
import {
  defineJob,
  enqueueJob,
  enqueueJobs,
} from '../../../server/src/platform/jobs';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const sendQuery = pg.Client.prototype.query;

afterEach(() => vi.restoreAllMocks());

function defineExampleJob(pool, run = async () => {}) {
  return defineJob({
    name: `example_${pool}`,
    pool,
    payloadSchema: z.unknown(),
    run: vi.fn(run),
  });
}

/** Each of its runs lasts until `finish` is called. */
function defineBlockedJob(pool) {
  const events = new EventEmitter();
  const finished = once(events, 'finish');
  const finish = () => events.emit('finish');
  return { ...defineExampleJob(pool, () => finished), finish };
}

async function waitForJobCount(count) {
  await expect
    .poll(
      async () =>
        (await server.db.execute('select from graphile_worker.jobs')).rowCount,
    )
    .toBe(count);
}

/** Resolves to the job's `run` function once the job has left the queue. */
async function runQueueUntilEmpty(services = server.services) {
  const job = defineExampleJob('general');
  await enqueueJob(server.db, job, { isExample: true });
  onTestFinished(startJobRunner(services, [job]).stop);
  await waitForJobCount(0);
  return job.run;
}

test.each([
  ['with flags', job => enqueueJobs(server.db, job, range(10))],
  [
    'without flags, as by an earlier release',
    job =>
      server.db.execute(
        `select graphile_worker.add_job('${job.name}', to_json(index)) from generate_series(0, 9) as index`,
      ),
  ],
])(
  'a backlog queued %s takes only the slots of its pool',
  async (_name, enqueueBacklog) => {
    const bulkJob = defineBlockedJob('mail');
    const urgentJob = defineExampleJob('stream');
    await enqueueBacklog(bulkJob);
    await enqueueJob(server.db, urgentJob, {});
    onTestFinished(startJobRunner(server.services, [bulkJob, urgentJob]).stop);
    await expect.poll(() => urgentJob.run).toHaveBeenCalled();
    const startedCount = bulkJob.run.mock.calls.length;
    bulkJob.finish();
    await waitForJobCount(0);
    expect(startedCount).toBe(POOL_CONCURRENCY.mail);
    expect(bulkJob.run.mock.calls.map(call => call[1]).sort()).toEqual(
      range(10),
    );
  },
);

test('a worker with every pool holds one pooled connection', async () => {
  const jobs = Object.keys(POOL_CONCURRENCY).map(pool =>
    defineExampleJob(pool),
  );
  onTestFinished(startJobRunner(server.services, jobs).stop);
  for (const job of jobs) {
    await enqueueJob(server.db, job, {});
  }
  await waitForJobCount(0);
  const pool = server.db.$client;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
});

test('a failed claim neither aborts a running job nor delays other pools until it ends', async () => {
  const longJob = defineBlockedJob('comparison');
  const nextJob = defineExampleJob('mail');
  onTestFinished(startJobRunner(server.services, [longJob, nextJob]).stop);
  await enqueueJob(server.db, longJob, {});
  await expect.poll(() => longJob.run).toHaveBeenCalled();
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  querySpy.mockImplementation(function (...args) {
    if (args[0].name?.startsWith('get_job')) {
      querySpy.mockRestore();
      return Promise.reject(new Error('Connection terminated'));
    }
    return sendQuery.apply(this, args);
  });
  await enqueueJob(server.db, nextJob, {});
  await expect.poll(() => nextJob.run).toHaveBeenCalled();
  const isAborted = longJob.run.mock.calls[0][2].signal.aborted;
  longJob.finish();
  await waitForJobCount(0);
  expect(isAborted).toBe(false);
});

test('a job whose completion could not be saved runs again', async () => {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  querySpy.mockImplementation(function (...args) {
    if (/delete from .*jobs/.test(args[0].text)) {
      querySpy.mockRestore();
      return Promise.reject(new Error('Connection terminated'));
    }
    return sendQuery.apply(this, args);
  });
  expect(await runQueueUntilEmpty()).toHaveBeenCalledTimes(2);
});

test('a job runs although the reply to its claim was lost', async () => {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  let isReplyLost = false;
  querySpy.mockImplementation(function (...args) {
    return sendQuery.apply(this, args)?.then(result => {
      if (!isReplyLost && result.rows?.[0]?.payload?.isExample) {
        isReplyLost = true;
        throw new Error('Connection terminated');
      }
      return result;
    });
  });
  expect(await runQueueUntilEmpty()).toHaveBeenCalledOnce();
  expect(isReplyLost).toBe(true);
});

test('a job runs although the first lookup of task ids failed', async () => {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  let hasFailed = false;
  querySpy.mockImplementation(function (...args) {
    if (!hasFailed && /insert into .*_private_tasks/.test(args[0].text)) {
      hasFailed = true;
      return Promise.reject(new Error('sorry, too many clients already'));
    }
    return sendQuery.apply(this, args);
  });
  expect(await runQueueUntilEmpty()).toHaveBeenCalledOnce();
  expect(hasFailed).toBe(true);
});

test('a worker that starts short of connections runs jobs once they are free', async () => {
  const proxy = await startDatabaseProxy(server.variables.DATABASE_URL);
  onTestFinished(proxy.stop);
  const db = await connectDatabase(proxy.url, server.services.logger);
  onTestFinished(() => db.$client.end());
  proxy.listener.maxConnections = 1;
  const jobRun = runQueueUntilEmpty({ ...server.services, db });
  await once(proxy.listener, 'drop');
  await once(proxy.listener, 'drop');
  proxy.listener.maxConnections = Infinity;
  expect(await jobRun).toHaveBeenCalled();
});
