import { getClipPath } from '../../dev/demo/media/clips';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import { controlPlayer } from '../e2e/player/playerPage';
import {
  getButton,
  getRadio,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { postComment } from '../support/comments';
import { holdEncodes } from '../support/heldEncodes';
import { generateMedia } from '../support/mediaFixtures';
import { createShare, openNamedVisit } from '../support/shareSteps';
import { captureScreen } from './support/captureScreen';

async function uploadStream({ admin, project }, filters: string) {
  const path = await generateMedia('Spot.mp4', [
    ...['-i', getClipPath('alpine-spot-v1')],
    ...`-t 3 -vf ${filters} -preset veryfast -movflags +faststart`.split(' '),
  ]);
  return waitForProcessing(
    admin,
    await uploadFile(admin, project.rootFolderId, path),
    ({ renditions }) => renditions.some(({ label }) => label === 'stream'),
  );
}

test('two stacked streams, one letterboxed, under a frame guide', async ({
  openApp,
  server,
  studio,
}) => {
  const releaseEncodes = await holdEncodes(server);
  const first = await uploadStream(studio, 'scale=320:180');
  const second = await uploadStream(studio, 'scale=320:180,pad=320:240:0:30');
  const share = await createShare(studio, [first, second]);
  const guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  await postComment(guest, first, {
    text: 'More sky.',
    timecodeMs: 0,
    anchor: { x: 0.3, y: 0.1 },
  });
  await studio.admin.post(`/projects/${studio.project.id}/stacks`, {
    assetIds: [first.id, second.id],
  });

  const page = await openApp(null, `/s/${share.token}?assetId=${second.id}`);
  const player = await controlPlayer(page);
  await player.openDisplaySheet();
  await getRadio(page, '1:1').tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'More').tap();
  await getButton(page, 'Compare with v1').tap();
  await waitForSheetToClose(page);
  await expect(page.locator('video[src^="blob:"]')).toHaveCount(2);
  await getButton(page, 'Play').tap();
  await getButton(page, 'Replay').waitFor();
  await expect
    .poll(() =>
      player.page
        .locator('video')
        .evaluateAll(videos =>
          videos.map(video => Math.floor(video.currentTime * 24)),
        ),
    )
    .toEqual([71, 71]);
  await captureScreen(page, 'compare-streams');

  await releaseEncodes();
  await page
    .getByText('No change found', { exact: true })
    .waitFor({ timeout: 90_000 });
  await getRadio(page, 'Wipe').tap();
  await captureScreen(page, 'compare-letterboxed');
});
