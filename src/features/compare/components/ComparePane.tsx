import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import {
  OTHER_SIDES,
  type ComparisonSide,
} from '../../../../domain/frameMapping';
import { SPACE } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { useChanges } from '../../changes/changesContext';
import {
  StageSurface,
  type SurfaceContent,
} from '../../playback/components/stage/StageSurface';
import { lacksPairedPage } from '../../playback/documentPaging';
import type { PictureGeometry } from '../../playback/zoomGeometry';
import type { CompareSession, CompareView } from '../compareContext';
import { getWipeOffset, type PaneBounds } from '../paneGeometry';

const GAP_APPEARANCES = {
  added: { icon: 'add', color: 'approved' },
  removed: { icon: 'content-cut', color: 'rejected' },
  outside: { icon: 'hide-image-outline', color: 'inkSoft' },
  page: { icon: 'hide-image-outline', color: 'inkSoft' },
} as const;

interface PaneProps {
  compare: CompareSession;
  side: ComparisonSide;
  view: CompareView;
}

/** Covers a version while it lacks the moment or page that the other one shows. */
function GapNotice({ compare, side, view }: PaneProps): ReactNode {
  const { t } = useTranslation('compare');
  const { playbacks, missingSideStore, offsetFrames } = compare;
  const followsMatch = useChanges().mapping !== null && offsetFrames === null;
  const { paging } = playbacks[side];
  const otherPaging = playbacks[OTHER_SIDES[side]].paging;
  const lacksPage =
    paging && otherPaging && lacksPairedPage(paging, otherPaging);
  if (useStore(missingSideStore) !== side && !lacksPage) {
    return null;
  }
  const matchedKind = side === 'from' ? 'added' : 'removed';
  const timeKind = followsMatch ? matchedKind : 'outside';
  const kind = lacksPage ? 'page' : timeKind;
  const { icon, color } = GAP_APPEARANCES[kind];
  return (
    <View style={styles.gap}>
      <View style={[styles.gapContent, view === 'wipe' && styles[side]]}>
        <Icon name={icon} color={color} />
        <Text weight="semibold" centered>
          {t(`gaps.${kind}`, {
            number: playbacks[side].version.versionNumber,
          })}
        </Text>
      </View>
    </View>
  );
}

interface Props extends PaneProps, SurfaceContent {
  name: string;
  bounds: PaneBounds;
  /** Undefined fits the picture into `bounds`. */
  alignedGeometry: PictureGeometry | undefined;
}

/** One version's part of the stage. Views differ only in its styles, so changing the view reloads nothing. */
export function ComparePane({
  compare,
  side,
  view,
  name,
  bounds,
  alignedGeometry,
  ...content
}: Props): ReactNode {
  const { playbacks, activeSide, wipePosition } = compare;
  const playback = playbacks[side];
  const { scale, geometry } = playback.zoom;
  const { width, height } = bounds;
  const isWiped = view === 'wipe' && side === 'from';
  const isHidden = view === 'flip' && side !== activeSide;

  const clippedWidth = useDerivedValue(() =>
    isWiped
      ? width / 2 -
        getWipeOffset(wipePosition.get(), scale.get(), geometry.get())
      : 0,
  );
  // Opposite translations move the clipping edge with no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -clippedWidth.get() }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clippedWidth.get() }],
  }));

  return (
    <Animated.View
      testID={`pane-${side}`}
      aria-hidden={isHidden}
      pointerEvents={isWiped || isHidden ? 'none' : 'auto'}
      style={[
        styles.pane,
        bounds,
        side === 'from' && styles.upper,
        isHidden && styles.hidden,
        clipStyle,
      ]}
    >
      <Animated.View style={[styles.content, contentStyle]}>
        <StageSurface
          {...content}
          size={{ width, height }}
          geometry={alignedGeometry}
          playback={playback}
          pages={[{ key: side, index: 0, name, version: playback.version }]}
          index={0}
          pageCount={1}
          onIndexChange={noop}
        />
        {!content.isOverlayEditing && (
          <GapNotice compare={compare} side={side} view={view} />
        )}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', overflow: 'hidden' },
  upper: { zIndex: 1 },
  hidden: { opacity: 0 },
  content: { flex: 1, backgroundColor: MEDIA_COLORS.stage },
  gap: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: MEDIA_COLORS.stage,
    pointerEvents: 'none',
  },
  gapContent: { alignItems: 'center', gap: 4, paddingHorizontal: SPACE.md },
  from: { marginRight: '50%' },
  to: { marginLeft: '50%' },
});
