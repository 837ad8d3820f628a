import { getClipPath } from '../../dev/demo/media/clips';
import { controlPlayer } from '../e2e/player/playerPage';
import {
  closeSheet,
  dragWithMouse,
  getButton,
  openBrowser,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { TABLET } from '../support/chromium';
import {
  buildTakes,
  createFolder,
  seedFolder,
  uploadMedia,
} from '../support/seedFolder';
import { captureScreen, captureTransientState } from './support/captureScreen';

const TABLETS = { sizes: ['small-tablet', 'upright-tablet', 'tablet'] };
// A partly shown chip is the sign that its row scrolls.
const SCROLLING_TAGS = {
  allowedFaults:
    /label "(aerial|soft focus|boom in shot)" .* horizontal scroll view$/,
};

test('pointer and dailies', async ({ studio, openApp }) => {
  const mediaId = await uploadMedia(studio, getClipPath('golden-hour'));
  await createFolder(studio, 'Selects');
  await seedFolder(
    studio,
    buildTakes(8).map(take => ({ ...take, mediaId })),
  );
  const page = await openBrowser(openApp, studio, { device: TABLET });
  const tile = getButton(page, 'Take 2');
  const captureMenu = (name: string, openMenu: () => Promise<void>) =>
    captureTransientState(
      page,
      name,
      openMenu,
      () => closeSheet(page),
      TABLETS,
    );

  await captureMenu('popover-view', () => getButton(page, 'View').click());
  await captureMenu('popover-tile', () => tile.click({ button: 'right' }));
  await captureTransientState(
    page,
    'browser-skim',
    () => tile.hover(),
    undefined,
    TABLETS,
  );
  await captureTransientState(
    page,
    'browser-drag',
    () => dragWithMouse(tile, getButton(page, 'Selects')),
    async () => {
      await page.mouse.move(1, 1);
      await page.mouse.up();
    },
    TABLETS,
  );

  await tile.click();
  const player = await controlPlayer(page);
  await captureMenu('popover-player', () => getButton(page, 'More').click());
  await page.getByRole('tab', { name: 'Fields' }).click();
  await getButton(page, /^Tags/).click();
  await page
    .getByPlaceholder('Find or add a tag')
    .pressSequentially('hero\naerial\nsoft focus\nboom in shot\n');
  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);
  await page.keyboard.press('ArrowDown');
  await page.getByRole('checkbox', { name: 'aerial', checked: false }).click();
  await captureScreen(page, 'player-recent-tags', SCROLLING_TAGS);
  await page.getByRole('tab', { name: /^Comments/ }).click();
  await player.toggleDisplaySwitch('Play automatically');
  await captureScreen(page, 'player-dailies', SCROLLING_TAGS);
});
