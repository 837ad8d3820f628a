import {
  closeSheet,
  getButton,
  getHeading,
  openBrowser,
  selectTiles,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import {
  dropPaths,
  getUploadBar,
  writeShootDay,
} from '../e2e/support/transferSteps';
import { setScreenSize } from '../support/layout/screenSizes';
import { seedFields } from '../support/seedFields';
import { seedFolder } from '../support/seedFolder';
import { captureScreen } from './support/captureScreen';

test('bulk edits and list exports', async ({ studio, openApp }) => {
  const { scene, due } = await seedFields(studio);
  await seedFolder(studio, [
    { name: 'C0001.mp4', custom: { [scene.id]: 4, [due.id]: '2027-01-15' } },
    { name: 'C0002.mp4', custom: { [scene.id]: 4 } },
    { name: 'C0003.mp4', custom: { [scene.id]: 4 } },
    { name: 'Scene 4 take 02.mp4' },
  ]);
  const page = await openBrowser(openApp, studio);
  await setScreenSize(page, 'small');
  await getButton(page, 'Actions for C0001.mp4').tap();
  await expect(getButton(page, 'Delete')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'bulk-asset-menu');
  await closeSheet(page);
  await getButton(page, 'More').tap();
  await captureScreen(page, 'bulk-folder-menu');
  await closeSheet(page);

  await setScreenSize(page, 'phone');
  await selectTiles(page, 'C0001.mp4', 'C0002.mp4', 'C0003.mp4');
  for (const [command, name] of [
    ['Set field', 'bulk-fields'],
    ['Export CSV or timeline', 'bulk-export-list'],
  ]) {
    await getButton(page, 'More').tap();
    await getButton(page, command).tap();
    await expect(getHeading(page, command)).toBeVisible();
    await captureScreen(page, name);
    await closeSheet(page);
  }
  await getButton(page, 'More').tap();
  await captureScreen(page, 'bulk-more');
  await getButton(page, 'Rename by pattern').tap();
  await page
    .getByRole('textbox', { name: 'New name' })
    .fill('Scene {Scene} take {Number}');
  await expect(getButton(page, 'Rename 2 of 3')).toBeEnabled();
  await captureScreen(page, 'bulk-rename');
});

test('a folder that is dropped twice', async ({
  studio,
  openApp,
}, testInfo) => {
  const directory = await writeShootDay(testInfo.outputPath('Day 1'));
  const page = await openBrowser(openApp, studio);
  for (const headline of ['2 files uploaded', 'Nothing new to upload']) {
    await dropPaths(page, [directory]);
    await expect(getUploadBar(page)).toContainText(headline);
  }
  await getUploadBar(page).tap();
  await expect(page.getByText('2 done · 2 skipped')).toBeVisible();
  await captureScreen(page, 'uploads-skipped');
});
