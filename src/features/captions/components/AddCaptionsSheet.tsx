import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCaptionFileName } from '../../../../domain/captionFiles';
import type { Asset } from '../../../../domain/schemas/assets';
import { useDevice } from '../../../shared/device/device';
import {
  groupMenuItems,
  MenuSheet,
  type MenuItem,
} from '../../../shared/ui/MenuSheet';
import { useShowToast } from '../../../shared/ui/Toast';
import { useFolderAssets } from '../../../sync/recordHooks';
import { useEnqueueUploads } from '../../transfers/hooks/useEnqueueUploads';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';
import { useTrackCommands } from '../hooks/useTrackCommands';

interface Props {
  visible: boolean;
  /** The captions join its newest version. */
  video: Asset;
  onFileChosen: () => void;
  onClose: () => void;
}

/** Offers an upload, and the caption files in the video's folder. */
export function AddCaptionsSheet({
  video,
  onFileChosen,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useTranslation('captions', { keyPrefix: 'add' });
  const { projectId, folderId, versionId, captionTracks = [] } = video;
  const device = useDevice();
  const showToast = useShowToast();
  const pickFiles = usePickFiles();
  const enqueueUploads = useEnqueueUploads();
  const { addTrack } = useTrackCommands(projectId);
  const storedFiles = useFolderAssets(projectId, folderId).filter(
    ({ id, cueCount }) =>
      cueCount && !captionTracks.some(track => track.assetId === id),
  );

  const uploadCaptionFile = async (): Promise<void> => {
    const [file] = await pickFiles('documents', { limit: 1 });
    if (!file) {
      return;
    }
    onFileChosen();
    if (isCaptionFileName(file.name)) {
      await enqueueUploads([
        { file, projectId, folderId, captionedVersionId: versionId },
      ]);
      showToast({ message: t('uploading', { name: file.name }) });
    } else {
      device.releaseFile(file);
      showToast({ message: t('wrongType') });
    }
  };

  const items: MenuItem[] = [
    {
      icon: 'upload',
      label: t('upload'),
      description: t('formats'),
      onSelect: uploadCaptionFile,
    },
    ...groupMenuItems(
      sortBy(storedFiles, ['name']).map(file => ({
        icon: 'closed-caption-outline',
        label: file.name,
        onSelect: () => {
          onFileChosen();
          addTrack(versionId, file.id);
        },
      })),
    ),
  ];
  return <MenuSheet {...sheetProps} title={t('title')} items={items} />;
}
