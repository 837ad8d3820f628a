import { useState } from 'react';
import type { ComparisonSide } from '../../../../domain/frameMapping';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { listVersions } from '../../../../domain/versions';
import type { PageOffsets } from '../../playback/documentPaging';
import { usePlayback, type Playback } from '../../playback/hooks/usePlayback';
import type { ComparedPlayback } from '../compareContext';
import type { BySide } from '../engine/alignment';

export interface PlayerTarget {
  assetId: string;
  asset: Asset | undefined;
  version: Version | undefined;
  isActive: boolean;
}

export interface PlaybackPair {
  playbacks: BySide<ComparedPlayback>;
  /** The version that was on screen first, whose position the other one takes. */
  originSide: ComparisonSide;
}

interface Slots {
  /** The versions in the first and the second playback, while there are two. */
  versionIds: string[] | null;
  originId?: string;
  /** The playback that has the Player's version. */
  activeIndex: number;
}

interface PairedPlayback {
  activePlayback: Playback;
  pair: PlaybackPair | null;
  /** `kept` must be loaded, and stays in its playback. */
  openPair: (kept: Version, other: Version) => void;
  closePair: () => void;
}

/**
 * The Player's two playbacks, of which one is idle outside Compare. Selecting the other version of a
 * pair reloads neither. The pair closes when the Player leaves both versions, or one is removed.
 */
export function usePlaybackPair(
  { assetId, asset, version, isActive }: PlayerTarget,
  olderPageOffsets: PageOffsets,
): PairedPlayback {
  const [slots, setSlots] = useState<Slots>({
    versionIds: null,
    activeIndex: 0,
  });
  const getSlotIndex = (loaded: Version | undefined): number =>
    slots.versionIds?.findIndex(id => id === loaded?.versionId) ?? -1;
  const [newer, older] = (asset ? listVersions(asset) : []).filter(
    listed => getSlotIndex(listed) >= 0,
  );
  const isPaired = older !== undefined && getSlotIndex(version) >= 0;
  const activeIndex = isPaired ? getSlotIndex(version) : slots.activeIndex;
  const closePair = (): void => setSlots({ versionIds: null, activeIndex });
  if (slots.versionIds && !isPaired) {
    closePair();
  } else if (activeIndex !== slots.activeIndex) {
    setSlots({ ...slots, activeIndex });
  }

  const otherVersion = isPaired
    ? [older, newer].find(paired => getSlotIndex(paired) !== activeIndex)
    : undefined;
  const getPageOffsets = (index: number): PageOffsets | undefined =>
    isPaired && getSlotIndex(older) === index ? olderPageOffsets : undefined;
  const first = usePlayback(
    assetId,
    activeIndex === 0 ? version : otherVersion,
    isActive,
    { pageOffsets: getPageOffsets(0) },
  );
  const second = usePlayback(
    assetId,
    activeIndex === 1 ? version : otherVersion,
    isActive,
    { primary: first, pageOffsets: getPageOffsets(1) },
  );
  const getPlayback = (paired: Version): ComparedPlayback => ({
    ...(getSlotIndex(paired) === 0 ? first : second),
    version: paired,
  });

  return {
    activePlayback: activeIndex === 0 ? first : second,
    pair:
      isPaired && newer
        ? {
            playbacks: { from: getPlayback(older), to: getPlayback(newer) },
            originSide: older.versionId === slots.originId ? 'from' : 'to',
          }
        : null,
    openPair: (kept, other) => {
      const keptIndex = isPaired ? getSlotIndex(kept) : activeIndex;
      const versions = keptIndex === 0 ? [kept, other] : [other, kept];
      setSlots({
        versionIds: versions.map(({ versionId }) => versionId),
        originId: kept.versionId,
        activeIndex,
      });
    },
    closePair,
  };
}
