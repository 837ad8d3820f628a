import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import { createTouchscreen, getPointIn } from '../../support/touch';
import {
  closeSheet,
  expectTiles,
  getButton,
  getCheckbox,
  getHeading,
  getList,
  getRadio,
  groupBy,
  holdTile,
  openBrowser,
  selectTiles,
  sortBy,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('dragging after a long press extends, shrinks and scrolls the selection', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, buildTakes(30));
  const page = await openBrowser(openApp, studio);
  const touchscreen = await holdTile(page, 'Take 2');
  await expect(page.getByRole('tablist')).toBeHidden();

  await touchscreen.moveTo([await getPointIn(getCheckbox(page, 'Take 6'))]);
  await expect(getHeading(page, '5 selected')).toBeVisible();
  await touchscreen.moveTo([await getPointIn(getCheckbox(page, 'Take 3'))]);
  await expect(getHeading(page, '2 selected')).toBeVisible();
  await touchscreen.moveTo([await getPointIn(getList(page), 0.8, 0.99)]);
  await expect(getHeading(page, '29 selected')).toBeVisible();
  await touchscreen.touchUp();

  await getButton(page, 'Cancel').tap();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a swipe scrolls and selects nothing', async ({ studio, openApp }) => {
  await seedFolder(studio, buildTakes(30));
  const page = await openBrowser(openApp, studio);
  const touchscreen = await createTouchscreen(page);
  const { x, y } = await getPointIn(getList(page), 0.3, 0.8);
  // Sent together, so that a slow machine cannot turn the start into a long press.
  await Promise.all([
    touchscreen.touchDown({ x, y }),
    touchscreen.moveTo([{ x, y: y - 40 }], 1),
  ]);
  await touchscreen.moveTo([{ x, y: y - 400 }]);
  await touchscreen.touchUp();
  await expect(getButton(page, 'Take 1')).not.toBeInViewport();
  await expect(getButton(page, 'View')).toBeVisible();
});

test('live updates move no tile until multi-select ends', async ({
  studio,
  openApp,
}) => {
  const { admin, project } = studio;
  const [firstId, , thirdId] = await seedFolder(studio, buildTakes(3));
  const page = await openBrowser(openApp, studio);
  await sortBy(page, 'Status');
  const boxBefore = await getButton(page, 'Take 3').boundingBox();
  await selectTiles(page, 'Take 1', 'Take 2');

  await seedFolder(studio, [{ name: 'Arrival' }]);
  await admin.post(`/projects/${project.id}/items/delete`, {
    items: [{ type: 'asset', id: firstId }],
  });
  await admin.patch(`/assets/${thirdId}`, {
    status: 'approved',
    updatedAt: new Date().toISOString(),
  });
  await expect(getList(page).getByText('Approved')).toBeVisible();
  await expectTiles(page, ['Removed', 'Take 2', 'Take 3']);
  await expect(getHeading(page, '1 selected')).toBeVisible();
  expect(await getCheckbox(page, 'Take 3').boundingBox()).toEqual(boxBefore);

  await getButton(page, 'Cancel').tap();
  await expectTiles(page, ['Take 3', 'Arrival', 'Take 2']);
});

test('an asset with two tags shows twice and is selected once', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, [
    { name: 'Both', tags: ['aerial', 'night'] },
    { name: 'Drone', tags: ['aerial'] },
    { name: 'Stars', tags: ['night'] },
  ]);
  const page = await openBrowser(openApp, studio);
  await groupBy(page, 'Tags');
  await expectTiles(page, ['Both', 'Drone', 'Both', 'Stars']);

  await selectTiles(page, 'Both');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await getCheckbox(page, 'Select all in night').tap();
  await expect(getHeading(page, '2 selected')).toBeVisible();
  await getButton(page, 'Select all').tap();
  await expect(getHeading(page, '3 selected')).toBeVisible();
});

test.describe('under a filter', () => {
  let page;

  test.beforeEach(async ({ studio, openApp }) => {
    await createFolder(studio, 'Finals');
    await seedFolder(studio, [
      { name: 'A', status: 'rejected' },
      { name: 'B', status: 'rejected' },
      { name: 'C', status: 'approved' },
    ]);
    page = await openBrowser(openApp, studio);
    await getButton(page, 'Filter').tap();
    await getCheckbox(page, 'Rejected').tap();
    await closeSheet(page);
  });

  test('the count, a drag and Select all leave out folders', async () => {
    await expect(page.getByText('2 of 3 match')).toBeVisible();
    const touchscreen = await holdTile(page, 'B');
    await touchscreen.moveTo([await getPointIn(getCheckbox(page, 'Finals'))]);
    await touchscreen.touchUp();
    await expect(getHeading(page, '2 selected')).toBeVisible();

    await getButton(page, 'Deselect all').tap();
    await getButton(page, 'Select all').tap();
    await getButton(page, 'Delete').tap();
    await expectTiles(page, ['Finals']);
  });

  test('an asset edited out of it stays selected, but Select all skips it', async () => {
    await selectTiles(page, 'A');
    await getButton(page, 'Status').tap();
    await getRadio(page, 'In progress').tap();
    await expect(page.getByText('Set to In progress')).toBeVisible();
    await expect(getCheckbox(page, 'A')).toBeChecked();

    await getButton(page, 'Select all').tap();
    await expect(getCheckbox(page, 'B')).toBeChecked();
    await expect(getCheckbox(page, 'A')).not.toBeChecked();
  });
});
