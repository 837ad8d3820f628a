import type { ReactNode } from 'react';

export function CommentOutboxProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children;
}
