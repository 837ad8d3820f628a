import { text } from 'node:stream/consumers';
import { createOtherProject } from '../../support/projectSteps';
import { createShare, requestVisit } from '../../support/shareSteps';
import { deleteAsset } from '../../support/teamSteps';
import { seedStoredAsset } from '../../support/watermarkSteps';
import {
  getButton,
  getHeading,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('an admin makes a project private, closes the job and frees its space', async ({
  server,
  studio,
  openApp,
}) => {
  const asset = await seedStoredAsset(studio, 'Hero.mp4');
  const outtake = await seedStoredAsset(studio, 'Outtake.mp4');
  await deleteAsset(studio, outtake.id);
  const share = await createShare(studio, [asset]);
  await createOtherProject(studio);
  const page = await openApp(
    studio.admin,
    `/app/projects/${studio.project.id}/settings`,
  );
  const confirmSheet = async (name: string) => {
    await page
      .getByRole('dialog')
      .filter({ hasText: 'Cancel' })
      .getByRole('button', { name })
      .tap();
    await waitForSheetToClose(page);
  };
  const expectFreed = ({ thumbKey }) =>
    expect
      .poll(() => server.services.storage.findObjectSize(thumbKey))
      .toBeNull();

  await test.step("a private project leaves a member's device", async () => {
    const memberPage = await openApp(studio.member, '/app/search');
    await memberPage.getByRole('searchbox').fill('hero');
    await memberPage.getByRole('searchbox').press('Enter');
    await expect(getButton(memberPage, /^Hero/)).toBeVisible();
    await page.getByRole('switch', { name: /^Private project/ }).tap();
    await confirmSheet('Make private');
    await expect(getButton(memberPage, /^Hero/)).toBeHidden();
    await expect
      .poll(() => memberPage.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(/\bhero\b/);
    await memberPage.getByRole('tab', { name: 'Projects' }).last().tap();
    await expect(getButton(memberPage, /^Showreel/)).toBeVisible();
    await expect(getButton(memberPage, /^Alpine spot/)).toBeHidden();
  });

  await test.step('archiving ends its link', async () => {
    await getButton(page, 'Archive project').tap();
    await confirmSheet('Archive project');
    expect((await requestVisit(server.anonymous, share)).status).toBe(410);
  });

  await test.step('its activity is exported', async () => {
    await getButton(page, /^Activity/).tap();
    await expect(page.getByText('ended access for Mika Kim')).toBeVisible();
    const download = page.waitForEvent('download');
    await getButton(page, 'Export CSV').tap();
    expect(await text(await (await download).createReadStream())).toContain(
      'Deleted,Outtake.mp4',
    );
    await getButton(page, 'Back').tap();
  });

  await test.step('its Trash is emptied', async () => {
    await getButton(page, /^Trash/).tap();
    await getButton(page, 'Empty Trash').tap();
    await confirmSheet('Delete for good');
    await expect(getHeading(page, 'Trash is empty')).toBeVisible();
    await expectFreed(outtake);
    await getButton(page, 'Back').tap();
  });

  await test.step('it is deleted, and then for good', async () => {
    await getButton(page, 'Delete project').press('Enter');
    await confirmSheet('Delete project');
    await getButton(page, /^Workspace:/).tap();
    await getButton(page, /^Storage/).tap();
    await getButton(page, /^Alpine spot.*30 days left/).tap();
    await getButton(page, 'Delete for good').tap();
    await confirmSheet('Delete for good');
    await expect(page.getByText('Used by 1 project')).toBeVisible();
    await expectFreed(asset);
  });
});
