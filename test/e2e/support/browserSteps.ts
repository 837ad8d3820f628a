import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { Studio } from '../../support/studio';
import { createTouchscreen, getPointIn } from '../../support/touch';
import { expect, type OpenApp } from './fixtures';

/** A wide table's next column starts exactly under its pinned cell, so none of it shows. */
export const WIDE_TABLE_LAYOUT = { allowedFaults: /label "[^"]*" at 1136,/ };

/** Opens the studio's project, and waits until all its records have arrived. */
export async function openBrowser(
  openApp: OpenApp,
  studio: Studio,
  {
    user = studio.admin,
    folderId = studio.project.rootFolderId,
    device = {} as BrowserContextOptions,
  } = {},
) {
  const path = `/app/projects/${studio.project.id}?folderId=${folderId}`;
  const page = await openApp(user, path, device);
  await expect(getButton(page, 'View')).toBeVisible();
  await expect(page.getByText('Loading', { exact: true })).toBeHidden();
  return page;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function getList(page: Page) {
  return page.getByTestId('browser-list').filter({ visible: true });
}

/** The names on the rendered tiles, in reading order. Recycling scrambles their DOM order. */
function listTileNames(page: Page) {
  return getList(page)
    .getByTestId(/-tile$/)
    .evaluateAll(tiles =>
      tiles
        .map(tile => ({
          name: tile.firstElementChild?.ariaLabel,
          box: tile.getBoundingClientRect(),
        }))
        .sort(
          (first, second) =>
            first.box.y - second.box.y || first.box.x - second.box.x,
        )
        .map(({ name }) => name),
    );
}

export async function expectTiles(page: Page, names: string[]) {
  await expect.poll(() => listTileNames(page)).toEqual(names);
}

export async function waitForSheetToClose(page: Page) {
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').tap({ position: { x: 5, y: 5 } });
  await waitForSheetToClose(page);
}

/** Chooses options of the View sheet by their labels, such as `List`, `S` or `1:1`. */
export async function changeView(page: Page, ...optionLabels: string[]) {
  await getButton(page, 'View').tap();
  for (const label of optionLabels) {
    await getRadio(page, label).tap();
  }
  await closeSheet(page);
}

export async function showFields(page: Page, names: string[]) {
  await getButton(page, 'View').tap();
  for (const name of names) {
    await page.getByRole('switch', { name }).tap();
  }
  await closeSheet(page);
}

export async function sortBy(
  page: Page,
  field: string,
  direction = 'Ascending',
) {
  await getButton(page, /^Sort:/).tap();
  await getRadio(page, direction).tap();
  await getRadio(page, field).tap();
  await waitForSheetToClose(page);
}

export async function groupBy(page: Page, field: string) {
  await getButton(page, 'View').tap();
  await getButton(page, /^Group by/).tap();
  await getRadio(page, field).tap();
  await waitForSheetToClose(page);
}

/** Holds a tile until multi-select starts, and returns the touchscreen with the finger still down. */
export async function holdTile(page: Page, name: string) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.touchDown(
    await getPointIn(getButton(page, name).first(), 0.3, 0.3),
  );
  await expect(getHeading(page, '1 selected')).toBeVisible();
  return touchscreen;
}

export async function selectTiles(
  page: Page,
  firstName: string,
  ...otherNames: string[]
) {
  await (await holdTile(page, firstName)).touchUp();
  for (const name of otherNames) {
    await getCheckbox(page, name).tap();
  }
}

/** Drags a tile until the folder `target` accepts it, and leaves the button down. */
export async function dragWithMouse(source: Locator, target: Locator) {
  const page = source.page();
  await source.hover({ position: { x: 30, y: 30 } });
  const { x, y } = await getPointIn(target);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 4 });
  await expect(page.getByTestId('drop-highlight').first()).toBeVisible();
}
