import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildLogoPath } from '../../../domain/schemas/studios';
import { createSmtpMailer } from '../../../server/src/platform/mail';
import { composeMail } from '../../../server/src/platform/mailLayout';
import { uploadLogo } from '../../support/logoSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { startSmtpServer } from '../../support/smtpServer';
import { createEmail, createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer();

const WHITE_ARTWORK = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"><circle cx="45" cy="45" r="20" fill="#fff"/></svg>',
);

describe('a studio with a logo', () => {
  const studio = setUpStudio(server, beforeAll);
  let logo, asset;
  beforeAll(async () => {
    ({ logo } = await uploadLogo(studio));
    asset = await seedAsset(studio);
  });

  test('shows only its name and logo before a gate', async () => {
    const { token } = await createShare(studio, [asset], { passcode: 'alps' });
    expect(await server.anonymous.get(`/share-links/${token}/studio`)).toEqual({
      name: 'North Studio',
      logo,
    });
  });

  test("shows it on a share's page", async () => {
    const share = await createShare(studio, [asset]);
    const { page } = await openVisit(server.anonymous, share);
    expect(page.studioLogo).toEqual(logo);
  });

  test('puts it in an invitation', async () => {
    const email = createEmail();
    await createShare(studio, [asset], { invitees: [email] });
    const png = await server.anonymous.get(buildLogoPath(logo));
    expect((await server.mailbox.takeMail(email)).html).toContain(
      png.toString('base64'),
    );
  });

  test('keeps it when a new one cannot be decoded', async () => {
    const png = await server.anonymous.get(buildLogoPath(logo));
    expect(await uploadLogo(studio, png.subarray(0, 60))).toMatchObject({
      logo,
      hasLogoFailed: true,
    });
  });

  test('refuses a file that is no picture', async () => {
    const path = `/workspaces/${studio.workspace.id}/logo`;
    const reply = await studio.admin.send('PUT', path, Buffer.from('notes'));
    expect(reply.status).toBe(400);
  });

  test('deletes its file on removal', async () => {
    await studio.admin.delete(`/workspaces/${studio.workspace.id}/logo`);
    await expect
      .poll(() => server.services.storage.listKeys(`logos/${logo.id}`))
      .toEqual([]);
  });
});

test('white artwork gets a dark background', async () => {
  const { logo } = await uploadLogo(await createStudio(server), WHITE_ARTWORK);
  const png = await server.anonymous.get(buildLogoPath(logo));
  const [cornerRed] = await sharp(png).raw().toBuffer();
  expect(cornerRed).toBeLessThan(40);
});

test('a mailed logo travels as an attachment', async () => {
  const smtp = await startSmtpServer();
  const png = await sharp(WHITE_ARTWORK).png().toBuffer();
  const letterhead = { name: 'North', logo: { png, width: 90, height: 90 } };
  await createSmtpMailer(smtp.url, 'studio@example.com').sendMail(
    composeMail('rae@example.com', 'Hello', [], letterhead),
  );
  const mail = await smtp.mailbox.takeMail('rae@example.com');
  await smtp.stop();
  expect(mail.attachments).toMatchObject([{ content: png, related: true }]);
});
