import { isEqual, pick, pickBy } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { emailListSchema } from '../../../domain/emailList';
import {
  DEFAULT_SHARE_SETTINGS,
  NO_INVITEES_MESSAGE,
  passcodeSchema,
  shareSettingsSchema,
  type Share,
  type ShareSettings,
  type UpdateShareRequest,
} from '../../../domain/schemas/shares';

const SETTING_NAMES = shareSettingsSchema.keyof().options;

export interface ShareFormValues extends Omit<ShareSettings, 'invitees'> {
  /** As typed or pasted. */
  invitees: string;
  requiresPasscode: boolean;
  passcode: string;
  updateToLatest: string[];
}

export interface ShareDraft {
  settings: ShareSettings;
  /** Undefined keeps the current passcode, and null means none. */
  passcode: string | null | undefined;
  updateToLatest: string[];
}

export type ShareFormControl = Control<ShareFormValues, unknown, ShareDraft>;

/** `invitees` is undefined while the form hides it. `passcode` is as in `ShareDraft`. */
const activeFieldsSchema = shareSettingsSchema.extend({
  invitees: emailListSchema
    .pipe(shareSettingsSchema.shape.invitees.min(1, NO_INVITEES_MESSAGE))
    .optional(),
  passcode: passcodeSchema.nullish(),
  updateToLatest: z.array(z.string()),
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
      ...pick(values, [...SETTING_NAMES, 'updateToLatest']),
      invitees: values.visibility === 'invite' ? values.invitees : undefined,
      passcode: values.requiresPasscode ? passcode : null,
    };
  };
  return z
    .transform(selectActiveFields)
    .pipe(activeFieldsSchema)
    .transform(({ invitees, passcode, updateToLatest, ...settings }) => ({
      settings: { ...settings, invitees: invitees ?? share?.invitees ?? [] },
      passcode,
      updateToLatest,
    }));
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
    invitees: settings.invitees.join('\n'),
    requiresPasscode: share?.hasPasscode ?? false,
    passcode: '',
    updateToLatest: [],
  };
}

/** Holds only what differs from `share`, so that it keeps a teammate's edit of other fields. */
export function buildShareUpdate(
  share: Share,
  { settings, passcode, updateToLatest }: ShareDraft,
): UpdateShareRequest {
  return {
    ...pickBy(settings, (value, name) => !isEqual(value, share[name])),
    passcode: passcode === null && !share.hasPasscode ? undefined : passcode,
    updateToLatest,
  };
}
