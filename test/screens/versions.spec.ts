import { getClipPath } from '../../dev/demo/media/clips';
import { renderSound } from '../../dev/demo/media/renderSound';
import { renderStill } from '../../dev/demo/media/renderStill';
import { openComments } from '../e2e/comments/commentPage';
import {
  controlPlayer,
  getPlayerPath,
  uploadAsset,
} from '../e2e/player/playerPage';
import {
  getButton,
  getRadio,
  openBrowser,
  selectTiles,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import {
  chooseFiles,
  holdRequests,
  uploadFromBrowser,
} from '../e2e/support/transferSteps';
import { ARROW_DRAWING, postComment } from '../support/comments';
import { createNumberedClip } from '../support/numberedClips';
import {
  captureScreen,
  captureSheet,
  captureTransientState,
} from './support/captureScreen';

test('versions', async ({ openApp, studio }) => {
  test.slow();
  const { admin, member, reviewer } = studio;
  const name = 'Golden hour.mp4';
  const clip = await uploadAsset(
    studio,
    getClipPath('golden-hour-ungraded'),
    name,
  );
  const root = await postComment(reviewer, clip, {
    text: 'The sky feels flat. Can we warm it up and bring back the ridge line?',
    timecodeMs: 1000,
  });
  await postComment(member, clip, { text: 'On it.', parentId: root.id });
  await postComment(member, clip, {
    text: 'Soften this flare.',
    timecodeMs: 3000,
    annotation: ARROW_DRAWING,
  });
  await postComment(reviewer, clip, { text: 'Music is a touch loud overall.' });
  await uploadAsset(studio, getClipPath('golden-hour'), name, clip.id);
  await postComment(member, clip, {
    text: 'The new grade is in.',
    timecodeMs: 500,
  });

  const page = await openApp(admin, getPlayerPath(clip));
  await (await controlPlayer(page)).waitForSource(/./);
  await captureScreen(page, 'versions-player');

  await getButton(page, /^Versions/).tap();
  await captureScreen(page, 'versions-list');
  await getRadio(page, /^Version 1/).tap();
  await waitForSheetToClose(page);
  await getButton(page, 'More').tap();
  await captureScreen(page, 'versions-menu');
  await getButton(page, 'Export notes').tap();
  await page.getByLabel('Start timecode').waitFor();
  await captureScreen(page, 'versions-export');
  await page.getByLabel('Start timecode').fill('01:00:00:30');
  await captureSheet(page, 'Export 3 notes', 'versions-export-invalid');

  await holdRequests(page, '**/chunks/*');
  await getButton(page, 'More').tap();
  await getButton(page, 'Upload new version').tap();
  await getButton(page, 'Choose from Files').waitFor();
  await captureScreen(page, 'versions-upload');
  await chooseFiles(page, 'Choose from Files', getClipPath('golden-hour'));
  await waitForSheetToClose(page);
  await captureScreen(page, 'versions-notices');

  const browser = await openBrowser(openApp, studio, { user: member });
  await uploadFromBrowser(browser, {
    name,
    mimeType: 'video/mp4',
    buffer: Buffer.from('clip'),
  });
  await captureScreen(browser, 'versions-conflict');
  await getButton(browser, 'Cancel').tap();
  await waitForSheetToClose(browser);
  await selectTiles(browser, name);
  await getButton(browser, 'More').tap();
  await getButton(browser, 'Export notes').tap();
  await captureScreen(browser, 'versions-selection');

  const sound = await uploadAsset(studio, renderSound(1, 3), 'Score.wav');
  await browser.goto(getPlayerPath(sound));
  await controlPlayer(browser);
  await getButton(browser, 'More').tap();
  await getButton(browser, 'Export notes').tap();
  await getRadio(browser, '29.97').tap();
  await captureScreen(browser, 'versions-export-empty');
});

test('notes of a variable-rate clip', async ({ openApp, studio }) => {
  const path = await createNumberedClip({
    rate: '17',
    timingFilter: 'select=mod(n+1\\,10)',
  });
  const clip = await uploadAsset(studio, path, 'Screen recording.mp4');
  await postComment(studio.reviewer, clip, { timecodeMs: 1000 });
  const page = await openApp(studio.member, getPlayerPath(clip));
  await controlPlayer(page);
  await getButton(page, 'More').tap();
  await getButton(page, 'Export notes').tap();
  await expect(getRadio(page, 'As in the Player (17)')).toBeChecked();
  await captureScreen(page, 'versions-export-rate');
});

test('a removed version and a failed upload', async ({ openApp, studio }) => {
  const name = 'Key art.jpg';
  const still = await uploadAsset(studio, await renderStill(0), name);
  await uploadAsset(studio, await renderStill(1), name, still.id);
  const page = await openApp(studio.admin, getPlayerPath(still));
  await captureTransientState(
    page,
    'versions-removed',
    async () => {
      await getButton(page, 'More').tap();
      await getButton(page, 'Versions').tap();
      await getButton(page, 'Remove v1').tap();
      await expect(getButton(page, 'Undo')).toBeVisible();
    },
    () => getButton(page, 'Undo').tap(),
  );

  await page.route('**/complete', route =>
    route.continue({ postData: '{"checksum":"0"}' }),
  );
  await getButton(page, 'More').tap();
  await getButton(page, 'Upload new version').tap();
  await chooseFiles(page, 'Choose from Files', {
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await renderStill(2)),
  });
  await expect(page.getByText(/^The new version wasn't/)).toBeVisible();
  await captureScreen(page, 'versions-upload-error');
});

test('a version that is removed during a review', async ({
  openApp,
  studio,
}) => {
  const name = 'Key art.jpg';
  const { id } = await uploadAsset(studio, await renderStill(0), name);
  const still = await uploadAsset(studio, await renderStill(1), name, id);
  const { page, input } = await openComments(openApp, studio.reviewer, still);
  await input.fill('The sky is too warm.');
  await input.blur();
  await studio.admin.delete(`/versions/${still.versionId}`);
  await expect(getButton(page, /^Your draft/)).toBeVisible();
  await captureScreen(page, 'versions-gone');
});
