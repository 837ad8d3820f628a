import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../../domain/schemas/assets';
import type { PickSource } from '../../../shared/device/files';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { AudienceNotice } from '../../../sync/AudienceNotice';
import { useEnqueueUploads } from '../../transfers/hooks/useEnqueueUploads';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';

interface Props {
  visible: boolean;
  asset: Asset;
  onClose: () => void;
}

/** Picks one file, and queues it as the next version of `asset`. */
export function NewVersionSheet({ visible, asset, onClose }: Props): ReactNode {
  const { t } = useTranslation('versions');
  const pickFiles = usePickFiles();
  const enqueueUploads = useEnqueueUploads();

  const uploadVersion = async (source: PickSource): Promise<void> => {
    const { id: assetId, projectId, folderId } = asset;
    const [file] = await pickFiles(source, { limit: 1 });
    if (file) {
      await enqueueUploads([{ file, projectId, folderId, assetId }]);
    }
  };

  return (
    <MenuSheet
      visible={visible}
      title={t('upload.title', { name: asset.name })}
      header={
        <AudienceNotice
          isNewVersion
          folder={{ id: asset.folderId, projectId: asset.projectId }}
        />
      }
      onClose={onClose}
      items={[
        {
          icon: 'photo-library-outline',
          label: t('upload.library'),
          onSelect: () => uploadVersion('library'),
        },
        {
          icon: 'draft-outline',
          label: t('upload.documents'),
          onSelect: () => uploadVersion('documents'),
        },
      ]}
    />
  );
}
