import { beforeEach, expect, test } from 'vitest';
import { proveEmail } from '../../support/guestSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { createEmail, seedAsset } from '../../support/studio';
import { uploadNamedFile } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let hero, teaser, share, inviteeEmail, second;

beforeEach(async () => {
  hero = await seedAsset(studio, { name: 'Hero.mp4' });
  teaser = await seedAsset(studio, { name: 'Teaser.mp4' });
  inviteeEmail = createEmail();
  share = await createShare(studio, [hero, teaser], {
    invitees: [inviteeEmail],
  });
  second = await uploadNamedFile(studio, 'Hero_v2.mp4', hero);
  await readMails();
});

const updateShare = body => studio.admin.patch(`/shares/${share.id}`, body);

async function readOffer(user = studio.admin) {
  await runQueuedJobs(server, 'deliver_activities');
  return user.get('/version-offer');
}

function answerOffer(answer = {}, user = studio.admin) {
  return user.post('/version-offer/answer', {
    versionIds: [second.versionId],
    shareIds: [share.id],
    sendMail: true,
    ...answer,
  });
}

async function readMails() {
  await runQueuedJobs(server, 'send_version_mail');
  return server.mailbox.mails.splice(0);
}

async function getSharedNumber({ id } = share) {
  return (await studio.admin.get(`/shares/${id}`)).assets[0].versionNumber;
}

test('a batch of versions is one offer, without unshared ones', async () => {
  await uploadNamedFile(studio, 'Teaser_v2.mp4', teaser);
  await uploadNamedFile(studio, 'Other_v2.mp4', await seedAsset(studio));
  expect(await readOffer()).toMatchObject({
    versions: [{ name: 'Hero.mp4' }, { name: 'Teaser.mp4' }],
    shares: [{ id: share.id, versionCount: 2, addressCount: 1 }],
  });
});

test("the link's creator gets the offer of a member who may not share", async () => {
  await uploadNamedFile(studio, 'Teaser_v2.mp4', teaser, studio.member);
  expect((await readOffer(studio.member)).versions).toEqual([]);
  expect((await readOffer()).versions).toHaveLength(2);
});

test('the answer of a member who may not share changes no link', async () => {
  await answerOffer({}, studio.member);
  expect(await getSharedNumber()).toBe(1);
});

test.each([
  ['declining', () => answerOffer({ shareIds: [] })],
  ['accepting', () => answerOffer()],
  ['"Update to latest"', () => updateShare({ updateToLatest: [hero.id] })],
  [
    'a withdrawal',
    () =>
      updateShare({
        updateToLatest: [hero.id],
        withdrawnVersionIds: [second.versionId],
      }),
  ],
  ['revocation', () => studio.admin.post(`/shares/${share.id}/revoke`)],
])('%s ends the offer', async (_name, endOffer) => {
  expect((await readOffer()).versions).toHaveLength(1);
  await endOffer();
  expect(await readOffer()).toEqual({ versions: [], shares: [] });
});

test('only the chosen links get the version', async () => {
  const other = await createShare(studio, [hero]);
  const third = await uploadNamedFile(studio, 'Hero_v3.mp4', hero);
  await answerOffer({ versionIds: [third.versionId] });
  expect([await getSharedNumber(), await getSharedNumber(other)]).toEqual([
    3, 2,
  ]);
});

test('a version that arrives while the prompt is open stays off the link', async () => {
  await uploadNamedFile(studio, 'Hero_v3.mp4', hero, studio.member);
  expect(await answerOffer()).toEqual({ shareCount: 0, mailCount: 0 });
});

test('invitees and proven guests are mailed once, and the team is not', async () => {
  const guestEmail = createEmail();
  await proveEmail(
    server,
    await openVisit(server.anonymous, share),
    guestEmail,
  );
  await openVisit(studio.member, share);
  await answerOffer();
  await answerOffer();
  const mails = await readMails();
  expect(mails.map(({ to }) => to).sort()).toEqual(
    [guestEmail, inviteeEmail].sort(),
  );
  expect(mails[0].text).toContain('v2 of Hero.mp4');
});

test('nobody is mailed without `sendMail`', async () => {
  await answerOffer({ sendMail: false });
  expect(await readMails()).toEqual([]);
});

test('nobody is mailed of a version that was withdrawn meanwhile', async () => {
  await answerOffer();
  await updateShare({ withdrawnVersionIds: [second.versionId] });
  expect(await readMails()).toEqual([]);
});

test('the mail names nothing that a passcode guards', async () => {
  await updateShare({ passcode: 'alpine' });
  await answerOffer();
  const [{ html }] = await readMails();
  expect(html).not.toMatch(new RegExp(`Hero|Round 1|${hero.id}`));
});
