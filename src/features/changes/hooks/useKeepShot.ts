import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Asset } from '../../../../domain/schemas/assets';
import { listVersions } from '../../../../domain/versions';
import type { PlaybackController } from '../../playback/engine/playbackController';
import { mapPosition } from '../mapPosition';
import { useCutMapping } from './useCutMapping';

/** After a switch of version, moves the playhead to the shot that it was on. */
export function useKeepShot(
  asset: Asset | undefined,
  controller: PlaybackController,
): void {
  const shownId = useStore(controller.store, state => state.versionId);
  const originId = useStore(controller.store, state => state.originVersionId);
  const [newer, older] = (asset ? listVersions(asset) : []).filter(
    ({ versionId }) => versionId === shownId || versionId === originId,
  );
  const { mapping } = useCutMapping(asset?.projectId ?? '', older, newer);
  const side = originId === older?.versionId ? 'from' : 'to';

  useEffect(() => {
    if (mapping && shownId) {
      controller.transfer.correctPosition(shownId, origin =>
        mapPosition(mapping, side, origin),
      );
    }
  }, [controller, mapping, shownId, side]);
}
