import type { ReactNode } from 'react';

export function FieldsScreen(): ReactNode {
  return null;
}
