import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { MAX_INVITEES } from '../../../domain/schemas/shares';
import {
  buildFormValues,
  buildShareUpdate,
  createShareFormSchema,
} from '../../../src/features/shares/shareForm';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { createEmail, seedAsset } from '../../support/studio';

const server = setUpTestServer();
const studio = setUpStudio(server);
let hero, teaser, poster, keptEmail, removedEmail, share;

beforeEach(async () => {
  [hero, teaser, poster] = await Promise.all(
    range(3).map(() => seedAsset(studio)),
  );
  [keptEmail, removedEmail] = [createEmail(), createEmail()];
  share = await createShare(studio, [hero, teaser], {
    visibility: 'invite',
    invitees: [keptEmail, removedEmail],
    allowDownload: true,
  });
});

const updateShare = body => studio.admin.patch(`/shares/${share.id}`, body);

/** Saves an editor that was opened when the share was created. */
function saveEditor(changedValues) {
  const values = { ...buildFormValues(share, []), ...changedValues };
  const draft = createShareFormSchema(share).parse(values);
  return updateShare(buildShareUpdate(share, draft));
}

test("adding an asset keeps a teammate's removal", async () => {
  await updateShare({ removedAssetIds: [teaser.id] });
  const saved = await saveEditor({ assetIds: [hero.id, teaser.id, poster.id] });
  expect(saved.assetIds).toEqual([hero.id, poster.id]);
});

test("adding an asset keeps a teammate's order", async () => {
  await updateShare({ assetOrder: [teaser.id] });
  const saved = await saveEditor({ assetIds: [hero.id, teaser.id, poster.id] });
  expect(saved.assetIds).toEqual([teaser.id, hero.id, poster.id]);
});

test("reordering keeps a teammate's addition and removal", async () => {
  await updateShare({ assetIds: [poster.id, teaser.id] });
  const saved = await saveEditor({ assetIds: [teaser.id, hero.id] });
  expect(saved.assetIds).toEqual([teaser.id, poster.id]);
});

test('adding an invitee neither invites nor mails one whom a teammate removed', async () => {
  const addedEmail = createEmail();
  await server.mailbox.takeMail(removedEmail);
  await updateShare({ removedInvitees: [removedEmail] });
  const saved = await saveEditor({
    invitees: [keptEmail, removedEmail, addedEmail].join('\n'),
  });
  await server.mailbox.takeMail(addedEmail);
  expect(saved.invitees).toEqual([keptEmail, addedEmail]);
  expect(
    server.mailbox.mails.filter(mail => mail.to === removedEmail),
  ).toHaveLength(1);
});

test("a new title keeps a teammate's other settings", async () => {
  const edited = await updateShare({
    allowDownload: false,
    passcode: 'alpine',
    expiresAt: '2099-01-01T00:00:00Z',
  });
  expect(await saveEditor({ title: 'Round 2' })).toEqual({
    ...edited,
    title: 'Round 2',
  });
});

test('two additions cannot together exceed the invitee limit', async () => {
  await updateShare({ invitees: range(MAX_INVITEES).map(createEmail) });
  await expect(saveEditor({ invitees: createEmail() })).rejects.toThrow(
    'up to 200 invitees',
  );
});
