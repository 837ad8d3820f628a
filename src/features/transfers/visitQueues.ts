import { z } from 'zod';
import type {
  Preference,
  PreferenceStore,
} from '../../shared/preferences/preferenceStore';

const KEY_SUFFIX = '/hasUploadQueue';
const hasQueueSchema = z.boolean().catch(false);

/** Whether the share visit of `storageScope` has an upload queue on this device. */
export function getQueuePreference(storageScope: string): Preference<boolean> {
  return { key: storageScope + KEY_SUFFIX, schema: hasQueueSchema };
}

/** The storage scopes of the account's visits that have a queue. */
export function listVisitQueueScopes(
  preferences: PreferenceStore,
  accountScope: string,
): string[] {
  return preferences.listScopes(accountScope, KEY_SUFFIX);
}
