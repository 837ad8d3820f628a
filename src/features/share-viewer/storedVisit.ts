import { z } from 'zod';
import { visitSchema } from '../../../domain/schemas/visits';
import { getAccountScope, type Account } from '../../shared/api/sessionManager';
import { VISIT_KEY_SUFFIX } from '../../shared/preferences/preferences';
import type { Preference } from '../../shared/preferences/preferenceStore';

const storedVisitSchema = z
  .object({
    /** Outlives a closed gate, so that a guest returns as the same author. */
    visitToken: z.string(),
    /** Opens the share with no connection. */
    lastVisit: visitSchema.optional().catch(undefined),
    guestName: z.string(),
    isNameSent: z.boolean(),
  })
  .partial()
  .catch({});
export type StoredVisit = z.infer<typeof storedVisitSchema>;

/** An account's visits are under its scope, which signing out wipes. A null `account` is a guest. */
export function getVisitScope(
  { serverUrl, token }: { serverUrl: string; token: string },
  account: Account | null,
): string {
  const ownerScope = account
    ? getAccountScope(account)
    : `${encodeURIComponent(serverUrl)}/guest`;
  return `${ownerScope}/shares/${encodeURIComponent(token)}`;
}

export function getVisitPreference(
  storageScope: string,
): Preference<StoredVisit> {
  return { key: storageScope + VISIT_KEY_SUFFIX, schema: storedVisitSchema };
}
