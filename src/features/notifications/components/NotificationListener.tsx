import type { ReactNode } from 'react';

export function NotificationListener(): ReactNode {
  return null;
}
