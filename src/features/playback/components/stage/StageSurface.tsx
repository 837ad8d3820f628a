import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Version } from '../../../../../domain/schemas/assets';
import { SPACE } from '../../../../shared/theme/metrics';
import { fitStagePicture, resolvePage } from '../../documentPaging';
import { usePager } from '../../hooks/usePager';
import type { Playback } from '../../hooks/usePlayback';
import { useSkip } from '../../hooks/useSkip';
import { useStageGestures } from '../../hooks/useStageGestures';
import { useWheelZoom } from '../../hooks/useWheelZoom';
import { hasPicture, isPlayable } from '../../mediaKinds';
import {
  fitPicture,
  type PictureGeometry,
  type Size,
} from '../../zoomGeometry';
import { MediaPage } from './MediaPage';
import type { FallbackActions } from './pageProps';
import { SkipFeedback } from './SkipFeedback';
import { StageGestureContext } from './stageGestureContext';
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

export interface SurfaceContent extends FallbackActions {
  /** Drawn exactly over the current picture, inside the zoom transform. */
  renderOverlay: (props: OverlayProps) => ReactNode;
  /** Gives one-finger gestures to the overlay; two fingers still zoom and pan. */
  isOverlayEditing: boolean;
  onTap: () => void;
}

export interface SurfaceProps extends SurfaceContent {
  size: Size;
  /** Without it, each picture is fitted into `size`. */
  geometry?: PictureGeometry;
  playback: Playback;
  /** The current page and its neighbours. */
  pages: PageContent[];
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
  missingContent?: ReactNode;
}

/** The pages of media, and the gestures on them. */
export function StageSurface({
  size,
  geometry,
  playback,
  pages,
  index,
  pageCount,
  onIndexChange,
  renderOverlay,
  isOverlayEditing,
  missingContent,
  exportAction,
  rebuildAction,
  onTap,
}: SurfaceProps): ReactNode {
  const { controller, zoom, version, paging } = playback;
  const canZoom = hasPicture(version);
  const pageWidth = size.width + PAGE_GAP;
  const pageHeight = size.height + PAGE_GAP;
  const picture = geometry?.picture ?? fitStagePicture(playback.picture, size);

  const pager = usePager({
    index,
    pageCount,
    pageLength: pageWidth,
    onIndexChange,
  });
  const documentPager = usePager({
    index: (paging?.page ?? 1) - 1,
    pageCount: paging?.pageCount ?? 1,
    pageLength: pageHeight,
    onIndexChange: pageIndex => paging?.selectPage(pageIndex + 1),
  });
  const gesture = useStageGestures({
    zoom,
    pager,
    documentPager: paging && documentPager,
    canZoom,
    handlesOneFinger: !isOverlayEditing,
  });
  const wheelTargetRef = useWheelZoom(zoom, canZoom);
  const { skipTotal, skip } = useSkip(controller);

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
                pageLength={pageWidth}
              >
                {page.version ? (
                  <MediaPage
                    name={page.name}
                    version={page.version}
                    geometry={
                      geometry ?? {
                        stage: size,
                        picture: fitPicture(page.version, size),
                      }
                    }
                    documentView={{
                      page:
                        isCurrent && paging
                          ? paging.page
                          : resolvePage(
                              page.version.pageCount,
                              playback.pagesByAssetId[page.key],
                            ),
                      pagerPosition: isCurrent ? documentPager.position : null,
                      pageHeight,
                    }}
                    playback={playback}
                    isCurrent={isCurrent}
                    overlay={
                      isCurrent && (
                        <StageGestureContext value={gesture}>
                          {renderOverlay({ ...picture, scale: zoom.scale })}
                        </StageGestureContext>
                      )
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
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
