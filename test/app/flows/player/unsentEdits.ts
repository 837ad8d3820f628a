import {
  openPlayer,
  readAsset,
  killAndRestartApp,
  sendComment,
  signIn,
} from '../support/appSteps';
import { setOnline } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectFieldValue,
  expectNoText,
  expectText,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

/** Returns the function that lists the asset's comments on the server. */
async function commentOffline(user, text: string) {
  const asset = await server.seedAsset(studio);
  await openPlayer(user, asset);
  await expectText('No comments yet');
  setOnline(false);
  await sendComment(text);
  return () => server.listComments(studio.admin, asset);
}

describe('a comment made offline', () => {
  test('is kept under Not sent if it is refused, and can be retried', async () => {
    const listComments = await commentOffline(
      studio.reviewer,
      'Shorter, please',
    );
    await studio.admin.patch(`/projects/${studio.project.id}`, {
      reviewersCanComment: false,
    });
    setOnline(true);

    await press('1 change was not sent');
    await expectText(/^Not sent$.*Shorter, please/ms);
    await expectText('Comments are turned off for you here.');
    await studio.admin.patch(`/projects/${studio.project.id}`, {
      reviewersCanComment: true,
    });
    await press('Retry');
    await expectEventually(listComments, [{ text: 'Shorter, please' }]);
  });

  test('is sent after a refused refresh, once signing in has returned to the same screen', async () => {
    const listComments = await commentOffline(studio.member, 'Queued note');
    await studio.member.post('/auth/logout');
    setOnline(true);

    await signIn(studio.member);
    await expectFieldValue('Comment', '');
    await expectEventually(listComments, [{ text: 'Queued note' }]);
  });

  test('survives a cold start with a decision, and both are sent once on reconnection', async () => {
    const listComments = await commentOffline(
      studio.admin,
      'Written on the plane',
    );
    await press('Approve');
    await expectText('2 changes will sync');

    killAndRestartApp('/app');
    await expectText("You're offline. 2 changes will sync.");
    await press(/^Alpine spot/, 'Clip.mp4');
    await expectText('Pending');

    setOnline(true);
    await expectNoText('Pending');
    const comments = await listComments();
    expect(comments).toMatchObject([{ text: 'Written on the plane' }]);
    await expectEventually(() => readAsset(comments[0].assetId), {
      status: 'approved',
    });
  });
});
