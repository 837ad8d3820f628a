import { useRef, type ReactNode } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  RowProps,
  'label' | 'description' | 'icon' | 'leading' | 'color' | 'disabled'
> {
  /** Set it, true or false, on the options of a single choice. */
  selected?: boolean;
  onSelect: () => void;
}

interface Props {
  visible: boolean;
  title: string;
  /** Falsy entries are skipped, so a menu can be written as `[canRename && {…}]`. */
  items: (MenuItem | false | null | undefined)[];
  onClose: () => void;
}

/** Actions or a single choice. A choice applies at once; an action runs once the sheet is gone. */
export function MenuSheet({
  visible,
  title,
  items,
  onClose,
}: Props): ReactNode {
  const pendingAction = useRef<(() => void) | null>(null);

  const selectItem = (item: MenuItem): void => {
    onClose();
    if (item.selected === undefined) {
      pendingAction.current = item.onSelect;
    } else {
      item.onSelect();
    }
  };

  const runPendingAction = (): void => {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  };

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      onClosed={runPendingAction}
    >
      {items.map(
        (item, index) =>
          item && (
            <Row
              key={index}
              label={item.label}
              description={item.description}
              icon={item.icon}
              leading={item.leading}
              color={item.color}
              disabled={item.disabled}
              role={item.selected === undefined ? 'button' : 'radio'}
              aria-checked={item.selected}
              trailing={item.selected && <Icon name="check" color="tint" />}
              onPress={() => selectItem(item)}
            />
          ),
      )}
    </Sheet>
  );
}
