import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../shared/theme/metrics';
import { Banner } from '../shared/ui/Banner';
import {
  describeAudience,
  useFollowingShares,
  type FolderRef,
} from './followedFolders';
import { useSyncState } from './syncContext';

interface Props {
  folder: FolderRef;
  /** Counts only the shares that show new versions at once. */
  isNewVersion?: boolean;
}

/** For a sheet that puts files into `folder`: says who will see them, if a share follows it. */
export function AudienceNotice({ folder, isNewVersion }: Props): ReactNode {
  const shares = useFollowingShares(folder).filter(
    share => share.autoUpdate || !isNewVersion,
  );
  const message = useSyncState(state => describeAudience(state, shares));
  return (
    message !== null && (
      <View style={styles.notice}>
        <Banner tone="info" icon="link" message={message} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
});
