import { useIsFocused, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import { debounce } from 'es-toolkit';
import {
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useShallow } from 'zustand/shallow';
import type { Asset } from '../../../domain/schemas/assets';
import { useSortedAssetIds } from '../../features/browser/hooks/useSortedAssetIds';
import { PlayerPlaceholder } from '../../features/player/components/PlayerPlaceholder';
import { Player } from '../../features/player/Player';
import { VersionOfferBanner } from '../../features/shares/components/offer/VersionOfferBanner';
import { useSessionState } from '../../shared/api/sessionContext';
import { useIsOnline } from '../../shared/api/viewerContext';
import {
  findAssetList,
  markAssetViewed,
  storeAssetList,
} from '../../shared/navigation/assetLists';
import type {
  AccountStackParams,
  ScreenProps,
} from '../../shared/navigation/routes';
import { useGoBack } from '../../shared/navigation/useGoBack';
import { BASE_COLORS } from '../../shared/theme/palette';
import { ThemeScope } from '../../shared/theme/theme';
import { HeaderNoticeContext } from '../../shared/ui/Header';
import { StatusBarScheme } from '../../shared/ui/statusBar';
import { selectLinkedAsset } from '../../sync/linkedAsset';
import { useAsset, useProjectLoad } from '../../sync/recordHooks';
import { useSyncState } from '../../sync/syncContext';
import { useHasPulled } from '../../sync/useHasPulled';

// Browsers limit how often a page may change its address.
const PARAMS_DEBOUNCE_MS = 400;

// A swipe anywhere but the edge pages between assets.
export const PLAYER_ROUTE_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: BASE_COLORS.dark.backdrop },
};

type PlayerParams = AccountStackParams['Player'];
type PlayerNavigation = NativeStackNavigationProp<AccountStackParams, 'Player'>;

/** Sign-in covers the Player without taking the navigator's focus. */
function useIsOnScreen(): boolean {
  const { isExpired } = useSessionState();
  return useIsFocused() && !isExpired;
}

/** For an asset opened without a list: stores its folder's saved order as the route's list. */
function FolderListLoader({ projectId, ...link }: PlayerParams): ReactNode {
  const { assetId, versionId } = useSyncState(
    useShallow(state => selectLinkedAsset(state, projectId, link)),
  );
  const navigation = useNavigation<PlayerNavigation>();
  const goBack = useGoBack();
  const { isComplete, error } = useProjectLoad(projectId);
  const folderId = useAsset(projectId, assetId)?.folderId;
  const assetIds = useSortedAssetIds(projectId, folderId);
  // The Player stays on the version that it opens with, so it must not open from an outdated cache.
  const hasPulled = useHasPulled(projectId);
  const isOnline = useIsOnline();
  const isListFinal =
    folderId !== undefined &&
    (isComplete || error !== null) &&
    (hasPulled || !isOnline);

  useEffect(() => {
    if (isListFinal) {
      const assetListId = storeAssetList(assetIds);
      navigation.setParams({ assetId, versionId, assetListId });
    }
  }, [isListFinal, assetId, versionId, assetIds, navigation]);

  return (
    <PlayerPlaceholder
      projectId={projectId}
      isAssetKnown={folderId !== undefined}
      hasPulled={hasPulled}
      onClose={goBack}
    />
  );
}

function buildEditorParams({ id, projectId }: Asset): {
  projectId: string;
  assetListId: string;
} {
  return { projectId, assetListId: storeAssetList([id]) };
}

function ListPlayer(params: PlayerParams): ReactNode {
  const { projectId, assetId, assetListId, commentId, versionId } = params;
  const navigation = useNavigation<PlayerNavigation>();
  const isOnScreen = useIsOnScreen();
  const goBack = useGoBack();
  const [assetList] = useState(() => findAssetList(assetListId));

  // The route names the asset on screen, so that a reload or a copied address returns to it.
  const updateParams = useMemo(
    () =>
      debounce((shownAssetId: string) => {
        navigation.setParams({
          assetId: shownAssetId,
          commentId: undefined,
          versionId: undefined,
          ...assetList?.locations?.[shownAssetId],
        });
      }, PARAMS_DEBOUNCE_MS),
    [navigation, assetList],
  );
  useEffect(() => updateParams.cancel, [updateParams]);

  if (!assetList) {
    return <FolderListLoader {...params} />;
  }
  return (
    <Player
      projectId={projectId}
      assetIds={assetList.assetIds}
      locations={assetList.locations}
      initialAssetId={assetId}
      initialCommentId={commentId}
      initialVersionId={versionId}
      isActive={isOnScreen}
      onAssetChange={shownAssetId => {
        markAssetViewed(assetListId, shownAssetId);
        updateParams(shownAssetId);
      }}
      onDrawingChange={isDrawing =>
        navigation.setOptions({ gestureEnabled: !isDrawing })
      }
      onClose={goBack}
      teamNavigation={{
        shareAsset: asset =>
          navigation.navigate('ShareEditor', buildEditorParams(asset)),
        requestApproval: asset =>
          navigation.navigate('ApprovalEditor', buildEditorParams(asset)),
        openApprovalRequest: requestId =>
          navigation.navigate('ApprovalRequest', { requestId }),
      }}
    />
  );
}

export function PlayerRoute({ route }: ScreenProps<'Player'>): ReactNode {
  const isOnScreen = useIsOnScreen();
  const accountNotice = useContext(HeaderNoticeContext);
  return (
    <ThemeScope scheme="dark">
      {isOnScreen && <StatusBarScheme scheme="dark" />}
      <HeaderNoticeContext
        value={
          <>
            {accountNotice}
            <VersionOfferBanner assetId={route.params.assetId} />
          </>
        }
      >
        <ListPlayer key={route.params.assetListId} {...route.params} />
      </HeaderNoticeContext>
    </ThemeScope>
  );
}
