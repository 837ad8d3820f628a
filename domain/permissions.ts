import type { Status } from './schemas/assets';
import type {
  ProjectRole,
  ProjectSettings,
  WorkspaceRole,
} from './schemas/projects';

export const PROJECT_PERMISSIONS = [
  'view',
  'viewFields',
  'viewTeamThreads',
  'downloadOriginal',
  'manageProject',
  'manageShares',
  'comment',
  'decide',
  'editFields',
  'upload',
  'organize',
  'deleteAny',
] as const;

/**
 * - `viewFields`: Rating, tags, custom fields, paths and uploaders.
 * - `decide`: approve, request changes, and withdraw one's own decision.
 * - `editFields`: any Status, Rating, tags and custom fields, and setting a decision aside.
 * - `upload`: add files and new versions. A visitor adds only files, to the share's upload folder.
 * - `organize`: new folder, rename, move, copy, and delete own items.
 */
export type ProjectPermission = (typeof PROJECT_PERMISSIONS)[number];

interface ShareSwitches {
  allowComments: boolean;
  allowApprove: boolean;
  allowDownload: boolean;
  watermark: boolean;
  uploadFolderId: string | null;
}

/** An original cannot be watermarked. */
export function allowsDownload(
  share: Pick<ShareSwitches, 'allowDownload' | 'watermark'>,
): boolean {
  return share.allowDownload && !share.watermark;
}

export type ProjectActor =
  { role: WorkspaceRole } | { role: 'visitor'; share: ShareSwitches };

type PermissionTable = Partial<Record<ProjectPermission, boolean>>;

const WRITE_PERMISSIONS: readonly ProjectPermission[] = [
  'comment',
  'decide',
  'editFields',
  'upload',
  'organize',
  'deleteAny',
];

const TEAM_PERMISSIONS: PermissionTable = {
  view: true,
  viewFields: true,
  viewTeamThreads: true,
  downloadOriginal: true,
  comment: true,
  decide: true,
  editFields: true,
  upload: true,
  organize: true,
};

function buildPermissionTable(
  actor: ProjectActor,
  settings: ProjectSettings,
): PermissionTable {
  switch (actor.role) {
    case 'admin':
      return {
        ...TEAM_PERMISSIONS,
        manageProject: true,
        manageShares: true,
        deleteAny: true,
      };
    case 'member':
      return { ...TEAM_PERMISSIONS, manageShares: settings.membersCanShare };
    case 'reviewer':
      return {
        view: true,
        viewFields: true,
        comment: settings.reviewersCanComment,
        decide: settings.reviewersCanApprove,
        downloadOriginal: settings.reviewersCanDownload,
      };
    case 'visitor':
      return {
        view: true,
        comment: actor.share.allowComments,
        decide: actor.share.allowApprove,
        downloadOriginal: allowsDownload(actor.share),
        upload: actor.share.uploadFolderId !== null,
      };
  }
}

/** The one access rule. The server enforces it and sends its result for the app to hide controls. */
export function listPermissions(
  actor: ProjectActor,
  settings: ProjectSettings,
): ProjectPermission[] {
  const table = buildPermissionTable(actor, settings);
  return PROJECT_PERMISSIONS.filter(
    permission =>
      table[permission] &&
      !(settings.archived && WRITE_PERMISSIONS.includes(permission)),
  );
}

export function isTeamRole(role: ProjectRole | undefined): boolean {
  return role === 'admin' || role === 'member';
}

/** Whether `role` sees the project without being added to it. */
export function hasAccessByRole(
  role: WorkspaceRole,
  project: { isPrivate: boolean },
): boolean {
  return role === 'admin' || (role === 'member' && !project.isPrivate);
}

export function isDecisionStatus(
  status: Status | undefined,
): status is 'approved' | 'rejected' {
  return status === 'approved' || status === 'rejected';
}

export function canSetStatus(
  permissions: readonly ProjectPermission[],
  status: Status,
): boolean {
  return permissions.includes(
    isDecisionStatus(status) ? 'decide' : 'editFields',
  );
}

/** `isOwner`: the viewer uploaded the asset, or created the folder and uploaded all it holds. */
export function canDeleteItem(
  permissions: readonly ProjectPermission[],
  isOwner: boolean,
): boolean {
  return (
    permissions.includes('deleteAny') ||
    (isOwner && permissions.includes('organize'))
  );
}
