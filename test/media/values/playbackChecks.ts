import type { Page } from '@playwright/test';
import { decodeRaw, measurePreviews, type CheckContext } from './measurement';
import { comparePatches, PATCH_CENTERS } from './pictureChecks';

const MAX_SYNC_ERROR_MS = 150;

function readShownPatches(page: Page, mediaUrl: string) {
  return page.evaluate(
    async ({ url, centers }) => {
      const video = document.createElement('video');
      video.src = url;
      await new Promise((resolve, reject) => {
        setTimeout(() => reject(new Error('No frame was shown')), 60_000);
        video.addEventListener('error', () =>
          reject(new Error(video.error?.message)),
        );
        video.requestVideoFrameCallback(resolve);
      });
      const { videoWidth: width, videoHeight: height } = video;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(video, 0, 0);
      return centers.map(x => [
        ...canvas.getImageData(x * width, height / 2, 1, 1).data.slice(0, 3),
      ]);
    },
    { url: mediaUrl, centers: PATCH_CENTERS },
  );
}

export function checkShownColor(
  { page, asset }: CheckContext,
  { slack }: { slack: number },
) {
  return measurePreviews(asset.renditions, async ({ url }) =>
    comparePatches(await readShownPatches(page, url), slack),
  );
}

/** Plays from the start, and returns the playhead at the first loud sample. */
function measureBeepMs(page: Page, mediaUrl: string) {
  return page.evaluate(async url => {
    const video = document.createElement('video');
    video.src = url;
    const audio = new AudioContext();
    const analyser = new AnalyserNode(audio, { fftSize: 32_768 });
    audio
      .createMediaElementSource(video)
      .connect(analyser)
      .connect(audio.destination);
    const samples = new Float32Array(analyser.fftSize);
    try {
      await video.play();
      while (!video.ended && !video.error && audio.currentTime < 60) {
        analyser.getFloatTimeDomainData(samples);
        const onset = samples.findIndex(sample => Math.abs(sample) > 0.02);
        if (onset !== -1) {
          // Subtracting the onset's age makes the result independent of the polling delay.
          const ageSeconds = (samples.length - onset) / audio.sampleRate;
          return 1000 * (video.currentTime - ageSeconds);
        }
        await new Promise(resolve => setTimeout(resolve, 20));
      }
      return NaN;
    } finally {
      video.pause();
      await audio.close();
    }
  }, mediaUrl);
}

async function measureFlashMs(url: string) {
  const levels = await decodeRaw(
    url,
    '-vf scale=1:1,format=gray,fps=1000:start_time=0 -f rawvideo',
  );
  const flashMs = levels.findIndex(level => level > 127);
  return flashMs === -1 ? NaN : flashMs;
}

/** The clip is black and silent until a simultaneous flash and beep. */
export function checkSync({ page, asset }: CheckContext) {
  return measurePreviews(asset.renditions, async ({ url }) => {
    const errorMs =
      (await measureBeepMs(page, url)) - (await measureFlashMs(url));
    return {
      passed: Math.abs(errorMs) <= MAX_SYNC_ERROR_MS,
      text: `beep minus flash ${Math.round(errorMs)} ms, expected 0 ± ${MAX_SYNC_ERROR_MS}`,
    };
  });
}
