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
  isVisitor: boolean;
  /** Whether the viewer may see Status, Rating and the other fields. */
  hasFields: boolean;
  closePlayer: () => void;
  /** Each is undefined when the viewer can't do it to the current asset. */
  shareAsset: (() => void) | undefined;
  exportAction: NoticeAction | undefined;
}

export const [PlayerContext, usePlayer] =
  createRequiredContext<PlayerState>('PlayerContext');
