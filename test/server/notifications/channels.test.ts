import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { uploadFile } from '../../../dev/uploadFile';
import {
  NOTIFICATION_CHANNELS,
  NOTIFICATION_TYPES,
} from '../../../domain/schemas/notifications';
import { createSmtpMailer } from '../../../server/src/platform/mail';
import { requestApproval } from '../../support/approvalSteps';
import { postComment } from '../../support/comments';
import { setUpTestServer } from '../../support/setUpTestServer';
import { startSmtpServer } from '../../support/smtpServer';
import {
  createStudio,
  seedAsset,
  seedVisitor,
  type Studio,
  type TestUser,
} from '../../support/studio';
import { getMemberId, setStatus } from '../../support/teamSteps';
import {
  MINUTE_MS,
  readFeed,
  recordShareView,
  runMailJobs,
  waitForDelivery,
} from './deliverySteps';

const smtp = await startSmtpServer();
const server = setUpTestServer({
  services: { mailer: createSmtpMailer(smtp.url, 'circletake@example.com') },
});
afterAll(() => smtp.stop());

const ALL_ON = { push: true, inApp: true, email: true };
const ALL_OFF = { push: false, inApp: false, email: false };

function uploadDocument({ member, project }: Studio) {
  return uploadFile(member, project.rootFolderId, Buffer.from('%PDF-1.4'), {
    name: 'Script.pdf',
  });
}

/** Causes one notification of each type for the studio's admin. */
const TRIGGERS = {
  comment: async (studio: Studio) =>
    postComment(studio.member, await seedAsset(studio)),
  mention: async (studio: Studio) =>
    postComment(studio.member, await seedAsset(studio), {
      text: '@Jo Ortiz look',
      mentionedUserIds: [studio.admin.id],
    }),
  upload: uploadDocument,
  status: async (studio: Studio) =>
    setStatus(studio.member, (await seedAsset(studio)).id, 'approved'),
  approval_request: async (studio: Studio) =>
    requestApproval(studio.member, [await seedAsset(studio)], [studio.admin]),
  approval_reminder: async (studio: Studio) => {
    await studio.admin.patch('/notification-prefs/approval_request', ALL_OFF);
    const { id } = await TRIGGERS.approval_request(studio);
    await studio.member.post(`/approval-requests/${id}/remind`);
  },
  approval_result: async (studio: Studio) => {
    const asset = await seedAsset(studio);
    await studio.admin.patch('/notification-prefs/status', ALL_OFF);
    await requestApproval(studio.admin, [asset], [studio.member]);
    await setStatus(studio.member, asset.id, 'approved');
  },
  share_view: async (studio: Studio) =>
    recordShareView(
      studio,
      await seedVisitor(studio, [await seedAsset(studio)], {
        createdBy: studio.admin.id,
      }),
    ),
};

async function readMails(user: TestUser, elapsedMs?: number) {
  await runMailJobs(server, user, elapsedMs);
  return smtp.mailbox.mails.filter(mail => mail.to === user.email);
}

async function countDeliveries(user: TestUser) {
  return {
    push: (await readFeed(server, user, 'push')).length,
    inApp: (await readFeed(server, user)).length,
    email: (await readMails(user)).length,
  };
}

describe.each(NOTIFICATION_TYPES)('%s', type => {
  test.each(NOTIFICATION_CHANNELS)(
    'arrives by %s alone when only that cell is on',
    async channel => {
      const studio = await createStudio(server);
      await studio.admin.patch('/notification-prefs/comment', ALL_OFF);
      await studio.admin.patch(`/notification-prefs/${type}`, {
        ...ALL_OFF,
        [channel]: true,
      });
      await TRIGGERS[type](studio);
      expect(await countDeliveries(studio.admin)).toEqual({
        push: 0,
        inApp: 0,
        email: 0,
        [channel]: 1,
      });
    },
  );

  test('arrives by no channel from a muted project', async () => {
    const studio = await createStudio(server);
    await studio.admin.patch(`/notification-prefs/${type}`, ALL_ON);
    await studio.admin.put(`/projects/${studio.project.id}/mute`, {
      muted: true,
    });
    await TRIGGERS[type](studio);
    expect(await countDeliveries(studio.admin)).toEqual({
      push: 0,
      inApp: 0,
      email: 0,
    });
  });
});

describe('settings', () => {
  test('default to in-app for all, push for all but share views, and mail for mentions, Status and approvals', async () => {
    const { admin } = await createStudio(server);
    expect((await admin.get('/notification-prefs')).types).toEqual({
      comment: { push: true, inApp: true, email: false },
      mention: ALL_ON,
      upload: { push: true, inApp: true, email: false },
      status: ALL_ON,
      approval_request: ALL_ON,
      approval_reminder: ALL_ON,
      approval_result: ALL_ON,
      share_view: { push: false, inApp: true, email: false },
    });
  });

  test('changing one cell keeps the others', async () => {
    const { admin } = await createStudio(server);
    await admin.patch('/notification-prefs/comment', { email: true });
    const { types } = await admin.patch('/notification-prefs/comment', {
      push: false,
    });
    expect(types.comment).toEqual({ push: false, inApp: true, email: true });
  });

  test('unmuting a project resumes its notifications', async () => {
    const studio = await createStudio(server);
    await studio.admin.put(`/projects/${studio.project.id}/mute`, {
      muted: true,
    });
    await studio.admin.put(`/projects/${studio.project.id}/mute`, {
      muted: false,
    });
    await TRIGGERS.comment(studio);
    expect(await readFeed(server, studio.admin)).toHaveLength(1);
  });
});

describe('mail', () => {
  test('a mention goes at once, with links to the frame and the settings', async () => {
    const studio = await createStudio(server);
    const { admin, member, project } = studio;
    const asset = await seedAsset(studio);
    const comment = await postComment(member, asset, {
      timecodeMs: 12_000,
      mentionedUserIds: [admin.id],
    });
    const { subject, text } = await smtp.mailbox.takeMail(admin.email);
    expect(subject).toBe('Mika Kim mentioned you on Clip.mp4');
    expect(text).toContain(
      `Open at 00:12: ${server.url}/app/projects/${project.id}/assets/${asset.id}?commentId=${comment.id}`,
    );
    expect(text).toContain(`${server.url}/app/account/notifications`);
  });

  test('a mention is not mailed again as a comment', async () => {
    const studio = await createStudio(server);
    await studio.admin.patch('/notification-prefs/comment', { email: true });
    await TRIGGERS.mention(studio);
    expect(await readMails(studio.admin)).toHaveLength(1);
  });

  test("users' text is escaped in the HTML part and literal in the text part", async () => {
    const studio = await createStudio(server);
    const markup = '<img src=x> & "more"';
    await studio.member.patch('/me', { displayName: markup });
    await studio.admin.patch(`/projects/${studio.project.id}`, {
      name: markup,
    });
    const asset = await seedAsset(studio, { name: markup });
    await postComment(studio.member, asset, {
      text: markup,
      mentionedUserIds: [studio.admin.id],
    });
    const { text, html } = await smtp.mailbox.takeMail(studio.admin.email);
    expect(text).toContain(markup);
    expect(html).toContain('&lt;img src=x&gt; &amp; &quot;more&quot;');
    expect(html).not.toContain('<img');
  });

  test('comments are gathered into one mail', async () => {
    const studio = await createStudio(server);
    await studio.admin.patch('/notification-prefs/comment', { email: true });
    const asset = await seedAsset(studio);
    for (const text of ['First', 'Second', 'Third']) {
      await postComment(studio.member, asset, { text });
    }
    expect(await readMails(studio.admin)).toMatchObject([
      {
        subject: '3 new comments in Alpine spot',
        text: expect.stringMatching(/First.*Second.*Third/s),
      },
    ]);
  });

  test('the first Status change goes at once, and those that follow are gathered', async () => {
    const studio = await createStudio(server);
    await TRIGGERS.status(studio);
    await smtp.mailbox.takeMail(studio.admin.email);
    await TRIGGERS.status(studio);
    await TRIGGERS.status(studio);
    expect((await readMails(studio.admin)).map(mail => mail.subject)).toEqual([
      'Mika Kim approved Clip.mp4',
      '2 Status changes in Alpine spot',
    ]);
  });

  test('the mail for uploads waits until the batch stops growing', async () => {
    const studio = await createStudio(server);
    await studio.admin.patch('/notification-prefs/upload', { email: true });
    await uploadDocument(studio);
    server.clock.offsetMs = 4 * MINUTE_MS;
    await uploadDocument(studio);
    expect(await readMails(studio.admin, 2 * MINUTE_MS)).toEqual([]);
    expect(await readMails(studio.admin)).toMatchObject([
      { subject: 'Mika Kim uploaded 2 files' },
    ]);
  });

  test('a comment deleted during the delay is not mailed', async () => {
    const studio = await createStudio(server);
    await studio.admin.patch('/notification-prefs/comment', { email: true });
    const comment = await TRIGGERS.comment(studio);
    await waitForDelivery(server);
    await studio.member.delete(`/comments/${comment.id}`);
    expect(await readMails(studio.admin)).toEqual([]);
  });

  test('a member removed during the delay gets no mail', async () => {
    const studio = await createStudio(server);
    await studio.reviewer.patch('/notification-prefs/comment', { email: true });
    await TRIGGERS.comment(studio);
    await waitForDelivery(server);
    await studio.admin.delete(
      `/members/${await getMemberId(studio, studio.reviewer)}`,
    );
    expect(await readMails(studio.reviewer)).toEqual([]);
  });

  test('an SMTP outage fails no request, and the mail arrives on a retry', async () => {
    const studio = await createStudio(server);
    smtp.isDown = true;
    await TRIGGERS.mention(studio);
    const failedJobIds = sql`select id from graphile_worker.jobs where last_error is not null`;
    await expect
      .poll(async () => (await server.db.execute(failedJobIds)).rowCount)
      .toBeGreaterThan(0);
    smtp.isDown = false;
    await server.db.execute(
      sql`select graphile_worker.reschedule_jobs(array(${failedJobIds}), run_at => now())`,
    );
    expect((await smtp.mailbox.takeMail(studio.admin.email)).subject).toContain(
      'mentioned you',
    );
  });
});
