import { isNull } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { toSearchKey } from '../../domain/text';
import { comments } from '../../server/src/features/comments/tables';
import { storeChecksumJob } from '../../server/src/features/media/checksum';
import { media } from '../../server/src/features/media/tables';
import { runQueuedJobs } from '../support/runQueuedJobs';
import { startReleaseServer } from './releaseServer';

let server;

beforeAll(async () => {
  const started = await startReleaseServer(
    '1.0.0-f34e0d1',
    "update comments set text = 'CAFÉ ' || text;",
  );
  server = started.server;
  return started.stopServer;
});

const listMedia = () => server.db.select().from(media).orderBy(media.id);

test('stored comments get their search keys', async () => {
  await runQueuedJobs(server, 'index_comments');
  expect(await server.db.$count(comments, isNull(comments.searchKey))).toBe(0);
  const [{ text, searchKey }] = await server.db.select().from(comments);
  expect(searchKey).toBe(toSearchKey(text));
});

test('stored media gets a file name', async () => {
  expect((await listMedia()).map(row => row.uploadedName)).not.toContain(null);
});

test("the checksums from recent uploads' digests equal those of the stored bytes", async () => {
  const migratedRows = await listMedia();
  await server.db.update(media).set({ checksum: null });
  for (const { id } of migratedRows) {
    await storeChecksumJob.run(
      server.services,
      { mediaId: id },
      { signal: new AbortController().signal, isLastAttempt: true },
    );
  }
  expect((await listMedia()).map(row => row.checksum)).toEqual(
    migratedRows.map(row => row.checksum),
  );
});
