import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { ApiActor } from '../../../dev/apiActor';
import { sessions } from '../../../server/src/features/auth/tables';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createEmail, createUser, TEST_PASSWORD } from '../../support/studio';
import { signInByMail } from '../../support/teamSteps';

const server = setUpTestServer();
const MINUTE_MS = 60_000;

const postAnonymously = (path, body, headers?) =>
  server.anonymous.send('POST', path, body, headers);

async function requestChallenge(email = createEmail()) {
  await server.anonymous.post('/auth/email-link', { email });
  const { text } = await server.mailbox.takeMail(email);
  return {
    email,
    code: /^\d{6}$/m.exec(text)[0],
    token: /token=(\S+)/.exec(text)[1],
  };
}

describe('password sign-in', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const user = await createUser(server);
    const reply = await postAnonymously('/auth/login', {
      email: ` ${user.email.toUpperCase()} `,
      password: TEST_PASSWORD,
    });
    expect(reply.body.user.id).toBe(user.id);
  });

  test('gives the same 400 for a wrong password and an unknown address', async () => {
    const user = await createUser(server);
    const wrongPassword = await postAnonymously('/auth/login', {
      email: user.email,
      password: 'wrong',
    });
    const unknownAddress = await postAnonymously('/auth/login', {
      email: createEmail(),
      password: 'wrong',
    });
    expect(wrongPassword.status).toBe(400);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('refuses the 11th failure, whatever forwarding header is sent', async () => {
    const body = { email: createEmail(), password: 'wrong' };
    const replies = await Promise.all(
      Array.from({ length: 11 }, (_, index) =>
        postAnonymously('/auth/login', body, {
          'X-Forwarded-For': `192.0.2.${index}`,
        }),
      ),
    );
    expect(replies.filter(reply => reply.status === 429)).toHaveLength(1);
  });

  test('admits more concurrent right passwords than it allows failures', async () => {
    const body = {
      email: (await createUser(server)).email,
      password: TEST_PASSWORD,
    };
    const replies = await Promise.all(
      range(12).map(() => postAnonymously('/auth/login', body)),
    );
    expect(replies.map(reply => reply.status)).toEqual(Array(12).fill(200));
  });

  test('is unlocked by a password reset', async () => {
    const { email } = await createUser(server);
    const login = { email, password: 'a new long password' };
    await Promise.all(
      range(10).map(() => postAnonymously('/auth/login', login)),
    );
    expect((await postAnonymously('/auth/login', login)).status).toBe(429);
    const user = await signInByMail(server.url, server.mailbox, email);
    await user.put('/me/password', { password: login.password });
    expect((await postAnonymously('/auth/login', login)).status).toBe(200);
  });

  test('ignores the style of quotes in the password', async () => {
    const user = await createUser(server);
    await user.put('/me/password', {
      password: 'it’s a wrap',
      currentPassword: TEST_PASSWORD,
    });
    const login = { email: user.email, password: "it's a wrap" };
    expect((await postAnonymously('/auth/login', login)).status).toBe(200);
  });
});

describe('email sign-in', () => {
  test.each([
    [
      'a password change',
      user =>
        user.put('/me/password', {
          password: 'a new long password',
          currentPassword: TEST_PASSWORD,
        }),
    ],
    ['signing out everywhere', user => user.post('/auth/logout-all')],
    ['deleting the account', user => user.delete('/me')],
  ])('%s invalidates an unused link', async (_name, sendRequest) => {
    const user = await createUser(server);
    const { token } = await requestChallenge(user.email);
    await sendRequest(user);
    expect((await postAnonymously('/auth/verify', { token })).body.code).toBe(
      'invalid_code',
    );
  });

  test('creates the account and a workspace from the code', async () => {
    const { email, code } = await requestChallenge();
    const session = await server.anonymous.post('/auth/verify', {
      email,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    const overview = await new ApiActor(server.url, session.accessToken).get(
      '/overview',
    );
    expect(overview.workspaces).toMatchObject([{ role: 'admin' }]);
  });

  test('puts the share that asked for sign-in into the link', async () => {
    const email = createEmail();
    await server.anonymous.post('/auth/email-link', {
      email,
      share: 'share-1',
    });
    expect((await server.mailbox.takeMail(email)).text).toContain(
      `${server.url}/app/verify?share=share-1&token=`,
    );
  });

  test('accepts a link only once', async () => {
    const { token } = await requestChallenge();
    expect((await postAnonymously('/auth/verify', { token })).status).toBe(200);
    expect((await postAnonymously('/auth/verify', { token })).status).toBe(400);
  });

  test('refuses a link after 15 minutes', async () => {
    const { token } = await requestChallenge();
    server.clock.offsetMs = 15 * MINUTE_MS;
    expect((await postAnonymously('/auth/verify', { token })).status).toBe(400);
  });

  test('refuses the right code after 5 wrong ones', async () => {
    const { email, code } = await requestChallenge();
    const wrongCode = code === '000000' ? '000001' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await postAnonymously('/auth/verify', { email, code: wrongCode });
    }
    expect(
      (await postAnonymously('/auth/verify', { email, code })).status,
    ).toBe(400);
  });

  test('after 20 wrong codes in a day, a new mail works only by its link', async () => {
    const email = createEmail();
    for (let attempt = 0; attempt < 20; attempt += 1) {
      await postAnonymously('/auth/verify', { email, code: '000000' });
    }
    const { code, token } = await requestChallenge(email);
    expect(
      (await postAnonymously('/auth/verify', { email, code })).status,
    ).toBe(429);
    expect((await postAnonymously('/auth/verify', { token })).status).toBe(200);
  });

  test('answers 200 but mails nothing for an address outside SIGNUP_ALLOW', async () => {
    const reply = await postAnonymously('/auth/email-link', {
      email: 'stranger@example.org',
    });
    await expect
      .poll(
        async () =>
          (await server.db.execute('select from graphile_worker.jobs'))
            .rowCount,
      )
      .toBe(0);
    expect(reply.status).toBe(200);
    expect(server.mailbox.mails.map(mail => mail.to)).not.toContain(
      'stranger@example.org',
    );
  });
});

describe('sessions', () => {
  const refreshSession = refreshToken =>
    postAnonymously('/auth/refresh', { refreshToken });

  test('an access token expires after 15 minutes', async () => {
    const user = await createUser(server);
    server.clock.offsetMs = 16 * MINUTE_MS;
    expect((await user.send('GET', '/overview')).status).toBe(401);
  });

  test('a repeated refresh returns the same successor token', async () => {
    const { session } = await createUser(server);
    const first = await refreshSession(session.refreshToken);
    const second = await refreshSession(session.refreshToken);
    expect(first.body.refreshToken).not.toBe(session.refreshToken);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
  });

  test('a refresh token is refused once its successor has been used', async () => {
    const { session } = await createUser(server);
    await refreshSession(
      (await refreshSession(session.refreshToken)).body.refreshToken,
    );
    expect((await refreshSession(session.refreshToken)).status).toBe(401);
  });

  test('refresh tokens are stored only as hashes', async () => {
    const { session } = await createUser(server);
    expect(
      JSON.stringify(await server.db.select().from(sessions)),
    ).not.toContain(session.refreshToken);
  });

  test('signing out ends both tokens at once', async () => {
    const user = await createUser(server);
    await user.post('/auth/logout');
    expect((await user.send('GET', '/overview')).status).toBe(401);
    expect((await refreshSession(user.session.refreshToken)).status).toBe(401);
  });
});
