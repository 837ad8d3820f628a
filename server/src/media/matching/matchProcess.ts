import { readFileSync } from 'node:fs';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import { mapPair } from './pair';
import { compareSounds } from './compareSounds';
import { compareVideos } from './compareVideos';
import type { MatchRequest } from './compareFiles';
import { openFrameFile, openSampleFile } from './rawFiles';
import { computeSpectrogram } from './sound/spectrogram';

// The entry of the child process: answers the MatchRequest in the JSON file at argv[2].

async function answerRequest(request: MatchRequest): Promise<Comparison> {
  if (request.kind === 'image') {
    const { compareStills } = await import('./compareStills');
    return compareStills(request.paths);
  }
  const spectrograms = mapPair(request.soundPaths, path =>
    path ? computeSpectrogram(openSampleFile(path)) : new Uint8Array(),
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

const request: MatchRequest = JSON.parse(
  readFileSync(process.argv[2] ?? '', 'utf8'),
);
console.log(JSON.stringify(await answerRequest(request)));
