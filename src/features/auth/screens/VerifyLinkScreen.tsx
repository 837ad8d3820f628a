import type { ReactNode } from 'react';

export function VerifyLinkScreen(): ReactNode {
  return null;
}
