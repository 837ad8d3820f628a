import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ComparisonSide } from '../../../../domain/frameMapping';
import type { FrameTimeline } from '../../../../domain/frames';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import { runFfmpeg } from '../ffmpeg';
import { runNodeEntry } from '../runNodeEntry';
import type { ToolContext } from '../runTool';
import type { Size } from '../sizes';
import type { Timelines } from './alignment/alignment';
import { awaitBoth, mapPair, mapPairAsync, type Pair } from './pair';
import type { VideoInputs } from './compareVideos';
import {
  planFrameDecode,
  planKeyframeDecode,
  planSoundDecode,
} from './decodePlans';
import {
  centerCrop,
  placeCropBetweenBars,
  selectBarSampleSize,
} from './picture/cropPosition';
import {
  cropOneSide,
  findFraming,
  hasSameShape,
  selectAnalysisSize,
  type Framing,
} from './picture/framing';
import type { Rectangle } from './picture/planes';
import { loadFrameFile } from './rawFiles';

interface SoundFile {
  path: string;
  timeline: FrameTimeline;
  hasAudio: boolean;
}

export interface VideoFile extends SoundFile {
  size: Size;
  isOriginalHighDefinition: boolean;
}

export type FilePair =
  | { kind: 'image'; paths: Pair<string> }
  | { kind: 'audio'; files: Pair<SoundFile> }
  | { kind: 'video'; files: Pair<VideoFile> };

interface DecodedSounds {
  timelines: Timelines;
  /** Null for a version without sound. */
  soundPaths: Pair<{ samples: string; spectrogram: string } | null>;
}

interface DecodedPictures extends Pick<
  VideoInputs,
  'isReframed' | 'pictureScale' | 'highDefinitionSide'
> {
  size: Size;
  framePaths: Pair<string>;
}

export type MatchRequest =
  | { kind: 'image'; paths: Pair<string> }
  | ({ kind: 'audio' } & DecodedSounds)
  | ({ kind: 'video' } & DecodedSounds & DecodedPictures);

export type SpectrogramRequest = { kind: 'spectrograms' } & Pick<
  DecodedSounds,
  'soundPaths'
>;

async function runMatchProcess<Reply>(
  context: ToolContext,
  request: MatchRequest | SpectrogramRequest,
): Promise<Reply> {
  const requestPath = join(context.scratchDirectory, `${request.kind}.json`);
  await writeFile(requestPath, JSON.stringify(request));
  return runNodeEntry(context, 'match', requestPath);
}

async function decodeSounds(
  context: ToolContext,
  files: Pair<SoundFile>,
): Promise<DecodedSounds> {
  const soundPaths = await mapPairAsync(
    files,
    async ({ path, hasAudio }, side) => {
      if (!hasAudio) {
        return null;
      }
      const samples = join(context.scratchDirectory, `${side}.pcm`);
      await runFfmpeg(context, planSoundDecode(path, samples));
      return { samples, spectrogram: `${samples}.levels` };
    },
  );
  if (soundPaths.from || soundPaths.to) {
    await runMatchProcess(context, { kind: 'spectrograms', soundPaths });
  }
  return { soundPaths, timelines: mapPair(files, file => file.timeline) };
}

async function detectFraming(
  context: ToolContext,
  files: Pair<VideoFile>,
): Promise<Omit<Framing, 'crops'> & { crops: Pair<Rectangle> }> {
  const sizes = mapPair(files, file => file.size);
  const wholePictures = mapPair(sizes, size => ({ ...size, x: 0, y: 0 }));
  if (hasSameShape(sizes)) {
    return { crops: wholePictures, isReframed: false };
  }
  const samples = await mapPairAsync(files, async ({ path, size }, side) => {
    const outputPath = join(context.scratchDirectory, `${side}-keyframes.yuv`);
    const sampleSize = selectBarSampleSize(
      size,
      cropOneSide(sizes, side).crops[side],
    );
    await runFfmpeg(
      context,
      planKeyframeDecode(path, wholePictures[side], sampleSize, outputPath),
    );
    return loadFrameFile(outputPath, sampleSize);
  });
  const framing = findFraming(sizes, samples);
  const crops = mapPair(framing.crops, (crop, side) =>
    framing.isReframed
      ? centerCrop(sizes[side], crop)
      : placeCropBetweenBars(samples[side], sizes[side], crop),
  );
  return { ...framing, crops };
}

async function decodePictures(
  context: ToolContext,
  files: Pair<VideoFile>,
): Promise<DecodedPictures> {
  const { crops, ...framing } = await detectFraming(context, files);
  const size = selectAnalysisSize(crops.to);
  const framePaths = await mapPairAsync(files, async ({ path }, side) => {
    const outputPath = join(context.scratchDirectory, `${side}.yuv`);
    await runFfmpeg(
      context,
      planFrameDecode(path, crops[side], size, outputPath),
    );
    return outputPath;
  });
  const { from, to } = mapPair(files, file => file.isOriginalHighDefinition);
  const largerSide: ComparisonSide = from ? 'from' : 'to';
  return {
    size,
    framePaths,
    ...framing,
    highDefinitionSide: from === to ? null : largerSide,
  };
}

async function decodeFiles(
  context: ToolContext,
  pair: FilePair,
): Promise<MatchRequest> {
  if (pair.kind === 'image') {
    return pair;
  }
  if (pair.kind === 'audio') {
    return { kind: 'audio', ...(await decodeSounds(context, pair.files)) };
  }
  const [sounds, pictures] = await awaitBoth(
    decodeSounds(context, pair.files),
    decodePictures(context, pair.files),
  );
  return { kind: 'video', ...sounds, ...pictures };
}

/** Decodes two renditions into the scratch directory, and matches them in a child process. */
export async function compareFiles(
  context: ToolContext,
  pair: FilePair,
): Promise<Comparison> {
  return runMatchProcess(context, await decodeFiles(context, pair));
}
