import type { ReactNode } from 'react';

export function NotificationSettingsScreen(): ReactNode {
  return null;
}
