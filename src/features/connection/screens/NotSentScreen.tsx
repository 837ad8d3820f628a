import type { ReactNode } from 'react';

export function NotSentScreen(): ReactNode {
  return null;
}
