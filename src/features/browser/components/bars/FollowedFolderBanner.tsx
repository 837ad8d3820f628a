import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Folder } from '../../../../../domain/schemas/folders';
import { Banner } from '../../../../shared/ui/Banner';
import {
  describeAudience,
  useFollowingShares,
} from '../../../../sync/followedFolders';
import { usePermissions } from '../../../../sync/overviewHooks';
import { useSyncState } from '../../../../sync/syncContext';

/** For those who may share, it opens the share that it names. */
export function FollowedFolderBanner({
  folder,
}: {
  folder: Folder;
}): ReactNode {
  const navigation = useNavigation();
  const shares = useFollowingShares(folder);
  const message = useSyncState(state => describeAudience(state, shares));
  const canShare = usePermissions(folder.projectId).includes('manageShares');
  const shareId = shares[0]?.shareId;
  if (!message || !shareId) {
    return null;
  }
  const openShare = (): void =>
    navigation.navigate('ShareDetails', { shareId });
  return (
    <Banner
      tone="info"
      icon="link"
      message={message}
      onPress={canShare ? openShare : undefined}
    />
  );
}
