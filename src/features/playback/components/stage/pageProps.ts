import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Version } from '../../../../../domain/schemas/assets';
import type { Playback } from '../../hooks/usePlayback';
import type { PictureGeometry } from '../../zoomGeometry';
import type { NoticeAction } from './StageNotice';

/** Offered wherever the media can't be shown. Each is undefined if the viewer can't use it. */
export interface FallbackActions {
  exportAction: NoticeAction | undefined;
  rebuildAction: NoticeAction | undefined;
}

interface DocumentView {
  page: number;
  /** Null on a neighbouring asset, whose pages stay still. */
  pagerPosition: SharedValue<number> | null;
  /** The distance between two pages, with their gap. */
  pageHeight: number;
}

/** What the stage gives to the page of each kind of media. */
export interface MediaPageProps extends FallbackActions {
  version: Version;
  geometry: PictureGeometry;
  /** Belongs to the current page; a neighbour must not play or zoom with it. */
  playback: Playback;
  isCurrent: boolean;
  overlay: ReactNode;
  documentView: DocumentView;
}
