import { expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { listEarlierMedia } from '../../../src/features/transfers/offline/earlierMedia';
import { indexMedia } from '../../../src/features/transfers/offline/keptAsset';
import { listRequiredMedia } from '../../../src/features/transfers/offline/requiredMedia';
import { selectSupersededUris } from '../../../src/features/transfers/offline/supersededUris';

function createDocument(generation) {
  return {
    ...EMPTY_PREVIEWS,
    kind: 'file',
    pageCount: 2,
    renditions: ['screen', 'zoom'].map(label => ({
      label,
      key: `media/pages-${generation}/${label}-1.jpg`,
      sizeBytes: 100,
    })),
  };
}

const listKeys = entries => entries.map(({ key }) => key);

test('every file of a rebuilt PDF resolves to its kept predecessor until it is downloaded', () => {
  const supersededKeys = listKeys(listRequiredMedia(createDocument('a')));
  const required = listRequiredMedia(createDocument('b'));
  const uris = selectSupersededUris({
    keptAssets: new Map([['asset', { required, supersededKeys }]]),
    media: indexMedia(supersededKeys.map(key => ({ key, uri: key }))),
  });
  expect(required.map(({ key }) => uris.get(key))).toEqual(supersededKeys);
});

test("an earlier version's pages are kept without their zoom images", () => {
  const keys = listKeys(
    listEarlierMedia({ olderVersions: [] }, [createDocument('a')]),
  );
  expect(keys).toContain('media/pages-a/screen-2.jpg');
  expect(keys).not.toContain('media/pages-a/zoom-2.jpg');
});
