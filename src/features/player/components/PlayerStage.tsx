import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermissions } from '../../../sync/overviewHooks';
import { useAsset, useProjectLoad } from '../../../sync/recordHooks';
import { ChangedRegions } from '../../changes/components/ChangedRegions';
import { useChangeCaption } from '../../changes/hooks/useChangeCaption';
import { CommentOverlay } from '../../comments/overlay/components/CommentOverlay';
import {
  Stage,
  type OverlayProps,
} from '../../playback/components/stage/Stage';
import { StageInsetsContext } from '../../playback/components/stage/stageInsets';
import { StageNotice } from '../../playback/components/stage/StageNotice';
import { WipeDivider } from '../../versions/components/compare/WipeDivider';
import { WipeLayer } from '../../versions/components/compare/WipeLayer';
import { usePlayer } from '../playerContext';

interface Props {
  isOverlayEditing: boolean;
  topInset: number;
  bottomInset: number;
  onTap: () => void;
}

/** Gives the stage the current asset, its neighbours, the comment overlay and the wipe. */
export function PlayerStage({
  topInset,
  bottomInset,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const player = usePlayer();
  const { projectId, assetIds, index, exportAction, rebuildAction } = player;
  const previousAsset = useAsset(projectId, assetIds[index - 1]);
  const nextAsset = useAsset(projectId, assetIds[index + 1]);
  const { isComplete } = useProjectLoad(projectId);
  const hasAccess = usePermissions(projectId).includes('view');
  const isLoading = hasAccess && !isComplete;
  const caption = useChangeCaption();

  const pages = [previousAsset, player.asset, nextAsset].flatMap(
    (asset, offset) => {
      const pageIndex = index - 1 + offset;
      const key = assetIds[pageIndex];
      const version = pageIndex === index ? player.version : asset;
      return key
        ? [{ key, index: pageIndex, name: asset?.name ?? '', version }]
        : [];
    },
  );

  // A pin or drawing belongs to one version, so the wipe is hidden while it is made.
  const allowsWipe = !props.isOverlayEditing;
  const renderOverlay = (overlayProps: OverlayProps): ReactNode => (
    <>
      {allowsWipe && <WipeLayer {...overlayProps} />}
      <ChangedRegions {...overlayProps} />
      <CommentOverlay {...overlayProps} />
    </>
  );

  return (
    <View style={styles.container}>
      <StageInsetsContext value={{ top: topInset, bottom: bottomInset }}>
        <Stage
          {...props}
          playback={player.playback}
          pages={pages}
          index={index}
          pageCount={assetIds.length}
          onIndexChange={player.selectIndex}
          renderOverlay={renderOverlay}
          caption={caption}
          exportAction={exportAction}
          rebuildAction={rebuildAction}
          missingContent={
            isLoading ? (
              <StageNotice title={t('common:loading')} />
            ) : (
              <StageNotice
                icon="hide-image-outline"
                title={t('missing.title')}
                message={t('missing.message')}
              />
            )
          }
        />
      </StageInsetsContext>
      {allowsWipe && <WipeDivider bottomInset={bottomInset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
