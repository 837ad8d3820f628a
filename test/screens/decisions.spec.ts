import { renderStill } from '../../dev/demo/media/renderStill';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import { getButton, openBrowser } from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { seedVisitor } from '../support/studio';
import { setStatus, withdrawDecision } from '../support/teamSteps';
import { seedVersion } from '../support/versions';
import { captureScreen, captureSheet } from './support/captureScreen';

test('a Status of Approved that the verdict contradicts', async ({
  studio,
  openApp,
}) => {
  const { admin, member, reviewer } = studio;
  const still = await renderStill(1, { width: 640, height: 360 });
  const asset = await uploadAsset(studio, still, 'Key art, night.jpg');
  const guest = await seedVisitor(studio, [asset]);
  await setStatus(guest, asset.id, 'rejected');
  await withdrawDecision(member, asset, guest.visitId);
  await setStatus(reviewer, asset.id, 'approved');
  await setStatus(reviewer, asset.id, 'rejected');
  await setStatus(admin, asset.id, 'approved');

  const reviewerPage = await openApp(reviewer, getPlayerPath(asset));
  await getButton(reviewerPage, 'Changes requested').waitFor();
  await captureScreen(reviewerPage, 'verdict-reviewer');
  await captureSheet(reviewerPage, 'Changes requested', 'verdict-own-decision');
  await reviewerPage.close();

  const page = await openBrowser(openApp, studio);
  await captureScreen(page, 'verdict-tile');
  await page.goto('/app/inbox');
  await page.getByText(/set aside a decision/).waitFor();
  await captureScreen(page, 'verdict-inbox');

  await page.goto(getPlayerPath(asset));
  await captureSheet(page, /^Decisions/, 'verdict-history');
  await seedVersion(studio, asset);
  await page.getByRole('tab', { name: 'Fields' }).tap();
  await page.getByText('Verdict on v1').waitFor();
  await captureScreen(page, 'verdict-older-version');
});
