import { once } from 'node:events';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { connectDatabase } from '../../../server/src/platform/database';
import { startJobRunner } from '../../../server/src/platform/jobRunner';
import { defineJob, enqueueJob } from '../../../server/src/platform/jobs';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const sendQuery = pg.Client.prototype.query;

afterEach(() => vi.restoreAllMocks());

/** Resolves to the job's `run` function once the job has left the queue. */
async function runQueueUntilEmpty(services = server.services) {
  const run = vi.fn(async () => {});
  const job = defineJob({
    name: 'example',
    pool: 'general',
    payloadSchema: z.unknown(),
    run,
  });
  await enqueueJob(server.db, job, { isExample: true });
  onTestFinished(startJobRunner(services, [job]).stop);
  await expect
    .poll(
      async () =>
        (await server.db.execute('select from graphile_worker.jobs')).rowCount,
    )
    .toBe(0);
  return run;
}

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
