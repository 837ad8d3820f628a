import { tmpdir } from 'node:os';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readFileRanges } from '../../../server/src/media/containers';
import { readFrameTimes } from '../../../server/src/media/frameIndex';
import { planMux } from '../../../server/src/media/plans/muxing';
import { probeFile } from '../../../server/src/media/probe';
import { createClip, generateMedia } from '../../support/mediaFixtures';
import { createNumberedClip } from '../../support/numberedClips';
import { runCommand } from '../../support/runCommand';

const TOOL_CONTEXT = {
  scratchDirectory: tmpdir(),
  timeoutMs: 60_000,
  niceness: 0,
  signal: new AbortController().signal,
};

async function probeTimesMs(path: string, options: string) {
  const csv = await runCommand('ffprobe', [
    ...`-v error -select_streams v -of csv=p=0 ${options}`.split(' '),
    path,
  ]);
  return String(csv)
    .match(/^[\d.]+/gm)
    .map(seconds => Math.round(1000 * Number(seconds)));
}

test.each([
  ['an edit list that starts between two frames', '-ss 1.01', '-t 2'],
  ['an empty edit', '-itsoffset 0.5', '-t 2'],
  ['negative composition offsets', '-t 2', '-movflags negative_cts_offsets'],
  ['no edit list', '-t 2', '-use_editlist 0'],
])(
  'the index of an MP4 with %s gives the times of its decoded frames',
  async (_description, inputOptions, outputOptions) => {
    const path = await generateMedia('Edited.mp4', [
      ...inputOptions.split(' '),
      ...['-i', await createClip({ seconds: 12 }), '-c', 'copy'],
      ...outputOptions.split(' '),
    ]);
    const source = await probeFile(TOOL_CONTEXT, path);
    const { timesMs } = await readFileRanges(path, readBytes =>
      readFrameTimes(TOOL_CONTEXT, { ...source, location: '' }, readBytes),
    );
    expect(timesMs.map(Math.round)).toEqual(
      await probeTimesMs(path, '-show_entries frame=pts_time'),
    );
  },
);

// Chromium demuxes with FFmpeg.
test('a fragmented rendition keeps its frames in order after a backward seek', async () => {
  const clipPath = await createNumberedClip({
    frameCount: 300,
    audioSeconds: 12,
    outputArguments: '-g 25 -bf 0 -sc_threshold 0',
  });
  const args = planMux([clipPath], '', {
    durationMs: 600_000,
    hasVideo: true,
  });
  const [, ...timesMs] = await probeTimesMs(
    await generateMedia('Fragmented.mp4', args.slice(0, -1)),
    '-show_entries packet=pts_time -read_intervals 11.5%+#1,5.5%+#100',
  );
  expect(timesMs).toEqual(range(5000, 9000, 40));
});
