import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDevice } from '../device/device';
import { Icon } from './Icon';

/** The handle of a row in a `SortableList`. A touch that starts on it never scrolls. */
export function DragHandle(viewProps: ViewProps): ReactNode {
  const { blockTouchScroll } = useDevice();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) {
      return blockTouchScroll?.(viewRef.current, () => true);
    }
  }, [blockTouchScroll]);
  return (
    <Sortable.Handle>
      <View ref={viewRef} {...viewProps}>
        <Icon name="drag-indicator" size={20} color="inkSoft" />
      </View>
    </Sortable.Handle>
  );
}
