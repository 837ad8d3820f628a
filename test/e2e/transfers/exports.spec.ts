import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { media } from '../../../server/src/features/media/tables';
import {
  getButton,
  openBrowser,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/transferSteps';
import { recordToasts } from '../support/transientTexts';

const NAME = 'Shot list ä.txt';
const BYTES = Buffer.from('1A: ridge, wide');

async function uploadShotList({ admin, project }) {
  return waitForProcessing(
    admin,
    await uploadFile(admin, project.rootFolderId, BYTES, { name: NAME }),
  );
}

async function startExport(page) {
  await getButton(page, `Actions for ${NAME}`).tap();
  await getButton(page, 'Export').tap();
}

test('an export shows progress, can be cancelled, and is saved after Retry of a failure', async ({
  openApp,
  studio,
}) => {
  await uploadShotList(studio);
  const page = await openBrowser(openApp, studio);
  const releaseDownloads = await holdRequests(page, '**/downloads/*');
  const [heldRequest] = await Promise.all([
    page.waitForRequest('**/downloads/*'),
    startExport(page),
  ]);
  await expect(
    page.getByRole('progressbar', { name: 'Export progress' }),
  ).toBeVisible();
  await getButton(page, 'Cancel').tap();
  await expect.poll(() => heldRequest.failure()).not.toBeNull();
  await waitForSheetToClose(page);
  releaseDownloads();

  await page.route('**/downloads/*', route => route.abort(), { times: 1 });
  await startExport(page);
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  const savedDownload = page.waitForEvent('download');
  await getButton(page, 'Retry').tap();
  const download = await savedDownload;
  expect(download.suggestedFilename()).toBe(NAME);
  expect(await readFile(await download.path())).toEqual(BYTES);
});

test("a large export goes straight to the browser's download manager", async ({
  openApp,
  studio,
  server,
}) => {
  const { storageKey } = await uploadShotList(studio);
  await server.db
    .update(media)
    .set({ sizeBytes: 5e9 })
    .where(eq(media.storageKey, storageKey));
  const page = await openBrowser(openApp, studio);
  const listToasts = await recordToasts(page);
  const download = page.waitForEvent('download');
  await startExport(page);
  expect((await download).url()).toContain(`${server.url}/downloads/`);
  await expect
    .poll(listToasts)
    .toContainEqual(
      expect.stringContaining('Follow or cancel it in your browser'),
    );
  await waitForSheetToClose(page);
});
