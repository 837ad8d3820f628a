import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Version } from '../../../../../domain/schemas/assets';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { MediaPage } from '../../../playback/components/stage/MediaPage';
import { usePlayback } from '../../../playback/hooks/usePlayback';
import { fitPicture, type Size } from '../../../playback/zoomGeometry';
import type { Comparison } from '../../hooks/useComparison';
import { followPausedPosition } from '../../positionSync';
import { useVersionSession } from '../../sessionContext';
import { getWipedFraction } from '../../wipeGeometry';

/** A second picture that never plays, and follows the Player's paused frame. */
function FollowerPicture({
  version,
  size,
}: {
  version: Version;
  size: Size;
}): ReactNode {
  const { asset, playback: leader } = useVersionSession();
  const follower = usePlayback(version.versionId, version, true);
  const targetScale = useStore(leader.zoom.store, state => state.targetScale);

  useLayoutEffect(
    () => followPausedPosition(leader.controller, follower.controller),
    [leader.controller, follower.controller, follower.clipStatus],
  );
  // The leader's transform already scales this picture; `targetScale` selects a sharp enough rendition.
  useEffect(() => {
    follower.zoom.store.setState({ targetScale });
  }, [follower.zoom.store, targetScale]);

  return (
    <MediaPage
      isCurrent
      name={asset?.name ?? ''}
      version={version}
      geometry={{ stage: size, picture: fitPicture(version, size) }}
      playback={{ ...follower, resolution: leader.resolution }}
      overlay={null}
      exportAction={undefined}
      rebuildAction={undefined}
    />
  );
}

function ClippedPicture({
  comparison: { older, wipePosition },
  size,
}: {
  comparison: Comparison;
  size: Size;
}): ReactNode {
  const { controller, zoom } = useVersionSession().playback;
  const { scale, centerX, centerY, geometry } = zoom;
  const { width } = size;
  const isPlaying = useStore(controller.store, state => state.isPlaying);

  const hiddenWidth = useDerivedValue(() => {
    const viewport = { scale: scale.get(), x: centerX.get(), y: centerY.get() };
    const wipedFraction = getWipedFraction(
      wipePosition.get(),
      viewport,
      geometry.get(),
    );
    return (1 - wipedFraction) * width;
  });
  // Opposite translations move the clipping edge with no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -hiddenWidth.get() }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hiddenWidth.get() }],
  }));

  return (
    <Animated.View
      pointerEvents="none"
      style={[styles.clip, isPlaying && styles.hidden, clipStyle]}
    >
      <Animated.View style={[styles.content, contentStyle]}>
        <FollowerPicture key={older.versionId} version={older} size={size} />
      </Animated.View>
    </Animated.View>
  );
}

/** The older version, left of the wipe. It lies exactly over the picture, inside the zoom transform. */
export function WipeLayer({ width, height }: Size): ReactNode {
  const { comparison } = useVersionSession();
  return (
    comparison?.view === 'wipe' && (
      <ClippedPicture comparison={comparison} size={{ width, height }} />
    )
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  hidden: { opacity: 0 },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MEDIA_COLORS.stage,
  },
});
