import { beforeAll, expect, test } from 'vitest';
import { formatSrt } from '../../support/captions';
import { generateMedia } from '../../support/mediaFixtures';
import { getMediaPath } from '../../support/mediaPaths';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedVisitor } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

const SRT_BASE64 = Buffer.from(formatSrt([[200, 600, 'Grüße']])).toString(
  'base64',
);

test.each([
  ['Captioned.mp4', '-c:s mov_text'],
  ['Late.mkv', '-c:s srt -output_ts_offset 10'],
  ['Styled.mkv', '-c:s ass'],
])(
  'a visitor reads the text track of %s, on the timeline of its picture',
  async (name, options) => {
    const path = await generateMedia(
      name,
      `-f lavfi -i testsrc2=s=160x90:r=25:d=1 -f srt -i data:text/plain;base64,${SRT_BASE64}
     -c:v libx264 -preset ultrafast -metadata:s:s:0 language=deu ${options}`,
    );
    const asset = await ingestFile(studio, path);
    const visitor = await seedVisitor(studio, [asset]);
    const [{ language, cuesKey }] = asset.textTracks;
    const response = await fetch(server.url + getMediaPath(visitor, cuesKey));

    expect([language, await response.json()]).toEqual([
      'German',
      [{ startMs: 200, endMs: 600, text: 'Grüße' }],
    ]);
  },
);
