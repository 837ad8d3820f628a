import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { CSV_ROWS_PER_QUERY } from '../../../server/src/features/activityLog/exportLog';
import { LOG_PAGE_SIZE } from '../../../server/src/features/activityLog/readLog';
import {
  logEntries,
  logSubjects,
} from '../../../server/src/features/activityLog/tables';
import { requestApproval } from '../../support/approvalSteps';
import { createItemClient } from '../../support/itemSteps';
import {
  createOtherProject,
  makePrivate,
  purgeDeletions,
} from '../../support/projectSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { deleteAsset, getMemberId, setStatus } from '../../support/teamSteps';
import { downloadOriginal } from '../../support/uploadSteps';
import { uploadNamedFile } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

/** Oldest first. */
async function readLines(query = '', { admin, project } = studio) {
  await runQueuedJobs(server, 'deliver_activities');
  const { items } = await admin.get(`/projects/${project.id}/activity${query}`);
  return items
    .map(({ actorName, description, detail, isUndone }) =>
      [`${actorName} ${description}`, detail, isUndone && 'undone']
        .filter(Boolean)
        .join(' | '),
    )
    .reverse();
}

async function readCsv() {
  await runQueuedJobs(server, 'deliver_activities');
  const { url } = await studio.admin.post(
    `/projects/${studio.project.id}/activity-link`,
    {},
  );
  return parse(await server.anonymous.get(url), { bom: true, columns: true });
}

function seedEntries(count: number) {
  const createdAt = new Date();
  const entry = {
    projectId: studio.project.id,
    action: 'archived',
    actorId: studio.admin.id,
    isGuest: false,
    detail: '',
    subjectCount: 0,
    createdAt,
    updatedAt: createdAt,
  };
  return server.db
    .insert(logEntries)
    .values(range(count).map(() => entry))
    .returning();
}

test('it lists who uploaded, shared, downloaded, decided, deleted and changed access', async () => {
  const asset = await uploadNamedFile(
    studio,
    'Hero.bin',
    undefined,
    studio.member,
  );
  const share = await createShare(studio, [asset], { allowDownload: true });
  const guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  await downloadOriginal(guest, asset.id);
  await setStatus(guest, asset.id, 'approved');
  await runQueuedJobs(server, 'deliver_activities');
  await purgeDeletions(studio, await deleteAsset(studio, asset.id));
  await makePrivate(studio);
  await studio.admin.patch(`/projects/${studio.project.id}`, {
    archived: true,
    reviewersCanDownload: true,
  });
  expect(await readLines()).toEqual([
    'Mika Kim uploaded Hero.bin (v1)',
    'Jo Ortiz shared Hero.bin (v1) | Link "Round 1" · Anyone with the link · Downloads on',
    'Rae Silva downloaded Hero.bin (v1) | Link "Round 1"',
    'Rae Silva approved Hero.bin (v1) | Link "Round 1"',
    'Jo Ortiz deleted Hero.bin',
    'Jo Ortiz deleted Hero.bin for good',
    'Jo Ortiz made the project private',
    'Jo Ortiz ended access for Mika Kim',
    'Jo Ortiz archived the project',
    'Jo Ortiz changed the permissions | Reviewers can download',
    'Jo Ortiz ended the link "Round 1"',
  ]);
});

test('an edit of a link lists only what changed for its visitors', async () => {
  const { id } = await createShare(studio, [await seedAsset(studio)]);
  await studio.admin.patch(`/shares/${id}`, {
    description: 'For Friday',
    allowComments: true,
  });
  await studio.admin.patch(`/shares/${id}`, {
    watermark: true,
    addedInvitees: ['rae@example.com'],
  });
  expect((await readLines()).slice(1)).toEqual([
    'Jo Ortiz changed a link | Link "Round 1" · Watermark on',
    'Jo Ortiz invited rae@example.com to a link | Link "Round 1"',
  ]);
});

test('asking an outsider for approval counts as sharing', async () => {
  await requestApproval(
    studio.admin,
    [await seedAsset(studio)],
    [{ email: 'rae@example.com' }],
  );
  expect(await readLines('?category=share')).toEqual([
    expect.stringMatching(/^Jo Ortiz shared Clip.mp4 \(v1\) .* Invitees only$/),
    expect.stringMatching(/^Jo Ortiz invited rae@example.com/),
  ]);
});

test("taking the watermark off in a request's editor is listed", async () => {
  const { id } = await requestApproval(
    studio.admin,
    [await seedAsset(studio)],
    [{ email: 'rae@example.com' }],
    { watermark: true },
  );
  await studio.admin.patch(`/approval-requests/${id}`, { watermark: false });
  expect((await readLines('?category=share')).at(-1)).toBe(
    'Jo Ortiz changed a link | Link "Clip" · Watermark off',
  );
});

test('a change of role is listed in each project that it affects', async () => {
  const secret = await createOtherProject(studio, 'Secret', {
    isPrivate: true,
  });
  await studio.admin.patch(
    `/members/${await getMemberId(studio, studio.reviewer)}`,
    { role: 'member' },
  );
  expect(await readLines()).toEqual([
    'Jo Ortiz gave access to Alex Lund | As a member',
  ]);
  expect(await readLines('', secret)).toEqual([]);
});

test('a copy is listed in both projects', async () => {
  const other = await createOtherProject(studio);
  await createItemClient(studio).copy([await seedAsset(studio)], {
    id: other.project.rootFolderId,
  });
  expect([...(await readLines()), ...(await readLines('', other))]).toEqual([
    'Jo Ortiz copied Clip.mp4 to another project | To Showreel',
    'Jo Ortiz added a copy of Clip.mp4 | From Alpine spot',
  ]);
});

test('a run of one action is one entry, until a pause', async () => {
  for (const name of ['A', 'B', 'C', 'D']) {
    server.clock.offsetMs = name === 'D' ? 6 * 60_000 : 0;
    await deleteAsset(studio, (await seedAsset(studio, { name })).id);
  }
  expect(await readLines()).toEqual([
    'Jo Ortiz deleted A, B and 1 more',
    'Jo Ortiz deleted D',
  ]);
});

test('an undone decision stays, marked', async () => {
  const { admin, project } = studio;
  const { id: assetId, versionId } = await seedAsset(studio);
  const undoId = randomUUID();
  await admin.post(`/projects/${project.id}/field-edits`, {
    targets: [{ assetId, versionId }],
    patch: { status: 'approved' },
    undoId,
    updatedAt: new Date(),
  });
  await admin.post(`/projects/${project.id}/field-edits/undo`, { undoId });
  expect(await readLines()).toEqual([
    'Jo Ortiz approved Clip.mp4 (v1) | undone',
  ]);
});

test("a deleted account's entries lose its name", async () => {
  await uploadNamedFile(studio, 'Hero.bin', undefined, studio.member);
  await makePrivate(studio);
  await runQueuedJobs(server, 'deliver_activities');
  await studio.member.delete('/me');
  expect(await readLines()).toEqual([
    'Former member uploaded Hero.bin (v1)',
    'Jo Ortiz made the project private',
    'Jo Ortiz ended access for Former member',
  ]);
});

test('a guest who takes another name does not change their entries', async () => {
  const asset = await seedAsset(studio);
  const guest = await openNamedVisit(
    server.anonymous,
    await createShare(studio, [asset]),
    'Rae Silva',
  );
  await setStatus(guest, asset.id, 'approved');
  const lines = await readLines();
  await guest.patch('/visit', { guestName: 'Nobody' });
  expect(await readLines()).toEqual(lines);
});

test('the pages hold each entry once', async () => {
  const rows = await seedEntries(LOG_PAGE_SIZE + 1);
  const path = `/projects/${studio.project.id}/activity`;
  const first = await studio.admin.get(path);
  const second = await studio.admin.get(`${path}?cursor=${first.nextCursor}`);
  expect(
    [...first.items, ...second.items].map(({ id }) => id).reverse(),
  ).toEqual(rows.map(({ id }) => id));
  expect(second.nextCursor).toBeNull();
});

describe('the CSV', () => {
  test('keeps names as text', async () => {
    const asset = await seedAsset(studio, { name: '=SUM(1,2); "$&" 夜' });
    const guest = await openNamedVisit(
      server.anonymous,
      await createShare(studio, [asset]),
      '@Rae',
    );
    await setStatus(guest, asset.id, 'approved');
    expect((await readCsv()).at(-1)).toMatchObject({
      Person: "'@Rae",
      Guest: 'Yes',
      Action: 'Approved',
      Item: `'=SUM(1,2); "$&" 夜 (v1)`,
    });
  });

  test('has one row for each item, however many queries that takes', async () => {
    const [, entry] = await seedEntries(3);
    const names = range(CSV_ROWS_PER_QUERY + 1).map(index => `Take ${index}`);
    await server.db.insert(logSubjects).values(
      names.map(name => ({
        entryId: entry.id,
        name,
        createdAt: entry.createdAt,
      })),
    );
    expect((await readCsv()).map(row => row.Item)).toEqual(['', ...names, '']);
  });
});
