import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  createSoundTimeline,
  type ComparisonSide,
} from '../../../../domain/frameMapping';
import type { Rendition } from '../../../../domain/schemas/media';
import type { FilePair, VideoFile } from '../../media/matching/compareFiles';
import { mapPair, mapPairAsync, type Pair } from '../../media/matching/pair';
import type { ToolContext } from '../../media/runTool';
import { isHighDefinition } from '../../media/sizes';
import type { Storage } from '../../platform/storage/storage';
import { loadTimeline } from '../media/stages/storeTimeline';
import type { MediaRow } from '../media/tables';

export interface ComparedMedia {
  row: MediaRow;
  rendition: Rendition;
}

async function fetchRendition(
  storage: Storage,
  { scratchDirectory, signal }: ToolContext,
  { key }: Rendition,
  side: ComparisonSide,
): Promise<string> {
  const localPath = storage.findLocalPath(key);
  if (localPath) {
    return localPath;
  }
  const path = join(scratchDirectory, side);
  await pipeline(await storage.readObject(key), createWriteStream(path), {
    signal,
  });
  return path;
}

async function describeVideo(
  storage: Storage,
  { row, rendition }: ComparedMedia,
  path: string,
): Promise<VideoFile> {
  const { frameTiming, hasAudio } = row.previews;
  const timeline = frameTiming && (await loadTimeline(storage, frameTiming));
  if (
    !timeline ||
    !row.width ||
    !row.height ||
    !rendition.width ||
    !rendition.height
  ) {
    throw new Error(`Video ${row.id} has no frame timing or no size`);
  }
  return {
    path,
    hasAudio,
    timeline,
    size: { width: rendition.width, height: rendition.height },
    isOriginalHighDefinition: isHighDefinition({
      width: row.width,
      height: row.height,
    }),
  };
}

/** Makes the renditions of two media of one kind available as local files. */
export async function prepareFilePair(
  storage: Storage,
  context: ToolContext,
  sides: Pair<ComparedMedia>,
): Promise<FilePair> {
  const paths = await mapPairAsync(sides, ({ rendition }, side) =>
    fetchRendition(storage, context, rendition, side),
  );
  switch (sides.to.row.kind) {
    case 'video':
      return {
        kind: 'video',
        files: await mapPairAsync(sides, (compared, side) =>
          describeVideo(storage, compared, paths[side]),
        ),
      };
    case 'audio':
      return {
        kind: 'audio',
        files: mapPair(sides, ({ row }, side) => ({
          path: paths[side],
          hasAudio: true,
          timeline: createSoundTimeline(row.durationMs ?? 0),
        })),
      };
    default:
      return { kind: 'image', paths };
  }
}
