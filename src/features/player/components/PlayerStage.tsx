import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../sync/overviewHooks';
import { useProjectLoad } from '../../../sync/recordHooks';
import { CaptionOverlay } from '../../captions/components/CaptionOverlay';
import { ChangedRegions } from '../../changes/components/ChangedRegions';
import { useChangeCaption } from '../../changes/hooks/useChangeCaption';
import { CommentOverlay } from '../../comments/overlay/components/CommentOverlay';
import { useCompare } from '../../compare/compareContext';
import { CompareStage } from '../../compare/components/CompareStage';
import { Stage } from '../../playback/components/stage/Stage';
import { StageInsetsContext } from '../../playback/components/stage/stageInsets';
import { StageNotice } from '../../playback/components/stage/StageNotice';
import type { OverlayProps } from '../../playback/components/stage/StageSurface';
import { useListedAsset } from '../hooks/useListedAsset';
import { usePlayer } from '../playerContext';
import { PlayerGuides } from './PlayerGuides';

interface Props {
  isOverlayEditing: boolean;
  topInset: number;
  bottomInset: number;
  onTap: () => void;
}

/** Gives the stage the current asset, its neighbours or the version compared with it, and the overlays. */
export function PlayerStage({
  topInset,
  bottomInset,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const player = usePlayer();
  const compare = useCompare();
  const { projectId, assetIds, index, exportAction, rebuildAction } = player;
  const previous = useListedAsset(player, assetIds[index - 1]);
  const next = useListedAsset(player, assetIds[index + 1]);
  const { isSettled, error } = useProjectLoad(projectId);
  const hasAccess = usePermissions(projectId).includes('view');
  const isLoading = hasAccess && !isSettled;
  const caption = useChangeCaption();

  const pages = [previous, player, next].flatMap(
    ({ asset, version }, offset) => {
      const pageIndex = index - 1 + offset;
      const key = assetIds[pageIndex];
      return key
        ? [{ key, index: pageIndex, name: asset?.name ?? '', version }]
        : [];
    },
  );

  const renderOverlay = (overlayProps: OverlayProps): ReactNode => (
    <>
      <PlayerGuides {...overlayProps} isMovable={!props.isOverlayEditing} />
      <ChangedRegions {...overlayProps} />
      <CaptionOverlay {...overlayProps} />
      <CommentOverlay {...overlayProps} />
    </>
  );

  const content = { ...props, renderOverlay, exportAction, rebuildAction };

  return (
    <StageInsetsContext value={{ top: topInset, bottom: bottomInset }}>
      {compare ? (
        <CompareStage
          {...content}
          compare={compare}
          renderInactiveOverlay={overlayProps => (
            <PlayerGuides {...overlayProps} isMovable={false} />
          )}
          name={player.asset?.name ?? ''}
        />
      ) : (
        <Stage
          {...content}
          playback={player.playback}
          pages={pages}
          index={index}
          pageCount={assetIds.length}
          onIndexChange={player.selectIndex}
          caption={caption}
          missingContent={
            isLoading ? (
              <StageNotice
                title={t(error ? 'common:errors.loadFailed' : 'common:loading')}
                message={error?.message}
              />
            ) : (
              <StageNotice
                icon="hide-image-outline"
                title={t('missing.title')}
                message={t('missing.message')}
              />
            )
          }
        />
      )}
    </StageInsetsContext>
  );
}
