import { readFile } from 'node:fs/promises';
import { intersection } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { WATERMARK_RETENTION_DAYS } from '../../../domain/limits';
import { BUSY_HOLD_MS } from '../../../server/src/features/media/watermark/admission';
import { deleteMarkedCopies } from '../../../server/src/features/media/watermark/markedCopies';
import { JOBS } from '../../../server/src/features/registry';
import { decodeMedia, generateMedia } from '../../support/mediaFixtures';
import { MAX_REVOCATION_DELAY_MS } from '../../support/mediaPaths';
import { VARIABLE_RATE } from '../../support/numberedClips';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  listSegments,
  readStreamFile,
  requestStreamFile,
} from '../../support/streamSteps';
import {
  createTimedClip,
  measureSoundError,
  readFrames,
  saveSegments,
} from '../../support/timedClips';
import { ingestFile } from '../../support/uploadSteps';
import {
  FLAT_SIZE,
  listMarkedPixels,
  openMarkedVisit,
  seedStoredAsset,
} from '../../support/watermarkSteps';

const MAX_SOUND_ERROR = 0.04;

// It has no local paths, so FFmpeg reads it as it reads S3.
const storage = new MemoryStorage();
const server = setUpTestServer({ services: { storage } });
const studio = setUpStudio(server, beforeAll);

async function getStreamUrl(asset: { id: string }, guestName?: string) {
  const guest = await openMarkedVisit(studio, [asset], guestName);
  return (await guest.get(`/assets/${asset.id}`)).renditions[0].url;
}

describe.each([
  [
    'a variable rate and a late picture',
    { ...VARIABLE_RATE, seconds: 4, frameCount: 100, pictureDelaySeconds: 0.4 },
  ],
  [
    'a fragmented rendition',
    {
      seconds: 5,
      rate: '3000/1001',
      frameCount: 365,
      outputArguments: '-g 400 -sc_threshold 0',
    },
  ],
])('a clip with %s', (_description, options) => {
  let path: string;
  let streamUrl: string;

  beforeAll(async () => {
    path = await createTimedClip(options);
    streamUrl = await getStreamUrl(await ingestFile(studio, path));
  });

  const saveTrack = (trackName, segments) =>
    saveSegments(server.storageDirectory, streamUrl, trackName, segments);

  test('each marked segment has the frames of its place in the playlist', async () => {
    const all = await listSegments(streamUrl, '360p');
    const segments = all.filter((_segment, index) =>
      [0, 29, all.length - 1].includes(index),
    );
    // The first frame shows from time 0.
    const expected = (await readFrames(path))
      .with(0, { number: 0, timeMs: 0 })
      .filter(({ timeMs }) =>
        segments.some(
          ({ startMs, endMs }) => timeMs + 2 > startMs && timeMs + 2 < endMs,
        ),
      );
    expect(await readFrames(await saveTrack('360p', segments))).toEqual(
      expected,
    );
  });

  test('the sound is in sync', async () => {
    const segments = (await listSegments(streamUrl, 'audio')).slice(1, 2);
    expect(
      await measureSoundError(await saveTrack('audio', segments)),
    ).toBeLessThan(MAX_SOUND_ERROR);
  });
});

describe('a flat clip', () => {
  let asset;

  beforeAll(async () => {
    const path = await generateMedia(
      'Flat.mp4',
      '-f lavfi -i color=gray:s=320x180:r=1:d=5 -pix_fmt yuv420p',
    );
    asset = await seedStoredAsset(studio, 'Flat.mp4', await readFile(path));
  });

  test('the mark has moved after 3 s', async () => {
    const streamUrl = await getStreamUrl(asset);
    const path = await saveSegments(
      server.storageDirectory,
      streamUrl,
      '360p',
      await listSegments(streamUrl, '360p'),
    );
    const [first, , , fourth] = listMarkedPixels(
      await decodeMedia(
        path,
        '-fps_mode passthrough -pix_fmt gray -f rawvideo',
      ),
      FLAT_SIZE.width * FLAT_SIZE.height,
    );
    expect(intersection(first, fourth).length).toBeLessThan(
      Math.min(first.length, fourth.length) / 4,
    );
  });

  test('a stream that the sweep has deleted is made again', async () => {
    const streamUrl = await getStreamUrl(asset);
    const playlist = await readStreamFile(streamUrl, '360p.m3u8');
    const laterMs =
      Date.now() + (WATERMARK_RETENTION_DAYS + 1) * 24 * 3_600_000;
    await deleteMarkedCopies({
      ...server.services,
      clock: { now: () => new Date(laterMs) },
    });
    expect(
      [...storage.objects.keys()].filter(key => key.endsWith('plan.json')),
    ).toEqual([]);
    server.clock.offsetMs = MAX_REVOCATION_DELAY_MS;
    expect(await readStreamFile(streamUrl, '360p.m3u8')).toEqual(playlist);
  });

  describe('while the workers are behind', () => {
    let streamUrls: string[];
    let statuses: number[];
    const readStatus = async (url: string, fileName = 'index.m3u8') =>
      (await requestStreamFile(url, fileName)).status;

    beforeAll(async () => {
      await readStreamFile(await getStreamUrl(asset), '360p-0.m4s');
      await readStreamFile(await getStreamUrl(asset), '360p-1.m4s');
      await server.restartWorker(JOBS.filter(job => job.pool !== 'watermark'));
      streamUrls = await Promise.all(
        ['Ana', 'Bo', 'Cy', 'Di'].map(name => getStreamUrl(asset, name)),
      );
      statuses = await Promise.all(streamUrls.map(url => readStatus(url)));
    });

    test('the later viewers of a crowd are told to wait', () => {
      expect(statuses.toSorted()).toEqual([200, 200, 503, 503]);
    });

    test('a waiting viewer gets no segment', async () => {
      expect(
        await readStatus(streamUrls[statuses.indexOf(503)], '360p-1.m4s'),
      ).toBe(503);
    });

    test('an admitted viewer keeps their place', async () => {
      server.clock.offsetMs = 60_000;
      expect(await readStatus(streamUrls[statuses.indexOf(200)])).toBe(200);
    });

    test('a waiting viewer is admitted once the workers have caught up', async () => {
      await server.restartWorker();
      await expect
        .poll(() => {
          server.clock.offsetMs += BUSY_HOLD_MS;
          return readStatus(streamUrls[statuses.indexOf(503)]);
        })
        .toBe(200);
    });
  });
});
