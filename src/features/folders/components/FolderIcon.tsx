import type { ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../i18n';
import type { ColorName } from '../../../shared/theme/palette';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { useSyncState } from '../../../sync/syncContext';

export function useIsFollowed(folderId: string): boolean {
  return useSyncState(({ overview }) =>
    (overview?.followedFolders ?? []).some(
      share => share.folderId === folderId,
    ),
  );
}

interface Props {
  folderId: string;
  /** For a folder that no share follows. */
  name?: IconName;
  size?: number;
  color: ColorName;
}

export function FolderIcon({
  folderId,
  name = 'folder',
  ...iconProps
}: Props): ReactNode {
  return useIsFollowed(folderId) ? (
    <View accessible role="img" aria-label={i18n.t('shares:audience.mark')}>
      <Icon name="folder-shared" {...iconProps} />
    </View>
  ) : (
    <Icon name={name} {...iconProps} />
  );
}
