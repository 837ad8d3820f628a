import type { Asset, Version } from '../../../domain/schemas/assets';
import { createRequiredContext } from '../../shared/createRequiredContext';

export type VersionSheetName = 'list' | 'unstack' | 'upload' | 'exportNotes';

/** What the Player shows. `asset` and `version` are undefined once the asset is deleted. */
export interface VersionTarget {
  asset: Asset | undefined;
  version: Version | undefined;
  isComparing: boolean;
  startComparison: (otherVersion: Version) => void;
  selectVersion: (versionId: string) => void;
}

export interface VersionSession extends VersionTarget {
  /** False for a reviewer, and for a share's visitor, who has no upload queue. */
  canUpload: boolean;
  openSheet: (sheet: VersionSheetName) => void;
}

export const [VersionSessionContext, useVersionSession] =
  createRequiredContext<VersionSession>('VersionSessionContext');
