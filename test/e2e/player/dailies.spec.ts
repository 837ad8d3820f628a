import { buildTakes } from '../../support/seedFolder';
import {
  closeSheet,
  getButton,
  getCheckbox,
  getHeading,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { seedLongClip } from '../support/sharedMedia';
import { recordToasts } from '../support/transientTexts';
import { controlPlayer, getPlayerPath } from './playerPage';

/** Runs in the page. The blocker is too short-lived for a locator. */
function recordTapBlockerWidth() {
  new MutationObserver(() => {
    const blocker = document.querySelector('[data-testid="tap-blocker"]');
    if (blocker) {
      document.body.dataset.blockerWidth = String(blocker.clientWidth);
    }
  }).observe(document.body, { subtree: true, childList: true });
}

/** Runs in the page. As Safari does, it allows playback only of an element that a user gesture has loaded or played. */
function requireGestureForEachElement() {
  const { prototype } = HTMLMediaElement;
  const { load, play } = prototype;
  const recordGesture = video => {
    video.hasGesture ||= window.event instanceof UIEvent;
  };
  prototype.load = function () {
    recordGesture(this);
    load.call(this);
  };
  prototype.play = function () {
    recordGesture(this);
    return this.hasGesture && !globalThis.refusesPlayback
      ? play.call(this)
      : Promise.reject(new DOMException('No user gesture', 'NotAllowedError'));
  };
}

test('dailies play one after another', async ({ studio, openApp }) => {
  const takes = [];
  for (const { name } of buildTakes(3)) {
    takes.push(await seedLongClip(studio, name));
  }
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(takes[0])),
  );
  const { page, video } = player;
  const composer = page.getByRole('textbox', { name: 'Comment' });
  const expectPlaying = async (name: string) => {
    await expect(getHeading(page, name)).toBeVisible();
    await expect(video).toHaveJSProperty('paused', false);
    await player.waitForSource(/mp4/);
  };
  const playToEnd = () =>
    video.evaluate(element => {
      element.currentTime = element.duration - 1.5;
    });
  await page.evaluate(requireGestureForEachElement);
  await player.toggleDisplaySwitch('Play automatically');

  await test.step('a tag that was added becomes a chip', async () => {
    await getButton(page, 'Tags').tap();
    await page.getByPlaceholder('Find or add a tag').fill('hero');
    await getButton(page, 'Done').tap();
    await waitForSheetToClose(page);
    await expect(getCheckbox(page, 'hero')).toBeChecked();
  });

  await test.step('the next clip plays at the end of the last', async () => {
    await getButton(page, 'Play').tap();
    await expectPlaying('Take 1');
    await page.evaluate(recordTapBlockerWidth);
    await playToEnd();
    await expectPlaying('Take 2');
  });

  await test.step('no control took a tap while the clip changed', async () => {
    await expect(page.locator('body')).toHaveAttribute(
      'data-blocker-width',
      String(page.viewportSize()?.width),
    );
  });

  await test.step('one tap adds the recent tag', async () => {
    await expect(getCheckbox(page, 'hero')).not.toBeChecked();
    await getCheckbox(page, 'hero').tap();
    await expect(getCheckbox(page, 'hero')).toBeChecked();
  });

  await test.step('an open sheet keeps the asset', async () => {
    await getButton(page, 'More').tap();
    await expect(page.getByRole('dialog')).toBeVisible();
    await playToEnd();
    await expect(video).toHaveJSProperty('ended', true);
    await closeSheet(page);
    await expect(getButton(page, 'Replay')).toBeVisible();
    await expect(getHeading(page, 'Take 2')).toBeVisible();
  });

  await test.step('Enter on a touch keyboard starts a new line', async () => {
    await composer.tap();
    await page.keyboard.type('Soft\nfocus');
    await expect(composer).toHaveValue('Soft\nfocus');
  });

  await test.step('an unsent comment keeps the asset', async () => {
    await getButton(page, 'Replay').tap();
    await expectPlaying('Take 2');
    await expect(video).toHaveJSProperty('seeking', false);
    await playToEnd();
    await expect(getButton(page, 'Replay')).toBeVisible();
    await expect(getHeading(page, 'Take 2')).toBeVisible();
  });

  await test.step('a clip reached from a sheet plays once that closes', async () => {
    await getButton(page, 'More').tap();
    await getButton(page, 'Next asset').tap();
    await expect(getHeading(page, 'Take 3')).toHaveCount(2);
    await player.waitForSource(/mp4/);
    await expect(video).toHaveJSProperty('paused', true);
    await closeSheet(page);
    await expectPlaying('Take 3');
  });

  await test.step('a refusal to play asks for Play', async () => {
    await page.evaluate(() => (globalThis.refusesPlayback = true));
    await getButton(page, 'Pause').tap();
    const listToasts = await recordToasts(page);
    await getButton(page, 'Play').tap();
    await expect
      .poll(listToasts)
      .toContain('Your browser blocked playback. Press Play to start.');
    await expect(getButton(page, 'Pause')).toBeHidden();
  });
});
