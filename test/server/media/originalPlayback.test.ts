import { beforeAll, expect, test } from 'vitest';
import { decodeMedia, generateMedia } from '../../support/mediaFixtures';
import { runCommand } from '../../support/runCommand';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { ingestFile } from '../../support/uploadSteps';
import { getStoredPath } from './inspection';

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

async function ingestOriginal(fileName: string, args: string) {
  const asset = await ingestFile(studio, await generateMedia(fileName, args));
  const { key } = asset.renditions.find(({ label }) => label === 'original');
  return getStoredPath(server, key);
}

test(
  'an untagged original that players would guess differently is tagged as its renditions were read',
  { tags: 'ffmpeg' },
  async () => {
    const path = await ingestOriginal(
      'scope.mp4',
      `-f lavfi -i color=gray:s=1280x64:d=0.12 ${H264}`,
    );
    const tags = await runCommand('ffprobe', [
      ...['-v', 'error', '-of', 'csv=p=0', path, '-show_entries'],
      'stream=color_space,color_transfer,color_primaries',
    ]);
    expect(String(tags).trim()).toBe('bt709,bt709,bt709');
  },
);

test.each(['gap.mp4', 'gap.mkv'])(
  'the original of %s has silence where its sound had a gap',
  async fileName => {
    const path = await ingestOriginal(
      fileName,
      `-f lavfi -i color=gray:s=64x36:d=1.5 -f lavfi -i sine=r=48000:d=1 ${H264} -c:a aac
       -af asetpts=PTS+gte(T\\,0.5)*0.5/TB`,
    );
    // This counts samples and ignores their timestamps, as Chromium does.
    const samples = await decodeMedia(
      path,
      '-vn -af asetpts=N/SR/TB -ac 1 -ar 1000 -f u8',
    );
    expect(samples.length).toBeCloseTo(1500, -2.2);
  },
);
