import { randomUUID } from 'node:crypto';
import {
  getButton,
  getCheckbox,
  getHeading,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { requestApproval } from '../support/approvalSteps';
import { postComment } from '../support/comments';
import { createItemClient } from '../support/itemSteps';
import {
  createOtherProject,
  deleteProject,
  makePrivate,
} from '../support/projectSteps';
import { createShare, openNamedVisit } from '../support/shareSteps';
import { addMember, seedAsset, type Studio } from '../support/studio';
import { deleteAsset, setStatus } from '../support/teamSteps';
import { downloadOriginal } from '../support/uploadSteps';
import { uploadNamedFile } from '../support/versions';
import { captureLoadStates } from './support/captureLoadStates';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
} from './support/captureScreen';

function seedLargeAsset(studio: Studio, name: string, gigabytes: number) {
  return seedAsset(studio, {
    name,
    media: { sizeBytes: gigabytes * 1e9, previewBytes: gigabytes * 1.3e8 },
  });
}

test('privacy, archiving and deletion', async ({ server, studio, openApp }) => {
  const { admin, member, project } = studio;
  await addMember(server, project, 'member', 'Noor Haddad');
  await admin.patch(`/projects/${project.id}`, { membersCanShare: true });
  const asset = await seedLargeAsset(studio, 'Hero.mov', 42);
  await createShare({ ...studio, admin: member }, [asset]);
  await postComment(admin, asset);
  await requestApproval(admin, [asset], [studio.reviewer]);
  await createOtherProject(studio);
  const page = await openApp(admin, `/app/projects/${project.id}/settings`);
  await page.getByRole('switch', { name: /^Private project/ }).tap();
  await page.getByRole('checkbox', { name: /^Mika Kim/ }).tap();
  await captureOpenSheet(page, 'closing-make-private');
  await makePrivate(studio, [member]);
  const memberSwitch = page.getByRole('switch', { name: /^Mika Kim/ });
  await expect(memberSwitch).toBeChecked();
  await captureScreen(page, 'closing-private-settings');
  await memberSwitch.tap();
  await captureOpenSheet(page, 'closing-remove-member');
  await captureSheet(page, 'Archive project', 'closing-archive');
  await captureSheet(page, 'Delete project', 'closing-delete');
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'closing-private-list');
  await captureSheet(page, 'New project', 'closing-new-project');
});

test('storage and the Trash', async ({ studio, openApp }) => {
  const { admin, project, workspace } = studio;
  const cuts = [
    await seedLargeAsset(studio, 'Hero.mov', 64),
    await seedLargeAsset(studio, 'Hero v2.mov', 180),
  ];
  await admin.post(`/projects/${project.id}/stacks`, {
    assetIds: cuts.map(({ id }) => id),
  });
  const trailer = await createOtherProject(
    studio,
    'Desert run, international cut-downs and social versions',
    { isPrivate: true },
  );
  await seedLargeAsset(trailer, 'Trailer.mov', 96);
  const outtake = await seedLargeAsset(studio, 'Outtake.mov', 12);
  await createItemClient(studio).copy([outtake], {
    id: trailer.project.rootFolderId,
  });
  await createItemClient(studio).delete([
    outtake,
    await seedLargeAsset(studio, 'Camera test.mov', 31),
  ]);
  const finished = await createOtherProject(studio, 'Night titles');
  await createShare(finished, [
    await seedLargeAsset(finished, 'Titles.mov', 48),
  ]);
  await deleteProject(finished);

  const page = await openApp(admin, `/app/workspaces/${workspace.id}/storage`);
  await expect(getHeading(page, 'Deleted projects')).toBeVisible();
  await captureScreen(page, 'closing-storage');
  await getButton(page, /^Night titles/).tap();
  await captureSheet(page, 'Restore project', 'closing-restore');
  await getButton(page, /^Alpine spot/).tap();
  await getButton(page, /^Trash/).tap();
  await captureSheet(page, 'Empty Trash', 'closing-empty-trash');
  await getButton(page, 'Select').tap();
  await getCheckbox(page, 'Outtake.mov').tap();
  await captureScreen(page, 'closing-trash-selection');
});

test('activity', async ({ server, studio, openApp }) => {
  const { admin, member, project } = studio;
  // A notification's banner would cover the toolbar.
  await admin.put(`/projects/${project.id}/mute`, { muted: true });
  const page = await openApp(admin, `/app/projects/${project.id}/activity`);
  await expect(getHeading(page, 'No activity yet')).toBeVisible();
  await captureScreen(page, 'closing-activity-empty');

  const assets = [];
  for (const name of ['Script.txt', 'Call sheet.txt', 'Budget.txt']) {
    assets.push(await uploadNamedFile(studio, name, undefined, member));
  }
  const [script, callSheet, budget] = assets;
  const share = await createShare(studio, [script], { allowDownload: true });
  const guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  await downloadOriginal(guest, script.id);
  await setStatus(guest, script.id, 'approved');
  const undoId = randomUUID();
  await member.post(`/projects/${project.id}/field-edits`, {
    targets: [{ assetId: callSheet.id }],
    patch: { status: 'rejected' },
    undoId,
    updatedAt: new Date(),
  });
  await member.post(`/projects/${project.id}/field-edits/undo`, { undoId });
  await deleteAsset(studio, budget.id);
  await makePrivate(studio);
  await expect(page.getByText('ended access for Mika Kim')).toBeVisible({
    timeout: 15_000,
  });
  await captureScreen(page, 'closing-activity');
});

test('loading and error states', async ({ studio, openApp }) => {
  const { admin, project, workspace } = studio;
  await captureLoadStates(
    openApp,
    admin,
    `/app/projects/${project.id}/activity`,
    /\d\/projects\/.*\/activity/,
    'closing-activity',
  );
  await captureLoadStates(
    openApp,
    admin,
    `/app/workspaces/${workspace.id}/storage`,
    /\d\/workspaces/,
    'closing-storage',
  );
});
