import { sendNamedFile } from '../../support/folderLinkSteps';
import { createItemClient } from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { getRadio, openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { chooseFiles, getTransferRows } from '../support/transferSteps';
import { controlShare, openShare } from './sharePage';

test("a link follows a folder, and takes a guest's file", async ({
  studio,
  openApp,
}) => {
  const dailies = await createFolder(studio, 'Dailies');
  const day = await createFolder(studio, 'Day 1', dailies.id);
  await sendNamedFile(studio.admin, dailies, 'Call sheet.txt');
  const team = controlShare(
    await openBrowser(openApp, studio, { folderId: dailies.id }),
  );
  await team.getButton('More').tap();
  await team.tapInDialog('Share this folder');
  await team.getField('Title').fill('Rushes');
  await team.page
    .getByRole('switch', { name: 'Let visitors send files' })
    .tap();
  await team.getButton(/^Files go to/).tap();
  await getRadio(team.page, 'Dailies').tap();
  await team.tapInDialog('Use this folder');
  await team.getButton('Create link').tap();
  await expect(team.getText('0 B of 10 GB used')).toBeVisible();

  const [share] = (await studio.admin.get('/shares')).items;
  const guest = await openShare(openApp, share);
  const take = await sendNamedFile(studio.member, day, 'Take.txt');
  await expect(guest.getButton('Open Call sheet.txt')).toBeVisible();
  await team.getButton('Show 1 file on the link').tap();
  await guest.getButton(/^Day 1/).tap();
  await sendNamedFile(studio.admin, day, 'Wide.txt');
  await expect(guest.getButton('Open Wide.txt')).toBeVisible();
  await createItemClient(studio).move([take], {
    id: studio.project.rootFolderId,
  });
  await expect(guest.getButton('Open Take.txt')).toHaveCount(0);
  await guest.page.goBack();

  const hasLoadedQueue = () =>
    guest.page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .some(({ name }) => /QueueRunner/.test(name)),
    );
  expect(await hasLoadedQueue()).toBe(false);
  await guest.getButton(/^Send files/).tap();
  await chooseFiles(guest.page, 'Choose files', {
    name: 'Logo.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Logo'),
  });
  await guest.enterName('Rae Silva');
  await expect(getTransferRows(guest.page)).toHaveText([/^Logo.txtSent /]);
  expect(await hasLoadedQueue()).toBe(true);
  await expect(team.getText(/^Rae Silva · Guest · 4 B/)).toBeVisible();
});
