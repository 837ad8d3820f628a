import { MemoryRealm } from '../../entry/support/MemoryRealm';
import {
  expectTiles,
  openApp,
  openBrowser,
  openPlayer,
  restartApp,
  signIn,
} from '../support/appSteps';
import { setOnline } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectNoText,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

const NEW_PASSWORD = 'a brand new password';

async function expectPasswordToSave({ email }) {
  await fillField('New password', NEW_PASSWORD);
  await press('Save password');
  await expectNoText('Save password');
  expect(
    await server.postAnonymously('/auth/login', {
      email,
      password: NEW_PASSWORD,
    }),
  ).toBe(200);
}

describe('the account', () => {
  test('a new name and appearance survive a restart', async () => {
    await openApp(studio.member, '/app/account');
    await press(/^Name/);
    await fillField('Your name', 'Mika Park');
    await press('Save', /^Appearance/, 'Dark');

    restartApp('/app/account');
    await expectText('Name Mika Park');
    await expectText('Appearance Dark');
  });

  test('the password is changed with the current one', async () => {
    await openApp(studio.member, '/app/account');
    await press('Password');
    await fillField('Current password', await server.getTestPassword());
    await expectPasswordToSave(studio.member);
  });

  test('the password is changed with a mailed code', async () => {
    await openApp(studio.member, '/app/account');
    await press('Password', /^Forgot it/);
    await fillField(
      'Code',
      (await server.takeSignInMail(studio.member.email)).code,
    );
    await expectPasswordToSave(studio.member);
  });

  test('Sign out everywhere ends the session of another device', async () => {
    const otherDevice = await server.signInByMail(studio.member.email);
    await openApp(studio.member, '/app/account');
    await press('Sign out everywhere', 'Sign out everywhere');
    await expectText('Review, mark up and approve');
    await expect(otherDevice.get('/me')).rejects.toThrow('returned 401');
  });

  test('a device whose session has ended can drop the account', async () => {
    const { member } = studio;
    await openApp(member);
    await expectText('Alpine spot');
    setOnline(false);
    await member.post('/auth/logout');
    setOnline(true);
    await press('Remove this account from the device', 'Sign out');
    await expectText('Review, mark up and approve');
    expect(JSON.stringify([...MemoryRealm.storedRecords])).not.toContain(
      member.id,
    );
  });

  test("Sign out removes the words in a folder's filter", async () => {
    await server.seedAsset(studio);
    await openBrowser();
    await press('Filter');
    await fillField('Words in the name', 'Secret');
    restartApp('/app/account');
    await press('Sign out', 'Sign out');
    await expectText('Review, mark up and approve');
    restartApp(`/app/projects/${studio.project.id}`);
    await signIn(studio.reviewer);
    await expectTiles(['Clip.mp4']);
  });

  test("an account that replaces an expired one does not get its folder's filter", async () => {
    await server.seedAsset(studio);
    await openBrowser({ user: studio.member });
    await press('Filter');
    await fillField('Words in the name', 'Secret');
    await studio.member.post('/auth/logout');
    restartApp('/app');
    await signIn(studio.reviewer);
    await expectNoText('Forgot password');
    await press(/^Alpine spot/);
    await expectTiles(['Clip.mp4']);
  });

  test('Sign out warns of an unsaved edit to a comment', async () => {
    const asset = await server.seedAsset(studio);
    await server.postComment(studio.admin, asset);
    await openPlayer(studio.admin, asset);
    await press('Comment actions', 'Edit comment');
    await fillField('Comment', 'Too bright');
    restartApp('/app/account');
    await press('Sign out');
    await expectText("1 comment or change hasn't been sent");
  });

  test('deleting the account needs its address', async () => {
    const { admin, member } = studio;
    await openApp(member, '/app/account');
    await press('Delete account');
    await fillField('Email', admin.email);
    await press('Delete my account');
    await expectText("That isn't this account's email.");

    await fillField('Email', member.email);
    await press('Delete my account');
    await expectText('Review, mark up and approve');
    await expect(member.get('/me')).rejects.toThrow('returned 401');
  });

  test('a wrong password shows inline, and the right one opens the linked screen', async () => {
    await openApp(studio.admin, '/app/account');
    await press('Sign out', 'Sign out');
    await expectText('Review, mark up and approve');
    restartApp('/app/account/notifications');
    await signIn(studio.admin, 'wrong password');
    await expectText("That email and password don't match.");
    await signIn(studio.admin);
    await expectText('Notification settings');
  });
});
