import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { z } from 'zod';
import { ApiActor } from '../../../dev/apiActor';
import { renderLogo } from '../../../dev/demo/media/renderLogo';
import { webhooks } from '../../../server/src/features/webhooks/tables';
import {
  isBackupRunning,
  runWithDeletionsPaused,
} from '../../../server/src/platform/backupLock';
import { startJobRunner } from '../../../server/src/platform/jobRunner';
import { defineJob, enqueueJob } from '../../../server/src/platform/jobs';
import { startWorker } from '../../../server/src/startWorker';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { createKey, createWebhook } from '../../support/scriptingSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit, requestVisit } from '../../support/shareSteps';
import { createStudio, seedAsset, TEST_PASSWORD } from '../../support/studio';
import { getMemberId, setStatus } from '../../support/teamSteps';
import { takeQueuedSubjects } from '../approvals/queuedMail';

const server = setUpTestServer({
  environment: { WORKER: 'off', WEBHOOK_ALLOW: '127.0.0.1' },
});

function runEntry(name: string, ...args: string[]) {
  return promisify(execFile)(
    process.execPath,
    [`server/dist/${name}.js`, ...args],
    { env: { ...process.env, ...server.variables } },
  );
}

const countRows = async (query: string) =>
  (await server.db.execute(query)).rowCount;

describe('pause-deletions', () => {
  function startDeletionWorker(name: string, run: () => Promise<void>) {
    const job = defineJob({
      name,
      pool: 'general',
      deletesFiles: true,
      payloadSchema: z.unknown(),
      run,
    });
    onTestFinished(startJobRunner(server.services, [job]).stop);
    return job;
  }

  test('postpones a deletion that becomes due during the backup', async () => {
    const job = startDeletionWorker('due', vi.fn());
    await runWithDeletionsPaused(server.db, [job], async () => {
      await enqueueJob(server.db, job, {});
      await expect
        .poll(() =>
          countRows(
            "select from graphile_worker.jobs where task_identifier = 'due' and run_at > now() and attempts = 0",
          ),
        )
        .toBe(1);
    });
    expect(job.run).not.toHaveBeenCalled();
  });

  test('waits for a running deletion', async () => {
    const steps = [];
    const job = startDeletionWorker('running', async () => {
      steps.push('deletion started');
      await vi.waitUntil(() => isBackupRunning(server.db), 60_000);
      await server.db.execute('select pg_sleep(0.2)');
      steps.push('deletion ended');
    });
    await enqueueJob(server.db, job, {});
    await expect.poll(() => steps).toHaveLength(1);
    // Until the worker holds its liveness lock.
    await expect
      .poll(() =>
        countRows(
          'select from graphile_worker.jobs where not pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))',
        ),
      )
      .toBe(1);
    await runWithDeletionsPaused(server.db, [job], async () => {
      steps.push('backup');
    });
    expect(steps).toEqual(['deletion started', 'deletion ended', 'backup']);
  });

  test("covers the deletion of a processed logo's source", async () => {
    const { admin, workspace } = await createStudio(server);
    const { storage } = server.services;
    await admin.put(`/workspaces/${workspace.id}/logo`, await renderLogo());
    const [sourceKey] = await storage.listKeys('logos');
    await runQueuedJobs(server, 'process_logo');
    expect(await storage.listKeys('logos')).toContain(sourceKey);
    await runQueuedJobs(server, 'delete_logo_source');
    expect(await storage.listKeys('logos')).not.toContain(sourceKey);
  });

  test('fails when its command fails', async () => {
    await expect(
      runEntry('pauseDeletions', 'sh', '-c', 'exit 3'),
    ).rejects.toThrow('sh exited with 3.');
  });
});

test.skipIf(!which.sync('pg_dump', { nothrow: true }))(
  'the documented backup keeps the previous dump when the copy fails',
  async () => {
    const root = server.storageDirectory;
    const dumpPath = `${root}/backup/circletake.dump`;
    await mkdir(`${root}/backup`);
    await writeFile(dumpPath, 'previous');
    const page = await readFile('docs/server/running.md', 'utf8');
    const [example] = /npm run pause-deletions[^`]+/.exec(page);
    // Moves every absolute path under `root`, where the storage is missing.
    const script = example.replaceAll(/(?<=[ =])\//g, `${root}/`);
    const env = { ...process.env, ...server.variables };
    const backup = promisify(execFile)('sh', ['-c', script], { env });
    await expect(backup).rejects.toThrow('rsync:');
    expect(await readFile(dumpPath, 'utf8')).toBe('previous');
  },
);

describe('revoke-access', () => {
  const studio = setUpStudio(server, beforeAll);
  const actors = {};
  let share;

  const signIn = ({ email }) =>
    server.anonymous.send('POST', '/auth/login', {
      email,
      password: TEST_PASSWORD,
    });

  beforeAll(async () => {
    const asset = await seedAsset(studio);
    share = await createShare(studio, [asset], {
      expiresAt: '2999-01-01T00:00:00.000Z',
    });
    await setStatus(studio.admin, asset.id, 'approved');
    await runQueuedJobs(server, 'deliver_activities');
    Object.assign(actors, {
      session: studio.member,
      key: await createKey(studio),
      visit: await openVisit(server.anonymous, share),
    });
    await createWebhook(studio, `${server.url}/hook`);
    const { stdout } = await runEntry('revokeAccess');
    server.services.settings.SIGNIN_ONLY = /^SIGNIN_ONLY=(.+)$/m
      .exec(stdout)[1]
      .split(',');
  });

  test.each(['session', 'key', 'visit'])('ends a %s', async name => {
    const path = `/projects/${studio.project.id}/changes`;
    expect((await actors[name].send('GET', path)).status).toBe(401);
  });

  test('turns webhooks off', async () => {
    expect(await server.db.select().from(webhooks)).toMatchObject([
      { enabled: false },
    ]);
  });

  test('prints a setting that keeps a member from signing in', async () => {
    expect((await signIn(studio.member)).body.code).toBe('sign_in_paused');
  });

  async function signInAdmin() {
    const { body } = await signIn(studio.admin);
    return new ApiActor(server.url, body.accessToken);
  }

  test('pauses a link until an admin resumes it, with its expiry unchanged', async () => {
    expect((await requestVisit(server.anonymous, share)).body.code).toBe(
      'share_paused',
    );
    const admin = await signInAdmin();
    expect(
      await admin.patch(`/shares/${share.id}`, { paused: false }),
    ).toMatchObject({ state: 'live', expiresAt: share.expiresAt });
    expect((await requestVisit(server.anonymous, share)).status).toBe(200);
  });

  test('holds mail until the review has ended, and sends none to a removed member', async () => {
    const { admin, member, reviewer } = studio;
    const { mails } = server.mailbox;
    mails.length = 0;
    const worker = await startWorker(server.services);
    await server.anonymous.post('/auth/email-link', { email: admin.email });
    await vi
      .waitUntil(() => mails.length > 0, { timeout: 20_000 })
      .finally(() => worker.stop());
    expect(mails.map(({ to }) => to)).toEqual([admin.email]);

    const reviewingAdmin = await signInAdmin();
    const memberId = await getMemberId(
      { ...studio, admin: reviewingAdmin },
      member,
    );
    await reviewingAdmin.delete(`/members/${memberId}`);
    expect(await takeQueuedSubjects(server, reviewer)).toHaveLength(1);
    expect(await takeQueuedSubjects(server, member)).toEqual([]);
  });
});
