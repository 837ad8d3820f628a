import { buildTakes, seedFolder } from '../../support/seedFolder';
import { controlPlayer } from '../player/playerPage';
import {
  expectTiles,
  getButton,
  getHeading,
  openBrowser,
  sortBy,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 7: an asset approved in the Player moves in a Browser sorted by Status', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, [
    { name: 'Ridge' },
    { name: 'Dusk', status: 'rejected' },
    { name: 'Lake', status: 'needs_review' },
  ]);
  const page = await openBrowser(openApp, studio);
  await sortBy(page, 'Status');
  await expectTiles(page, ['Lake', 'Dusk', 'Ridge']);

  await getButton(page, 'Ridge').tap();
  await getButton(page, 'Approve').tap();
  await getButton(page, 'Back').tap();
  await expectTiles(page, ['Lake', 'Ridge', 'Dusk']);
  await expect(getButton(page, 'Status of Ridge: Approved')).toBeVisible();
});

test('coming back from the Player shows the last asset seen, in its new position', async ({
  studio,
  openApp,
}) => {
  await seedFolder(
    studio,
    buildTakes(200).map((seed, index) => ({
      ...seed,
      status: index < 150 ? 'needs_review' : 'rejected',
    })),
  );
  const page = await openBrowser(openApp, studio);
  await sortBy(page, 'Status');
  await getButton(page, 'Take 1').tap();
  await (await controlPlayer(page)).swipeStage('next');
  await expect(getHeading(page, 'Take 2')).toBeVisible();
  await getButton(page, 'Approve').tap();
  await expect(getButton(page, 'Status: Approved')).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Take 2')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Take 151')).toBeInViewport();
});
