import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_SHARE_ASSETS } from '../../../domain/limits';
import { DISPATCH_ACTIVITIES_JOB } from '../../../server/src/features/activity/recordActivity';
import { listShownPaths, sendNamedFile } from '../../support/folderLinkSteps';
import { createItemClient } from '../../support/itemSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import {
  createStudio,
  seedAsset,
  updateProjectRow,
} from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
const UNCHANGED = ['Hero.mp4 v1'];
let parent, dailies, hero, share, guest, items;

beforeEach(async () => {
  parent = await createFolder(studio, 'Secret client');
  dailies = await createFolder(studio, 'Internal dailies', parent.id);
  hero = await seedAsset(studio, { name: 'Hero.mp4', folderId: dailies.id });
  share = await createShare(studio, [], { folderId: dailies.id });
  guest = await openVisit(server.anonymous, share);
  items = createItemClient(studio);
});

const getProjectPath = () => `/projects/${studio.project.id}`;
const updateShare = body => studio.admin.patch(`/shares/${share.id}`, body);
const stack = (...assets) =>
  studio.admin.post(`${getProjectPath()}/stacks`, {
    assetIds: assets.map(({ id }) => id),
  });
const sendVersion = actor =>
  sendNamedFile(actor, dailies, 'Hero.mp4', { assetId: hero.id });

async function listHidden() {
  const { hiddenAssets } = await studio.admin.get(`/shares/${share.id}`);
  return hiddenAssets.map(({ name, reason }) => `${name} ${reason}`);
}

async function seedDay() {
  const day = await createFolder(studio, 'Day 1');
  await seedAsset(studio, { name: 'Take.mp4', folderId: day.id });
  return day;
}

const ARRIVALS = {
  'an upload': actor => sendNamedFile(actor, dailies, 'Take.mp4'),
  'a moved file': async actor =>
    createItemClient(studio, actor).move(
      [await seedAsset(studio, { name: 'Take.mp4' })],
      dailies,
    ),
  'a moved folder': async actor =>
    createItemClient(studio, actor).move([await seedDay()], dailies),
  'a copied folder': async actor =>
    createItemClient(studio, actor).copy([await seedDay()], dailies),
};

describe.each(Object.entries(ARRIVALS))('%s', (name, addTake) => {
  test('shows at once if its author may share', async () => {
    await addTake(studio.admin);
    expect(await listShownPaths(guest)).toContain(
      name.endsWith('folder') ? 'Day 1/Take.mp4 v1' : 'Take.mp4 v1',
    );
  });

  test('waits if its author may not share', async () => {
    await addTake(studio.member);
    expect(await listShownPaths(guest)).toEqual(UNCHANGED);
    expect(await listHidden()).toEqual(['Take.mp4 waiting']);
  });
});

test('a file that arrives while the link is expired waits after its extension', async () => {
  await updateShare({ expiresAt: new Date(0) });
  await sendNamedFile(studio.admin, dailies, 'Take.mp4');
  await updateShare({ expiresAt: null });
  expect(await listHidden()).toEqual(['Take.mp4 waiting']);
});

test('a member shows files where members can share', async () => {
  await updateProjectRow(studio, { membersCanShare: true });
  await sendNamedFile(studio.member, dailies, 'Take.mp4');
  expect(await listShownPaths(guest)).toContain('Take.mp4 v1');
});

test("an upload reaches a visitor's open page with no reload", async () => {
  const { cursor } = await guest.get(`${getProjectPath()}/changes`);
  await sendNamedFile(studio.admin, dailies, 'Take.mp4');
  expect(
    await guest.get(`${getProjectPath()}/changes?cursor=${cursor}`),
  ).toMatchObject({ reset: false, assets: [{ name: 'Take.mp4' }] });
});

test('the Activity page lists a batch of uploads as shared, once', async () => {
  await sendNamedFile(studio.admin, dailies, 'Take 1.mp4');
  await sendNamedFile(studio.admin, dailies, 'Take 2.mp4');
  await runQueuedJobs(server, DISPATCH_ACTIVITIES_JOB.name);
  const page = await studio.admin.get(`${getProjectPath()}/activity`);
  expect(page.items.slice(0, 2)).toMatchObject([
    { action: 'shared', subjectCount: 2 },
    { action: 'uploaded', subjectCount: 2 },
  ]);
});

describe('a waiting file', () => {
  let take;
  beforeEach(async () => {
    take = await sendNamedFile(studio.member, dailies, 'Take.mp4');
  });

  test("is counted in the team's overview, and not in a reviewer's", async () => {
    const readFolders = async actor =>
      (await actor.get('/overview')).followedFolders;
    expect(await readFolders(studio.admin)).toMatchObject([
      { shareId: share.id, folderId: dailies.id, waitingCount: 1 },
    ]);
    expect(await readFolders(studio.reviewer)).toEqual([]);
  });

  test('shows once it is added', async () => {
    await updateShare({ addedAssetIds: [take.id] });
    expect(await listShownPaths(guest)).toContain('Take.mp4 v1');
  });

  test('stops waiting once it is declined', async () => {
    const { waitingCount } = await updateShare({ removedAssetIds: [take.id] });
    expect(waitingCount).toBe(0);
  });

  test("is not released by an admin's other writes", async () => {
    await updateShare({ autoUpdate: true });
    await items.move([take], await createFolder(studio, 'Day 1', dailies.id));
    await items.move([dailies], { id: studio.project.rootFolderId });
    await sendNamedFile(studio.admin, dailies, 'Take.mp4', {
      assetId: take.id,
    });
    await stack(hero, take);
    expect(await listShownPaths(guest)).toEqual(UNCHANGED);
  });
});

describe('leaving', () => {
  test('a file that is moved out leaves open pages', async () => {
    const { cursor } = await guest.get(`${getProjectPath()}/changes`);
    await createItemClient(studio, studio.member).move([hero], parent);
    expect(
      await guest.get(`${getProjectPath()}/changes?cursor=${cursor}`),
    ).toMatchObject({ reset: true, assets: [] });
  });

  test('the Activity page lists a file that a member moves out', async () => {
    await createItemClient(studio, studio.member).move([hero], parent);
    await runQueuedJobs(server, DISPATCH_ACTIVITIES_JOB.name);
    const page = await studio.admin.get(`${getProjectPath()}/activity`);
    expect(page.items[0]).toMatchObject({
      actorName: 'Mika Kim',
      description: 'stopped sharing Hero.mp4 (v1)',
    });
  });

  test('a folder that is moved out takes its files', async () => {
    const day = await seedDay();
    await items.move([day], dailies);
    await items.move([day], parent);
    expect(await listShownPaths(guest)).toEqual(UNCHANGED);
  });

  test('a file that is stacked on one outside leaves', async () => {
    await stack(await seedAsset(studio), hero);
    expect(await listShownPaths(guest)).toEqual([]);
  });

  test('a hidden file stays hidden when it gets a version', async () => {
    await updateShare({ removedAssetIds: [hero.id], autoUpdate: true });
    await sendVersion(studio.admin);
    expect(await listHidden()).toEqual(['Hero.mp4 excluded']);
  });

  test('deleting the followed folder empties the link until Undo', async () => {
    const { deletionIds } = await items.delete([dailies]);
    expect(await listShownPaths(guest)).toEqual([]);
    await items.restore(deletionIds);
    expect(await listShownPaths(guest)).toEqual(UNCHANGED);
  });

  test('a late restore waits', async () => {
    const { deletionIds } = await items.delete([hero]);
    server.clock.offsetMs = 60_000;
    await items.restore(deletionIds);
    expect(await listHidden()).toEqual(['Hero.mp4 waiting']);
  });

  test('a file that is restored outside the folder leaves', async () => {
    const { deletionIds } = await items.delete([hero]);
    await items.delete([dailies]);
    await items.restore(deletionIds);
    expect(await listShownPaths(guest)).toEqual([]);
  });

  test('a file that was deleted before the link was made waits when restored', async () => {
    const { deletionIds } = await items.delete([hero]);
    share = await createShare(studio, [], { folderId: dailies.id });
    await items.restore(deletionIds);
    expect(await listHidden()).toEqual(['Hero.mp4 waiting']);
  });
});

describe('versions', () => {
  test.each([
    [false, 'admin', 'Hero.mp4 v1'],
    [true, 'member', 'Hero.mp4 v1'],
    [true, 'admin', 'Hero.mp4 v2'],
  ])(
    "with autoUpdate %s, the %s's new version leaves %s",
    async (autoUpdate, role, expected) => {
      await updateShare({ autoUpdate });
      await sendVersion(studio[role]);
      expect(await listShownPaths(guest)).toEqual([expected]);
    },
  );

  test('"Update to latest" shows the new version', async () => {
    await sendVersion(studio.member);
    await updateShare({ updateToLatest: [hero.id] });
    expect(await listShownPaths(guest)).toEqual(['Hero.mp4 v2']);
  });

  test('a hidden file returns with the versions that it had', async () => {
    await updateShare({ removedAssetIds: [hero.id] });
    await sendVersion(studio.member);
    await updateShare({ addedAssetIds: [hero.id] });
    expect(await listShownPaths(guest)).toEqual(UNCHANGED);
  });

  test("a member's version is offered to the admin once the link's creator may not share", async () => {
    await studio.admin.post(`/shares/${share.id}/revoke`);
    await updateProjectRow(studio, { membersCanShare: true });
    await createShare({ ...studio, admin: studio.member }, [], {
      folderId: dailies.id,
    });
    await updateProjectRow(studio, { membersCanShare: false });
    await sendVersion(studio.member);
    await runQueuedJobs(server, DISPATCH_ACTIVITIES_JOB.name);
    expect((await studio.admin.get('/version-offer')).versions).toHaveLength(1);
  });

  test('a skipped version waits when it is unstacked', async () => {
    const { versionId } = await stack(hero, await seedAsset(studio));
    await studio.admin.post(`/versions/${versionId}/unstack`);
    expect(await listHidden()).toEqual(['Clip.mp4 waiting']);
  });
});

test.each([
  ['admin', 'shared'],
  ['member', 'pending'],
])("the %s's captions are %s when their video arrives", async (role, state) => {
  await sendNamedFile(studio[role], dailies, 'Clip.srt');
  const clip = await seedAsset(studio);
  await items.move([clip], dailies);
  expect(await studio.admin.get(`/assets/${clip.id}`)).toMatchObject({
    captionTracks: [{ shareState: state }],
  });
});

test.each([false, true])(
  'a caption file is listed only for download (allowDownload %s)',
  async allowDownload => {
    const captions = await sendNamedFile(studio.admin, dailies, 'Take.srt');
    await updateShare({ allowDownload });
    const { page } = await guest.get('/visit');
    expect(page.assetIds.includes(captions.id)).toBe(allowDownload);
  },
);

test("a caption file's new version needs no review of its own", async () => {
  const { id } = await sendNamedFile(studio.admin, dailies, 'Hero.srt');
  await sendNamedFile(studio.admin, dailies, 'Hero.srt', { assetId: id });
  expect(await studio.admin.get(`/assets/${id}`)).toMatchObject({
    versionNumber: 2,
    status: 'none',
  });
});

test.each([
  ['by name', 'Hero.srt', false],
  ['from the Player', 'Export.srt', true],
])(
  'a caption file that joins a shown video %s waits, as its captions do',
  async (_way, name, isTargeted) => {
    await sendNamedFile(studio.admin, dailies, name, {
      captionedVersionId: isTargeted ? hero.versionId : undefined,
    });
    expect(await listShownPaths(guest)).toEqual(UNCHANGED);
    expect(await listHidden()).toEqual([`${name} waiting`]);
  },
);

test('a visitor learns only of subfolders that lead to a shown file', async () => {
  await items.move([await seedDay()], dailies);
  const drafts = await createFolder(studio, 'Drafts', dailies.id);
  await sendNamedFile(studio.member, drafts, 'Rough.mp4');
  const replies = await Promise.all(
    ['/visit', '/overview', `${getProjectPath()}/changes`].map(path =>
      guest.get(path),
    ),
  );
  const secrets = [parent, dailies, drafts].flatMap(({ id, name }) => [
    id,
    name,
  ]);
  expect(JSON.stringify(replies)).not.toMatch(
    new RegExp([...secrets, studio.project.rootFolderId].join('|')),
  );
});

describe('the asset limit', () => {
  test('refuses a larger folder', async () => {
    await seedFolder(studio, buildTakes(MAX_SHARE_ASSETS), parent.id);
    await expect(updateShare({ folderId: parent.id })).rejects.toThrow(
      'up to 1,000 assets',
    );
  });

  test('makes later files wait', async () => {
    const day = await createFolder(studio, 'Day 1');
    await seedFolder(studio, buildTakes(MAX_SHARE_ASSETS), day.id);
    await items.move([day], dailies);
    expect(await listHidden()).toEqual(['Take 1000 waiting']);
  });
});

describe('editing', () => {
  test('a share that starts to follow keeps its versions, and loses what is outside', async () => {
    share = await createShare(studio, [hero, await seedAsset(studio)]);
    await sendVersion(studio.admin);
    await updateShare({ folderId: dailies.id });
    const visitor = await openVisit(server.anonymous, share);
    expect(await listShownPaths(visitor)).toEqual(UNCHANGED);
  });

  test('a share that stops following keeps its files, and gets no more', async () => {
    await updateShare({ folderId: null });
    await sendNamedFile(studio.admin, dailies, 'Take.mp4');
    expect(await listShownPaths(guest)).toEqual(UNCHANGED);
  });

  test('a declined file stays off when the share follows the folder above', async () => {
    const take = await sendNamedFile(studio.member, dailies, 'Take.mp4');
    await updateShare({ removedAssetIds: [take.id] });
    await updateShare({ folderId: parent.id });
    expect(await listHidden()).toEqual(['Take.mp4 excluded']);
  });

  test('a share that becomes upload-only loses a file that its editor had not seen', async () => {
    await sendNamedFile(studio.admin, dailies, 'Take.mp4');
    await updateShare({
      folderId: null,
      uploadFolderId: parent.id,
      assetIds: [],
      removedAssetIds: [hero.id],
    });
    expect(await listShownPaths(guest)).toEqual([]);
  });

  test('a file from outside is refused', async () => {
    const { id } = await seedAsset(studio);
    await expect(updateShare({ addedAssetIds: [id] })).rejects.toThrow(
      'only what is in that folder',
    );
  });

  test.each(['folderId', 'uploadFolderId'])(
    "another project's %s is refused",
    async name => {
      const { project } = await createStudio(server);
      await expect(
        updateShare({ [name]: project.rootFolderId }),
      ).rejects.toThrow('folder_not_found');
    },
  );
});
