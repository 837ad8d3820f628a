import type { Asset } from '../../../domain/schemas/assets';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { FallbackActions } from '../playback/components/stage/pageProps';
import type { FullScreen } from '../playback/hooks/useFullScreen';
import type { Playback } from '../playback/hooks/usePlayback';
import type { AssetSelection } from './hooks/useAssetSelection';

/** The team's screens that the Player leads to. */
export interface TeamNavigation {
  shareAsset: (asset: Asset) => void;
  requestApproval: (asset: Asset) => void;
  openApprovalRequest: (requestId: string) => void;
}

/** What the parts of one open Player share. */
export interface PlayerState extends AssetSelection, FallbackActions {
  /** Tells equal names apart in a list across folders. */
  folderLabel: string | undefined;
  playback: Playback;
  fullScreen: FullScreen;
  isActive: boolean;
  isVisitor: boolean;
  /** Whether the viewer may see Status, Rating and the other fields. */
  hasFields: boolean;
  isDisplayOpen: boolean;
  setIsDisplayOpen: (isOpen: boolean) => void;
  closePlayer: () => void;
  /** Undefined outside the team. */
  teamNavigation: TeamNavigation | undefined;
  /** Undefined when the viewer can't share the current asset. */
  shareAsset: (() => void) | undefined;
}

export const [PlayerContext, usePlayer] =
  createRequiredContext<PlayerState>('PlayerContext');
