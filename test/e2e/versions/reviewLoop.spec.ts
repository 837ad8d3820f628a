import { readFile } from 'node:fs/promises';
import { createFirstCut, createSecondCut } from '../../support/recutClips';
import { getBox } from '../../support/touch';
import {
  controlPlayer,
  getPlayerPath,
  uploadAsset,
} from '../player/playerPage';
import { getButton } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { sendComment } from '../support/reviewSteps';
import { chooseFiles } from '../support/transferSteps';

const FRAME_RATE = 24;
const CUT_FRAME_COUNT = 24;

test('acceptance: a guest goes through two rounds on one link', async ({
  openApp,
  studio,
}) => {
  const { admin, member, project } = studio;
  const first = await uploadAsset(studio, await createFirstCut(), 'Spot.mp4');
  const share = await admin.post('/shares', {
    projectId: project.id,
    assetIds: [first.id],
    title: 'Spot review',
  });
  const getAsset = () => admin.get(`/assets/${first.id}`);
  const client = await openApp(null, `/s/${share.token}`);
  await getButton(client, /^Open Spot/).tap();
  const clientPlayer = await controlPlayer(client);
  let notedFrame: number;

  await test.step('the client notes two frames of v1 and requests changes', async () => {
    await clientPlayer.showFrameNumbers();
    await getButton(client, 'Next frame').tap();
    await getButton(client, 'Next frame').tap();
    await expect.poll(clientPlayer.readClockFrame).toBe(2);
    await sendComment(client, 'The opening drags');
    await client.getByRole('textbox', { name: 'Your name' }).fill('Rae');
    await getButton(client, 'Continue').tap();
    await expect(client.getByText('Rae · Guest')).toBeVisible();
    const { x, y } = await clientPlayer.getGesturePoint(
      clientPlayer.slider,
      0.85,
    );
    await client.touchscreen.tap(x, y);
    await expect.poll(clientPlayer.readClockFrame).toBeGreaterThan(120);
    notedFrame = await clientPlayer.readClockFrame();
    await sendComment(client, 'Too cold');
    await getButton(client, 'Request changes').tap();
    await expect.poll(getAsset).toMatchObject({ status: 'rejected' });
  });

  const editor = await openApp(admin, getPlayerPath(first));

  await test.step('the editor exports the note as a marker', async () => {
    await getButton(editor, 'More').tap();
    await getButton(editor, 'Export notes').tap();
    await editor.getByLabel('Start timecode').fill('01:00:00:30');
    await getButton(editor, 'Export 2 notes').tap();
    await expect(editor.getByText(/doesn't exist in 24 fps/)).toBeVisible();

    await editor.getByLabel('Start timecode').fill('01:00:00:00');
    const download = editor.waitForEvent('download');
    await getButton(editor, 'Export 2 notes').tap();
    expect((await download).suggestedFilename()).toBe('Spot v1 notes.edl');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '01:00:00:02 01:00:00:03  \r\nThe opening drags |C:ResolveColorBlue |M:Rae (guest)',
    );
  });

  await test.step('the editor uploads v2, which asks for a review', async () => {
    await getButton(editor, 'More').tap();
    await getButton(editor, 'Upload new version').tap();
    await chooseFiles(editor, 'Choose from Files', await createSecondCut());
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

  await test.step('the editor answers and resolves a note from v2', async () => {
    await expect.poll(getAsset).toMatchObject({ processing: false });
    await editor.getByText('Rae · Guest · Picture changed').tap();
    await getButton(editor, 'Reply').tap();
    await sendComment(editor, 'Regraded');
    await getButton(editor, 'Open. Mark as done').last().tap();
    await expect(editor.getByText('1 of 2 done')).toBeVisible();
  });

  await test.step('the link keeps v1 until "Update to latest"', async () => {
    await expect(getButton(client, '1 reply')).toBeVisible();
    await expect(client.getByText(/· v2$/)).toBeHidden();
    await editor.goto(`/app/shares/${share.id}`);
    await getButton(editor, 'Edit').tap();
    await getButton(editor, /^Update to latest/).tap();
    await getButton(editor, 'Save').tap();
  });

  await test.step('v2 opens on the shot that the client was on', async () => {
    await getButton(client, "You're viewing v1. Open v2").tap();
    await expect
      .poll(clientPlayer.readClockFrame)
      .toBe(notedFrame - CUT_FRAME_COUNT);
  });

  await test.step('the client plays the changes', async () => {
    await client.getByRole('tab', { name: 'Changes 2' }).tap();
    await expect(client.getByText('2 s of 6 s changed')).toBeVisible();
    await getButton(client, 'Play changes').tap();
    await expect.poll(clientPlayer.readClockFrame).toBe(6 * FRAME_RATE - 1);
  });

  await test.step('an old note opens to its frame in both versions', async () => {
    await client.getByRole('tab', { name: 'Comments' }).tap();
    await expect(client.getByText('You · This part was cut out')).toBeVisible();
    await client.getByText('You · Picture changed').tap();
    const listShownFrames = async () => {
      const times = await client
        .locator('video')
        .evaluateAll(videos => videos.map(video => video.currentTime));
      return times.map(seconds => Math.floor(seconds * FRAME_RATE));
    };
    const newFrame = notedFrame - CUT_FRAME_COUNT;
    await expect
      .poll(listShownFrames)
      .toEqual([newFrame, notedFrame, newFrame]);
  });

  await test.step('the earlier frame starts at the edge of its card', async () => {
    const frames = getButton(client, /^v1 · /);
    const videoBox = await getBox(frames.locator('video').first());
    expect(videoBox.x).toBeCloseTo((await getBox(frames)).x, 0);
  });

  await test.step('the client reopens the note', async () => {
    await getButton(client, 'Done. Reopen').tap();
    await expect(client.getByText('0 of 2 done')).toBeVisible();
  });

  await test.step('the client approves v2', async () => {
    await getButton(client, 'Approve').tap();
    await expect
      .poll(getAsset)
      .toMatchObject({ versionNumber: 2, status: 'approved' });
  });
});
