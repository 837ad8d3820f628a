import { join } from 'node:path';
import { range, sumBy } from 'es-toolkit';
import {
  getBox,
  listBoxes,
  listTopLevelBoxes,
  listTracks,
  readFileRanges,
  readMovieBox,
  type ReadBytes,
} from './containers';
import {
  getTrackDelayMs,
  isFragmentedMovie,
  listTrackPackets,
  readTimescale,
} from './mp4Index';
import {
  LENGTH_TOLERANCE_MS,
  summarizePackets,
  type Packet,
  type PacketScan,
} from './packets';
import { PreviewError } from './previewErrors';
import type { ToolContext } from './runTool';

const HANDLERS = { video: 'vide', audio: 'soun' } as const;

// Each flag adds a 32-bit field to its box.
const TFHD_FLAGS = { sampleDescription: 0x2 };
const TRUN_FLAGS = { dataOffset: 0x1, firstSampleFlags: 0x4 };
const SAMPLE_FLAGS = {
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  offset: 0x800,
};

function hasFlag(box: Buffer, flag: number): boolean {
  // eslint-disable-next-line no-bitwise -- A box's flags are a bit field.
  return (box.readUInt32BE(0) & flag) !== 0;
}

function countOptionalBytes(
  box: Buffer,
  flags: Record<string, number>,
): number {
  return sumBy(Object.values(flags), flag => (hasFlag(box, flag) ? 4 : 0));
}

/** In ticks, from a `traf` box in which FFmpeg has written a default duration and no base offset. */
function listSampleDurations(fragment: Buffer): number[] {
  const header = getBox(fragment, 'tfhd');
  const defaultDuration = header.readUInt32BE(
    8 + countOptionalBytes(header, TFHD_FLAGS),
  );
  return listBoxes(fragment, ['trun']).flatMap(run => {
    const firstOffset = 8 + countOptionalBytes(run, TRUN_FLAGS);
    const sampleBytes = countOptionalBytes(run, SAMPLE_FLAGS);
    return range(run.readUInt32BE(4)).map(index =>
      hasFlag(run, SAMPLE_FLAGS.duration)
        ? run.readUInt32BE(firstOffset + index * sampleBytes)
        : defaultDuration,
    );
  });
}

/** For joined pieces, which have one track and no reordered frames. */
async function readFragmentPackets(
  readBytes: ReadBytes,
  track: Buffer,
): Promise<Packet[]> {
  const tickMs = 1000 / readTimescale(getBox(track, 'mdia/mdhd'));
  const boxes = await listTopLevelBoxes(readBytes);
  const packets: Packet[] = [];
  for (const { position, size } of boxes.filter(box => box.type === 'moof')) {
    const fragment = getBox(await readBytes(position, size), 'moof/traf');
    let time = Number(getBox(fragment, 'tfdt').readBigInt64BE(4));
    for (const duration of listSampleDurations(fragment)) {
      packets.push({
        timeMs: time * tickMs,
        decodeTimeMs: NaN,
        durationMs: duration * tickMs,
        isHidden: false,
        isKeyframe: false,
      });
      time += duration;
    }
  }
  return packets;
}

async function readOutputPackets(
  readBytes: ReadBytes,
  trackType: keyof typeof HANDLERS,
): Promise<Packet[]> {
  const movie = await readMovieBox(readBytes);
  const track = movie && listTracks(movie, HANDLERS[trackType])[0];
  if (!track) {
    return [];
  }
  return isFragmentedMovie(movie)
    ? readFragmentPackets(readBytes, track)
    : listTrackPackets(movie, track, {
        startMs: getTrackDelayMs(movie, track),
        maxCount: Infinity,
      });
}

/** Reads an output's index and checks its length, since FFmpeg exits with 0 after a read that ends early. */
export async function scanOutput(
  { scratchDirectory }: Pick<ToolContext, 'scratchDirectory'>,
  fileName: string,
  trackType: keyof typeof HANDLERS,
  expectedSpanMs: number,
): Promise<Pick<PacketScan, 'timesMs'>> {
  const packets = await readFileRanges(
    join(scratchDirectory, fileName),
    readBytes => readOutputPackets(readBytes, trackType),
  );
  const { timesMs, endMs } = summarizePackets({
    packets,
    hasReadErrors: false,
  });
  if (timesMs.length === 0 || endMs < expectedSpanMs - LENGTH_TOLERANCE_MS) {
    throw new PreviewError(
      'incomplete',
      `${fileName} ends at ${endMs} ms, expected ${expectedSpanMs} ms`,
    );
  }
  return { timesMs };
}
