import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import type { Version } from '../../../../domain/schemas/assets';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { Text } from '../../../shared/ui/Text';
import { MediaSurface } from '../../playback/components/stage/MediaSurface';
import { PictureLayer } from '../../playback/components/stage/PictureLayer';
import type { Position } from '../../playback/engine/clip';
import { usePlayback } from '../../playback/hooks/usePlayback';
import { useRendition } from '../../playback/hooks/useRendition';

interface Props {
  version: Version;
  /** Null for a still. */
  position: Position | null;
  width: number;
}

function UnavailableLabel(): ReactNode {
  const { t } = useTranslation('changes');
  return (
    <View style={styles.cover}>
      <Text size={12} color="inkSoft" centered>
        {t(`frameUnavailable.${useIsOnline() ? 'online' : 'offline'}`)}
      </Text>
    </View>
  );
}

function PausedVideo({
  version,
  width,
  positionMs,
  frame,
}: Omit<Props, 'position'> & Position): ReactNode {
  const playback = usePlayback(version.versionId, version, false);
  const { controller } = playback;
  const { rendition } = useRendition(playback);

  useLayoutEffect(() => {
    controller.store.setState({ displayWidthPx: width * PixelRatio.get() });
    controller.showPosition({ positionMs, frame });
  }, [controller, width, positionMs, frame]);

  return rendition ? (
    <MediaSurface
      playback={playback}
      cover={
        <ActivityIndicator
          aria-hidden
          color={MEDIA_COLORS.onOverlay}
          style={styles.cover}
        />
      }
    />
  ) : (
    <UnavailableLabel />
  );
}

function StillImage({ version }: Pick<Props, 'version'>): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const image = version.renditions.find(({ label }) => label === 'screen');
  return image && !hasFailed ? (
    <PictureLayer mediaKey={image.key} onError={() => setHasFailed(true)} />
  ) : (
    <UnavailableLabel />
  );
}

/** One frame of a video, decoded by a paused player, or a still. It fills its parent. */
export function ExactFrame({ version, position, width }: Props): ReactNode {
  // A change of connection loads a failed still again.
  const isOnline = useIsOnline();
  return position ? (
    <PausedVideo {...position} version={version} width={width} />
  ) : (
    <StillImage key={String(isOnline)} version={version} />
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MEDIA_COLORS.stage,
  },
});
