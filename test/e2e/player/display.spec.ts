import { listComments } from '../../support/comments';
import { createStill } from '../../support/mediaFixtures';
import { seedProcessedAsset } from '../../support/processedMedia';
import { createShare } from '../../support/shareSteps';
import { getBox, getPointIn } from '../../support/touch';
import { openComments } from '../comments/commentPage';
import { openShare } from '../shares/sharePage';
import { getRadio } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { controlPlayer } from './playerPage';

/** Of a 9:16 frame on a 16:9 picture. */
const FRAME_WIDTH = 81 / 256;

/** `left` and `width` are fractions of the picture. */
async function expectGuide({ page, picture }, testId, left, width) {
  await expect
    .poll(async () => {
      const outer = await getBox(picture);
      const inner = await getBox(page.getByTestId(testId));
      return [(inner.x - outer.x) / outer.width, inner.width / outer.width];
    })
    .toEqual([expect.closeTo(left), expect.closeTo(width)]);
}

function expectFrameAt(player, position: number) {
  return expectGuide(
    player,
    'crop-frame',
    position * (1 - FRAME_WIDTH),
    FRAME_WIDTH,
  );
}

test("the editor sees a guest's crop", async ({ studio, openApp }) => {
  const path = await createStill({ width: 640, height: 360 });
  const assets = [
    await seedProcessedAsset(studio, path, 'A.jpg'),
    await seedProcessedAsset(studio, path, 'B.jpg'),
  ];
  const share = await openShare(openApp, await createShare(studio, assets));
  await share.getButton(/^Open A/).tap();
  const guest = await controlPlayer(share.page);
  const { page, getButton } = guest;

  await test.step('a frame starts centred, and a button moves it', async () => {
    await guest.openDisplaySheet();
    await getRadio(page, '9:16').tap();
    await expectFrameAt(guest, 0.5);
    await getButton('Move the frame right').tap();
    await expectFrameAt(guest, 0.55);
  });

  await test.step('a swipe changes the asset and keeps the frame', async () => {
    await guest.swipeStage('next');
    await expect(share.getHeading('B.jpg')).toBeVisible();
    await guest.getSettledPictureBox();
    await expectFrameAt(guest, 0.55);
    await getButton('Previous asset').tap();
    await guest.getSettledPictureBox();
  });

  await test.step("the handle drags the frame to the picture's edge", async () => {
    const start = await getPointIn(
      page.getByRole('slider', { name: 'Move the frame' }),
    );
    await guest.touch.drag(start, { x: 25, y: start.y });
    await expectFrameAt(guest, 0);
    await expect(share.getHeading('A.jpg')).toBeVisible();
  });

  await test.step('safe areas follow the frame under zoom', async () => {
    await page.getByRole('switch', { name: 'Safe areas' }).tap();
    await guest.doubleTapStage(0.2);
    await guest.waitForScale(2.5);
    await expectGuide(
      guest,
      'title-safe-area',
      0.1 * FRAME_WIDTH,
      0.8 * FRAME_WIDTH,
    );
  });

  await test.step('a comment remembers the frame', async () => {
    await getButton('Done').tap();
    await share.getField('Comment').fill('Crop it like this');
    await getButton('Send').tap();
    await share.enterName('Rae');
    await expect
      .poll(() => listComments(studio.member, assets[0]))
      .toMatchObject([{ crop: { aspectRatio: 9 / 16, position: 0 } }]);
  });

  const editor = await openComments(openApp, studio.member, assets[0]);
  await test.step('selecting the comment shows its crop', async () => {
    await expect(editor.rows).toHaveCount(1);
    await expect(editor.page.getByTestId('crop-frame')).toHaveCount(0);
    await editor.tapInRow('Crop it', '9:16 frame');
    await expectFrameAt(editor, 0);
  });
});
