import { sql } from 'drizzle-orm';
import { once, range, sumBy } from 'es-toolkit';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { createKeyToken } from '../../../server/src/features/media/keys';
import { MAX_REQUESTS_PER_VIEWER } from '../../../server/src/features/media/stream/awaitedJobs';
import { holdEncodes } from '../../support/heldEncodes';
import { createClip, generateMedia } from '../../support/mediaFixtures';
import { createNumberedClip } from '../../support/numberedClips';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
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

const uploadClip = once(async () =>
  uploadForGuest(studio, await createClip({ seconds: 20, rate: '1' })),
);

/** A stream of which nothing is encoded. Each has a new directory, so one inspection serves all. */
async function openNewStream() {
  const { asset } = await uploadClip();
  const [mediaId] = asset.thumbKey.split('/');
  const generation = createKeyToken();
  await server.db.execute(sql`
    with build as (update media_builds set generation = ${generation} where media_id = ${mediaId})
    update media set previews = regexp_replace(previews::text, 'stream-[^/]+', ${`stream-${generation}`})::jsonb
    where id = ${mediaId}`);
  return waitAsGuest(studio, asset.id);
}

const getStreamDirectory = streamUrl =>
  streamUrl.split('/').slice(-3, -1).join('/');

async function listStreamFiles(streamUrl) {
  const keys = await storage.listKeys(getStreamDirectory(streamUrl));
  return keys.map(key => key.split('/')[2]).sort();
}

async function listSegmentJobs(streamUrl, column = 'fileName') {
  const keyPrefix = getStreamDirectory(streamUrl).replace('/stream-', ':');
  const { rows } = await server.db.execute(sql`
    select id, split_part(key, '/', 2) as "fileName" from graphile_worker.jobs
    where key like ${`${keyPrefix}/%.m4s`} order by key`);
  return rows.map(row => row[column]);
}

function seedStreamFile(streamUrl, fileName) {
  const key = `${getStreamDirectory(streamUrl)}/${fileName}`;
  storage.objects.set(key, Buffer.from('segment'));
}

const saveLaterSegments = (streamUrl, trackName) =>
  saveSegments(
    server.storageDirectory,
    streamUrl,
    trackName,
    [1, 2].map(index => ({ fileName: `${trackName}-${index}.m4s` })),
  );

beforeAll(async () => {
  await holdEncodes(server);
});

describe('with a worker', () => {
  test('a guest without downloads gets a stream, of which nothing is encoded yet', async () => {
    const { asset, streamUrl } = await uploadClip();
    expect(asset).toMatchObject({
      processing: true,
      progress: 0,
      renditions: [{ label: 'stream', width: 160, frameExact: true }],
    });
    expect(await listStreamFiles(streamUrl)).toEqual([]);
  });

  test('the start of a long clip is encoded before anyone asks', async () => {
    const { streamUrl } = await uploadForGuest(
      studio,
      await createNumberedClip({
        rate: '2',
        frameCount: 80,
        outputArguments: '-g 4',
      }),
    );
    await expect.poll(() => listStreamFiles(streamUrl)).toContain('index.m3u8');
    expect(await listStreamFiles(streamUrl)).toContain('360p-0.m4s');
  });

  test('the index names the picture and the sound', async () => {
    const { streamUrl } = await openNewStream();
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
          size: '400x400',
          outputArguments: '-g 1',
        }),
      );
      expect(
        String(await readStreamFile(streamUrl, 'index.m3u8')).match(/^\d+p/gm),
      ).toEqual(expected);
    },
  );

  test('a request for a header encodes no segment', async () => {
    const { streamUrl } = await openNewStream();
    await readStreamFile(streamUrl, '360p-init.mp4');
    expect(await listStreamFiles(streamUrl)).toEqual(['360p-init.mp4']);
  });

  test("a header that is encoded alone equals a segment's", async () => {
    const first = await openNewStream();
    const header = await readStreamFile(first.streamUrl, '360p-init.mp4');
    const { streamUrl } = await openNewStream();
    await readStreamFile(streamUrl, '360p-9.m4s');
    expect(await readStreamFile(streamUrl, '360p-init.mp4')).toEqual(header);
  });

  test('a running encode stops when its viewer leaves', async () => {
    const { asset, streamUrl } = await openNewStream();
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
    const { streamUrl } = await openNewStream();
    const writeSpy = vi.spyOn(storage, 'writeObject');
    onTestFinished(() => writeSpy.mockRestore());
    await Promise.all(
      range(20).map(() => readStreamFile(streamUrl, '360p-4.m4s')),
    );
    await expect
      .poll(() => listStreamFiles(streamUrl))
      .toEqual(['360p-4.m4s', '360p-5.m4s', '360p-init.mp4']);
    expect(writeSpy).toHaveBeenCalledTimes(3);
  });

  test('a file that the stream does not have is not found', async () => {
    const { streamUrl } = await openNewStream();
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
    const { streamUrl } = await openNewStream();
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
    await uploadClip();
    await server.restartWorker([]);
  });
  beforeEach(async () => {
    ({ asset, streamUrl } = await openNewStream());
  });

  const countQueuedSegments = async () =>
    (await listSegmentJobs(streamUrl)).length;

  async function completeJob(fileName) {
    seedStreamFile(streamUrl, fileName);
    await server.db.execute(sql`
      select graphile_worker.remove_job(key) from graphile_worker.jobs where key like ${`%/${fileName}`}`);
  }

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
    await completeJob('audio-1.m4s');
    expect((await response).status).toBe(404);
  });

  test('abandoned requests leave no job', async () => {
    (await startScrub()).abort();
    await expect.poll(countQueuedSegments).toBe(0);
  });

  test('a request that is aborted and repeated gets its segment', async () => {
    (await startScrub()).abort();
    const response = requestStreamFile(streamUrl, '360p-5.m4s');
    await expect.poll(() => listSegmentJobs(streamUrl)).toEqual(['360p-5.m4s']);
    await completeJob('360p-5.m4s');
    expect((await response).status).toBe(200);
  });

  test("a request past the viewer's limit is refused, and queues nothing", async () => {
    await startScrub();
    expect((await requestStreamFile(streamUrl, '360p-9.m4s')).status).toBe(503);
    expect(await countQueuedSegments()).toBe(MAX_REQUESTS_PER_VIEWER);
  });

  describe('the lookahead', () => {
    function readSeededSegment(url, fileName) {
      seedStreamFile(url, fileName);
      return readStreamFile(url, fileName);
    }

    test('is cancelled by a seek', async () => {
      await readSeededSegment(streamUrl, '360p-1.m4s');
      await readSeededSegment(streamUrl, '360p-6.m4s');
      expect(await listSegmentJobs(streamUrl)).toEqual(['360p-7.m4s']);
    });

    test('is not queued anew by a repeated request', async () => {
      await readSeededSegment(streamUrl, '360p-1.m4s');
      const [jobId] = await listSegmentJobs(streamUrl, 'id');
      await readSeededSegment(streamUrl, '360p-1.m4s');
      expect(await listSegmentJobs(streamUrl, 'id')).toEqual([jobId]);
    });

    test('stays for another viewer at the same position', async () => {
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
      await readSeededSegment(streamUrl, 'audio-1.m4s');
      expect(await listSegmentJobs(streamUrl)).toEqual([]);
    });
  });
});
