import type { Page } from '@playwright/test';
import type { AssetWithUrls } from '../../domain/schemas/assets';

function decodeImage(page: Page, imageUrl: string) {
  return page.evaluate(async url => {
    const image = new Image();
    image.src = url;
    await image.decode();
    return {
      width: image.naturalWidth,
      height: image.naturalHeight,
      hasAudio: false,
    };
  }, imageUrl);
}

/** Plays the last half second, which also proves that the file loads and seeks. */
export function playToEnd(page: Page, mediaUrl: string) {
  return page.evaluate(async url => {
    const player = document.createElement('video');
    player.muted = true;
    const hls = url.endsWith('.m3u8') && new (window as any).Hls();
    if (hls) {
      hls.loadSource(url);
      hls.attachMedia(player);
    } else {
      player.src = url;
    }
    await new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error('playback timed out')), 60_000);
      player.addEventListener('error', () =>
        reject(new Error(player.error?.message)),
      );
      player.addEventListener('ended', resolve);
      player.addEventListener('loadeddata', () => {
        player.currentTime = Math.max(0, player.duration - 0.5);
        player.play().catch(reject);
      });
    });
    const result = {
      width: player.videoWidth || null,
      height: player.videoHeight || null,
      hasAudio: (player as any).webkitAudioDecodedByteCount > 0,
    };
    if (hls) {
      hls.destroy();
    }
    player.removeAttribute('src');
    player.load();
    return result;
  }, mediaUrl);
}

/** Opens each rendition in Chromium, and compares what it shows with the record. */
export async function listBrowserProblems(page: Page, asset: AssetWithUrls) {
  const openRendition =
    asset.kind === 'image' || asset.pageCount ? decodeImage : playToEnd;
  const problems: string[] = [];
  for (const { label, url, width, height } of asset.renditions) {
    const expected = JSON.stringify({
      width,
      height,
      hasAudio: asset.hasAudio,
    });
    const actual = await openRendition(page, url).then(JSON.stringify, String);
    if (actual !== expected) {
      problems.push(`${label} in Chromium is ${actual}, expected ${expected}`);
    }
  }
  return problems;
}
