import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { NEW_PAIR_LIMIT } from '../../../server/src/features/comparisons/service';
import { consumeAttempt } from '../../../server/src/platform/rateLimit';
import { getChangesPath } from '../../support/comparisonSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { createStudio, seedAsset } from '../../support/studio';
import { seedVersion } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
const previews = {
  ...EMPTY_PREVIEWS,
  renditions: [
    {
      label: '360p',
      key: 'a/360p.mp4',
      width: 640,
      height: 360,
      sizeBytes: 1,
      frameExact: true,
    },
  ],
};
let first, second, third, share, visitor;

/** The share has shown the first and third versions, and skipped the second. */
async function seedSharedVersions() {
  first = await seedAsset(studio, { media: { previews } });
  share = await createShare(studio, [first]);
  second = await seedVersion(studio, first);
  third = await seedVersion(studio, second);
  await studio.admin.patch(`/shares/${share.id}`, {
    updateToLatest: [first.id],
  });
  visitor = await openVisit(server.anonymous, share);
}

async function getStatus(actor, from, to) {
  return (await actor.send('GET', getChangesPath(from, to))).status;
}

async function exhaustLimit(subject) {
  for (let count = 0; count < NEW_PAIR_LIMIT.maxAttempts; count += 1) {
    await consumeAttempt(server.db, NEW_PAIR_LIMIT, subject);
  }
}

describe('which pairs are compared', () => {
  beforeAll(seedSharedVersions);

  test('a visitor compares only versions that the share has shown', async () => {
    expect(await getStatus(visitor, first, third)).toBe(200);
    expect(await getStatus(visitor, second, third)).toBe(404);
    expect(await getStatus(visitor, first, second)).toBe(404);
  });

  test("a version of another workspace cannot be compared with one's own", async () => {
    const foreign = await seedAsset(await createStudio(server));
    expect(await getStatus(studio.admin, foreign, third)).toBe(404);
  });

  test('only the team compares versions of different assets', async () => {
    const other = await seedAsset(studio, { media: { previews } });
    expect(await getStatus(studio.member, other, third)).toBe(200);
    expect(await getStatus(studio.reviewer, other, third)).toBe(404);
  });

  test.each([
    ['different_kinds', { kind: 'image' }],
    ['no_preview', { previewError: 'Damaged' }],
    ['too_long', { previews, durationMs: 5 * 3_600_000 }],
  ])('a pair is refused at once as %s', async (reason, media) => {
    const other = await seedAsset(studio, { media });
    expect(await studio.admin.get(getChangesPath(first, other))).toEqual({
      state: 'unavailable',
      reason,
      matches: [],
      changes: [],
    });
  });

  test('a version whose kind is not known yet is pending', async () => {
    const other = await seedAsset(studio, {
      media: { kind: 'file', processing: true },
    });
    expect(await studio.admin.get(getChangesPath(first, other))).toMatchObject({
      state: 'pending',
    });
  });
});

describe('withdrawals and the queue', () => {
  beforeEach(seedSharedVersions);

  test('a visitor cannot compare with a withdrawn version', async () => {
    await studio.admin.patch(`/shares/${share.id}`, {
      withdrawnVersionIds: [first.versionId],
    });
    expect(await getStatus(visitor, first, third)).toBe(404);
  });

  test('a deleted version cannot be compared', async () => {
    await studio.admin.delete(`/versions/${second.versionId}`);
    expect(await getStatus(studio.admin, second, third)).toBe(404);
  });

  test('polling queues one job', async () => {
    const countJobs = () =>
      server.db.$count(
        sql`graphile_worker.jobs`,
        sql`task_identifier = 'compare_media'`,
      );
    const initialCount = await countJobs();
    await Promise.all(
      [visitor, visitor, studio.admin].map(actor =>
        getStatus(actor, first, third),
      ),
    );
    expect(await countJobs()).toBe(initialCount + 1);
  });

  test("a share's visitors cannot queue pairs past the limit", async () => {
    await exhaustLimit(share.id);
    expect(await getStatus(visitor, first, third)).toBe(429);
  });

  test('the limit does not apply to a pair that is already queued', async () => {
    await exhaustLimit(share.id);
    await getStatus(studio.admin, first, third);
    expect(await getStatus(visitor, first, third)).toBe(200);
  });
});
