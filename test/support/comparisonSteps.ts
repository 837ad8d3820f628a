import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type { ApiActor } from '../../dev/apiActor';
import { uploadFile } from '../../dev/uploadFile';
import { createSoundTimeline } from '../../domain/frameMapping';
import type { Asset } from '../../domain/schemas/assets';
import type { Comparison } from '../../domain/schemas/comparisons';
import { EMPTY_PREVIEWS } from '../../domain/schemas/media';
import { seedAsset, type Studio } from './studio';

const POLL_INTERVAL_MS = 100;

type VersionRef = Pick<Asset, 'versionId'>;

export function getChangesPath(from: VersionRef, to: VersionRef): string {
  return `/versions/${to.versionId}/changes?from=${from.versionId}`;
}

/** Uploads a new asset, or a new version of `asset`, without waiting for its processing. */
export async function uploadVersion(
  { admin, project }: Studio,
  path: string,
  asset?: Asset,
): Promise<Asset> {
  const assetId = await uploadFile(admin, project.rootFolderId, path, {
    assetId: asset?.id,
  });
  return admin.get(`/assets/${assetId}`);
}

const BASE_LABELS = { video: '360p', audio: 'audio', image: 'screen' } as const;

interface RenditionFacts {
  kind: keyof typeof BASE_LABELS;
  width?: number;
  height?: number;
  durationMs?: number;
  /** Frames a second, for a video. */
  rate?: number;
  hasAudio?: boolean;
}

/** An asset whose only rendition, the one that comparisons read, is the file at `path`. */
export async function seedRendition(
  studio: Studio,
  path: string,
  { rate, hasAudio = false, ...facts }: RenditionFacts,
): Promise<Asset> {
  const { kind, width = null, height = null, durationMs = 0 } = facts;
  const id = randomUUID();
  const label = BASE_LABELS[kind];
  const key = `${id}/${label}`;
  await studio.server.services.storage.writeObject(key, createReadStream(path));
  const previews = {
    ...EMPTY_PREVIEWS,
    hasAudio,
    frameTiming: rate
      ? {
          ...createSoundTimeline(0),
          rateNumerator: rate,
          frameCount: Math.round((durationMs * rate) / 1000),
        }
      : null,
    renditions: [{ label, key, width, height, sizeBytes: 0, frameExact: true }],
  };
  return seedAsset(studio, { media: { ...facts, id, previews } });
}

export async function waitForComparison(
  actor: ApiActor,
  from: VersionRef,
  to: VersionRef,
): Promise<Comparison> {
  for (;;) {
    const comparison = await actor.get<Comparison>(getChangesPath(from, to));
    if (comparison.state !== 'pending') {
      return comparison;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
