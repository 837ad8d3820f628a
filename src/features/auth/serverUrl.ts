import { z } from 'zod';
import { simplifyTypography } from '../../../domain/text';
import { i18n } from '../../i18n';

const getInvalidMessage = (): string =>
  i18n.t('server.invalid', { ns: 'auth' });

/** Drops the punctuation of a surrounding sentence, and adds or repairs the scheme. */
function completeUrl(text: string): string {
  const address = simplifyTypography(text)
    .trim()
    .replace(/^[<("]|[>)".,]+$/g, '')
    .replace(/^(https?)[:/]+/i, '$1://');
  return /^\w+:\/\//.test(address) ? address : `https://${address}`;
}

/** Reduces an address as typed or pasted, with or without a scheme or path, to its origin. */
export const serverUrlSchema = z
  .string()
  .transform(completeUrl)
  .pipe(z.url({ protocol: /^https?$/, error: getInvalidMessage }))
  .transform(url => new URL(url))
  // An email address parses as a user name and a host.
  .refine(url => url.username === '', { error: getInvalidMessage })
  .transform(url => url.origin);

/** Keeps `http://`, so that an unencrypted server is recognizable. */
export function formatServerName(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

/** The server last chosen on this device. */
export const SERVER_PREFERENCE = {
  key: 'serverUrl',
  schema: z.string().nullable().catch(null),
};
