import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '../../../sync/recordHooks';
import { selectProjectState } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { CommentOverlay } from '../../comments/components/CommentOverlay';
import {
  Stage,
  type OverlayProps,
} from '../../playback/components/stage/Stage';
import { StageNotice } from '../../playback/components/stage/StageNotice';
import { usePlayer } from '../playerContext';

function renderOverlay(props: OverlayProps): ReactNode {
  return <CommentOverlay {...props} />;
}

interface Props {
  isOverlayEditing: boolean;
  topInset: number;
  onTap: () => void;
}

/** Gives the stage the current asset, its neighbours and the comment overlay. */
export function PlayerStage(props: Props): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const player = usePlayer();
  const { projectId, assetIds, index, exportVersion } = player;
  const previousAsset = useAsset(projectId, assetIds[index - 1]);
  const nextAsset = useAsset(projectId, assetIds[index + 1]);
  const isProjectComplete = useSyncState(
    state => selectProjectState(state, projectId).isComplete,
  );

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

  return (
    <Stage
      {...props}
      playback={player.playback}
      pages={pages}
      index={index}
      pageCount={assetIds.length}
      onIndexChange={player.selectIndex}
      renderOverlay={renderOverlay}
      exportAction={
        exportVersion && {
          label: t('export'),
          icon: 'download',
          onPress: exportVersion,
        }
      }
      missingContent={
        isProjectComplete ? (
          <StageNotice
            icon="hide-image-outline"
            title={t('missing.title')}
            message={t('missing.message')}
          />
        ) : (
          <StageNotice title={t('common:loading')} />
        )
      }
    />
  );
}
