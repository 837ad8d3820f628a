import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { applyPage } from '../../src/sync/applyPage';
import { ProjectCache } from '../../src/sync/cache/projectCache';
import { getProjectScope } from '../../src/sync/dependencies';
import { isLoaded } from '../../src/sync/loadProgress';
import { ProjectSync } from '../../src/sync/projectSync';
import { createSyncStore, EMPTY_PROJECT } from '../../src/sync/state';
import { RECORD_TYPES } from '../../domain/schemas/sync';
import { buildFolderQuery } from '../support/folderQuery';
import { createMemoryRecordStore } from '../support/memoryStores';

const PROJECT_ID = 'project';
const FOLDER_IDS = ['folder-01', 'folder-02', 'folder-81'];
const [LARGE_FOLDER_ID, SMALL_FOLDER_ID] = FOLDER_IDS;
const EMPTY_PAGE = {
  ...Object.fromEntries(RECORD_TYPES.map(type => [type, []])),
  revision: 1,
  hasMore: false,
  removed: [],
};
let records;
let cache;
let project;

function resetDevice() {
  records = createMemoryRecordStore();
  cache = new ProjectCache(records);
  project = EMPTY_PROJECT;
}
beforeEach(resetDevice);

function storePage(changes) {
  const before = project;
  const page = {
    ...EMPTY_PAGE,
    reset: !before.cursor,
    cursor: crypto.randomUUID(),
    ...changes,
  };
  project = applyPage(before, page);
  return cache.writePage(PROJECT_ID, { before, page, after: project });
}

const openReader = () => new ProjectCache(records).openReader(PROJECT_ID);
const readFirstBatch = async query => (await openReader()).readBatch(query);
const sortAssets = ({ assets }) => sortBy(assets.values(), ['id']);
const buildAssets = (folderId, count) =>
  range(count).map(index => ({
    id: `${folderId}/${index}`,
    folderId,
    rating: 0,
  }));

async function loadProject(whileLoading?) {
  const store = createSyncStore();
  const projectSync = new ProjectSync({ records, store });
  await Promise.all([
    projectSync.loadStoredProject(PROJECT_ID),
    whileLoading?.(projectSync),
  ]);
  return store.getState().projects[PROJECT_ID];
}

test('any edits, moves, removals and resets read back as they were applied', async () => {
  const idArbitrary = fc.nat(30).map(String);
  const assetArbitrary = fc.record({
    id: idArbitrary,
    folderId: fc.constantFrom(...FOLDER_IDS),
    rating: fc.nat(5),
  });
  const pageArbitrary = fc.record({
    reset: fc.nat(10).map(value => value === 0),
    assets: fc.uniqueArray(assetArbitrary, { selector: ({ id }) => id }),
    removedIds: fc.uniqueArray(idArbitrary, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(pageArbitrary), async pages => {
      resetDevice();
      await storePage({
        assets: FOLDER_IDS.flatMap(id => buildAssets(id, 10)),
      });
      for (const { removedIds, ...page } of pages) {
        const removed = removedIds
          .filter(id => page.assets.every(asset => asset.id !== id))
          .map(id => ({ type: 'assets', id }));
        await storePage({ ...page, removed });
      }
      const actual = await loadProject();
      expect(actual).toMatchObject({
        cursor: project.cursor,
        isComplete: true,
      });
      expect(sortAssets(actual)).toEqual(sortAssets(project));
    }),
  );
});

test('repeated edits do not grow the store', async () => {
  const assets = buildAssets(SMALL_FOLDER_ID, 4);
  await storePage({ assets });
  for (const rating of range(50)) {
    await storePage({ assets: [{ ...assets[0], rating }] });
  }
  expect(
    (await records.readScope(getProjectScope(PROJECT_ID))).length,
  ).toBeLessThan(5);
});

test('no folder of an interrupted first load counts as loaded', async () => {
  await storePage({
    hasMore: true,
    folders: [{ id: SMALL_FOLDER_ID, parentId: null }],
    assets: [
      ...buildAssets(LARGE_FOLDER_ID, 1500),
      ...buildAssets(SMALL_FOLDER_ID, 3),
    ],
  });
  const actual = await readFirstBatch(buildFolderQuery(SMALL_FOLDER_ID));
  expect(isLoaded(actual, SMALL_FOLDER_ID)).toBe(false);
});

describe('a project of more than one batch', () => {
  const largeAssets = buildAssets(LARGE_FOLDER_ID, 1500);
  const smallAssets = buildAssets(SMALL_FOLDER_ID, 3);
  const largeQuery = buildFolderQuery(LARGE_FOLDER_ID);
  const prefix = largeAssets.slice(-2);

  beforeEach(() =>
    storePage({
      folders: FOLDER_IDS.map(id => ({ id, parentId: null })),
      assets: [...largeAssets, ...smallAssets],
    }),
  );

  test('the first batch loads the open folder', async () => {
    const actual = await readFirstBatch(buildFolderQuery(SMALL_FOLDER_ID));
    expect(sortAssets(actual)).toEqual(smallAssets);
    expect([...actual.loadedFolderIds]).toEqual([SMALL_FOLDER_ID]);
    expect(actual.isComplete).toBe(false);
  });

  test('an edit writes its record and the header', async () => {
    const writeBatch = vi.spyOn(records, 'writeBatch');
    const assets = [{ ...largeAssets[0], rating: 5 }];
    await storePage({ assets });
    expect(writeBatch.mock.lastCall[1].put).toMatchObject([
      { value: JSON.stringify({ assets }) },
      { key: 'header' },
    ]);
  });

  test("a large folder's stored prefix precedes the rest of it", async () => {
    await cache.writeFolderPrefix(PROJECT_ID, largeQuery, prefix);
    const actual = await readFirstBatch(largeQuery);
    expect(actual.assets.listByParent(LARGE_FOLDER_ID)).toEqual(prefix);
    expect(isLoaded(actual, LARGE_FOLDER_ID)).toBe(false);
  });

  test('a prefix is not used for another sort', async () => {
    await cache.writeFolderPrefix(PROJECT_ID, largeQuery, prefix);
    const actual = await readFirstBatch({ ...largeQuery, sortDir: 'desc' });
    expect(actual.assets.listByParent(LARGE_FOLDER_ID)).toHaveLength(1500);
  });

  test('a prefix is not used after one of its assets is deleted', async () => {
    await cache.writeFolderPrefix(PROJECT_ID, largeQuery, prefix);
    await storePage({ removed: [{ type: 'assets', id: prefix[0].id }] });
    const actual = await readFirstBatch(largeQuery);
    expect(actual.assets.listByParent(LARGE_FOLDER_ID)).toHaveLength(1499);
  });

  describe('a prefix across folders', () => {
    const query = buildFolderQuery(SMALL_FOLDER_ID, {
      filter: { ...largeQuery.filter, includeSubfolders: true },
    });
    beforeEach(() => cache.writeFolderPrefix(PROJECT_ID, query, prefix));

    test('precedes the other assets', async () => {
      const actual = await readFirstBatch(query);
      expect(actual.assets.listByParent(LARGE_FOLDER_ID)).toEqual(prefix);
    });

    test.each([
      [
        'an asset is deleted',
        { removed: [{ type: 'assets', id: prefix[0].id }] },
      ],
      [
        'a folder moves',
        { folders: [{ id: LARGE_FOLDER_ID, parentId: SMALL_FOLDER_ID }] },
      ],
    ])('is not used after %s', async (_title, page) => {
      await storePage(page);
      expect((await readFirstBatch(query)).prefixLengths).toEqual({});
    });
  });

  test('a read fails if another tab replaces the logs meanwhile', async () => {
    const reader = await openReader();
    await reader.readBatch(buildFolderQuery(SMALL_FOLDER_ID));
    await storePage({ reset: true, assets: largeAssets });
    await expect(reader.readBatch()).rejects.toThrow('is missing');
  });

  test('a project that is forgotten during its read stays out of memory', async () => {
    expect(
      await loadProject(projectSync => projectSync.forgetProject(PROJECT_ID)),
    ).toBeUndefined();
  });
});
