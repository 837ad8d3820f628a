import { useMutation } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { reorderFields } from '../api/fieldApi';

/** The workspace's fields. A new order shows at once, and reverts with a message if saving fails. */
export function useOrderedFields(
  workspaceId: string,
): [FieldDefinition[], (fields: FieldDefinition[]) => void] {
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();
  const savedFields = useSyncState(
    useShallow(
      state =>
        state.overview?.fields.filter(
          field => field.workspaceId === workspaceId,
        ) ?? [],
    ),
  );
  const reordering = useMutation({
    // Mutations of one scope run in sequence.
    scope: { id: `field-order/${workspaceId}` },
    mutationFn: async (fields: FieldDefinition[]) => {
      await reorderFields(
        api,
        workspaceId,
        fields.map(field => field.id),
      );
      await sync.refreshOverview();
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
  return [
    reordering.isPending ? reordering.variables : savedFields,
    reordering.mutate,
  ];
}
