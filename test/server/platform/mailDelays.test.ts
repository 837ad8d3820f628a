import { EventEmitter, once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { noop, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../../server/src/platform/mail';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer();

test('an SMTP session that hangs after the greeting times out', async () => {
  const listener = createServer(socket =>
    socket.on('error', noop).resume().write('220 ready\r\n'),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
  });
  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const mail = { to: 'jo@example.com', subject: 'Code', text: '1', html: '1' };
  await expect(
    createSmtpMailer(url, 'studio@example.com', 200).sendMail(mail),
  ).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('a sign-in code is sent while invitations hang', async () => {
  const studio = await createStudio(server);
  const codeEvents = new EventEmitter();
  const codeSent = once(codeEvents, 'sent');
  const sendMail = vi
    .spyOn(server.services.mailer, 'sendMail')
    .mockImplementation(async ({ to, subject }) => {
      if (to === studio.admin.email) {
        codeEvents.emit('sent', subject);
      }
      await codeSent;
    });
  onTestFinished(() => sendMail.mockRestore());
  await createShare(studio, [await seedAsset(studio)], {
    invitees: range(3).map(index => `client${index}@example.com`),
  });
  await expect.poll(() => sendMail).toHaveBeenCalledTimes(2);
  await server.anonymous.post('/auth/email-link', {
    email: studio.admin.email,
  });
  expect(await codeSent).toEqual(['Your Circletake sign-in code']);
});
