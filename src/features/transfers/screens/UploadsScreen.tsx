import type { ReactNode } from 'react';

export function UploadsScreen(): ReactNode {
  return null;
}
