import { beforeEach, expect, test } from 'vitest';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';
import { readFeed } from './deliverySteps';

const server = setUpTestServer();
const studio = setUpStudio(server);
let clip, guest;

beforeEach(async () => {
  clip = await seedAsset(studio);
  guest = await seedVisitor(studio, [clip]);
});

test('a decision on the newest version names no version', async () => {
  await setStatus(guest, clip.id, 'approved');
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { olderVersion: null },
  ]);
});

test('a decision names its version once a newer one exists', async () => {
  await setStatus(guest, clip.id, 'approved');
  await seedVersion(studio, clip);
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { olderVersion: { versionId: clip.versionId, versionNumber: 1 } },
  ]);
});

test('the mail about an older version names it and links to it', async () => {
  await seedVersion(studio, clip);
  await setStatus(guest, clip.id, 'approved');
  const { subject, text } = await server.mailbox.takeMail(studio.admin.email);
  expect(subject).toBe('Rae (guest) approved v1 of Clip.mp4');
  expect(text).toContain(`/assets/${clip.id}?versionId=${clip.versionId}`);
});

test('a bulk decision reports older versions apart from the newest', async () => {
  const otherClips = await Promise.all(
    ['A', 'B', 'C', 'D'].map(name => seedAsset(studio, { name })),
  );
  await seedVersion(studio, clip);
  await seedVersion(studio, otherClips[0]);
  await studio.member.post(`/projects/${studio.project.id}/field-edits`, {
    targets: [clip, ...otherClips].map(({ id, versionId }) => ({
      assetId: id,
      versionId,
    })),
    patch: { status: 'approved' },
    updatedAt: new Date(),
  });
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { count: 2, olderVersion: { versionNumber: 1 } },
    { count: 3, olderVersion: null },
  ]);
});
