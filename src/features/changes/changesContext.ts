import { useStore } from 'zustand';
import type { Asset, Version } from '../../../domain/schemas/assets';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { Playback } from '../playback/hooks/usePlayback';
import { findCurrentItem, type ChangeItem } from './changeItems';
import type { ChangeNavigator } from './changeNavigator';
import type { BaselineChoice } from './hooks/useBaseline';
import type { VersionChanges } from './hooks/useChangeItems';
import { LEAD_IN_MS } from './playChanges';

export interface ChangesTarget {
  asset: Asset | undefined;
  playback: Playback;
  /** In Compare: the older version, which is then the baseline, and how to choose another. */
  compared?: { playback: Playback; selectVersion: (version: Version) => void };
}

/** What changed between `baseline` and the version on screen. */
interface ChangesSession extends ChangesTarget, BaselineChoice, VersionChanges {
  navigator: ChangeNavigator;
}

export const [ChangesContext, useChanges] =
  createRequiredContext<ChangesSession>('ChangesContext');

/** Selects from the change at the playhead. The component renders only when the result changes. */
export function useCurrentChange<Value>(
  selector: (item: ChangeItem | undefined) => Value,
): Value {
  const { items, navigator, playback } = useChanges();
  const selectedItem = useStore(navigator.store, state => state.selectedItem);
  const lookaheadMs = useStore(navigator.store, state =>
    state.isPlaying ? LEAD_IN_MS : 0,
  );
  return useStore(playback.controller.store, ({ positionMs }) =>
    selector(findCurrentItem(items, positionMs, selectedItem, lookaheadMs)),
  );
}
