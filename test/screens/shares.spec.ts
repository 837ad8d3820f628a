import { getClipPath } from '../../dev/demo/media/clips';
import { renderStill } from '../../dev/demo/media/renderStill';
import { uploadAsset } from '../e2e/player/playerPage';
import { controlShare, openShare } from '../e2e/shares/sharePage';
import { closeSheet } from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { PHONE } from '../support/chromium';
import { postComment } from '../support/comments';
import { createShare, openNamedVisit, openVisit } from '../support/shareSteps';
import { seedAsset } from '../support/studio';
import { deleteAsset, setStatus } from '../support/teamSteps';
import { captureLoadStates } from './captureLoadStates';
import { captureScreen } from './captureScreen';

async function seedShares(server, studio) {
  const assets = await Promise.all([
    uploadAsset(studio, getClipPath('dusk-pan'), 'Hero cut.mp4'),
    uploadAsset(studio, await renderStill(2), 'Key art.jpg'),
    uploadAsset(
      studio,
      await renderStill(3, { width: 800, height: 1200 }),
      'Poster.jpg',
    ),
    uploadAsset(studio, await renderStill(4), 'Billboard.jpg'),
  ]);
  const reel = await createShare(studio, assets.slice(0, 3), {
    title: 'Alpine spot, round 3',
    description: 'New grade and a shorter end card. Notes by Friday, please.',
    theme: 'light',
    layout: 'reel',
    accent: '#a8431c',
    allowDownload: true,
    expiresAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
  });
  const guest = await openNamedVisit(server.anonymous, reel, 'Rae Soto');
  await postComment(guest, assets[0], { timecodeMs: 2000 });
  await setStatus(guest, assets[1].id, 'approved');
  await setStatus(guest, assets[2].id, 'rejected');
  await openVisit(server.anonymous, reel);
  const revoked = await createShare(studio, assets.slice(2), {
    title: 'Poster, first draft',
  });
  await studio.admin.post(`/shares/${revoked.id}/revoke`);
  const deletedAsset = await seedAsset(studio);
  const emptied = await createShare(studio, [deletedAsset], {
    title: 'Animatic',
  });
  await deleteAsset(studio, deletedAsset.id);

  return {
    reel,
    revoked,
    emptied,
    unknown: { token: 'unknown' },
    grid: await createShare(studio, assets, {
      title: 'Print selects',
      accent: '#086f6a',
    }),
    locked: await createShare(studio, assets.slice(1), {
      title: 'Legal review',
      passcode: 'alpine',
    }),
    invited: await createShare(studio, assets.slice(3), {
      title: 'Billboard sign-off',
      visibility: 'invite',
      invitees: [studio.admin.email],
    }),
    expired: await createShare(studio, assets, {
      expiresAt: '2026-03-01T12:00:00Z',
    }),
  };
}

test("the team's share screens", async ({ server, studio, openApp }) => {
  const page = await openApp(studio.admin, '/app/shares');
  const { getButton, getField, getHeading, tapInDialog } = controlShare(page);
  await getHeading('Send your first link').waitFor();
  await captureScreen(page, 'shares-empty');
  await page.getByRole('tab', { name: 'Shared with me' }).tap();
  await captureScreen(page, 'shares-received-empty');

  await getButton('New share').tap();
  await captureScreen(page, 'share-new');
  await getButton('Add assets').tap();
  await captureScreen(page, 'share-picker-empty');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Invite-only' }).tap();
  await getField('Email addresses').fill('rae@client.example, lee.client');
  await getButton('Create link').tap();
  await captureScreen(page, 'share-invalid');
  await getButton('Back').tap();
  await captureScreen(page, 'share-discard');
  await tapInDialog('Discard');

  await seedShares(server, studio);
  await page.goto('/app/shares');
  await getButton(/Expired/).waitFor();
  await captureScreen(page, 'shares-list');
  await page.getByRole('tab', { name: 'Shared with me' }).tap();
  await captureScreen(page, 'shares-received');
  await page.getByRole('tab', { name: 'Sent' }).tap();
  await getButton(/Revoked/).tap();
  await getHeading('Share').waitFor();
  await captureScreen(page, 'share-details-revoked');
  await getButton('Back').tap();
  await getButton(/sign-off/).tap();
  await getButton('Edit').waitFor();
  await captureScreen(page, 'share-details-invited');
  await getButton('Back').tap();

  await getButton(/round 3/).tap();
  await getButton('Edit').waitFor();
  await captureScreen(page, 'share-details');
  for (const [buttonName, screenName] of [
    ['Extend', 'share-extend'],
    ['Revoke link', 'share-revoke'],
  ]) {
    await getButton(buttonName).tap();
    await captureScreen(page, screenName);
    await closeSheet(page);
  }

  await getButton('Edit').tap();
  await getButton('Add assets').waitFor();
  await captureScreen(page, 'share-editor');
  await getButton('Actions for Poster.jpg').tap();
  await captureScreen(page, 'share-asset-menu');
  await closeSheet(page);
  await getButton('Add assets').tap();
  await captureScreen(page, 'share-picker');
  await getField('Search this project').fill('jpg');
  await captureScreen(page, 'share-picker-search');
  await tapInDialog(/^Done/);
  await page.getByRole('switch', { name: 'Require a passcode' }).tap();
  await getField('Accent colour').scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-settings');
  await getButton('Preview').tap();
  await captureScreen(page, 'share-preview');
});

test("the recipient's share screens", async ({ server, studio, openApp }) => {
  for (const [name, share] of Object.entries(
    await seedShares(server, studio),
  )) {
    const { page, getButton, enterName, enterPasscode } = await openShare(
      openApp,
      share,
    );
    await page.locator('#root h1').first().waitFor();
    await captureScreen(page, `link-${name}`);
    if (name === 'locked') {
      await enterPasscode('desert');
      await captureScreen(page, 'link-wrong-passcode');
    }
    if (name === 'reel') {
      await getButton('Open Hero cut').tap();
      await page.getByTestId('stage').waitFor();
      await captureScreen(page, 'link-player');
      await getButton('Approve').tap();
      await captureScreen(page, 'link-name');
      await enterName('Lee Park');
      await getButton('Approved').waitFor();
      await getButton(/^Comment by Rae/).tap();
      await captureScreen(page, 'link-approved', {
        phone: PHONE.viewport,
        landscape: { width: 844, height: 390 },
      });
      await page.context().setOffline(true);
      await getButton('Request changes').tap();
      await captureScreen(page, 'link-pending');
      await page.context().setOffline(false);

      await page.route('**/*.js', route => route.abort());
      await page.goto(share.url);
      await captureScreen(page, 'link-cover');
    }
  }
});

test('a signed-in account that was not invited', async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    visibility: 'invite',
    invitees: ['rae@client.example'],
  });
  const { page, getButton } = await openShare(openApp, share, studio.reviewer);
  await getButton('Use another address').waitFor();
  await captureScreen(page, 'link-not-invited');
});

test('loading and error states', async ({ studio, openApp }) => {
  const share = await createShare(studio, [await seedAsset(studio)]);
  const screens = {
    shares: '/app/shares',
    'share-details': `/app/shares/${share.id}`,
    'share-editor': `/app/projects/${share.projectId}/share?shareId=${share.id}`,
    link: `/s/${share.token}`,
  };
  for (const [name, path] of Object.entries(screens)) {
    await captureLoadStates(
      openApp,
      studio.admin,
      path,
      /\d\/(shares|share-links\/\w+\/visits)/,
      name,
    );
  }
});
