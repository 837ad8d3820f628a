import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a react-hook-form field. Its validation error takes precedence over `error`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactNode {
  'use no memo';
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
