import { expect, test } from 'vitest';
import { EMPTY_DRAFT } from '../../../src/features/comments/drafts/drafts';
import { findOtherDraftVersionId } from '../../../src/features/comments/drafts/otherDrafts';
import { createEmptyProject } from '../../../src/sync/state';

const DRAFTS = {
  drafted: { ...EMPTY_DRAFT, assetId: 'first', text: 'Softer' },
};

function createAsset(id, ...versionIds) {
  const [newest, ...olderVersions] = versionIds.map(versionId => ({
    versionId,
  }));
  return { id, folderId: 'folder', ...newest, olderVersions };
}

function findOfferedVersionId(asset, ...otherAssets) {
  return findOtherDraftVersionId(
    DRAFTS,
    { asset, version: asset },
    createEmptyProject().assets.withChanges([asset, ...otherAssets]),
  );
}

test('a stack offers the draft of a version that joined it', () => {
  expect(findOfferedVersionId(createAsset('stack', 'newest', 'drafted'))).toBe(
    'drafted',
  );
});

test('the draft of a version that was taken out stays with that version', () => {
  expect(
    findOfferedVersionId(
      createAsset('first', 'newest'),
      createAsset('second', 'drafted'),
    ),
  ).toBeUndefined();
});

test('the draft of a removed version is offered on its former asset', () => {
  expect(findOfferedVersionId(createAsset('first', 'newest'))).toBe('drafted');
});
