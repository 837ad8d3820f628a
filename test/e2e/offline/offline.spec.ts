import { seedAsset } from '../../support/studio';
import { getButton, openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { searchFor } from '../support/reviewSteps';

const seedScript = studio =>
  seedAsset(studio, {
    name: 'Voice script.pdf',
    media: { kind: 'file', mime: 'application/pdf', durationMs: null },
  });

test('acceptance 12: offline search finds a cached asset under the offline banner', async ({
  studio,
  openApp,
}) => {
  await seedScript(studio);
  const page = await openBrowser(openApp, studio);
  await page.context().setOffline(true);
  await searchFor(page, 'script');
  await expect(
    getButton(page, /Voice script\.pdf\s*Alpine spot/),
  ).toBeVisible();
  await expect(
    page.getByText("You're offline. Searching only saved items."),
  ).toBeVisible();
});
