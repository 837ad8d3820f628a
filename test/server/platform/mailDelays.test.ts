import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { noop, range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../../server/src/platform/mail';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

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

test('a sign-in mail is queued ahead of earlier invitations', async () => {
  const studio = await createStudio(server);
  await createShare(studio, [await seedAsset(studio)], {
    invitees: range(3).map(index => `client${index}@example.com`),
  });
  await server.anonymous.post('/auth/email-link', {
    email: studio.admin.email,
  });
  const { rows } = await server.db.execute(
    "select task_identifier from graphile_worker.jobs where task_identifier like 'send%' order by priority, run_at",
  );
  expect(rows).toHaveLength(4);
  expect(rows[0]).toEqual({ task_identifier: 'send_sign_in_mail' });
});
