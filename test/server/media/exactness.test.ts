import { beforeAll, describe, expect, test } from 'vitest';
import { holdEncodes, runHeldEncodes } from '../../support/heldEncodes';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { listSegments, uploadForGuest } from '../../support/streamSteps';
import { getStoredPath } from './inspection';
import {
  createTimedClip,
  measureSoundError,
  readFrames,
  saveSegments,
} from '../../support/timedClips';

const MAX_SOUND_ERROR = 0.03;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
beforeAll(async () => {
  await holdEncodes(server);
});

// Each picture lasts 31 s, which is long enough for two pieces.
const CLIPS = [
  [
    '23.976 fps',
    {
      rate: '24000/1001',
      frameCount: 743,
      // This sound crosses the join of the pieces.
      seconds: 23.5,
      soundSegmentIndexes: [9, 10],
    },
  ],
  [
    '25 fps, a late picture and 44.1 kHz',
    {
      rate: '25',
      frameCount: 765,
      pictureDelaySeconds: 0.4,
      audioArguments: '-c:a pcm_s16le -ar 44100',
      tags: 'ffmpeg',
    },
  ],
  [
    '29.97 fps in open groups of pictures',
    {
      rate: '30000/1001',
      frameCount: 929,
      outputArguments: '-x264-params open-gop=1:keyint=100:scenecut=0',
    },
  ],
  ['59.94 fps', { rate: '60000/1001', frameCount: 1858 }],
  [
    'a variable rate',
    {
      rate: '30',
      frameCount: 620,
      timingFilter: 'setpts=N+floor(N/4)*2',
    },
  ],
];

for (const [
  description,
  { tags = [], soundSegmentIndexes = [0, 1], ...options },
] of CLIPS) {
  describe(`a clip with ${description}`, { tags }, () => {
    let sourceFrames;
    let streamed;
    let streamUrl;
    let finished;

    beforeAll(async () => {
      const path = await createTimedClip({ seconds: 4.5, ...options });
      // The first frame shows from time 0.
      sourceFrames = (await readFrames(path)).with(0, { number: 0, timeMs: 0 });
      const upload = await uploadForGuest(studio, path);
      ({ asset: streamed, streamUrl } = upload);
      await runHeldEncodes(server);
      finished = await upload.guest.get(`/assets/${streamed.id}`);
    });

    const saveTrack = (trackName, indexes) =>
      saveSegments(
        server.storageDirectory,
        streamUrl,
        trackName,
        indexes.map(index => ({ fileName: `${trackName}-${index}.m4s` })),
      );
    const getRenditionPath = () =>
      getStoredPath(server, finished.renditions[0].key);

    test('each segment of the stream has the frames of its place in the playlist', async () => {
      const segments = await listSegments(streamUrl, '360p');
      const indexes = [0, 1, segments.length - 2, segments.length - 1];
      const isInSegments = ({ timeMs }) =>
        indexes.includes(segments.findIndex(({ endMs }) => timeMs + 2 < endMs));
      expect(await readFrames(await saveTrack('360p', indexes))).toEqual(
        sourceFrames.filter(isInSegments),
      );
    });

    test("the stream's sound is in sync, with no click between segments", async () => {
      expect(
        await measureSoundError(await saveTrack('audio', soundSegmentIndexes)),
      ).toBeLessThan(MAX_SOUND_ERROR);
    });

    test('the rendition is joined from pieces', async () => {
      const [mediaId] = finished.thumbKey.split('/');
      expect(await server.services.storage.listKeys(mediaId)).toContainEqual(
        expect.stringContaining('part1-360p.mp4'),
      );
    });

    test('the rendition has every frame at its time', async () => {
      expect(await readFrames(getRenditionPath())).toEqual(sourceFrames);
    });

    test("the rendition's sound is in sync, with no click", async () => {
      expect(await measureSoundError(getRenditionPath())).toBeLessThan(
        MAX_SOUND_ERROR,
      );
    });

    test('the frame timing is the same before and after the renditions', () => {
      expect(streamed.frameTiming.frameCount).toBe(sourceFrames.length);
      expect(finished.frameTiming).toEqual(streamed.frameTiming);
    });
  });
}
