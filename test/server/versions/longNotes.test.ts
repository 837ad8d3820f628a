import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import {
  MAX_COMMENT_LENGTH,
  MAX_MARKER_TEXT_LENGTH,
} from '../../../domain/limits';
import { seedComments } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const COMMENT_COUNT = MAX_MARKER_TEXT_LENGTH / MAX_COMMENT_LENGTH + 1;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
let notesPath: string;

beforeAll(async () => {
  const asset = await seedAsset(studio);
  await seedComments(
    studio,
    { ...asset, durationMs: COMMENT_COUNT },
    COMMENT_COUNT,
  );
  await server.db.execute(
    sql`update comments set text = rpad(text, ${MAX_COMMENT_LENGTH}, '.')`,
  );
  notesPath = `/assets/${asset.id}/notes`;
});

test('a CSV of several batches holds each comment once, in order', async () => {
  const csv = String(await studio.admin.get(`${notesPath}?format=csv`));
  expect(csv.match(/Note \d+/g)).toEqual(
    range(COMMENT_COUNT).map(index => `Note ${index}`),
  );
});

test('a marker file of too much text is refused', async () => {
  await expect(studio.admin.get(`${notesPath}?format=edl`)).rejects.toThrow(
    'Export them as CSV.',
  );
});
