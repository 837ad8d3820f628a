import { hash, verify } from '@node-rs/argon2';
import { uniq } from 'es-toolkit';
import { simplifyTypography } from '../../../domain/text';

function applySmartQuotes(text: string): string {
  return text
    .replace(/(^|\s)'/g, '$1‘')
    .replace(/(^|\s)"/g, '$1“')
    .replaceAll("'", '’')
    .replaceAll('"', '”');
}

/** Hashes a password or passcode, so that it matches whichever quotes a keyboard types. */
export function hashSecret(secret: string): Promise<string> {
  return hash(simplifyTypography(secret));
}

/** With no `secretHash` it does equal work, so that the response time does not reveal that. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  const simplified = simplifyTypography(secret);
  // Version 1.0.0 hashed secrets as they were typed.
  const spellings = uniq([simplified, secret, applySmartQuotes(simplified)]);
  for (const spelling of spellings) {
    if (!secretHash) {
      await hash(spelling);
    } else if (await verify(secretHash, spelling)) {
      return true;
    }
  }
  return false;
}
