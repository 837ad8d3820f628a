import { z } from 'zod';
import { i18n } from '../../i18n';

/** Reduces an address as typed or pasted, with or without a scheme or path, to its origin. */
export const serverUrlSchema = z
  .string()
  .trim()
  .transform(address =>
    address.includes('://') ? address : `https://${address}`,
  )
  .pipe(
    z.url({
      protocol: /^https?$/,
      error: () => i18n.t('server.invalid', { ns: 'auth' }),
    }),
  )
  .transform(url => new URL(url).origin);

/** Keeps `http://`, so that an unencrypted server is recognizable. */
export function formatServerName(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

/** The server last chosen on this device. */
export const SERVER_PREFERENCE = {
  key: 'serverUrl',
  schema: z.string().nullable().catch(null),
};
