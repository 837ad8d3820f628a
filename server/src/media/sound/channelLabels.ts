import { compact } from 'es-toolkit';

/** FFmpeg's name for a speaker, such as `FL` or `LFE`. Null for an unlabelled channel. */
export type ChannelLabel = string | null;

const SPEAKER_PATTERN = /^([TB]?[FBS][LRC]|F[LR]C|TC|LFE2?|(D|W|SD|BI)[LR])$/;
const DISPLAY_NAMES: Record<string, string> = {
  FL: 'L',
  FR: 'R',
  FC: 'C',
  BL: 'Ls',
  BR: 'Rs',
  SL: 'Ls',
  SR: 'Rs',
  DL: 'Lt',
  DR: 'Rt',
};

export function isSpeakerLabel(label: string): boolean {
  return SPEAKER_PATTERN.test(label);
}

export function isDownmixLabel(label: ChannelLabel): boolean {
  return label === 'DL' || label === 'DR';
}

function isLfeLabel(label: ChannelLabel): boolean {
  return label?.startsWith('LFE') ?? false;
}

export function hasFrontPair(labels: ChannelLabel[]): boolean {
  return labels.includes('FL') && labels.includes('FR');
}

/** The channel's share in the left and in the right of a fold-down, by ITU-R BS.775. */
export function getFoldDownGains(label: string): [number, number] {
  if (isLfeLabel(label)) {
    return [0, 0];
  }
  const gain = label === 'FL' || label === 'FR' ? 1 : Math.SQRT1_2;
  return [/RC?$/.test(label) ? 0 : gain, /LC?$/.test(label) ? 0 : gain];
}

/** The channel's weight in loudness by ITU-R BS.1770, as a gain in amplitude. */
export function getLoudnessGain(
  label: ChannelLabel,
  layout: ChannelLabel[],
): number {
  // The surrounds count 1.5 dB more. In 7.1 those are the side pair.
  const surrounds = layout.includes('SL') ? ['SL', 'SR'] : ['BL', 'BR'];
  if (label && surrounds.includes(label)) {
    return Math.sqrt(1.41);
  }
  return isLfeLabel(label) ? 0 : 1;
}

/** `mono`, `stereo`, `5.1`, `7.1.4`, or speakers such as `Lt/Rt`. Null for many unlabelled channels. */
export function formatLayout(labels: ChannelLabel[]): string | null {
  const speakers = compact(labels);
  if (speakers.length < labels.length) {
    return ['mono', 'stereo'][labels.length - 1] ?? null;
  }
  if (!hasFrontPair(speakers) || speakers.some(isDownmixLabel)) {
    return speakers.map(label => DISPLAY_NAMES[label] ?? label).join('/');
  }
  if (speakers.length === 2) {
    return 'stereo';
  }
  const lfeCount = speakers.filter(isLfeLabel).length;
  const topCount = speakers.filter(label => label.startsWith('T')).length;
  const layout = `${speakers.length - lfeCount - topCount}.${lfeCount}`;
  return topCount > 0 ? `${layout}.${topCount}` : layout;
}
