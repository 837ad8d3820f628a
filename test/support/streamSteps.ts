import { ApiActor } from '../../dev/apiActor';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import type { AssetWithUrls } from '../../domain/schemas/assets';
import { createShare, openVisit } from './shareSteps';
import type { Studio } from './studio';

export function findStream({ renditions }: AssetWithUrls) {
  return renditions.find(({ label }) => label === 'stream');
}

/** Shares the asset with downloads off, and returns it as a guest sees it once it is inspected. */
export async function waitAsGuest(studio: Studio, assetId: string) {
  const share = await createShare(studio, [{ id: assetId }]);
  const guest = await openVisit(new ApiActor(studio.server.url), share);
  const asset = await waitForProcessing(
    guest,
    assetId,
    ({ progress }) => progress !== null,
  );
  return { share, guest, asset, streamUrl: findStream(asset)?.url ?? '' };
}

export async function uploadForGuest(
  studio: Studio,
  source: string | Uint8Array,
) {
  const { member, project } = studio;
  return waitAsGuest(
    studio,
    await uploadFile(member, project.rootFolderId, source),
  );
}

export function requestStreamFile(
  streamUrl: string,
  fileName: string,
  options?: RequestInit,
) {
  return fetch(new URL(fileName, streamUrl), options);
}

export async function readStreamFile(streamUrl: string, fileName: string) {
  const response = await requestStreamFile(streamUrl, fileName);
  if (!response.ok) {
    throw new Error(`${fileName} has status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** The segments that a track's playlist lists, each with its start on the playlist's timeline. */
export async function listSegments(streamUrl: string, trackName: string) {
  const playlist = await readStreamFile(streamUrl, `${trackName}.m3u8`);
  let endMs = 0;
  return [...String(playlist).matchAll(/#EXTINF:(.+),\n(.+)/g)].map(
    ([, seconds, fileName = '']) => {
      const startMs = endMs;
      endMs += 1000 * Number(seconds);
      return { fileName, startMs, endMs };
    },
  );
}
