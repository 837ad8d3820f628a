import { seedAsset } from '../../support/studio';
import { dragRowDown } from '../support/dragRow';
import { expect, test } from '../support/fixtures';
import { controlShare } from './sharePage';

test('an admin builds, previews and copies a share from the Shares tab', async ({
  studio,
  openApp,
}) => {
  const hero = await seedAsset(studio, { name: 'Hero.mp4' });
  const teaser = await seedAsset(studio, { name: 'Teaser.mp4' });
  const page = await openApp(studio.admin, '/app/shares', {
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read'],
  });
  const { getButton, getField, getHeading, tapInDialog, dialog } =
    controlShare(page);
  await getButton('New share').first().tap();
  await getField('Title').fill('Round 3');
  await getButton('Add assets').tap();
  await getButton('Select all').tap();
  await tapInDialog('Done · 2 selected');
  await dragRowDown(
    page.getByTestId('drag-Hero.mp4'),
    page.getByTestId('drag-Teaser.mp4'),
  );

  await page.getByRole('radio', { name: 'Invite-only' }).click();
  await getField('Email addresses').fill(
    'Rae Soto <Rae@client.example>;\nlee@client.example',
  );
  await page.getByRole('switch', { name: 'Require a passcode' }).tap();
  await getField('Passcode').fill('alpine');
  await getButton(/^Expiry date/).tap();
  await dialog.locator('input').fill('2099-01-12');
  await tapInDialog('Done');
  await page.getByRole('switch', { name: 'Allow download' }).tap();
  await page.getByRole('radio', { name: 'Reel' }).tap();
  await getField('Accent colour').fill('F60');

  await getButton('Preview').tap();
  await expect(getHeading('Round 3')).toBeVisible();
  await expect(getButton('Download all')).toBeVisible();
  await getButton('Back').tap();
  await getButton('Create link').tap();
  await getButton('Copy link').tap();

  const { items } = await studio.admin.get('/shares');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(items[0].url);
  expect(items).toMatchObject([
    {
      assetIds: [teaser.id, hero.id],
      invitees: ['rae@client.example', 'lee@client.example'],
      hasPasscode: true,
      expiresAt: '2099-01-13T07:59:59.999Z',
      allowDownload: true,
      layout: 'reel',
      accent: '#ff6600',
    },
  ]);
  await getButton('Back').tap();
  await expect(
    getButton(/Round 3.*No views · 0 of 2 files approved/),
  ).toBeVisible();
});
