import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../api/requestError';
import { SPACE } from '../theme/metrics';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface FormProps<Value> {
  label: string;
  submitLabel: string;
  initialText?: string;
  /** Parses the text; its first issue is shown inline. */
  schema: z.ZodType<Value, string>;
  inputProps?: Partial<TextFieldProps>;
  /** The sheet closes when this resolves. If it rejects, the text stays and the error shows. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
}

function describeError(error: Error): string | undefined {
  return error instanceof z.ZodError
    ? error.issues[0]?.message
    : getErrorMessage(error);
}

function PromptForm<Value>({
  label,
  submitLabel,
  initialText = '',
  schema,
  inputProps,
  onSubmit,
  onClose,
}: FormProps<Value>): ReactNode {
  const [text, setText] = useState(initialText);
  const submission = useMutation({
    mutationFn: async (typedText: string) => onSubmit(schema.parse(typedText)),
    onSuccess: () => onClose(),
  });
  const submitText = (): void => {
    if (!submission.isPending) {
      submission.mutate(text);
    }
  };
  const currentError = submission.variables === text ? submission.error : null;
  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...inputProps}
        label={label}
        value={text}
        error={currentError && describeError(currentError)}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button
        label={submitLabel}
        busy={submission.isPending}
        onPress={submitText}
      />
    </View>
  );
}

/** Asks for one line of text, such as a name. */
export function PromptSheet<Value>({
  visible,
  title,
  ...formProps
}: FormProps<Value> & { visible: boolean; title: string }): ReactNode {
  return (
    <Sheet visible={visible} title={title} onClose={formProps.onClose}>
      <PromptForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
});
