import { readFileSync, writeFileSync } from 'node:fs';
import { compact } from 'es-toolkit';
import type { Comparison } from '../../../domain/schemas/comparisons';
import { mapPair } from '../media/matching/pair';
import { compareSounds } from '../media/matching/compareSounds';
import { compareVideos } from '../media/matching/compareVideos';
import type {
  MatchRequest,
  SpectrogramRequest,
} from '../media/matching/compareFiles';
import { openFrameFile, openSampleFile } from '../media/matching/rawFiles';
import { computeSpectrogram } from '../media/matching/sound/spectrogram';

// The entry of the child process: answers the request in the JSON file at argv[2].

function writeSpectrograms({ soundPaths }: SpectrogramRequest): null {
  for (const { samples, spectrogram } of compact(Object.values(soundPaths))) {
    writeFileSync(spectrogram, computeSpectrogram(openSampleFile(samples)));
  }
  return null;
}

async function compareDecodedFiles(request: MatchRequest): Promise<Comparison> {
  if (request.kind === 'image') {
    const { compareStills } = await import('../media/matching/compareStills');
    return compareStills(request.paths);
  }
  const spectrograms = mapPair(
    request.soundPaths,
    paths => new Uint8Array(paths ? readFileSync(paths.spectrogram) : []),
  );
  if (request.kind === 'audio') {
    return compareSounds(request.timelines, spectrograms);
  }
  const readers = mapPair(request.framePaths, (path, side) => {
    const reader = openFrameFile(path, request.size);
    const { frameCount } = request.timelines[side];
    if (reader.frameCount !== frameCount) {
      throw new Error(
        `Decoded ${reader.frameCount} frames of "${side}", expected ${frameCount}`,
      );
    }
    return reader;
  });
  return compareVideos({ ...request, readers, spectrograms });
}

const request: MatchRequest | SpectrogramRequest = JSON.parse(
  readFileSync(process.argv[2] ?? '', 'utf8'),
);
const reply =
  request.kind === 'spectrograms'
    ? writeSpectrograms(request)
    : await compareDecodedFiles(request);
console.log(JSON.stringify(reply));
