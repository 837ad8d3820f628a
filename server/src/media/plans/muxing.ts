import { buildInputArguments, formatSeconds, toArguments } from '../ffmpeg';

// A plain MP4's index grows by about 50 kB a minute, and a player needs all of it to start.
const MAX_PLAIN_DURATION_MS = 2 * 60_000;
const MIN_FRAGMENT_DURATION_MS = 2000;
// Each adds 12 bytes a track to the index.
const MAX_FRAGMENT_COUNT = 1800;

/** Drops all of the source's metadata, which may hold a location. */
const NO_METADATA = { map_metadata: -1, map_chapters: -1, write_tmcd: 0 };
/** Stores each timestamp as it is, since HLS players ignore edit lists. */
const EXACT_TIMESTAMPS = { avoid_negative_ts: 'disabled', use_editlist: 0 };
const FRAGMENT_FLAGS =
  '+empty_moov+default_base_moof+frag_discont+skip_trailer';

export const MP4_OUTPUT_ARGUMENTS = toArguments({
  ...NO_METADATA,
  movflags: '+faststart',
});

/** Writes the output as fragment `index` of a track whose other fragments are encoded apart. */
export function buildFragmentArguments(index: number): string[] {
  return toArguments({
    ...NO_METADATA,
    ...EXACT_TIMESTAMPS,
    movflags: `${FRAGMENT_FLAGS}+frag_custom`,
    fragment_index: index + 1,
    f: 'mp4',
  });
}

/** The value of a `-bsf` option. */
export function formatBitstreamFilters(filters: string[]): string {
  return filters.map(filter => filter.replaceAll(',', '\\,')).join(',');
}

export function isStoredFragmented(durationMs: number): boolean {
  return durationMs > MAX_PLAIN_DURATION_MS;
}

function buildFragmentedArguments(
  durationMs: number,
  hasVideo: boolean,
): string[] {
  const fragmentUs = Math.round(
    1000 * Math.max(MIN_FRAGMENT_DURATION_MS, durationMs / MAX_FRAGMENT_COUNT),
  );
  // A playlist stalls where its picture ends, so the last frame lasts as long as the sound.
  const frameDuration = `max(DURATION,eq(NEXT_PTS,NOPTS)*(${formatSeconds(durationMs)}/TB-PTS))`;
  return toArguments({
    ...NO_METADATA,
    ...EXACT_TIMESTAMPS,
    // With no edit list, the encoder's priming must go, and the first frame must show from time 0.
    'bsf:a': formatBitstreamFilters(['noise=amount=0:drop=lt(pts,0)']),
    ...(hasVideo
      ? {
          'bsf:v': formatBitstreamFilters([
            `setts=ts=if(eq(N,0),0,PTS):duration=${frameDuration}`,
          ]),
          movflags: `${FRAGMENT_FLAGS}+global_sidx+frag_keyframe`,
          min_frag_duration: fragmentUs,
        }
      : {
          movflags: `${FRAGMENT_FLAGS}+global_sidx`,
          frag_duration: fragmentUs,
        }),
  });
}

/** The muxer's options for a rendition that is made by stream copy. */
function buildRenditionMuxArguments(
  durationMs: number,
  hasVideo = true,
): string[] {
  return isStoredFragmented(durationMs)
    ? buildFragmentedArguments(durationMs, hasVideo)
    : MP4_OUTPUT_ARGUMENTS;
}

/** Copies one track of a file into a fragmented MP4, for a playlist. */
export function planTrackCopy(
  inputFileName: string,
  outputFileName: string,
  { durationMs, type }: { durationMs: number; type: 'video' | 'audio' },
): string[] {
  const isVideo = type === 'video';
  return [
    ...['-copyts', ...buildInputArguments(inputFileName)],
    ...['-map', isVideo ? '0:v' : '0:a', '-c', 'copy'],
    ...buildFragmentedArguments(durationMs, isVideo),
    outputFileName,
  ];
}

/**
 * Copies the tracks of `inputFileNames` into one rendition. In a fragment the sound comes first, since
 * it is small and a player needs both to start. `frag_interleave` is no alternative: with it, Chromium
 * shows wrong frames after a backward seek.
 */
export function planMux(
  inputFileNames: string[],
  outputFileName: string,
  { durationMs, hasVideo }: { durationMs: number; hasVideo: boolean },
): string[] {
  const trackTypes = isStoredFragmented(durationMs) ? ['a', 'v'] : ['v', 'a'];
  return [
    '-copyts',
    ...inputFileNames.flatMap(buildInputArguments),
    ...trackTypes.flatMap(type =>
      inputFileNames.flatMap((_name, index) => ['-map', `${index}:${type}?`]),
    ),
    ...['-c', 'copy', ...buildRenditionMuxArguments(durationMs, hasVideo)],
    outputFileName,
  ];
}
