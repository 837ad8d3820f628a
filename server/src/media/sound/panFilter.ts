import { range, without } from 'es-toolkit';

// The surrounds and LFEs in FFmpeg's channel mask, which its loudness meter weights.
const WEIGHTED_BITS = [3, 4, 5, 8, 9, 10, 15, 16, 17, 33, 34, 35];
const NEUTRAL_BITS = without(range(63), ...WEIGHTED_BITS);
// Given only gains of 0 and 1, FFmpeg 5.1 remixes through its default layout. As a float, this is 1.
const UNITY_GAIN = 1 - 1e-9;

export const MAX_MIX_CHANNELS = NEUTRAL_BITS.length;

/** Stereo for two channels. For more, it leaves their meaning to our own gains. */
function formatNeutralLayout(channelCount: number): string {
  const mask = NEUTRAL_BITS.slice(0, channelCount).reduce(
    (total, bit) => total + 2n ** BigInt(bit),
    0n,
  );
  return `0x${mask.toString(16)}`;
}

/** `matrix` has a row for each output channel, with the gain of each input channel. */
export function formatPanFilter(matrix: number[][]): string {
  const outputs = matrix.map((gains, output) => {
    const terms = gains.flatMap((gain, input) =>
      gain > 0 || input === 0
        ? `${(gain * UNITY_GAIN).toFixed(9)}*c${input}`
        : [],
    );
    return `c${output}=${terms.join('+')}`;
  });
  return `pan=${formatNeutralLayout(matrix.length)}|${outputs.join('|')}`;
}
