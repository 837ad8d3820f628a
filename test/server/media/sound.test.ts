import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { waitForProcessing } from '../../../dev/uploadFile';
import {
  checkFidelity,
  measureAmplitude,
} from '../../media/values/soundChecks';
import { holdEncodes } from '../../support/heldEncodes';
import {
  buildToneArguments,
  createSurroundMaster,
} from '../../support/masters';
import { decodeMedia, generateMedia } from '../../support/mediaFixtures';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { uploadForGuest } from '../../support/streamSteps';
import { ingestFile } from '../../support/uploadSteps';

const TONES = range(500, 2000, 200);
const MIN_AMPLITUDE = 0.015;
const CHANNEL_MASK_OFFSET = 40;
const FOLD_DOWN = [
  [500, 900, 1300],
  [700, 900, 1500],
];

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

/** The tones on the left and on the right of the first rendition. */
async function listTones({ renditions: [{ url }] }) {
  const bytes = await decodeMedia(url, '-vn -t 0.5 -f f32le');
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  return [0, 1].map(side => {
    const channel = samples.filter((_sample, index) => index % 2 === side);
    return TONES.filter(
      tone => measureAmplitude(channel, tone) > MIN_AMPLITUDE,
    );
  });
}

/** The asset as a guest gets it while it streams, and once it is encoded. */
async function ingestInSteps(path: Promise<string>) {
  const releaseEncodes = await holdEncodes(server);
  const { guest, asset } = await uploadForGuest(studio, await path);
  await releaseEncodes();
  return [asset, await waitForProcessing(guest, asset.id)];
}

describe(
  'a master with 5.1 and Lt/Rt on mono tracks',
  { tags: 'ffmpeg' },
  () => {
    let streamed;
    let finished;
    beforeAll(async () => {
      [streamed, finished] = await ingestInSteps(createSurroundMaster());
    });

    test('plays its stereo mix', async () => {
      expect(await listTones(streamed)).toEqual([[1700], [1900]]);
      expect(await listTones(finished)).toEqual([[1700], [1900]]);
    });

    test('offers the 5.1 with its centre on both sides', async () => {
      expect(await listTones(streamed.programmes[1])).toEqual(FOLD_DOWN);
      expect(await listTones(finished.programmes[1])).toEqual(FOLD_DOWN);
    });

    test('has the levels of its own channels, not of the fold-down', () => {
      // By BS.1770: three fronts and two surrounds at +1.5 dB, K-weighted, without the LFE.
      expect(finished.programmes[1]).toMatchObject({
        layout: '5.1',
        loudnessLufs: expect.closeTo(-17.9, 0.4),
        truePeakDb: expect.closeTo(-23, 0.4),
      });
    });

    test('names its tracks', () => {
      expect(finished.soundTracks.map(({ layout }) => layout).join(' ')).toBe(
        'L R C LFE Ls Rs Lt Rt',
      );
    });
  },
);

describe('an MXF with sound only on tracks 7 and 8', () => {
  let streamed;
  let finished;
  beforeAll(async () => {
    const tracks = [0, 0, 0, 0, 0, 0, 1700, 1900].map(tone => ({
      tones: [tone],
    }));
    [streamed, finished] = await ingestInSteps(
      generateMedia('late.mxf', buildToneArguments(tracks)),
    );
  });

  test('streams a mix of all tracks', async () => {
    expect((await listTones(streamed))[0]).toEqual([1700, 1900]);
  });

  test('is encoded as that pair', async () => {
    expect(await listTones(finished)).toEqual([[1700], [1900]]);
  });

  test('offers no silent programme', () => {
    expect(finished.programmes).toMatchObject([{ channelNumbers: [7, 8] }]);
  });
});

describe('a poly WAV', () => {
  let asset;
  beforeAll(async () => {
    const inputs = buildToneArguments([{ tones: [500, 700, 900] }], {
      picture: '',
    });
    const bytes = await readFile(await generateMedia('poly.wav', inputs));
    bytes.writeUInt32LE(0, CHANNEL_MASK_OFFSET);
    asset = await ingestFile(studio, bytes);
  });

  test('plays every microphone', async () => {
    expect(await listTones(asset)).toEqual([
      [500, 900],
      [700, 900],
    ]);
  });

  test('offers its last microphone alone', async () => {
    expect(await listTones(asset.programmes.at(-1))).toEqual([[900], [900]]);
  });
});

test(
  'a broadcast that is encoded in pieces keeps its second language',
  { tags: 'ffmpeg' },
  async () => {
    const asset = await ingestFile(
      studio,
      await generateMedia(
        'dubbed.ts',
        `-f lavfi -i color=gray:s=64x36:r=2:d=31 -f lavfi -i sine=500:d=1 -f lavfi -i sine=700:d=1
       -map 0 -map 1 -map 2 -c:v libx264 -g 1 -pix_fmt yuv420p -c:a ac3 -metadata:s:a:0 language=eng -metadata:s:a:1 language=ger`,
      ),
    );
    expect(asset.programmes[1]).toMatchObject({
      language: 'German',
      truePeakDb: expect.closeTo(-18, -0.3),
    });
    expect(await listTones(asset.programmes[1])).toEqual([[700], [700]]);
  },
);

test('the true peak includes what lies between samples', async () => {
  // A quarter of the sample rate, at 45°: every sample is 3 dB below the crest.
  const path = await generateMedia(
    'crest.wav',
    '-f lavfi -i aevalsrc=0.5*sin(PI*n/2+PI/4)*sin(PI*t):s=48000:d=1',
  );
  expect((await ingestFile(studio, path)).programmes[0].truePeakDb).toBe(-6);
});

test(
  'loud sustained sound is not distorted in any rendition',
  { tags: 'ffmpeg' },
  async () => {
    const originalPath = await generateMedia(
      'loud.mov',
      `-f lavfi -i color=gray:s=400x400:r=1:d=1 -f lavfi -i aevalsrc=0.85*sin(2*PI*1000*t):c=stereo:s=48000:d=1
     -c:v mjpeg -c:a pcm_s16le`,
    );
    const asset = await ingestFile(studio, originalPath);
    expect(await checkFidelity({ asset, originalPath })).toEqual([
      expect.objectContaining({ passed: true }),
      expect.objectContaining({ passed: true }),
    ]);
  },
);
