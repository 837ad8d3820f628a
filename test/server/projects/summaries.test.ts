import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { assets } from '../../../server/src/features/assets/tables';
import { seedFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

test('each project counts only its own live assets', async () => {
  const { admin, workspace } = studio;
  await admin.post('/projects', {
    workspaceId: workspace.id,
    name: 'Showreel',
  });
  await seedFolder(studio, [
    { name: 'Take 1' },
    { name: 'Take 2', status: 'needs_review' },
    { name: 'Take 3', status: 'needs_review', deleted: true },
  ]);
  const { items } = await admin.get('/projects');
  expect(sortBy(items, ['name'])).toMatchObject([
    { name: 'Alpine spot', assetCount: 2, needsReviewCount: 1 },
    { name: 'Showreel', assetCount: 0, needsReviewCount: 0 },
  ]);
});

test('a project is recounted only after a write to it', async () => {
  const readCount = async () =>
    (await studio.admin.get('/overview')).projects[0].assetCount;
  const [assetId] = await seedFolder(studio, [{ name: 'Take 1' }]);
  expect(await readCount()).toBe(1);
  // Bypasses the project's revision, so only a recount would notice it.
  await server.db
    .update(assets)
    .set({ deleted: true })
    .where(eq(assets.id, assetId));
  expect(await readCount()).toBe(1);
  await seedFolder(studio, [{ name: 'Take 2' }, { name: 'Take 3' }]);
  expect(await readCount()).toBe(2);
});

test("a project's thumbnail skips newer assets that have none", async () => {
  await seedAsset(studio, { media: { thumbKey: 'poster.jpg' } });
  await seedAsset(studio, { name: 'Processing.mp4' });
  const project = await studio.admin.get(`/projects/${studio.project.id}`);
  expect(project.thumbKey).toBe('poster.jpg');
});
