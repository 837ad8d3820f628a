import { CACHE_DIRECTORY } from '../support/blobUtilModule';
import { launchFileServices } from './launchFileServices';

describe('the photo library', () => {
  test('asks for any number of unconverted photos and videos', async () => {
    const { pickVideo, native } = launchFileServices();
    await pickVideo();
    expect(
      native.ImagePicker.launchImageLibrary.mock.calls[0][0],
    ).toMatchObject({
      mediaType: 'mixed',
      selectionLimit: 0,
      assetRepresentationMode: 'current',
      quality: 1,
      includeExtra: false,
    });
  });

  test('a name with URL characters is kept, and the file moves to a relative ASCII path', async () => {
    const { pickVideo, disk } = launchFileServices();
    const file = await pickVideo('frames', 'a b#1%.mov');
    expect(file).toMatchObject({
      name: 'a b#1%.mov',
      sizeBytes: 6,
      id: expect.stringMatching(/^temporary\/[\w-]+\.mov$/),
    });
    expect([...disk.keys()]).toEqual([expect.stringContaining(file.id)]);
  });

  test.each([
    [
      '3F2504E0-4F89-11D3-9A0C-0305E82C3301.jpg',
      'image/jpg',
      /^Photo \d{4}-[\d -.]+\.jpg$/,
    ],
    [
      'rn_image_picker_lib_temp_3f2504e0-4f89-11d3-9a0c-0305e82c3301.mp4',
      'video/mp4',
      /^Video \d{4}-[\d -.]+\.mp4$/,
    ],
    ['1000000033.jpg', 'image/jpeg', /^Photo /],
    ['IMG_2071.HEIC', 'image/heic', /^IMG_2071\.HEIC$/],
  ])('%s gets a readable name', async (fileName, type, expectedName) => {
    const { files, disk, replyFromLibrary } = launchFileServices();
    disk.set('/tmp/picked', Buffer.from('pixels'));
    replyFromLibrary({
      assets: [{ uri: 'file:///tmp/picked', fileName, type }],
    });
    expect((await files.pickFiles('library', {})).files[0].name).toMatch(
      expectedName,
    );
  });

  test('a file held only in iCloud is reported, and the rest of the selection is kept', async () => {
    const { files, disk, replyFromLibrary } = launchFileServices();
    disk.set('/tmp/B.mov', Buffer.from('frames'));
    replyFromLibrary({
      // The patched iOS picker leaves the entry of a failed item empty.
      assets: [{}, { uri: 'file:///tmp/B.mov', fileName: 'B.mov' }],
    });
    expect(await files.pickFiles('library', {})).toMatchObject({
      files: [{ name: 'B.mov' }],
      problem: 'unreadable',
    });
  });

  test.each([
    [{ didCancel: true }, undefined],
    [{ errorCode: 'permission' }, 'libraryDenied'],
    [
      { errorCode: 'others', errorMessage: 'Unsupported file type' },
      'unreadable',
    ],
  ])('the response %j gives the problem %s', async (response, problem) => {
    const { files, replyFromLibrary } = launchFileServices();
    replyFromLibrary(response);
    expect(await files.pickFiles('library', {})).toEqual({
      files: [],
      problem,
    });
  });
});

describe('the camera', () => {
  test.each([
    ['blocked', 'cameraDenied'],
    ['unavailable', 'cameraUnavailable'],
  ])(
    'on iOS, the status %s gives %s and opens no viewfinder',
    async (status, problem) => {
      const { files, native } = launchFileServices();
      native.RNPermissions.request.mockResolvedValue(status);
      expect(await files.pickFiles('photoCamera', {})).toEqual({
        files: [],
        problem,
      });
      expect(native.ImagePicker.launchCamera).not.toHaveBeenCalled();
    },
  );

  test('on Android, a video needs no permission and is marked as the only copy', async () => {
    const { files, native, disk } = launchFileServices({ os: 'android' });
    disk.set('/cache/shot.mp4', Buffer.from('frames'));
    native.ImagePicker.launchCamera.mockImplementation(
      ({ mediaType }, callback) =>
        callback({
          assets: [
            {
              uri: 'file:///cache/shot.mp4',
              fileName: 'shot.mp4',
              type: `${mediaType}/mp4`,
            },
          ],
        }),
    );
    expect((await files.pickFiles('videoCamera', {})).files).toMatchObject([
      { mime: 'video/mp4', isOnlyCopy: true },
    ]);
    expect(native.RNPermissions.request).not.toHaveBeenCalled();
  });
});

describe('Files', () => {
  const createDocument = uri => ({
    uri,
    name: 'Brief.pdf',
    type: 'application/pdf',
    size: 1,
    error: null,
  });

  test('two documents of one name stay two files', async () => {
    const { files, native, disk } = launchFileServices({ os: 'android' });
    native.RNDocumentPicker.pick.mockResolvedValue(
      ['content://a', 'content://bb'].map(createDocument),
    );
    native.RNDocumentPicker.keepLocalCopy.mockImplementation(
      async ({ files: [{ uri, fileName }] }) => {
        const path = `${CACHE_DIRECTORY}/copy ${uri.length}/${fileName}`;
        disk.set(path, Buffer.from(uri));
        return [
          {
            status: 'success',
            sourceUri: uri,
            localUri: encodeURI(`file://${path}`),
          },
        ];
      },
    );
    expect((await files.pickFiles('documents', {})).files).toMatchObject([
      { name: 'Brief.pdf', sizeBytes: 11 },
      { name: 'Brief.pdf', sizeBytes: 12 },
    ]);
    expect(disk.size).toBe(2);
  });

  test('a failed copy, which resolves, is reported', async () => {
    const { files, native } = launchFileServices();
    native.RNDocumentPicker.pick.mockResolvedValue([
      createDocument('content://a'),
    ]);
    native.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      {
        status: 'error',
        sourceUri: 'content://a',
        copyError: 'No space left on device',
      },
    ]);
    expect(await files.pickFiles('documents', {})).toEqual({
      files: [],
      problem: 'unreadable',
    });
  });

  test('cancelling, which rejects with a plain object, is no problem', async () => {
    const { files, native } = launchFileServices();
    native.RNDocumentPicker.pick.mockRejectedValue({
      code: 'OPERATION_CANCELED',
    });
    expect(await files.pickFiles('documents', {})).toEqual({ files: [] });
  });
});

test('the next launch deletes abandoned files and keeps retained ones', async () => {
  const firstLaunch = launchFileServices();
  const abandoned = await firstLaunch.pickVideo();
  const retained = await firstLaunch.files.retainFile(
    await firstLaunch.pickVideo(),
  );

  const { files } = launchFileServices({ disk: firstLaunch.disk });
  await files.mediaStore.listMedia('account');
  expect(await files.hasFile(abandoned)).toBe(false);
  expect(await files.hasFile(retained)).toBe(true);
});

test('retaining a picked file again, at the next launch, finds the retained file', async () => {
  const firstLaunch = launchFileServices();
  const picked = await firstLaunch.pickVideo();
  const retained = await firstLaunch.files.retainFile(picked);

  const { files } = launchFileServices({ disk: firstLaunch.disk });
  expect(await files.retainFile(picked)).toEqual(retained);
  expect(await files.retainFile(retained)).toEqual(retained);
});
