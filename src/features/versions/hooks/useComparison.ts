import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Version } from '../../../../domain/schemas/assets';
import { listVersions } from '../../../../domain/versions';
import { hasPicture } from '../../playback/mediaKinds';
import type { VersionTarget } from '../sessionContext';

export type ComparisonView = 'older' | 'wipe' | 'newer';

export interface Comparison {
  older: Version;
  newer: Version;
  /** In `wipe` the Player shows `newer`, and `older` is drawn over its left part. */
  view: ComparisonView;
  canWipe: boolean;
  wipePosition: SharedValue<number>;
  setView: (view: ComparisonView) => void;
  endComparison: () => void;
}

/** A comparison of two versions. It ends when the Player leaves both, or one is removed. */
export function useComparison({
  asset,
  version,
  playback: { controller },
  selectVersion,
}: VersionTarget): {
  comparison: Comparison | null;
  startComparison: (otherVersion: Version) => void;
} {
  const [versionIds, setVersionIds] = useState<string[] | null>(null);
  const [isWipeRequested, setIsWipeRequested] = useState(false);
  const wipePosition = useSharedValue(0.5);

  const [newer, older] = (asset ? listVersions(asset) : []).filter(
    ({ versionId }) => versionIds?.includes(versionId),
  );
  const isComparing = Boolean(
    older && version && versionIds?.includes(version.versionId),
  );
  if (versionIds && !isComparing) {
    setVersionIds(null);
  }

  const showVersion = ({ versionId }: Version, withWipe: boolean): void => {
    selectVersion(versionId);
    setIsWipeRequested(withWipe);
    if (withWipe) {
      controller.pauseAtExactFrame();
    }
  };

  const startComparison = (otherVersion: Version): void => {
    if (version) {
      const isOtherNewer = otherVersion.versionNumber > version.versionNumber;
      setVersionIds([version.versionId, otherVersion.versionId]);
      showVersion(
        isOtherNewer ? otherVersion : version,
        hasPicture(version) && hasPicture(otherVersion),
      );
    }
  };

  if (!isComparing || !newer || !older) {
    return { comparison: null, startComparison };
  }
  const canWipe = hasPicture(older) && hasPicture(newer);
  const newerView = canWipe && isWipeRequested ? 'wipe' : 'newer';
  return {
    startComparison,
    comparison: {
      older,
      newer,
      view: version?.versionId === older.versionId ? 'older' : newerView,
      canWipe,
      wipePosition,
      setView: view =>
        showVersion(view === 'older' ? older : newer, view === 'wipe'),
      endComparison: () => setVersionIds(null),
    },
  };
}
