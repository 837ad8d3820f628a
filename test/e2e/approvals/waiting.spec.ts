import { requestApproval } from '../../support/approvalSteps';
import { createStill } from '../../support/mediaFixtures';
import { seedProcessedAsset } from '../../support/processedMedia';
import { seedVersion } from '../../support/versions';
import { controlPlayer } from '../player/playerPage';
import { getButton, getHeading } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { blockApi, restartApp } from '../support/reviewSteps';

test('offline, an approver pages through the requested versions of two projects and decides', async ({
  studio,
  openApp,
}) => {
  const { admin, member, workspace } = studio;
  const still = await createStill();
  const project = await admin.post('/projects', {
    workspaceId: workspace.id,
    name: 'Showreel',
  });
  const poster = await seedProcessedAsset(studio, still, 'Poster.jpg');
  const cover = await seedProcessedAsset(
    { ...studio, project },
    still,
    'Cover.jpg',
  );
  await requestApproval(admin, [poster], [member]);
  await requestApproval(admin, [cover], [member]);
  await seedVersion(studio, cover);

  const page = await openApp(member, '/app/inbox?tab=waiting');
  await getButton(page, /^Cover/).tap();
  await expect(getHeading(page, 'Cover.jpg')).toBeVisible();
  await getButton(page, 'Previous asset').tap();
  await expect(getHeading(page, 'Poster.jpg')).toBeVisible();
  await getButton(page, 'Back').tap();
  const unblockApi = await blockApi(page);
  await restartApp(page);

  await getButton(page, /^Poster/).tap();
  await getButton(page, 'Approve').tap();
  await (await controlPlayer(page)).swipeStage('next');
  await expect(page.getByText('2 of 2 · v1')).toBeVisible();
  await getButton(page, 'Approve').tap();
  await getButton(page, 'Back').tap();
  await expect(getHeading(page, 'Nothing is waiting')).toBeVisible();

  await unblockApi();
  await restartApp(page);
  // Midnight can pass during the test.
  await expect(getButton(page, /Signed off (today|yesterday)/)).toHaveCount(2);
});
