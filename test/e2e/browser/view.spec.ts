import { seedFolder } from '../../support/seedFolder';
import { getPointIn } from '../../support/touch';
import {
  expectTiles,
  getButton,
  getRadio,
  groupBy,
  openBrowser,
  sortBy,
} from '../support/browserSteps';
import { dragRowDown } from '../support/dragRow';
import { expect, test } from '../support/fixtures';

test('every choice, and a dragged field order, is kept after a restart', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, [
    { name: 'Low', rating: 1 },
    { name: 'Top', rating: 5 },
  ]);
  const page = await openBrowser(openApp, studio);
  const choices = ['List', 'L', '1:1', 'Fit'];
  await sortBy(page, 'Rating', 'Descending');
  await groupBy(page, 'Status');
  await getButton(page, 'View').tap();
  for (const label of choices) {
    await getRadio(page, label).tap();
  }
  await page.getByRole('switch', { name: 'File size' }).tap();

  await dragRowDown(
    page.getByLabel('Drag Status'),
    page.getByLabel('Drag Rating'),
  );
  await expect(getButton(page, 'Move Status up')).toBeVisible();

  await page.reload();
  await expectTiles(page, ['Top', 'Low']);
  await expect(getButton(page, 'Group: Status')).toBeVisible();
  await expect(page.getByText('1 kB')).toHaveCount(2);
  const ratingPoint = await getPointIn(getButton(page, /^Rating of Top/));
  const statusPoint = await getPointIn(getButton(page, /^Status of Top/));
  expect(ratingPoint.x).toBeLessThan(statusPoint.x);
  await getButton(page, 'View').tap();
  for (const label of choices) {
    await expect(getRadio(page, label)).toBeChecked();
  }
});
