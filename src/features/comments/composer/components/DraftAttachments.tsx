import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/ui/IconButton';
import { useDraftState } from '../../drafts/useDraft';
import { useDraftFiles } from '../hooks/useDraftFiles';
import { LocalFileTile } from '../../attachments/LocalFileTile';
import { StripGroup } from './ComposerStrip';

export function DraftAttachments(): ReactNode {
  const { t } = useTranslation('comments');
  const { removeFile } = useDraftFiles();
  const files = useDraftState(draft => draft.files);
  const isEditing = useDraftState(draft => draft.edit !== null);
  if (isEditing || files.length === 0) {
    return null;
  }
  return (
    <StripGroup>
      {files.map(file => (
        <LocalFileTile
          key={file.id}
          file={file}
          trailing={
            <IconButton
              icon="close"
              iconSize={18}
              color="inkSoft"
              label={t('composer.remove', { name: file.name })}
              onPress={() => removeFile(file)}
            />
          }
        />
      ))}
    </StripGroup>
  );
}
