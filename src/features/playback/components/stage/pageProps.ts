import type { ReactNode } from 'react';
import type { Version } from '../../../../../domain/schemas/assets';
import type { Playback } from '../../hooks/usePlayback';
import type { StageGeometry } from '../../zoomGeometry';
import type { NoticeAction } from './StageNotice';

/** What the stage gives to the page of each kind of media. */
export interface MediaPageProps {
  version: Version;
  geometry: StageGeometry;
  /** Belongs to the current page; a neighbour must not play or zoom with it. */
  playback: Playback;
  isCurrent: boolean;
  overlay: ReactNode;
  exportAction: NoticeAction | undefined;
}
