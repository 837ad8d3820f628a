import { readFile } from 'node:fs/promises';
import { range, sumBy } from 'es-toolkit';
import {
  getAvcConfiguration,
  getBox,
  listBoxes,
  listTopLevelBoxes,
  type ReadBytes,
} from './containers';
import type { PlaylistEntry, PlaylistFile } from './playlists';
import { PreviewError } from './previewErrors';

/** A single-track fragmented MP4, split where HLS splits it. */
export interface Fragment {
  /** `ftyp` and `moov`. */
  header: Buffer;
  /** `moof` and `mdat`. */
  body: Buffer;
}

export function splitFragment(bytes: Buffer): Fragment {
  const moviePosition = bytes.readUInt32BE(0);
  const bodyPosition = moviePosition + bytes.readUInt32BE(moviePosition);
  return {
    header: bytes.subarray(0, bodyPosition),
    body: bytes.subarray(bodyPosition),
  };
}

/** What an H.264 decoder is configured with, in hexadecimal. */
export function getParameterSets(header: Buffer): string {
  return getAvcConfiguration(getBox(header, 'moov/trak')).toString('hex');
}

function countSamples(trackFragments: Buffer[]): number {
  return sumBy(
    trackFragments.flatMap(track => listBoxes(track, ['trun'])),
    run => run.readUInt32BE(4),
  );
}

/** Throws if the file has another number of samples: the source did not decode as its index says. */
export async function readFragmentFile(
  path: string,
  expectedSampleCount: number,
): Promise<Buffer> {
  const bytes = await readFile(path);
  const sampleCount = countSamples(listBoxes(bytes, ['moof', 'traf']));
  if (sampleCount !== expectedSampleCount) {
    throw new PreviewError(
      'incomplete',
      `${path} has ${sampleCount} samples, expected ${expectedSampleCount}`,
    );
  }
  return bytes;
}

/** The byte ranges of a fragmented MP4, from its last `sidx` box, which FFmpeg writes in version 1. */
export async function readFragmentRanges(
  readBytes: ReadBytes,
  uri: string,
): Promise<{ header: PlaylistFile; entries: PlaylistEntry[] }> {
  const boxes = await listTopLevelBoxes(readBytes, 'moof');
  const getPosition = (type: string): number =>
    boxes.find(box => box.type === type)?.position ?? 0;
  let nextOffset = getPosition('moof');
  const index =
    listBoxes(await readBytes(0, nextOffset), ['sidx']).at(-1) ??
    Buffer.alloc(0);
  const timescale = index.readUInt32BE(8);
  const entries = range(32, index.length, 12).map(position => {
    const byteRange = {
      offset: nextOffset,
      length: index.readUInt32BE(position),
    };
    nextOffset += byteRange.length;
    const durationMs = (1000 * index.readUInt32BE(position + 4)) / timescale;
    return { uri, byteRange, durationMs };
  });
  return {
    header: { uri, byteRange: { offset: 0, length: getPosition('sidx') } },
    entries,
  };
}

/** The frames of the fragment at `position` in a rendition, whose last track is the picture. */
export async function countFragmentFrames(
  readBytes: ReadBytes,
  position: number,
): Promise<number> {
  const boxSize = (await readBytes(position, 4)).readUInt32BE(0);
  const tracks = listBoxes(await readBytes(position, boxSize), [
    'moof',
    'traf',
  ]);
  return countSamples(tracks.slice(-1));
}
