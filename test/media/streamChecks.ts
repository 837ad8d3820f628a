import { createRequire } from 'node:module';
import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@playwright/test';
import type { Asset, AssetWithUrls } from '../../domain/schemas/assets';
import {
  findStream,
  listSegments,
  readStreamFile,
  waitAsGuest,
} from '../support/streamSteps';
import type { Studio } from '../support/studio';
import { playToEnd } from './browserChecks';

async function assertStreamPlays(page: Page, asset: AssetWithUrls) {
  const url = findStream(asset)?.url;
  if (!url) {
    throw new Error('there is none');
  }
  // The server refuses a segment that has not exactly its frames.
  const trackName = asset.kind === 'video' ? '360p' : 'audio';
  for (const { fileName } of await listSegments(url, trackName)) {
    await readStreamFile(url, fileName);
  }
  const { width, hasAudio } = await playToEnd(page, url);
  if (hasAudio !== asset.hasAudio || !width !== !asset.width) {
    throw new Error(`Chromium has width ${width} and hasAudio ${hasAudio}`);
  }
}

/**
 * Plays the stream of each video and sound as a guest, while no rendition is encoded. Resolves to a
 * function that lists a finished asset's stream problems.
 */
export async function checkStreams(
  studio: Studio,
  page: Page,
  assetIds: string[],
) {
  await page.addScriptTag({
    path: createRequire(import.meta.url).resolve('hls.js'),
  });
  const resultsById = new Map();
  for (const assetId of assetIds) {
    const { asset } = await waitAsGuest(studio, assetId);
    if (asset.processing && ['video', 'audio'].includes(asset.kind)) {
      const error = await assertStreamPlays(page, asset).catch(String);
      resultsById.set(assetId, { error, frameTiming: asset.frameTiming });
    }
  }
  return ({ id, frameTiming }: Asset): string[] => {
    const result = resultsById.get(id);
    if (result?.error) {
      return [`the stream failed (${result.error})`];
    }
    return result && !isDeepStrictEqual(result.frameTiming, frameTiming)
      ? ["the renditions' frame timing differs from the stream's"]
      : [];
  };
}
