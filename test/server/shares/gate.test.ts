import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { countBy, range } from 'es-toolkit';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { ApiActor } from '../../../dev/apiActor';
import { shares } from '../../../server/src/features/shares/tables';
import { startServer } from '../../../server/src/startServer';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
  requestVisit,
} from '../../support/shareSteps';
import { createUser, seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
const PASSCODE = { passcode: 'alpine' };
const WRONG_PASSCODE = { passcode: 'desert' };
let asset;

beforeAll(async () => {
  asset = await seedAsset(studio);
});

const shareAsset = settings => createShare(studio, [asset], settings);
const getOutcome = async (...args) =>
  (await requestVisit(...args)).body.code ?? 'admitted';

/** A second API on the same database. */
async function startSecondApi(settings = {}) {
  const { services } = server;
  const api = await startServer({
    ...services,
    settings: { ...services.settings, ...settings, PORT: 0 },
  });
  onTestFinished(() => api.stop(0));
  return new ApiActor(`http://127.0.0.1:${api.port}`);
}

test('expiry is checked before sign-in and passcode', async () => {
  const share = await shareAsset({
    ...PASSCODE,
    visibility: 'invite',
    invitees: ['rae@example.com'],
    expiresAt: '2020-01-01T00:00:00Z',
  });
  expect(await requestVisit(server.anonymous, share)).toMatchObject({
    status: 410,
    body: { message: 'This link has expired' },
  });
});

test('revoked and unknown links have their own answers', async () => {
  const share = await shareAsset({});
  await studio.admin.post(`/shares/${share.id}/revoke`);
  expect(await getOutcome(server.anonymous, share)).toBe('share_revoked');
  expect(await getOutcome(server.anonymous, { token: 'unknown%00' })).toBe(
    'share_not_found',
  );
});

test('a link and a passcode work as pasted from a message', async () => {
  const { token } = await shareAsset({ passcode: 'café 24' });
  const passcode = ' cafe\u0301 24\n';
  expect(
    await getOutcome(server.anonymous, { token: `${token}).` }, { passcode }),
  ).toBe('admitted');
});

test('5 wrong passcodes are allowed across servers, concurrent tries and forged headers', async () => {
  const share = await shareAsset(PASSCODE);
  const callers = [server.anonymous, await startSecondApi()];
  const outcomes = await Promise.all(
    range(12).map(index =>
      getOutcome(callers[index % 2], share, WRONG_PASSCODE, {
        'X-Forwarded-For': `203.0.113.${index}`,
      }),
    ),
  );
  expect(countBy(outcomes, outcome => outcome)).toEqual({
    wrong_passcode: 5,
    rate_limited: 7,
  });
  expect(
    (await requestVisit(server.anonymous, share, PASSCODE)).body.message,
  ).toMatch(/Try again in (9|10) minutes/);
});

test('concurrent right passcodes use up no tries, even with one left', async () => {
  const share = await shareAsset(PASSCODE);
  const callers = [server.anonymous, await startSecondApi()];
  const sendAttempts = (count, body) =>
    Promise.all(
      range(count).map(index => getOutcome(callers[index % 2], share, body)),
    );
  await sendAttempts(4, WRONG_PASSCODE);
  expect(await sendAttempts(12, PASSCODE)).toEqual(Array(12).fill('admitted'));
  expect(await sendAttempts(1, WRONG_PASSCODE)).toEqual(['wrong_passcode']);
});

test('a new passcode ends a lockout', async () => {
  const share = await shareAsset(PASSCODE);
  await Promise.all(
    range(5).map(() => requestVisit(server.anonymous, share, WRONG_PASSCODE)),
  );
  const newPasscode = { passcode: 'glacier' };
  await studio.admin.patch(`/shares/${share.id}`, newPasscode);
  expect(await getOutcome(server.anonymous, share, newPasscode)).toBe(
    'admitted',
  );
});

describe.each([
  ["it's on", 'it’s on'],
  ['it’s “on”', 'it\'s "on"'],
  ['take–２', 'take–２'],
])('the passcode %s opens with %s', (savedPasscode, passcode) => {
  test('when it is new', async () => {
    const share = await shareAsset({ passcode: savedPasscode });
    expect(await getOutcome(server.anonymous, share, { passcode })).toBe(
      'admitted',
    );
  });

  test('when version 1.0.0 hashed it', async () => {
    const share = await shareAsset(PASSCODE);
    await server.db
      .update(shares)
      .set({ passcodeHash: await hash(savedPasscode) })
      .where(eq(shares.id, share.id));
    expect(await getOutcome(server.anonymous, share, { passcode })).toBe(
      'admitted',
    );
  });
});

test('behind a trusted proxy each client has its own tries, up to a cap for the share', async () => {
  const share = await shareAsset(PASSCODE);
  const proxy = await startSecondApi({ TRUST_PROXY: ['loopback'] });
  const outcomes = await Promise.all(
    range(52).map(index =>
      getOutcome(proxy, share, WRONG_PASSCODE, {
        'X-Forwarded-For': `203.0.113.${index}`,
      }),
    ),
  );
  expect(countBy(outcomes, outcome => outcome)).toEqual({
    wrong_passcode: 50,
    rate_limited: 2,
  });
});

test("one share's visit does not pass another's passcode", async () => {
  const { visitToken } = await openVisit(
    server.anonymous,
    await shareAsset({}),
  );
  expect(
    await getOutcome(server.anonymous, await shareAsset(PASSCODE), {
      visitToken,
    }),
  ).toBe('passcode_required');
});

test('a guest who enters a changed passcode is the same author', async () => {
  const share = await shareAsset(PASSCODE);
  const { visitToken, author } = await openNamedVisit(
    server.anonymous,
    share,
    'Rae',
    PASSCODE,
  );
  await studio.admin.patch(`/shares/${share.id}`, { passcode: 'glacier' });
  expect(await getOutcome(server.anonymous, share, { visitToken })).toBe(
    'passcode_required',
  );
  const resumed = await openVisit(server.anonymous, share, {
    visitToken,
    passcode: 'glacier',
  });
  expect(resumed.author).toEqual({ ...author, authorName: 'Rae' });
});

test('an invite-only share admits only a signed-in invitee', async () => {
  const invitee = await createUser(server, 'Rae');
  const share = await shareAsset({
    visibility: 'invite',
    invitees: [invitee.email.toUpperCase()],
  });
  const { author, visitToken } = await openVisit(invitee, share);
  expect(author).toEqual({
    authorId: invitee.id,
    authorName: 'Rae',
    authorIsGuest: false,
  });
  expect(await getOutcome(server.anonymous, share, { visitToken })).toBe(
    'sign_in_required',
  );
  expect(
    await getOutcome(await createUser(server), share, { visitToken }),
  ).toBe('not_invited');
});
