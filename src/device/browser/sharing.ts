import type { SharingServices } from '../../shared/device/sharing';

function ignoreDismissal(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) {
    throw error;
  }
}

export const sharingServices: SharingServices =
  'share' in navigator
    ? {
        shareLink: ({ title, url }) =>
          navigator.share({ title, url }).catch(ignoreDismissal),
      }
    : {};
