import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/ui/IconButton';
import { countAttachments } from '../../drafts';
import { useDraftAccess, useDraftState } from '../../hooks/useDraft';
import { useDraftFiles } from '../../hooks/useDraftFiles';
import { AttachmentTile } from '../attachments/AttachmentTile';
import { LocalFileTile } from '../attachments/LocalFileTile';
import { StripGroup } from './ComposerStrip';

function RemoveButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('comments');
  return (
    <IconButton
      icon="close"
      iconSize={18}
      color="inkSoft"
      label={t('composer.remove', { name })}
      onPress={onPress}
    />
  );
}

export function DraftAttachments(): ReactNode {
  const { removeFile } = useDraftFiles();
  const { updateDraft } = useDraftAccess();
  const files = useDraftState(draft => draft.files);
  const uploaded = useDraftState(draft => draft.uploadedAttachments);
  const isShown = useDraftState(
    draft => !draft.edit && countAttachments(draft) > 0,
  );
  if (!isShown) {
    return null;
  }
  return (
    <StripGroup>
      {uploaded.map(attachment => (
        <AttachmentTile
          key={attachment.key}
          name={attachment.name}
          sizeBytes={attachment.size}
          mime={attachment.mime}
          previewUri={null}
          trailing={
            <RemoveButton
              name={attachment.name}
              onPress={() =>
                updateDraft({
                  uploadedAttachments: without(uploaded, attachment),
                })
              }
            />
          }
        />
      ))}
      {files.map(file => (
        <LocalFileTile
          key={file.id}
          file={file}
          trailing={
            <RemoveButton name={file.name} onPress={() => removeFile(file)} />
          }
        />
      ))}
    </StripGroup>
  );
}
