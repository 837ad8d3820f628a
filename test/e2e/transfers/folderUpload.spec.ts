import { writeFile } from 'node:fs/promises';
import { listLivePaths } from '../../support/itemSteps';
import { getButton, openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import {
  chooseFiles,
  dropPaths,
  getUploadBar,
  writeShootDay,
} from '../support/transferSteps';

const SHOOT_PATHS = [
  'Day 1/',
  'Day 1/A cam/',
  'Day 1/A cam/C0001.txt',
  'Day 1/B cam/',
  'Day 1/B cam/C0001.txt',
  'Day 1/Sound/',
];

test('a dropped folder keeps its tree, and picking it again sends only what is new', async ({
  openApp,
  studio,
}, testInfo) => {
  const directory = await writeShootDay(testInfo.outputPath('Day 1'));
  const page = await openBrowser(openApp, studio);

  await test.step('the Add menu opens a picker for the camera, and waits until it is cancelled', async () => {
    for (const [label, expectedTypes] of [
      ['Take a photo', 'image/*'],
      ['Record a video', 'video/*'],
    ]) {
      const chooserEvent = page.waitForEvent('filechooser');
      await getButton(page, 'Add').tap();
      await getButton(page, label).tap();
      const input = (await chooserEvent).element();
      expect(await input.getAttribute('accept')).toBe(expectedTypes);
      await expect(page.getByText('Waiting for your files')).toBeVisible();
      await input.dispatchEvent('cancel');
      await expect(page.getByText('Waiting for your files')).toBeHidden();
    }
  });

  await dropPaths(page, [directory]);
  await expect(getUploadBar(page)).toContainText('2 files uploaded');
  expect(await listLivePaths(studio)).toEqual(SHOOT_PATHS);

  await writeFile(`${directory}/Sound/Wild.txt`, 'Wind');
  await writeFile(`${directory}/B cam/C0001.txt`, 'A take of another length');
  await getButton(page, 'Add').tap();
  await chooseFiles(page, 'Upload a folder', directory);
  await expect(page.getByText('Day 1 / B cam · Now at v1')).toBeVisible();
  await getButton(page, 'New version').tap();
  await expect(page.getByText(/^Skipped 1 file /)).toBeVisible();
  await expect
    .poll(() => listLivePaths(studio))
    .toEqual([...SHOOT_PATHS, 'Day 1/Sound/Wild.txt']);
});
