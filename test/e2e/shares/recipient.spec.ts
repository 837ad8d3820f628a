import { listComments, postComment } from '../../support/comments';
import { createClip, createStill } from '../../support/mediaFixtures';
import { createShare, requestVisit } from '../../support/shareSteps';
import { createEmail, seedAsset, TEST_PASSWORD } from '../../support/studio';
import { deleteAsset, takeSignInMail } from '../../support/teamSteps';
import { getPointIn } from '../../support/touch';
import { openComments } from '../comments/commentPage';
import { controlPlayer, uploadAsset } from '../player/playerPage';
import { expect, test } from '../support/fixtures';
import { openShare } from './sharePage';

test('acceptance 10: a share that expired in the past says so', async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    expiresAt: '2020-01-01T00:00:00Z',
  });
  const guest = await openShare(openApp, share);
  await expect(guest.getHeading('This link has expired')).toBeVisible();
  expect(await guest.page.content()).not.toContain(share.title);
});

test('a guest comments, draws and approves, and the team sees it live', async ({
  studio,
  openApp,
}) => {
  const clip = await uploadAsset(studio, await createClip(), 'Hero.mp4');
  const share = await createShare(studio, [clip, await seedAsset(studio)], {
    layout: 'reel',
  });
  const team = await openComments(openApp, studio.member, clip);
  const guest = await openShare(openApp, share);
  await expect(guest.getText('2 videos')).toBeVisible();
  await expect(guest.getButton(/^Download/)).toHaveCount(0);

  await guest.getCardButton('Hero', 'Comment').tap();
  const { touch, picture, getSettledPictureBox } = await controlPlayer(
    guest.page,
  );
  await guest.getButton('Draw').tap();
  await expect(
    guest.page.getByTestId('comment-overlay').locator('canvas'),
  ).toBeVisible();
  await getSettledPictureBox();
  await touch.drag(
    await getPointIn(picture, 0.2, 0.3),
    await getPointIn(picture, 0.7, 0.6),
  );
  await guest.getButton('Save').tap();
  await guest.getField('Comment').fill('Lift the shadows here');
  await guest.getButton('Send').tap();
  await guest.enterName('Rae');

  const teamRow = team.getRow('Lift the shadows here');
  await expect(teamRow).toContainText('Rae · Guest');
  await expect(
    teamRow.getByRole('button', { name: 'Drawing', exact: true }),
  ).toBeVisible();
  const [comment] = await listComments(studio.member, clip);
  await postComment(studio.member, clip, {
    parentId: comment.id,
    text: 'On it',
  });
  await guest.getButton('1 reply').tap();
  await expect(guest.getText('On it')).toBeVisible();

  await guest.getButton('Approve').tap();
  await expect(team.getButton('Status: Approved')).toBeVisible();
  await guest.page.goBack();
  await expect(guest.getText('1 of 2 approved')).toBeVisible();
});

test('work done offline survives a reload and a changed passcode', async ({
  studio,
  openApp,
}) => {
  const still = await uploadAsset(studio, await createStill(), 'Poster.jpg');
  const share = await createShare(studio, [still], { passcode: 'alpine' });
  const guest = await openShare(openApp, share);
  const { page } = guest;
  await guest.enterPasscode('alpine');
  await guest.getButton('Open Poster').tap();
  await guest.getField('Comment').fill('Crop tighter');

  await page.context().setOffline(true);
  await guest.getButton('Send').tap();
  await guest.enterName('Rae');
  await expect(guest.getField('Comment')).toHaveValue('');
  await guest.getButton('Back').tap();
  await expect(guest.getButton('Open Poster')).toBeVisible();
  await guest.getButton('Approve').tap();
  await expect(guest.getButton('Not sent yet')).toBeVisible();
  await expect(guest.getText('0 of 1 approved')).toBeVisible();

  await studio.admin.patch(`/shares/${share.id}`, { passcode: 'glacier' });
  await page.context().setOffline(false);
  await expect(guest.getHeading('Enter the passcode')).toBeVisible();
  await page.reload();
  await expect(guest.getText("2 of your changes weren't sent")).toBeVisible();
  await guest.enterPasscode('glacier');
  await expect(guest.getButton('You approved')).toBeVisible();
  expect(await listComments(studio.admin, still)).toMatchObject([
    { text: 'Crop tighter', authorName: 'Rae' },
  ]);

  await page.reload();
  await expect(guest.getText('Reviewing as Rae')).toBeVisible();
});

test('after 5 wrong passcodes the page says when to try again', async ({
  server,
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    passcode: 'alpine',
  });
  const guest = await openShare(openApp, share);
  await guest.enterPasscode('desert');
  await expect(guest.page.getByRole('alert')).toHaveText(
    "That passcode isn't right.",
  );
  for (const passcode of ['two', 'three', 'four', 'five']) {
    await requestVisit(server.anonymous, share, { passcode });
  }
  await guest.enterPasscode('alpine');
  await expect(guest.page.getByRole('alert')).toHaveText(
    /Try again in \d+ minutes/,
  );
});

test("an open page follows the sender's changes, through to revocation", async ({
  studio,
  openApp,
}) => {
  const poster = await uploadAsset(studio, await createStill(), 'Poster.jpg');
  const banner = await uploadAsset(studio, await createStill(), 'Banner.jpg');
  const share = await createShare(studio, [poster]);
  const guest = await openShare(openApp, share);
  await expect(guest.getText('1 image')).toBeVisible();

  await studio.admin.patch(`/shares/${share.id}`, {
    title: 'Round 2',
    description: 'Brief: https://example.com/brief',
    assetIds: [banner.id, poster.id],
    allowDownload: true,
  });
  await expect(guest.getHeading('Round 2')).toBeVisible();
  await expect(guest.getText('2 images')).toBeVisible();
  await expect(guest.page.getByRole('link')).toHaveText(
    'https://example.com/brief',
  );
  for (const archived of [true, false]) {
    await studio.admin.patch(`/projects/${studio.project.id}`, { archived });
    await expect(guest.getText('This review is closed')).toBeVisible({
      visible: archived,
    });
    await expect(guest.getText('0 of 2 approved')).toBeVisible({
      visible: !archived,
    });
  }
  const download = guest.page.waitForEvent('download');
  await guest.getButton('Download all').tap();
  expect((await download).suggestedFilename()).toBe('Round 2.zip');

  await guest.getButton('Open Banner').tap();
  const original = guest.page.waitForEvent('download');
  await guest.getButton('Download').tap();
  expect((await original).suggestedFilename()).toBe('Banner.jpg');

  await Promise.all([poster, banner].map(({ id }) => deleteAsset(studio, id)));
  await expect(guest.getHeading("There's nothing here any more")).toBeVisible();
  await studio.admin.post(`/shares/${share.id}/revoke`);
  await expect(guest.getHeading('This link was turned off')).toBeVisible();
  await guest.page.goto('/s/unknown');
  await expect(guest.getHeading("This link doesn't exist")).toBeVisible();
});

test('a new invitee signs in by mail, returns to the share, and lands on the Shares tab', async ({
  server,
  studio,
  openApp,
}) => {
  const email = createEmail().replace('example.com', 'client.example');
  const share = await createShare(studio, [await seedAsset(studio)], {
    visibility: 'invite',
    invitees: [email],
  });
  const invitee = await openShare(openApp, share, studio.reviewer);
  await expect(invitee.getHeading("You're not on the list")).toBeVisible();
  await invitee.getButton('Use another address').tap();
  await invitee.getField('Email').fill(email);
  await invitee.getButton('Email me a sign-in link').tap();

  await invitee.page.goto((await takeSignInMail(server.mailbox, email)).link);
  await invitee.getButton('Continue in this browser').tap();
  await invitee.getField('Your name').fill('Rae Soto');
  await invitee.getButton('Get started').tap();
  await expect(invitee.getText('Reviewing as Rae Soto')).toBeVisible();

  await invitee.page.goto('/app');
  await expect(invitee.getHeading('Shared with me')).toBeVisible();
  await invitee.getButton(/Round 1/).tap();
  await expect(invitee.getHeading('Round 1')).toBeVisible();
});

test('a guest keeps their identity after signing in for another link, corrects their name and signs out', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  const publicShare = await createShare(studio, [asset]);
  const { email } = studio.reviewer;
  const inviteShare = await createShare(studio, [asset], {
    visibility: 'invite',
    invitees: [email],
  });
  const guest = await openShare(openApp, publicShare);
  await guest.getButton('Approve').tap();
  await guest.enterName('Rea');

  await guest.page.goto(inviteShare.url);
  await guest.getField('Email').fill(email);
  await guest.getField('Password').fill(TEST_PASSWORD);
  await guest.getButton('Sign in').tap();
  await expect(guest.getButton('Reviewing as Alex Lund')).toBeVisible();

  await guest.page.goto(publicShare.url);
  await guest.getButton('Reviewing as Rea').tap();
  await guest.getButton('Change name').tap();
  await guest.getField('Your name').fill('Rae');
  await guest.tapInDialog('Save');
  await expect
    .poll(() => studio.admin.get(`/shares/${publicShare.id}`))
    .toMatchObject({ recipients: [{ authorName: 'Rae', approvedCount: 1 }] });

  await guest.getButton('Reviewing as Rae').tap();
  await guest.getButton('Sign out').tap();
  await expect(guest.getHeading('Sign out?')).toBeVisible();
  await guest.tapInDialog('Sign out');
  await guest.getButton('Reviewing as Alex Lund').tap();
  await guest.getButton(/^Your account/).tap();
  await expect(guest.getButton('Sign out everywhere')).toBeVisible();
});
