import type { ReactNode } from 'react';

export function ShareEditorScreen(): ReactNode {
  return null;
}
