import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShareDetails } from '../../../../../domain/schemas/shares';
import {
  formatAuthorName,
  formatBytes,
  formatDate,
} from '../../../../shared/format';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { AssetRow } from '../../../../shared/ui/AssetRow';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useFolderName } from '../../hooks/useFolderName';

export function ReceivedFileList({
  share: { projectId, uploadFolderId, uploadLimitBytes, receivedFiles },
}: {
  share: ShareDetails;
}): ReactNode {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const folderName = useFolderName(projectId, uploadFolderId);
  const { visibleItems, moreButton } = useLimitedList(receivedFiles);
  return (
    <RowGroup title={t('uploads.received', { count: receivedFiles.length })}>
      {folderName !== null && (
        <Row
          icon="upload"
          label={t('uploads.folder')}
          value={folderName}
          description={t('uploads.usage', {
            used: formatBytes(sumBy(receivedFiles, file => file.sizeBytes)),
            limit: formatBytes(uploadLimitBytes),
          })}
        />
      )}
      {visibleItems.map(({ target, ...file }, index) => (
        <AssetRow
          key={receivedFiles.length - index}
          chevron={target !== null}
          asset={{ ...file, versionNumber: 1 }}
          description={[
            formatAuthorName(file),
            formatBytes(file.sizeBytes),
            target ? formatDate(file.createdAt) : t('uploads.deleted'),
          ].join(' · ')}
          onPress={
            target
              ? () => navigation.navigate('Player', { projectId, ...target })
              : undefined
          }
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}
