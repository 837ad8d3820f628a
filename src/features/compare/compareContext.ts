import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';
import type { ComparisonSide } from '../../../domain/frameMapping';
import type { Version } from '../../../domain/schemas/assets';
import type { PictureScale } from '../../../domain/schemas/comparisons';
import type { Playback } from '../playback/hooks/usePlayback';
import type { BySide } from './engine/alignment';

export type CompareView = 'both' | 'wipe' | 'flip';

export type ComparedPlayback = Playback & { version: Version };

/** Two versions on one stage: `from` is the older, and `to` the newer. */
export interface CompareSession {
  playbacks: BySide<ComparedPlayback>;
  /** The Player's version. It has the transport, and takes comments and decisions. */
  activeSide: ComparisonSide;
  audibleSide: ComparisonSide;
  /** Whether both are video or sound. */
  isLinked: boolean;
  /** The version that lacks the moment on screen. */
  missingSideStore: StoreApi<ComparisonSide | null>;
  /** In frames of the newer version, by which the older one runs ahead. Null follows the match. */
  offsetFrames: number | null;
  /** Undefined unless the match has found bars or a crop. */
  pictureScale: PictureScale | undefined;
  views: CompareView[];
  view: CompareView;
  /** From 0 to 1, across the visible part of the picture. */
  wipePosition: SharedValue<number>;
  setView: (view: CompareView) => void;
  flipSides: () => void;
  setAudibleSide: (side: ComparisonSide) => void;
  setOffsetFrames: (offsetFrames: number | null) => void;
  /** Shows these two pages of a document together. The pages after them follow. */
  pairPages: (pages: BySide<number>) => void;
  replaceOlderVersion: (version: Version) => void;
  endComparison: () => void;
}

export const CompareContext = createContext<CompareSession | null>(null);

/** Null outside Compare. */
export function useCompare(): CompareSession | null {
  return useContext(CompareContext);
}
