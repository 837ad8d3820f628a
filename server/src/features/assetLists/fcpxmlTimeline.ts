import { getStartFrame } from '../../../../domain/timeFormat';
import {
  buildFcpxmlFormat,
  formatFcpxmlTime,
  writeFcpxmlDocument,
} from '../exports/formats/fcpxmlDocument';
import {
  getFramesPerSecond,
  type Clip,
  type ClipSequence,
} from './clipSequence';

function formatSourceStart({ source }: Clip): string {
  return formatFcpxmlTime(source, getStartFrame(source));
}

function buildAsset(clip: Clip, index: number): object {
  const { fileName, fileUrl, source, pictureSize, channelCount } = clip;
  return {
    $id: `asset${index}`,
    $name: fileName,
    $start: formatSourceStart(clip),
    $duration: formatFcpxmlTime(source, source.frameCount),
    ...(pictureSize && { $hasVideo: 1, $format: `format${index}` }),
    ...(channelCount > 0 && { $hasAudio: 1, $audioChannels: channelCount }),
    'media-rep': { $kind: 'original-media', $src: fileUrl },
  };
}

export function writeFcpxmlTimeline(sequence: ClipSequence): string {
  const { timeline, clips } = sequence;
  const startFrame = getStartFrame(timeline);
  const buildAssetClip = (clip: Clip, index: number): object => ({
    $ref: `asset${index}`,
    $name: clip.name,
    $offset: formatFcpxmlTime(timeline, startFrame + clip.offset),
    $start: formatSourceStart(clip),
    $duration: formatFcpxmlTime(timeline, clip.frameCount),
    $tcFormat: clip.source.dropFrame ? 'DF' : 'NDF',
    // Final Cut would otherwise change the speed of a clip whose rate is near the sequence's.
    ...(getFramesPerSecond(clip.source) !== getFramesPerSecond(timeline) && {
      'conform-rate': { $scaleEnabled: 0 },
    }),
  });
  return writeFcpxmlDocument(sequence, {
    formats: clips.flatMap(({ source, pictureSize }, index) =>
      pictureSize
        ? [buildFcpxmlFormat(`format${index}`, source, pictureSize)]
        : [],
    ),
    assets: clips.map(buildAsset),
    spine: { 'asset-clip': clips.map(buildAssetClip) },
  });
}
