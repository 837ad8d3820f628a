import { generateMedia } from './mediaFixtures';

/** A frequency in hertz for each channel, where 0 is silence. The level is -23 dBFS. */
interface ToneTrack {
  tones: number[];
  layout?: string;
}

/** FFmpeg inputs and maps for `tracks`, and for a picture if there is one. */
export function buildToneArguments(
  tracks: ToneTrack[],
  { seconds = 0.6, picture = 'color=gray:s=64x36' } = {},
) {
  const sources = tracks.map(({ tones, layout }) => {
    const waves = tones.map(tone => `0.0708*sin(2*PI*${tone}*t)`).join('|');
    return `aevalsrc=${waves}:s=48000${layout ? `:c=${layout}` : ''}`;
  });
  const inputs = picture ? [picture, ...sources] : sources;
  return [
    ...inputs.map(input => `-f lavfi -i ${input}:d=${seconds}`),
    ...inputs.map((_input, index) => `-map ${index}`),
  ].join(' ');
}

/** A QuickTime master with 5.1 and then Lt/Rt, on eight labelled mono tracks. */
export function createSurroundMaster(options = {}) {
  const tracks = ['FL', 'FR', 'FC', 'LFE', 'BL', 'BR', 'DL', 'DR'].map(
    (layout, index) => ({ layout, tones: [500 + 200 * index] }),
  );
  return generateMedia(
    'Master.mov',
    `${buildToneArguments(tracks, options)} -c:v libx264 -preset ultrafast -pix_fmt yuv420p -c:a pcm_s16le`,
  );
}
