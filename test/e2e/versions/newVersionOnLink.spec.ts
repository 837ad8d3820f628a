import { takeGuestCode } from '../../support/guestSteps';
import { createShare } from '../../support/shareSteps';
import { createEmail } from '../../support/studio';
import { uploadNamedFile } from '../../support/versions';
import { openShare } from '../shares/sharePage';
import { getButton, openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { uploadFromBrowser } from '../support/transferSteps';

test('an upload named like a version reaches the link, and the mailbox of a guest who confirmed it', async ({
  server,
  studio,
  openApp,
}) => {
  const email = createEmail();
  const share = await createShare(studio, [
    await uploadNamedFile(studio, 'Script_v1.txt'),
  ]);
  const guest = await openShare(openApp, share);

  await test.step('the guest confirms an address', async () => {
    await guest.getButton('Get updates by email').tap();
    await guest.getField('Email').fill(email);
    await guest.getButton('Send code').tap();
    await guest
      .getField('Code')
      .fill(await takeGuestCode(server.mailbox, email));
    await guest.tapInDialog('Confirm');
  });

  await test.step('the editor uploads v2, and is still asked after a reload', async () => {
    const editor = await openBrowser(openApp, studio);
    await uploadFromBrowser(editor, {
      name: 'Script_v2.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('Second draft'),
    });
    await getButton(editor, 'New version').tap();
    const offerBanner = getButton(editor, 'Put v2 on the link?');
    await expect(offerBanner).toBeVisible();
    await editor.reload();
    await offerBanner.tap();
    await getButton(editor, 'Update link').tap();
    await expect(editor.getByText('1 email is on its way.')).toBeVisible();
    await expect(offerBanner).toBeHidden();
  });

  await expect(guest.getText(/^v2$/)).toBeVisible();
  await expect(guest.getButton('Open Script_v2.txt')).toBeVisible();
  expect((await server.mailbox.takeMail(email)).text).toContain(
    'v2 of Script_v2.txt',
  );
});
