import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { Button } from '../../../shared/ui/Button';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Header } from '../../../shared/ui/Header';
import type { DrawingEditor } from '../drawingEditor';

interface Props {
  editor: DrawingEditor;
  subtitle?: string;
  onSave: () => void;
  onCancel: () => void;
}

export function AnnotationHeader({
  editor,
  subtitle,
  onSave,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation(['annotations', 'common']);
  const { strokes, initialStrokes } = useStore(editor.store);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChanges = !isEqual(strokes, initialStrokes);

  const requestCancel = (): void =>
    hasChanges ? setIsConfirming(true) : onCancel();
  useHardwareBack(true, requestCancel);

  return (
    <>
      <Header
        title={t('title')}
        subtitle={subtitle}
        leading={
          <Button
            variant="quiet"
            label={t('common:cancel')}
            onPress={requestCancel}
          />
        }
        trailing={
          <Button
            variant="plain"
            label={t('common:save')}
            disabled={!hasChanges}
            onPress={onSave}
          />
        }
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('common:discard')}
        cancelLabel={t('keepDrawing')}
        onConfirm={onCancel}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
