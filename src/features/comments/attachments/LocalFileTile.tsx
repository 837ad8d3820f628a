import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile } from '../../../shared/device/files';
import { AttachmentTile } from './AttachmentTile';

interface Props {
  file: LocalFile;
  trailing?: ReactNode;
}

/** An attachment that is still on the device. */
export function LocalFileTile({ file, trailing }: Props): ReactNode {
  const { getPreviewUri } = useDevice();
  const { data: previewUri = null } = useQuery({
    queryKey: [...cacheKeys.comments, 'localPreview', file.id],
    queryFn: () => getPreviewUri(file),
    staleTime: Infinity,
  });
  return (
    <AttachmentTile
      name={file.name}
      sizeBytes={file.sizeBytes}
      mime={file.mime}
      previewUri={previewUri}
      trailing={trailing}
    />
  );
}
