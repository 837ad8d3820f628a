import { compact } from 'es-toolkit';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../i18n';
import { useDeferredAction } from '../hooks/useDeferredAction';
import { RADIUS, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { LabeledIconButton } from './LabeledIconButton';
import { Row, type RowProps } from './Row';
import { SearchableList } from './SearchableList';
import { Sheet } from './Sheet';

/** A longer menu, as of projects or people, is virtualized and can be searched. */
const MAX_PLAIN_MENU_ITEMS = 20;

export interface MenuItem extends Pick<
  RowProps,
  | 'label'
  | 'description'
  | 'value'
  | 'icon'
  | 'leading'
  | 'color'
  | 'chevron'
  | 'disabled'
> {
  /** Set it, true or false, on the options of a choice. */
  selected?: boolean;
  /** Draws a hairline above the item. */
  startsGroup?: boolean;
  onSelect: () => void;
}

/** A falsy entry is skipped, so a menu can be written as `[canRename && {…}]`. */
type OptionalMenuItem = MenuItem | false | null | undefined;

/** Separates `items` from those above with a hairline, unless all are skipped. */
export function groupMenuItems(items: OptionalMenuItem[]): MenuItem[] {
  return compact(items).map((item, index) => ({
    ...item,
    startsGroup: index === 0,
  }));
}

interface Props {
  visible: boolean;
  title: string;
  items: OptionalMenuItem[];
  /** The items are checkboxes, and the sheet stays open until Done. */
  multiple?: boolean;
  /** Other controls, above everything else. */
  header?: ReactNode;
  /** Lines of icon buttons above the items. */
  shortcutLines?: (MenuItem & { icon: IconName })[][];
  onClose: () => void;
}

/** Actions or choices. A choice applies at once; an action runs once the sheet is gone. */
export function MenuSheet({
  visible,
  title,
  items,
  multiple,
  header,
  shortcutLines = [],
  onClose,
}: Props): ReactNode {
  const styles = useStyles();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const choiceRole = multiple ? 'checkbox' : 'radio';

  const selectItem = (item: MenuItem): void => {
    if (!multiple) {
      onClose();
    }
    if (item.selected === undefined) {
      deferAction(item.onSelect);
    } else {
      item.onSelect();
    }
  };

  const renderItem = (item: MenuItem): ReactElement => (
    <>
      {item.startsGroup && <View style={styles.divider} />}
      <Row
        label={item.label}
        description={item.description}
        value={item.value}
        icon={item.icon}
        leading={item.leading}
        color={item.color}
        chevron={item.chevron}
        disabled={item.disabled}
        role={item.selected === undefined ? 'button' : choiceRole}
        aria-checked={item.selected}
        trailing={item.selected && <Icon name="check" color="tint" />}
        onPress={() => selectItem(item)}
      />
    </>
  );

  const listedItems = compact(items);
  const isSearchable = listedItems.length > MAX_PLAIN_MENU_ITEMS;
  return (
    <Sheet
      isMenu
      visible={visible}
      title={title}
      layout={isSearchable ? 'fill' : 'scroll'}
      footer={multiple && <Button label={i18n.t('done')} onPress={onClose} />}
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      {header}
      {shortcutLines.map((line, index) => (
        <View key={index} style={styles.shortcutLine}>
          {line.map(item => (
            <LabeledIconButton
              key={item.label}
              icon={item.icon}
              label={item.label}
              onPress={() => selectItem(item)}
              style={styles.shortcut}
            />
          ))}
        </View>
      ))}
      {isSearchable ? (
        <SearchableList items={listedItems} renderItem={renderItem} />
      ) : (
        listedItems.map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))
      )}
    </Sheet>
  );
}

const useStyles = defineStyles(colors => ({
  shortcutLine: { flexDirection: 'row', gap: SPACE.xs, marginBottom: SPACE.xs },
  shortcut: {
    minHeight: 58,
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
  divider: {
    height: 1,
    marginVertical: SPACE.xs,
    backgroundColor: colors.line,
  },
}));
