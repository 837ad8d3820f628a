import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { comments } from '../../../server/src/features/comments/tables';
import { NOTES_PER_QUERY } from '../../../server/src/features/notes/exportedComments';
import { getNotesByToken } from '../../../server/src/features/notes/links';
import { seedComments } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const COMMENT_COUNT = NOTES_PER_QUERY + 1;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);

describe.each([
  ['on many frames', { resolved: false }],
  ['on one frame', { timecodeMs: 0 }],
])('notes %s', (_name, change) => {
  let asset;

  beforeAll(async () => {
    asset = await seedAsset(studio, { media: { kind: 'audio' } });
    await seedComments(studio, asset, COMMENT_COUNT);
    await server.db
      .update(comments)
      .set(change)
      .where(eq(comments.assetId, asset.id));
  });

  test.each(['csv', 'edl', 'premiere', 'fcpxml', 'avid'])(
    'stream as %s in batches that hold each note once',
    async format => {
      const { url } = await studio.admin.post(
        `/assets/${asset.id}/notes-link`,
        { format },
      );
      const file = await getNotesByToken(
        server.services,
        url.split('/').at(-1),
      );
      const batches = [];
      for await (const chunk of file.content) {
        batches.push(String(chunk).match(/Note \d+/g) ?? []);
      }
      expect(batches.map(({ length }) => length).filter(Boolean)).toEqual([
        NOTES_PER_QUERY,
        1,
      ]);
      expect(batches.flat().sort()).toEqual(
        range(COMMENT_COUNT)
          .map(index => `Note ${index}`)
          .sort(),
      );
    },
  );
});
