import { renderStill } from '../../dev/demo/media/renderStill';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import { openShare } from '../e2e/shares/sharePage';
import {
  expectTiles,
  getButton,
  openBrowser,
  selectTiles,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { uploadFromBrowser } from '../e2e/support/transferSteps';
import { postComment } from '../support/comments';
import { proveEmail, takeGuestCode } from '../support/guestSteps';
import { createShare, openNamedVisit } from '../support/shareSteps';
import { createEmail } from '../support/studio';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
} from './support/captureScreen';

test('stacking versions and putting them on a link', async ({
  studio,
  openApp,
}) => {
  test.slow();
  const first = await uploadAsset(
    studio,
    await renderStill(2),
    'Key art_v1.jpg',
  );
  await uploadAsset(studio, await renderStill(3), 'Key art_v2.jpg');
  const share = await createShare(studio, [first], {
    title: 'Alpine spot, print',
    invitees: [createEmail()],
  });
  await createShare(studio, [first], { title: 'Legal review' });
  const page = await openBrowser(openApp, studio);

  await uploadFromBrowser(
    page,
    ['Key art_v3.jpg', 'Key art FINAL.jpg'].map(name => ({
      name,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(name),
    })),
  );
  await captureOpenSheet(page, 'stack-similar-names');
  await selectTiles(page, 'Key art_v1.jpg', 'Key art_v2.jpg');
  await captureScreen(page, 'stack-selection');
  await getButton(page, 'Stack as versions').tap();
  await captureScreen(page, 'stack-sheet');
  await getButton(page, 'Stack 2 files').tap();
  await expectTiles(page, ['Key art_v1.jpg']);
  const offerBanner = getButton(page, 'Put v2 on 2 links?');
  await offerBanner.waitFor();
  await page.reload();
  await offerBanner.waitFor();
  await captureScreen(page, 'offer-banner');

  await page.goto(getPlayerPath(first));
  await getButton(page, 'Versions, showing v2').waitFor();
  await captureScreen(page, 'offer-player');
  await captureSheet(page, 'Versions, showing v2', 'stack-version-list');
  await offerBanner.tap();
  await captureScreen(page, 'offer-sheet');
  await getButton(page, 'Update links').tap();
  await waitForSheetToClose(page);

  await page.goto(`/app/shares/${share.id}`);
  const versionsRow = getButton(page, 'Key art_v2.jpg v2 · v1');
  await versionsRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'withdraw-list');
  await versionsRow.tap();
  await captureScreen(page, 'withdraw-menu');
  await getButton(page, 'Withdraw v2').tap();
  await getButton(page, 'Withdraw').waitFor();
  await captureScreen(page, 'withdraw-confirm');
  await getButton(page, 'Withdraw').tap();
  await expect(page.getByText('Version 1 · Not the latest')).toBeVisible();

  const browser = await openBrowser(openApp, studio);
  await selectTiles(browser, 'Key art_v1.jpg');
  await getButton(browser, 'Unstack').tap();
  await captureScreen(browser, 'stack-take-out');
  await getButton(browser, /^Version 2/).tap();
  await expect(browser.getByText('v2 is now a separate file')).toBeVisible();
});

test("a guest's address and versions", async ({ server, studio, openApp }) => {
  test.slow();
  const email = createEmail();
  const first = await uploadAsset(studio, await renderStill(2), 'Key art.jpg');
  const share = await createShare(studio, [first], { allowDownload: true });
  const otherDevice = await openNamedVisit(
    server.anonymous,
    share,
    'Rae Silva',
  );
  await postComment(otherDevice, first, { text: 'This feels too cold.' });
  await proveEmail(server, otherDevice, email);
  const { versionId } = await uploadAsset(
    studio,
    await renderStill(3),
    'Key art_v2.jpg',
    first.id,
  );
  await studio.admin.post('/version-offer/answer', {
    versionIds: [versionId],
    shareIds: [share.id],
    sendMail: true,
  });
  const mail = await server.mailbox.takeMail(email);

  const guest = await openShare(openApp, share);
  const { page } = guest;
  await guest.getButton('Get updates by email').waitFor();
  await captureScreen(page, 'guest-gallery');
  await guest.getButton('Approve').tap();
  await captureScreen(page, 'guest-name');
  await guest.getButton('Been here before? Use your email').tap();
  await guest.getField('Email').waitFor();
  await captureScreen(page, 'guest-email');
  await guest.getField('Email').fill(email);
  await guest.getButton('Send code').tap();
  await guest.getField('Code').waitFor();
  await captureScreen(page, 'guest-code');
  await guest.getField('Code').fill(await takeGuestCode(server.mailbox, email));
  await guest.tapInDialog('Confirm');
  await guest.getButton('You approved').waitFor();
  await page.reload();
  await captureSheet(page, 'Reviewing as Rae Silva', 'guest-menu');
  await guest.getButton('Open Key art').tap();
  await guest.getButton('Versions, showing v2').waitFor();
  await captureScreen(page, 'guest-player');
  await captureSheet(page, 'Versions, showing v2', 'guest-versions');

  await page.goto(/http\S+\/stop-mail\/\S+/.exec(mail.text)[0]);
  await captureScreen(page, 'guest-stop-mail');
  await guest.getButton('Stop emails').tap();
  await expect(guest.getHeading('Emails stopped')).toBeVisible();
});
