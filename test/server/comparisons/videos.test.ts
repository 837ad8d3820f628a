import { memoize, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { mapFrame } from '../../../domain/frameMapping';
import { createAlignment } from '../../../server/src/media/matching/alignment/alignment';
import { reselectRuns } from '../../../server/src/media/matching/alignment/alignVersions';
import { joinFragments } from '../../../server/src/media/matching/alignment/refineOffset';
import { compareVideos } from '../../../server/src/media/matching/compareVideos';
import { mapPair } from '../../../server/src/media/matching/pair';
import {
  BT601,
  BT709,
  convertToRgb,
  convertToYuv,
} from '../../../server/src/media/matching/picture/colorMatrices';
import { placeCropBetweenBars } from '../../../server/src/media/matching/picture/cropPosition';
import { findFraming } from '../../../server/src/media/matching/picture/framing';
import { findOtherTakes } from '../../../server/src/media/matching/picture/otherTakes';
import { createPictureCosts } from '../../../server/src/media/matching/picture/pictureCosts';
import { computeShotSignatures } from '../../../server/src/media/matching/picture/shots';
import { BAND_COUNT } from '../../../server/src/media/matching/sound/spectrogram';
import { scoreRecut } from '../../media/scoreRecut';
import {
  BLACK_FRAME,
  createFrameReader,
  createVideoInputs,
  CUT_SIZE,
  hashNumbers,
  listShotFrames,
} from '../../support/generatedCuts';

const [A, B, C, D, E] = range(1, 6).map(shot => listShotFrames(shot));
const ORIGINAL = { frameIds: [...A, ...B, ...C] };
const WHOLE_PICTURE = { x: 0, y: 0, ...CUT_SIZE };
const WHOLE_MATCH = [{ fromFrame: 0, toFrame: 0, frameCount: 144 }];

/** Draws each frame once, although the matcher reads it several times. */
function compareCuts(from, to) {
  const inputs = createVideoInputs(from, to);
  const readers = mapPair(inputs.readers, reader => ({
    ...reader,
    readFrame: memoize(frame => reader.readFrame(frame).slice()),
  }));
  return compareVideos({ ...inputs, readers });
}

const compareIds = (fromIds, toIds) =>
  compareCuts({ frameIds: fromIds.flat() }, { frameIds: toIds.flat() });
const repeatFrame = (frameId, count) => Array(count).fill(frameId);
const isWithin = (frame, start, end) => frame >= start && frame < end;

function fillArea(samples, { x, y, width, height }, getLevel) {
  for (let row = y; row < y + height; row += 1) {
    const rowStart = row * CUT_SIZE.width;
    for (let column = x; column < x + width; column += 1) {
      const index = rowStart + column;
      samples[index] = getLevel(samples[index], column - x, row - y);
    }
  }
}

/** Eight digits in a black box. Each is a pattern of four stripes. */
function drawTimecode(samples, frame) {
  const text = `0100${String(Math.floor(frame / 24) * 100 + (frame % 24)).padStart(4, '0')}`;
  fillArea(
    samples,
    { x: 100, y: 78, width: 24, height: 4 },
    (_, column, row) =>
      Math.floor((5 * Number(text[Math.floor(column / 3)])) / 2 ** row) % 2
        ? 235
        : 16,
  );
}

/** A checkerboard averages to nothing in a signature. */
function addCheckerboard(samples, area, amplitude) {
  fillArea(
    samples,
    area,
    (level, column, row) => level + (-1) ** (column + row) * amplitude,
  );
}

function analyzeCuts(from, to) {
  const { timelines, readers } = createVideoInputs(from, to);
  return {
    timelines,
    signatures: mapPair(readers, reader => computeShotSignatures(reader, [])),
    createRun: (fromFrame, startFrame, endFrame) => ({
      startFrame,
      endFrame,
      alignment: createAlignment(timelines, fromFrame, startFrame, 1),
    }),
  };
}

function listShownIds(result, fromIds, frameCount) {
  return range(frameCount).map(
    frame => fromIds[mapFrame(result, 'to', frame).frame],
  );
}

describe('edits', () => {
  test('another export of the same cut has no change', () => {
    expect(compareCuts(ORIGINAL, ORIGINAL)).toEqual({
      state: 'ready',
      reason: null,
      matches: WHOLE_MATCH,
      changes: [],
    });
  });

  test('a jump cut in a locked-off shot is placed on its frame', () => {
    expect(
      compareIds([A, B, C], [A, B.slice(0, 20), B.slice(25), C]).changes,
    ).toEqual([{ kind: 'removed', fromFrame: 68, frameCount: 5 }]);
  });

  test('a jump that was discovered a frame late is moved to its frame', () => {
    const { timelines, signatures, createRun } = analyzeCuts(ORIGINAL, {
      frameIds: [...A, ...C],
    });
    const model = {
      ...createPictureCosts(timelines, signatures),
      isShotStart: () => false,
    };
    expect(
      reselectRuns(model, [createRun(0, 0, 48), createRun(97, 49, 96)]),
    ).toMatchObject([{ endFrame: 48 }, { startFrame: 48 }]);
  });

  test('a trim of one frame is found', () => {
    expect(compareIds([A, B, C], [A, B, C.slice(1)]).changes).toEqual([
      { kind: 'removed', fromFrame: 96, frameCount: 1 },
    ]);
  });

  test('a replaced shot is removed and added', () => {
    expect(compareIds([A, B, C], [A, D, C]).changes).toEqual([
      { kind: 'removed', fromFrame: 48, frameCount: 48 },
      { kind: 'added', toFrame: 48, frameCount: 48 },
    ]);
  });

  test('the shorter side of a reorder is the one that moved', () => {
    expect(compareIds([A, B, C], [C, A, B]).changes).toEqual([
      { kind: 'moved', toFrame: 0, frameCount: 48 },
    ]);
  });

  test('a moved shot of three frames is found', () => {
    const flash = D.slice(0, 3);
    expect(
      compareIds([A, B, C, flash, E], [A, flash, B, C, E]).changes,
    ).toEqual([{ kind: 'moved', toFrame: 48, frameCount: 3 }]);
  });

  test('a second use of a shot is added', () => {
    expect(compareIds([A, B, C], [A, B, C, B]).changes).toEqual([
      { kind: 'added', toFrame: 144, frameCount: 48 },
    ]);
  });

  test('a regraded copy before the unchanged shot is the one that is added', () => {
    const drawOverlay = (samples, frame) =>
      isWithin(frame, 96, 144) &&
      fillArea(samples, WHOLE_PICTURE, level => level + 30);
    const recut = { frameIds: [...ORIGINAL.frameIds, ...C], drawOverlay };
    expect(compareCuts(ORIGINAL, recut).changes).toEqual([
      { kind: 'added', toFrame: 96, frameCount: 48 },
    ]);
  });

  test('a repeated shot matches the copy that keeps the order', () => {
    const { matches } = compareIds(
      [B, A, C, B, E],
      [B, A, C, B.slice(10, 40), E],
    );
    expect(matches[1]).toEqual({
      fromFrame: 154,
      toFrame: 144,
      frameCount: 30,
    });
  });

  test('black that changes place is not a move', () => {
    const black = repeatFrame(BLACK_FRAME, 12);
    const { changes } = compareIds([A, black, B, C], [A, B, black, C]);
    expect(changes.map(({ kind }) => kind)).toEqual(['removed', 'added']);
  });

  test('another take from the same camera position is not a match', () => {
    expect(
      compareIds([A, B, C], [A, listShotFrames(2, 200, 248), C]).changes.map(
        ({ kind }) => kind,
      ),
    ).toEqual(['removed', 'added']);
  });

  describe('runs of one shot that differ in picture and sound', () => {
    /** Each of `fragments` has the arguments of `createRun`. */
    function findTakes(to, fragments) {
      const { timelines, signatures, createRun } = analyzeCuts(
        { frameIds: B },
        to,
      );
      const runs = fragments.map(([fromFrame, start, end]) =>
        createRun(fromFrame, start, end),
      );
      return findOtherTakes(timelines, signatures, {
        runs,
        picture: runs,
        sound: runs,
        subtleTakes: [],
      });
    }
    const findJumpCutTakes = drawOverlay =>
      findTakes({ frameIds: B.toSpliced(20, 8), drawOverlay }, [
        [0, 0, 20],
        [28, 20, 40],
      ]);

    test('are another take if each is brief, even where they adjoin', () => {
      const frameIds = [
        ...listShotFrames(2, 200, 234),
        ...B.slice(10, 17),
        ...B.slice(30, 37),
      ];
      expect(
        findTakes({ frameIds }, [
          [10, 34, 41],
          [30, 41, 48],
        ]),
      ).toMatchObject([
        { startFrame: 34, endFrame: 41 },
        { startFrame: 41, endFrame: 48 },
      ]);
    });

    test('are another take if they share only most of their motion', () => {
      const invertSubjectTop = samples =>
        fillArea(
          samples,
          { x: 60, y: 30, width: 30, height: 5 },
          level => 255 - level,
        );
      expect(findJumpCutTakes(invertSubjectTop)).toMatchObject([
        { startFrame: 0, endFrame: 20 },
        { startFrame: 20, endFrame: 40 },
      ]);
    });

    test('stay matched if they are regraded', () => {
      expect(
        findJumpCutTakes(samples =>
          fillArea(samples, WHOLE_PICTURE, level => level * 1.2),
        ),
      ).toEqual([]);
    });
  });

  describe('a nearly still shot with another sound', () => {
    /** The middle shot's subject, at `x`, brightens by `drift` levels each frame. */
    const createTake = (
      x,
      soundIds,
      { brightness = 0, drift = 1 / 3 } = {},
    ) => ({
      frameIds: [...A, ...repeatFrame(B[0], 48), ...C],
      soundIds: [...A, ...soundIds, ...C],
      drawOverlay: (samples, frame) => {
        if (isWithin(frame, 48, 96)) {
          const subject = { x, y: 20, width: 40, height: 40 };
          fillArea(samples, subject, level => level + (frame - 48) * drift);
          fillArea(samples, WHOLE_PICTURE, level => level + brightness);
        }
      },
    });

    test('is removed and added whole if its motion differs', () => {
      expect(
        compareCuts(createTake(20, B), createTake(100, D)).changes,
      ).toEqual([
        { kind: 'removed', fromFrame: 48, frameCount: 48 },
        { kind: 'added', toFrame: 48, frameCount: 48 },
      ]);
    });

    test('is removed and added if its drift shows only over a second', () => {
      const { changes } = compareCuts(
        createTake(20, B, { drift: 0.11 }),
        createTake(100, D),
      );
      expect(changes.map(({ kind }) => kind)).toEqual(['removed', 'added']);
    });

    /** A few pixels of the middle shot, at `x`, change by less than a changed picture's tolerance. */
    const createFaintTake = (x, soundIds, side = 40) => ({
      ...createTake(x, soundIds),
      drawOverlay: (samples, frame) =>
        isWithin(frame, 48, 96) &&
        addCheckerboard(
          samples,
          { x, y: 20, width: side, height: side },
          (frame - 72) / 5,
        ),
    });

    test('is removed and added if only motion too faint for one frame differs', () => {
      const { changes } = compareCuts(
        createFaintTake(20, B),
        createFaintTake(100, D),
      );
      expect(changes.map(({ kind }) => kind)).toEqual(['removed', 'added']);
    });

    test('is removed and added if the faint motion is that of a small subject', () => {
      const { changes } = compareCuts(
        createFaintTake(20, B, 9),
        createFaintTake(100, D, 9),
      );
      expect(changes.map(({ kind }) => kind)).toEqual(['removed', 'added']);
    });

    test('leaves the sound of a brief shot before the next such take unchanged', () => {
      const createCut = (x, firstSoundIds, lastSoundIds) => ({
        frameIds: [
          ...repeatFrame(B[0], 48),
          ...C.slice(0, 12),
          ...repeatFrame(D[0], 48),
        ],
        soundIds: [...firstSoundIds, ...C.slice(0, 12), ...lastSoundIds],
        drawOverlay: (samples, frame) =>
          !isWithin(frame, 48, 60) &&
          addCheckerboard(
            samples,
            { x, y: 20, width: 40, height: 40 },
            ((frame % 60) - 24) / 5,
          ),
      });
      const { changes } = compareCuts(
        createCut(20, B, D),
        createCut(100, A, E),
      );
      expect(changes.map(({ kind }) => kind)).toEqual([
        'removed',
        'added',
        'removed',
        'added',
      ]);
    });

    /** Each pixel of `area` drifts faintly, at a speed between -1 and 1. */
    const createDriftingTake = (soundIds, area, getSpeed) => ({
      ...createTake(0, soundIds),
      drawOverlay: (samples, frame) =>
        isWithin(frame, 48, 96) &&
        fillArea(
          samples,
          area,
          (level, column, row) =>
            level + (getSpeed(column, row) * (frame - 72)) / 5,
        ),
    });

    test('is removed and added if its subject moves alike only in part', () => {
      const subject = { x: 20, y: 20, width: 40, height: 40 };
      const { changes } = compareCuts(
        createDriftingTake(B, subject, column => (-1) ** column),
        createDriftingTake(
          D,
          subject,
          (column, row) => (-1) ** column * (row % 5 ? 1 : -1),
        ),
      );
      expect(changes.map(({ kind }) => kind)).toEqual(['removed', 'added']);
    });

    test('stays matched if only codec noise over the whole picture differs', () => {
      const [from, to] = [B, D].map((soundIds, seed) =>
        createDriftingTake(
          soundIds,
          WHOLE_PICTURE,
          (column, row) =>
            1.4 * (hashNumbers(row * CUT_SIZE.width + column, seed + 5) - 0.5),
        ),
      );
      expect(compareCuts(from, to).matches).toEqual(WHOLE_MATCH);
    });

    test('is only a change of sound if its faint motion is the same', () => {
      const { changes } = compareCuts(
        createFaintTake(20, B),
        createFaintTake(20, D),
      );
      expect(changes.map(({ kind }) => kind)).toEqual(['sound']);
    });

    test('stays matched if it is regraded', () => {
      expect(
        compareCuts(createTake(20, B), createTake(20, D, { brightness: 10 }))
          .matches,
      ).toEqual(WHOLE_MATCH);
    });
  });

  test('clips that share only black are unrelated', () => {
    const black = repeatFrame(BLACK_FRAME, 24);
    expect(compareIds([black, A, B], [black, C, D])).toMatchObject({
      state: 'unavailable',
      reason: 'unrelated',
    });
  });
});

describe('picture', () => {
  test.each([
    [
      'a mild grade',
      samples => fillArea(samples, WHOLE_PICTURE, level => level * 1.04),
    ],
    [
      'a small word',
      samples =>
        fillArea(samples, { x: 20, y: 70, width: 4, height: 2 }, () => 235),
    ],
    [
      'a moving title',
      (samples, frame) =>
        fillArea(
          samples,
          { x: 2 * (frame - 50), y: 8, width: 50, height: 14 },
          () => 235,
        ),
    ],
  ])('%s is a change on its exact frames', (_, draw) => {
    const drawOverlay = (samples, frame) =>
      isWithin(frame, 53, 91) && draw(samples, frame);
    expect(compareCuts(ORIGINAL, { ...ORIGINAL, drawOverlay })).toMatchObject({
      matches: WHOLE_MATCH,
      changes: [{ kind: 'picture', toFrame: 53, frameCount: 38 }],
    });
  });

  test('a title added over black is a change of picture', () => {
    const cut = { frameIds: [...A, ...repeatFrame(BLACK_FRAME, 24)] };
    const drawOverlay = (samples, frame) =>
      frame >= 48 &&
      fillArea(samples, { x: 50, y: 40, width: 60, height: 8 }, () => 235);
    expect(compareCuts(cut, { ...cut, drawOverlay }).changes).toEqual([
      { kind: 'picture', toFrame: 48, frameCount: 24 },
    ]);
  });

  test('a dissolve in place of a cut keeps its frames matched', () => {
    const handles = createFrameReader({
      frameIds: [...listShotFrames(2, 0, 8), ...listShotFrames(1, 48, 56)],
    });
    const cut = { frameIds: [...A, ...listShotFrames(2, 8, 104)] };
    const drawOverlay = (samples, frame) => {
      if (isWithin(frame, 40, 56)) {
        const weight = 0.5 - Math.abs(frame - 47.5) / 17;
        handles
          .readFrame(frame - 40)
          .forEach(
            (level, index) =>
              (samples[index] += weight * (level - samples[index])),
          );
      }
    };
    expect(compareCuts(cut, { ...cut, drawOverlay })).toMatchObject({
      matches: WHOLE_MATCH,
      changes: [{ kind: 'picture' }],
    });
  });

  test('a short dissolve whose two halves cancel in a mean is found', () => {
    const stills = [A[0], C[0]];
    const handles = createFrameReader({ frameIds: stills.toReversed() });
    const cut = {
      frameIds: [...repeatFrame(A[0], 20), ...repeatFrame(C[0], 4), ...C],
    };
    const drawOverlay = (samples, frame) =>
      isWithin(frame, 16, 24) &&
      handles.readFrame(Number(frame >= 20)).forEach((level, index) => {
        const weight = 0.5 - Math.abs(frame - 19.5) / 9;
        samples[index] += weight * (level - samples[index]);
      });
    expect(compareCuts(cut, { ...cut, drawOverlay }).changes).toMatchObject([
      { kind: 'picture' },
    ]);
  });

  test('a burnt-in timecode that a trim shifts is no change', () => {
    const trimmed = {
      frameIds: ORIGINAL.frameIds.slice(7),
      drawOverlay: drawTimecode,
    };
    expect(
      compareCuts({ ...ORIGINAL, drawOverlay: drawTimecode }, trimmed).changes,
    ).toEqual([{ kind: 'removed', fromFrame: 0, frameCount: 7 }]);
  });

  test('a burnt-in timecode in one version only is no change', () => {
    expect(
      compareCuts({ ...ORIGINAL, drawOverlay: drawTimecode }, ORIGINAL).changes,
    ).toEqual([]);
  });

  test('a timecode that is legible over only one shot is no change', () => {
    const drawOverlay = (samples, frame) =>
      frame < 48 && drawTimecode(samples, frame);
    expect(compareCuts({ ...ORIGINAL, drawOverlay }, ORIGINAL).changes).toEqual(
      [],
    );
  });

  test('the other colour matrix is no change only between HD and SD', () => {
    const drawColor = samples =>
      samples.fill(160, CUT_SIZE.width * CUT_SIZE.height);
    const drawOverlay = samples =>
      samples.set(
        convertToYuv(
          CUT_SIZE,
          convertToRgb(CUT_SIZE, drawColor(samples), BT601),
          BT709,
        ),
      );
    const inputs = createVideoInputs(
      { frameIds: A.slice(0, 8), drawOverlay: drawColor },
      { frameIds: A.slice(0, 8), drawOverlay },
    );
    expect(
      compareVideos({ ...inputs, highDefinitionSide: 'from' }).changes,
    ).toEqual([]);
    expect(compareVideos(inputs).changes).toHaveLength(1);
  });

  test('a shift of half a pixel is no change only after bars were cropped', () => {
    const drawBox = samples =>
      fillArea(
        samples,
        { x: 40, y: 30, width: 80, height: 20 },
        (level, _, row) => level + 160 * Math.sin((Math.PI * row) / 20) ** 2,
      );
    const drawOverlay = samples => {
      const { width, height } = CUT_SIZE;
      drawBox(samples);
      for (let index = width * height - 1; index >= 0; index -= 1) {
        samples[index] += Math.round(
          ((samples[index - width] ?? 16) - samples[index]) / 2,
        );
      }
    };
    const frameIds = repeatFrame(BLACK_FRAME, 16);
    const inputs = createVideoInputs(
      { frameIds, drawOverlay: drawBox },
      { frameIds, drawOverlay },
    );
    const pictureScale = { x: 1, y: 0.75 };
    expect(compareVideos({ ...inputs, pictureScale }).changes).toEqual([]);
    expect(compareVideos(inputs).changes).toHaveLength(1);
  });

  test('a crop follows bars that are a pixel off the centre', () => {
    const picture = { x: 0, y: 14, width: 160, height: 60 };
    const samples = createFrameReader({
      frameIds: [BLACK_FRAME],
      drawOverlay: frame => fillArea(frame, picture, () => 60),
    });
    expect(
      placeCropBetweenBars(samples, CUT_SIZE, { width: 160, height: 60 }),
    ).toEqual(picture);
  });

  test('a portrait version without bars is a reframed centre of the master', () => {
    const samples = createFrameReader({ frameIds: A });
    const sizes = {
      from: { width: 640, height: 360 },
      to: { width: 360, height: 450 },
    };
    expect(findFraming(sizes, { from: samples, to: samples })).toEqual({
      crops: { from: { width: 288, height: 360 }, to: sizes.to },
      isReframed: true,
      pictureScale: { x: 640 / 288, y: 1 },
    });
  });
});

describe('frame rates', () => {
  const from = { ...ORIGINAL, soundIds: [] };
  const trimmedIds = [...A.slice(9), ...B, ...C];

  test.each([12, 25, 30, 60])(
    'every frame of a conversion to %i fps maps exactly',
    rate => {
      const frameIds = range(Math.floor((trimmedIds.length * rate) / 24)).map(
        frame => trimmedIds[Math.floor(((frame + 0.3) * 24) / rate)],
      );
      const result = compareCuts(from, { frameIds, rate, soundIds: [] });
      expect(listShownIds(result, from.frameIds, frameIds.length)).toEqual(
        frameIds,
      );
      expect(result.changes).toEqual([
        { kind: 'removed', fromFrame: 0, frameCount: 9 },
      ]);
    },
  );

  describe('a motionless shot', () => {
    const freezeShot = ids => ids.map(id => (B.includes(id) ? B[0] : id));
    const convertTo30 = (ids, phase) =>
      range(Math.floor((ids.length - phase) / 0.8)).map(
        frame => ids[Math.floor(phase + 0.8 * frame)],
      );

    /** The shot's fine detail changes by `drift` levels each frame. */
    function compareConverted(shownIds, fromSoundIds, toSoundIds, drift = 0) {
      const createCut = (ids, soundIds) => ({
        frameIds: freezeShot(ids),
        soundIds,
        drawOverlay: (samples, frame) =>
          B.includes(ids[frame]) &&
          addCheckerboard(
            samples,
            { x: 20, y: 20, width: 40, height: 40 },
            drift * (ids[frame] - B[24]),
          ),
      });
      const inputs = createVideoInputs(
        createCut(ORIGINAL.frameIds, fromSoundIds),
        createCut(shownIds, toSoundIds),
      );
      inputs.timelines.to.rateNumerator = 30;
      return listShownIds(
        compareVideos(inputs),
        ORIGINAL.frameIds,
        shownIds.length,
      );
    }

    test('that is moved repeats frames in step with the moving shots', () => {
      const shownIds = convertTo30([...B, ...A.slice(9), ...C], 0.7);
      expect(compareConverted(shownIds, [], [])).toEqual(shownIds);
    });

    test.each([
      ['head', 0],
      ['middle', 15],
      ['tail', 38],
    ])('that lost its %s is placed by its fine detail', (_, start) => {
      const shownIds = convertTo30(
        [...A, ...B.toSpliced(start, 10), ...C],
        0.3,
      );
      expect(compareConverted(shownIds, [], [], 0.5)).toEqual(shownIds);
    });

    test.each([
      ['is trimmed at both ends', B.slice(7, 39)],
      ['has a jump cut soon after a trim', B.slice(4).toSpliced(8, 12)],
    ])('that %s is placed by its sound', (_, shotIds) => {
      const keptIds = [...A, ...shotIds, ...C];
      const shownIds = convertTo30(keptIds, 0.3);
      expect(compareConverted(shownIds, ORIGINAL.frameIds, keptIds)).toEqual(
        shownIds,
      );
    });
  });

  test('fragments of one conversion are joined under one offset', () => {
    const frameIds = range(100).map(
      frame => from.frameIds[Math.floor(((frame + 0.3) * 24) / 30)],
    );
    const { timelines, signatures } = analyzeCuts(from, {
      frameIds,
      rate: 30,
      soundIds: [],
    });
    const model = createPictureCosts(timelines, signatures);
    const runs = joinFragments(model, [
      { startFrame: 0, endFrame: 60, alignment: { offsetMs: 2, speed: 1 } },
      { startFrame: 60, endFrame: 100, alignment: { offsetMs: 10, speed: 1 } },
    ]);
    expect(runs).toMatchObject([{ startFrame: 0, endFrame: 100 }]);
  });

  test('a speed-up from 24 to 25 fps keeps every frame', () => {
    expect(compareCuts(from, { ...from, rate: 25 })).toMatchObject({
      matches: WHOLE_MATCH,
      changes: [],
    });
  });

  test('a variable rate matches its constant-rate export', () => {
    const keptFrames = range(144).filter(
      frame => frame % 17 !== 5 && !isWithin(frame, 60, 80),
    );
    const fromIds = keptFrames.map(frame => from.frameIds[frame]);
    const frameIds = range(144).map(
      frame => fromIds[keptFrames.findLastIndex(kept => kept <= frame)],
    );
    const inputs = createVideoInputs(
      { frameIds: fromIds, soundIds: [] },
      { frameIds, soundIds: [] },
    );
    inputs.timelines.from.frameTimesMs = keptFrames.map(
      frame => (frame * 1000) / 24,
    );
    const result = compareVideos(inputs);
    expect(listShownIds(result, fromIds, 144)).toEqual(frameIds);
    expect(result.changes).toEqual([]);
  });
});

describe('sound', () => {
  test.each([
    ['another sound', { soundIds: [...A, ...D, ...C] }],
    [
      'a level 3 dB lower',
      { getGain: frame => (isWithin(frame, 48, 96) ? 0.7 : 1) },
    ],
  ])('%s under one shot is a change', (_, sound) => {
    const expected = {
      matches: WHOLE_MATCH,
      changes: [{ kind: 'sound', toFrame: 48, frameCount: 48 }],
    };
    expect(
      scoreRecut(expected, compareCuts(ORIGINAL, { ...ORIGINAL, ...sound }))
        .faults,
    ).toEqual([]);
  });

  test('a sound track that is dropped is a change', () => {
    expect(
      compareCuts(ORIGINAL, { ...ORIGINAL, soundIds: [] }).changes,
    ).toEqual([{ kind: 'sound', toFrame: 0, frameCount: 144 }]);
  });

  test("an encoder's delay is no change", () => {
    expect(
      compareCuts(ORIGINAL, {
        ...ORIGINAL,
        soundIds: [BLACK_FRAME, ...ORIGINAL.frameIds],
      }).changes,
    ).toEqual([]);
  });

  test('sound places a cut in a motionless shot on its frame', () => {
    const createCut = cardIds => ({
      frameIds: [...A, ...repeatFrame(B[0], cardIds.length), ...C],
      soundIds: [...A, ...cardIds, ...C],
    });
    const { changes } = compareCuts(
      createCut(B),
      createCut(B.toSpliced(15, 10)),
    );
    expect(changes).toEqual([
      {
        kind: 'removed',
        fromFrame: 63,
        frameCount: 10,
      },
    ]);
  });

  test('steady room tone at a new level places a jump cut near the start of a motionless shot', () => {
    const trimmedIds = B.toSpliced(12, 4);
    const createCut = ({ length }) => ({
      frameIds: [...A, ...repeatFrame(B[0], length), ...C],
    });
    /** From 2 s on, every band stays within 3 dB of `level`. */
    const writeRoomTone = (spectrogram, soundIds, level) => {
      for (const offset of range(Math.floor((soundIds.length * 100) / 24))) {
        const soundId = soundIds[Math.floor((offset * 24) / 100)];
        spectrogram.set(
          range(BAND_COUNT).map(
            band => level - 6 + 12 * hashNumbers(soundId, band),
          ),
          (200 + offset) * BAND_COUNT,
        );
      }
    };
    const inputs = createVideoInputs(createCut(B), createCut(trimmedIds));
    writeRoomTone(inputs.spectrograms.from, B, 90);
    writeRoomTone(inputs.spectrograms.to, trimmedIds, 102);
    expect(compareVideos(inputs).matches).toEqual([
      { fromFrame: 0, toFrame: 0, frameCount: 60 },
      { fromFrame: 64, toFrame: 60, frameCount: 80 },
    ]);
  });

  test('sound finds a cut when the picture shows none', () => {
    const createCut = cardIds => ({
      frameIds: [...A, ...repeatFrame(B[0], cardIds.length)],
      soundIds: [...A, ...cardIds],
    });
    const result = compareCuts(createCut(B), createCut(B.toSpliced(15, 10)));
    expect(mapFrame(result, 'to', 70).frame).toBe(80);
  });

  test('sound finds trims at both ends of a motionless shot', () => {
    const card = repeatFrame(B[0], 40);
    const from = {
      frameIds: [...A, ...card, ...C],
      soundIds: [...A, ...B.slice(0, 40), ...C],
    };
    const to = {
      frameIds: [...A, ...card.slice(12), ...C],
      soundIds: [...A, ...B.slice(5, 33), ...C],
    };
    expect(compareCuts(from, to).matches[1]).toEqual({
      fromFrame: 53,
      toFrame: 48,
      frameCount: 28,
    });
  });

  test('music that runs on under a trim does not shift a motionless end card at another rate', () => {
    const frameIds = [...A, ...C, ...repeatFrame(B[0], 48)];
    const soundIds = listShotFrames(9, 0, 144);
    const inputs = createVideoInputs(
      { frameIds, soundIds },
      {
        frameIds: frameIds
          .toSpliced(48, 10)
          .filter((_, frame) => frame % 2 === 0),
        soundIds,
      },
    );
    inputs.timelines.to.rateNumerator = 12;
    expect(mapFrame(compareVideos(inputs), 'to', 60).frame).toBe(130);
  });

  test('music that runs on under a trim does not shift a motionless end card', () => {
    const frameIds = [...A, ...C, ...repeatFrame(B[0], 48)];
    const soundIds = listShotFrames(9, 0, 144);
    const { matches } = compareCuts(
      { frameIds, soundIds },
      { frameIds: frameIds.toSpliced(48, 10), soundIds },
    );
    expect(matches.at(-1)).toEqual({
      fromFrame: 58,
      toFrame: 48,
      frameCount: 86,
    });
  });

  test('sound over one still picture is matched by the sound', () => {
    const frameIds = repeatFrame(B[0], 144);
    const { changes } = compareCuts(
      { frameIds, soundIds: [...A, ...B, ...C] },
      { frameIds, soundIds: [...C, ...A, ...B] },
    );
    expect(changes).toEqual([{ kind: 'moved', toFrame: 0, frameCount: 48 }]);
  });
});
