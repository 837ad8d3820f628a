import {
  difference,
  intersection,
  isEqual,
  pick,
  pickBy,
  union,
} from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { formatEmail } from '../../../domain/emailDomain';
import { emailListSchema } from '../../../domain/emailList';
import {
  DEFAULT_SHARE_SETTINGS,
  NO_INVITEES_MESSAGE,
  passcodeSchema,
  shareSchema,
  shareSettingsSchema,
  type Share,
  type ShareSettings,
  type UpdateShareRequest,
} from '../../../domain/schemas/shares';
import type { ProjectState } from '../../sync/state';

const SETTING_NAMES = shareSettingsSchema.keyof().options;

export const SHARE_CONTENTS = ['assets', 'folder', 'none'] as const;

export interface ShareFormValues extends Omit<ShareSettings, 'invitees'> {
  /** With `none`, the link only takes files. */
  content: (typeof SHARE_CONTENTS)[number];
  allowUpload: boolean;
  /** As typed or pasted. */
  invitees: string;
  requiresPasscode: boolean;
  passcode: string;
  updateToLatest: string[];
  removedHiddenIds: string[];
}

export interface ShareDraft {
  settings: ShareSettings;
  /** Undefined keeps the current passcode, and null means none. */
  passcode: string | null | undefined;
  updateToLatest: string[];
  /** The hidden assets to remove from the share. */
  removedHiddenIds: string[];
}

export type ShareFormControl = Control<ShareFormValues, unknown, ShareDraft>;

const chosenFolderSchema = z.string('Choose a folder.').optional();

/** `assetIds`, `invitees` and the folders are undefined while the form hides them. `passcode` is as in `ShareDraft`. */
const activeFieldsSchema = shareSettingsSchema.extend({
  invitees: emailListSchema
    .pipe(shareSettingsSchema.shape.invitees.min(1, NO_INVITEES_MESSAGE))
    .optional(),
  folderId: chosenFolderSchema,
  uploadFolderId: chosenFolderSchema,
  passcode: passcodeSchema.nullish(),
  updateToLatest: z.array(z.string()),
  removedHiddenIds: z.array(z.string()),
});

/** Fields that the form hides are not validated. */
export function createShareFormSchema(
  share: Share | undefined,
): z.ZodType<ShareDraft, ShareFormValues> {
  // A share whose assets are all hidden can be saved without adding one.
  const assetIdsSchema =
    share?.assetIds.length === 0
      ? shareSchema.shape.assetIds
      : shareSettingsSchema.shape.assetIds;
  const fieldsSchema = activeFieldsSchema.extend({
    assetIds: assetIdsSchema.optional(),
  });
  const selectActiveFields = (values: ShareFormValues): unknown => {
    const { content } = values;
    const keepsPasscode = share?.hasPasscode && values.passcode === '';
    const passcode = keepsPasscode ? undefined : values.passcode;
    return {
      ...pick(values, [...SETTING_NAMES, 'updateToLatest', 'removedHiddenIds']),
      assetIds: content === 'assets' ? values.assetIds : undefined,
      folderId: content === 'folder' ? values.folderId : undefined,
      uploadFolderId: takesUploads(values) ? values.uploadFolderId : undefined,
      invitees: values.visibility === 'invite' ? values.invitees : undefined,
      passcode: values.requiresPasscode ? passcode : null,
    };
  };
  return z
    .transform(selectActiveFields)
    .pipe(fieldsSchema)
    .transform(
      ({
        assetIds = [],
        folderId = null,
        uploadFolderId = null,
        invitees = share?.invitees ?? [],
        passcode,
        updateToLatest,
        removedHiddenIds,
        ...settings
      }) => ({
        settings: { ...settings, assetIds, folderId, uploadFolderId, invitees },
        passcode,
        updateToLatest,
        removedHiddenIds,
      }),
    );
}

export function takesUploads({
  content,
  allowUpload,
}: Pick<ShareFormValues, 'content' | 'allowUpload'>): boolean {
  return allowUpload || content === 'none';
}

function getInitialContent(
  { assetIds, folderId, uploadFolderId }: ShareSettings,
  isNew: boolean,
): ShareFormValues['content'] {
  const hasAssets = assetIds.length > 0;
  if (folderId && !(isNew && hasAssets)) {
    return 'folder';
  }
  return uploadFolderId && !hasAssets ? 'none' : 'assets';
}

/** A new share starts with `assetIds`, or else follows `folderId`. */
export function buildFormValues(
  share: Share | undefined,
  assetIds: string[],
  folderId: string | null = null,
): ShareFormValues {
  const settings = share
    ? pick(share, SETTING_NAMES)
    : { ...DEFAULT_SHARE_SETTINGS, title: '', assetIds, folderId };
  return {
    ...settings,
    content: getInitialContent(settings, !share),
    allowUpload: settings.uploadFolderId !== null,
    invitees: settings.invitees.map(formatEmail).join('\n'),
    requiresPasscode: share?.hasPasscode ?? false,
    passcode: '',
    updateToLatest: [],
    removedHiddenIds: [],
  };
}

/** A deleted asset can stay in a share, but not join it. A partly loaded project proves no deletion. */
export function omitDeletedAssetIds(
  assetIds: string[],
  { assets, isComplete }: ProjectState,
  share: Share | undefined,
): string[] {
  return assetIds.filter(
    id => !isComplete || assets.has(id) || share?.assetIds.includes(id),
  );
}

function isUploadOnly({
  assetIds,
  folderId,
  uploadFolderId,
}: ShareSettings): boolean {
  return uploadFolderId !== null && !folderId && assetIds.length === 0;
}

/** Holds only what differs from `share`, which the form started from, so that a teammate's edit stays. */
export function buildShareUpdate(
  share: Share,
  { settings, passcode, updateToLatest, removedHiddenIds }: ShareDraft,
): UpdateShareRequest {
  const { assetIds: chosenIds, invitees, ...otherSettings } = settings;
  // The server keeps a followed folder's list.
  const assetIds = settings.folderId ? share.assetIds : chosenIds;
  const defaultOrder = union(intersection(share.assetIds, assetIds), assetIds);
  const listChanges = {
    addedAssetIds: difference(assetIds, share.assetIds),
    removedAssetIds: difference(
      [...share.assetIds, ...removedHiddenIds],
      assetIds,
    ),
    assetOrder: isEqual(assetIds, defaultOrder) ? [] : assetIds,
    updateToLatest,
    addedInvitees: difference(invitees, share.invitees),
    removedInvitees: difference(share.invitees, invitees),
  };
  return {
    ...pickBy(otherSettings, (value, name) => value !== share[name]),
    ...pickBy(listChanges, list => list.length > 0),
    // This also removes the assets that joined while the form was open.
    ...(isUploadOnly(settings) &&
      !isUploadOnly(share) && {
        assetIds: [],
        uploadFolderId: settings.uploadFolderId,
      }),
    passcode: passcode === null && !share.hasPasscode ? undefined : passcode,
  };
}
