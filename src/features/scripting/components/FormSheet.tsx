import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Sheet } from '../../../shared/ui/Sheet';

interface Props {
  visible: boolean;
  title: string;
  submitLabel: string;
  submitForm: () => void;
  isSubmitting: boolean;
  submitError: string | null;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for the fields of a `useSubmittedForm`, with its error and button always in view. */
export function FormSheet({
  submitLabel,
  submitForm,
  isSubmitting,
  submitError,
  children,
  ...sheetProps
}: Props): ReactNode {
  const footer = (
    <>
      <InlineError message={submitError} />
      <Button label={submitLabel} busy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <View style={styles.fields}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
});
