import { uniq } from 'es-toolkit';
import type { AudioTrack } from '../source';
import { isDownmixLabel, type ChannelLabel } from './channelLabels';
import { MAX_MIX_CHANNELS } from './panFilter';

const MAX_MIX_COUNT = 16;
// Any other title may name a stem, such as "M&E".
const FULL_MIX_TITLE_PATTERN =
  /^(stereo|l[to]|r[to]|2\.0|full|final|main|down|mix|\W)*$/i;

interface Channel {
  track: AudioTrack;
  /** Within its track. */
  index: number;
  /** From 1, across all tracks. */
  number: number;
  label: ChannelLabel;
}

/** The channels of one programme, which play together. All of them are labelled, or none. */
export type Mix = [Channel, ...Channel[]];

export function listChannels(tracks: AudioTrack[]): Channel[] {
  return tracks
    .flatMap(track =>
      track.labels.map((label, index) => ({ track, index, label })),
    )
    .map((channel, position) => ({ ...channel, number: position + 1 }));
}

export function isLabelled([{ label }]: Mix): boolean {
  return label !== null;
}

function groupConsecutive(
  channels: Channel[],
  canJoin: (mix: Mix, channel: Channel) => boolean,
): Mix[] {
  const mixes: Mix[] = [];
  for (const channel of channels) {
    const mix = mixes.at(-1);
    if (mix && canJoin(mix, channel)) {
      mix.push(channel);
    } else {
      mixes.push([channel]);
    }
  }
  return mixes;
}

function continuesProgramme(
  mix: Mix,
  { track, index, label }: Channel,
): boolean {
  const [first] = mix;
  const addedLabels = index === 0 ? track.labels : [label];
  const repeatsSpeaker = mix.some(
    channel => channel.label && addedLabels.includes(channel.label),
  );
  return (
    mix.length < MAX_MIX_CHANNELS &&
    track.language === first.track.language &&
    track.isSecondary === first.track.isSecondary &&
    (label !== null) === isLabelled(mix) &&
    isDownmixLabel(label) === isDownmixLabel(first.label) &&
    !repeatsSpeaker
  );
}

/** Left and right are neighbours in one track, or two mono tracks. */
function completesPair([first, second]: Mix, { track }: Channel): boolean {
  return (
    !second &&
    (track === first.track ||
      [track, first.track].every(({ labels }) => labels.length === 1))
  );
}

/** Unlabelled channels may be microphones, stems or several mixes, so each pair also plays alone. */
function listUnlabelledMixes(mix: Mix, hasSound: (mix: Mix) => boolean): Mix[] {
  const pairs = groupConsecutive(mix, completesPair).filter(hasSound);
  const [first, ...others] = pairs;
  return first && others.length > 0
    ? [[...first, ...others.flat()], ...pairs]
    : pairs;
}

function isStereoVersion(candidate: Mix, [{ track: mainTrack }]: Mix): boolean {
  const [{ track }] = candidate;
  return (
    candidate.length === 2 &&
    isLabelled(candidate) &&
    !track.isSecondary &&
    track.language === mainTrack.language &&
    FULL_MIX_TITLE_PATTERN.test(track.title ?? '')
  );
}

function selectDefaultMix(mixes: Mix[]): Mix | undefined {
  const main = mixes.find(([{ track }]) => track.isDefault) ?? mixes[0];
  return main && main.length > 2
    ? (mixes.find(candidate => isStereoVersion(candidate, main)) ?? main)
    : main;
}

/** A file's programmes, without the silent ones. The first plays by default. */
export function listMixes(
  tracks: AudioTrack[],
  silentChannelNumbers: number[] = [],
): Mix[] {
  const channels = listChannels(tracks);
  // A file with only silence keeps its first programme.
  const skippedNumbers =
    silentChannelNumbers.length === channels.length
      ? silentChannelNumbers.slice(1)
      : silentChannelNumbers;
  const hasSound = (mix: Mix): boolean =>
    mix.some(({ number }) => !skippedNumbers.includes(number));
  const mixes = groupConsecutive(channels, continuesProgramme)
    .filter(hasSound)
    .flatMap(mix =>
      isLabelled(mix) ? [mix] : listUnlabelledMixes(mix, hasSound),
    );
  const defaultMix = selectDefaultMix(mixes);
  return defaultMix ? uniq([defaultMix, ...mixes]).slice(0, MAX_MIX_COUNT) : [];
}
