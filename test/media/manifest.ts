import { isDeepStrictEqual } from 'node:util';
import type { Asset } from '../../domain/schemas/assets';

const DURATION_TOLERANCE_MS = 50;

export interface ManifestEntry {
  file: string;
  kind: string;
  /** Another acceptable kind. */
  kindAlso?: string;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  /** Null for a variable rate. */
  frameRate: string | null;
  startTimecode: string | null;
  hdr: boolean;
  hasAudio: boolean;
  /** Other acceptable answers, by property; `size` stands for `[width, height]`. */
  also?: Record<string, unknown[]>;
}

function isAcceptable(actual: unknown, expected: unknown) {
  return typeof actual === 'number' && typeof expected === 'number'
    ? Math.abs(actual - expected) <= DURATION_TOLERANCE_MS
    : isDeepStrictEqual(actual, expected);
}

/** Sound may have a timecode rate, and a document a page size, that the manifest leaves out. */
function isUnspecified(
  { kind, frameRate, width }: ManifestEntry,
  name: string,
) {
  return (
    (name === 'frameRate' && kind === 'audio' && frameRate === null) ||
    (name === 'size' && kind === 'file' && width === null)
  );
}

function listMissingPreviews(asset: Asset): string[] {
  const hasRendition = asset.renditions.some(
    ({ label }) => label !== 'original',
  );
  const { thumbKey, scrubSheet, waveformKey } = asset;
  const required = {
    video: { hasRendition, thumbKey, scrubSheet },
    image: { hasRendition, thumbKey },
    audio: { hasRendition, waveformKey },
    file: {},
  }[asset.kind];
  return Object.entries(required).flatMap(([name, value]) =>
    value ? [] : `${name} is ${value} (${asset.previewError})`,
  );
}

export function listMismatches(entry: ManifestEntry, asset: Asset): string[] {
  if (asset.kind === 'file' && entry.kindAlso === 'file') {
    return [];
  }
  const timing = asset.frameTiming;
  const answers = {
    kind: asset.kind,
    size: [asset.width, asset.height],
    durationMs: asset.durationMs,
    frameRate:
      timing && !timing.frameTimesKey
        ? `${timing.rateNumerator}/${timing.rateDenominator}`
        : null,
    startTimecode: timing?.startTimecode ?? null,
    hdr: asset.hdr,
    hasAudio: asset.hasAudio,
  };
  const expected: Record<string, unknown> = {
    ...entry,
    size: [entry.width, entry.height],
  };
  const alternatives: Record<string, unknown[]> = {
    ...entry.also,
    kind: [entry.kindAlso],
  };
  const mismatches = Object.entries(answers).flatMap(([name, actual]) =>
    isUnspecified(entry, name) ||
    [expected[name], ...(alternatives[name] ?? [])].some(value =>
      isAcceptable(actual, value),
    )
      ? []
      : `${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected[name])}`,
  );
  return [...mismatches, ...listMissingPreviews(asset)];
}
