import { postComment } from '../../support/comments';
import { checkLayout } from '../../support/layout/checkLayout';
import {
  LANDSCAPE_PHONES,
  setScreenSize,
} from '../../support/layout/screenSizes';
import { createClip } from '../../support/mediaFixtures';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { seedAsset, type Studio } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { openShare } from '../shares/sharePage';
import { closeSheet } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { controlPlayer, getPlayerPath, uploadAsset } from './playerPage';

/** The second version of a clip with a long name, with comments and both kinds of decision. */
async function seedReview(studio: Studio) {
  const clipPath = await createClip();
  const { id } = await uploadAsset(
    studio,
    clipPath,
    'Alpine_spot_30s_director_cut_graded.mp4',
  );
  const clip = await uploadAsset(studio, clipPath, undefined, id);
  const nextAsset = await seedAsset(studio, { name: 'Behind the scenes.mp4' });
  const share = await createShare(studio, [clip, nextAsset], {
    allowDownload: true,
  });
  const guest = await openNamedVisit(
    studio.server.anonymous,
    share,
    'Alexandra Montgomery',
  );
  for (const timecodeMs of [0, 400, 900]) {
    await postComment(guest, clip, {
      timecodeMs,
      text: 'The flare pulls the eye off the ridge. Can we soften it?',
    });
  }
  await setStatus(studio.member, clip.id, 'approved');
  await setStatus(guest, clip.id, 'rejected');
  return { clip, share };
}

async function checkPlayerLayouts(page) {
  const player = await controlPlayer(page);
  await player.clock.tap();
  await checkLayout(page, 'player');

  await setScreenSize(page, 'landscape');
  await player.getButton('Show panel').tap();
  await checkLayout(page, 'side panel', { sizes: LANDSCAPE_PHONES });
}

test("the team's Player fits every screen size", async ({
  studio,
  openApp,
}) => {
  const { clip } = await seedReview(studio);
  await checkPlayerLayouts(await openApp(studio.admin, getPlayerPath(clip)));
});

test("a share's Player fits every screen size", async ({ studio, openApp }) => {
  const { share } = await seedReview(studio);
  const { page, getButton } = await openShare(openApp, share);
  await getButton(/^Open Alpine/).tap();
  await checkPlayerLayouts(page);
});

test('on the smallest phone, the comment list can be enlarged', async ({
  studio,
  openApp,
}) => {
  const { clip } = await seedReview(studio);
  const { page, getButton, picture } = await controlPlayer(
    await openApp(studio.admin, getPlayerPath(clip)),
  );
  const getListHeight = async () =>
    (await page.getByRole('tabpanel').boundingBox()).height;
  await setScreenSize(page, 'narrow');
  await expect.poll(getListHeight).toBeGreaterThanOrEqual(88);

  await getButton('Enlarge panel').tap();
  await expect.poll(getListHeight).toBeGreaterThan(250);
  await expect(picture).toBeInViewport();

  await getButton('Shrink panel').tap();
  await expect(getButton('Play')).toBeVisible();
});

test('a narrow transport sets the speed through its settings button', async ({
  studio,
  openApp,
}) => {
  const clip = await uploadAsset(studio, await createClip());
  const player = await controlPlayer(
    await openApp(studio.admin, getPlayerPath(clip)),
  );
  await setScreenSize(player.page, 'narrow');
  await player.getButton('Speed and resolution').tap();
  await player.chooseOption(/^Speed,? 1×/, '2×');
  await player.getButton('Play').tap();
  await expect(player.video).toHaveJSProperty('playbackRate', 2);
});

test('rotating a phone keeps the panel and any open sheet', async ({
  studio,
  openApp,
}) => {
  const clip = await uploadAsset(studio, await createClip());
  const { page, getButton } = await controlPlayer(
    await openApp(studio.admin, getPlayerPath(clip)),
  );
  const panel = await page.getByRole('tabpanel').elementHandle();

  for (const [buttonName, nextSize] of [
    ['More', 'landscape'],
    ['More', 'phone'],
    [/^Speed/, 'landscape'],
    [/^Status/, 'phone'],
    [/^Status/, 'landscape'],
  ]) {
    await getButton(buttonName).tap();
    await page.getByRole('dialog').waitFor();
    await setScreenSize(page, nextSize);
    await expect(page.getByRole('dialog')).toBeVisible();
    await closeSheet(page);
  }
  expect(await panel.evaluate(element => element.isConnected)).toBe(true);
});
