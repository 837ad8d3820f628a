import { generateMedia } from '../../support/mediaFixtures';
import { createNumberedClip } from '../../support/numberedClips';
import { createShare } from '../../support/shareSteps';
import { openShare } from '../shares/sharePage';
import { expect, test } from '../support/fixtures';
import { controlPlayer, uploadAsset } from './playerPage';

/** Runs in the page. The loudest frequency that the element plays, to the nearest 500 Hz. */
function readTone(video: HTMLVideoElement) {
  if (!globalThis.analyser) {
    const audio = new AudioContext({ sampleRate: 32_000 });
    globalThis.analyser = new AnalyserNode(audio, { fftSize: 64 });
    audio.createMediaElementSource(video).connect(globalThis.analyser);
  }
  const levels = new Float32Array(32);
  globalThis.analyser.getFloatFrequencyData(levels);
  return 500 * levels.indexOf(Math.max(...levels));
}

test('a guest chooses another language and stays on the frame', async ({
  studio,
  openApp,
}) => {
  const picture = await createNumberedClip({ frameCount: 200 });
  const path = await generateMedia('Dubbed.mov', [
    ...['-i', picture],
    ...`-f lavfi -i sine=500:d=10 -f lavfi -i sine=2000:d=9 -map 0 -map 1 -map 2 -c:v copy -c:a pcm_s16le
        -metadata:s:a:0 language=eng -metadata:s:a:1 language=ger`.split(/\s+/),
  ]);
  const share = await createShare(studio, [await uploadAsset(studio, path)]);
  const { page, getButton } = await openShare(openApp, share);
  await getButton(/^Open /).tap();
  const player = await controlPlayer(page);
  await player.showFrameNumbers();
  await player.tapSlider(0.45);
  await player.expectClockFrameOnScreen();
  const frame = await player.readClockFrame();

  await player.chooseOption(/^Sound, English/, 'German');
  await player.waitForSource(/^blob:/);
  await player.expectFrame(frame);
  await expect(player.getButton(/^Sound, German/)).toBeVisible();

  // The sound must not end before the analyser has started.
  const setLoop = isLooping =>
    player.video.evaluate((video, loop) => {
      video.loop = loop;
    }, isLooping);
  await setLoop(true);
  await player.getButton('Play').tap();
  await expect.poll(() => player.video.evaluate(readTone)).toBe(2000);
  await setLoop(false);

  // Both its picture and its sound end before the file does.
  await player.tapSlider(0.95);
  await expect(player.getButton('Replay')).toBeVisible();
});
