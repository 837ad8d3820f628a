import { memo, type ReactNode } from 'react';
import { useBrowserState, type SheetName } from '../../browserStore';

const UpdatedWhileOpen = memo(
  ({ isOpen, children }: { isOpen: boolean; children: ReactNode }) =>
    isOpen && children,
  (_previous, next) => !next.isOpen,
);

/** Mounts its sheets when one of `names` first opens, and holds back new props while none is open. */
export function SheetSlot({
  names,
  children,
}: {
  names: SheetName[];
  children: ReactNode;
}): ReactNode {
  const isOpen = useBrowserState(
    ({ sheet }) => sheet !== null && names.includes(sheet),
  );
  return <UpdatedWhileOpen isOpen={isOpen}>{children}</UpdatedWhileOpen>;
}
