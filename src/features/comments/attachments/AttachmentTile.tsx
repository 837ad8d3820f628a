import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../shared/device/device';
import { formatBytes } from '../../../shared/format';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

const ICONS_BY_MEDIA_TYPE: Record<string, IconName> = {
  image: 'image-outline',
  video: 'movie-outline',
  audio: 'graphic-eq',
};

interface Props {
  name: string;
  sizeBytes: number;
  mime: string;
  previewUri: string | null;
  trailing?: ReactNode;
}

export function AttachmentTile({
  name,
  sizeBytes,
  mime,
  previewUri,
  trailing,
}: Props): ReactNode {
  const styles = useStyles();
  const { CachedImage } = useDevice();
  const [mediaType = ''] = mime.split('/');
  return (
    <View style={styles.tile}>
      <View style={styles.picture}>
        <Icon
          name={ICONS_BY_MEDIA_TYPE[mediaType] ?? 'draft-outline'}
          color="inkSoft"
        />
        {previewUri !== null && (
          <CachedImage uri={previewUri} resizeMode="cover" />
        )}
      </View>
      <View style={styles.labels}>
        <Text
          size={12}
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {name}
        </Text>
        <Text size={11} color="inkSoft">
          {formatBytes(sizeBytes)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  tile: {
    maxWidth: 210,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  picture: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  labels: { flexShrink: 1, paddingHorizontal: 8 },
}));
