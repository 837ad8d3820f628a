import { compact } from 'es-toolkit';
import { findBaseRendition } from '../../../../domain/baseRendition';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import type { ProjectState } from '../../../sync/state';
import type { MediaByKey } from './keptAsset';
import { listRequiredMedia, type RequiredMedia } from './requiredMedia';

/** The earlier versions that have comments. Until the project has loaded, one that is stored is assumed to. */
export function listNotedVersions(
  asset: Asset,
  { comments, isComplete }: ProjectState,
  media: MediaByKey,
): Version[] {
  return asset.olderVersions.filter(
    version =>
      comments
        .listByParent(asset.id)
        .some(({ versionId }) => versionId === version.versionId) ||
      (!isComplete && media.has(findBaseRendition(version)?.key ?? '')),
  );
}

/** What the Player reads of earlier versions: the picture and time of a cut, and a note's "before". */
export function listEarlierMedia(
  asset: Asset,
  notedVersions: Version[],
): RequiredMedia[] {
  return [
    ...asset.olderVersions
      .flatMap(({ scrubSheet, frameTiming }) =>
        compact([scrubSheet?.key, frameTiming?.frameTimesKey]),
      )
      .map(key => ({ key, sizeBytes: null })),
    ...notedVersions.flatMap(version =>
      listRequiredMedia({
        ...version,
        renditions: compact([findBaseRendition(version)]),
        programmes: [],
      }),
    ),
  ];
}
