import type { ReactNode } from 'react';

export function ProjectSettingsScreen(): ReactNode {
  return null;
}
