import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Version } from '../../../../domain/schemas/assets';
import { RADIUS } from '../../../shared/theme/metrics';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';

export function VersionThumbnail({ version }: { version: Version }): ReactNode {
  return (
    <MediaThumbnail
      thumbKey={version.thumbKey}
      kind={version.kind}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 48, borderRadius: RADIUS.sm },
});
