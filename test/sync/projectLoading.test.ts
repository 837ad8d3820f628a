import { beforeEach, describe, expect, test } from 'vitest';
import { searchCachedItems } from '../../src/features/search/searchCachedItems';
import { isCurrent, isSettled } from '../../src/sync/loadProgress';
import { selectProjectState } from '../../src/sync/selectors';
import { buildFolderQuery } from '../support/folderQuery';
import { buildTakes, createFolder, seedFolder } from '../support/seedFolder';
import { setUpTestServer } from '../support/setUpTestServer';
import { createStudio, seedAsset } from '../support/studio';
import { queueFieldEdit, startTestDevice } from './support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;
let projectId;
let device;

beforeEach(async () => {
  studio = await createStudio(server);
  projectId = studio.project.id;
  device = await startTestDevice(studio.member);
});

const getProject = () => selectProjectState(device.getState(), projectId);

test('a first load completes the open folder before it fetches other assets', async () => {
  await seedFolder(studio, buildTakes(200));
  const folder = await createFolder(studio, 'Selects');
  await seedFolder(studio, buildTakes(160), folder.id);
  // A page of this size holds less than the project.
  device.api.http.interceptors.request.use(config => ({
    ...config,
    params: { ...config.params, limit: 300 },
  }));
  const steps = [];
  device.sync.store.subscribe((next, previous) => {
    if (next.projects !== previous.projects) {
      steps.push([
        getProject().assets.size,
        isCurrent(getProject(), folder.id),
        isCurrent(getProject()),
      ]);
    }
  });
  device.sync.prioritizeFolder(projectId, buildFolderQuery(folder.id));
  await device.sync.pullProject(projectId);
  expect(steps.slice(0, 4)).toEqual([
    [150, false, false],
    [160, true, false],
    [360, true, false],
    [360, true, true],
  ]);
});

describe('closing unused projects', () => {
  let asset;
  beforeEach(async () => {
    asset = await seedAsset(studio);
    await device.sync.pullProject(projectId);
    // No socket message may start a pull, during which a project is not closed.
    device.sync.stop();
    await device.sync.refreshAll();
    device.network.isOffline = true;
  });

  test('an unused project leaves memory, and is no longer pulled', async () => {
    device.sync.closeUnusedProjects();
    await device.sync.refreshAll();
    expect(device.getState().projects).toEqual({});
  });

  test('a retained project stays until it is released', () => {
    const releaseProject = device.sync.retainProjects(() => [projectId]);
    device.sync.closeUnusedProjects();
    expect(getProject().assets.size).toBe(1);
    releaseProject();
    device.sync.closeUnusedProjects();
    expect(getProject().assets.size).toBe(0);
  });

  test('a project with a queued edit stays', async () => {
    await queueFieldEdit(device, asset, { rating: 4 });
    device.sync.closeUnusedProjects();
    expect(getProject().assets.size).toBe(1);
  });

  test('a closed project opens offline, settled but not current', async () => {
    device.sync.closeUnusedProjects();
    await device.sync.pullProject(projectId);
    expect(getProject().assets.size).toBe(1);
    expect([isSettled(getProject()), isCurrent(getProject())]).toEqual([
      true,
      false,
    ]);
  });

  test('offline search finds the assets of a closed project', async () => {
    device.sync.closeUnusedProjects();
    await device.sync.loadCachedProjects();
    expect(
      searchCachedItems(device.getState(), { q: asset.name, type: 'asset' }),
    ).toMatchObject([{ id: asset.id }]);
  });
});
