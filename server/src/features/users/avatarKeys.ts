import type { Settings } from '../../platform/settings';

interface AvatarKeys {
  prefix: string;
  imageKey: string;
  sourcePrefix: string;
  sourceKey: string;
}

/** The uploaded source, which may hold a location, is deleted once the image is made. */
export function getAvatarKeys(avatarId: string): AvatarKeys {
  const prefix = `avatars/${avatarId}`;
  return {
    prefix,
    imageKey: `${prefix}/avatar.jpg`,
    sourcePrefix: `${prefix}/source`,
    sourceKey: `${prefix}/source/original`,
  };
}

/** `avatarId` is random and changes with each photo, so the URL is unguessable and cacheable. */
export function buildAvatarUrl(
  settings: Settings,
  avatarId: string | null,
): string | null {
  return avatarId && `${settings.PUBLIC_URL}/avatars/${avatarId}/avatar.jpg`;
}
