import { range, sortBy } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { applyPage } from '../../src/sync/applyPage';
import { ProjectCache } from '../../src/sync/projectCache';
import { ProjectSync } from '../../src/sync/projectSync';
import { addRecentProject } from '../../src/sync/recentProjects';
import { createSyncStore, EMPTY_PROJECT } from '../../src/sync/state';
import { buildAsset } from '../support/browserRecords';
import { createMemoryRecordStore } from '../support/memoryStores';

const EMPTY_PAGE = {
  revision: 1,
  folders: [],
  assets: [],
  comments: [],
  decisions: [],
  removed: [],
};
let records;
let store;
let projectSync;

beforeEach(() => {
  records = createMemoryRecordStore();
  store = createSyncStore();
  projectSync = new ProjectSync({ records, store });
});

/** Stores one page for each of `changes`. Returns the project that they add up to. */
async function storePages(projectId, changes) {
  const cache = new ProjectCache(records);
  let project = EMPTY_PROJECT;
  for (const [index, change] of changes.entries()) {
    const page = {
      ...EMPTY_PAGE,
      ...change,
      reset: index === 0,
      cursor: String(index),
    };
    const before = project;
    project = applyPage(before, page);
    await cache.writePage(projectId, before, page, project);
  }
  return project;
}

test('large pages, edits and removals read back as they were applied', async () => {
  const assets = range(4000).map(index => buildAsset(`Take ${index}`));
  const [edited, deleted, restored] = assets;
  const expected = await storePages('project', [
    { assets: assets.slice(0, 2000) },
    { assets: assets.slice(2000) },
    {
      assets: [{ ...edited, rating: 5 }],
      removed: [deleted, restored].map(({ id }) => ({ type: 'assets', id })),
    },
    {},
    { assets: [restored] },
  ]);
  const actual = await new ProjectCache(records).readProject('project');
  expect(actual.cursor).toBe(expected.cursor);
  expect(sortBy(actual.assets.values(), ['id'])).toEqual(
    sortBy(expected.assets.values(), ['id']),
  );
});

test('the three projects opened last are preloaded', async () => {
  for (const projectId of ['a', 'b', 'c', 'a', 'd']) {
    await storePages(projectId, [{}]);
    await addRecentProject(records, projectId);
  }
  await projectSync.preloadRecentProjects();
  expect(Object.keys(store.getState().projects)).toEqual(['d', 'a', 'c']);
});

test('a project that is forgotten during its read stays out of memory', async () => {
  await storePages('project', [{ assets: [buildAsset('Take 1')] }]);
  await Promise.all([
    projectSync.loadStoredProject('project'),
    projectSync.forgetProject('project'),
  ]);
  expect(store.getState().projects).toEqual({});
});
