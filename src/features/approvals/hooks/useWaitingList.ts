import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';
import type { WaitingList } from '../../../../domain/schemas/approvals';
import { useApi, useViewer } from '../../../shared/api/viewerContext';
import { useSyncState } from '../../../sync/syncContext';
import { buildWaitingListQuery } from '../api/approvalsApi';
import { selectUndecidedVersions } from '../waitingRows';

export interface WaitingListState {
  list: WaitingList | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Refetches only while the screen is focused. A decision leaves the list at once, online or not. */
export function useWaitingList(): WaitingListState {
  const { authorId } = useViewer().author;
  const { data, error, refetch } = useQuery({
    ...buildWaitingListQuery(useApi()),
    enabled: useIsFocused(),
  });
  const forYou = useSyncState(
    useShallow(state =>
      selectUndecidedVersions(state, data?.forYou ?? [], authorId),
    ),
  );
  return { list: data && { ...data, forYou }, error, refetch };
}
