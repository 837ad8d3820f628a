import { getClipPath } from '../../dev/demo/media/clips';
import { renderSound } from '../../dev/demo/media/renderSound';
import {
  controlPlayer,
  getPlayerPath,
  uploadAsset,
} from '../e2e/player/playerPage';
import {
  closeSheet,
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
import { PHONE } from '../support/chromium';
import { ARROW_DRAWING, postComment } from '../support/comments';
import { captureScreen } from './captureScreen';

const PHONE_ONLY = { phone: PHONE.viewport };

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
  await captureScreen(page, 'versions-player', PHONE_ONLY);
  await getButton(page, /^Notes from v1/).tap();
  await page.getByRole('checkbox').nth(1).tap();
  await captureScreen(page, 'versions-checklist');

  await getButton(page, /^Versions/).tap();
  await captureScreen(page, 'versions-list');
  await getButton(page, 'Compare with v1').tap();
  await expect(page.locator('video + canvas[hidden]')).toHaveCount(2);
  await captureScreen(page, 'versions-wipe');
  await captureScreen(page, 'versions-wipe', {
    landscape: { width: 844, height: 390 },
  });

  await getRadio(page, 'v1').tap();
  await getButton(page, 'Stop comparing').tap();
  await getButton(page, 'More').tap();
  await captureScreen(page, 'versions-menu', PHONE_ONLY);
  await getButton(page, 'Export notes').tap();
  await page.getByLabel('Start timecode').waitFor();
  await captureScreen(page, 'versions-export');
  await page.getByLabel('Start timecode').fill('01:00:00:30');
  await getButton(page, 'Export 3 notes').tap();
  await captureScreen(page, 'versions-export-invalid', PHONE_ONLY);
  await closeSheet(page);

  await holdRequests(page, '**/chunks/*');
  await getButton(page, 'More').tap();
  await getButton(page, 'Upload new version').tap();
  await getButton(page, 'Choose from Files').waitFor();
  await captureScreen(page, 'versions-upload', PHONE_ONLY);
  await chooseFiles(page, 'Choose from Files', getClipPath('golden-hour'));
  await waitForSheetToClose(page);
  await captureScreen(page, 'versions-notices', PHONE_ONLY);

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
  await getButton(browser, 'Export notes').tap();
  await captureScreen(browser, 'versions-selection', PHONE_ONLY);

  const sound = await uploadAsset(studio, renderSound(1, 3), 'Score.wav');
  await browser.goto(getPlayerPath(sound));
  await controlPlayer(browser);
  await getButton(browser, 'More').tap();
  await getButton(browser, 'Export notes').tap();
  await getRadio(browser, '29.97').tap();
  await captureScreen(browser, 'versions-export-empty', PHONE_ONLY);
});
