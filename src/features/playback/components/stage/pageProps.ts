import type { ReactNode } from 'react';
import type { Version } from '../../../../../domain/schemas/assets';
import type { Playback } from '../../hooks/usePlayback';
import type { StageGeometry } from '../../zoomGeometry';
import type { NoticeAction } from './StageNotice';

/** Offered wherever the media can't be shown. Each is undefined if the viewer can't use it. */
export interface FallbackActions {
  exportAction: NoticeAction | undefined;
  rebuildAction: NoticeAction | undefined;
}

/** What the stage gives to the page of each kind of media. */
export interface MediaPageProps extends FallbackActions {
  version: Version;
  geometry: StageGeometry;
  /** Belongs to the current page; a neighbour must not play or zoom with it. */
  playback: Playback;
  isCurrent: boolean;
  overlay: ReactNode;
}
