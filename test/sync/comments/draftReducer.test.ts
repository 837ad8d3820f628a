import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  detachFromVersion,
  reduceDraft,
} from '../../../src/features/comments/drafts/draftReducer';
import {
  buildCommentEdit,
  restoreDraft,
} from '../../../src/features/comments/drafts/draftRequest';
import {
  EMPTY_DRAFT,
  widensAudience,
} from '../../../src/features/comments/drafts/drafts';
import { ARROW_DRAWING } from '../../support/comments';

const PROJECT = { audience: 'project', shareId: null };
const TEAM = { audience: 'team', shareId: null };
const SHARE = { audience: 'share', shareId: 'first' };
const OTHER_SHARE = { audience: 'share', shareId: 'second' };

const TIME = { timecodeMs: 4000, frame: 100 };
const DRAW = {
  type: 'setDrawing',
  drawing: { ...ARROW_DRAWING, time: TIME, isTimed: true },
};
const CANCEL = { type: 'cancel' };
const changeText = text => ({ type: 'changeText', text });
const chooseAudience = choice => ({ type: 'chooseAudience', choice });
const startReply = thread => ({
  type: 'startReply',
  replyTo: { ...thread, threadId: 'thread' },
});
const startEdit = thread => ({
  type: 'startEdit',
  comment: { ...thread, text: 'Posted', mentionedUserIds: [] },
});
const applyActions = (...actions) => actions.reduce(reduceDraft, EMPTY_DRAFT);
const buildEdit = draft =>
  buildCommentEdit(draft, 'asset', { durationMs: 10_000 }, []);

test('emptying a draft releases its frame', () => {
  const draft = applyActions(
    changeText('a'),
    { type: 'holdFrame', time: TIME },
    changeText(''),
  );
  expect(draft.time).toBeNull();
});

test("a drawing keeps the range's start on its frame", () => {
  const draft = applyActions(DRAW, {
    type: 'setRange',
    time: { timecodeMs: 0, frame: 0 },
  });
  expect(draft.time).toBe(TIME);
});

test('sending a reply keeps the unsent drawing', () => {
  expect(
    applyActions(DRAW, startReply(TEAM), changeText('Yes'), {
      type: 'markSent',
    }),
  ).toEqual(applyActions(DRAW));
});

test.each(['cancel', 'markSent'])(
  '%s of an edit brings back the draft',
  type => {
    const actions = [chooseAudience(TEAM), changeText('Mine')];
    expect(
      applyActions(...actions, startEdit(SHARE), changeText('Reworded'), {
        type,
      }),
    ).toEqual(applyActions(...actions));
  },
);

test.each([
  [TEAM, SHARE, true],
  [TEAM, PROJECT, true],
  [PROJECT, SHARE, true],
  [SHARE, PROJECT, true],
  [SHARE, OTHER_SHARE, true],
  [SHARE, SHARE, false],
  [PROJECT, TEAM, false],
])(
  'a file for %j, as a reply in %j, has more readers: %s',
  (choice, thread, expected) => {
    const draft = applyActions(chooseAudience(choice), {
      type: 'attachFile',
      file: {},
    });
    expect(widensAudience(draft, thread)).toBe(expected);
  },
);

test('an empty draft can become any reply', () => {
  expect(widensAudience(applyActions(chooseAudience(TEAM)), SHARE)).toBe(false);
});

test('no sequence of steps shows text or strokes to readers that they were not made for', () => {
  const audience = fc.constantFrom(PROJECT, TEAM, SHARE, OTHER_SHARE);
  const steps = {
    reply: (draft, thread) =>
      widensAudience(draft, thread)
        ? draft
        : reduceDraft(draft, startReply(thread)),
    edit: (draft, thread) => reduceDraft(draft, startEdit(thread)),
    cancel: draft => reduceDraft(draft, CANCEL),
    move: detachFromVersion,
    restore: draft => restoreDraft(buildEdit(draft)),
  };
  const sequence = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(steps)), audience),
  );

  fc.assert(
    fc.property(
      audience,
      fc.option(audience, { freq: 2 }),
      sequence,
      (choice, thread, stepList) => {
        let draft = applyActions(
          chooseAudience(choice),
          DRAW,
          thread ? startReply(thread) : CANCEL,
          changeText('Over budget'),
        );
        for (const [name, target] of stepList) {
          draft = steps[name](draft, target);
          const { request } = buildEdit(draft);
          const readers = {
            audience: request.audience,
            shareId: request.shareId,
          };
          expect([TEAM, thread ?? choice]).toContainEqual(readers);
          expect([TEAM, choice]).toContainEqual(
            request.annotation ? readers : TEAM,
          );
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

const SQUARE_CROP = { aspectRatio: 1, position: 0 };
const WIDE_CROP = { aspectRatio: 2.39, position: 0 };

test.each([
  [
    'keeps the frame guide that it began with',
    { type: 'holdCrop', crop: WIDE_CROP },
    SQUARE_CROP,
  ],
  [
    'takes a frame guide that is chosen later',
    { type: 'setCrop', crop: WIDE_CROP },
    WIDE_CROP,
  ],
  ['releases its frame guide once it is empty', changeText(''), null],
])('a draft %s', (_name, action, expected) => {
  const draft = applyActions(
    changeText('a'),
    { type: 'holdCrop', crop: SQUARE_CROP },
    action,
  );
  expect(draft.crop).toBe(expected);
});
