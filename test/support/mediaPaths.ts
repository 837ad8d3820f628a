import { buildMediaUrl } from '../../domain/mediaUrl';

/** The time within which a media URL stops working once its access has ended. */
export const MAX_REVOCATION_DELAY_MS = 3000;

/** The path that a session or a visit builds for `key` now. */
export function getMediaPath(
  { mediaGrant }: { mediaGrant: string },
  key: string,
) {
  return buildMediaUrl('', mediaGrant, key, Date.now());
}
