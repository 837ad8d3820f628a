import { launchFileServices } from './launchFileServices';

/** Picks "Day #1", which holds `paths`. One that ends in a slash is a directory. */
async function pickFolder(paths) {
  const { files, native, blobUtil, disk } = launchFileServices();
  for (const path of paths.map(
    relativePath => `/card/Day #1/${relativePath}`,
  )) {
    if (path.endsWith('/')) {
      await blobUtil.mkdir(path.slice(0, -1));
    } else {
      disk.set(path, Buffer.from('frames'));
    }
  }
  native.RNDocumentPicker.pickDirectory.mockResolvedValue({
    uri: 'file:///card/Day%20%231/',
  });
  return { ...(await files.pickFolder()), native, disk };
}

test('keeps the tree with its empty folders, and omits system files', async () => {
  const { folders } = await pickFolder([
    'Sound/',
    'A cam/',
    'A cam/C0001.mp4',
    'A cam/._C0001.mp4',
    '.DS_Store',
    'Thumbs.db',
    '.Trashes/',
  ]);
  expect(folders).toMatchObject([
    { path: ['Day #1'], files: [] },
    { path: ['Day #1', 'A cam'], files: [{ name: 'C0001.mp4', sizeBytes: 6 }] },
    { path: ['Day #1', 'Sound'], files: [] },
  ]);
});

test("leaves the user's files in place, and gives up its access", async () => {
  const { disk, native } = await pickFolder(['C0001.mp4']);
  expect(disk.has('/card/Day #1/C0001.mp4')).toBe(true);
  expect(native.RNDocumentPicker.releaseSecureAccess).toHaveBeenCalledWith([
    'file:///card/Day%20%231/',
  ]);
});

test('a file that is only in iCloud is reported, and the others are kept', async () => {
  expect(await pickFolder(['.C0001.mp4.icloud', 'C0002.mp4'])).toMatchObject({
    problem: 'unreadable',
    folders: [{ files: [{ name: 'C0002.mp4' }] }],
  });
});

test('Android offers no folder picker', () => {
  expect(
    launchFileServices({ os: 'android' }).files.pickFolder,
  ).toBeUndefined();
});
