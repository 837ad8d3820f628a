import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  HiddenAsset,
  Share,
  UpdateShareRequest,
} from '../../../../domain/schemas/shares';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { useAssertSeenVersions } from '../../../sync/useVersionCheck';
import { fetchShareDetails, updateShare } from '../api/sharesApi';
import { useRefreshShares } from './useShareQueries';

/** Saves one change outside the editor. A failure shows as a toast. `addableAssets` are those that it may add. */
export function useUpdateShare(
  shareId: string,
  addableAssets: HiddenAsset[] = [],
): UseMutationResult<Share, Error, UpdateShareRequest> {
  const api = useApi();
  const showToast = useShowToast();
  const refreshShares = useRefreshShares();
  const assertSeenVersions = useAssertSeenVersions(addableAssets);
  return useMutation({
    mutationFn: async request => {
      const { addedAssetIds } = request;
      if (addedAssetIds) {
        const { hiddenAssets } = await fetchShareDetails(api, shareId);
        assertSeenVersions(
          hiddenAssets.filter(({ id }) => addedAssetIds.includes(id)),
        );
      }
      return updateShare(api, shareId, request);
    },
    onSuccess: refreshShares,
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
}
