import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { holdEncodes } from '../../support/heldEncodes';
import { createNumberedClip } from '../../support/numberedClips';
import { createShare } from '../../support/shareSteps';
import { findStream, readStreamFile } from '../../support/streamSteps';
import { openShare } from '../shares/sharePage';
import { expect, test } from '../support/fixtures';

test('a stream keeps playing while its rendition loads, which then takes over', async ({
  server,
  studio,
  openApp,
}) => {
  const { admin, project } = studio;
  const releaseEncodes = await holdEncodes(server);
  // Each frame is a segment of 10 s, so the stream outruns playback on a busy machine too.
  const path = await createNumberedClip({
    rate: '1/10',
    frameCount: 6,
    outputArguments: '-g 1',
  });
  const asset = await waitForProcessing(
    admin,
    await uploadFile(admin, project.rootFolderId, path),
    record => findStream(record) !== undefined,
  );
  await readStreamFile(findStream(asset).url, '360p-1.m4s');
  const { page, getButton } = await openShare(
    openApp,
    await createShare(studio, [asset]),
  );
  const stream = page.locator('video[src^="blob:"]');
  const rendition = page.locator('video[src$=".mp4"]');
  const readSeconds = video => video.evaluate(({ currentTime }) => currentTime);
  const setPlaybackRate = (video, rate) =>
    video.evaluate((element, playbackRate) => {
      element.playbackRate = playbackRate;
    }, rate);
  const heldRoutes = [];
  await page.route(/360p\.mp4$/, route => heldRoutes.push(route), { times: 1 });
  await getButton(/^Open /).tap();
  await getButton('Play').tap();
  await expect.poll(() => readSeconds(stream)).toBeGreaterThan(5.2);

  // The encode can take longer than the rest of the clip.
  await setPlaybackRate(stream, 0);
  await releaseEncodes();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await setPlaybackRate(stream, 1);
  const loadSeconds = await readSeconds(stream);
  await expect
    .poll(() => readSeconds(stream))
    .toBeGreaterThan(loadSeconds + 0.3);

  await heldRoutes[0].continue();
  await expect(stream).not.toBeAttached();
  await expect(rendition).toHaveJSProperty('paused', false);
  expect(await readSeconds(rendition)).toBeGreaterThan(loadSeconds);
});
