import { range, sortBy } from 'es-toolkit';
import type { TimelineRate } from '../../../domain/frames';
import { listShotFrames, parseFrameId } from '../../support/generatedCuts';
import { createSeededRandom } from '../../support/seededRandom';
import { BLACK_SHOT, COPY_ID_OFFSET, type Edit } from './edit';
import { FOOTAGE_RATE, SHOT_COUNT, SHOT_FRAMES } from './footage';
import { DISPLACED_TAKE_FRAME, SHOTS } from './generateFootage';
import type { EditPair } from './scorePair';

type Random = () => number;
/** Makes a pair from the six clips of a first cut. */
type Scenario = (clips: number[][], random: Random) => EditPair;

// The unused frames at both ends of a shot, which a dissolve needs.
const HANDLE_FRAMES = 6;
const SPARE_CLIP = listShotFrames(SHOT_COUNT - 1, 0, SHOT_FRAMES);
const SECOND_TAKE_FRAME = 300;

function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Trims a head and a tail, and makes a jump cut. */
function trimClips(clips: number[][], random: Random): number[][] {
  const pickLength = (): number => pickInteger(random, 4, 18);
  return clips
    .with(0, clips[0].slice(pickLength()))
    .with(2, clips[2].toSpliced(pickInteger(random, 12, 24), pickLength()))
    .with(3, clips[3].slice(0, -pickLength()));
}

function createRecut(clips: number[][], random: Random): EditPair {
  const trimmed = trimClips(clips, random).slice(0, -1);
  return {
    from: { clips },
    to: { clips: trimmed.toSpliced(pickInteger(random, 0, 2), 0, clips[5]) },
    changedIds: { moved: clips[5] },
  };
}

/** A recut, with `from` and `to` applied to its two versions. */
function createRecutScenario(from: Partial<Edit>, to: Partial<Edit>): Scenario {
  return (clips, random) => {
    const pair = createRecut(clips, random);
    return {
      ...pair,
      from: { ...pair.from, ...from },
      to: { ...pair.to, ...to },
    };
  };
}

function createRateScenario(
  side: 'from' | 'to',
  rate: TimelineRate,
  { isPerClip = false, isSilent = false } = {},
): Scenario {
  return (clips, random) => {
    const phases = range(isPerClip ? clips.length : 1).map(random);
    const pair = createRecutScenario({ isSilent }, { isSilent })(clips, random);
    return { ...pair, [side]: { ...pair[side], conversion: { rate, phases } } };
  };
}

function createDissolve(
  outgoing: number[],
  incoming: number[],
): Edit['blends'] {
  return Object.fromEntries(
    range(-HANDLE_FRAMES, HANDLE_FRAMES).map(offset => {
      const ids = [outgoing.at(-1)! + 1 + offset, incoming[0] + offset];
      const [shownId, frameId] = offset < 0 ? ids : ids.toReversed();
      const weight = 0.5 - Math.abs(offset + 0.5) / (2 * HANDLE_FRAMES + 1);
      return [shownId, { frameId, weight }];
    }),
  );
}

/** Limits an FFmpeg filter to one of `clips`. */
function limitFilter(filter: string, clips: number[][], index: number): string {
  const start = clips.slice(0, index).flat().length;
  return `${filter}:enable='between(n,${start},${start + clips[index].length - 1})'`;
}

function buildTitleFilter(clips: number[][], month: string): string {
  return limitFilter(
    `drawtext=text='In cinemas this ${month}':fontsize=18:fontcolor=white:x=60:y=290`,
    clips,
    2,
  );
}

function findClipIndex(clips: number[][], shot: number): number {
  return clips.findIndex(([id]) => parseFrameId(id).shot === shot);
}

const TIMECODE_FILTER = `drawtext=timecode='01\\:00\\:00\\:00':r=${FOOTAGE_RATE}:fontsize=20:fontcolor=white:box=1:boxcolor=black:x=250:y=325`;

const LETTERBOX = {
  filters: ['scale=480:270', 'pad=480:360:0:45'],
  size: { width: 480, height: 360 },
};

const SCENARIOS: Record<string, Scenario> = {
  're-export': clips => ({
    from: { clips },
    to: {
      clips,
      exportOptions: '-s 426x240 -c:v mpeg4 -q:v 4 -c:a ac3 -ar 32000',
    },
  }),
  recut: createRecut,
  'replaced shot': (clips, random) => ({
    from: { clips },
    to: { clips: clips.with(pickInteger(random, 0, 5), SPARE_CLIP) },
  }),
  'rate 25 to 29.97': createRateScenario('to', '29.97'),
  'rate 25 to 23.976': createRateScenario('to', '23.976'),
  'rate 29.97 to 25': createRateScenario('from', '29.97'),
  'rate 23.976 to 25': createRateScenario('from', '23.976'),
  'rate 25 to 29.97, by clip': createRateScenario('to', '29.97', {
    isPerClip: true,
  }),
  'rate 25 to 23.976, by clip': createRateScenario('to', '23.976', {
    isPerClip: true,
  }),
  'rate 25 to 29.97, silent': createRateScenario('to', '29.97', {
    isSilent: true,
  }),
  'new dissolve': clips => {
    const blends = createDissolve(clips[1], clips[2]);
    return {
      from: { clips },
      to: { clips, blends },
      changedIds: { picture: Object.keys(blends!).map(Number) },
    };
  },
  'kept dissolves': (clips, random) => {
    const blends = {
      ...createDissolve(clips[0], clips[1]),
      ...createDissolve(clips[4], clips[5]),
    };
    return {
      from: { clips, blends },
      to: { clips: trimClips(clips, random), blends },
    };
  },
  black: (clips, random) => {
    const [kept, removed, added] = [0, 100, 200].map(start =>
      listShotFrames(BLACK_SHOT, start, start + pickInteger(random, 8, 25)),
    );
    return {
      from: { clips: [kept, ...clips.toSpliced(2, 0, removed)] },
      to: { clips: [kept, ...trimClips(clips, random).toSpliced(5, 0, added)] },
    };
  },
  'repeated shots': (clips, random) => {
    const [keptCopy, newCopy] = [1, 4].map(index =>
      clips[index].slice(10, 45).map(id => id + COPY_ID_OFFSET),
    );
    return {
      from: { clips: clips.toSpliced(4, 0, keptCopy) },
      to: {
        clips: [...trimClips(clips, random).toSpliced(4, 0, keptCopy), newCopy],
      },
    };
  },
  'grade, word and logo': (clips, random) => {
    const grade = `eq=gamma=${1.06 + 0.1 * random()}:saturation=1.1`;
    const logo = 'drawbox=x=580:y=20:w=28:h=28:color=white@0.7:t=5';
    return {
      from: { clips, filters: [buildTitleFilter(clips, 'June')] },
      to: {
        clips,
        filters: [
          limitFilter(grade, clips, 0),
          buildTitleFilter(clips, 'July'),
          limitFilter(logo, clips, 4),
        ],
      },
      changedIds: { picture: [clips[0], clips[2], clips[4]].flat() },
    };
  },
  timecode: createRecutScenario(
    { filters: [TIMECODE_FILTER] },
    { filters: [TIMECODE_FILTER] },
  ),
  letterbox: createRecutScenario({}, LETTERBOX),
  'letterbox and word': clips => ({
    from: { clips, filters: [buildTitleFilter(clips, 'June')] },
    to: {
      clips,
      ...LETTERBOX,
      filters: [buildTitleFilter(clips, 'July'), ...LETTERBOX.filters],
    },
    changedIds: { picture: clips[2] },
  }),
  'new mix': clips => ({
    from: { clips },
    to: {
      clips,
      sounds: Object.fromEntries([
        ...clips[1].map((id, index) => [
          id,
          { frameId: SPARE_CLIP[index], gain: 1 },
        ]),
        ...clips[4].map(id => [id, { frameId: id, gain: 0.5 }]),
      ]),
    },
    changedIds: { sound: [...clips[1], ...clips[4]] },
  }),
  unrelated: clips => ({
    from: { clips: clips.slice(0, 4) },
    to: { clips: [...clips.slice(4), SPARE_CLIP] },
  }),
};

/** Another take of the motionless shot, which keeps its frame ids since no motion tells it from a retouch. */
function createMotionlessTake(clips: number[][], takeFrame: number): EditPair {
  const ids = clips[findClipIndex(clips, SHOTS.motionless)];
  const replaceFrames = <Value>(value: Value) =>
    Object.fromEntries(
      ids.map(id => [id, { frameId: id + takeFrame, ...value }]),
    );
  return {
    from: { clips },
    to: {
      clips,
      blends: replaceFrames({ weight: 1 }),
      sounds: replaceFrames({ gain: 1 }),
    },
    changedIds: {
      sound: ids,
      picture: takeFrame < DISPLACED_TAKE_FRAME ? [] : ids,
    },
  };
}

function createMovingTake(clips: number[][], shot: number): EditPair {
  const index = findClipIndex(clips, shot);
  const take = clips[index].map(id => id + SECOND_TAKE_FRAME);
  return { from: { clips }, to: { clips: clips.with(index, take) } };
}

/** These need to know what each shot shows. */
const GENERATED_FOOTAGE_SCENARIOS: Record<string, Scenario> = {
  'motionless jump cut': (clips, random) => {
    const index = findClipIndex(clips, SHOTS.motionless);
    const cut = clips[index].toSpliced(
      pickInteger(random, 12, 24),
      pickInteger(random, 4, 18),
    );
    return { from: { clips }, to: { clips: clips.with(index, cut) } };
  },
  'take, identical': clips => createMotionlessTake(clips, SECOND_TAKE_FRAME),
  'take, displaced': clips => createMotionlessTake(clips, DISPLACED_TAKE_FRAME),
  'take, swaying': clips => createMovingTake(clips, SHOTS.swaying),
  'take, moving': clips => createMovingTake(clips, SHOTS.lockedOff),
};

/** One pair for each scenario, all from one first cut of about 14 s. */
export function createPairs(
  seed: number,
  isGenerated: boolean,
): [string, EditPair][] {
  const random = createSeededRandom(seed);
  const shots = range(SHOT_COUNT - 1).map(shot => ({ shot, order: random() }));
  const clips = sortBy(shots, ['order']).map(({ shot }) =>
    listShotFrames(
      shot,
      HANDLE_FRAMES,
      SHOT_FRAMES - HANDLE_FRAMES - pickInteger(random, 0, 6),
    ),
  );
  return Object.entries({
    ...SCENARIOS,
    ...(isGenerated && GENERATED_FOOTAGE_SCENARIOS),
  }).map(([name, scenario]) => [
    name,
    scenario(clips, createSeededRandom(`${seed} ${name}`)),
  ]);
}
