import type { Asset } from '../../../domain/schemas/assets';
import { listVersions } from '../../../domain/versions';
import type { LocalFile } from '../../shared/device/files';
import {
  matchFilesToAssets,
  type VersionMatch,
} from '../versions/versionNames';

/**
 * The files of a dropped folder that have an asset's name, and certainly other contents.
 * One with the size of a stored version may be a duplicate, which the upload queue finds out.
 */
export function listChangedFiles(
  files: LocalFile[],
  assets: Asset[],
): VersionMatch[] {
  const storedSizes = new Set(
    assets.flatMap(listVersions).map(version => version.sizeBytes),
  );
  return matchFilesToAssets(
    files.filter(file => !storedSizes.has(file.sizeBytes)),
    assets,
  ).filter(match => match.isSameName);
}
