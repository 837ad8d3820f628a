import { range } from 'es-toolkit';
import {
  getPlayerPath,
  openPlayer,
  restartApp,
  sendComment,
} from '../support/appSteps';
import { pickFiles } from '../support/fileSteps';
import { holdRequests } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectFieldValue,
  expectNoText,
  expectState,
  expectText,
  fillField,
  listNames,
  press,
  readScreen,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

const chooseAudience = (name: string) =>
  press(/^Who can read this/, new RegExp(`^${name}`));
const attachFiles = (names: string[], contents = {}) =>
  pickFiles(['Attach', 'Files'], names, contents);
const expectStored = (asset, expectedComments) =>
  expectEventually(
    () => server.listComments(studio.admin, asset),
    expectedComments,
  );

/** Opens the Player as the member, on one comment by `author`. */
async function openThread(author) {
  const asset = await server.seedAsset(studio);
  const root = await server.postComment(author, asset, { text: 'Too dark' });
  await openPlayer(studio.member, asset);
  return { asset, root };
}

describe('comments', () => {
  test('a reply mentions the person picked from the suggestions', async () => {
    const { asset, root } = await openThread(studio.reviewer);
    await press('Reply');
    await fillField('Comment', 'Thanks @al');
    await press('@Alex Lund', 'Send');
    await expectStored(asset, [
      {},
      {
        text: 'Thanks @Alex Lund',
        parentId: root.id,
        mentionedUserIds: [studio.reviewer.id],
      },
    ]);
  });

  test('an edit with changes outlasts Reply, and is marked once saved', async () => {
    await openThread(studio.member);
    await press('Comment actions', 'Edit comment');
    await expectFieldValue('Comment', 'Too dark');
    await fillField('Comment', 'Too bright');
    await press('Reply', 'Save changes');
    await expectText('Too bright');
    await expectText('Edited');
  });

  test("a comment's menu copies its link and deletes it", async () => {
    const { asset, root } = await openThread(studio.member);
    await press('Comment actions', 'Copy link', 'Comment actions');
    expect(
      require('@react-native-clipboard/clipboard').setString,
    ).toHaveBeenLastCalledWith(
      expect.stringContaining(`/assets/${asset.id}?commentId=${root.id}`),
    );
    await press('Delete comment', 'Delete');
    await expectStored(asset, []);
  });

  test('a resolved thread leaves the Open filter, and can be reopened', async () => {
    const { asset } = await openThread(studio.reviewer);
    await press('Resolve thread', /^Sort and filter/, /^Open/);
    await expectNoText('Too dark');
    await expectStored(asset, [{ resolved: true }]);
    await press('Show all', 'Reopen thread');
    await expectStored(asset, [{ resolved: false }]);
  });

  test('a comment goes to the audience that the composer names', async () => {
    const asset = await server.seedAsset(studio);
    const { shareId } = await server.seedVisitor(studio, [asset]);
    await openPlayer(studio.member, asset);
    for (const audienceName of ['Team only', 'Round 1', 'Project']) {
      await chooseAudience(audienceName);
      await sendComment('A note');
    }
    await expectStored(asset, [
      { audience: 'team' },
      { shareId },
      { audience: 'project' },
    ]);
  });

  test('a team-only draft suggests no reviewer', async () => {
    await openPlayer(studio.member, await server.seedAsset(studio));
    await chooseAudience('Team only');
    await expectText('Visible to admins and members only');
    await fillField('Comment', '@');
    await expectEventually(
      () => listNames('button').filter(name => name.startsWith('@')),
      ['@Jo Ortiz'],
    );
  });

  test('a reviewer is told their audience, and counts only project threads', async () => {
    const asset = await server.seedAsset(studio);
    await openPlayer(studio.reviewer, asset);
    await expectText('Visible to team and reviewers, not in shares');
    await server.postComment(studio.member, asset, {
      text: 'Over budget',
      audience: 'team',
    });
    await server.postComment(studio.member, asset, { text: 'For all' });
    await expectText('For all');
    await expectText(/^Comments\s*1$/m);
    await expectNoText('Over budget');
  });

  test('a team-only draft becomes a reply to a client only when that is confirmed', async () => {
    const asset = await server.seedAsset(studio);
    await server.postComment(await server.seedVisitor(studio, [asset]), asset);
    await openPlayer(studio.member, asset);
    await chooseAudience('Team only');
    await fillField('Comment', 'Over budget');

    await press('Reply', 'Keep draft as it is');
    await expectText('Who can read this: Team only');

    await press('Reply', 'Use as reply');
    await expectText('Visible to the team and “Round 1” visitors');
    await expectFieldValue('Comment', 'Over budget');
  });

  test('a draft stays with its asset, also through a restart', async () => {
    const asset = await server.seedAsset(studio, { name: 'A.mp4' });
    await server.seedAsset(studio, { name: 'B.mp4' });
    await openPlayer(studio.member, asset);
    await fillField('Comment', 'Half a thought');
    await press('Next asset');
    await expectFieldValue('Comment', '');
    restartApp(getPlayerPath(asset));
    await expectFieldValue('Comment', 'Half a thought');
  });

  test('a refused comment returns to the composer with its attachment', async () => {
    const asset = await server.seedAsset(studio);
    const { shareId } = await server.seedVisitor(studio, [asset]);
    await openPlayer(studio.member, asset);
    await chooseAudience('Round 1');
    await attachFiles(['Notes.txt']);
    await expectText('Remove Notes.txt');
    const releaseComment = holdRequests(/^POST .*\/comments$/);
    await sendComment('Half a thought');
    await studio.admin.post(`/shares/${shareId}/revoke`);
    releaseComment();

    await expectText('Not sent: That share has ended');
    await press('Edit');
    await chooseAudience('Team only');
    await press('Send');
    await expectStored(asset, [
      { text: 'Half a thought', attachments: [{ name: 'Notes.txt' }] },
    ]);
  });

  test('the composer refuses an oversized and a sixth attachment', async () => {
    await openPlayer(studio.member, await server.seedAsset(studio));
    await attachFiles(['Huge.txt', ...range(6).map(index => `${index}.txt`)], {
      'Huge.txt': Buffer.alloc(25_000_001),
    });
    await expectText(/“Huge.txt” is too large.*up to 5 attachments/s);
    expect(readScreen().match(/^Remove \d\.txt/gm)).toHaveLength(5);
  });

  test('a reaction adds to that of a guest', async () => {
    const asset = await server.seedAsset(studio);
    const guest = await server.seedVisitor(studio, [asset]);
    const { id } = await server.postComment(guest, asset);
    await openPlayer(studio.member, asset);
    await press('Comment actions', '👍');
    await expectState('👍 1', 'checked');
    await guest.patch(`/comments/${id}`, {
      reaction: { emoji: '👍', active: true },
    });
    await press('👍 2');
    await expectState('👍 1', 'checked', false);
  });
});
