import {
  getSharePath,
  openApp,
  openShare,
  restartApp,
  sendComment,
  signIn,
} from '../support/appSteps';
import { exportFile } from '../support/fileSteps';
import { setOnline } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectFieldValue,
  expectNoText,
  expectText,
  fillField,
  findField,
  listNames,
  press,
  submitField,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function seedStill(name: string) {
  return server.seedProcessedAsset(studio, await server.createStill(), name);
}

/** Opens a share of one still as a guest. */
async function openGallery(settings = {}) {
  const poster = await seedStill('Poster.jpg');
  const share = await server.createShare(studio, [poster], settings);
  await openShare(share);
  await expectText('1 image');
  return { poster, share };
}

async function approveAs(name: string) {
  await press('Approve');
  await fillField('Your name', name);
  await press('Continue');
  await expectText('1 of 1 approved');
}

function createInviteShare(asset, email: string) {
  return server.createShare(studio, [asset], {
    visibility: 'invite',
    invitees: [email],
  });
}

describe("a share's recipient", () => {
  test("the gallery follows the sender's edits", async () => {
    const { poster, share } = await openGallery({ layout: 'reel' });
    await expectNoText(/^Download/m);
    await studio.admin.patch(`/shares/${share.id}`, {
      title: 'Round 2',
      description: 'Brief: https://example.com/brief',
      assetIds: [(await seedStill('Banner.jpg')).id, poster.id],
      allowDownload: true,
    });
    await expectText('Round 2');
    await expectText('2 images');
    await expectText('Download all');
    expect(listNames('link')).toEqual(['https://example.com/brief']);
  });

  test('downloads give a ZIP of all, or one original', async () => {
    const assets = [
      await seedStill('Poster.jpg'),
      await seedStill('Banner.jpg'),
    ];
    await openShare(
      await server.createShare(studio, assets, { allowDownload: true }),
    );
    expect((await exportFile('Download all')).name).toBe('Round 1.zip');
    expect((await exportFile('Open Banner', 'Download')).name).toBe(
      'Banner.jpg',
    );
  });

  test("the gallery follows the project's archiving and restoring", async () => {
    await openGallery();
    const setArchived = archived =>
      studio.admin.patch(`/projects/${studio.project.id}`, {
        archived,
        revokeShares: false,
      });
    await setArchived(true);
    await expectText('This review is closed');
    await expectNoText('0 of 1 approved');
    await setArchived(false);
    await expectText('0 of 1 approved');
    await expectNoText('This review is closed');
  });

  test('an open Player follows a deletion and a revocation', async () => {
    const { poster, share } = await openGallery();
    await press('Open Poster');
    await server.deleteAsset(studio, poster.id);
    await expectText("There's nothing here any more");
    await studio.admin.post(`/shares/${share.id}/revoke`);
    await expectText('This link was turned off');
  });

  test('an unknown link says so', async () => {
    await openShare({ token: 'unknown' });
    await expectText("This link doesn't exist");
  });

  test('after 5 wrong passcodes the gate says when to try again', async () => {
    const share = await server.createShare(
      studio,
      [await server.seedAsset(studio)],
      { passcode: 'alpine' },
    );
    await openShare(share);
    await submitField('Passcode', 'desert');
    await expectText("That passcode isn't right.");
    for (const passcode of ['two', 'three', 'four', 'five']) {
      await server.postAnonymously(`/share-links/${share.token}/visits`, {
        passcode,
      });
    }
    await submitField('Passcode', 'alpine');
    await expectText(/Try again in \d+ minutes/);
  });

  test('a user who is not invited is offered another address', async () => {
    const share = await createInviteShare(
      await server.seedAsset(studio),
      'rae@client.example',
    );
    await openShare(share, studio.reviewer);
    await expectText("You're not on the list");
    await press('Use another address');
    await findField('Email');
  });

  test('a guest keeps their identity after signing in for another link', async () => {
    const { poster, share } = await openGallery();
    await approveAs('Rae');
    restartApp(
      getSharePath(await createInviteShare(poster, studio.reviewer.email)),
    );
    await press('Sign in with a password');
    await signIn(studio.reviewer);
    await expectText('Reviewing as Alex Lund');

    restartApp(getSharePath(share));
    await press('Reviewing as Rae', 'Sign out');
    await expectText('Sign out?');
    await press('Sign out');
    await expectText('Reviewing as Alex Lund');
  });

  test('a guest corrects their name', async () => {
    const { share } = await openGallery();
    await approveAs('Rea');
    await press('Reviewing as Rea', 'Change name');
    await fillField('Your name', 'Rae');
    await press('Save');
    await expectEventually(() => studio.admin.get(`/shares/${share.id}`), {
      recipients: [{ authorName: 'Rae', approvedCount: 1 }],
    });
  });

  test('an invitee with no projects lands on their shares', async () => {
    const invitee = await server.createUser();
    await createInviteShare(await server.seedAsset(studio), invitee.email);
    await openApp(invitee);
    await expectText('Shared with me');
    await press(/Round 1/);
    await expectText('Reviewing as Sam');
  });

  test('a revoked link shows the comment and the draft that were not sent', async () => {
    const { share } = await openGallery();
    await approveAs('Rae');
    await press('Open Poster');
    await findField('Comment');
    setOnline(false);
    await sendComment('Crop tighter');
    await fillField('Comment', 'And the logo');
    await studio.admin.post(`/shares/${share.id}/revoke`);
    setOnline(true);
    await expectText(/turned off.*Crop tighter.*And the logo.*Copy text/s);
  });

  test("the account's Sign out warns of a comment that waits in a link", async () => {
    const { reviewer } = studio;
    const poster = await seedStill('Poster.jpg');
    await openShare(await createInviteShare(poster, reviewer.email), reviewer);
    await press('Open Poster');
    await findField('Comment');
    setOnline(false);
    await sendComment('Crop tighter');
    restartApp('/app/account');
    await press('Sign out');
    await expectText("1 comment or change hasn't been sent");
  });

  test('work done offline survives a restart and a changed passcode', async () => {
    const poster = await seedStill('Poster.jpg');
    const share = await server.createShare(studio, [poster], {
      passcode: 'alpine',
    });
    await openShare(share);
    await submitField('Passcode', 'alpine');
    await press('Open Poster');
    await fillField('Comment', 'Crop tighter');

    setOnline(false);
    await press('Send');
    await fillField('Your name', 'Rae');
    await press('Continue');
    await expectFieldValue('Comment', '');
    await press('Back');
    await expectText('Open Poster');
    await press('Approve');
    await expectText('Not sent yet');
    await expectText('0 of 1 approved');

    await studio.admin.patch(`/shares/${share.id}`, { passcode: 'glacier' });
    setOnline(true);
    await expectText('Enter the passcode');
    restartApp(getSharePath(share));
    await expectText("2 of your changes weren't sent");
    await submitField('Passcode', 'glacier');
    await expectText('You approved');
    expect(await server.listComments(studio.admin, poster)).toMatchObject([
      { text: 'Crop tighter', authorName: 'Rae' },
    ]);

    restartApp(getSharePath(share));
    await expectText('Reviewing as Rae');
  });
});
