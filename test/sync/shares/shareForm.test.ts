import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DEFAULT_SHARE_SETTINGS } from '../../../domain/schemas/shares';
import { extendExpiry } from '../../../src/features/shares/expiry';
import { toDeadline, toDeadlineDate } from '../../../src/shared/deadlines';
import {
  buildFormValues,
  buildShareUpdate,
  createShareFormSchema,
  omitDeletedAssetIds,
} from '../../../src/features/shares/shareForm';
import { EMPTY_PROJECT } from '../../../src/sync/state';

const SHARE = {
  ...DEFAULT_SHARE_SETTINGS,
  title: 'Round 1',
  assetIds: [randomUUID()],
  hasPasscode: true,
};

function buildUpdate(changedValues, share = SHARE) {
  const values = { ...buildFormValues(share, []), ...changedValues };
  return buildShareUpdate(share, createShareFormSchema(share).parse(values));
}

test('an edit sends only what changed, and keeps the passcode', () => {
  expect(buildUpdate({ title: 'Round 2' })).toEqual({
    title: 'Round 2',
  });
});

test('turning the passcode off removes it', () => {
  expect(buildUpdate({ requiresPasscode: false }).passcode).toBeNull();
});

test('turning the passcode on needs one', () => {
  expect(() =>
    buildUpdate({ requiresPasscode: true }, { ...SHARE, hasPasscode: false }),
  ).toThrow('Enter the passcode.');
});

test('one submission reports every invalid field', () => {
  const { error } = createShareFormSchema(SHARE).safeParse({
    ...buildFormValues(SHARE, []),
    title: '',
    visibility: 'invite',
    invitees: 'lee.client.example',
    passcode: 'abc',
  });
  expect(error.issues.map(({ path }) => path[0]).sort()).toEqual([
    'invitees',
    'passcode',
    'title',
  ]);
});

test('addresses typed before switching to a public link are not invited', () => {
  expect(buildUpdate({ invitees: 'rae@client.example, lee' })).toEqual({});
});

test.each([
  ['2027-03-20', '2027-03-27'],
  ['2027-01-01', '2027-03-17'],
])('on March 10, 7 more days move %s to %s', (expiryDate, expectedDate) => {
  const expiresAt = extendExpiry(
    toDeadline(expiryDate),
    7,
    new Date(2027, 2, 10, 9),
  );
  expect(toDeadlineDate(expiresAt)).toBe(expectedDate);
});

test('a share with only hidden assets can have one removed', () => {
  const assetId = randomUUID();
  expect(
    buildUpdate({ removedHiddenIds: [assetId] }, { ...SHARE, assetIds: [] }),
  ).toEqual({ removedAssetIds: [assetId] });
});

test.each([
  [false, ['added']],
  [true, []],
])(
  'with isComplete %s, an added asset that is not in memory is saved as %j',
  (isComplete, expected) => {
    const project = { ...EMPTY_PROJECT, isComplete };
    expect(omitDeletedAssetIds(['added'], project, SHARE)).toEqual(expected);
  },
);

test('following a folder sends no change of assets', () => {
  const folderId = randomUUID();
  expect(buildUpdate({ content: 'folder', folderId })).toEqual({ folderId });
});

test('a link for sending only loses its assets', () => {
  const uploadFolderId = randomUUID();
  expect(buildUpdate({ content: 'none', uploadFolderId })).toEqual({
    uploadFolderId,
    assetIds: [],
    removedAssetIds: SHARE.assetIds,
  });
});

test('folders that the form hides are not saved', () => {
  expect(
    buildUpdate({ folderId: randomUUID(), uploadFolderId: randomUUID() }),
  ).toEqual({});
});

test.each([{ content: 'folder' }, { content: 'none' }, { allowUpload: true }])(
  '%j needs a folder',
  values => {
    expect(() => buildUpdate(values)).toThrow('Choose a folder.');
  },
);
