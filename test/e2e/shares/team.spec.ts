import { range } from 'es-toolkit';
import { uploadFile } from '../../../dev/uploadFile';
import { SHARE_PAGE_SIZE } from '../../../domain/schemas/shares';
import { createItemClient } from '../../support/itemSteps';
import {
  createShare,
  openNamedVisit,
  seedShares,
} from '../../support/shareSteps';
import { addMember, seedAsset } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { getPlayerPath } from '../player/playerPage';
import { openBrowser, selectTiles } from '../support/browserSteps';
import { dragRowDown } from '../support/dragRow';
import { expect, test } from '../support/fixtures';
import { loseNextReply } from '../support/reviewSteps';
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
  const { getButton, getField, getHeading, getText, tapInDialog, dialog } =
    controlShare(page);
  await getButton('New share').first().tap();
  await getField('Title').fill('Round 3');
  await getButton('Add assets').tap();
  await getButton('Select all').tap();
  await tapInDialog('Done · 2 selected');
  await getButton('Actions for Teaser.mp4').tap();
  await tapInDialog('Move up');

  await page.getByRole('radio', { name: 'Invite-only' }).tap();
  await getField('Email addresses').fill(
    'rae@client.example, lee.client.example',
  );
  await getButton('Create link').tap();
  await expect(
    getText('"lee.client.example" isn\'t an email address.'),
  ).toBeVisible();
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
  await expect(getButton(/Round 3.*No views · 0 of 2 approved/)).toBeVisible();
});

test("a share's page extends, follows its guests live, edits and revokes", async ({
  server,
  studio,
  openApp,
}) => {
  const { admin, project } = studio;
  const hero = await seedAsset(studio, { name: 'Hero.mp4' });
  const teaser = await seedAsset(studio, { name: 'Teaser.mp4' });
  const share = await createShare(studio, [hero, teaser], {
    allowDownload: true,
    expiresAt: '2020-01-01T12:00:00Z',
  });
  const page = await openApp(admin, '/app/shares');
  const { getButton, getText, tapInDialog } = controlShare(page);
  await getButton(/Round 1.*Expired/).tap();
  await getButton('Extend').tap();
  await tapInDialog('7 more days');
  await expect(getText(/^Live$/)).toBeVisible();

  await setStatus(
    await openNamedVisit(server.anonymous, share, 'Rae'),
    hero.id,
    'approved',
  );
  await expect(getText('1 view · 1 of 2 approved')).toBeVisible();
  await expect(getText(/^Rae · Guest$/)).toBeVisible();

  await uploadFile(admin, project.rootFolderId, Buffer.from('second cut'), {
    name: 'Teaser.txt',
    assetId: teaser.id,
  });
  await getButton('Edit').tap();
  await getButton(/^Update to latest/).tap();
  await expect(getButton(/^Update to latest/)).toBeHidden();
  const [heroHandle, teaserHandle] = ['Hero', 'Teaser'].map(name =>
    page.getByTestId(`drag-${name}.mp4`),
  );
  await dragRowDown(heroHandle, teaserHandle);
  await getButton('Save').click();
  await expect(getButton('Edit')).toBeVisible();
  expect((await admin.get(`/shares/${share.id}`)).assets).toMatchObject([
    { id: teaser.id, versionNumber: 2 },
    { id: hero.id, verdict: 'approved' },
  ]);

  const items = createItemClient(studio);
  const { deletionIds } = await items.delete([teaser]);
  await expect(getText('1 view · 1 of 1 approved')).toBeVisible();
  await expect(getButton(/^Teaser.*In the Trash/)).toBeVisible();
  server.clock.offsetMs = 60_000;
  await items.restore(deletionIds);
  server.clock.offsetMs = 0;
  await getButton('Edit').tap();
  await expect(getButton('Add assets')).toBeVisible();
  await items.delete([hero]);
  await getButton(/^Hero.*In the Trash/).tap();
  await tapInDialog('Remove from share');
  await getButton(/^Teaser.*Restored/).tap();
  await tapInDialog('Show again');
  await expect(getButton(/^Actions for Teaser/)).toBeVisible();
  await getButton('Save').tap();
  await expect(getText('1 view · 0 of 1 approved')).toBeVisible();
  await expect(getText('Hidden from recipients')).toHaveCount(0);

  await getButton('Revoke link').tap();
  await tapInDialog('Revoke link');
  await expect(getText(/^Revoked$/)).toBeVisible();
  await expect(getButton('Copy link')).toHaveCount(0);
  await getButton('Back').tap();
  await expect(getButton(/Round 1.*Revoked/)).toBeVisible();
});

test('the Shares tab requests its second page only when scrolled to the end', async ({
  studio,
  openApp,
}) => {
  await seedShares(studio, [
    { title: 'First draft', revokedAt: new Date() },
    ...range(SHARE_PAGE_SIZE).map(() => ({ title: 'Live round' })),
  ]);
  const page = await openApp(studio.admin);
  const cursors = [];
  await page.route('**/shares?*', route => {
    cursors.push(new URL(route.request().url()).searchParams.get('cursor'));
    return route.continue();
  });
  const { getButton } = controlShare(page);
  await page.getByRole('tab', { name: 'Shares' }).tap();
  await getButton(/^Live round/)
    .first()
    .hover();
  expect(cursors.filter(Boolean)).toEqual([]);

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await getButton(/^First draft/).isVisible()).toBe(true);
  }).toPass();
});

test('a share started in the Player holds its asset, and asks before it is discarded', async ({
  studio,
  openApp,
}) => {
  const hero = await seedAsset(studio, { name: 'Hero.mp4' });
  const page = await openApp(studio.admin, getPlayerPath(hero));
  const { getButton, getField, tapInDialog } = controlShare(page);
  await getButton('Share').tap();
  await expect(getButton('Actions for Hero.mp4')).toBeVisible();
  await getField('Title').fill('Round 1');
  await getButton('Back').tap();
  await tapInDialog('Keep editing');
  await expect(getField('Title')).toHaveValue('Round 1');
  await getButton('Back').tap();
  await tapInDialog('Discard');
  await expect(page.getByTestId('stage')).toBeVisible();
});

test('retrying Create link after a lost reply makes one share', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(
    studio.admin,
    getPlayerPath(await seedAsset(studio)),
  );
  const { getButton, getField } = controlShare(page);
  await loseNextReply(page, `${studio.server.url}/shares`);
  await getButton('Share').tap();
  await getField('Title').fill('Round 1');
  await getButton('Create link').tap();
  await expect(page.getByRole('alert').last()).toBeVisible();
  await getButton('Create link').tap();
  await expect(getButton('Copy link')).toBeVisible();
  expect((await studio.admin.get('/shares')).items).toHaveLength(1);
});

test("a new share returns to the Player that another share's page opened", async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [
    await seedAsset(studio, { name: 'Hero.mp4' }),
  ]);
  const page = await openApp(studio.admin, `/app/shares/${share.id}`);
  const { getButton, getField, getText } = controlShare(page);

  await getButton(/^Hero/).tap();
  await getButton('Share').tap();
  await getField('Title').fill('Round 2');
  await getButton('Create link').tap();
  await expect(getText('Round 2')).toBeVisible();
  await getButton('Back').tap();
  await expect(page.getByTestId('stage')).toBeVisible();
});

test("a share starts from the Browser's row menu or selection", async ({
  studio,
  openApp,
}) => {
  for (const name of ['A.mp4', 'B.mp4', 'C.mp4']) {
    await seedAsset(studio, { name });
  }
  const page = await openBrowser(openApp, studio);
  const { getButton, tapInDialog } = controlShare(page);
  const expectEditorAssets = async (names: string[]) => {
    await expect(page.getByTestId(/^drag-/)).toHaveCount(names.length);
    for (const name of names) {
      await expect(page.getByTestId(`drag-${name}`)).toBeVisible();
    }
  };

  await getButton('Actions for B.mp4').tap();
  await tapInDialog('Share');
  await expectEditorAssets(['B.mp4']);
  await getButton('Back').tap();

  await selectTiles(page, 'A.mp4', 'C.mp4');
  await getButton('Share').tap();
  await expectEditorAssets(['A.mp4', 'C.mp4']);
});

test('a demotion asks about live links, and the member is then told why they cannot share', async ({
  server,
  studio,
  openApp,
}) => {
  const { admin, project, workspace } = studio;
  const sender = await addMember(server, project, 'admin', 'Noor Haddad');
  const asset = await seedAsset(studio);
  const share = await createShare({ ...studio, admin: sender }, [asset]);
  const page = await openApp(admin, `/app/workspaces/${workspace.id}/members`);
  const { getButton, getText, tapInDialog } = controlShare(page);
  await getButton(/^Noor Haddad/).tap();
  await page.getByRole('radio', { name: 'Member' }).tap();
  await expect(getText('"Round 1"')).toBeVisible();
  await expect(getButton('Change role')).toBeDisabled();
  await page.getByRole('radio', { name: /^Revoke the link/ }).tap();
  await tapInDialog('Change role');
  expect((await admin.get(`/shares/${share.id}`)).state).toBe('revoked');

  const member = controlShare(await openApp(sender, getPlayerPath(asset)));
  await member.getButton('Share').tap();
  await expect(member.getText('turn on "Members can share"')).toBeVisible();
});
