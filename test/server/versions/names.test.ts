import { readdirSync, readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { getVersionName, listVersions } from '../../../domain/versions';
import { assets, versions } from '../../../server/src/features/assets/tables';
import { requestApproval } from '../../support/approvalSteps';
import { createItemClient } from '../../support/itemSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { setStatus } from '../../support/teamSteps';
import { uploadNamedFile } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let items, first, second;

beforeEach(async () => {
  items = createItemClient(studio);
  first = await uploadNamedFile(studio, 'Spot_v1.mov');
  second = await uploadNamedFile(studio, 'Spot final.mp4', first);
});

async function listDownloadNames(targets = [first, second]) {
  const links = await Promise.all(
    targets.map(({ id, versionId }) =>
      studio.admin.post(`/assets/${id}/download-link`, { versionId }),
    ),
  );
  return links.map(link => link.fileName);
}

test('each version downloads under the name that it was uploaded with', async () => {
  expect(await listDownloadNames()).toEqual(['Spot_v1.mov', 'Spot final.mp4']);
});

test('a rename holds for the existing versions, and not for a later one', async () => {
  await items.rename(first, 'Hero.mov');
  const third = await uploadNamedFile(studio, 'Hero_v3.mov', first);
  expect(await listDownloadNames([first, second, third])).toEqual([
    'Hero.mov',
    'Hero.mp4',
    'Hero_v3.mov',
  ]);
});

test("a ZIP uses the newest version's name", async () => {
  const archive = String(
    await server.anonymous.get((await items.export([first])).url),
  );
  expect(archive).not.toContain('Spot_v1');
  expect(archive).toContain('Spot final.mp4');
});

test("a notes file uses its version's name", async () => {
  const link = await studio.admin.post(`/assets/${first.id}/notes-link`, {
    format: 'csv',
  });
  expect(link.fileName).toBe('Spot final v2 notes.csv');
});

test('a notes file does not repeat the version number in its name', async () => {
  const link = await studio.admin.post(`/assets/${first.id}/notes-link`, {
    format: 'csv',
    versionId: first.versionId,
  });
  expect(link.fileName).toBe('Spot_v1 notes.csv');
});

test('the Inbox names the version that was approved', async () => {
  await setStatus(studio.reviewer, first.id, 'approved');
  await runQueuedJobs(server, 'deliver_activities');
  expect((await studio.admin.get('/notifications')).items).toContainEqual(
    expect.objectContaining({
      action: 'approved',
      targetName: 'Spot final.mp4',
    }),
  );
});

test('Activity names the requested version after a newer one has arrived', async () => {
  await requestApproval(studio.admin, [first], [studio.reviewer]);
  await uploadNamedFile(studio, 'Spot_v3.mov', first);
  await runQueuedJobs(server, 'deliver_activities');
  const log = await studio.admin.get(`/projects/${studio.project.id}/activity`);
  expect(log.items.slice(0, 2).map(item => item.description)).toEqual([
    'uploaded Spot_v3.mov',
    'requested approval of Spot final.mp4',
  ]);
});

test("a share's page names the version that its visitors see", async () => {
  const { id } = await createShare(studio, [first]);
  expect((await studio.admin.get(`/shares/${id}`)).assets).toMatchObject([
    { name: 'Spot final.mp4' },
  ]);
});

async function readAsVisitor(share) {
  return (await openVisit(server.anonymous, share)).get(`/assets/${first.id}`);
}

test('a link does not show a version under the name of one that it skipped', async () => {
  const asset = await readAsVisitor(await createShare(studio, [first]));
  expect(asset.name).toBe('Spot final.mp4');
  expect(JSON.stringify(asset)).not.toContain('Spot_v1');
});

test.each([true, false])(
  'with allowDownload %s, each version on a link has its own name',
  async allowDownload => {
    await studio.admin.delete(`/versions/${second.versionId}`);
    const share = await createShare(studio, [first], { allowDownload });
    await uploadNamedFile(studio, 'Spot_v3.mov', first);
    await studio.admin.patch(`/shares/${share.id}`, {
      updateToLatest: [first.id],
    });
    const asset = await readAsVisitor(share);
    expect(
      listVersions(asset).map(version => getVersionName(asset, version)),
    ).toEqual(['Spot_v3.mov', 'Spot_v1.mov']);
  },
);

test("under a name that fits every version, a visitor who may not download doesn't learn the upload's", async () => {
  await items.rename(first, 'Hero.mov');
  await uploadNamedFile(studio, 'Secret_v3.mov', first);
  const asset = await readAsVisitor(await createShare(studio, [first]));
  expect(JSON.stringify(asset)).not.toContain('Secret');
});

const searchAssets = async (q = 'spot final') =>
  (await studio.admin.get(`/search?q=${q}`)).items;

test("search finds an asset by its newest version's title", async () => {
  expect(await searchAssets()).toMatchObject([
    { id: first.id, name: 'Spot_v1.mov', matchedValues: ['Spot final.mp4'] },
  ]);
});

test('search ignores a version name that the Player does not show', async () => {
  await items.rename(first, 'Hero.mov');
  await uploadNamedFile(studio, 'Secret_v3.mov', first);
  expect(await searchAssets('secret')).toEqual([]);
});

test('search ignores the title of a removed version', async () => {
  await studio.admin.delete(`/versions/${second.versionId}`);
  expect(await searchAssets()).toEqual([]);
});

test('search follows a rename and its Undo', async () => {
  const rename = await items.renameAll([[first, 'Hero_v1.mov']]);
  expect(await searchAssets()).toEqual([]);
  await items.undoRename(rename);
  expect(await searchAssets()).toHaveLength(1);
});

test("search finds a copy by its version's title", async () => {
  await items.copy([first], await items.createFolder('Selects'));
  expect(await searchAssets()).toHaveLength(2);
});

async function runLastStatement(migrationSuffix) {
  const fileName = readdirSync('server/migrations').find(name =>
    name.endsWith(migrationSuffix),
  );
  const statements = readFileSync(
    `server/migrations/${fileName}`,
    'utf8',
  ).split('--> statement-breakpoint');
  await server.db.execute(statements.at(-1));
}

test('the upgrade indexes stored titles', async () => {
  await server.db.update(assets).set({ titleSearchKey: '' });
  await runLastStatement('_title_search.sql');
  await runQueuedJobs(server, 'index_version_titles');
  expect(await searchAssets()).toHaveLength(1);
});

async function migrateNames() {
  await server.db.update(versions).set({ name: null });
  await runLastStatement('_kept_versions.sql');
}

test('the upgrade recovers the name of a recent upload', async () => {
  await migrateNames();
  expect(await listDownloadNames()).toEqual(['Spot_v1.mov', 'Spot final.mp4']);
});

test('the upgrade keeps a rename', async () => {
  await items.rename(first, 'Hero.mov');
  await migrateNames();
  expect(await listDownloadNames()).toEqual(['Hero.mov', 'Hero.mp4']);
});
