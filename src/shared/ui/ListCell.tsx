import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

/**
 * A cell of VirtualList. A layout event can arrive after the data has shrunk,
 * and FlashList throws on its stale index (Shopify/flash-list#2291), so only the current handler runs.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ComponentProps<typeof View>): ReactNode {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => currentOnLayout.current?.(event)} />
  );
}
