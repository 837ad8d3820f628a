import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ItemType } from '../../../../../domain/names';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
} from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useBrowserState, useBrowserStore } from '../../browserStore';
import { useTileSettings } from '../../tileContext';
import { PinnedCell } from './PinnedCell';
import {
  SELECTION_MARK_SIZE,
  SelectionMark,
} from '../../../../shared/ui/SelectionMark';

const RING_WIDTH = 2;
export const GRID_MENU_ICON_SIZE = 18;
/** The menu button ends with the name's last line, so the rest of its height lies on the picture. */
const GRID_MENU_OVERLAP = MIN_TOUCH_SIZE - GRID_MENU_ICON_SIZE - SPACE.xs;
const STEM_LINE_HEIGHT = 14;

interface Props {
  type: ItemType;
  id: string;
  name: string;
  /** The item left the folder during multi-select, and only holds its position. */
  isRemoved: boolean;
  /** The finger that skims a tile also presses it, which must not dim its frames. */
  isSkimmed?: boolean;
  /** Drawn above the tile's own button, so all but controls need `pointerEvents: 'none'`. */
  children: ReactNode;
}

/** The shape, press target, menu button and selection state of any tile. Buttons never nest. */
export function TileFrame({
  type,
  id,
  name,
  isRemoved,
  isSkimmed,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const store = useBrowserStore();
  const { labels, metrics, fontScale, onPressItem } = useTileSettings();
  /** Undefined outside multi-select. */
  const isSelected = useBrowserState(state => state.selectedIds?.has(id));
  const [isPressed, setIsPressed] = useState(false);

  const isSelecting = isSelected !== undefined;
  const isGrid = metrics.variant === 'grid';
  const isPicture = isGrid && type === 'asset';
  const { width, height } = metrics.thumbSize;
  const stemHeight = metrics.hasExtensionLine
    ? STEM_LINE_HEIGHT * fontScale
    : 0;
  const pressProps = {
    'aria-label': name,
    onPress: () => onPressItem(type, id),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  };

  return (
    <View
      testID={`${type}-tile`}
      style={[
        !isGrid && styles.row,
        isPicture && { width },
        isGrid && !isPicture && [styles.card, { width: metrics.folderWidth }],
        isSelected && !isPicture && styles.selected,
        isPressed && !isSelected && !isSkimmed && styles.pressed,
        isRemoved && styles.removed,
      ]}
    >
      <Pressable
        {...pressProps}
        role="button"
        aria-hidden={isSelecting}
        tabIndex={isSelecting ? -1 : 0}
        style={StyleSheet.absoluteFill}
      />
      {children}
      {!isSelecting && (
        <PinnedCell>
          <Touchable
            aria-label={labels.formatMenuLabel(name)}
            onPress={() => store.getState().openSheet('itemMenu', [id])}
            style={
              isPicture
                ? [
                    styles.gridMenu,
                    { top: height + stemHeight - GRID_MENU_OVERLAP },
                  ]
                : styles.menu
            }
          >
            <Icon
              name="more-horiz"
              size={isGrid ? GRID_MENU_ICON_SIZE : 20}
              color="inkSoft"
            />
          </Touchable>
        </PinnedCell>
      )}
      {isSelecting && !isRemoved && (
        <Pressable
          {...pressProps}
          role="checkbox"
          aria-checked={isSelected}
          style={[
            StyleSheet.absoluteFill,
            isPicture ? styles.pictureCheckbox : styles.checkbox,
          ]}
        >
          {isPicture && isSelected && (
            <View style={[styles.ring, { height: height + 2 * RING_WIDTH }]} />
          )}
          <PinnedCell isSelected={isSelected} style={styles.pinnedMark}>
            <SelectionMark isSelected={isSelected} isOnMedia={isPicture} />
          </PinnedCell>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: SPACE.md,
    paddingRight: MIN_TOUCH_SIZE,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingLeft: SPACE.sm,
    paddingRight: MIN_TOUCH_SIZE - 4,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.tintWash },
  pressed: { opacity: 0.6 },
  removed: { opacity: 0.3, pointerEvents: 'none' },
  menu: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gridMenu: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  checkbox: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: (MIN_TOUCH_SIZE - SELECTION_MARK_SIZE) / 2,
  },
  pinnedMark: { alignItems: 'center', justifyContent: 'center' },
  pictureCheckbox: { alignItems: 'flex-end', padding: 4 },
  ring: {
    position: 'absolute',
    top: -RING_WIDTH,
    left: -RING_WIDTH,
    right: -RING_WIDTH,
    borderRadius: RADIUS.sm + RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.tint,
    pointerEvents: 'none',
  },
}));
