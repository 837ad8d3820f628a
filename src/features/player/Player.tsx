import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isTeamRole } from '../../../domain/permissions';
import { usePermissions, useProjectRole } from '../../sync/overviewHooks';
import { CaptionsProvider } from '../captions/CaptionsProvider';
import { ChangesProvider } from '../changes/ChangesProvider';
import { CommentSessionProvider } from '../comments/session/CommentSessionProvider';
import { CompareContext } from '../compare/compareContext';
import { useCompareSession } from '../compare/hooks/useCompareSession';
import { useFullScreen } from '../playback/hooks/useFullScreen';
import { useSaveResumePoint } from '../playback/hooks/useResumePoints';
import { isPlayable } from '../playback/mediaKinds';
import { useExportAsset } from '../transfers/hooks/useExportAsset';
import { VersionSessionProvider } from '../versions/VersionSessionProvider';
import { PlayerLayout } from './components/PlayerLayout';
import { createPlayhead } from './createPlayhead';
import {
  useAssetSelection,
  type SelectionOptions,
} from './hooks/useAssetSelection';
import { useFolderLabel } from './hooks/useFolderLabel';
import { useRebuildAction } from './hooks/useRebuildAction';
import {
  PlayerContext,
  type PlayerState,
  type TeamNavigation,
} from './playerContext';

interface Props extends SelectionOptions {
  /** False while another screen covers the Player, which then pauses and ignores the keyboard. */
  isActive?: boolean;
  onClose: () => void;
  teamNavigation?: TeamNavigation;
  /** Lets a navigator turn off its back swipe, which a stroke from the edge would trigger. */
  onDrawingChange?: (isDrawing: boolean) => void;
}

/** The whole review screen. It needs no navigator and no account, so a share can mount it too. */
export function Player({
  isActive = true,
  onClose,
  teamNavigation,
  onDrawingChange,
  ...selectionOptions
}: Props): ReactNode {
  const { t } = useTranslation('player');
  const selection = useAssetSelection(selectionOptions);
  const { projectId } = selection;
  const role = useProjectRole(projectId);
  const isVisitor = role === 'visitor';
  const navigation = isTeamRole(role) ? teamNavigation : undefined;
  const hasFields = usePermissions(projectId).includes('viewFields');
  const { assetId, asset, version, linkedCommentId } = selection;
  const { playback, compare, startComparison } = useCompareSession({
    assetId,
    asset,
    version,
    isActive,
    selectVersion: selection.selectVersion,
  });
  const folderLabel = useFolderLabel(selection);
  const fullScreen = useFullScreen(isActive);
  const [isDisplayOpen, setIsDisplayOpen] = useState(false);
  const exportAsset = useExportAsset();
  const rebuildAction = useRebuildAction(projectId, assetId, version);
  const { controller } = playback;
  useSaveResumePoint(controller, version?.versionId);
  const playhead = useMemo(() => createPlayhead(controller), [controller]);

  const state: PlayerState = {
    ...selection,
    folderLabel,
    playback,
    fullScreen,
    isActive,
    isVisitor,
    hasFields,
    isDisplayOpen,
    setIsDisplayOpen,
    closePlayer: onClose,
    teamNavigation: navigation,
    shareAsset: asset && navigation && (() => navigation.shareAsset(asset)),
    exportAction:
      asset && version?.storageKey
        ? {
            icon: 'download',
            label: t(isVisitor ? 'download' : 'export'),
            onPress: () => exportAsset(asset, version.versionId),
          }
        : undefined,
    rebuildAction,
  };

  return (
    <PlayerContext value={state}>
      <CommentSessionProvider
        asset={asset}
        version={version}
        playhead={isPlayable(version) ? playhead : null}
        paging={playback.paging}
        initialCommentId={linkedCommentId}
      >
        <VersionSessionProvider
          asset={asset}
          version={version}
          isComparing={compare !== null}
          startComparison={startComparison}
          selectVersion={selection.selectVersion}
        >
          <ChangesProvider
            asset={asset}
            playback={compare?.playbacks.to ?? playback}
            compared={
              compare
                ? {
                    playback: compare.playbacks.from,
                    selectVersion: compare.replaceOlderVersion,
                  }
                : undefined
            }
          >
            <CompareContext value={compare}>
              <CaptionsProvider asset={asset} playback={playback}>
                <PlayerLayout onDrawingChange={onDrawingChange} />
              </CaptionsProvider>
            </CompareContext>
          </ChangesProvider>
        </VersionSessionProvider>
      </CommentSessionProvider>
    </PlayerContext>
  );
}
