import type { Status } from '../../../../domain/schemas/assets';
import type {
  ProjectSettings,
  WorkspaceRole,
} from '../../../../domain/schemas/projects';
import type { ShareRow } from '../shares/tables';

/** It has its name, because the item may be gone when a consumer runs. */
export interface ActivityItem {
  type: 'asset' | 'folder' | 'version';
  id: string;
  name: string;
  versionNumber?: number;
}

/** The settings of a share that say who may open it, and what they may do. */
export type ShareAccessSettings = Pick<
  ShareRow,
  | 'visibility'
  | 'allowComments'
  | 'allowApprove'
  | 'allowDownload'
  | 'watermark'
  | 'autoUpdate'
> & {
  hasPasscode: boolean;
  followsFolder: boolean;
  allowUpload: boolean;
  expiresAt: string | null;
};

type ProjectFlags = ProjectSettings & {
  isPrivate: boolean;
  isDeleted: boolean;
};

export interface ReviewSubject {
  assetIds: string[];
  /** As in the `notifications` table. */
  versionId?: string;
  versionNumber?: number;
  /** The version of each of `assetIds`. */
  versionIds?: string[];
  /** Set for the decision of a share's visitor, of which no reviewer may learn. */
  shareId?: string;
}

/** Something that a viewer did. The outbox stores this shape, so a released variant must stay readable. */
export type Activity =
  | {
      type: 'comment';
      commentId: string;
      /** Set when an edit changed the comment's mentions. */
      isEdit?: boolean;
    }
  | {
      type: 'upload';
      assetId: string;
      versionNumber: number;
      /** Set for the upload of a share's visitor. */
      shareId?: string;
    }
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
      /** Set if an Undo only restored the result that the edit of this time had changed. */
      undoneEditAt?: string;
    }
  | {
      type: 'version_move';
      assetId: string;
      versionIds: string[];
      emptiedAssetIds: string[];
    }
  | {
      type: 'share';
      change: 'created' | 'changed';
      shareId: string;
      /** All of a new share's, and otherwise those that changed. */
      settings: Partial<ShareAccessSettings>;
      addedVersionIds: string[];
      removedVersionIds: string[];
      addedInvitees: string[];
      removedInvitees: string[];
    }
  | { type: 'share_state'; change: 'revoked' | 'restored'; shareIds: string[] }
  | {
      type: 'trash';
      change: 'deleted' | 'restored' | 'purged';
      items: ActivityItem[];
    }
  | {
      /** Recorded in both projects. */
      type: 'copy';
      sourceProjectId: string;
      destinationProjectId: string;
      items: ActivityItem[];
    }
  | {
      type: 'access';
      /** Null if they lost access. */
      role: WorkspaceRole | null;
      people: { userId: string | null; email: string }[];
    }
  | { type: 'project'; changes: Partial<ProjectFlags> }
  | { type: 'share_view'; shareId: string };

export type ActivityOf<Type> = Extract<Activity, { type: Type }>;
