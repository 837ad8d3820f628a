import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { isCaptionFileName } from '../../../domain/captionFiles';
import type { MediaKind } from '../../../domain/schemas/media';
import { useMediaUrlResolver } from '../api/viewerContext';
import { useDevice } from '../device/device';
import { RADIUS } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { PreviewErrorCover } from './PreviewErrorCover';

export const KIND_ICONS = {
  video: 'movie-outline',
  image: 'image-outline',
  audio: 'graphic-eq',
  file: 'draft-outline',
  captions: 'closed-caption-outline',
  folder: 'folder',
  collection: 'bookmark-outline',
} satisfies Record<MediaKind | 'captions' | 'folder' | 'collection', IconName>;

export function getIconKind({
  kind,
  name,
}: {
  kind: MediaKind;
  name: string;
}): keyof typeof KIND_ICONS {
  return kind === 'file' && isCaptionFileName(name) ? 'captions' : kind;
}

interface Props {
  thumbKey: string | null;
  /** Chooses the icon shown when there is no picture. */
  kind: keyof typeof KIND_ICONS;
  resizeMode?: 'cover' | 'contain';
  previewError?: string | null;
  /** How many lines of `previewError` fit. */
  errorLineCount?: number;
  style: StyleProp<ViewStyle>;
  /** Badges, drawn over the picture. */
  children?: ReactNode;
}

export function MediaThumbnail({
  thumbKey,
  kind,
  resizeMode = 'cover',
  previewError,
  errorLineCount = 0,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { CachedImage } = useDevice();
  const resolveMediaUrl = useMediaUrlResolver();
  return (
    <View style={[styles.frame, style]}>
      {thumbKey !== null && (
        <CachedImage uri={resolveMediaUrl(thumbKey)} resizeMode={resizeMode} />
      )}
      {previewError ? (
        <PreviewErrorCover reason={previewError} lineCount={errorLineCount} />
      ) : (
        thumbKey === null && (
          <Icon
            name={KIND_ICONS[kind]}
            size={28}
            color={
              kind === 'folder' || kind === 'collection' ? 'tint' : 'inkSoft'
            }
          />
        )
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.well,
  },
}));
