import { range } from 'es-toolkit';
import { ignoreShortBox, readMovieBox, type ReadBytes } from './containers';
import { isRemoteLocation } from './ffmpeg';
import { isFragmentedMovie, listIndexedPackets } from './mp4Index';
import { hasMxfIndex } from './mxfPartitions';
import {
  MAX_INDEXED_PACKETS,
  readPackets,
  summarizePackets,
  type PacketList,
  type PacketScan,
} from './packets';
import type { ToolContext } from './runTool';
import type { VideoSource } from './source';

// Enough to include a reordered frame.
const MXF_SAMPLE_PACKET_COUNT = 4;

type PacketReader = (
  context: ToolContext,
  source: VideoSource,
  readBytes: ReadBytes,
) => Promise<PacketList>;

async function scanWholeFile(
  context: ToolContext,
  { location }: VideoSource,
  { canSeek }: { canSeek: boolean },
): Promise<PacketList> {
  const list = await readPackets(context, location, 'video');
  for (const packet of list.packets) {
    packet.isKeyframe &&= canSeek;
  }
  return list;
}

const readMp4Packets: PacketReader = async (context, source, readBytes) => {
  const pendingMovie = readMovieBox(readBytes);
  const packets = await pendingMovie
    .then(movie => movie && listIndexedPackets(movie, source.video))
    .catch(ignoreShortBox);
  if (packets) {
    return { packets, hasReadErrors: false };
  }
  // FFmpeg visits every fragment when it opens a file, which over HTTP reads all of it.
  const movie = await pendingMovie;
  const isSlowToOpen =
    movie && isFragmentedMovie(movie) && isRemoteLocation(source.location);
  return scanWholeFile(context, source, { canSeek: !isSlowToOpen });
};

/** MXF has one frame a tick, and FFmpeg finds the keyframe before any frame in the file's index. */
const readMxfPackets: PacketReader = async (context, source, readBytes) => {
  const { startMs, tickMs, tickCount } = source.video;
  const { packets: samplePackets } = await readPackets(
    context,
    source.location,
    'video',
    MXF_SAMPLE_PACKET_COUNT,
  );
  const isIndexed =
    samplePackets.every(packet => !isNaN(packet.timeMs)) &&
    (await hasMxfIndex(readBytes));
  if (!isIndexed || !tickCount || tickCount > MAX_INDEXED_PACKETS) {
    return scanWholeFile(context, source, { canSeek: isIndexed });
  }
  const packets = range(tickCount).map(frame => ({
    timeMs: startMs + frame * tickMs,
    decodeTimeMs: NaN,
    durationMs: tickMs,
    isHidden: false,
    isKeyframe: true,
  }));
  return { packets, hasReadErrors: false };
};

const INDEX_READERS: Record<string, PacketReader> = {
  mov: readMp4Packets,
  mxf: readMxfPackets,
};

/** The times of a video's frames: from the file's index if it has one, or else from all its packets. */
export async function readFrameTimes(
  context: ToolContext,
  source: VideoSource,
  readBytes: ReadBytes,
): Promise<PacketScan> {
  const list =
    INDEX_READERS[source.format]?.(context, source, readBytes) ??
    scanWholeFile(context, source, { canSeek: true });
  return summarizePackets(await list, source);
}
