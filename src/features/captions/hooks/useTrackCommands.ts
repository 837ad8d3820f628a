import { useTranslation } from 'react-i18next';
import type { CaptionTrack } from '../../../../domain/schemas/captions';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import {
  addCaptionTrack,
  removeCaptionTrack,
  setCaptionTrackShared,
} from '../api/captionsApi';

const UNDO_TOAST_MS = 8000;

/** Each reports its result or its error in a toast. */
interface TrackCommands {
  addTrack(versionId: string, fileId: string): void;
  removeTrack(versionId: string, track: CaptionTrack): void;
  setTracksShared(tracks: CaptionTrack[], isShared: boolean): void;
}

export function useTrackCommands(projectId: string): TrackCommands {
  const { t } = useTranslation(['captions', 'common']);
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();

  async function reportResult(
    request: Promise<void>,
    toast: Parameters<typeof showToast>[0],
  ): Promise<void> {
    try {
      await request;
      await sync.pullProject(projectId);
      showToast(toast);
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  }

  async function requestSharing(
    tracks: CaptionTrack[],
    isShared: boolean,
  ): Promise<void> {
    for (const { id } of tracks) {
      await setCaptionTrackShared(api, id, isShared);
    }
  }

  const addTrack: TrackCommands['addTrack'] = (versionId, fileId) =>
    reportResult(addCaptionTrack(api, versionId, fileId), {
      message: t('add.done'),
    });

  return {
    addTrack,
    removeTrack: (versionId, { id, assetId }) =>
      reportResult(removeCaptionTrack(api, id), {
        message: t('remove.done'),
        durationMs: UNDO_TOAST_MS,
        action: assetId
          ? {
              label: t('common:undo'),
              onPress: () => addTrack(versionId, assetId),
            }
          : undefined,
      }),
    setTracksShared: (tracks, isShared) =>
      reportResult(requestSharing(tracks, isShared), {
        message: t(isShared ? 'sharing.shared' : 'sharing.withheld'),
      }),
  };
}
