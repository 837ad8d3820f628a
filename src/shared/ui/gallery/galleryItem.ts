import type {
  ApprovalCounts,
  Asset,
  Verdict,
} from '../../../../domain/schemas/assets';
import type { SharePage } from '../../../../domain/schemas/visits';

export type GalleryPage = Pick<
  SharePage,
  | 'studioName'
  | 'studioLogo'
  | 'title'
  | 'description'
  | 'layout'
  | 'expiresAt'
  | 'folders'
>;

export interface GalleryItem {
  asset: Asset;
  threadCount: number;
  /** Of all the share's recipients together. */
  verdict: Verdict;
  approval?: ApprovalCounts;
  isApprovedByViewer: boolean;
  /** The server has yet to receive the viewer's latest decision. */
  isPending: boolean;
}

/** An action that the share does not allow is undefined. */
export interface GalleryActions {
  onOpen: (asset: Asset) => void;
  onComment?: (asset: Asset) => void;
  onApprove?: (asset: Asset) => void;
  onDownload?: (assets: Asset[]) => void;
}
