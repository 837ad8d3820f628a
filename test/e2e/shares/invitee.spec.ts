import { createClip } from '../../support/mediaFixtures';
import { seedProcessedAsset } from '../../support/processedMedia';
import { createShare } from '../../support/shareSteps';
import { createEmail } from '../../support/studio';
import { expect, test } from '../support/fixtures';
import { signInAsInvitee } from '../support/inviteeSteps';
import { controlShare } from './sharePage';

test('an invitee enters with one tap and the code, and the sender sees what they played', async ({
  server,
  studio,
  openApp,
}) => {
  const email = createEmail().replace('@example.com', '+ad@client.example');
  const asset = await seedProcessedAsset(studio, await createClip());
  const share = await createShare(studio, [asset], {
    visibility: 'invite',
    invitees: [email],
  });
  const [link] = /http\S+/.exec((await server.mailbox.takeMail(email)).text);

  const invitee = controlShare(await openApp(null, link));
  await expect(invitee.getHeading('North Studio invited you')).toBeVisible();
  await signInAsInvitee(invitee.page, server.mailbox, email);
  await invitee.getButton('Approve').tap();
  await invitee.enterName('Rae Soto');
  await invitee.getButton('Open Clip').tap();
  await invitee.getButton('Play').first().tap();
  await expect
    .poll(
      async () => (await studio.admin.get(`/shares/${share.id}`)).recipients,
    )
    .toMatchObject([
      { authorName: 'Rae Soto', approvedCount: 1, playedFraction: 1 },
    ]);

  const sender = controlShare(
    await openApp(studio.admin, `/app/shares/${share.id}`),
  );
  await sender.getButton(/^Rae Soto/).tap();
  await expect(sender.getText('Played 100% of 00:01')).toBeVisible();
});
