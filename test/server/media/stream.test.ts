import { sql } from 'drizzle-orm';
import { range, sumBy } from 'es-toolkit';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { MAX_REQUESTS_PER_VIEWER } from '../../../server/src/features/media/stream/awaitedJobs';
import { holdEncodes } from '../../support/heldEncodes';
import { createClip, generateMedia } from '../../support/mediaFixtures';
import { createNumberedClip } from '../../support/numberedClips';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  listSegments,
  readStreamFile,
  requestStreamFile,
  uploadForGuest,
  waitAsGuest,
} from '../../support/streamSteps';
import {
  createChirp,
  measureSoundError,
  readFrames,
  saveSegments,
} from '../../support/timedClips';

// It has no local paths, so FFmpeg reads it as it reads S3.
const storage = new MemoryStorage();
const server = setUpTestServer({
  environment: { WORKER: 'off' },
  services: { storage },
});
const studio = setUpStudio(server, beforeAll);

const uploadClip = async () =>
  uploadForGuest(studio, await createClip({ seconds: 20, rate: '5' }));

async function listStreamFiles({ thumbKey }) {
  const keys = await storage.listKeys(thumbKey.split('/')[0]);
  return keys
    .filter(key => key.includes('/stream-'))
    .map(key => key.split('/')[2])
    .sort();
}

async function listSegmentJobs(streamUrl) {
  const { rows } = await server.db.execute(sql`
    select split_part(key, '/', 2) as "fileName" from graphile_worker.jobs
    where key like ${`${streamUrl.split('/').at(-3)}:%.m4s`} order by key`);
  return rows.map(row => row.fileName);
}

function seedStreamFile(streamUrl, fileName) {
  const key = [...streamUrl.split('/').slice(-3, -1), fileName].join('/');
  storage.objects.set(key, Buffer.from('segment'));
}

async function saveLaterSegments(streamUrl, trackName) {
  const segments = (await listSegments(streamUrl, trackName)).slice(1, 3);
  return saveSegments(server.storageDirectory, streamUrl, trackName, segments);
}

describe('with a worker', () => {
  beforeAll(async () => {
    await holdEncodes(server);
  });

  test('a guest without downloads gets a stream, of which nothing is encoded yet', async () => {
    const { asset } = await uploadClip();
    expect(asset).toMatchObject({
      processing: true,
      progress: 0,
      renditions: [{ label: 'stream', width: 160, frameExact: true }],
    });
    expect(await listStreamFiles(asset)).toEqual([]);
  });

  test('the start of a long clip is encoded before anyone asks', async () => {
    const { asset } = await uploadForGuest(
      studio,
      await createNumberedClip({
        rate: '2',
        frameCount: 80,
        outputArguments: '-g 4',
      }),
    );
    await expect.poll(() => listStreamFiles(asset)).toContain('index.m3u8');
    expect(await listStreamFiles(asset)).toContain('360p-0.m4s');
  });

  test('the index names the picture and the sound', async () => {
    const { streamUrl } = await uploadClip();
    expect(
      String(await readStreamFile(streamUrl, 'index.m3u8')).match(/\w+\.m3u8/g),
    ).toEqual(['audio.m3u8', '360p.m3u8']);
  });

  test.each([
    { rate: '1/200', duration: '200 s', expected: ['360p', '720p'] },
    { rate: '1000', duration: '2 ms', expected: ['360p'] },
  ])(
    'a worker with $duration to encode a segment offers $expected',
    async ({ rate, expected }) => {
      const { streamUrl } = await uploadForGuest(
        studio,
        await createNumberedClip({
          rate,
          frameCount: 2,
          size: '854x480',
          outputArguments: '-g 1',
        }),
      );
      expect(
        String(await readStreamFile(streamUrl, 'index.m3u8')).match(/^\d+p/gm),
      ).toEqual(expected);
    },
  );

  test('a request for a header encodes no segment', async () => {
    const { asset, streamUrl } = await uploadClip();
    await readStreamFile(streamUrl, '360p-init.mp4');
    expect(await listStreamFiles(asset)).toEqual(['360p-init.mp4']);
  });

  test("a header that is encoded alone equals a segment's", async () => {
    const [first, second] = await Promise.all([uploadClip(), uploadClip()]);
    await readStreamFile(second.streamUrl, '360p-9.m4s');
    expect(await readStreamFile(first.streamUrl, '360p-init.mp4')).toEqual(
      await readStreamFile(second.streamUrl, '360p-init.mp4'),
    );
  });

  test('a running encode stops when its viewer leaves', async () => {
    const { asset, streamUrl } = await uploadClip();
    const originalKey = `${asset.thumbKey.split('/')[0]}/original`;
    const readObject = storage.readObject.bind(storage);
    // FFmpeg waits for its input until it is killed.
    const readSpy = vi
      .spyOn(storage, 'readObject')
      .mockImplementation((key, byteRange) =>
        key === originalKey
          ? new Promise(() => {})
          : readObject(key, byteRange),
      );
    onTestFinished(() => readSpy.mockRestore());
    // A viewer who leaves after 5 s counts as a player's timeout.
    const nowSpy = vi.spyOn(performance, 'now').mockReturnValue(0);
    onTestFinished(() => nowSpy.mockRestore());
    const controller = new AbortController();
    requestStreamFile(streamUrl, '360p-9.m4s', controller).catch(() => {});
    await expect
      .poll(() => readSpy.mock.calls.map(([key]) => key))
      .toContain(originalKey);

    controller.abort();
    const jobs = sql`select from graphile_worker.jobs where task_identifier = 'encode_stream_file'`;
    await expect
      .poll(async () => (await server.db.execute(jobs)).rowCount)
      .toBe(0);
    readSpy.mockRestore();
    expect((await requestStreamFile(streamUrl, '360p-9.m4s')).status).toBe(200);
  });

  test('viewers share one encode of a segment, and the next one follows', async () => {
    const { asset, streamUrl } = await uploadClip();
    const writeSpy = vi.spyOn(storage, 'writeObject');
    onTestFinished(() => writeSpy.mockRestore());
    await Promise.all(
      range(20).map(() => readStreamFile(streamUrl, '360p-4.m4s')),
    );
    await expect
      .poll(() => listStreamFiles(asset))
      .toEqual(['360p-4.m4s', '360p-5.m4s', '360p-init.mp4']);
    expect(writeSpy).toHaveBeenCalledTimes(3);
  });

  test('a file that the stream does not have is not found', async () => {
    const { streamUrl } = await uploadClip();
    for (const fileName of ['360p-10.m4s', '360p-01.m4s', '1080p.m3u8']) {
      expect((await requestStreamFile(streamUrl, fileName)).status).toBe(404);
    }
  });

  test('sound that ends before the picture is padded', async () => {
    const { streamUrl } = await uploadForGuest(
      studio,
      await createNumberedClip({ frameCount: 150, audioSeconds: 1 }),
    );
    expect((await requestStreamFile(streamUrl, 'audio-2.m4s')).status).toBe(
      200,
    );
  });

  test.each(['wav', 'flac', 'mp3'])(
    'a sound in %s streams in sync',
    async extension => {
      const path = await generateMedia(`Mix.${extension}`, [
        ...['-i', await createChirp(7), '-b:a', '320k'],
      ]);
      const { streamUrl } = await uploadForGuest(studio, path);
      expect(
        await measureSoundError(await saveLaterSegments(streamUrl, 'audio')),
      ).toBeLessThan(0.03);
    },
  );

  test.each([
    ['Master.mov', '-c:v prores'],
    ['Master.mxf', '-c:v mpeg2video -g 25 -bf 2 -q:v 2'],
    ['Camera.ts', '-g 50 -sc_threshold 0'],
    ['Capture.mkv', '-g 50 -sc_threshold 0'],
    [
      'Recording.mp4',
      '-g 50 -sc_threshold 0 -movflags frag_keyframe+empty_moov',
    ],
    ['Old.avi', '-c:v mpeg4 -bf 2 -q:v 2'],
  ])(
    '%s streams with each frame at its time',
    async (name, outputArguments) => {
      const { streamUrl } = await uploadForGuest(
        studio,
        await createNumberedClip({ name, frameCount: 150, outputArguments }),
      );
      expect(
        await readFrames(await saveLaterSegments(streamUrl, '360p')),
      ).toEqual(
        range(50, 150).map(number => ({ number, timeMs: 40 * number })),
      );
    },
  );

  test('inspection and a segment read a small part of the original', async () => {
    const path = await generateMedia(
      'Raw.mov',
      '-f lavfi -i color=white:s=160x90:r=2:d=2000 -c:v rawvideo -pix_fmt uyvy422',
    );
    const readSpy = vi.spyOn(storage, 'readObject');
    onTestFinished(() => readSpy.mockRestore());
    const { asset, streamUrl } = await uploadForGuest(studio, path);
    await readStreamFile(streamUrl, '360p-999.m4s');
    expect(
      sumBy(readSpy.mock.calls, ([, { start, end }]) => end - start + 1),
    ).toBeLessThan(asset.sizeBytes);
  });

  test('a storage fault is answered with 503, and the stream outlives it', async () => {
    const { streamUrl } = await uploadClip();
    const readSpy = vi
      .spyOn(storage, 'readObject')
      .mockRejectedValue(new Error('storage is down'));
    const { status } = await requestStreamFile(streamUrl, '360p-9.m4s');
    readSpy.mockRestore();
    expect(status).toBe(503);
    expect((await requestStreamFile(streamUrl, '360p-9.m4s')).status).toBe(200);
  });
});

describe('with no free worker', () => {
  let asset;
  let streamUrl;
  beforeAll(async () => {
    await holdEncodes(server);
    ({ asset, streamUrl } = await uploadClip());
    await server.restartWorker([]);
  });

  const countQueuedSegments = async () =>
    (await listSegmentJobs(streamUrl)).length;

  /** Leaves as many requests waiting as one viewer may. */
  async function startScrub() {
    const controller = new AbortController();
    onTestFinished(() => controller.abort());
    for (const index of range(MAX_REQUESTS_PER_VIEWER)) {
      requestStreamFile(streamUrl, `360p-${index}.m4s`, controller).catch(
        () => {},
      );
    }
    await expect.poll(countQueuedSegments).toBe(MAX_REQUESTS_PER_VIEWER);
    return controller;
  }

  test('a guest whose share is revoked during the wait gets no segment', async () => {
    const visit = await waitAsGuest(studio, asset.id);
    const response = requestStreamFile(visit.streamUrl, 'audio-1.m4s');
    await expect.poll(countQueuedSegments).toBe(1);
    await studio.admin.post(`/shares/${visit.share.id}/revoke`);
    seedStreamFile(streamUrl, 'audio-1.m4s');
    await server.db.execute(sql`
      select graphile_worker.remove_job(key) from graphile_worker.jobs where key like '%/audio-1.m4s'`);
    expect((await response).status).toBe(404);
  });

  test('abandoned requests leave no job', async () => {
    (await startScrub()).abort();
    await expect.poll(countQueuedSegments).toBe(0);
  });

  test("a request past the viewer's limit is refused, and queues nothing", async () => {
    await startScrub();
    expect((await requestStreamFile(streamUrl, '360p-9.m4s')).status).toBe(503);
    expect(await countQueuedSegments()).toBe(MAX_REQUESTS_PER_VIEWER);
  });
});

describe('the lookahead', () => {
  let uploads;
  beforeAll(async () => {
    await holdEncodes(server);
    uploads = await Promise.all(range(3).map(uploadClip));
    await server.restartWorker([]);
  });

  function readSeededSegment(streamUrl, fileName) {
    seedStreamFile(streamUrl, fileName);
    return readStreamFile(streamUrl, fileName);
  }

  test('is cancelled by a seek', async () => {
    const { streamUrl } = uploads[0];
    await readSeededSegment(streamUrl, '360p-1.m4s');
    await readSeededSegment(streamUrl, '360p-6.m4s');
    expect(await listSegmentJobs(streamUrl)).toEqual(['360p-7.m4s']);
  });

  test('stays for another viewer at the same position', async () => {
    const { asset, streamUrl } = uploads[1];
    const otherVisit = await waitAsGuest(studio, asset.id);
    await readSeededSegment(streamUrl, '360p-1.m4s');
    await readSeededSegment(otherVisit.streamUrl, '360p-1.m4s');
    await readSeededSegment(streamUrl, '360p-6.m4s');
    expect(await listSegmentJobs(streamUrl)).toEqual([
      '360p-2.m4s',
      '360p-7.m4s',
    ]);
  });

  test("leaves out a video's sound", async () => {
    const { streamUrl } = uploads[2];
    await readSeededSegment(streamUrl, 'audio-1.m4s');
    expect(await listSegmentJobs(streamUrl)).toEqual([]);
  });
});
