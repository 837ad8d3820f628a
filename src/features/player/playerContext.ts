import { createRequiredContext } from '../../shared/createRequiredContext';
import type { FullScreen } from '../playback/hooks/useFullScreen';
import type { Playback } from '../playback/hooks/usePlayback';
import type { AssetSelection } from './hooks/useAssetSelection';

/** What the parts of one open Player share. */
export interface PlayerState extends AssetSelection {
  projectId: string;
  playback: Playback;
  fullScreen: FullScreen;
  isActive: boolean;
  closePlayer: () => void;
  /** Each is undefined when the viewer can't do it to the current asset. */
  shareAsset: (() => void) | undefined;
  exportVersion: (() => void) | undefined;
}

export const [PlayerContext, usePlayer] =
  createRequiredContext<PlayerState>('PlayerContext');
