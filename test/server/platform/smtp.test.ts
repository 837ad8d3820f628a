import { EventEmitter, once } from 'node:events';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../../server/src/platform/mail';
import { parseSettings } from '../../../server/src/platform/settings';
import {
  createSelfSignedCertificate,
  HAS_OPENSSL,
} from '../../support/selfSignedCertificate';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { startSmtpServer } from '../../support/smtpServer';
import { createStudio, seedAsset } from '../../support/studio';

const MAIL = { to: 'jo@example.com', subject: 'Code', text: '1', html: '1' };
const USER_NAME = 'studio@example.com';
const PASSWORD = 'p@ss:w/o?r#d %41+é&';

const server = setUpTestServer();

const sendMail = (url, options?) =>
  createSmtpMailer(url, USER_NAME).sendMail(MAIL, options);

describe('a session that stalls for 30 s', () => {
  /** Leaves `hookName` unanswered, and then fires the mailer's timer. */
  async function stallSession(hookName, mailOptions?) {
    const events = new EventEmitter();
    const hooks = {
      onMailFrom: (_address, _session, reply) => events.emit('stall', reply),
      onData: (stream, _session, reply) =>
        stream.resume().on('end', () => events.emit('stall', reply)),
    };
    const smtp = await startSmtpServer({
      [hookName]: hooks[hookName],
      closeTimeout: 1,
    });
    onTestFinished(smtp.stop);
    const timerSpy = vi.spyOn(globalThis, 'setTimeout');
    const sent = sendMail(smtp.url, mailOptions);
    const [expireTimer] = timerSpy.mock.calls.find(call => call[1] === 30_000);
    timerSpy.mockRestore();
    const [reply] = await once(events, 'stall');
    expireTimer();
    return { sent, reply };
  }

  test('fails if the message was not transmitted', async () => {
    const { sent } = await stallSession('onMailFrom');
    await expect(sent).rejects.toThrow('did not take the message');
  });

  test('succeeds with a late acknowledgement, so no retry duplicates the mail', async () => {
    const { sent, reply } = await stallSession('onData');
    reply();
    await expect(sent).resolves.toBeUndefined();
  });

  test('fails with a late refusal, so the mail is retried', async () => {
    const { sent, reply } = await stallSession('onData');
    reply(new Error('Try again later'));
    await expect(sent).rejects.toThrow('Try again later');
  });

  test("frees a transmitted code's slot", async () => {
    const { sent } = await stallSession('onData', { isCode: true });
    await expect(sent).resolves.toBeUndefined();
  });
});

describe.skipIf(!HAS_OPENSSL).each([
  ['STARTTLS', 'smtp'],
  ['implicit TLS', 'smtps'],
])('a server with %s and a password', (_name, scheme) => {
  let smtp;
  let certificate;
  const onAuth = vi.fn(({ username, password }, { secure }, callback) =>
    secure && username === USER_NAME && password === PASSWORD
      ? callback(null, { user: username })
      : callback(new Error('Invalid login')),
  );

  beforeAll(async () => {
    certificate = await createSelfSignedCertificate(server.storageDirectory);
    smtp = await startSmtpServer({
      ...certificate,
      secure: scheme === 'smtps',
      disabledCommands: [],
      onAuth,
    });
    return smtp.stop;
  });

  const buildUrl = password =>
    `${scheme}://${[USER_NAME, password].map(encodeURIComponent).join(':')}@${new URL(smtp.url).host}`;
  const trustCertificate = url =>
    `${url}?tls.ca=${encodeURIComponent(certificate.cert)}`;

  test('takes mail with a percent-encoded password', async () => {
    const { SMTP_URL } = parseSettings({
      ...server.variables,
      SMTP_URL: trustCertificate(buildUrl(PASSWORD)),
    });
    await sendMail(SMTP_URL);
    expect(smtp.mailbox.mails).toMatchObject([
      { to: MAIL.to, subject: 'Code' },
    ]);
  });

  test('a wrong password gives an error that names the setting', async () => {
    await expect(sendMail(trustCertificate(buildUrl('wrong')))).rejects.toThrow(
      /user name or password in SMTP_URL.*535/,
    );
  });

  test('an untrusted certificate gets no password, and the error names the remedy', async () => {
    onAuth.mockClear();
    await expect(sendMail(buildUrl(PASSWORD))).rejects.toThrow(
      /SELF_SIGNED_CERT.*NODE_EXTRA_CA_CERTS/,
    );
    expect(onAuth).not.toHaveBeenCalled();
  });
});

test.each(['pass#word', '123#word', '123/word', '123?word'])(
  'the unencoded password %s is refused at the start',
  password => {
    const SMTP_URL = `smtps://user:${password}@mail.invalid`;
    expect(() => parseSettings({ ...server.variables, SMTP_URL })).toThrow(
      /SMTP_URL .*percent-encoded/,
    );
  },
);

test('a sign-in code is sent while invitations hang', async () => {
  const studio = await createStudio(server);
  const codeEvents = new EventEmitter();
  const codeSent = once(codeEvents, 'sent');
  const sendSpy = vi
    .spyOn(server.services.mailer, 'sendMail')
    .mockImplementation(async ({ to, subject }) => {
      if (to === studio.admin.email) {
        codeEvents.emit('sent', subject);
      }
      await codeSent;
    });
  onTestFinished(() => sendSpy.mockRestore());
  await createShare(studio, [await seedAsset(studio)], {
    invitees: range(3).map(index => `client${index}@example.com`),
  });
  await expect.poll(() => sendSpy).toHaveBeenCalledTimes(2);
  await server.anonymous.post('/auth/email-link', {
    email: studio.admin.email,
  });
  expect(await codeSent).toEqual(['Your Circletake sign-in code']);
});
