import type { Status } from '../../../../domain/schemas/assets';

export interface ReviewSubject {
  assetIds: string[];
  /** As in the `notifications` table. */
  versionId?: string;
  versionNumber?: number;
  /** Set for the decision of a share's visitor, of which no reviewer may learn. */
  shareId?: string;
}

/** Something that a viewer did. The outbox stores this shape, so a released variant must stay readable. */
export type Activity =
  | { type: 'comment'; commentId: string }
  | { type: 'upload'; assetId: string; versionNumber: number }
  | ({ type: 'status'; status: Status; undoId?: string } & ReviewSubject)
  | ({ type: 'withdrawal'; state: 'withdrawn' | 'set_aside' } & ReviewSubject)
  | { type: 'undo'; undoId: string }
  | {
      type: 'download';
      versionIds: string[];
      /** Set for a ZIP. */
      archiveName?: string;
      shareId?: string;
      visitId?: string;
    }
  | {
      type: 'approval_request';
      change: 'created' | 'changed' | 'cancelled';
      requestId: string;
      assetIds: string[];
    }
  | {
      type: 'approval_settled';
      state: 'approved' | 'changes_requested';
      requestId: string;
      assetIds: string[];
      undoId?: string;
    }
  | {
      type: 'version_move';
      assetId: string;
      versionIds: string[];
      emptiedAssetIds: string[];
    }
  | { type: 'share_view'; shareId: string };

export type ActivityOf<Type> = Extract<Activity, { type: Type }>;
