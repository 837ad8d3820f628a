import { postComment } from '../../support/comments';
import { createStill } from '../../support/mediaFixtures';
import { uploadAsset } from '../player/playerPage';
import { expect, test } from '../support/fixtures';
import { openComments } from './commentPage';

let view;

test.beforeEach(async ({ studio, openApp }) => {
  const still = await uploadAsset(studio, await createStill());
  await postComment(studio.admin, still, { anchor: { x: 0.85, y: 0.8 } });
  view = await openComments(openApp, studio.member, still);
});

const getPin = () => view.getButton('Pin 1, by Jo Ortiz');

test('tapping a pin shows its comment, whatever hid the list', async () => {
  for (const control of [
    view.page.getByRole('tab', { name: 'Fields' }),
    view.getButton('Hide panel'),
    view.getButton('Full screen'),
  ]) {
    await control.tap();
    await expect(view.rows).not.toBeInViewport({ ratio: 0.1 });
    await getPin().tap();
    await expect(view.selectedRow).toBeInViewport({ ratio: 0.98 });
  }
});

test('Show pin pans a zoomed picture to the pin', async () => {
  await view.pinchStage(40, 320);
  await expect(getPin()).not.toBeInViewport();
  await view.getButton('Show pin 1').tap();
  await expect(getPin()).toBeInViewport({ ratio: 0.98 });
});
