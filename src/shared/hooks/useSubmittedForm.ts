import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../api/requestError';

interface SubmittedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Validates, then calls `onSubmit`, unless an earlier call is still pending. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why `onSubmit` last rejected. */
  submitError: string | null;
}

/** A form that is validated by `schema` and submitted by a request. */
export function useSubmittedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (output: Output) => Promise<unknown>,
): SubmittedForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  // `gcTime` keeps submitted passwords from staying in the mutation cache.
  const submission = useMutation({
    mutationFn: (output: Output) => onSubmit(output),
    gcTime: 0,
  });
  return {
    form,
    submitForm: () => {
      if (!submission.isPending) {
        form.handleSubmit(output => submission.mutate(output))();
      }
    },
    isSubmitting: submission.isPending,
    submitError: submission.error && getErrorMessage(submission.error),
  };
}
