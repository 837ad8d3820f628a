import { createHash } from 'node:crypto';
import { CACHE_DIRECTORY } from '../support/blobUtilModule';
import { launchFileServices } from './launchFileServices';

const REMOTE_FILE = {
  url: 'https://review.example.com/downloads/1',
  fileName: 'Cut #2.mov',
  sizeBytes: 6,
  mime: 'video/quicktime',
};
const computeDigest = text => createHash('sha256').update(text).digest('hex');

function createRequest(signal = new AbortController().signal) {
  return {
    url: 'https://review.example.com/uploads/1/chunks/0',
    headers: {},
    onProgress: jest.fn(),
    signal,
  };
}

function replyToDownload(
  { blobUtil, disk, emitEvent },
  { status = 200, body = 'frames', contentLength = body.length } = {},
) {
  blobUtil.fetchBlob.mockImplementation(
    ({ path }, taskId, _method, _url, _headers, _body, callback) =>
      setImmediate(() => {
        disk.set(path, Buffer.from(body));
        emitEvent('ReactNativeBlobUtilState', {
          taskId,
          status,
          headers: { 'content-length': String(contentLength) },
        });
        emitEvent('ReactNativeBlobUtilProgress', {
          taskId,
          written: body.length,
          total: contentLength,
        });
        callback(null, 'path', path);
      }),
  );
}

async function launchWithDownload(options?, remoteFile = REMOTE_FILE) {
  const phone = launchFileServices(options);
  replyToDownload(phone);
  return {
    ...phone,
    file: await phone.files.downloadFile(remoteFile, createRequest()),
  };
}

describe('chunks', () => {
  test('a slice has the digest of exactly its range', async () => {
    const { files, pickVideo } = launchFileServices();
    const slice = await files.sliceFile(await pickVideo('0123456789'), 4, 3);
    expect(await files.hashFile(slice)).toBe(computeDigest('456'));
  });

  test('a slice that a full disk cut short is refused and deleted', async () => {
    const { files, pickVideo, blobUtil, disk } = launchFileServices();
    blobUtil.slice.mockImplementation(async (_source, target) =>
      disk.set(target, Buffer.from('01')),
    );
    await expect(
      files.sliceFile(await pickVideo('0123456789'), 0, 8),
    ).rejects.toThrow('expected 8');
    expect(disk.size).toBe(1);
  });

  test('hashing a text leaves no file', async () => {
    const { files, disk } = launchFileServices();
    expect(await files.hashText('digests')).toBe(computeDigest('digests'));
    expect(disk.size).toBe(0);
  });
});

describe('sending', () => {
  test('progress and an error status both reach the caller', async () => {
    const { files, pickVideo, blobUtil, emitEvent } = launchFileServices();
    blobUtil.fetchBlob.mockImplementation(
      (_options, taskId, _method, _url, _headers, _body, callback) =>
        setImmediate(() => {
          emitEvent(
            'ReactNativeBlobUtilProgress-upload',
            JSON.stringify({ taskId, written: '4', total: '6' }),
          );
          emitEvent(
            'ReactNativeBlobUtilState',
            JSON.stringify({ taskId, status: 507 }),
          );
          callback(null, 'utf8', '{"code":"storage_full"}');
        }),
    );
    const request = createRequest();
    expect(await files.sendFile(await pickVideo(), request)).toEqual({
      status: 507,
      body: '{"code":"storage_full"}',
    });
    expect(request.onProgress.mock.calls).toEqual([[4]]);
  });

  test.each([
    ['a network error', ['The network connection was lost.']],
    ['a reply without a status', [null, 'utf8', '{}']],
  ])('%s rejects', async (_name, callbackArguments) => {
    const { files, pickVideo, blobUtil } = launchFileServices();
    blobUtil.fetchBlob.mockImplementation((...parameters) =>
      setImmediate(parameters.at(-1), ...callbackArguments),
    );
    await expect(
      files.sendFile(await pickVideo(), createRequest()),
    ).rejects.toThrow(/connection|status/);
  });

  test('a missing file is never sent as an empty body', async () => {
    const { files, pickVideo, blobUtil } = launchFileServices();
    const file = await pickVideo();
    await files.releaseFile(file);
    await expect(files.sendFile(file, createRequest())).rejects.toThrow(
      'does not exist',
    );
    expect(blobUtil.fetchBlob).not.toHaveBeenCalled();
  });

  test('an abort cancels the native request', async () => {
    const { files, pickVideo, blobUtil } = launchFileServices();
    const controller = new AbortController();
    blobUtil.fetchBlob.mockImplementation(() =>
      setImmediate(() => controller.abort()),
    );
    await expect(
      files.sendFile(await pickVideo(), createRequest(controller.signal)),
    ).rejects.toThrow('canceled');
    expect(blobUtil.cancelRequest).toHaveBeenCalledTimes(1);
  });
});

describe('downloading', () => {
  test("progress carries the reply's length, which a ZIP's link lacks", async () => {
    const phone = launchFileServices();
    replyToDownload(phone);
    const request = createRequest();
    await phone.files.downloadFile(
      { ...REMOTE_FILE, sizeBytes: null },
      request,
    );
    expect(request.onProgress).toHaveBeenCalledWith(6, 6);
  });

  test.each([
    ['refused', { status: 404, body: '{"code":"not_found"}' }],
    ['incomplete', { body: 'fra', contentLength: 6 }],
  ])('a download that is %s leaves no file', async (reason, reply) => {
    const phone = launchFileServices();
    replyToDownload(phone, reply);
    await expect(
      phone.files.downloadFile(REMOTE_FILE, createRequest()),
    ).rejects.toMatchObject({ reason });
    expect(phone.disk.size).toBe(0);
  });

  test('a file larger than the free space is refused before it starts', async () => {
    const { files, blobUtil } = launchFileServices({ os: 'android' });
    blobUtil.df.mockImplementation(callback =>
      callback(null, { internal_free: '5', internal_total: '64' }),
    );
    await expect(
      files.downloadFile(REMOTE_FILE, createRequest()),
    ).rejects.toMatchObject({ reason: 'deviceFull' });
    expect(blobUtil.fetchBlob).not.toHaveBeenCalled();
  });
});

describe('exporting', () => {
  test('the share sheet gets an encoded URL of the named file in the cache, and may be dismissed', async () => {
    const { files, file, native, disk } = await launchWithDownload();
    native.RNShare.open.mockResolvedValue({ success: false, message: '' });
    await files.shareFile(file);
    await files.releaseFile(file);
    const [path] = disk.keys();
    expect(path).toMatch(new RegExp(`^${CACHE_DIRECTORY}/.+/Cut #2.mov$`));
    expect(native.RNShare.open.mock.calls[0][0].urls[0]).toBe(
      `file://${path.replace(' #', '%20%23')}`,
    );
  });

  test('a name of 120 three-byte characters is shortened to what a disk takes', async () => {
    const { files, file, disk } = await launchWithDownload(
      {},
      { ...REMOTE_FILE, fileName: `${'山'.repeat(116)}.mov` },
    );
    await files.shareFile(file);
    expect([...disk.keys()][0].split('/').at(-1)).toBe(
      `${'山'.repeat(83)}.mov`,
    );
  });

  test('Android saves to the Downloads collection', async () => {
    const { files, file, blobUtil, disk } = await launchWithDownload({
      os: 'android',
    });
    await files.saveFile(file);
    expect(blobUtil.copyToMediaStore).toHaveBeenCalledWith(
      { name: 'Cut #2.mov', parentFolder: '', mimeType: 'video/quicktime' },
      'Download',
      [...disk.keys()][0],
    );
  });

  test.each([{ os: 'ios' }, { os: 'android', version: 28 }])(
    '%j offers only the share sheet',
    options => {
      expect(launchFileServices(options).files.saveFile).toBeUndefined();
    },
  );
});

test('kept media is listed after a restart, under a URI that needs no escaping, for its account only', async () => {
  const [scope, key] = [
    'https%3A%2F%2Freview.example.com/user-1',
    'media-1/thumb_320.webp',
  ];
  const firstLaunch = await launchWithDownload();
  const stored = await firstLaunch.files.mediaStore.storeMedia(
    scope,
    key,
    firstLaunch.file,
  );
  expect(stored).toEqual({
    key,
    sizeBytes: 6,
    uri: expect.stringMatching(/^file:\/\/[\w/-]+\.webp$/),
  });

  const { mediaStore } = launchFileServices({ disk: firstLaunch.disk }).files;
  expect(await mediaStore.listMedia(scope)).toEqual([stored]);
  expect(await mediaStore.listMedia(scope.replace('user-1', 'user-2'))).toEqual(
    [],
  );
  await mediaStore.deleteMedia(scope, stored);
  expect(firstLaunch.disk.size).toBe(0);
});

test('kept media keeps a key that has a directory', async () => {
  const key = 'media-1/previews-1/360p.mp4';
  const { files, file } = await launchWithDownload();
  await files.mediaStore.storeMedia('account', key, file);
  expect(await files.mediaStore.listMedia('account')).toMatchObject([{ key }]);
});
