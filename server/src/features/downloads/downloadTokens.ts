import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { readSignedValue, signValue } from '../../platform/signing';
import { findViewer } from '../access/tokens';
import { getCredential, type Credential, type Viewer } from '../access/viewer';

const TOKEN_LIFETIME_MS = 6 * 3_600_000;

interface DownloadClaims extends Credential {
  subject: string;
  expiresAtMs: number;
}

/** A URL-safe token that names `viewer` and `subject`, such as an id, for one `purpose`. */
export function createDownloadToken(
  { settings, clock }: Services,
  viewer: Viewer,
  purpose: string,
  subject: string,
): string {
  const claims: DownloadClaims = {
    ...getCredential(viewer),
    subject,
    expiresAtMs: clock.now().getTime() + TOKEN_LIFETIME_MS,
  };
  const value = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return signValue(settings.SECRET, `download-${purpose}`, value);
}

/** Throws 404 once the token or its session has ended. The caller checks the viewer's access again. */
export async function readDownloadToken(
  services: Services,
  purpose: string,
  token: string,
): Promise<{ viewer: Viewer; subject: string }> {
  const { settings, clock } = services;
  const value = readSignedValue(settings.SECRET, `download-${purpose}`, token);
  if (value) {
    const claims: DownloadClaims = JSON.parse(
      Buffer.from(value, 'base64url').toString(),
    );
    const viewer = await findViewer(services, claims);
    if (viewer && claims.expiresAtMs > clock.now().getTime()) {
      return { viewer, subject: claims.subject };
    }
  }
  throw new HttpError(
    404,
    'link_expired',
    'This download link has expired. Start the download again.',
  );
}
