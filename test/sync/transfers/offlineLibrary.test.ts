import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { memoize, once } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { getPageKey, PAGE_FILE_LABELS } from '../../../domain/documentPages';
import { createPdf } from '../../support/documents';
import { projectMembers } from '../../../server/src/features/projects/tables';
import { selectKeepStatus } from '../../../src/features/transfers/offline/keepStatus';
import { selectSupersededUris } from '../../../src/features/transfers/offline/supersededUris';
import { DownloadError } from '../../../src/shared/device/files';
import { postComment } from '../../support/comments';
import { createCollection } from '../../support/createCollection';
import { createItemClient } from '../../support/itemSteps';
import {
  createClip,
  createSound,
  createStill,
} from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { addMember, createStudio } from '../../support/studio';
import { hangUntilAborted } from '../support/memoryFiles';
import { startTransferDevice, waitForState } from '../support/transferDevice';

const server = setUpTestServer();

const getStudio = once(() => createStudio(server));

// Each file is processed once; a test gets its own project with a copy.
const uploadSource = memoize(async (path: string) => {
  const { admin, project } = await getStudio();
  return waitForProcessing(
    admin,
    await uploadFile(admin, project.rootFolderId, path),
  );
});

async function startReviewer(path = createStill(), role = 'reviewer') {
  const { admin, workspace } = await getStudio();
  const source = await uploadSource(await path);
  const project = await admin.post('/projects', {
    workspaceId: workspace.id,
    name: randomUUID(),
  });
  await admin.post(`/projects/${source.projectId}/items/copy`, {
    items: [{ type: 'asset', id: source.id }],
    folderId: project.rootFolderId,
  });
  const app = await startTransferDevice(
    await addMember(server, project, role),
    project,
  );
  await app.sync.pullProject(project.id);
  const [asset] = app.getState().projects[project.id].assets.values();
  return { admin, project, app, asset };
}

const keepAsset = (app, asset) =>
  app.library.keepSources([{ ...asset, type: 'asset' }]);
const getStatus = (app, item) =>
  selectKeepStatus(app.library.state.getState(), item);

function waitForMedia(app, { renditions }) {
  return waitForState(app.library.state, ({ media }) =>
    media.has(renditions.at(-1).key),
  );
}

async function startWithKeptAsset(path?) {
  const context = await startReviewer(path);
  await keepAsset(context.app, context.asset);
  await waitForMedia(context.app, context.asset);
  return context;
}

const listStoredKeys = app => new Set(app.files.mediaBytesByKey.keys());
const listPictureKeys = ({ thumbnails, renditions }) =>
  [...thumbnails, ...renditions].map(({ key }) => key);

test('a kept video has its sharpest rendition, thumbnails and scrub sheet', async () => {
  const { app, asset } = await startWithKeptAsset(
    createClip({ width: 854, height: 480, seconds: 0.2 }),
  );
  expect(asset.renditions.map(({ label }) => label)).toEqual(['360p', '720p']);
  const storedKeys = [...listStoredKeys(app)];
  expect(storedKeys).toEqual(
    expect.arrayContaining([
      asset.renditions[1].key,
      asset.scrubSheet.key,
      ...asset.thumbnails.map(({ key }) => key),
    ]),
  );
  expect(storedKeys).not.toContain(asset.renditions[0].key);
});

test('a kept PDF has every file of every page', async () => {
  const { app, asset } = await startWithKeptAsset(createPdf(2));
  expect([...listStoredKeys(app)]).toEqual(
    expect.arrayContaining(
      PAGE_FILE_LABELS.map(label => getPageKey(asset, 2, label)),
    ),
  );
});

test('a kept sound has its rendition and waveform', async () => {
  const { app, asset } = await startWithKeptAsset(createSound());
  expect(listStoredKeys(app)).toEqual(
    new Set([...listPictureKeys(asset), asset.waveformKey]),
  );
});

test('kept media survives a restart without a connection', async () => {
  const { app, asset } = await startWithKeptAsset();
  app.network.isOffline = true;
  await app.restartApp();
  await app.sync.pullProject(asset.projectId);
  const { keptAssets, media } = app.library.state.getState();
  expect([...keptAssets.keys()]).toEqual([asset.id]);
  expect(new Set(media.keys())).toEqual(new Set(listPictureKeys(asset)));
});

test('kept media survives an upgrade that drops the cached records', async () => {
  const { app, asset } = await startWithKeptAsset();
  app.network.isOffline = true;
  await app.records.clearScopes(`${app.storageScope}/cache/`);
  await app.restartApp();
  await app.sync.pullProject(asset.projectId);
  expect(listStoredKeys(app)).toEqual(new Set(listPictureKeys(asset)));
});

test('a deleted asset is kept again once it is restored, also after a restart', async () => {
  const { app, asset, admin, project } = await startWithKeptAsset();
  const client = createItemClient({ admin, project });
  const { deletionIds } = await client.delete([asset]);
  await expect.poll(() => listStoredKeys(app)).toEqual(new Set());
  await app.restartApp();
  await client.restore(deletionIds);
  await expect
    .poll(() => listStoredKeys(app))
    .toEqual(new Set(listPictureKeys(asset)));
});

test('a new version replaces the kept one', async () => {
  const { app, asset, admin } = await startWithKeptAsset();
  await uploadFile(admin, asset.folderId, await createStill({ width: 320 }), {
    assetId: asset.id,
  });
  const newest = await waitForProcessing(admin, asset.id);
  await expect
    .poll(() => listStoredKeys(app))
    .toEqual(new Set(listPictureKeys(newest)));
});

describe('an earlier version of a kept asset', () => {
  async function startWithKeptRecut() {
    const { app, asset, admin } = await startReviewer(
      createClip({ width: 854, height: 480, seconds: 0.2 }),
    );
    await uploadFile(admin, asset.folderId, await createStill(), {
      assetId: asset.id,
    });
    const newest = await waitForProcessing(admin, asset.id);
    await app.sync.pullProject(asset.projectId);
    await keepAsset(app, newest);
    await waitForMedia(app, newest);
    const listStoredLabels = () =>
      asset.renditions
        .filter(({ key }) => listStoredKeys(app).has(key))
        .map(({ label }) => label);
    return { app, asset, admin, listStoredLabels };
  }

  test('without notes has only its scrub sheet', async () => {
    const { app, asset, listStoredLabels } = await startWithKeptRecut();
    expect(listStoredKeys(app)).toContain(asset.scrubSheet.key);
    expect(listStoredLabels()).toEqual([]);
  });

  test('with a note has its smallest rendition, also after a restart offline', async () => {
    const { app, asset, admin, listStoredLabels } = await startWithKeptRecut();
    await postComment(admin, asset, { versionId: asset.versionId });
    await waitForMedia(app, { renditions: asset.renditions.slice(0, 1) });
    app.network.isOffline = true;
    await app.restartApp();
    await app.sync.pullProject(asset.projectId);
    expect(listStoredLabels()).toEqual(['360p']);
  });
});

test('the kept version stays until the new one is complete', async () => {
  const { app, asset, admin } = await startWithKeptAsset();
  app.files.interceptDownload = hangUntilAborted;
  await uploadFile(admin, asset.folderId, await createStill({ width: 320 }), {
    assetId: asset.id,
  });
  await waitForState(app.library.state, ({ activeDownload }) => activeDownload);
  expect(listStoredKeys(app)).toEqual(new Set(listPictureKeys(asset)));
});

test('the kept version stays if the new one has no preview', async () => {
  const { app, asset, admin } = await startWithKeptAsset();
  await uploadFile(admin, asset.folderId, Buffer.from('%PDF-1.4'), {
    assetId: asset.id,
  });
  await waitForState(
    app.library.state,
    () => getStatus(app, asset) === 'failed',
  );
  expect(listStoredKeys(app)).toEqual(new Set(listPictureKeys(asset)));
});

test("a kept video's rendition and thumbnails stand in for rebuilt ones that are not downloaded", async () => {
  const { app, asset, admin, project } = await startWithKeptAsset(
    createClip({ seconds: 0.2, hasAudio: false }),
  );
  app.files.interceptDownload = hangUntilAborted;
  await admin.post(`/projects/${project.id}/preview-rebuilds`, {
    targets: [{ assetId: asset.id }],
  });
  const rebuilt = await waitForProcessing(admin, asset.id);
  await waitForState(app.library.state, ({ activeDownload }) => activeDownload);
  const state = app.library.state.getState();
  expect(Object.fromEntries(selectSupersededUris(state))).toEqual({
    [rebuilt.thumbKey]: state.media.get(asset.thumbKey).uri,
    [rebuilt.renditions[0].key]: state.media.get(asset.renditions[0].key).uri,
  });
});

test("a kept version's media does not stand in for a new version's", async () => {
  const { app, asset, admin } = await startWithKeptAsset();
  app.files.interceptDownload = hangUntilAborted;
  await uploadFile(admin, asset.folderId, await createStill({ width: 320 }), {
    assetId: asset.id,
  });
  await waitForState(app.library.state, ({ activeDownload }) => activeDownload);
  expect(selectSupersededUris(app.library.state.getState()).size).toBe(0);
});

test('an asset counts as kept only once its media is stored', async () => {
  const { app, asset } = await startReviewer();
  await keepAsset(app, asset);
  expect(getStatus(app, asset)).toBe('downloading');
  await waitForMedia(app, asset);
  expect(getStatus(app, asset)).toBe('kept');
});

describe('a kept folder', () => {
  /** The asset is moved into a subfolder that is created after the folder was kept. */
  async function startWithKeptFolder(interceptDownload = null) {
    const { app, asset, admin, project } = await startReviewer();
    app.files.interceptDownload = interceptDownload;
    const createFolder = parentId =>
      admin.post('/folders', { parentId, name: randomUUID() });
    const moveItem = async (type, { id }, folderId) => {
      await admin.post(`/projects/${project.id}/items/move`, {
        items: [{ type, id }],
        folderId,
      });
      await app.sync.pullProject(project.id);
    };
    const folder = await createFolder(project.rootFolderId);
    await app.sync.pullProject(project.id);
    await app.library.keepSources([{ ...folder, type: 'folder' }]);
    const subfolder = await createFolder(folder.id);
    await moveItem('asset', asset, subfolder.id);
    return { app, asset, folder, subfolder, moveItem };
  }

  test('downloads what arrives in a new subfolder', async () => {
    const { app, asset, folder } = await startWithKeptFolder();
    await waitForMedia(app, asset);
    expect(getStatus(app, folder)).toBe('kept');
  });

  test('drops the media of a subfolder that is moved out', async () => {
    const { app, asset, folder, subfolder, moveItem } =
      await startWithKeptFolder();
    await waitForMedia(app, asset);
    await moveItem('folder', subfolder, folder.parentId);
    await expect.poll(() => listStoredKeys(app).size).toBe(0);
  });

  test('has failed while one of its downloads has', async () => {
    const { app, asset, folder } = await startWithKeptFolder(() =>
      Promise.reject(new DownloadError('deviceFull')),
    );
    await waitForState(app.library.state, ({ errors }) => errors[asset.id]);
    expect(getStatus(app, folder)).toBe('failed');
  });

  test('leaves an asset that is also kept by itself when it is released', async () => {
    const { app, asset, folder } = await startWithKeptFolder();
    await waitForMedia(app, asset);
    await keepAsset(app, asset);
    await app.library.releaseSources([folder.id]);
    expect(getStatus(app, asset)).toBe('kept');
  });
});

describe('a kept collection', () => {
  /** The asset starts to match, through a comment, after the collection was kept. */
  async function startWithKeptCollection() {
    const scene = await startReviewer(createStill(), 'member');
    const { app, asset, admin, project } = scene;
    const pullProject = () => app.sync.pullProject(project.id);
    const collection = await createCollection(scene, {
      filter: { hasOpenComments: true },
    });
    await pullProject();
    await app.library.keepSources([{ ...collection, type: 'collection' }]);
    await admin.post(`/assets/${asset.id}/comments`, {
      id: randomUUID(),
      text: 'Too dark',
    });
    await pullProject();
    await waitForMedia(app, asset);
    return { ...scene, collection, pullProject };
  }

  test('downloads an asset that comes to match', async () => {
    const { app, collection } = await startWithKeptCollection();
    expect(getStatus(app, collection)).toBe('kept');
  });

  test("drops an asset that a teammate's new filter excludes", async () => {
    const { app, admin, collection, pullProject } =
      await startWithKeptCollection();
    await admin.patch(`/collections/${collection.id}`, {
      filter: { minRating: 5 },
    });
    await pullProject();
    await expect.poll(() => listStoredKeys(app).size).toBe(0);
  });
});

test('a download waits while the server speaks another protocol', async () => {
  const { app, asset } = await startReviewer();
  const failedIds = [];
  app.library.state.subscribe(({ errors }) =>
    failedIds.push(...Object.keys(errors)),
  );
  app.api.http.interceptors.response.use(response =>
    response.config.url === '/health'
      ? { ...response, data: { ...response.data, protocol: 99 } }
      : response,
  );
  await new Promise<void>(resolve => {
    app.files.interceptDownload = () => {
      resolve();
      throw new DownloadError('refused');
    };
    keepAsset(app, asset);
  });
  await waitForState(
    app.library.state,
    ({ activeDownload }) => !activeDownload,
  );
  expect(failedIds).toEqual([]);
});

test('deleting the asset drops its media', async () => {
  const { app, asset, admin, project } = await startWithKeptAsset();
  await admin.post(`/projects/${project.id}/items/delete`, {
    items: [{ type: 'asset', id: asset.id }],
  });
  await expect.poll(() => listStoredKeys(app).size).toBe(0);
  expect(app.library.state.getState().keptAssets.size).toBe(0);
});

test('access lost while the app was closed drops the media at the next start', async () => {
  const { app, project } = await startWithKeptAsset();
  await server.db
    .delete(projectMembers)
    .where(eq(projectMembers.projectId, project.id));
  await app.restartApp();
  await expect.poll(() => listStoredKeys(app).size).toBe(0);
});

test('media that a kept copy shares stays when the source is released', async () => {
  const { app, asset, admin, project } = await startWithKeptAsset();
  const folder = await admin.post('/folders', {
    parentId: project.rootFolderId,
    name: 'Selects',
  });
  await admin.post(`/projects/${project.id}/items/copy`, {
    items: [{ type: 'asset', id: asset.id }],
    folderId: folder.id,
  });
  await app.sync.pullProject(project.id);
  await app.library.keepSources([{ ...folder, type: 'folder' }]);
  await app.library.releaseSources([asset.id]);
  expect(listStoredKeys(app)).toEqual(new Set(listPictureKeys(asset)));
});

test('a download cut by an outage is no failure, and finishes when the connection returns', async () => {
  const { app, asset } = await startReviewer();
  app.network.isOffline = true;
  await keepAsset(app, asset);
  await waitForState(app.api.connectivity, ({ isOnline }) => !isOnline);
  await waitForState(
    app.library.state,
    ({ activeDownload }) => !activeDownload,
  );
  expect(app.library.state.getState().errors).toEqual({});

  app.network.isOffline = false;
  await app.sync.refreshAll();
  await waitForMedia(app, asset);
});

test('a full device is reported, and Retry finishes the download', async () => {
  const { app, asset } = await startReviewer();
  app.files.interceptDownload = () =>
    Promise.reject(new DownloadError('deviceFull'));
  await keepAsset(app, asset);
  expect(
    await waitForState(app.library.state, ({ errors }) => errors[asset.id]),
  ).toMatch(/enough space/);

  app.files.interceptDownload = null;
  app.library.retryDownloads();
  await waitForMedia(app, asset);
});

test('a wipe in the middle of a download leaves no media', async () => {
  const { app, asset } = await startReviewer();
  app.files.interceptDownload = request =>
    listStoredKeys(app).size > 0 && hangUntilAborted(request);
  await keepAsset(app, asset);
  await expect.poll(() => listStoredKeys(app).size).toBe(1);
  await app.library.wipeMedia();
  expect(listStoredKeys(app).size).toBe(0);
});
