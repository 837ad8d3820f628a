import type { ReactNode } from 'react';

export function TransfersProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children;
}
