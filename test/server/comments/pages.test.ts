import { beforeAll, beforeEach, expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import {
  ARROW_DRAWING,
  postComment,
  sendComment,
} from '../../support/comments';
import { parseCsv, requestNotes } from '../../support/readNotes';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const studio = setUpStudio(setUpTestServer(), beforeAll);
let document;
beforeEach(async ({ task }) => {
  document = await seedAsset(studio, {
    name: `${task.id}.pdf`,
    media: {
      kind: 'file',
      durationMs: null,
      previews: { ...EMPTY_PREVIEWS, pageCount: 12 },
    },
  });
});

test('a comment keeps its page, region and drawing', async () => {
  const fields = {
    page: 12,
    anchor: { x: 0.1, y: 0.2, w: 0.3, h: 0.4 },
    annotation: ARROW_DRAWING,
  };
  expect(await postComment(studio.reviewer, document, fields)).toMatchObject(
    fields,
  );
});

test('a comment without a page is about the whole document', async () => {
  expect((await postComment(studio.admin, document)).page).toBeNull();
});

test.each([
  [{ page: 0 }, 'A page is a whole number from 1.'],
  [{ page: 1.5 }, 'A page is a whole number from 1.'],
  [{ page: 13 }, 'This document ends at page 12.'],
  [{ anchor: { x: 0, y: 0 } }, 'on a document needs a page.'],
])('%j is refused', async (fields, expectedMessage) => {
  expect(await sendComment(studio.admin, document, fields)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(expectedMessage) },
  });
});

test('a comment on a video cannot have a page', async () => {
  const clip = await seedAsset(studio);
  expect((await sendComment(studio.admin, clip, { page: 1 })).status).toBe(400);
});

test('a search result names the page of its comment', async () => {
  await postComment(studio.admin, document, { page: 7, text: 'Zeppelin' });
  const { items } = await studio.admin.get('/search?q=zeppelin&type=comment');
  expect(items).toMatchObject([{ page: 7 }]);
});

test("the CSV lists notes by page, and gives a reply its thread's page", async () => {
  const { admin } = studio;
  const { id } = await postComment(admin, document, { page: 10 });
  await postComment(admin, document, { parentId: id });
  await postComment(admin, document, { page: 2 });
  await postComment(admin, document);
  const { body } = await requestNotes(admin, document, { format: 'csv' });
  expect(parseCsv(body).map(row => row.Page)).toEqual(['', '2', '10', '10']);
});
