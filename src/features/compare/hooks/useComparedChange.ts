import { partition } from 'es-toolkit';
import { useStore } from 'zustand';
import { findCurrentItem, type ChangeItem } from '../../changes/changeItems';
import { useChanges } from '../../changes/changesContext';
import type { CompareSession } from '../compareContext';

/** The change on screen. A cut counts only while the older version shows the footage that it removed. */
export function useComparedChange({
  playbacks,
  missingSideStore,
}: CompareSession): ChangeItem | undefined {
  const { items, navigator } = useChanges();
  const selectedItem = useStore(navigator.store, state => state.selectedItem);
  const [cutItems, otherItems] = partition(
    items,
    ({ kind }) => kind === 'removed',
  );
  const itemAtPlayhead = useStore(
    playbacks.to.controller.store,
    ({ positionMs }) => findCurrentItem(otherItems, positionMs, selectedItem),
  );
  const isCutOut = useStore(missingSideStore) === 'to';
  const cutItem = useStore(playbacks.from.controller.store, ({ positionMs }) =>
    cutItems.find(
      ({ sourceStartMs, durationMs }) =>
        isCutOut &&
        positionMs >= Math.floor(sourceStartMs) &&
        positionMs <= sourceStartMs + durationMs,
    ),
  );
  return cutItem ?? itemAtPlayhead;
}
