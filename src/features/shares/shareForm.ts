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

export interface ShareFormValues extends Omit<ShareSettings, 'invitees'> {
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

/** `invitees` is undefined while the form hides it. `passcode` is as in `ShareDraft`. */
const activeFieldsSchema = shareSettingsSchema.extend({
  invitees: emailListSchema
    .pipe(shareSettingsSchema.shape.invitees.min(1, NO_INVITEES_MESSAGE))
    .optional(),
  passcode: passcodeSchema.nullish(),
  updateToLatest: z.array(z.string()),
  removedHiddenIds: z.array(z.string()),
});

/** Fields that the form hides are not validated. */
export function createShareFormSchema(
  share: Share | undefined,
): z.ZodType<ShareDraft, ShareFormValues> {
  const selectActiveFields = (
    values: ShareFormValues,
  ): z.input<typeof activeFieldsSchema> => {
    const keepsPasscode = share?.hasPasscode && values.passcode === '';
    const passcode = keepsPasscode ? undefined : values.passcode;
    return {
      ...pick(values, [...SETTING_NAMES, 'updateToLatest', 'removedHiddenIds']),
      invitees: values.visibility === 'invite' ? values.invitees : undefined,
      passcode: values.requiresPasscode ? passcode : null,
    };
  };
  // A share whose assets are all hidden can be saved without adding one.
  const assetIds =
    share?.assetIds.length === 0
      ? shareSchema.shape.assetIds
      : shareSettingsSchema.shape.assetIds;
  return z
    .transform(selectActiveFields)
    .pipe(activeFieldsSchema.extend({ assetIds }))
    .transform(
      ({
        invitees,
        passcode,
        updateToLatest,
        removedHiddenIds,
        ...settings
      }) => ({
        settings: { ...settings, invitees: invitees ?? share?.invitees ?? [] },
        passcode,
        updateToLatest,
        removedHiddenIds,
      }),
    );
}

export function buildFormValues(
  share: Share | undefined,
  assetIds: string[],
): ShareFormValues {
  const settings = share
    ? pick(share, SETTING_NAMES)
    : { ...DEFAULT_SHARE_SETTINGS, title: '', assetIds };
  return {
    ...settings,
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

/** Holds only what differs from `share`, which the form started from, so that a teammate's edit stays. */
export function buildShareUpdate(
  share: Share,
  { settings, passcode, updateToLatest, removedHiddenIds }: ShareDraft,
): UpdateShareRequest {
  const { assetIds, invitees, ...otherSettings } = settings;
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
    passcode: passcode === null && !share.hasPasscode ? undefined : passcode,
  };
}
