import { DESKTOP } from '../../support/chromium';
import { createNumberedClip } from '../../support/numberedClips';
import { getPointIn } from '../../support/touch';
import { getHeading } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { seedLongClip, seedStill } from '../support/sharedMedia';
import {
  controlPlayer,
  createCommentLink,
  getPlayerPath,
  uploadAsset,
} from './playerPage';

test('speed and resolution', async ({ studio, openApp }) => {
  const clip = await uploadAsset(
    studio,
    await createNumberedClip({ size: '720x404' }),
  );
  const path = await createCommentLink(studio, clip, {
    timecodeMs: 1240,
    frame: 31,
  });
  const player = await controlPlayer(await openApp(studio.reviewer, path));
  const { page, getButton, video } = player;

  await test.step('Auto shows its choice, and steps up under zoom', async () => {
    await expect(getButton('Resolution, Auto, 360p')).toBeVisible();
    await player.doubleTapStage(0.5);
    await player.waitForSource(/720p/);
    await expect(getButton('Resolution, Auto, 720p')).toBeVisible();
  });

  await test.step('switching keeps frame, speed, zoom and pause', async () => {
    await player.chooseOption(/^Speed/, '1.5×');
    await player.chooseResolution('360p');
    await player.waitForSource(/360p/);
    await expect(video).toHaveJSProperty('paused', true);
    await expect(player.zoomReadout).toHaveText('250%');
    await player.zoomReadout.tap();
    await player.waitForScale(1);
    await player.expectFrame(31);
    await getButton('Play').tap();
    await expect(video).toHaveJSProperty('playbackRate', 1.5);
  });

  await test.step('a narrow transport shows Mute while it is on', async () => {
    await player.toggleDisplaySwitch('Mute');
    await expect(video).toHaveJSProperty('muted', true);
    await page.getByRole('switch', { name: 'Mute' }).tap();
    await expect(video).toHaveJSProperty('muted', false);
  });

  await test.step('the end offers Replay, and Loop passes it', async () => {
    await expect(getButton('Replay')).toBeVisible();
    await expect(page.getByTestId('buffered-range')).toBeInViewport({
      ratio: 0.99,
    });
    await player.toggleDisplaySwitch('Loop');
    const loopPoint = video.evaluate(
      element =>
        new Promise(resolve => element.addEventListener('ended', resolve)),
    );
    await getButton('Replay').tap();
    await loopPoint;
    await expect(video).toHaveJSProperty('paused', false);
  });
});

test('markers, frame repeat and resuming', async ({ studio, openApp }) => {
  const clip = await seedLongClip(studio);
  for (const timecodeMs of [60_000, 200_000, 204_000]) {
    await createCommentLink(studio, clip, { timecodeMs });
  }
  const player = await controlPlayer(
    await openApp(studio.admin, getPlayerPath(clip)),
  );
  const { page, touch, clock, getButton, video } = player;

  await test.step('close markers cluster, and taps visit each', async () => {
    await getButton('2 comments from 03:20').tap();
    await player.expectFrame(1000);
    await getButton('2 comments from 03:20').tap();
    await player.expectFrame(1020);
    await getButton('Comment by Jo Ortiz at 01:00').tap();
    await expect(clock).toHaveText(/^01:00/);
  });

  await test.step('the clock switches to timecode, then to frame numbers', async () => {
    await clock.tap();
    await expect(clock).toHaveText(/^00:01:00:00/);
    await clock.tap();
    await expect(clock).toHaveText(/^F 300/);
  });

  await test.step('holding a step button repeats it', async () => {
    await touch.touchDown(await getPointIn(getButton('Next frame')));
    await expect.poll(player.readClockFrame).toBeGreaterThan(303);
    await touch.touchUp();
    await player.expectClockFrameOnScreen();
  });

  await test.step('a tap on the picture plays, and leaving the app pauses', async () => {
    await player.stage.tap();
    await expect(video).toHaveJSProperty('paused', false);
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', {
        value: 'hidden',
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
      delete document.visibilityState;
    });
    await expect(video).toHaveJSProperty('paused', true);
  });

  await test.step('opening another screen pauses', async () => {
    await getButton('Play').tap();
    await expect(video).toHaveJSProperty('paused', false);
    await getButton('Share').tap();
    await expect(video).toHaveJSProperty('paused', true);
    await expect(page).toHaveURL(/\/share/);
    await page.goBack();
    await expect(getButton('Create link')).toBeHidden();
  });

  await test.step('a long clip resumes where it was left', async () => {
    await player.expectClockFrameOnScreen();
    const leftFrame = await player.readClockFrame();
    await getButton('Back').tap();
    await expect(video).toHaveCount(0);
    await page.goto(getPlayerPath(clip));
    await player.expectFrame(leftFrame);
  });
});

test('keyboard and mouse', async ({ studio, openApp }) => {
  const clip = await seedLongClip(studio, 'A.mp4');
  await seedStill(studio, 'B.jpg');
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(clip), DESKTOP),
  );
  const { page, video, clock } = player;
  const { keyboard, mouse } = page;
  const composer = page.getByRole('textbox', { name: 'Comment' });
  await player.showFrameNumbers();

  await test.step('arrows step one frame, or ten with Shift', async () => {
    await keyboard.press('Shift+ArrowRight');
    await keyboard.press('ArrowLeft');
    await player.expectFrame(9);
  });

  await test.step('space plays, L speeds up, K stops and J rewinds', async () => {
    await keyboard.press('Space');
    await expect(video).toHaveJSProperty('paused', false);
    await keyboard.press('l');
    await expect(video).toHaveJSProperty('playbackRate', 1.5);
    await keyboard.press('k');
    await expect(video).toHaveJSProperty('paused', true);
    await keyboard.type('jjj');
    await expect(clock).toHaveText(/^F 0\//);
  });

  await test.step('C starts a comment, also in full screen', async () => {
    await keyboard.press('f');
    await expect(composer).toBeHidden();
    await keyboard.press('c');
    await expect(composer).toBeFocused();
  });

  await test.step('Shift+Enter starts a new line', async () => {
    await keyboard.type('Soft');
    await keyboard.press('Shift+Enter');
    await keyboard.type('focus');
    await expect(composer).toHaveValue('Soft\nfocus');
  });

  await test.step('Enter sends, but not during composition', async () => {
    await composer.dispatchEvent('keydown', {
      key: 'Enter',
      isComposing: true,
    });
    await keyboard.type(' here\n');
    await expect(page.getByRole('article')).toContainText('Soft focus here');
    await expect(composer).toHaveValue('');
  });

  await test.step('Shift+Down and the slider set the volume', async () => {
    await keyboard.press('Shift+ArrowDown');
    await expect(video).toHaveJSProperty('volume', 0.95);
    await page.getByRole('slider', { name: 'Volume' }).click();
    await expect(video).toHaveJSProperty('volume', 0.5);
  });

  await test.step('M mutes and digits rate, but not while typing', async () => {
    await keyboard.type('m3');
    await composer.pressSequentially('m 5');
    await expect(composer).toHaveValue('m 5');
    await expect(video).toHaveJSProperty('muted', true);
    await expect(player.getButton('Rating: 3 stars')).toBeVisible();
  });

  await test.step('the wheel zooms up to 400%', async () => {
    await player.stage.hover();
    await mouse.wheel(0, -2000);
    await expect(player.zoomReadout).toHaveText('400%');
  });

  await test.step('the filmstrip opens another asset', async () => {
    await player.getButton('Exit full screen').click();
    await page.getByRole('radio', { name: 'B.jpg' }).click();
    await expect(getHeading(page, 'B.jpg')).toBeVisible();
  });
});
