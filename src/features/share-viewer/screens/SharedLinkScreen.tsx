import type { ReactNode } from 'react';

export function SharedLinkScreen(): ReactNode {
  return null;
}
