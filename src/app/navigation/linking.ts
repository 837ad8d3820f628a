import type { LinkingOptions, PathConfig } from '@react-navigation/native';
import { Linking } from 'react-native';
import type {
  AccountStackParams,
  EntryStackParams,
  ProjectsStackParams,
} from '../../shared/navigation/routes';

const projectsPaths: PathConfig<ProjectsStackParams> = {
  initialRouteName: 'Projects',
  screens: { Projects: '', Browser: 'projects/:projectId' },
};

const accountPaths: PathConfig<AccountStackParams> = {
  path: 'app',
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        ProjectsTab: projectsPaths,
        Search: 'search',
        Shares: 'shares',
        Inbox: 'inbox',
        Account: 'account',
      },
    },
    Player: 'projects/:projectId/assets/:assetId',
    Trash: 'projects/:projectId/trash',
    ProjectSettings: 'projects/:projectId/settings',
    ProjectActivity: 'projects/:projectId/activity',
    Storage: 'workspaces/:workspaceId/storage',
    ShareEditor: 'projects/:projectId/share',
    ShareDetails: 'shares/:shareId',
    ApprovalEditor: 'projects/:projectId/request-approval',
    ApprovalRequest: 'approvals/:requestId',
    ApiKeys: 'workspaces/:workspaceId/api-keys',
    Webhooks: 'workspaces/:workspaceId/webhooks',
    Webhook: 'workspaces/:workspaceId/webhooks/:webhookId',
    Fields: 'workspaces/:workspaceId/fields',
    Members: 'workspaces/:workspaceId/members',
    Uploads: 'uploads',
    OfflineStorage: 'account/offline',
    NotificationSettings: 'account/notifications',
  },
};

export const linking: LinkingOptions<EntryStackParams> = {
  // The operating system passes on https links only for the hosts that the build claims.
  prefixes: ['circletake://', 'https://*'],
  // The default gives up after 150 ms, which loses the link on a slow phone's cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    screens: {
      Home: accountPaths,
      VerifyLink: 'app/verify',
      SharedLink: 's/:token',
    },
  },
};
