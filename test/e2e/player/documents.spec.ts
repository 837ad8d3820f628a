import { listComments } from '../../support/comments';
import { createPdf } from '../../support/documents';
import { createShare } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { getPointIn } from '../../support/touch';
import { openShare } from '../shares/sharePage';
import { getRadio } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { controlPlayer, uploadAsset } from './playerPage';

test('a guest turns the pages of a PDF, and pins a comment on one', async ({
  studio,
  openApp,
}) => {
  const sizes = [
    [400, 200],
    [100, 400],
    [400, 100],
  ];
  const deck = await uploadAsset(
    studio,
    await createPdf(sizes.map(size => ({ size }))),
    'Deck.pdf',
  );
  const budget = await seedAsset(studio, {
    name: 'Budget.xlsx',
    media: { kind: 'file', durationMs: null },
  });
  const share = await openShare(
    openApp,
    await createShare(studio, [deck, budget]),
  );
  const { page, getButton } = share;
  await expect(share.getText(/0 of 1/)).toBeVisible();
  await expect(getButton('Approve')).toHaveCount(1);
  await getButton('Open Deck.pdf').tap();

  const player = await controlPlayer(page);
  const { touch, stage, picture } = player;
  const expectPage = (number: number, label = 'screen') =>
    expect(picture.locator(`img[src$="${label}-${number}.jpg"]`)).toBeVisible();
  await expectPage(1);
  await stage.tap({ trial: true });
  await touch.drag(
    await getPointIn(stage, 0.5, 0.9),
    await getPointIn(stage, 0.55, 0.1),
  );
  await expectPage(2);
  const { width, height } = await player.getSettledPictureBox();
  expect(width / height).toBeCloseTo(0.25, 2);

  await share.getField('Comment').fill('Too tall');
  await getButton('Add a pin or region').tap();
  await getButton('Centre').tap();
  await getRadio(page, 'Page 3').tap();
  await expectPage(3);
  await expect(page.getByLabel('New pin')).toHaveCount(0);
  await getButton('Send').tap();
  await share.enterName('Rae');
  await expect
    .poll(() => listComments(studio.admin, deck))
    .toMatchObject([{ page: 2, anchor: { x: 0.5, y: 0.5 } }]);

  const pin = getButton(/in 1, by Rae/);
  await expect(pin).toHaveCount(0);
  await getButton('Go to Page 2').tap();
  await expect(pin).toBeVisible();
  await page.keyboard.press('ArrowUp');
  await expectPage(1);
  await page.keyboard.press('End');
  await page.keyboard.press('+');
  await expectPage(3, 'zoom');
  await player.zoomReadout.tap();
  await player.waitForScale(1);

  await player.swipeStage('next');
  await expect(share.getHeading('Budget.xlsx')).toBeVisible();
  await expect(getButton('Approve')).toHaveCount(0);
  await player.swipeStage('previous');
  await expectPage(3);
});
