import { createStore } from 'zustand/vanilla';
import type { PlaybackController } from '../playback/engine/playbackController';
import type { ChangeItem } from './changeItems';
import { playChanges } from './playChanges';

interface NavigatorState {
  /** The last one tapped. It decides between changes that overlap. */
  selectedItem: ChangeItem | null;
  /** Whether "Play changes" is running. */
  isPlaying: boolean;
  isListOpen: boolean;
}

/** Moves one playhead from change to change. */
export class ChangeNavigator {
  readonly store = createStore<NavigatorState>(() => ({
    selectedItem: null,
    isPlaying: false,
    isListOpen: false,
  }));
  private endPlayback: (() => void) | undefined;

  constructor(
    private readonly controller: PlaybackController,
    /** In Compare, where it shows what was cut out. */
    private readonly olderController?: PlaybackController,
  ) {}

  selectItem(item: ChangeItem): void {
    this.store.setState({ selectedItem: item });
    if (item.change.kind === 'removed' && this.olderController) {
      this.olderController.showPosition({
        positionMs: item.sourceStartMs,
        frame: item.change.fromFrame,
      });
    } else if (item.position) {
      this.controller.showPosition(item.position);
    }
  }

  playItems(items: ChangeItem[]): void {
    this.stopSkipping();
    this.endPlayback = playChanges(this.controller, items, () =>
      this.store.setState({ isPlaying: false }),
    );
    this.store.setState({ isPlaying: true, selectedItem: null });
  }

  /** Ends "Play changes" without pausing. */
  stopSkipping(): void {
    this.endPlayback?.();
  }
}
