import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  Share,
  UpdateShareRequest,
} from '../../../../domain/schemas/shares';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { updateShare } from '../api/sharesApi';
import { useRefreshShares } from './useShareQueries';

/** Saves one change outside the editor. A failure shows as a toast. */
export function useUpdateShare(
  shareId: string,
): UseMutationResult<Share, Error, UpdateShareRequest> {
  const api = useApi();
  const showToast = useShowToast();
  const refreshShares = useRefreshShares();
  return useMutation({
    mutationFn: request => updateShare(api, shareId, request),
    onSuccess: refreshShares,
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
}
