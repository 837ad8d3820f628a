import { describe, expect, test } from 'vitest';
import { postComment } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';
import { readFeed, readMails, waitForDelivery } from './deliverySteps';

const server = setUpTestServer();
const studio = setUpStudio(server);
const ALL_OFF = { push: false, inApp: false, email: false };

/** Posts a comment and edits it. Each of `steps` says whether it then mentions the admin. */
async function writeComment(...steps: boolean[]) {
  const [first, ...edits] = steps.map((isMentioned, index) => ({
    text: `Note ${index}`,
    mentionedUserIds: isMentioned ? [studio.admin.id] : [],
  }));
  const { id } = await postComment(
    studio.member,
    await seedAsset(studio),
    first,
  );
  for (const edit of edits) {
    await waitForDelivery(server);
    await studio.member.patch(`/comments/${id}`, edit);
  }
}

async function listActions(channel?: string) {
  const items = await readFeed(server, studio.admin, channel);
  return items.map(({ action }) => action);
}

const setSwitches = (type, switches) =>
  studio.admin.patch(`/notification-prefs/${type}`, switches);

describe('an edit', () => {
  test.each([
    [[false, true], 'mention'],
    [[true, false], 'comment'],
    [[false, true, false], 'comment'],
    [[true, false, true], 'mention'],
  ])('of the mention through %j leaves one %s', async (steps, action) => {
    await writeComment(...steps);
    expect(await listActions()).toEqual([action]);
  });

  test('that adds a mention is not also mailed as a comment', async () => {
    await setSwitches('comment', { email: true });
    await writeComment(false, true);
    expect(await readMails(server, studio.admin)).toMatchObject([
      { subject: 'Mika Kim mentioned you on Clip.mp4' },
    ]);
  });

  test('that removes a mention leaves nothing with Comments off', async () => {
    await setSwitches('comment', ALL_OFF);
    await writeComment(true, false);
    expect(await listActions()).toEqual([]);
  });

  test('notifies no other reader again', async () => {
    await writeComment(false, true);
    expect(await readFeed(server, studio.reviewer)).toHaveLength(1);
  });
});

test.each(['inApp', 'push'])(
  'with Mentions off, a mention arrives by %s as a comment',
  async channel => {
    await setSwitches('mention', ALL_OFF);
    await writeComment(true);
    expect(await listActions(channel)).toEqual(['comment']);
  },
);

test('with only in-app Mentions off, the Inbox shows a comment', async () => {
  await setSwitches('mention', { inApp: false });
  await writeComment(true);
  expect(await listActions()).toEqual(['comment']);
});

test('with only push for Mentions off, nothing is pushed', async () => {
  await setSwitches('mention', { push: false });
  await writeComment(true);
  expect(await listActions('push')).toEqual([]);
});

test("a guest's mentions after the first three are mailed as one digest", async () => {
  const asset = await seedAsset(studio);
  const guest = await seedVisitor(studio, [asset], {
    createdBy: studio.admin.id,
  });
  await postComment(studio.admin, asset, {
    audience: 'share',
    shareId: guest.shareId,
  });
  const mention = { mentionedUserIds: [studio.admin.id] };
  for (let index = 0; index < 7; index += 1) {
    await postComment(guest, asset, mention);
    if (index < 3) {
      await server.mailbox.takeMail(studio.admin.email);
    }
  }
  const mails = await readMails(server, studio.admin);
  expect(mails.map(({ subject }) => subject)).toContain(
    `4 mentions in ${studio.project.name}`,
  );
});
