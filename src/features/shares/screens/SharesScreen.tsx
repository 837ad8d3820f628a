import type { ReactNode } from 'react';

export function SharesScreen(): ReactNode {
  return null;
}
