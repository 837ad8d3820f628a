import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import {
  ARROW_DRAWING,
  listComments,
  postComment,
  sendComment,
} from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const FILM_TIMING = {
  rateNumerator: 24000,
  rateDenominator: 1001,
  frameCount: 1438,
  firstFrameMs: 0,
  frameTimesKey: null,
  startTimecode: null,
  dropFrame: false,
};

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio, {
    media: { previews: { ...EMPTY_PREVIEWS, frameTiming: FILM_TIMING } },
  });
});

function buildDrawing(stroke) {
  return {
    timecodeMs: 0,
    annotation: { strokes: [{ ...ARROW_DRAWING.strokes[0], ...stroke }] },
  };
}

describe('position', () => {
  test('derives the frames of a comment that gives only times', async () => {
    const comment = await postComment(studio.member, asset, {
      timecodeMs: 12_000,
      endTimecodeMs: 60_000,
    });
    expect(comment).toMatchObject({
      timecodeMs: 12_000,
      frame: 287,
      endFrame: 1437,
    });
  });

  test('keeps the frame that the device reports', async () => {
    const comment = await postComment(studio.member, asset, {
      timecodeMs: 12_000,
      frame: 288,
    });
    expect(comment.frame).toBe(288);
  });

  test('accepts a region that ends at the edge of the picture', async () => {
    const anchor = { x: 0.7, y: 0.1, w: 1 - 0.7, h: 0.9 };
    const comment = await postComment(studio.member, asset, {
      timecodeMs: 0,
      anchor,
    });
    expect(comment.anchor).toEqual(anchor);
  });

  test('refuses a pin on a sound', async () => {
    const sound = await seedAsset(studio, { media: { kind: 'audio' } });
    const reply = await sendComment(studio.member, sound, {
      timecodeMs: 0,
      anchor: { x: 0, y: 0 },
    });
    expect(reply.body.message).toMatch(/Only a video, an image or a PDF/);
  });

  test('refuses a time on an image', async () => {
    const image = await seedAsset(studio, {
      media: { kind: 'image', durationMs: null },
    });
    const reply = await sendComment(studio.member, image, { timecodeMs: 500 });
    expect(reply.body.message).toMatch(/no duration/);
  });
});

test.each([
  ['blank text', { text: ' \n\u00a0' }, /Write a comment/],
  [
    'a pin without text',
    { text: '', timecodeMs: 0, anchor: { x: 0, y: 0 } },
    /Write a comment/,
  ],
  ['10,001 characters', { text: 'a'.repeat(10_001) }, /10,000 characters/],
  ['a NUL character', { text: 'a\0b' }, /can't be saved/],
  ['a time past the duration', { timecodeMs: 60_001 }, /past the end/],
  [
    'an end past the duration',
    { timecodeMs: 0, endTimecodeMs: 60_001 },
    /past the end/,
  ],
  ['a frame past the last', { timecodeMs: 0, frame: 1438 }, /past the end/],
  ['a frame without a time', { frame: 3 }, /needs its time/],
  [
    'an end before the start',
    { timecodeMs: 900, endTimecodeMs: 800 },
    /end after it starts/,
  ],
  ['a pin without a time', { anchor: { x: 0, y: 0 } }, /needs a time/],
  [
    'a pin outside the picture',
    { timecodeMs: 0, anchor: { x: 1.2, y: 0 } },
    /inside the picture/,
  ],
  [
    'an overflowing region',
    { timecodeMs: 0, anchor: { x: 0.8, y: 0, w: 0.3, h: 0.1 } },
    /inside the picture/,
  ],
  [
    'a region without a height',
    { timecodeMs: 0, anchor: { x: 0, y: 0, w: 0.3 } },
    /width and a height/,
  ],
  ['markup as a stroke colour', buildDrawing({ color: 'url(#x)' }), /#rrggbb/],
  [
    'an arrow with one point',
    buildDrawing({ points: [[0, 0]] }),
    /exactly two points/,
  ],
  [
    '20,001 points',
    buildDrawing({ tool: 'pen', points: Array(20_001).fill([0.1234, 0.1234]) }),
    /20,000 points/,
  ],
])('refuses %s', async (_name, fields, expectedMessage) => {
  const reply = await sendComment(studio.member, asset, fields);
  expect(reply).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(expectedMessage) },
  });
  expect(await listComments(studio.member, asset)).toEqual([]);
});

test('counts an emoji as one character', async () => {
  const text = '🎬'.repeat(10_000);
  expect((await postComment(studio.member, asset, { text })).text).toBe(text);
});

test('normalizes pasted line endings and accents', async () => {
  const comment = await postComment(studio.member, asset, {
    text: ' Cafe\u0301\r\nshot\r\n',
  });
  expect(comment.text).toBe('Café\nshot');
});

test('stores a drawing without text under its annotationKey', async () => {
  const comment = await postComment(studio.member, asset, {
    text: '',
    timecodeMs: 0,
    annotation: ARROW_DRAWING,
  });
  expect(
    await studio.reviewer.get(`/annotations/${comment.annotationKey}`),
  ).toEqual(ARROW_DRAWING);
});

describe('repeated id', () => {
  test('concurrent repeats create one comment', async () => {
    const id = randomUUID();
    await Promise.all(
      [1, 2, 3].map(() => postComment(studio.member, asset, { id })),
    );
    expect(await listComments(studio.member, asset)).toHaveLength(1);
  });

  test('a repeat does not revive a deleted comment', async () => {
    const { id } = await postComment(studio.member, asset);
    await studio.member.delete(`/comments/${id}`);
    await postComment(studio.member, asset, { id });
    expect(await listComments(studio.member, asset)).toEqual([]);
  });

  test("another author's id is a conflict", async () => {
    const { id } = await postComment(studio.member, asset);
    expect((await sendComment(studio.admin, asset, { id })).status).toBe(409);
  });
});

describe('replies', () => {
  test('a reply to a reply joins the same thread', async () => {
    const root = await postComment(studio.member, asset);
    const first = await postComment(studio.admin, asset, { parentId: root.id });
    const second = await postComment(studio.member, asset, {
      parentId: first.id,
    });
    expect(second.parentId).toBe(root.id);
  });

  test('a parent on another asset is not found', async () => {
    const root = await postComment(studio.member, await seedAsset(studio));
    expect(
      (await sendComment(studio.member, asset, { parentId: root.id })).status,
    ).toBe(404);
  });
});
