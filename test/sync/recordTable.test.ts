import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RecordTable } from '../../src/sync/recordTable';
import { selectFolderAssets } from '../../src/sync/selectors';
import { createEmptyProject, createSyncStore } from '../../src/sync/state';
import { buildAsset } from '../support/browserRecords';

const FOLDER_IDS = ['folder-01', 'folder-81', 'folder-02'];
const idArbitrary = fc.constantFrom('01', '81', '02', 'ff', 'not-hex');
const changeArbitrary = fc.record({
  changed: fc.array(
    fc.record({
      id: idArbitrary,
      folderId: fc.constantFrom(...FOLDER_IDS),
      rating: fc.nat(5),
    }),
  ),
  removedIds: fc.array(idArbitrary, { maxLength: 2 }),
});

test('the index by parent matches a regrouping after any changes', () => {
  fc.assert(
    fc.property(fc.array(changeArbitrary), changes => {
      const expected = new Map();
      let table = new RecordTable('folderId');
      for (const { changed, removedIds } of changes) {
        table = table.withChanges(changed, removedIds);
        changed.forEach(item => expected.set(item.id, item));
        removedIds.forEach(id => expected.delete(id));
      }
      const expectedItems = sortBy([...expected.values()], ['id']);
      expect(sortBy(table.values(), ['id'])).toEqual(expectedItems);
      for (const folderId of FOLDER_IDS) {
        expect(sortBy(table.listByParent(folderId), ['id'])).toEqual(
          expectedItems.filter(item => item.folderId === folderId),
        );
      }
    }),
  );
});

test('an update leaves the previous table unchanged', () => {
  const item = { id: '01', folderId: 'cuts' };
  const table = new RecordTable('folderId').withChanges([item]);
  table.withChanges([{ id: '81', folderId: 'cuts' }], [item.id]);
  expect(table.values()).toEqual([item]);
  expect(table.listByParent('cuts')).toEqual([item]);
});

test("a queued edit keeps the identity of another folder's list", () => {
  const edited = buildAsset('Cut', { folderId: 'cuts' });
  const project = createEmptyProject();
  const assets = project.assets.withChanges([
    edited,
    buildAsset('Still', { folderId: 'stills' }),
  ]);
  const state = {
    ...createSyncStore().getState(),
    projects: { project: { ...project, assets, cursor: '1' } },
    queue: [
      {
        type: 'fields',
        projectId: 'project',
        targets: [{ assetId: edited.id, versionId: edited.versionId }],
        patch: { rating: 5 },
      },
    ],
  };
  expect(selectFolderAssets(state, 'project', 'cuts')).toMatchObject([
    { rating: 5 },
  ]);
  expect(selectFolderAssets(state, 'project', 'stills')).toBe(
    assets.listByParent('stills'),
  );
});
