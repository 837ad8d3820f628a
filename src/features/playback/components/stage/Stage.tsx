import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Version } from '../../../../../domain/schemas/assets';
import { SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { usePager } from '../../hooks/usePager';
import type { Playback } from '../../hooks/usePlayback';
import { useSkip } from '../../hooks/useSkip';
import { useStageGestures } from '../../hooks/useStageGestures';
import { useWheelZoom } from '../../hooks/useWheelZoom';
import { hasPicture, isPlayable } from '../../mediaKinds';
import { fitPicture, type Size } from '../../zoomGeometry';
import { StageTheme } from '../StageTheme';
import { MediaPage } from './MediaPage';
import type { FallbackActions } from './pageProps';
import { SkipFeedback } from './SkipFeedback';
import { StageIndicators } from './StageIndicators';
import { StagePage } from './StagePage';
import { TapLayer } from './TapLayer';

const PAGE_GAP = SPACE.md;

interface PageContent {
  key: string;
  index: number;
  name: string;
  /** Undefined shows `missingContent`. */
  version: Version | undefined;
}

export interface OverlayProps extends Size {
  scale: SharedValue<number>;
}

interface Props extends FallbackActions {
  playback: Playback;
  /** The current page and its neighbours. */
  pages: PageContent[];
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
  /** Drawn exactly over the current picture, inside the zoom transform. */
  renderOverlay: (props: OverlayProps) => ReactNode;
  /** Gives one-finger gestures to the overlay; two fingers still zoom and pan. */
  isOverlayEditing: boolean;
  missingContent: ReactNode;
  /** Shown at the top while no indicator needs that place. */
  caption?: string;
  onTap: () => void;
}

function MeasuredStage({
  size,
  playback,
  pages,
  index,
  pageCount,
  onIndexChange,
  renderOverlay,
  isOverlayEditing,
  missingContent,
  caption,
  exportAction,
  rebuildAction,
  onTap,
}: Props & { size: Size }): ReactNode {
  const { controller, zoom, version } = playback;
  const canZoom = hasPicture(version);
  const pageWidth = size.width + PAGE_GAP;
  const picture = fitPicture(version, size);

  const pager = usePager({ index, pageCount, pageWidth, onIndexChange });
  const gesture = useStageGestures({
    zoom,
    pager,
    canZoom,
    handlesOneFinger: !isOverlayEditing,
  });
  const wheelTargetRef = useWheelZoom(zoom, canZoom);
  const { skipTotal, skip } = useSkip(controller);

  useLayoutEffect(() => {
    zoom.geometry.set({ stage: size, picture });
  }, [zoom.geometry, size, picture]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View ref={wheelTargetRef} collapsable={false} style={styles.surface}>
          {!isOverlayEditing && (
            <TapLayer
              stageWidth={size.width}
              zoom={zoom}
              canZoom={canZoom}
              canSkip={isPlayable(version)}
              onTap={onTap}
              onSkip={skip}
            />
          )}
          {pages.map(page => {
            const isCurrent = page.index === index;
            return (
              <StagePage
                key={page.key}
                index={page.index}
                isCurrent={isCurrent}
                pagerPosition={pager.position}
                pageWidth={pageWidth}
              >
                {page.version ? (
                  <MediaPage
                    name={page.name}
                    version={page.version}
                    geometry={{
                      stage: size,
                      picture: fitPicture(page.version, size),
                    }}
                    playback={playback}
                    isCurrent={isCurrent}
                    overlay={
                      isCurrent &&
                      renderOverlay({ ...picture, scale: zoom.scale })
                    }
                    exportAction={isCurrent ? exportAction : undefined}
                    rebuildAction={isCurrent ? rebuildAction : undefined}
                  />
                ) : (
                  isCurrent && missingContent
                )}
              </StagePage>
            );
          })}
        </View>
      </GestureDetector>
      {skipTotal && <SkipFeedback {...skipTotal} />}
      <StageIndicators
        caption={caption}
        playback={playback}
        geometry={{ stage: size, picture }}
      />
    </>
  );
}

/** The black area that shows the media, with zoom, pan, paging and double-tap. It fills its parent. */
export function Stage(props: Props): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="stage"
      style={styles.stage}
      onLayout={event => {
        const { width, height } = event.nativeEvent.layout;
        // A covered screen measures 0, which must not unmount the player.
        if (width > 0 && height > 0) {
          setSize({ width, height });
        }
      }}
    >
      <StageTheme>
        {size && <MeasuredStage {...props} size={size} />}
      </StageTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: MEDIA_COLORS.stage },
  surface: { flex: 1 },
});
