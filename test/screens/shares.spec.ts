import { eq } from 'drizzle-orm';
import { renderStill } from '../../dev/demo/media/renderStill';
import { shares } from '../../server/src/features/shares/tables';
import { uploadAsset } from '../e2e/player/playerPage';
import { controlShare } from '../e2e/shares/sharePage';
import { test } from '../e2e/support/fixtures';
import { createItemClient } from '../support/itemSteps';
import { createShare } from '../support/shareSteps';
import { seedAsset } from '../support/studio';
import { captureLoadStates } from './support/captureLoadStates';
import { captureScreen, captureSheet } from './support/captureScreen';
import { seedShares } from './support/seedShares';
import { openWithStandIn } from './support/standInSteps';

test("the team's share screens", async ({ server, studio, openApp }) => {
  const page = await openApp(studio.admin, '/app/shares');
  const { getButton, getField, getHeading, tapInDialog } = controlShare(page);
  await getHeading('Send your first link').waitFor();
  await captureScreen(page, 'shares-empty');
  await page.getByRole('tab', { name: 'Shared with me' }).tap();
  await captureScreen(page, 'shares-received-empty');

  await getButton('New share').tap();
  await captureScreen(page, 'share-new');
  await captureSheet(page, 'Add assets', 'share-picker-empty');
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
    await captureSheet(page, buttonName, screenName);
  }

  await getButton('Edit').tap();
  await getButton('Add assets').waitFor();
  await captureScreen(page, 'share-editor');
  await captureSheet(page, 'Actions for Poster.jpg', 'share-asset-menu');
  await getButton('Add assets').tap();
  await captureScreen(page, 'share-picker');
  await getField('Search this project').fill('jpg');
  await captureScreen(page, 'share-picker-search');
  await getField('Search this project').fill('desert');
  await captureScreen(page, 'share-picker-no-matches');
  await tapInDialog(/^Done/);
  await page.getByRole('switch', { name: 'Require a passcode' }).tap();
  await getField('Accent colour').scrollIntoViewIfNeeded();
  await captureScreen(page, 'share-settings');
  await getButton('Preview').tap();
  await captureScreen(page, 'share-preview');
});

test("a share's project and a phone's share sheet", async ({
  studio,
  openApp,
}) => {
  const { admin, workspace } = studio;
  await admin.post('/projects', {
    workspaceId: workspace.id,
    name: 'Showreel',
  });
  const still = await uploadAsset(studio, await renderStill(2), 'Key art.jpg');
  await createShare(studio, [still], { title: 'Print selects' });
  const page = await openWithStandIn(
    openApp,
    'shareSheet',
    admin,
    '/app/shares',
  );
  await captureSheet(page, 'New share', 'shares-choose-project');

  await page.getByText('Print selects').tap();
  await page.getByText('Send link').waitFor();
  await captureScreen(page, 'share-details-send');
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

test('hidden assets and a member who may not share', async ({
  server,
  studio,
  openApp,
}) => {
  const stills = await Promise.all(
    ['Key art.jpg', 'Poster.jpg', 'Billboard, motorway, 48 sheet.jpg'].map(
      async (name, index) =>
        uploadAsset(
          studio,
          await renderStill(index + 2, { width: 480, height: 270 }),
          name,
        ),
    ),
  );
  const share = await createShare(studio, stills);
  const items = createItemClient(studio);
  const { deletionIds } = await items.delete(stills.slice(1));
  server.clock.offsetMs = 60_000;
  await items.restore(deletionIds.slice(1));
  server.clock.offsetMs = 0;
  const page = await openApp(studio.admin, `/app/shares/${share.id}`);
  const { getButton } = controlShare(page);
  await getButton(/In the Trash/).waitFor();
  await captureScreen(page, 'share-hidden');
  await captureSheet(page, /Restored/, 'share-hidden-menu');
  await getButton('Edit').tap();
  await getButton('Add assets').waitFor();
  await captureScreen(page, 'share-hidden-editor');

  const member = controlShare(await openApp(studio.member, '/app/shares'));
  await member.getButton('New share').tap();
  await captureScreen(member.page, 'share-forbidden');
});

test('a paused link', async ({ server, studio, openApp }) => {
  const { id, url } = await createShare(studio, [await seedAsset(studio)]);
  await server.db.update(shares).set({ paused: true }).where(eq(shares.id, id));
  const page = await openApp(studio.admin, new URL(url).pathname);
  const { getButton, getHeading } = controlShare(page);
  await getHeading('This link is paused').waitFor();
  await captureScreen(page, 'link-paused');
  await page.goto(`/app/shares/${id}`);
  await getButton('Resume link').waitFor();
  await captureScreen(page, 'share-details-paused');
  await getButton('Resume link').tap();
  await page.getByText('Open link').waitFor();
});

test('a revoked link with a draft', async ({ studio, openApp }) => {
  const share = await createShare(studio, [await seedAsset(studio)]);
  const page = await openApp(null, `/s/${share.token}`);
  const { getButton, getField } = controlShare(page);
  await getButton(/^Open Clip/).tap();
  await getField('Comment').fill(
    'The logo comes in a beat late, and the last shot is warmer than the rest.',
  );
  await studio.admin.post(`/shares/${share.id}/revoke`);
  await getButton('Copy text').waitFor();
  await captureScreen(page, 'link-revoked-unsent');
});
