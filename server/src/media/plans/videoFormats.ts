import { uniq } from 'es-toolkit';
import {
  getRenditionScale,
  isResolutionEncoded,
  type VideoResolution,
} from '../../../../domain/renditionSizes';
import { shrinkSize, type PictureFile, type Size } from '../sizes';
import type { VideoSource } from '../source';

interface FormatSettings {
  label: VideoResolution;
  crf: number;
  maxKilobitRate: number;
  audioKilobitRate: number;
}

/** How one resolution is encoded, in the stream and in its rendition alike. */
export type VideoFormat = FormatSettings & PictureFile;

// At 192 kbit/s, FFmpeg's AAC encoder distorts loud sustained sound more than at 128.
const FORMAT_SETTINGS: [FormatSettings, ...FormatSettings[]] = [
  { label: '360p', crf: 26, maxKilobitRate: 600, audioKilobitRate: 128 },
  { label: '720p', crf: 23, maxKilobitRate: 3000, audioKilobitRate: 256 },
  { label: '1080p', crf: 23, maxKilobitRate: 6000, audioKilobitRate: 256 },
];

/** Ascending. */
export function listVideoFormats(size: Size): [VideoFormat, ...VideoFormat[]] {
  const toFormat = (settings: FormatSettings): VideoFormat => ({
    ...settings,
    ...shrinkSize(size, getRenditionScale(size, settings.label), 2),
    fileName: `${settings.label}.mp4`,
  });
  const [lowest, ...higher] = FORMAT_SETTINGS;
  const addsDetail = ({ label }: FormatSettings): boolean =>
    isResolutionEncoded(size, label);
  return [toFormat(lowest), ...higher.filter(addsDetail).map(toFormat)];
}

/** The distinct bit rates of the renditions' sound. */
export function listSoundRates({ video, audioTracks }: VideoSource): number[] {
  return audioTracks.length > 0
    ? uniq(listVideoFormats(video).map(format => format.audioKilobitRate))
    : [];
}
