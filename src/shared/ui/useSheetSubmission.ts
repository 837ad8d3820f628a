import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../api/requestError';
import { useShowToast } from './Toast';

/**
 * Closes a sheet once `submit` resolves. If the user has dismissed the sheet meanwhile, a failure
 * shows as a toast. Pass the result's `reset` as the sheet's `onClosed`.
 */
export function useSheetSubmission<Input = void>(
  { visible, onClose }: { visible: boolean; onClose: () => void },
  submit: (input: Input) => unknown,
): UseMutationResult<unknown, Error, Input> {
  const showToast = useShowToast();
  return useMutation({
    mutationFn: async (input: Input) => submit(input),
    onSuccess: () => onClose(),
    onError: error => {
      if (!visible) {
        showToast({ message: getErrorMessage(error) });
      }
    },
  });
}
