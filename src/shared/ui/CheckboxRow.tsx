import type { ReactNode } from 'react';
import { Row, type RowProps } from './Row';
import { SelectionMark } from './SelectionMark';

export function CheckboxRow({
  checked,
  ...rowProps
}: RowProps & { checked: boolean }): ReactNode {
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      trailing={<SelectionMark isSelected={checked} />}
    />
  );
}
