import type { ReactNode } from 'react';

export function BrowserScreen(): ReactNode {
  return null;
}
