import { expect, test } from 'vitest';
import { media } from '../../../server/src/features/media/tables';
import { planUploads } from '../../../src/features/transfers/queue/planUploads';
import { selectQueueSummary } from '../../../src/features/transfers/queue/queueSummary';
import { createItemClient, listLivePaths } from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitForState } from '../support/transferDevice';
import { SMALL_FILE, startUploader, THREE_CHUNKS } from './uploaderSteps';

const server = setUpTestServer();

/** Uploads `bytes` as "Take 1.bin" of a dropped folder. Resolves with the last upload once the queue is idle. */
async function dropFile(app, bytes, destination = {}) {
  await app.enqueueFiles([bytes], { skipsDuplicate: true, ...destination });
  await waitForState(
    app.queue.state,
    state => selectQueueSummary(state).activeCount === 0,
  );
  return app.listUploads().at(-1);
}

test('an identical file is counted as skipped, and none of its bytes are sent', async () => {
  const { app } = await startUploader(server);
  await dropFile(app, SMALL_FILE);
  await dropFile(app, SMALL_FILE);
  expect(app.files.sentChunks).toEqual([0]);
  expect(selectQueueSummary(app.queue.state.getState()).batchSkippedCount).toBe(
    1,
  );
});

test('a file of the same name and size but other bytes is uploaded, and only once', async () => {
  const { app, studio } = await startUploader(server);
  for (const text of ['Card A', 'Card B', 'Card B']) {
    await dropFile(app, Buffer.from(text));
  }
  expect(await listLivePaths(studio)).toEqual(['Take 1 (2).bin', 'Take 1.bin']);
});

test('a file that is dropped again while it waits is uploaded once', async () => {
  const { app, studio } = await startUploader(server);
  await app.enqueueFiles([SMALL_FILE], { skipsDuplicate: true });
  await dropFile(app, SMALL_FILE);
  expect(await listLivePaths(studio)).toEqual(['Take 1.bin']);
});

test('a copy in another folder or in the Trash is no duplicate', async () => {
  const { app, studio } = await startUploader(server);
  const { id: folderId } = await createFolder(studio, 'Day 1');
  await dropFile(app, SMALL_FILE, { folderId });
  const { resultAssetId } = await dropFile(app, SMALL_FILE);
  await createItemClient(studio).delete([{ id: resultAssetId }]);
  await dropFile(app, SMALL_FILE);
  expect(await listLivePaths(studio)).toEqual([
    'Day 1/',
    'Day 1/Take 1.bin',
    'Take 1.bin',
  ]);
});

test('a file that was stored without a checksum is read on the server, and skipped', async () => {
  const { app } = await startUploader(server);
  await dropFile(app, THREE_CHUNKS);
  await server.db.update(media).set({ checksum: null, uploadedName: null });
  expect(await dropFile(app, THREE_CHUNKS)).toMatchObject({ isSkipped: true });
});

test('a lost file is not reattached if two folders wait for its name and size', async () => {
  const { app, studio } = await startUploader(server);
  app.queue.setSuspended(true);
  for (const name of ['A cam', 'B cam']) {
    const { id: folderId } = await createFolder(studio, name);
    await app.enqueueFiles([SMALL_FILE], { folderId, skipsDuplicate: true });
  }
  app.files.bytesById.clear();
  await app.restartApp();
  const file = app.files.addFile('Take 1.bin', SMALL_FILE);
  expect(await app.queue.reattachFiles([file])).toEqual([file]);
});

test('captions picked for another video do not resume the upload for the first', () => {
  const request = { file: { name: 'Export.srt', sizeBytes: 9 }, folderId: 'f' };
  const cancelled = {
    ...request,
    captionedVersionId: 'first',
    state: 'cancelled',
    uploadId: 'opened',
  };
  const { uploads } = planUploads(
    [{ ...request, captionedVersionId: 'second' }],
    [cancelled],
    () => 1,
  );
  expect(uploads[0].uploadId).toBeUndefined();
});
