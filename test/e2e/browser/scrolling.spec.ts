import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import { getBox } from '../../support/touch';
import { controlPlayer } from '../player/playerPage';
import {
  getButton,
  getHeading,
  getList,
  getRadio,
  openBrowser,
  sortBy,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('a long list keeps its place', async ({ studio, openApp }) => {
  await createFolder(studio, 'Stills');
  await seedFolder(
    studio,
    buildTakes(280).map((seed, index) => ({
      ...seed,
      status: index < 150 ? 'needs_review' : 'rejected',
    })),
  );
  const page = await openBrowser(openApp, studio);

  await test.step('changing the view keeps the top asset in view', async () => {
    const anchor = getButton(page, 'Take 141');
    await getList(page).evaluate(list =>
      list.scrollBy(0, (list.scrollHeight - list.clientHeight) / 2),
    );
    await expect(anchor).toBeInViewport();
    await anchor.evaluate(tile =>
      tile.parentElement.parentElement.scrollIntoView(),
    );
    await getButton(page, 'View').tap();
    const listTop = (await getBox(getList(page))).y;
    for (const label of ['L', '9:16', 'List', 'S', 'Grid']) {
      await getRadio(page, label).tap();
      await expect
        .poll(
          async () => Math.abs((await anchor.boundingBox())?.y - listTop),
          label,
        )
        .toBeLessThan(12);
    }
    await getButton(page, /^Group by/).tap();
    await getRadio(page, 'Status').tap();
    await waitForSheetToClose(page);
    await expect(anchor).toBeInViewport();
  });

  await test.step("a group's header sticks to the top", async () => {
    await expect(
      getButton(page, 'Needs review, 150 items').last(),
    ).toBeInViewport();
  });

  await test.step('a new sort returns to the top', async () => {
    await sortBy(page, 'Name', 'Descending');
    await expect(getButton(page, 'Stills')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Take 150')).toBeInViewport();
  });

  await test.step('under another screen, the list does not mount all its cells', async () => {
    await getButton(page, 'Stills').tap();
    await expect(getHeading(page, 'This folder is empty')).toBeVisible();
    // A change makes the covered list measure its cells again.
    await seedFolder(studio, [{ name: 'Wide', status: 'needs_review' }]);
    await expect(page.getByLabel('Wide', { exact: true })).toBeAttached();
    expect(await page.getByTestId('asset-tile').count()).toBeLessThan(40);
    await getButton(page, 'Back').tap();
  });

  await test.step('Back from the Player shows the last asset seen, in its new position', async () => {
    await getButton(page, 'Wide').tap();
    await (await controlPlayer(page)).swipeStage('next');
    await expect(getHeading(page, 'Take 150')).toBeVisible();
    await getButton(page, 'Approve').tap();
    await expect(getButton(page, 'Status: Approved')).toBeVisible();
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Take 150')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a tap on a header collapses its group', async () => {
    await getButton(page, 'Approved, 1 item').last().tap();
    await expect(getButton(page, 'Take 150')).toBeHidden();
  });
});
