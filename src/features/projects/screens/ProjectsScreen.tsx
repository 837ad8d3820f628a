import type { ReactNode } from 'react';

export function ProjectsScreen(): ReactNode {
  return null;
}
