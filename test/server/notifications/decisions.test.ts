import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_UNDO_OFFER_MS } from '../../../domain/limits';
import { subscribeToProject } from '../../support/liveClient';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';
import { setStatus, withdrawDecision } from '../../support/teamSteps';
import {
  MINUTE_MS,
  readFeed,
  readMails,
  waitForDelivery,
} from './deliverySteps';

const server = setUpTestServer();
const studio = setUpStudio(server);
let asset, guest;

beforeEach(async () => {
  asset = await seedAsset(studio);
  guest = await seedVisitor(studio, [asset]);
});

test("a reviewer hears nothing of a guest's decisions", async () => {
  await setStatus(guest, asset.id, 'approved');
  await withdrawDecision(guest, asset);
  await setStatus(guest, asset.id, 'rejected');
  await withdrawDecision(studio.member, asset, guest.visitId);
  expect(await readFeed(server, studio.reviewer)).toEqual([]);
  expect(await readMails(server, studio.reviewer)).toEqual([]);
});

test('a request for changes is mailed in those words', async () => {
  await setStatus(studio.reviewer, asset.id, 'rejected');
  expect(await readMails(server, studio.admin)).toMatchObject([
    { subject: 'Alex Lund requested changes on Clip.mp4' },
  ]);
});

test('the mail about an approval tells of a standing objection', async () => {
  await setStatus(studio.admin, asset.id, 'rejected');
  await setStatus(guest, asset.id, 'approved');
  const [mail] = await readMails(server, studio.admin);
  expect(mail.text).toContain('Changes are requested on this version.');
});

test('the Inbox tells of a withdrawal, with the present verdict', async () => {
  await setStatus(guest, asset.id, 'approved');
  await withdrawDecision(guest, asset);
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { action: 'withdrawn', verdict: 'waiting' },
    { action: 'approved', verdict: 'waiting' },
  ]);
});

async function findLatestReleaseJob() {
  const { rows } = await server.db.execute(
    sql`select id, run_at from graphile_worker.jobs where task_identifier = 'release_push' order by id desc limit 1`,
  );
  return rows[0];
}

describe('an approval that can be undone', () => {
  let undoId;

  beforeEach(async () => {
    undoId = randomUUID();
    await studio.member.post(`/projects/${studio.project.id}/field-edits`, {
      targets: [{ assetId: asset.id }],
      patch: { status: 'approved' },
      updatedAt: new Date().toISOString(),
      undoId,
    });
  });

  const undoApproval = (actor = studio.member) =>
    actor.post(`/projects/${studio.project.id}/field-edits/undo`, { undoId });

  async function countDeliveries(elapsedMs) {
    return {
      email: (await readMails(server, studio.admin, elapsedMs)).length,
      push: (await readFeed(server, studio.admin, 'push')).length,
      inApp: (await readFeed(server, studio.admin)).length,
    };
  }

  test('reaches only the Inbox while Undo is on offer', async () => {
    const offerEnd = new Date(Date.parse(asset.createdAt) + MAX_UNDO_OFFER_MS);
    const now = vi.spyOn(server.clock, 'now').mockReturnValue(offerEnd);
    onTestFinished(() => now.mockRestore());
    expect(await countDeliveries(0)).toEqual({ email: 0, push: 0, inApp: 1 });
  });

  test('is mailed and pushed afterwards', async () => {
    expect(await countDeliveries(MINUTE_MS)).toEqual({
      email: 1,
      push: 1,
      inApp: 1,
    });
  });

  test('schedules its push for after the Undo offer', async () => {
    await waitForDelivery(server);
    const job = await findLatestReleaseJob();
    expect(new Date(job.run_at).getTime()).toBeGreaterThan(
      Date.parse(asset.createdAt) + MAX_UNDO_OFFER_MS,
    );
  });

  test('announces its push when the scheduled job runs', async () => {
    await waitForDelivery(server);
    const client = await subscribeToProject(studio.admin, studio.project.id);
    onTestFinished(() => client.socket.close());
    const { id } = await findLatestReleaseJob();
    await server.db.execute(
      sql`select graphile_worker.reschedule_jobs(array[${id}::bigint], run_at := now())`,
    );
    expect(await client.waitForMessage('notification.created')).toEqual({
      type: 'notification.created',
    });
  });

  test('reaches nobody once undone', async () => {
    await undoApproval();
    expect(await countDeliveries(MINUTE_MS)).toEqual({
      email: 0,
      push: 0,
      inApp: 0,
    });
  });

  test('cannot be undone by anyone else', async () => {
    await undoApproval(studio.reviewer);
    expect(await readFeed(server, studio.admin)).toMatchObject([
      { verdict: 'approved' },
    ]);
  });
});
