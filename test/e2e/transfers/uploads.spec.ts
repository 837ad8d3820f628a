import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { CHUNK_BYTES } from '../../../domain/limits';
import { createClip, createStill } from '../../support/mediaFixtures';
import { createStudio } from '../../support/studio';
import { startTestServer } from '../../support/testServer';
import { getButton, getHeading, openBrowser } from '../support/browserSteps';
import { PAGES_DIRECTORY } from '../support/buildPages';
import { expect, test } from '../support/fixtures';
import { restartApp } from '../support/reviewSteps';
import {
  chooseFiles,
  getTransferRows,
  getUploadBar,
  holdRequests,
  uploadFromBrowser,
} from '../support/transferSteps';

test('acceptance 2: of six videos, three upload and three wait; all reach done with a thumbnail', async ({
  openApp,
  studio,
}) => {
  const buffer = await readFile(
    await createClip({ seconds: 0.2, hasAudio: false }),
  );
  const page = await openBrowser(openApp, studio);
  const releaseChunks = await holdRequests(page, '**/chunks/*');
  await uploadFromBrowser(
    page,
    range(1, 7).map(take => ({
      name: `Take ${take}.mp4`,
      mimeType: 'video/mp4',
      buffer,
    })),
  );

  await expect(getUploadBar(page)).toContainText('Uploading 3 of 6');
  await getUploadBar(page).tap();
  await expect(page.getByText('3 uploading · 3 queued')).toBeVisible();
  await expect(getTransferRows(page, 'Uploading')).toHaveCount(3);
  await expect(getTransferRows(page, 'Queued')).toHaveCount(3);

  releaseChunks();
  await expect(getTransferRows(page, 'Done · Alpine spot')).toHaveCount(6);
  await getButton(page, 'Back').tap();
  const thumbnails = page.getByTestId('asset-tile').locator('img');
  await expect
    .poll(() =>
      thumbnails.evaluateAll(
        images =>
          images.filter((image: HTMLImageElement) => image.naturalWidth > 0)
            .length,
      ),
    )
    .toBe(6);
});

test('acceptance 3: a checksum mismatch fails with "File corrupted", offers Retry and makes no asset', async ({
  openApp,
}) => {
  const storage = Object.assign(new MemoryStorage(), { forceMismatch: true });
  const server = await startTestServer({
    services: { storage },
    pagesDirectory: PAGES_DIRECTORY,
  });
  try {
    const page = await openBrowser(openApp, await createStudio(server));
    await uploadFromBrowser(page, await createStill());
    await expect(getUploadBar(page)).toContainText('1 upload failed');
    await expect(getHeading(page, 'No media yet')).toBeVisible();
    await getUploadBar(page).tap();
    await expect(getTransferRows(page, 'Still.jpg')).toContainText(
      'File corrupted',
    );
    await expect(getButton(page, 'Retry Still.jpg')).toBeVisible();
    await page.close();
  } finally {
    await server.stop();
  }
});

test('after a reload, the queue asks for the file again and sends only the missing chunk', async ({
  openApp,
  studio,
}, testInfo) => {
  const bytes = Buffer.concat([
    Buffer.from('Project'),
    randomBytes(CHUNK_BYTES),
  ]);
  const path = testInfo.outputPath('Edit #1 100%.drp');
  await writeFile(path, bytes);
  const page = await openBrowser(openApp, studio);
  const releaseLastChunk = await holdRequests(page, '**/chunks/1');
  const lastChunkRequest = page.waitForRequest('**/chunks/1');
  await uploadFromBrowser(page, path);
  await lastChunkRequest;

  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    dialog.accept();
  });
  await restartApp(page);
  expect(dialogTypes).toEqual(['beforeunload']);
  releaseLastChunk();
  const chunkUrls = [];
  page.on(
    'request',
    request => request.method() === 'PUT' && chunkUrls.push(request.url()),
  );
  await expect(getUploadBar(page)).toContainText(
    '1 upload needs its file again',
  );
  await getUploadBar(page).tap();
  const completion = page.waitForResponse('**/complete');
  await chooseFiles(page, 'Choose Edit #1 100%.drp again', path);
  await expect(getTransferRows(page)).toContainText('Done');

  expect(chunkUrls).toEqual([expect.stringMatching(/chunks\/1$/)]);
  const { assetId } = await (await completion).json();
  const link = await studio.admin.post(`/assets/${assetId}/download-link`, {});
  expect(bytes.equals(await studio.admin.get(link.url))).toBe(true);
});
