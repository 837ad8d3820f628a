import { useMutation, useMutationState } from '@tanstack/react-query';
import { useId } from 'react';
import { getErrorMessage } from '../api/requestError';

interface PendingChanges<Change> {
  /** Not yet saved, oldest first. Show them on top of the saved state. */
  pendingChanges: Change[];
  submitChange: (change: Change) => void;
}

/**
 * For switches that respond at once and save in order. `saveChange` must resolve only once the
 * saved state includes the change. A failed change is dropped, so its switch moves back.
 */
export function usePendingChanges<Change>(
  saveChange: (change: Change) => Promise<unknown>,
  onFailure: (failure: { message: string }) => void,
): PendingChanges<Change> {
  const id = useId();
  const { mutate } = useMutation({
    mutationKey: [id],
    scope: { id },
    mutationFn: (change: Change) => saveChange(change),
    onError: error => onFailure({ message: getErrorMessage(error) }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: [id], status: 'pending' },
    select: mutation => mutation.state.variables as Change,
  });
  return { pendingChanges, submitChange: mutate };
}
