import type { ReactNode } from 'react';

export function ShareDetailsScreen(): ReactNode {
  return null;
}
