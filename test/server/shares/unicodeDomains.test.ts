import { beforeAll, expect, test } from 'vitest';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

test("a share's invitation shows the domain as it was typed", async () => {
  await createShare(studio, [await seedAsset(studio)], {
    visibility: 'invite',
    invitees: ['jo@müller.example'],
  });
  const mail = await server.mailbox.takeMail('jo@xn--mller-kva.example');
  expect(mail.text).toContain('jo@müller.example');
});

test("a workspace's invitation shows the domain as it was typed", async () => {
  await studio.admin.post(`/workspaces/${studio.project.workspaceId}/members`, {
    emails: ['al@müller.example'],
    role: 'member',
  });
  const mail = await server.mailbox.takeMail('al@xn--mller-kva.example');
  expect(mail.text).toContain('al@müller.example');
});
