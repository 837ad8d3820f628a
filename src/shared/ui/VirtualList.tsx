import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ListCell } from './ListCell';

type Props<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
};

/** The app's FlashList. Its cells tolerate a late layout event. */
export function VirtualList<Item>(props: Props<Item>): ReactNode {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
