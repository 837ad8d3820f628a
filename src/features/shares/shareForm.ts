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

const formFieldsSchema = shareSettingsSchema.extend({
  /** As typed or pasted. */
  invitees: z.string(),
  requiresPasscode: z.boolean(),
  passcode: z.string(),
  updateToLatest: z.array(z.string()),
});
export type ShareFormValues = z.infer<typeof formFieldsSchema>;

export interface ShareDraft {
  settings: ShareSettings;
  /** Undefined keeps the current passcode, and null means none. */
  passcode: string | null | undefined;
  updateToLatest: string[];
}

export type ShareFormControl = Control<ShareFormValues, unknown, ShareDraft>;

const inviteesSchema = emailListSchema.pipe(
  shareSettingsSchema.shape.invitees.min(1, NO_INVITEES_MESSAGE),
);

/** Fields that the form hides are not validated. */
export function createShareFormSchema(
  share: Share | undefined,
): z.ZodType<ShareDraft, ShareFormValues> {
  return formFieldsSchema.transform((values, context) => {
    const parseField = <Output>(
      name: 'invitees' | 'passcode',
      schema: z.ZodType<Output>,
    ): Output => {
      const { data, error } = schema.safeParse(values[name]);
      if (error) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: error.issues[0]?.message,
        });
        return z.NEVER;
      }
      return data;
    };
    const parsePasscode = (): string | undefined =>
      share?.hasPasscode && values.passcode === ''
        ? undefined
        : parseField('passcode', passcodeSchema);
    const invitees =
      values.visibility === 'invite'
        ? parseField('invitees', inviteesSchema)
        : (share?.invitees ?? []);
    return {
      settings: { ...pick(values, SETTING_NAMES), invitees },
      passcode: values.requiresPasscode ? parsePasscode() : null,
      updateToLatest: values.updateToLatest,
    };
  });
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
