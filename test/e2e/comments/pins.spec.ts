import { getBox, getPointIn } from '../../support/touch';
import { expect, test } from '../support/fixtures';
import { seedStill } from '../support/sharedMedia';
import { openComments } from './commentPage';

test('a pin placed while zoomed follows the picture and selects its comment', async ({
  studio,
  openApp,
}) => {
  const still = await seedStill(studio);
  const view = await openComments(openApp, studio.member, still);

  await view.getButton('Add a pin or region').tap();
  await view.tracePicture([0.9, 0.8], [0.7, 0.6]);
  await view.sendText('This corner');

  await view.pinchStage(60, 160);
  await expect(view.zoomReadout).toBeVisible();
  await view.getButton('Add a pin or region').tap();
  await view.tracePicture([0.45, 0.55]);
  await view.sendText('This speck');

  const closeTo = value => expect.closeTo(value, 2);
  expect((await view.waitForStored(2)).map(({ anchor }) => anchor)).toEqual([
    { x: closeTo(0.7), y: closeTo(0.6), w: closeTo(0.2), h: closeTo(0.2) },
    { x: closeTo(0.45), y: closeTo(0.55) },
  ]);

  const pin = view.getButton('Pin 2, by Mika Kim');
  const measurePin = async () => {
    await view.getSettledPictureBox();
    const anchor = await getPointIn(view.picture, 0.45, 0.55);
    const { x, y, width, height } = await getBox(pin.locator('> div'));
    return {
      width: Math.round(width),
      isTipOnAnchor: Math.hypot(x - anchor.x, y + height - anchor.y) < 1.5,
    };
  };
  await expect.poll(measurePin).toEqual({ width: 26, isTipOnAnchor: true });

  const cornerPin = view.getButton('Pin 1, by Mika Kim');
  await test.step('Show pin pans a zoomed picture to the pin', async () => {
    await view.pinchStage(40, 320);
    await expect(cornerPin).not.toBeInViewport();
    await view.getButton('Show pin 1').tap();
    await expect(cornerPin).toBeInViewport({ ratio: 0.98 });
  });

  await view.zoomReadout.tap();
  await expect(view.zoomReadout).toBeHidden();
  await expect.poll(measurePin).toEqual({ width: 26, isTipOnAnchor: true });

  await test.step('a tap on a pin shows its comment, whatever hid the list', async () => {
    for (const control of [
      view.page.getByRole('tab', { name: 'Fields' }),
      view.getButton('Hide panel'),
      view.getButton('Full screen'),
    ]) {
      await control.tap();
      await expect(view.getRow('This corner')).not.toBeInViewport({
        ratio: 0.1,
      });
      await cornerPin.tap();
      await expect(view.selectedRow).toBeInViewport({ ratio: 0.98 });
      await expect(view.selectedRow).toContainText('This corner');
    }
  });
});
