import { isDecisionStatus } from '../../domain/permissions';
import type { Asset, FieldPatch, Status } from '../../domain/schemas/assets';
import type { Overview, RecordType } from '../../domain/schemas/sync';
import { i18n } from '../i18n';
import type { Migration, StoredObject } from '../shared/device/storedFormat';

/** Converts each kind of stored value to the next format. An omitted kind is unchanged. */
export type StoreMigration = Partial<
  Record<RecordType | 'overview' | 'edit', Migration>
>;

function migrateFormat1Overview(stored: StoredObject): StoredObject {
  const overview = stored.overview as Overview;
  const projects = overview.projects.map(project => ({
    ...project,
    isPrivate: false,
    role:
      overview.workspaces.find(({ id }) => id === project.workspaceId)?.role ??
      'visitor',
    permissions: project.permissions.includes('organize')
      ? [...project.permissions, 'upload']
      : project.permissions,
  }));
  const workspaces = overview.workspaces.map(workspace => ({
    ...workspace,
    logo: null,
    isLogoProcessing: false,
    hasLogoFailed: false,
  }));
  return { ...stored, overview: { ...overview, projects, workspaces } };
}

function migrateFormat1Asset(stored: StoredObject): StoredObject {
  const { status, olderVersions } = stored as Asset;
  return {
    ...stored,
    progress: null,
    versionName: null,
    verdict: isDecisionStatus(status) ? status : 'waiting',
    olderVersions: olderVersions.map(older => ({
      ...older,
      progress: null,
      versionName: null,
      verdict: 'waiting',
    })),
  };
}

/** In format 1, the Undo of a Status is a patch with the earlier Status, marked by `undoneStatus`. */
function migrateFormat1Edit({
  undoneStatus,
  ...edit
}: StoredObject): StoredObject {
  const { patch, ...withoutPatch } = edit;
  if (isDecisionStatus(undoneStatus as Status | undefined)) {
    return { ...withoutPatch, type: 'withdrawal' };
  }
  // Sent as a plain edit, it would record a decision that the user never made.
  return undoneStatus && isDecisionStatus((patch as FieldPatch).status)
    ? { ...edit, refusal: i18n.t('notSent.outdatedUndo', { ns: 'connection' }) }
    : edit;
}

/**
 * Entry n converts format n + 1 to n + 2. Migrated records serve until the device is online, when
 * their project is fetched again, so a field that only the server knows may take a neutral value.
 */
export const STORE_MIGRATIONS: StoreMigration[] = [
  {
    overview: migrateFormat1Overview,
    edit: migrateFormat1Edit,
    assets: migrateFormat1Asset,
    decisions: decision => ({
      ...decision,
      state: 'standing',
      setAsideByName: null,
      updatedAt: decision.createdAt,
    }),
    comments: comment => ({
      ...comment,
      pinNumber: null,
      page: null,
      crop: null,
      reactions: [],
    }),
  },
];
