import { createRequiredContext } from '../../shared/createRequiredContext';
import type { NoticeAction } from '../playback/components/stage/StageNotice';
import type { FullScreen } from '../playback/hooks/useFullScreen';
import type { Playback } from '../playback/hooks/usePlayback';
import type { AssetSelection } from './hooks/useAssetSelection';

/** What the parts of one open Player share. */
export interface PlayerState extends AssetSelection {
  projectId: string;
  playback: Playback;
  fullScreen: FullScreen;
  isActive: boolean;
  /** False for a share's visitor, who sees no Status, Rating or other field. */
  hasFields: boolean;
  closePlayer: () => void;
  /** Each is undefined when the viewer can't do it to the current asset. */
  shareAsset: (() => void) | undefined;
  exportAction: NoticeAction | undefined;
}

export const [PlayerContext, usePlayer] =
  createRequiredContext<PlayerState>('PlayerContext');
