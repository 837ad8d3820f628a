import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { containsPoint, measureView } from '../../../../shared/geometry';
import { RADIUS } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import {
  usePointerState,
  usePointerStore,
  type DropArea,
} from '../../pointerStore';

export function DropHighlight({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return <View testID="drop-highlight" style={[styles.highlight, style]} />;
}

interface Props {
  folderId: string;
  /** The view that it scrolls in. A part outside that view takes no drop. */
  clipRef: RefObject<View | null>;
  highlightStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lets dragged tiles be dropped on a folder in the tree or the path. */
export function DropTarget({
  folderId,
  clipRef,
  highlightStyle,
  children,
}: Props): ReactNode {
  const pointerStore = usePointerStore();
  const isTargeted = usePointerState(state => state.dropFolderId === folderId);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const { dropAreas } = pointerStore.getState();
    const area: DropArea = {
      folderId,
      containsPosition: position =>
        [clipRef.current, viewRef.current].every(
          view => view && containsPoint(measureView(view), position),
        ),
    };
    dropAreas.add(area);
    return () => {
      dropAreas.delete(area);
    };
  }, [pointerStore, folderId, clipRef]);

  return (
    <View ref={viewRef} collapsable={false}>
      {isTargeted && <DropHighlight style={highlightStyle} />}
      {children}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.tint,
    backgroundColor: colors.tintWash,
    pointerEvents: 'none',
  },
}));
