import { describe, expect, test } from 'vitest';
import { sendDueRemindersJob } from '../../../server/src/features/approvals/reminders';
import { startSession } from '../../../server/src/features/auth/sessions';
import { getUserRow } from '../../../server/src/features/users/records';
import { openServices } from '../../../server/src/openServices';
import { openRequestShare, requestApproval } from '../../support/approvalSteps';
import { updateProjectRow } from '../../support/studio';
import { deleteAsset, setStatus } from '../../support/teamSteps';
import { takeQueuedMails, takeQueuedSubjects } from './queuedMail';
import { setUpApprovalScene } from './scene';

const { server, studio, asset, outsiders } = setUpApprovalScene();

// Auckland is 13 hours ahead in January, so its days are not those of UTC.
const TIME_ZONE = 'Pacific/Auckland';
const toInstant = (localTime: string) => new Date(`2099-01-${localTime}+13:00`);
const DUE_SUBJECT = 'Jo Ortiz needs your decision on Hero.mp4 soon';
const LATE_SUBJECT = 'Jo Ortiz is still waiting for your decision on Hero.mp4';
const MANUAL_SUBJECT = 'Jo Ortiz reminded you to review Hero.mp4';

function setClock(localTime: string) {
  server.clock.offsetMs = toInstant(localTime).getTime() - Date.now();
}

/** The admin's own token has expired by the times that these tests use. */
async function sendAsAdmin(method: string, path: string, body?: object) {
  const { services, db, anonymous } = server;
  const user = await getUserRow(db, studio.admin.id);
  const { accessToken } = await startSession(services, db, user, 'password');
  return anonymous.send(method, path, body, {
    Authorization: `Bearer ${accessToken}`,
  });
}

/** Due at the end of the 15th. */
async function askPeople(approvers = [outsiders.rae], settings = {}) {
  const request = await requestApproval(studio.admin, [asset], approvers, {
    dueAt: toInstant('15T23:59:59.999'),
    timeZone: TIME_ZONE,
    ...settings,
  });
  const [mail] = await takeQueuedMails(server, approvers[0]);
  return { ...request, mail };
}

async function runRemindersAt(localTime: string, recipient = outsiders.rae) {
  setClock(localTime);
  await sendDueRemindersJob.run(server.services, {});
  return takeQueuedSubjects(server, recipient);
}

function remindAt(localTime: string, { id }) {
  setClock(localTime);
  return sendAsAdmin('POST', `/approval-requests/${id}/remind`);
}

test.each(['outside', 'in'])(
  "an approver %s the project is reminded the day before and once when late, in the requester's time zone",
  async place => {
    const approver = place === 'in' ? studio.reviewer : outsiders.rae;
    await askPeople([approver]);
    const expected = {
      '13T23:59': [],
      '14T00:01': [],
      '14T09:00': [DUE_SUBJECT],
      '14T23:59': [],
      '15T09:00': [],
      '15T23:58': [],
      '16T00:01': [],
      '16T09:00': [LATE_SUBJECT],
      '17T09:00': [],
    };
    const actual = {};
    for (const localTime of Object.keys(expected)) {
      actual[localTime] = await runRemindersAt(localTime, approver);
    }
    expect(actual).toEqual(expected);
  },
);

test('a restarted worker delivers the queued reminder, and adds no second one', async () => {
  await askPeople();
  setClock('14T09:00');
  const { settings, mailer, clock } = server.services;
  const stoppedServices = await openServices(settings, { mailer, clock });
  await sendDueRemindersJob.run(stoppedServices, {});
  await stoppedServices.db.$client.end();
  expect(await runRemindersAt('14T09:05')).toEqual([DUE_SUBJECT]);
});

test('two workers at once send one reminder', async () => {
  await askPeople();
  setClock('14T09:00');
  await Promise.all(
    [1, 2].map(() => sendDueRemindersJob.run(server.services, {})),
  );
  expect(await takeQueuedSubjects(server, outsiders.rae)).toEqual([
    DUE_SUBJECT,
  ]);
});

test('after an outage past the due date, only the late reminder goes', async () => {
  await askPeople();
  expect([
    await runRemindersAt('18T12:00'),
    await runRemindersAt('19T12:00'),
  ]).toEqual([[LATE_SUBJECT], []]);
});

test('no automatic reminder follows the request on the same day', async () => {
  setClock('14T10:00');
  await sendAsAdmin('POST', '/approval-requests', {
    assetIds: [asset.id],
    approvers: [outsiders.rae.email],
    dueAt: toInstant('15T23:59'),
    timeZone: TIME_ZONE,
  });
  await takeQueuedMails(server, outsiders.rae);
  expect([
    await runRemindersAt('14T10:05'),
    await runRemindersAt('15T09:00'),
  ]).toEqual([[], [DUE_SUBJECT]]);
});

test('a new due date gets its own reminders', async () => {
  const { id } = await askPeople();
  await runRemindersAt('14T09:00');
  await sendAsAdmin('PATCH', `/approval-requests/${id}`, {
    dueAt: toInstant('20T23:59'),
  });
  expect(await runRemindersAt('19T09:00')).toEqual([DUE_SUBJECT]);
});

describe('no reminder goes once', () => {
  const CHANGES = {
    'the approver has answered': async request =>
      setStatus(
        await openRequestShare(studio, request, outsiders.rae),
        asset.id,
        'rejected',
      ),
    'another approver has met the request': () =>
      setStatus(studio.member, asset.id, 'approved'),
    'the request is cancelled': ({ id }) =>
      studio.admin.post(`/approval-requests/${id}/cancel`),
    'the file is in the Trash': () => deleteAsset(studio, asset.id),
    'the project is archived': () =>
      updateProjectRow(studio, { archived: true }),
    'the project is deleted': () =>
      studio.admin.delete(`/projects/${studio.project.id}`),
    'the link is revoked': ({ shareId }) =>
      studio.admin.post(`/shares/${shareId}/revoke`),
    "the guest has used their mail's stop link": ({ mail }) =>
      server.anonymous.post(/\/stop-mail\/\S+/.exec(mail.text)[0]),
  };

  test.each(Object.entries(CHANGES))('%s', async (_, applyChange) => {
    await applyChange(
      await askPeople([outsiders.rae, studio.member], { rule: 'anyone' }),
    );
    await takeQueuedMails(server, outsiders.rae);
    expect(await runRemindersAt('14T09:00')).toEqual([]);
  });

  test('the approver has turned reminder mail off', async () => {
    await askPeople([studio.reviewer]);
    await studio.reviewer.patch('/notification-prefs/approval_reminder', {
      email: false,
    });
    expect(await runRemindersAt('14T09:00', studio.reviewer)).toEqual([]);
  });
});

describe('Remind', () => {
  test("works once in each of the requester's days", async () => {
    const request = await askPeople();
    const statuses = [];
    for (const localTime of ['10T08:00', '10T23:59', '11T00:01']) {
      statuses.push((await remindAt(localTime, request)).status);
    }
    expect(statuses).toEqual([200, 409, 200]);
    expect(await takeQueuedSubjects(server, outsiders.rae)).toEqual([
      MANUAL_SUBJECT,
      MANUAL_SUBJECT,
    ]);
  });

  test("postpones that day's automatic reminder", async () => {
    await remindAt('14T08:00', await askPeople());
    expect([
      await runRemindersAt('14T09:00'),
      await runRemindersAt('15T09:00'),
    ]).toEqual([[MANUAL_SUBJECT], [DUE_SUBJECT]]);
  });
});
