import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../../domain/schemas/comments';
import { formatBytes } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { Touchable } from '../../../shared/ui/Touchable';
import type { CommentView } from '../../../sync/commentEdits';
import { useAttachmentPreview } from './useAttachmentPreview';
import { useDownloadAttachment } from './useDownloadAttachment';
import { AttachmentTile } from './AttachmentTile';
import { LocalFileTile } from './LocalFileTile';
import { UploadStatus } from './UploadStatus';

interface Props {
  comment: CommentView;
  onPreview: (attachment: Attachment) => void;
}

/** A tap previews a picture, and downloads any other file. */
function UploadedTile({
  attachment,
  onPreview,
}: Pick<Props, 'onPreview'> & { attachment: Attachment }): ReactNode {
  const { t } = useTranslation('comments');
  const downloadAttachment = useDownloadAttachment();
  const { name, size, mime } = attachment;
  const previewUri = useAttachmentPreview(attachment, 'thumbnail');
  return (
    <Touchable
      aria-label={t(
        previewUri ? 'attachments.preview' : 'attachments.downloadNamed',
        { name, size: formatBytes(size) },
      )}
      onPress={() =>
        previewUri ? onPreview(attachment) : downloadAttachment(attachment)
      }
    >
      <AttachmentTile
        name={name}
        sizeBytes={size}
        mime={mime}
        previewUri={previewUri}
      />
    </Touchable>
  );
}

export function CommentAttachments({ comment, onPreview }: Props): ReactNode {
  const { id, attachments, localFiles } = comment;
  return (
    <View style={styles.section}>
      <View style={styles.tiles}>
        {localFiles
          ? localFiles.map(file => <LocalFileTile key={file.id} file={file} />)
          : attachments.map(attachment => (
              <UploadedTile
                key={attachment.key}
                attachment={attachment}
                onPreview={onPreview}
              />
            ))}
      </View>
      {localFiles && <UploadStatus commentId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.xs, gap: SPACE.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
