import type { ReactNode } from 'react';

export function SignInFlow(): ReactNode {
  return null;
}
