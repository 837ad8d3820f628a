import { formatSrt } from '../../support/captions';
import { listComments } from '../../support/comments';
import { createPdf } from '../../support/documents';
import { createClip } from '../../support/mediaFixtures';
import { seedProcessedAsset } from '../../support/processedMedia';
import {
  getButton,
  getRadio,
  openBrowser,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { sendComment } from '../support/reviewSteps';
import { controlPlayer, uploadAsset } from './playerPage';

test('captions, frame guides and pages work on kept media, offline', async ({
  studio,
  openApp,
}) => {
  const { admin, reviewer } = studio;
  const video = await seedProcessedAsset(
    studio,
    await createClip(),
    'Spot.mp4',
  );
  await uploadAsset(
    studio,
    Buffer.from(formatSrt([[0, 900, 'First light']])),
    'Spot.srt',
  );
  const deck = await uploadAsset(studio, await createPdf(3), 'Deck.pdf');
  const page = await openBrowser(openApp, studio, { user: reviewer });
  for (const { name } of [video, deck]) {
    await getButton(page, `Actions for ${name}`).tap();
    await getButton(page, 'Keep offline').tap();
    await waitForSheetToClose(page);
  }
  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, /^Offline storage/).tap();
  await page.getByText('used by 2 assets').waitFor();
  await page.getByText('Ready to review offline').waitFor();
  await page.context().setOffline(true);

  await test.step('a draft brings its frame guide back', async () => {
    await getButton(page, /^Spot\.mp4/).tap();
    const player = await controlPlayer(page);
    await expect(page.getByTestId('captions')).toHaveText('First light');
    await player.openDisplaySheet();
    await getRadio(page, '1:1').tap();
    await getButton(page, 'Done').tap();
    await page.getByRole('textbox', { name: 'Comment' }).fill('Square');
    await getButton(page, 'Back').tap();
    await getButton(page, /^Spot\.mp4/).tap();
    await expect(page.getByTestId('crop-frame')).toBeVisible();
    await getButton(page, 'Send').tap();
    await getButton(page, 'Back').tap();
  });

  await test.step('changes are requested with a note on the last page', async () => {
    await getButton(page, /^Deck\.pdf/).tap();
    await getRadio(page, 'Page 3').tap();
    await expect(
      page.getByTestId('picture').locator('img[src^="blob:"]').last(),
    ).toHaveJSProperty('naturalWidth', 2048);
    await getButton(page, 'Request changes').tap();
    await sendComment(page, 'Drop this page');
  });

  await page.context().setOffline(false);
  await expect
    .poll(() => listComments(admin, deck))
    .toMatchObject([{ page: 3 }]);
  expect(await listComments(admin, video)).toMatchObject([
    { crop: { aspectRatio: 1 } },
  ]);
  await expect
    .poll(() => admin.get(`/assets/${deck.id}`))
    .toMatchObject({ verdict: 'rejected' });
});
