import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../api/requestError';
import { SPACE } from '../theme/metrics';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useSheetSubmission } from './useSheetSubmission';

interface FormProps {
  label: string;
  submitLabel: string;
  initialText?: string;
  inputProps?: Partial<TextFieldProps>;
  /** Its result shows while typing, and does not prevent submitting. */
  getWarning?: (text: string) => string | undefined;
  /** Shown between the field and the button. */
  options?: ReactNode;
}

interface Props<Value> extends FormProps {
  visible: boolean;
  title: string;
  /** Shown above the field. */
  message?: string;
  /** Shown below the button, for another way on. */
  children?: ReactNode;
  /** Parses the text; its first issue is shown inline. */
  schema: z.ZodType<Value, string>;
  /** The sheet closes when this resolves. If it rejects, the text stays and the error shows. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
}

function describeError(error: Error): string | undefined {
  return error instanceof z.ZodError
    ? error.issues[0]?.message
    : getErrorMessage(error);
}

export function PromptForm({
  label,
  submitLabel,
  initialText = '',
  inputProps,
  getWarning,
  options,
  submission,
}: FormProps & {
  submission: UseMutationResult<unknown, Error, string>;
}): ReactNode {
  const [text, setText] = useState(initialText);
  const submitText = (): void => {
    if (!submission.isPending) {
      submission.mutate(text);
    }
  };
  const currentError = submission.variables === text ? submission.error : null;
  const warning = getWarning?.(text);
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
      {warning !== undefined && (
        <Text role="alert" size={13} weight="medium" color="needsReview">
          {warning}
        </Text>
      )}
      {options}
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
  message,
  children,
  schema,
  onSubmit,
  onClose,
  ...formProps
}: Props<Value>): ReactNode {
  const submission = useSheetSubmission({ visible, onClose }, (text: string) =>
    onSubmit(schema.parse(text)),
  );
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      onClosed={submission.reset}
    >
      {message !== undefined && (
        <Text color="inkSoft" style={styles.message}>
          {message}
        </Text>
      )}
      <PromptForm {...formProps} submission={submission} />
      {children && <View style={styles.alternative}>{children}</View>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  message: { marginBottom: SPACE.md },
  alternative: { marginTop: SPACE.xs },
});
