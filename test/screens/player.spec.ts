import { randomUUID } from 'node:crypto';
import { getClipPath } from '../../dev/demo/media/clips';
import { renderSound } from '../../dev/demo/media/renderSound';
import { renderStill } from '../../dev/demo/media/renderStill';
import { PREVIEW_ERRORS } from '../../server/src/media/previewErrors';
import {
  controlPlayer,
  getPlayerPath,
  uploadAsset,
} from '../e2e/player/playerPage';
import { test } from '../e2e/support/fixtures';
import { LANDSCAPE_PHONES, setScreenSize } from '../support/layout/screenSizes';
import { seedAsset } from '../support/studio';
import { deleteAsset } from '../support/teamSteps';
import { captureLoadStates } from './support/captureLoadStates';
import {
  captureScreen,
  captureSheet,
  captureTransientState,
} from './support/captureScreen';

const UNCOVERED_HEIGHT_FRACTION = 0.55;
// On the smallest phone in landscape, a keyboard takes some of the comment list's height.
const SHORTENED_LIST = { allowedFaults: /scrolls in only \d+×[6-8]\d$/ };

test('video', async ({ studio, openApp }) => {
  const { admin, member, reviewer } = studio;
  const clip = await uploadAsset(
    studio,
    getClipPath('golden-hour'),
    'Golden hour.mp4',
  );
  for (const seed of [0, 1, 2, 3, 4, 5, 6]) {
    await uploadAsset(
      studio,
      await renderStill(seed, { width: 640, height: 360 }),
      `Still ${seed}.jpg`,
    );
  }
  const updatedAt = new Date().toISOString();
  await member.patch(`/assets/${clip.id}`, {
    status: 'needs_review',
    rating: 4,
    updatedAt,
  });
  for (const [author, timecodeMs, text] of [
    [admin, 500, 'Open two beats later, on the light.'],
    [member, 1800, 'Flare pulls the eye off the ridge. Can we soften it?'],
    [reviewer, 4000, 'Logo should hold a second longer.'],
    [admin, 4100, 'Agreed, adding 24 frames.'],
  ]) {
    await author.post(`/assets/${clip.id}/comments`, {
      id: randomUUID(),
      text,
      timecodeMs,
    });
  }

  const player = await controlPlayer(await openApp(admin, getPlayerPath(clip)));
  const { page, touch, getButton } = player;
  await getButton(/^Comment by Mika/).tap();
  await captureScreen(page, 'player-video');

  await setScreenSize(page, 'narrow');
  await getButton('Enlarge panel').tap();
  await captureScreen(page, 'player-enlarged-panel');
  await getButton('Shrink panel').tap();
  await captureSheet(page, 'Speed and resolution', 'player-settings');
  await setScreenSize(page, 'phone');

  await player.doubleTapStage(0.5);
  await captureScreen(page, 'player-zoomed-video');
  await player.zoomReadout.tap();

  await page.getByRole('tab', { name: 'Fields' }).tap();
  await captureTransientState(
    page,
    'player-scrubbing',
    async () =>
      touch.touchDown(await player.getGesturePoint(player.slider, 0.65)),
    () => touch.touchUp(),
  );

  await reviewer.patch(`/assets/${clip.id}`, { status: 'rejected', updatedAt });
  await getButton(/^Decisions/).waitFor();
  await getButton('Approve').tap();
  await page.getByRole('tab', { name: 'Info' }).tap();
  await player.clock.tap();
  await captureScreen(page, 'player-info');

  for (const [buttonName, screenName] of [
    [/^Resolution/, 'resolution'],
    [/^Speed/, 'speed'],
    [/^Decisions/, 'decisions'],
    [/^Status/, 'status'],
    [/^Rating/, 'rating'],
    ['More', 'menu'],
  ]) {
    await captureSheet(page, buttonName, `player-${screenName}`);
  }

  await player.toggleDisplaySwitch('Mute');
  await captureScreen(page, 'player-muted');

  await setScreenSize(page, 'landscape');
  await getButton('Show panel').tap();
  await captureScreen(page, 'player-side-panel', { sizes: LANDSCAPE_PHONES });

  await captureTransientState(
    page,
    'player-keyboard',
    async () => {
      await page.getByRole('textbox').tap();
      const { width, height } = page.viewportSize();
      return page.setViewportSize({
        width,
        height: Math.round(height * UNCOVERED_HEIGHT_FRACTION),
      });
    },
    undefined,
    SHORTENED_LIST,
  );

  await setScreenSize(page, 'phone');
  await page.route('**/*.mp4', route => route.abort());
  await page.reload();
  await page.getByText("This can't be played").waitFor();
  await captureScreen(page, 'player-unplayable');

  await page.context().setOffline(true);
  await page.getByText('Not available offline').waitFor();
  await captureScreen(page, 'player-offline');
});

test('image and sound', async ({ studio, openApp }) => {
  const still = await uploadAsset(
    studio,
    await renderStill(2),
    'Forest edge.jpg',
  );
  const sound = await uploadAsset(studio, renderSound(1, 20), 'Theme.wav');
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(still)),
  );
  const { page } = player;
  await captureScreen(page, 'player-image');

  await player.getButton('Hide panel').tap();
  await player.getSettledPictureBox();
  await player.pinchStage(20, 360);
  await captureScreen(page, 'player-zoomed');

  const screenImage = still.renditions.find(({ label }) => label === 'screen');
  await page.route(`**/${screenImage.key}`, route => route.abort());
  await page.reload();
  await page.getByText("This image didn't load").waitFor();
  await captureScreen(page, 'player-image-error');

  await page.context().setOffline(true);
  await page.getByText('Offline: showing a small preview').waitFor();
  await captureScreen(page, 'player-image-offline');
  await page.context().setOffline(false);

  await deleteAsset(studio, still.id);
  await page.getByText('This asset is no longer here').waitFor();
  await captureScreen(page, 'player-deleted');

  await page.goto(getPlayerPath(sound));
  await player.tapSlider(0.4);
  await captureScreen(page, 'player-sound');
  await player.toggleDisplaySwitch('Next after rating or deciding');
  await captureScreen(page, 'player-auto-advance');
});

test('no preview', async ({ studio, openApp }) => {
  const page = await openApp(studio.admin);
  for (const [screenName, name, media] of [
    ['processing', 'Interview.mov', { processing: true }],
    [
      'failed',
      'Broken export.mov',
      { previewError: PREVIEW_ERRORS.incomplete },
    ],
    [
      'file',
      'Call sheet.pdf',
      { kind: 'file', mime: 'application/pdf', durationMs: null },
    ],
  ]) {
    await page.goto(getPlayerPath(await seedAsset(studio, { name, media })));
    await page.getByTestId('stage').waitFor();
    await captureScreen(page, `player-${screenName}`);
  }
  await page.goto(
    getPlayerPath({ projectId: studio.project.id, id: randomUUID() }),
  );
  await page.getByText('This asset is no longer here').waitFor();
  await captureScreen(page, 'player-missing');
});

test('a portrait still with a long name, as a reviewer', async ({
  studio,
  openApp,
}) => {
  const still = await uploadAsset(
    studio,
    await renderStill(3, { width: 900, height: 1600 }),
    'ALP_0412_social_story_9x16_graded_with_legal_line_FINAL.jpg',
  );
  const { page, getButton } = await controlPlayer(
    await openApp(studio.reviewer, getPlayerPath(still)),
  );
  await captureScreen(page, 'player-portrait');
  await captureTransientState(
    page,
    'player-full-screen',
    () => getButton('Full screen').tap(),
    async () => {
      await getButton('Exit full screen').tap();
      await page.waitForFunction(() => !document.fullscreenElement);
    },
  );
});

test('loading and error states', async ({ studio, openApp }) => {
  await captureLoadStates(
    openApp,
    studio.admin,
    getPlayerPath(await seedAsset(studio)),
    /\/changes/,
    'player',
  );
});
