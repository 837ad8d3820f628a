import { createShare } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { expect, test } from '../support/fixtures';
import { openShare } from './sharePage';

test('acceptance 10: a share that expired in the past says so', async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    expiresAt: '2020-01-01T00:00:00Z',
  });
  const guest = await openShare(openApp, share);
  await expect(guest.getHeading('This link has expired')).toBeVisible();
  expect(await guest.page.content()).not.toContain(share.title);
});
