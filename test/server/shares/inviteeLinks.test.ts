import { beforeAll, expect, test } from 'vitest';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { createEmail, seedAsset } from '../../support/studio';
import { signInByMail } from '../../support/teamSteps';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

async function inviteClient(visibility = 'invite') {
  const email = createEmail().replace('@example.com', "+o'k@client.example");
  const share = await createShare(studio, [await seedAsset(studio)], {
    visibility,
    invitees: [email],
  });
  const { text } = await server.mailbox.takeMail(email);
  return { email, share, link: new URL(/http\S+/.exec(text)[0]) };
}

async function requestCodeMail(email: string, { token }) {
  await server.anonymous.post('/auth/email-link', { email, share: token });
  return server.mailbox.takeMail(email);
}

test("an invitee's link adds their address and nothing else", async () => {
  const { email, link } = await inviteClient();
  expect(Object.fromEntries(link.searchParams)).toEqual({ email });
});

test('the link of a public share holds no address', async () => {
  const { share, link } = await inviteClient('public');
  expect(link.href).toBe(share.url);
});

test("an invitee's code comes in the studio's name", async () => {
  const { email, share } = await inviteClient();
  const { subject } = await requestCodeMail(email, share);
  expect(subject).toBe('Your North Studio sign-in code');
});

test("a code for an address that is not invited does not use the studio's name", async () => {
  const { share } = await inviteClient();
  const { subject } = await requestCodeMail(createEmail(), share);
  expect(subject).toBe('Your Circletake sign-in code');
});

test('a new invitee is admitted before they have a name', async () => {
  const { email, share } = await inviteClient();
  const invitee = await signInByMail(server.url, server.mailbox, email);
  expect((await openVisit(invitee, share)).author).toEqual({
    authorId: invitee.id,
    authorName: null,
    authorIsGuest: false,
  });
});

test('a revoked link names no studio', async () => {
  const { share } = await inviteClient();
  await studio.admin.post(`/shares/${share.id}/revoke`);
  const path = `/share-links/${share.token}/studio`;
  expect((await server.anonymous.send('GET', path)).status).toBe(410);
});
