import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ATTACHMENTS } from '../../../../../domain/limits';
import { IconButton } from '../../../../shared/ui/IconButton';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useDraftState } from '../../drafts/useDraft';
import { useDraftFiles } from '../hooks/useDraftFiles';

export function AttachButton(): ReactNode {
  const { t } = useTranslation('comments');
  const showToast = useShowToast();
  const { attachFiles } = useDraftFiles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEditing = useDraftState(draft => draft.edit !== null);
  const isFull = useDraftState(draft => draft.files.length >= MAX_ATTACHMENTS);
  if (isEditing) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="attach-file"
        label={t('composer.attach')}
        onPress={() =>
          isFull
            ? showToast({ message: t('attachments.tooMany') })
            : setIsMenuOpen(true)
        }
      />
      <MenuSheet
        visible={isMenuOpen}
        title={t('attachments.title')}
        items={[
          {
            icon: 'image-outline',
            label: t('attachments.photos'),
            onSelect: () => attachFiles('library'),
          },
          {
            icon: 'draft-outline',
            label: t('attachments.files'),
            onSelect: () => attachFiles('documents'),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
