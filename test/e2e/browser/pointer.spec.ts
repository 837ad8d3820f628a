import type { Locator } from '@playwright/test';
import { DESKTOP } from '../../support/chromium';
import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import { getBox, getPointIn } from '../../support/touch';
import {
  dragWithMouse,
  expectTiles,
  getButton,
  getCheckbox,
  getHeading,
  getList,
  getRadio,
  openBrowser,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('organizing with a mouse', async ({ studio, openApp }) => {
  await createFolder(studio, 'Selects');
  await seedFolder(studio, buildTakes(5));
  const page = await openBrowser(openApp, studio, { device: DESKTOP });
  const popover = page.getByTestId('popover');
  const closeMenu = async () => {
    await page.keyboard.press('Escape');
    await waitForSheetToClose(page);
  };
  const dropOn = async (source: Locator, target: Locator) => {
    await dragWithMouse(source, target);
    await page.mouse.up();
  };

  await test.step('a menu opens under its button', async () => {
    const button = getButton(page, 'More');
    const { y } = await getPointIn(button, 0, 1);
    await button.click();
    await expect
      .poll(async () => (await getBox(popover)).y)
      .toBeCloseTo(y + 4, 0);
    await closeMenu();
  });

  await test.step("a right click opens a tile's menu at the pointer", async () => {
    const { x, y } = await getPointIn(getButton(page, 'Take 2'), 0.5, 0.1);
    await page.mouse.click(x, y, { button: 'right' });
    await expect(getHeading(page, 'Take 2')).toBeVisible();
    await expect.poll(async () => (await getBox(popover)).x).toBeCloseTo(x, -1);
    await closeMenu();
  });

  await test.step('Cmd selects a tile, and Shift a range', async () => {
    await getButton(page, 'Take 1').click({ modifiers: ['ControlOrMeta'] });
    await getCheckbox(page, 'Take 3').click({ modifiers: ['Shift'] });
    await expect(getHeading(page, '3 selected')).toBeVisible();
  });

  await test.step("a right click opens the selection's menu", async () => {
    await getCheckbox(page, 'Take 2').click({ button: 'right' });
    await expect(popover.getByRole('heading')).toHaveText('3 selected');
    await closeMenu();
  });

  await test.step("the selection moves onto a folder's tile", async () => {
    await dropOn(getCheckbox(page, 'Take 2'), getCheckbox(page, 'Selects'));
    await expectTiles(page, ['Selects', 'Take 4', 'Take 5']);
  });

  await test.step('leaving the folder cancels the drop', async () => {
    await dragWithMouse(getButton(page, 'Take 5'), getButton(page, 'Selects'));
    await page.mouse.move(1, 1);
    await expect(page.getByTestId('drop-highlight')).toHaveCount(0);
    await page.mouse.up();
  });

  await test.step('a tile moves onto the tree', async () => {
    await dropOn(getButton(page, 'Take 4'), getRadio(page, 'Selects'));
    await expectTiles(page, ['Selects', 'Take 5']);
  });

  await test.step('a tile moves onto the path', async () => {
    await getList(page)
      .getByRole('button', { name: 'Selects', exact: true })
      .click();
    await dropOn(
      getButton(page, 'Take 1'),
      getButton(page, studio.project.name),
    );
    await expectTiles(page, ['Take 2', 'Take 3', 'Take 4']);
  });
});
