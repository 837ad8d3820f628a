import { beforeEach, expect, test } from 'vitest';
import { postComment } from '../../support/comments';
import { parseCsv, requestNotes } from '../../support/readNotes';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';
import { seedVersion } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let clip;

beforeEach(async () => {
  clip = await seedAsset(studio);
});

async function listTexts(actor, query = {}) {
  const reply = await requestNotes(actor, clip, { ...query, format: 'csv' });
  return parseCsv(reply.body).map(row => row.Text);
}

async function readSelection(actor, request) {
  const link = await actor.post(
    `/projects/${studio.project.id}/notes-link`,
    request,
  );
  return { link, rows: parseCsv(await server.anonymous.get(link.url)) };
}

test('an export holds only the threads that its reader may see', async () => {
  const { admin, member, reviewer } = studio;
  const visitor = await seedVisitor(studio, [clip]);
  const otherVisitor = await seedVisitor(studio, [clip]);
  await postComment(admin, clip, { text: 'Project', audience: 'project' });
  await postComment(admin, clip, { text: 'Team', audience: 'team' });
  await postComment(visitor, clip, { text: 'Client' });

  expect(await listTexts(member)).toEqual(['Project', 'Team', 'Client']);
  expect(await listTexts(reviewer)).toEqual(['Project']);
  expect(await listTexts(visitor)).toEqual(['Client']);
  expect(await listTexts(otherVisitor)).toEqual([]);
  const { rows } = await readSelection(reviewer, {
    items: [{ type: 'folder', id: studio.project.rootFolderId }],
  });
  expect(rows.map(row => row.Text)).toEqual(['Project']);
});

test('scope=open omits resolved threads and their replies', async () => {
  const { admin } = studio;
  const root = await postComment(admin, clip, { text: 'Fixed' });
  await postComment(admin, clip, { text: 'Thanks', parentId: root.id });
  await postComment(admin, clip, { text: 'Open' });
  await admin.patch(`/comments/${root.id}`, { resolved: true });

  expect(await listTexts(admin, { scope: 'open' })).toEqual(['Open']);
});

test('an export covers one version, by default the newest', async () => {
  const { admin } = studio;
  await postComment(admin, clip, { text: 'On v1' });
  await seedVersion(studio, clip);
  await postComment(admin, clip, { text: 'On v2' });

  expect(await listTexts(admin)).toEqual(['On v2']);
  expect(await listTexts(admin, { versionId: clip.versionId })).toEqual([
    'On v1',
  ]);
});

test('a visitor cannot export a version that is not shared', async () => {
  const visitor = await seedVisitor(studio, [clip]);
  const { versionId } = await seedVersion(studio, clip);

  const reply = await requestNotes(visitor, clip, { format: 'csv', versionId });

  expect(reply.status).toBe(404);
});

test('a link to markers for a still is refused, and CSV suggested', async () => {
  const still = await seedAsset(studio, {
    media: { kind: 'image', durationMs: null },
  });

  const reply = await studio.admin.send(
    'POST',
    `/assets/${still.id}/notes-link`,
    { format: 'edl' },
  );

  expect(reply.status).toBe(409);
  expect(reply.body.message).toMatch(/as CSV/);
});

test('a link needs no bearer token, and expires after 6 hours', async () => {
  const { url } = await studio.admin.post(`/assets/${clip.id}/notes-link`, {
    format: 'csv',
  });

  const { headers } = await server.anonymous.send('GET', url);
  expect(headers.get('Content-Disposition')).toBe(
    'attachment; filename="Clip v1 notes.csv"',
  );

  server.clock.offsetMs = 6 * 3_600_000;
  expect((await server.anonymous.send('GET', url)).status).toBe(404);
});

test('a selection sent in two batches exports one CSV of every version', async () => {
  const { admin, project } = studio;
  const folder = await admin.post('/folders', {
    parentId: project.rootFolderId,
    name: 'Day 1',
  });
  const subfolder = await admin.post('/folders', {
    parentId: folder.id,
    name: 'Drone',
  });
  const nested = await seedAsset(studio, { folderId: subfolder.id });
  await postComment(admin, nested, { text: 'Nested' });
  await postComment(admin, clip, { text: 'On v1' });
  await postComment(admin, await seedVersion(studio, clip), { text: 'On v2' });
  await postComment(admin, await seedAsset(studio), { text: 'Not selected' });

  const first = await readSelection(admin, {
    items: [{ type: 'folder', id: folder.id }],
  });
  const { rows } = await readSelection(admin, {
    items: [{ type: 'asset', id: clip.id }],
    baseExportId: first.link.id,
  });

  expect(first.link.fileName).toBe('Day 1 notes.csv');
  expect(rows.map(row => [row.File, row.Version, row.Text])).toEqual([
    ['Clip.mp4', '2', 'On v2'],
    ['Clip.mp4', '1', 'On v1'],
    ['Day 1/Drone/Clip.mp4', '1', 'Nested'],
  ]);
});
