import { MAX_CAPTION_BYTES } from '../../../../domain/limits';
import { buildInputArguments, toArguments } from '../ffmpeg';
import type { ProbedStream } from '../probeReport';
import type { Source, TextTrack } from '../source';
import { readLanguage, readTitle } from '../trackTags';

const TEXT_CODECS = ['mov_text', 'subrip', 'webvtt', 'ass', 'ssa', 'text'];
const MAX_TEXT_TRACKS = 50;

export function listTextTracks(streams: ProbedStream[]): TextTrack[] {
  return streams
    .filter(
      stream =>
        stream.codec_type === 'subtitle' &&
        TEXT_CODECS.includes(stream.codec_name ?? ''),
    )
    .slice(0, MAX_TEXT_TRACKS)
    .map(stream => ({
      streamIndex: stream.index,
      title: readTitle(stream),
      language: readLanguage(stream),
    }));
}

export function getSrtFileName({ streamIndex }: TextTrack): string {
  return `text${streamIndex}.srt`;
}

/** Writes each text track as an SRT file, with the source's own timestamps. */
export function planTextTracks({ location, textTracks }: Source): string[] {
  return [
    ...['-copyts', ...buildInputArguments(location)],
    ...textTracks.flatMap(track => [
      ...toArguments({
        map: `0:${track.streamIndex}`,
        fs: 2 * MAX_CAPTION_BYTES,
      }),
      getSrtFileName(track),
    ]),
  ];
}
