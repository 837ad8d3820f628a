import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import type { ShareFormControl } from '../../shareForm';

/** Asks before any way of leaving the screen drops unsaved changes. */
export function DiscardGuard({
  control,
}: {
  control: ShareFormControl;
}): ReactNode {
  const { t } = useTranslation(['shares', 'common']);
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
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      confirmLabel={t('common:discard')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
