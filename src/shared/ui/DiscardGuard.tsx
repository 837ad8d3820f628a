import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any way of leaving the screen drops unsaved changes. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      destructive
      visible={blockedAction !== null}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('unsaved.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
