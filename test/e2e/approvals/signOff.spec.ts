import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { createStill } from '../../support/mediaFixtures';
import { seedProcessedAsset } from '../../support/processedMedia';
import { readPdfText } from '../../support/readPdf';
import { openVisit } from '../../support/shareSteps';
import { createEmail, createUser } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';
import { getPlayerPath } from '../player/playerPage';
import { controlShare } from '../shares/sharePage';
import { expect, test } from '../support/fixtures';
import { signInAsInvitee } from '../support/inviteeSteps';
import { addApprovers } from './approvalSteps';

test('a request goes from two outside approvers through changes and a second version to the record', async ({
  server,
  studio,
  openApp,
}) => {
  const raeEmail = createEmail();
  const leeAccount = await createUser(server, 'Lee Park');
  const asset = await seedProcessedAsset(
    studio,
    await createStill(),
    'Poster.jpg',
  );
  const takeLink = async (email: string) =>
    /http\S+\/s\/\S+/.exec((await server.mailbox.takeMail(email)).text)[0];

  const producer = controlShare(
    await openApp(studio.admin, getPlayerPath(asset)),
  );
  await producer.getButton('More').tap();
  await producer.tapInDialog('Request approval');
  await addApprovers(producer.page, [], [raeEmail, leeAccount.email]);
  await expect(
    producer.getText("They will see each other's comments"),
  ).toBeVisible();
  await producer.getButton('Send to 2 people').tap();
  await expect(producer.getText('0 of 2 approved')).toBeVisible();

  const leeLink = new URL(await takeLink(leeAccount.email));
  const lee = await openVisit(leeAccount, {
    token: basename(leeLink.pathname),
  });
  await setStatus(lee, asset.id, 'approved');

  const rae = controlShare(await openApp(null, await takeLink(raeEmail)));
  await signInAsInvitee(rae.page, server.mailbox, raeEmail);
  const getProgress = (name: string) =>
    rae.page.getByRole('progressbar', { name });
  await expect(getProgress('1 of 2 approved')).toBeVisible();
  await rae.getButton('Open Poster').tap();
  await rae.getButton('Request changes').tap();
  await rae.enterName('Rae Silva');
  await expect(
    producer.getText('Rae Silva requested changes').first(),
  ).toBeVisible();
  await rae.getButton('Back').tap();

  await seedVersion(studio, asset);
  await producer.getButton('Back').tap();
  await producer.page.getByRole('tab', { name: /^Inbox/ }).tap();
  await producer.page.getByRole('tab', { name: 'Waiting' }).tap();
  await producer.getButton('Ask again').tap();
  await expect(producer.getText('v2 · 0 of 2 approved')).toBeVisible();

  await expect(getProgress('0 of 2 approved')).toBeVisible();
  await rae.getButton('Approve').tap();
  await expect(producer.getText('v2 · 1 of 2 approved')).toBeVisible();
  await setStatus(lee, asset.id, 'approved');

  const [download] = await Promise.all([
    producer.page.waitForEvent('download'),
    producer.getButton('Record').tap(),
  ]);
  const recordText = await readPdfText(await readFile(await download.path()));
  for (const expected of ['Poster.jpg', raeEmail, leeAccount.email]) {
    expect(recordText).toContain(expected);
  }
});
