import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { listComments, postComment } from '../../support/comments';
import { proveEmail, takeGuestCode } from '../../support/guestSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { createEmail, seedAsset } from '../../support/studio';
import { setStatus, withdrawDecision } from '../../support/teamSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset, share, phone, email;

beforeEach(async () => {
  asset = await seedAsset(studio);
  share = await createShare(studio, [asset]);
  phone = await openNamedVisit(server.anonymous, share, 'Rae');
  email = createEmail();
});

const updateShare = body => studio.admin.patch(`/shares/${share.id}`, body);
const verifyCode = (guest, code) => guest.post('/visit/verify', { code });

async function requestCode(guest, address = email) {
  await guest.post('/visit/email-code', { email: address });
  await runQueuedJobs(server, 'send_guest_code');
  return takeGuestCode(server.mailbox, address);
}

describe('a mailed code', () => {
  test('proves the address', async () => {
    expect(
      (await verifyCode(phone, await requestCode(phone))).guestMail,
    ).toEqual({ email, isEnabled: true });
  });

  test('works only for the visit that asked for it', async () => {
    const other = await openVisit(server.anonymous, share);
    await expect(verifyCode(other, await requestCode(phone))).rejects.toThrow(
      'invalid_code',
    );
  });

  test('ends after five wrong tries', async () => {
    const code = await requestCode(phone);
    for (let count = 0; count < 5; count++) {
      await phone.send('POST', '/visit/verify', {
        code: code === '000000' ? '000001' : '000000',
      });
    }
    await expect(verifyCode(phone, code)).rejects.toThrow('invalid_code');
  });

  test('ends after 15 minutes', async () => {
    const code = await requestCode(phone);
    server.clock.offsetMs = 15 * 60_000;
    await expect(verifyCode(phone, code)).rejects.toThrow('invalid_code');
  });

  test('signs nobody in', async () => {
    const body = {
      email: studio.admin.email,
      code: await requestCode(phone, studio.admin.email),
    };
    await expect(server.anonymous.post('/auth/verify', body)).rejects.toThrow(
      'invalid_code',
    );
  });

  test("leaves the owner of an account's address a guest", async () => {
    const { author } = await verifyCode(
      phone,
      await requestCode(phone, studio.admin.email),
    );
    expect(author).toEqual({ ...phone.author, authorName: 'Rae' });
  });

  test('goes to one mailbox four times, whatever the visit or tag', async () => {
    const statuses = [];
    for (const tag of ['a', 'b', 'c', 'd', 'e']) {
      const guest = await openVisit(server.anonymous, share);
      const reply = await guest.send('POST', '/visit/email-code', {
        email: email.replace('@', `+${tag}@`),
      });
      statuses.push(reply.status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 429]);
  });
});

describe('two devices that prove one address', () => {
  let laptop, laptopComment;
  beforeEach(async () => {
    laptop = await openNamedVisit(server.anonymous, share, 'R. Silva');
    await setStatus(phone, asset.id, 'rejected');
    await setStatus(laptop, asset.id, 'approved');
    laptopComment = await postComment(laptop, asset);
    await proveEmail(server, phone, email);
    await proveEmail(server, laptop, email);
  });

  test('are left with the later decision', async () => {
    expect(await studio.admin.get(`/assets/${asset.id}`)).toMatchObject({
      verdict: 'approved',
      status: 'approved',
    });
  });

  test("edit each other's comments", async () => {
    await phone.patch(`/comments/${laptopComment.id}`, { text: 'Edited' });
    expect(await listComments(laptop, asset)).toMatchObject([
      { text: 'Edited', authorName: 'Rae' },
    ]);
  });

  test('are one recipient', async () => {
    expect(
      (await studio.admin.get(`/shares/${share.id}`)).recipients,
    ).toMatchObject([
      {
        authorName: 'Rae',
        email: null,
        viewCount: 2,
        commentCount: 1,
        approvedCount: 1,
        rejectedCount: 0,
      },
    ]);
  });

  test('share a corrected name', async () => {
    await laptop.patch('/visit', { guestName: 'Rae Silva' });
    expect((await phone.get('/visit')).author.authorName).toBe('Rae Silva');
  });

  test('sign out separately', async () => {
    await phone.delete('/visit');
    expect((await postComment(laptop, asset)).authorId).toBe(
      phone.author.authorId,
    );
  });

  test('see nothing of this link through another', async () => {
    const other = await openVisit(
      server.anonymous,
      await createShare(studio, [asset]),
    );
    await proveEmail(server, other, email);
    expect(
      await other.get(`/projects/${asset.projectId}/changes`),
    ).toMatchObject({ comments: [], decisions: [] });
  });
});

describe('an account and a guest who proves its address', () => {
  const proveAddress = () => proveEmail(server, phone, studio.reviewer.email);
  const readVerdict = async () =>
    (await studio.admin.get(`/assets/${asset.id}`)).verdict;

  async function objectAsGuest() {
    await proveAddress();
    await setStatus(phone, asset.id, 'rejected');
  }

  test("the account's approval replaces the guest's objection", async () => {
    await objectAsGuest();
    await setStatus(
      await openVisit(studio.reviewer, share),
      asset.id,
      'approved',
    );
    expect(await readVerdict()).toBe('approved');
  });

  test("the guest's approval replaces the account's objection", async () => {
    await proveAddress();
    await setStatus(studio.reviewer, asset.id, 'rejected');
    await setStatus(phone, asset.id, 'approved');
    expect(await readVerdict()).toBe('approved');
  });

  test('the proof leaves only the later decision', async () => {
    await setStatus(phone, asset.id, 'rejected');
    await setStatus(studio.reviewer, asset.id, 'approved');
    await proveAddress();
    expect(await readVerdict()).toBe('approved');
  });

  test("the account withdraws the guest's decision", async () => {
    await objectAsGuest();
    await withdrawDecision(studio.reviewer, asset);
    expect(await readVerdict()).toBe('waiting');
  });

  test("an older offline approval does not replace the guest's objection", async () => {
    await objectAsGuest();
    await studio.reviewer.patch(`/assets/${asset.id}`, {
      status: 'approved',
      updatedAt: new Date(Date.now() - 60_000),
    });
    expect(await readVerdict()).toBe('rejected');
  });

  test("an offline approval from before the guest's withdrawal does not stand", async () => {
    await objectAsGuest();
    await withdrawDecision(phone, asset);
    await studio.reviewer.patch(`/assets/${asset.id}`, {
      status: 'approved',
      updatedAt: new Date(Date.now() - 60_000),
    });
    expect(await readVerdict()).toBe('waiting');
  });

  test("Undo restores the guest's objection", async () => {
    await objectAsGuest();
    const path = `/projects/${asset.projectId}/field-edits`;
    const undoId = randomUUID();
    await studio.reviewer.post(path, {
      targets: [{ assetId: asset.id }],
      patch: { status: 'approved' },
      updatedAt: new Date(),
      undoId,
    });
    await studio.reviewer.post(`${path}/undo`, { undoId });
    expect(await readVerdict()).toBe('rejected');
  });
});

describe('replies to a proven guest', () => {
  let thread, reply;
  beforeEach(async () => {
    await proveEmail(server, phone, email);
    thread = await postComment(phone, asset);
    reply = await postComment(studio.admin, asset, {
      parentId: thread.id,
      text: 'On it',
    });
    await runQueuedJobs(server, 'deliver_activities');
  });

  async function readMails() {
    await runQueuedJobs(server, 'deliver_activities', 'send_guest_reply_mail');
    return server.mailbox.mails.filter(({ to }) => to === email);
  }

  test('are gathered into one mail, without their own', async () => {
    await postComment(phone, asset, { parentId: thread.id, text: 'Thanks' });
    await postComment(studio.member, asset, {
      parentId: thread.id,
      text: 'Fixed',
    });
    const mails = await readMails();
    expect(mails.map(({ text }) => text.match(/On it|Thanks|Fixed/g))).toEqual([
      ['On it', 'Fixed'],
    ]);
  });

  test.each([
    [
      'the reply is deleted',
      () => studio.admin.delete(`/comments/${reply.id}`),
    ],
    [
      'the version is withdrawn',
      () => updateShare({ withdrawnVersionIds: [asset.versionId] }),
    ],
    ['the passcode changes', () => updateShare({ passcode: 'glacier' })],
    [
      'the link becomes invite-only',
      () => updateShare({ visibility: 'invite', invitees: [email] }),
    ],
    [
      'the link is revoked',
      () => studio.admin.post(`/shares/${share.id}/revoke`),
    ],
    [
      'the guest turns mail off',
      () => phone.put('/visit/mail', { isEnabled: false }),
    ],
  ])('are not mailed once %s', async (_name, change) => {
    await change();
    expect(await readMails()).toEqual([]);
  });

  test("stop with the button behind the mail's link, and not by opening it", async () => {
    const [path] = /\/stop-mail\/\S+/.exec((await readMails())[0].text);
    await server.anonymous.get(path);
    expect((await phone.get('/visit')).guestMail.isEnabled).toBe(true);
    await server.anonymous.post(path);
    expect((await phone.get('/visit')).guestMail.isEnabled).toBe(false);
  });
});
