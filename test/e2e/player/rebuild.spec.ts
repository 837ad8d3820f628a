import { createStill } from '../../support/mediaFixtures';
import { getButton, openBrowser, selectTiles } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { uploadAsset } from './playerPage';

test('previews are rebuilt from a selection and from the Player', async ({
  studio,
  openApp,
}) => {
  const still = await uploadAsset(studio, await createStill(), 'A.jpg');
  await uploadAsset(studio, await createStill(), 'B.jpg');
  const readThumbKey = async () =>
    (await studio.admin.get(`/assets/${still.id}`)).thumbKey;
  const page = await openBrowser(openApp, studio);

  await selectTiles(page, 'A.jpg', 'B.jpg');
  await getButton(page, 'More').tap();
  await getButton(page, 'Rebuild preview').tap();
  await getButton(page, 'Rebuild').tap();
  await expect(page.getByText('Rebuilding 2 previews')).toBeVisible();
  await expect.poll(readThumbKey).not.toBe(still.thumbKey);
  const rebuiltKey = await readThumbKey();

  await getButton(page, 'A.jpg').tap();
  await page.getByRole('tab', { name: 'Info' }).tap();
  await getButton(page, 'Rebuild preview').tap();
  await expect.poll(readThumbKey).not.toBe(rebuiltKey);
});
