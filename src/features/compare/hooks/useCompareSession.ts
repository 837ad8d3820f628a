import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import {
  createSoundTimeline,
  OTHER_SIDES,
  type ComparisonSide,
} from '../../../../domain/frameMapping';
import { getFrameDurationMs } from '../../../../domain/frames';
import type { Version } from '../../../../domain/schemas/assets';
import {
  createVersionPair,
  useVersionComparison,
} from '../../../sync/comparisonHooks';
import type { PageOffsets } from '../../playback/documentPaging';
import type { Playback } from '../../playback/hooks/usePlayback';
import { hasPicture, isPlayable } from '../../playback/mediaKinds';
import type { CompareSession, CompareView } from '../compareContext';
import { usePlaybackLink } from './usePlaybackLink';
import { usePlaybackPair, type PlayerTarget } from './usePlaybackPair';

interface Choices {
  view: CompareView;
  /** Null plays the sound of the Player's version. */
  audibleSide: ComparisonSide | null;
  offsetFrames: number | null;
  pageOffsets: PageOffsets;
}

const INITIAL_CHOICES: Choices = {
  view: 'both',
  audibleSide: null,
  offsetFrames: null,
  pageOffsets: {},
};

/** The Player's playback, and the comparison that it is part of, if any. */
export function useCompareSession({
  selectVersion,
  ...target
}: PlayerTarget & { selectVersion: (versionId: string) => void }): {
  playback: Playback;
  compare: CompareSession | null;
  startComparison: (otherVersion: Version) => void;
} {
  const { asset, version } = target;
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const { activePlayback, pair, openPair, closePair } = usePlaybackPair(
    target,
    choices.pageOffsets,
  );
  const wipePosition = useSharedValue(0.5);
  const updateChoices = (change: Partial<Choices>): void =>
    setChoices(current => ({ ...current, ...change }));

  const older = pair?.playbacks.from.version;
  const newer = pair?.playbacks.to.version;
  const isLinked = isPlayable(older) && isPlayable(newer);
  const activeSide = version?.versionId === older?.versionId ? 'from' : 'to';
  const audibleSide = choices.audibleSide ?? activeSide;
  const { offsetFrames } = choices;

  const { result } = useVersionComparison(
    createVersionPair(asset?.projectId ?? '', older, newer),
  );
  const match = offsetFrames === null ? result : null;
  const offsetMs =
    (offsetFrames ?? 0) *
    getFrameDurationMs(newer?.frameTiming ?? createSoundTimeline(0));
  const basis = useMemo(() => match ?? { offsetMs }, [match, offsetMs]);
  const missingSideStore = usePlaybackLink(isLinked ? pair : null, {
    basis,
    transportSide: activeSide,
    audibleSide,
  });

  const activateVersion = ({ versionId }: Version): void => {
    if (!isLinked && versionId !== version?.versionId) {
      activePlayback.controller.pause();
    }
    selectVersion(versionId);
  };

  const compareVersions = (kept: Version, other: Version): void => {
    openPair(kept, other);
    activateVersion(other.versionNumber > kept.versionNumber ? other : kept);
    setChoices(INITIAL_CHOICES);
  };

  const startComparison = (otherVersion: Version): void => {
    if (version) {
      compareVersions(version, otherVersion);
    }
  };
  if (!pair) {
    return { playback: activePlayback, compare: null, startComparison };
  }

  const { from, to } = pair.playbacks;
  const playbacks = {
    from: {
      ...from,
      isSilenced: audibleSide !== 'from',
      skipsAudioFocus: isLinked,
    },
    to: { ...to, isSilenced: audibleSide !== 'to' },
  };
  const views = compact<CompareView | false>([
    'both',
    hasPicture(older) && hasPicture(newer) && 'wipe',
    'flip',
  ]);
  return {
    playback: playbacks[activeSide],
    startComparison,
    compare: {
      playbacks,
      activeSide,
      audibleSide,
      isLinked,
      missingSideStore,
      offsetFrames,
      pictureScale: result?.pictureScale,
      views,
      view: choices.view,
      wipePosition,
      setView: view => {
        updateChoices({ view });
        activateVersion(to.version);
      },
      flipSides: () => {
        updateChoices({ audibleSide: null });
        activateVersion(playbacks[OTHER_SIDES[activeSide]].version);
      },
      setAudibleSide: side => updateChoices({ audibleSide: side }),
      setOffsetFrames: frames => updateChoices({ offsetFrames: frames }),
      replaceOlderVersion: other => compareVersions(to.version, other),
      pairPages: pages =>
        updateChoices({
          pageOffsets: {
            ...choices.pageOffsets,
            [Math.max(1, pages.to)]: pages.from - pages.to,
          },
        }),
      endComparison: () => {
        // The Player's version stays on its page, without the offset.
        const { paging, pagesByAssetId, setPagesByAssetId } = activePlayback;
        if (paging) {
          setPagesByAssetId({
            ...pagesByAssetId,
            [target.assetId]: paging.page,
          });
        }
        closePair();
      },
    },
  };
}
