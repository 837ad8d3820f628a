import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Notification } from '../../../../domain/schemas/notifications';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { storeAssetList } from '../../../shared/navigation/assetLists';
import { useShowToast } from '../../../shared/ui/Toast';
import { markRead } from '../api/notificationsApi';
import { describeDeletedTarget } from '../describeNotification';

interface NotificationOpener {
  openNotification: (notification: Notification) => void;
  /** For a pressed system notification, whose target may have changed since it was shown. */
  openNotificationById: (notificationId: string) => void;
}

/** Both functions mark the notification as read, and go to its target. */
export function useOpenNotification(): NotificationOpener {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { canChangeServer } = useDevice();

  const navigateToTarget = (notification: Notification): void => {
    const {
      type,
      projectId,
      assetId,
      assetIds,
      olderVersion,
      commentId,
      shareId,
      shareToken,
      approvalRequest,
    } = notification;
    const deletedMessage = describeDeletedTarget(notification);
    if (deletedMessage) {
      showToast({ message: deletedMessage });
    }
    const commentParams = commentId && !deletedMessage ? { commentId } : {};
    if (shareToken) {
      navigation.navigate('SharedLink', {
        token: shareToken,
        ...(assetId && { assetId, ...commentParams }),
        ...(canChangeServer && { server: api.serverUrl }),
      });
    } else if (type === 'share_view' && shareId) {
      navigation.navigate(
        'Home',
        { screen: 'ShareDetails', params: { shareId } },
        { pop: true },
      );
    } else if (type === 'approval_result' && approvalRequest) {
      const params = { requestId: approvalRequest.id };
      navigation.navigate(
        'Home',
        { screen: 'ApprovalRequest', params },
        { pop: true },
      );
    } else if (approvalRequest && assetIds.length > 1) {
      // Only the Waiting list knows which version of each asset is meant.
      const params = { screen: 'Inbox', params: { tab: 'waiting' } } as const;
      navigation.navigate('Home', { screen: 'Tabs', params }, { pop: true });
    } else if (assetId) {
      const params = {
        projectId,
        assetId,
        ...commentParams,
        ...(olderVersion && { versionId: olderVersion.versionId }),
        ...(assetIds.length > 1 && { assetListId: storeAssetList(assetIds) }),
      };
      navigation.navigate('Home', { screen: 'Player', params }, { pop: true });
    }
  };

  const markAsRead = async (notificationId: string): Promise<Notification> => {
    const notification = await markRead(api, notificationId);
    queryClient.invalidateQueries({ queryKey: cacheKeys.inbox });
    return notification;
  };

  return {
    openNotification: notification => {
      navigateToTarget(notification);
      if (!notification.read) {
        // Offline, the cached asset still opens and the item stays unread.
        markAsRead(notification.id).catch(() => {});
      }
    },
    openNotificationById: notificationId => {
      markAsRead(notificationId).then(navigateToTarget, error =>
        showToast({ message: getErrorMessage(error) }),
      );
    },
  };
}
