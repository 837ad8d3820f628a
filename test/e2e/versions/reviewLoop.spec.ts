import { readFile } from 'node:fs/promises';
import { createNumberedClip } from '../../support/numberedClips';
import {
  controlPlayer,
  getPlayerPath,
  uploadAsset,
} from '../player/playerPage';
import { getButton } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { sendComment } from '../support/reviewSteps';
import { chooseFiles } from '../support/transferSteps';

test("acceptance: one link goes from v1 through a client's notes and v2 to approval", async ({
  openApp,
  studio,
}) => {
  test.slow();
  const { admin, member, project } = studio;
  const first = await uploadAsset(
    studio,
    await createNumberedClip(),
    'Spot.mp4',
  );
  const share = await admin.post('/shares', {
    projectId: project.id,
    assetIds: [first.id],
    title: 'Spot review',
  });
  const getAsset = () => admin.get(`/assets/${first.id}`);
  const client = await openApp(null, `/s/${share.token}`);

  await test.step('the client notes a frame of v1 and requests changes', async () => {
    await getButton(client, /^Open Spot/).tap();
    const player = await controlPlayer(client);
    await getButton(client, 'Next frame').tap();
    await getButton(client, 'Next frame').tap();
    await player.expectFrame(2);
    await sendComment(client, 'Logo is late');
    await client.getByRole('textbox', { name: 'Your name' }).fill('Rae');
    await getButton(client, 'Continue').tap();
    await expect(client.getByText('Rae · Guest')).toBeVisible();
    await getButton(client, 'Request changes').tap();
    await expect.poll(getAsset).toMatchObject({ status: 'rejected' });
  });

  const editor = await openApp(admin, getPlayerPath(first));
  const player = await controlPlayer(editor);

  await test.step('the editor exports the note as a marker', async () => {
    await getButton(editor, 'More').tap();
    await getButton(editor, 'Export notes').tap();
    await editor.getByLabel('Start timecode').fill('01:00:00:30');
    await getButton(editor, 'Export 1 note').tap();
    await expect(editor.getByText(/doesn't exist in 25 fps/)).toBeVisible();

    await editor.getByLabel('Start timecode').fill('01:00:00:00');
    const download = editor.waitForEvent('download');
    await getButton(editor, 'Export 1 note').tap();
    expect((await download).suggestedFilename()).toBe('Spot v1 notes.edl');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '01:00:00:02 01:00:00:03  \r\nLogo is late |C:ResolveColorBlue |M:Rae (guest)',
    );
  });

  await test.step('the editor uploads v2, which asks for a review', async () => {
    await getButton(editor, 'More').tap();
    await getButton(editor, 'Upload new version').tap();
    await chooseFiles(
      editor,
      'Choose from Files',
      await createNumberedClip({ frameCount: 20 }),
    );
    const newerNotice = getButton(editor, "You're viewing v1. Open v2");
    await expect(newerNotice).toBeVisible();
    // The notice moves up when the upload's own notice disappears.
    await expect(editor.getByText(/^Uploading new version/)).toBeHidden();
    await newerNotice.tap();
    await expect(getButton(editor, /Needs review/)).toBeVisible();
    await expect
      .poll(async () => (await member.get('/notifications')).items)
      .toContainEqual(expect.objectContaining({ action: 'version' }));
  });

  await test.step('the editor checks the note against v2', async () => {
    await expect.poll(getAsset).toMatchObject({ processing: false });
    await getButton(editor, /^Go to/).tap();
    await player.expectFrame(2);
    await getButton(editor, 'Open. Mark as done').tap();
    await expect(editor.getByText('1 of 1 done')).toBeVisible();
    await expect
      .poll(() => admin.get(`/projects/${project.id}/changes`))
      .toMatchObject({ comments: [{ resolved: true }] });
  });

  await test.step('the link keeps v1 until "Update to latest"', async () => {
    await expect(client.getByText('Logo is late')).toBeVisible();
    await expect(client.getByText(/· v2$/)).toBeHidden();
    await editor.goto(`/app/shares/${share.id}`);
    await getButton(editor, 'Edit').tap();
    await getButton(editor, /^Update to latest/).tap();
    await getButton(editor, 'Save').tap();
    await getButton(client, "You're viewing v1. Open v2").tap();
    await expect(client.getByText(/· v2$/)).toBeVisible();
    await expect(client.getByText('Logo is late')).toBeVisible();
  });

  await test.step('the client approves v2', async () => {
    await getButton(client, 'Approve').tap();
    await expect
      .poll(getAsset)
      .toMatchObject({ versionNumber: 2, status: 'approved' });
  });
});
