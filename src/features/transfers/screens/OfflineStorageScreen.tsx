import type { ReactNode } from 'react';

export function OfflineStorageScreen(): ReactNode {
  return null;
}
