import { randomUUID } from 'node:crypto';
import { TABLET } from '../../support/chromium';
import {
  buildTakes,
  createFolder,
  seedFolder,
  seedMedia,
} from '../../support/seedFolder';
import { createTouchscreen, getPointIn } from '../../support/touch';
import {
  changeView,
  closeSheet,
  expectTiles,
  getButton,
  getCheckbox,
  getHeading,
  getList,
  getRadio,
  groupBy,
  openBrowser,
  selectTiles,
  sortBy,
} from '../support/browserSteps';
import { dragRowDown } from '../support/dragRow';
import { expect, test } from '../support/fixtures';

async function getTileWidth(page, name) {
  return Math.round((await getButton(page, name).boundingBox())?.width);
}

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

test('a view belongs to its folder until it is used for all folders', async ({
  studio,
  openApp,
}) => {
  const folder = await createFolder(studio, 'Stills');
  await seedFolder(studio, [
    { name: 'Outer' },
    { name: 'Inner', folderId: folder.id },
  ]);
  const page = await openBrowser(openApp, studio);
  await changeView(page, 'S');
  await getButton(page, 'Stills').tap();
  expect(await getTileWidth(page, 'Inner')).toBe(174);

  await getButton(page, 'View').tap();
  await getRadio(page, 'L').tap();
  await getButton(page, 'Use for all folders').tap();
  await getButton(page, 'Back').tap();
  await expect.poll(() => getTileWidth(page, 'Outer')).toBe(358);
});

test('pinching the grid changes its size', async ({ studio, openApp }) => {
  await seedFolder(studio, buildTakes(12));
  const page = await openBrowser(openApp, studio);
  const touchscreen = await createTouchscreen(page);
  const center = await getPointIn(getList(page));

  await touchscreen.pinch(center, 100, 220);
  await expect.poll(() => getTileWidth(page, 'Take 1')).toBe(358);
  await touchscreen.pinch(center, 320, 50);
  await expect.poll(() => getTileWidth(page, 'Take 1')).toBe(115);
});

test('changing the view keeps the top asset in view', async ({
  studio,
  openApp,
}) => {
  await createFolder(studio, 'Stills');
  await seedFolder(studio, buildTakes(280));
  const page = await openBrowser(openApp, studio);
  const anchor = getButton(page, 'Take 141');
  await getList(page).evaluate(list =>
    list.scrollBy(0, (list.scrollHeight - list.clientHeight) / 2),
  );
  await expect(anchor).toBeInViewport();
  await anchor.evaluate(tile =>
    tile.parentElement.parentElement.scrollIntoView(),
  );

  await getButton(page, 'View').tap();
  const listTop = (await getList(page).boundingBox()).y;
  for (const label of ['S', '9:16', 'List', 'L', 'Grid']) {
    await getRadio(page, label).tap();
    await expect
      .poll(
        async () => Math.abs((await anchor.boundingBox())?.y - listTop),
        label,
      )
      .toBeLessThan(12);
  }
  await closeSheet(page);
  await groupBy(page, 'Status');
  await expect(anchor).toBeInViewport();
});

test('a new sort returns a scrolled list to its top', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, buildTakes(80));
  const page = await openBrowser(openApp, studio);
  await getList(page).evaluate(list => list.scrollBy(0, 1500));
  await expect(getButton(page, 'Take 25')).toBeInViewport();
  await sortBy(page, 'Name', 'Descending');
  await expect(getButton(page, 'Take 80')).toBeInViewport({ ratio: 1 });
});

test('groups are counted, stick to the top and collapse', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, [
    ...buildTakes(40).map(seed => ({ ...seed, status: 'approved' as const })),
    { name: 'Soft focus', status: 'rejected' },
  ]);
  const page = await openBrowser(openApp, studio);
  await groupBy(page, 'Status');
  await getList(page).evaluate(list => list.scrollBy(0, 1500));
  await expect(getButton(page, 'Take 25')).toBeInViewport();

  const header = getButton(page, 'Approved, 40 items').last();
  await expect(header).toBeInViewport();
  await header.tap();
  await expectTiles(page, ['Soft focus']);
  await expect(getButton(page, 'Rejected, 1 item')).toBeInViewport();
});

test('filters combine, and one with no result offers to clear it', async ({
  studio,
  openApp,
}) => {
  const imageId = await seedMedia(studio, { kind: 'image', durationMs: null });
  const match = { status: 'approved' as const, rating: 4, tags: ['hero'] };
  const [commentedId] = await seedFolder(studio, [
    { ...match, name: 'A' },
    { ...match, name: 'B' },
    { ...match, name: 'C', tags: [] },
    { ...match, name: 'D', rating: 3 },
    { ...match, name: 'E', status: 'rejected' },
    { ...match, name: 'F', mediaId: imageId },
  ]);
  await studio.admin.post(`/assets/${commentedId}/comments`, {
    id: randomUUID(),
    text: 'Warmer',
  });
  const page = await openBrowser(openApp, studio);

  await getButton(page, 'Filter').tap();
  for (const [control, expectedNames] of [
    [getCheckbox(page, 'Video'), 'ABCDE'],
    [getCheckbox(page, 'Approved'), 'ABCD'],
    [getRadio(page, '4 stars'), 'ABC'],
    [getCheckbox(page, 'hero'), 'AB'],
    [page.getByRole('switch', { name: 'Has open comments' }), 'A'],
    [getRadio(page, '5 stars'), ''],
  ] as const) {
    await control.tap();
    await expectTiles(page, [...expectedNames]);
  }
  await closeSheet(page);
  await expect(getHeading(page, 'Nothing matches this filter')).toBeVisible();
  await getButton(page, 'Clear filter').tap();
  await expectTiles(page, [...'ABCDEF']);
});

test('a view sorted and grouped by a field recovers when it is deleted', async ({
  studio,
  openApp,
}) => {
  const field = await studio.admin.post('/fields', {
    workspaceId: studio.workspace.id,
    name: 'Shot',
    type: 'select',
    options: ['Wide', 'Close'],
  });
  await seedFolder(studio, [
    { name: 'A' },
    { name: 'B', custom: { [field.id]: field.optionIds[0] } },
  ]);
  const page = await openBrowser(openApp, studio);
  await sortBy(page, 'Shot', 'Descending');
  await groupBy(page, 'Shot');
  await expect(getButton(page, 'No Shot, 1 item')).toBeVisible();
  await expectTiles(page, ['B', 'A']);

  await studio.admin.delete(`/fields/${field.id}`);
  await expectTiles(page, ['A', 'B']);
  await expect(getButton(page, 'Sort: Name, Ascending')).toBeVisible();
  await expect(getButton(page, /^Group:/)).toBeHidden();
});

test('on a tablet the list is a table whose headers sort, folders first', async ({
  studio,
  openApp,
}) => {
  await createFolder(studio, 'Wides');
  await seedFolder(studio, [
    { name: 'Take 10', rating: 2 },
    { name: 'Take 2', rating: 4 },
    { name: 'Take 1' },
  ]);
  const page = await openBrowser(openApp, studio, { device: TABLET });
  await changeView(page, 'List');
  await expectTiles(page, ['Wides', 'Take 1', 'Take 2', 'Take 10']);
  await getButton(page, 'Sort by Rating').tap();
  await expectTiles(page, ['Wides', 'Take 10', 'Take 2', 'Take 1']);
  await getButton(page, 'Sorted by Rating, Ascending').tap();
  await expectTiles(page, ['Wides', 'Take 2', 'Take 10', 'Take 1']);
});

test('a table that scrolls sideways keeps the row menu and the checkbox in view', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, [{ name: 'Take 1', rating: 3 }, { name: 'Take 2' }]);
  const page = await openBrowser(openApp, studio, { device: TABLET });
  await groupBy(page, 'Status');
  await getButton(page, 'View').tap();
  await getRadio(page, 'List').tap();
  for (const name of [
    'Tags',
    'Date added',
    'File size',
    'Duration',
    'Uploaded by',
  ]) {
    await page.getByRole('switch', { name }).tap();
  }
  await closeSheet(page);
  const lastColumn = page.getByRole('button', { name: /^Sort by/ }).last();
  const menuButton = getButton(page, 'Actions for Take 1');
  await expect(lastColumn).not.toBeInViewport();
  await expect(menuButton).toBeInViewport({ ratio: 0.9 });

  await lastColumn.scrollIntoViewIfNeeded();
  await expect(menuButton).toBeInViewport({ ratio: 0.9 });
  await expect
    .poll(async () => (await menuButton.boundingBox()).x)
    .toBeGreaterThan((await lastColumn.boundingBox()).x);

  await getButton(page, /^Sorted by Name/).evaluate(header =>
    header.scrollIntoView({ inline: 'end' }),
  );
  await selectTiles(page, 'Take 1');
  await expect(getCheckbox(page, 'Take 1').locator('svg')).toBeInViewport();
  await expect(
    page.getByRole('checkbox', { name: /^Select all in/ }).first(),
  ).toBeInViewport();
});
