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
import { closeSheet } from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { PHONE, TABLET } from '../support/chromium';
import { seedAsset } from '../support/studio';
import { deleteAsset } from '../support/teamSteps';
import { getPointIn } from '../support/touch';
import { captureLoadStates } from './captureLoadStates';
import { captureScreen } from './captureScreen';

const PHONE_ONLY = { phone: PHONE.viewport };
const LANDSCAPE = { width: 844, height: 390 };
const ALL_SIZES = {
  narrow: { width: 320, height: 568 },
  small: { width: 360, height: 640 },
  phone: PHONE.viewport,
  landscape: LANDSCAPE,
  tablet: TABLET.viewport,
  'upright-tablet': { width: 820, height: 1180 },
};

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
  await captureScreen(page, 'player-video', ALL_SIZES);

  await page.getByRole('tab', { name: 'Fields' }).tap();
  await touch.touchDown(await getPointIn(player.slider, 0.65));
  await captureScreen(page, 'player-scrubbing', PHONE_ONLY);
  await touch.touchUp();

  await reviewer.patch(`/assets/${clip.id}`, { status: 'rejected', updatedAt });
  await getButton(/^Decisions/).waitFor();
  await getButton('Approve').tap();
  await page.getByRole('tab', { name: 'Info' }).tap();
  await player.clock.tap();
  await captureScreen(page, 'player-info', {
    ...PHONE_ONLY,
    small: ALL_SIZES.small,
  });

  for (const [buttonName, screenName] of [
    [/^Resolution/, 'resolution'],
    [/^Speed/, 'speed'],
    [/^Decisions/, 'decisions'],
    [/^Status/, 'status'],
    [/^Rating/, 'rating'],
    ['More', 'menu'],
  ]) {
    await getButton(buttonName).tap();
    await captureScreen(page, `player-${screenName}`);
    await closeSheet(page);
  }

  await player.toggleMenuSwitch('Mute');
  await captureScreen(page, 'player-muted', {
    ...PHONE_ONLY,
    small: ALL_SIZES.small,
  });

  await page.getByRole('textbox').tap();
  await captureScreen(page, 'player-keyboard', {
    phone: { width: 390, height: 470 },
  });

  await page.setViewportSize(LANDSCAPE);
  await getButton('Show panel').tap();
  await captureScreen(page, 'player-side-panel', { landscape: LANDSCAPE });

  await page.setViewportSize(PHONE.viewport);
  await page.route('**/*.mp4', route => route.abort());
  await page.reload();
  await page.getByText("This can't be played").waitFor();
  await captureScreen(page, 'player-unplayable', PHONE_ONLY);

  await page.context().setOffline(true);
  await page.getByText('Not available offline').waitFor();
  await captureScreen(page, 'player-offline', PHONE_ONLY);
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
  await captureScreen(page, 'player-zoomed', PHONE_ONLY);

  const screenImage = still.renditions.find(({ label }) => label === 'screen');
  await page.route(`**/${screenImage.key}`, route => route.abort());
  await page.reload();
  await page.getByText("This image didn't load").waitFor();
  await captureScreen(page, 'player-image-error', PHONE_ONLY);

  await deleteAsset(studio, still.id);
  await page.getByText('This asset is no longer here').waitFor();
  await captureScreen(page, 'player-deleted');

  await page.goto(getPlayerPath(sound));
  await player.tapSlider(0.4);
  await captureScreen(page, 'player-sound');
  await player.toggleMenuSwitch('Next after rating or deciding');
  await captureScreen(page, 'player-auto-advance', ALL_SIZES);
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
    await captureScreen(page, `player-${screenName}`, PHONE_ONLY);
  }
  await page.goto(
    getPlayerPath({ projectId: studio.project.id, id: randomUUID() }),
  );
  await page.getByText('This asset is no longer here').waitFor();
  await captureScreen(page, 'player-missing', PHONE_ONLY);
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
  await captureScreen(page, 'player-portrait', ALL_SIZES);
  await getButton('Full screen').tap();
  await captureScreen(page, 'player-full-screen', PHONE_ONLY);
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
