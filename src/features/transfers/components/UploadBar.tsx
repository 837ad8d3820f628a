import type { ReactNode } from 'react';

export function UploadBar(): ReactNode {
  return null;
}
