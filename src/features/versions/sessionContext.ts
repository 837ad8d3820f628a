import type { Asset, Version } from '../../../domain/schemas/assets';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { Playback } from '../playback/hooks/usePlayback';
import type { Comparison } from './hooks/useComparison';

export type VersionSheetName = 'list' | 'unstack' | 'upload' | 'exportNotes';

/** What the Player shows. `asset` and `version` are undefined once the asset is deleted. */
export interface VersionTarget {
  asset: Asset | undefined;
  version: Version | undefined;
  playback: Playback;
  selectVersion: (versionId: string) => void;
}

export interface VersionSession extends VersionTarget {
  /** False for a reviewer, and for a share's visitor, who has no upload queue. */
  canUpload: boolean;
  comparison: Comparison | null;
  startComparison: (otherVersion: Version) => void;
  openSheet: (sheet: VersionSheetName) => void;
}

export const [VersionSessionContext, useVersionSession] =
  createRequiredContext<VersionSession>('VersionSessionContext');
